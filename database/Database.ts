import { CHUNK_SIZE, decodeLine, encodeLine, getChunkIndex, joinChunk, splitChunk } from './chunks';
import { commitGeneration, removeOtherGenerations } from './generations';
import {
  ENTITLEMENT_KEY,
  type Generation,
  getChunkKey,
  getSettingsKey,
  getSnapshotKey,
} from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { createRecordDecoder, getSchemaVersion, type Migration } from './migrations';
import { type DigestFunction, encodeSnapshot } from './snapshot';
import { WriteQueue } from './WriteQueue';
import { replayEvents } from '../domain/progress/applyEvent';
import type { Entitlement } from '../domain/types/entitlement';
import type { ProgressEvent } from '../domain/types/events';
import type { Progress } from '../domain/types/progress';
import type { Settings } from '../domain/types/settings';

/** Start-up replays fewer events than this. */
export const SNAPSHOT_INTERVAL = 20;

/** The active generation is always in the current format, so its lines need no migration. */
const currentFormatDecoder = createRecordDecoder(1, []);

export type DatabaseOptions = {
  storage: KeyValueStorage;
  digestText: DigestFunction;
  logError(message: string, cause: unknown): void;
  migrations: readonly Migration[];
};

/** The open database. Only `openDatabase` creates one, so nothing is written before the load. */
export class Database {
  readonly writeQueue: WriteQueue;

  constructor(
    private readonly options: DatabaseOptions,
    private generation: Generation,
    private openChunkLines: string[],
  ) {
    this.writeQueue = new WriteQueue(options.storage, options.logError);
  }

  /** Appends `event` to the log. `progress` is the state with that event applied. */
  appendEvent(event: ProgressEvent, progress: Progress): void {
    const eventIndex = progress.eventCount - 1;
    const chunkKey = getChunkKey(this.generation, getChunkIndex(eventIndex));
    this.openChunkLines.push(encodeLine(event, eventIndex));
    this.writeQueue.enqueueWrite(chunkKey, joinChunk(this.openChunkLines));
    if (this.openChunkLines.length === CHUNK_SIZE) this.openChunkLines = [];

    // An event that holds a whole attempt costs as much to replay as many answers.
    if (progress.eventCount % SNAPSHOT_INTERVAL === 0 || 'attempt' in event) {
      this.saveSnapshot(progress);
    }
  }

  saveSettings(settings: Settings): void {
    this.writeQueue.enqueueWrite(getSettingsKey(this.generation), JSON.stringify(settings));
  }

  saveEntitlement(entitlement: Entitlement): void {
    this.writeQueue.enqueueWrite(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  }

  saveSnapshot(progress: Progress): void {
    const { generation, options } = this;
    this.runMaintenance('Writing the snapshot', async () => {
      // A snapshot must never cover an event that the stored log lacks.
      if (this.writeQueue.hasFailed || generation !== this.generation) return;
      const snapshot = await encodeSnapshot(progress, options.digestText);
      await options.storage.setItem(getSnapshotKey(generation), snapshot);
    });
  }

  removeInactiveGenerations(): void {
    this.runMaintenance('Removing inactive generations', () =>
      removeOtherGenerations(this.options.storage, this.generation),
    );
  }

  /** Returns undefined when the event at `eventIndex` is corrupt. */
  async readEvent(eventIndex: number): Promise<ProgressEvent | undefined> {
    const lines = await this.readChunk(getChunkIndex(eventIndex));
    return decodeLine(lines[eventIndex % CHUNK_SIZE], currentFormatDecoder);
  }

  /** Reads the first `eventCount` events. `corruptCount` counts those that are unreadable. */
  async readEvents(eventCount: number): Promise<{ events: ProgressEvent[]; corruptCount: number }> {
    const { generation } = this;
    const events: ProgressEvent[] = [];
    for (let start = 0; start < eventCount; start += CHUNK_SIZE) {
      const chunkIndex = getChunkIndex(start);
      const lines = await this.readChunk(chunkIndex).catch((error: unknown) => {
        this.options.logError(`Reading chunk ${chunkIndex} failed`, error);
        return [];
      });
      for (const line of lines.slice(0, eventCount - start)) {
        const event = decodeLine(line, currentFormatDecoder);
        if (event) events.push(event);
      }
    }
    if (generation !== this.generation) {
      throw new Error(`Generation ${generation.sequence} was replaced while its log was read`);
    }
    return { events, corruptCount: eventCount - events.length };
  }

  /**
   * Replaces every record but the entitlement. A failure or a kill changes nothing. `onReplaced`
   * runs synchronously with the switch, so no change to the old state can reach the new records.
   */
  replaceRecords(
    settings: Settings | null,
    events: readonly ProgressEvent[],
    onReplaced?: (progress: Progress) => void,
  ): Promise<void> {
    return this.writeQueue.runExclusively(async () => {
      const { storage, migrations } = this.options;
      const schemaVersion = getSchemaVersion(migrations);
      const generation = { schemaVersion, sequence: this.generation.sequence + 1 };
      const progress = replayEvents(events);
      const eventLines = events.map(encodeLine);

      try {
        await commitGeneration(storage, generation, { settings, eventLines });
      } finally {
        // Queued first, so that on a full disk the pending writes get the space that it frees.
        this.removeInactiveGenerations();
      }
      this.generation = generation;
      this.openChunkLines = eventLines.slice(getChunkIndex(eventLines.length) * CHUNK_SIZE);
      this.writeQueue.discardWrites(key => key !== ENTITLEMENT_KEY);
      if (events.length > 0) this.saveSnapshot(progress);
      onReplaced?.(progress);
    });
  }

  private async readChunk(chunkIndex: number): Promise<string[]> {
    return splitChunk(await this.writeQueue.readValue(getChunkKey(this.generation, chunkIndex)));
  }

  /** Queues a task whose failure loses no data, so it is logged and not retried. */
  private runMaintenance(description: string, task: () => Promise<void>): void {
    this.writeQueue
      .runExclusively(task)
      .catch((error: unknown) => this.options.logError(`${description} failed`, error));
  }
}
