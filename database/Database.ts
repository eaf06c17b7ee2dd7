import { CHUNK_SIZE, decodeLine, getChunkIndex, joinChunk, splitChunk, TOMBSTONE } from './chunks';
import {
  ACTIVE_GENERATION_KEY,
  ENTITLEMENT_KEY,
  type Generation,
  getChunkKey,
  getSettingsKey,
  getSnapshotKey,
  isKeyOfOtherGeneration,
} from './keys';
import type { KeyValueStorage, StorageEntry } from './keyValueStorage';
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
    const chunkKey = getChunkKey(this.generation, getChunkIndex(progress.eventCount - 1));
    this.openChunkLines.push(JSON.stringify(event));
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

  /** Deletes what a finished or interrupted `replaceRecords` left behind. */
  removeInactiveGenerations(): void {
    this.runMaintenance('Removing inactive generations', () => this.removeInactiveKeys());
  }

  /** Returns undefined when the event at `eventIndex` is damaged. */
  async readEvent(eventIndex: number): Promise<ProgressEvent | undefined> {
    const lines = await this.readChunk(getChunkIndex(eventIndex));
    return decodeLine(lines[eventIndex % CHUNK_SIZE], currentFormatDecoder);
  }

  /** Reads the first `eventCount` events. `damagedCount` leaves out those already quarantined. */
  async readEvents(eventCount: number): Promise<{ events: ProgressEvent[]; damagedCount: number }> {
    const events: ProgressEvent[] = [];
    let damagedCount = 0;
    let lines: string[] = [];
    for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) {
      const offset = eventIndex % CHUNK_SIZE;
      if (offset === 0) lines = await this.readChunk(getChunkIndex(eventIndex));
      const event = decodeLine(lines[offset], currentFormatDecoder);
      if (event) events.push(event);
      else if (lines[offset] !== TOMBSTONE) damagedCount += 1;
    }
    return { events, damagedCount };
  }

  /**
   * Replaces every record but the entitlement, and returns the new progress. The records go under
   * a new generation that one write then activates, so a failure or a kill changes nothing.
   */
  replaceRecords(settings: Settings | null, events: readonly ProgressEvent[]): Promise<Progress> {
    return this.writeQueue.runExclusively(async () => {
      const { storage, migrations } = this.options;
      const schemaVersion = getSchemaVersion(migrations);
      const generation = { schemaVersion, sequence: this.generation.sequence + 1 };
      const progress = replayEvents(events);
      const lines = events.map(event => JSON.stringify(event));

      const entries: StorageEntry[] = [];
      if (settings) entries.push([getSettingsKey(generation), JSON.stringify(settings)]);
      for (let start = 0; start < lines.length; start += CHUNK_SIZE) {
        const chunk = joinChunk(lines.slice(start, start + CHUNK_SIZE));
        entries.push([getChunkKey(generation, getChunkIndex(start)), chunk]);
      }

      try {
        await this.removeInactiveKeys();
        if (entries.length > 0) await storage.multiSet(entries);
        await storage.setItem(ACTIVE_GENERATION_KEY, JSON.stringify(generation));
        this.generation = generation;
        this.openChunkLines = lines.slice(getChunkIndex(lines.length) * CHUNK_SIZE);
        this.writeQueue.discardWrites(key => key !== ENTITLEMENT_KEY);
      } finally {
        this.removeInactiveGenerations();
      }
      if (events.length > 0) this.saveSnapshot(progress);
      return progress;
    });
  }

  private async readChunk(chunkIndex: number): Promise<string[]> {
    return splitChunk(await this.writeQueue.readValue(getChunkKey(this.generation, chunkIndex)));
  }

  private async removeInactiveKeys(): Promise<void> {
    const keys = await this.options.storage.getAllKeys();
    const inactiveKeys = keys.filter(key => isKeyOfOtherGeneration(key, this.generation));
    if (inactiveKeys.length > 0) await this.options.storage.multiRemove(inactiveKeys);
  }

  /** Queues a task whose failure loses no data, so it is logged and not retried. */
  private runMaintenance(description: string, task: () => Promise<void>): void {
    this.writeQueue
      .runExclusively(task)
      .catch((error: unknown) => this.options.logError(`${description} failed`, error));
  }
}
