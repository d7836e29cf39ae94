import { countBy, withTimeout } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import { WorkQueue, type DueItem, type WorkQueueOptions } from './WorkQueue';

export const PAGE_SIZE = 100;
/** Failed items stay due and sort first, so a page grows by their number, up to this many. */
const MAX_PAGE_GROWTH = 400;
/** A hospital with more items in a full page is backlogged, and is left out of the next page. */
const MAX_ITEMS_PER_HOSPITAL = 10;
/** The most values that Firestore's `not-in` filter takes. */
const MAX_EXCLUDED_HOSPITAL_COUNT = 10;
const QUERY_TIMEOUT_MS = 8_000;

export interface Poller {
  /** Resolves when the due items are queued, without waiting for them or for a backlog's scan. */
  enqueueDueItems(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

interface PollerOptions extends WorkQueueOptions {
  /** The values of `typeField` that are processed first. */
  urgentTypes: readonly string[];
  onScanFailure: (error: unknown) => void;
}

function addBackloggedHospitals(hospitalIds: string[], page: DueItem[]): string[] {
  const backloggedIds = Object.entries(countBy(page, ({ hospitalId }) => hospitalId))
    .filter(([, itemCount]) => itemCount > MAX_ITEMS_PER_HOSPITAL)
    .map(([hospitalId]) => hospitalId);
  return [...hospitalIds, ...backloggedIds].slice(0, MAX_EXCLUDED_HOSPITAL_COUNT);
}

/**
 * Processes the due `items` of all hospitals, longest overdue first. A poll is one query. While the
 * oldest page is full, polls leave out the hospitals that fill it, and a separate scan serves those.
 */
export function createPoller<Item>(
  items: Query<Item>,
  dueTimeField: keyof Item & string,
  typeField: string,
  { urgentTypes, onScanFailure, ...queueOptions }: PollerOptions,
): Poller {
  const queue = new WorkQueue(queueOptions);
  /** Null while the oldest page is not full. */
  let backloggedIds: string[] | null = null;
  let backlogScan: Promise<void> | null = null;

  /** Resolves to the page if it is full, and otherwise to null. */
  const enqueuePage = async (type: string | null, excludedIds: string[]) => {
    const pageSize = PAGE_SIZE + Math.min(queue.countFailedItems(), MAX_PAGE_GROWTH);
    const now = queueOptions.getCurrentTime();
    const dueItems = items.where(dueTimeField, '<=', now).orderBy(dueTimeField);
    const itemsOfType = type === null ? dueItems : dueItems.where(typeField, '==', type);
    const query =
      excludedIds.length === 0
        ? itemsOfType
        : itemsOfType.where('hospitalId', 'not-in', excludedIds);
    // Nothing is parsed here, so an invalid document fails only as its own item.
    const readPage = () => query.select('hospitalId', typeField).limit(pageSize).get();
    const page = (await withTimeout(readPage, QUERY_TIMEOUT_MS)).docs.map((snapshot) => ({
      id: snapshot.id,
      hospitalId: String(snapshot.get('hospitalId')),
      isUrgent: urgentTypes.includes(String(snapshot.get(typeField))),
    }));
    for (const item of page) queue.addItem(item);
    return page.length === pageSize ? page : null;
  };

  async function enqueueOldestPage(): Promise<void> {
    const fullPage = await enqueuePage(null, []);
    backloggedIds = fullPage && addBackloggedHospitals([], fullPage);
  }

  /** After each full page, reads another without the hospitals that filled it. */
  async function enqueuePages(type: string | null, excludedIds: string[]): Promise<void> {
    const fullPage = await enqueuePage(type, excludedIds);
    const nextExcludedIds = addBackloggedHospitals(excludedIds, fullPage ?? []);
    if (nextExcludedIds.length > excludedIds.length) await enqueuePages(type, nextExcludedIds);
  }

  /** One query at a time, so that a backlog does not overload the database. */
  async function scanBacklog(isOldestPageStale: boolean): Promise<void> {
    try {
      if (isOldestPageStale) await enqueueOldestPage();
      for (const type of urgentTypes) {
        if (!queueOptions.signal?.aborted) await enqueuePages(type, []);
      }
    } catch (error) {
      onScanFailure(error);
    } finally {
      backlogScan = null;
    }
  }

  return {
    async enqueueDueItems() {
      const hadBacklog = backloggedIds !== null;
      if (!hadBacklog) await enqueueOldestPage();
      if (backloggedIds === null) return;
      try {
        await enqueuePages(null, backloggedIds);
      } finally {
        backlogScan ??= scanBacklog(hadBacklog);
      }
    },
    async waitUntilIdle() {
      await backlogScan;
      await queue.waitUntilIdle();
    },
  };
}
