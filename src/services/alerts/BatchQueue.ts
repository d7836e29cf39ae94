import { delay } from 'es-toolkit';
import { hasErrorCode } from '../../../domain/errors';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface BatchQueueOptions<Item> {
  maxBatchSize: number;
  /** The pause after a batch, during which further items collect. */
  intervalMs: number;
  /** Must be idempotent, because a batch whose response was lost is sent again. */
  sendBatch: (items: Item[]) => Promise<unknown>;
  /** Receives the unsent items whenever they change. */
  onChange?: (items: Item[]) => void;
}

/** Sends the first item at once and later ones in batches, until the server has or refuses each. */
export class BatchQueue<Item> {
  private items: Item[] = [];
  private isSending = false;
  private isStopped = false;

  constructor(private readonly options: BatchQueueOptions<Item>) {}

  add(items: Item[]): void {
    if (items.length === 0) return;
    this.setItems([...this.items, ...items]);
    if (!this.isSending) void this.sendItems();
  }

  stop(): void {
    this.isStopped = true;
  }

  private setItems(items: Item[]): void {
    this.items = items;
    if (!this.isStopped) this.options.onChange?.(items);
  }

  /** Resolves to false if the batch has to be sent again. */
  private async trySendBatch(batch: Item[]): Promise<boolean> {
    try {
      await this.options.sendBatch(batch);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found', 'forbidden', 'invalid_request')) return false;
      console.warn(`The server refused a batch of ${batch.length} items`, error);
    }
    return true;
  }

  private async sendItems(): Promise<void> {
    this.isSending = true;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    while (this.items.length > 0 && !this.isStopped) {
      const batch = this.items.slice(0, this.options.maxBatchSize);
      if (await this.trySendBatch(batch)) {
        this.setItems(this.items.slice(batch.length));
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        await delay(this.options.intervalMs);
      } else {
        await delay(retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    }
    this.isSending = false;
  }
}
