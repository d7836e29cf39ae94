import { countBy } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { WorkQueue } from './WorkQueue';

export const PAGE_SIZE = 100;
/** Failed items stay due and sort first, so a page grows by their number, up to this many. */
const MAX_PAGE_GROWTH = 400;
/** A hospital with more items in a full page is left out of the next one. */
const MAX_ITEMS_PER_HOSPITAL = 10;
/** The most values that Firestore's `not-in` filter takes. */
const MAX_EXCLUDED_HOSPITAL_COUNT = 10;

function findBackloggedHospitalIds(page: { hospitalId: string }[]): string[] {
  return Object.entries(countBy(page, ({ hospitalId }) => hospitalId))
    .filter(([, itemCount]) => itemCount > MAX_ITEMS_PER_HOSPITAL)
    .map(([hospitalId]) => hospitalId);
}

/**
 * Adds the due `items` of all hospitals to `queue`, longest overdue first. This is one query unless
 * its page is full. Further queries then look past the hospitals that filled it, and for the items
 * whose `typeField` is one of `urgentTypes`.
 */
export async function enqueueDueItems<Item>(
  queue: WorkQueue,
  items: Query<Item>,
  dueTimeField: keyof Item & string,
  typeField: string,
  urgentTypes: readonly string[],
  now: Date,
): Promise<void> {
  const pageSize = PAGE_SIZE + Math.min(queue.countFailedItems(), MAX_PAGE_GROWTH);
  const dueItems = items.where(dueTimeField, '<=', now).orderBy(dueTimeField);

  /** Resolves to whether the page was full. */
  const enqueuePages = async (type: string | null, excludedIds: string[]): Promise<boolean> => {
    const itemsOfType = type === null ? dueItems : dueItems.where(typeField, '==', type);
    const query =
      excludedIds.length === 0
        ? itemsOfType
        : itemsOfType.where('hospitalId', 'not-in', excludedIds);
    // Nothing is parsed here, so an invalid document fails only as its own item.
    const { docs } = await query.select('hospitalId', typeField).limit(pageSize).get();
    const page = docs.map((snapshot) => ({
      id: snapshot.id,
      hospitalId: String(snapshot.get('hospitalId')),
      isUrgent: urgentTypes.includes(String(snapshot.get(typeField))),
    }));
    for (const item of page) queue.addItem(item);
    if (page.length < pageSize) return false;

    const nextExcludedIds = [...excludedIds, ...findBackloggedHospitalIds(page)].slice(
      0,
      MAX_EXCLUDED_HOSPITAL_COUNT,
    );
    if (nextExcludedIds.length > excludedIds.length) await enqueuePages(type, nextExcludedIds);
    return true;
  };

  const hasBacklog = await enqueuePages(null, []);
  if (hasBacklog) await Promise.all(urgentTypes.map((type) => enqueuePages(type, [])));
}
