import type { RecordDecoder } from './migrations';
import { parseJson } from './parseJson';
import type { ProgressEvent } from '../domain/types/events';

/** A chunk holds up to this many events, one JSON value per line. */
export const CHUNK_SIZE = 100;

/** Replaces a quarantined record. In a chunk it preserves the offsets of the later events. */
export const TOMBSTONE = 'null';

const LINE_OFFSET_PATTERN = /^\{"offset":(\d\d?),/;

export function getChunkIndex(eventIndex: number): number {
  return Math.floor(eventIndex / CHUNK_SIZE);
}

function parseLineOffset(line = ''): number | undefined {
  const match = LINE_OFFSET_PATTERN.exec(line);
  return match ? Number(match[1]) : undefined;
}

/** Returns the lines of `text`, each at its offset even if corruption split or joined others. */
export function splitChunk(text: string | null): string[] {
  const storedLines = text?.split('\n') ?? [];
  if (parseLineOffset(storedLines.at(-1)) === storedLines.length - 1) return storedLines;

  const lines: (string | undefined)[] = [];
  let offset = -1;
  for (const line of storedLines) {
    offset = parseLineOffset(line) ?? offset + 1;
    lines[offset] = line;
  }
  return Array.from(lines.slice(0, CHUNK_SIZE), line => line ?? TOMBSTONE);
}

export function joinChunk(lines: readonly string[]): string {
  return lines.join('\n');
}

export function encodeLine(event: ProgressEvent, eventIndex: number): string {
  return JSON.stringify({ offset: eventIndex % CHUNK_SIZE, ...event });
}

/** Returns undefined for a missing, corrupt or tombstoned line. */
export function decodeLine(
  line: string | undefined,
  decoder: RecordDecoder,
): ProgressEvent | undefined {
  return line === undefined ? undefined : decoder.decodeEvent(parseJson(line));
}
