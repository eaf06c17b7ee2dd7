import { CHUNK_SIZE, decodeLine, getChunkIndex, joinChunk, splitChunk, TOMBSTONE } from './chunks';
import { countChunks, type Generation, getChunkKey } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import type { RecordDecoder } from './migrations';
import { applyEvent } from '../domain/progress/applyEvent';
import { createProgress } from '../domain/progress/createProgress';
import type { ProgressEvent } from '../domain/types/events';
import type { Progress } from '../domain/types/progress';

/** A stored value that failed validation, and the value that replaces it. */
export type CorruptRecord = { key: string; corruptText: string; repairedText: string };

export type LogReplay = {
  progress: Progress;
  replayedEvents: ProgressEvent[];
  /** The lines of the chunk that the next event extends. */
  openChunkLines: string[];
  corruptRecords: CorruptRecord[];
};

type ReplayRequest = {
  storage: KeyValueStorage;
  keys: readonly string[];
  generation: Generation;
  decoder: RecordDecoder;
  snapshot: Progress | undefined;
};

/** Applies the events that `snapshot` does not cover. An unreadable line is skipped. */
export async function replayLog(request: ReplayRequest): Promise<LogReplay> {
  const { storage, keys, generation, decoder, snapshot } = request;
  const progress = snapshot ?? createProgress();
  const replay: LogReplay = {
    progress,
    replayedEvents: [],
    openChunkLines: [],
    corruptRecords: [],
  };
  const chunkCount = Math.max(
    countChunks(keys, generation),
    Math.ceil(progress.eventCount / CHUNK_SIZE),
  );

  for (let index = getChunkIndex(progress.eventCount); index < chunkCount; index += 1) {
    const key = getChunkKey(generation, index);
    const text = await storage.getItem(key);
    const storedLines = splitChunk(text);
    const coveredCount = progress.eventCount % CHUNK_SIZE;
    const lineCount =
      index < chunkCount - 1 ? CHUNK_SIZE : Math.max(coveredCount, storedLines.length);

    const lines = Array.from(
      { length: lineCount },
      (_, offset) => storedLines[offset] ?? TOMBSTONE,
    );
    for (let offset = coveredCount; offset < lineCount; offset += 1) {
      const event = decodeLine(lines[offset], decoder);
      if (event) {
        applyEvent(progress, event);
        replay.replayedEvents.push(event);
      } else {
        lines[offset] = TOMBSTONE;
        progress.eventCount += 1;
      }
    }

    const repairedText = joinChunk(lines);
    if (repairedText !== text) {
      replay.corruptRecords.push({ key, corruptText: text ?? '', repairedText });
    }
    replay.openChunkLines = lineCount < CHUNK_SIZE ? lines : [];
  }
  return replay;
}
