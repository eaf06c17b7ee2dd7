import type { KeyValueStorage, StorageEntry } from './keyValueStorage';

const RETRY_DELAY_MS = 5000;

/** Writes values in the order given. A failed write blocks the later ones until a retry succeeds. */
export class WriteQueue {
  hasFailed = false;
  onFailureChange: (hasFailed: boolean) => void = () => {};

  private pendingEntries: StorageEntry[] = [];
  private lastTask: Promise<unknown> = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly logError: (message: string, cause: unknown) => void,
  ) {}

  enqueueWrite(key: string, value: string): void {
    // The first entry may be in flight, so only a later one can be replaced by a newer value.
    if (this.pendingEntries.length > 1 && this.pendingEntries.at(-1)?.[0] === key) {
      this.pendingEntries.pop();
    }
    this.pendingEntries.push([key, value]);
    void this.flushWrites();
  }

  /** Resolves when every pending write has completed or one has failed. */
  flushWrites(): Promise<void> {
    return this.runExclusively(() => this.writePendingEntries());
  }

  /** Returns the newest value of `key`, whether or not it has reached the storage. */
  async readValue(key: string): Promise<string | null> {
    const pendingEntry = this.pendingEntries.findLast(([pendingKey]) => pendingKey === key);
    return pendingEntry ? pendingEntry[1] : this.storage.getItem(key);
  }

  /** Drops pending writes. Call it only inside `runExclusively`, where none is in flight. */
  discardWrites(shouldDiscard: (key: string) => boolean): void {
    this.pendingEntries = this.pendingEntries.filter(([key]) => !shouldDiscard(key));
    void this.flushWrites();
  }

  /** Runs `task` after everything queued before it, and before anything queued later. */
  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => {});
    return result;
  }

  private async writePendingEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (this.pendingEntries[0]) {
        await this.storage.setItem(...this.pendingEntries[0]);
        this.pendingEntries.shift();
      }
      this.setFailed(false);
    } catch (error) {
      if (!this.hasFailed) {
        this.logError(`Writing key ${this.pendingEntries[0]?.[0]} failed`, error);
      }
      this.retryTimer = setTimeout(() => void this.flushWrites(), RETRY_DELAY_MS);
      this.setFailed(true);
    }
  }

  private setFailed(hasFailed: boolean): void {
    if (hasFailed === this.hasFailed) return;
    this.hasFailed = hasFailed;
    this.onFailureChange(hasFailed);
  }
}
