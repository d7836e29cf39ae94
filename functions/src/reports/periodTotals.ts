import { groupBy, uniq, uniqBy } from 'es-toolkit';
import type { Day } from '../../../domain/calendarDays';
import {
  callRecordSchema,
  parseTotals,
  periodTotalsSchema,
  totalsGapSchema,
  totalsStatusSchema,
  type Totals,
} from '../../../domain/model/report';
import { getMonth } from '../../../domain/reports/periods';
import { EMPTY_TOTALS, sumTrees } from '../../../domain/reports/totals';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

export function getReportCollections({ hospital }: HospitalCollections) {
  return {
    callRecords: getCollection(hospital, 'callRecords', callRecordSchema),
    periodTotals: getCollection(hospital, 'periodTotals', periodTotalsSchema),
    totalsGaps: getCollection(hospital, 'totalsGaps', totalsGapSchema),
    totalsStatus: getCollection(hospital, 'totalsStatus', totalsStatusSchema).doc('current'),
  };
}

export interface TotalsAddend {
  /** With null, only the hospital's totals change. */
  departmentId: string | null;
  day: Day;
  totals: Partial<Totals>;
}

function listTargets({ departmentId, day, totals }: TotalsAddend) {
  return uniq([departmentId, null]).flatMap((scope) =>
    [day, getMonth(day)].map((period) => ({
      key: { id: `${scope ?? 'hospital'}_${period}`, departmentId: scope, period },
      totals,
    })),
  );
}

/** Adds to the day and the month, of the department and of the hospital. Call it once a transaction. */
export async function addToTotals(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  addends: TotalsAddend[],
): Promise<void> {
  const { periodTotals } = getReportCollections(collections);
  const targets = addends.flatMap(listTargets);
  const keys = uniqBy(targets, ({ key }) => key.id).map(({ key }) => key);
  const targetsById = groupBy(targets, ({ key }) => key.id);
  await Promise.all(
    keys.map(async (key) => {
      const reference = periodTotals.doc(key.id);
      const stored = await transaction.get(reference);
      const newTotals = (targetsById[key.id] ?? []).map(({ totals }) => totals);
      const sum = sumTrees(stored ? parseTotals(stored) : EMPTY_TOTALS, newTotals);
      transaction.set(reference, { ...key, totalsJson: JSON.stringify(sum) });
    }),
  );
}
