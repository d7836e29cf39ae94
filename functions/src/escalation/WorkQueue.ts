import { memoize, Semaphore, withTimeout } from 'es-toolkit';

/** Leaves the last items of a run time to settle before the function's own timeout. */
export const ITEM_TIMEOUT_MS = 8_000;
export const RETRY_DELAY_MS = 2_000;
/** For each hospital's urgent items, and the same again for its routine and its failed ones. */
export const CONCURRENCY_LIMIT = 8;
/** An item that has not failed again for this long is no longer due, and is forgotten. */
const FAILURE_LIFETIME_MS = 60_000;

export interface DueItem {
  id: string;
  hospitalId: string;
  isUrgent: boolean;
}

export interface WorkQueueOptions {
  processItem: (item: DueItem) => Promise<void>;
  onFailure: (item: DueItem, error: unknown) => void;
  getCurrentTime: () => Date;
  /** Once it aborts, waiting items are dropped. They stay due for another run. */
  signal?: AbortSignal;
}

/** Processes due items so that one waits only for its own hospital's items of the same priority. */
export class WorkQueue {
  private readonly tasks = new Map<string, Promise<void>>();
  private readonly failureTimesMs = new Map<string, number>();
  private readonly getSemaphore = memoize<(key: string) => Semaphore>(
    () => new Semaphore(CONCURRENCY_LIMIT),
  );

  constructor(private readonly options: WorkQueueOptions) {}

  /** Ignores an item that is waiting, is running or failed less than RETRY_DELAY_MS ago. */
  addItem(item: DueItem): void {
    const key = `${item.hospitalId}/${item.id}`;
    const failedAtMs = this.failureTimesMs.get(key);
    const hasFailed = failedAtMs !== undefined;
    if (this.tasks.has(key) || (hasFailed && this.getAgeMs(failedAtMs) < RETRY_DELAY_MS)) return;

    const priority = hasFailed ? 'failed' : item.isUrgent ? 'urgent' : 'routine';
    const task = this.runItem(item, key, this.getSemaphore(`${item.hospitalId} ${priority}`));
    this.tasks.set(key, task);
  }

  countFailedItems(): number {
    for (const [key, failedAtMs] of this.failureTimesMs) {
      if (this.getAgeMs(failedAtMs) > FAILURE_LIFETIME_MS) this.failureTimesMs.delete(key);
    }
    return this.failureTimesMs.size;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.tasks.values());
  }

  private getAgeMs(timeMs: number): number {
    return this.options.getCurrentTime().getTime() - timeMs;
  }

  private async runItem(item: DueItem, key: string, semaphore: Semaphore): Promise<void> {
    const { processItem, onFailure, getCurrentTime, signal } = this.options;
    await semaphore.acquire();
    try {
      // A timeout cancels nothing, which is safe: of two attempts at one step, only one commits.
      if (!signal?.aborted) await withTimeout(() => processItem(item), ITEM_TIMEOUT_MS);
      this.failureTimesMs.delete(key);
    } catch (error) {
      this.failureTimesMs.set(key, getCurrentTime().getTime());
      onFailure(item, error);
    } finally {
      this.tasks.delete(key);
      semaphore.release();
    }
  }
}
