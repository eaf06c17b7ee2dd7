import path from 'node:path';
import { z } from 'zod';

import { listJsonFiles, readOptionalFile } from './files';

const identifiedRecordSchema = z.object({ id: z.string() });

/**
 * Reads JSON files under `contentDirectory`. A missing file reads as empty.
 * An invalid record is omitted and described in `faults`, so one run reports every fault.
 */
export class ContentReader {
  readonly faults: string[] = [];
  private readonly contentDirectory: string;

  constructor(contentDirectory: string) {
    this.contentDirectory = contentDirectory;
  }

  readValue<T>(fileName: string, schema: z.ZodType<T>): T | undefined {
    const text = readOptionalFile(path.join(this.contentDirectory, fileName));
    if (text === undefined) return undefined;
    try {
      return this.parseValue(JSON.parse(text), schema, fileName);
    } catch (error) {
      this.faults.push(`${fileName}: ${String(error)}`);
      return undefined;
    }
  }

  readArray<T>(fileName: string, schema: z.ZodType<T>): T[] {
    const values = this.readValue(fileName, z.array(z.unknown())) ?? [];
    return values.flatMap((value, index) => {
      const recordId = identifiedRecordSchema.safeParse(value).data?.id ?? index;
      return this.parseValue(value, schema, `${fileName}[${recordId}]`) ?? [];
    });
  }

  readDictionary<T>(fileName: string, schema: z.ZodType<T>): Record<string, T> {
    const values = this.readValue(fileName, z.record(z.string(), z.unknown())) ?? {};
    const dictionary: Record<string, T> = {};
    for (const [key, value] of Object.entries(values)) {
      const record = this.parseValue(value, schema, `${fileName}[${key}]`);
      if (record !== undefined) dictionary[key] = record;
    }
    return dictionary;
  }

  readDirectory<T>(directoryName: string, schema: z.ZodType<T>): T[] {
    return listJsonFiles(path.join(this.contentDirectory, directoryName)).flatMap(fileName =>
      this.readArray(`${directoryName}/${fileName}`, schema),
    );
  }

  private parseValue<T>(value: unknown, schema: z.ZodType<T>, location: string): T | undefined {
    const result = schema.safeParse(value);
    for (const issue of result.error?.issues ?? []) {
      this.faults.push(`${[location, ...issue.path].join('.')}: ${issue.message}`);
    }
    return result.data;
  }
}
