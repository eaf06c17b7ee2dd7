import type { RecordDecoder } from './migrations';
import { parseJson } from './parseJson';
import type { ProgressEvent } from '../domain/types/events';

/** A chunk holds up to this many events, one JSON value per line. */
export const CHUNK_SIZE = 100;

/** Stands in for a record that was quarantined. In a chunk it keeps the later events' positions. */
export const TOMBSTONE = 'null';

export function getChunkIndex(eventIndex: number): number {
  return Math.floor(eventIndex / CHUNK_SIZE);
}

export function splitChunk(text: string | null): string[] {
  return text === null ? [] : text.split('\n').slice(0, CHUNK_SIZE);
}

export function joinChunk(lines: readonly string[]): string {
  return lines.join('\n');
}

/** Returns undefined for a missing, damaged or tombstoned line. */
export function decodeLine(
  line: string | undefined,
  decoder: RecordDecoder,
): ProgressEvent | undefined {
  return line === undefined ? undefined : decoder.decodeEvent(parseJson(line));
}
