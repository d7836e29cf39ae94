import { chunk } from 'es-toolkit';
import type { Day } from '../../../domain/calendarDays';
import {
  periodTotalsSchema,
  totalsGapSchema,
  totalsStatusSchema,
  type PeriodTotals,
  type TotalsGap,
  type TotalsStatus,
} from '../../../domain/model/report';
import { fetchDocument, fetchQuery } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';

/** The most values that Firestore's `in` filter takes. */
const PERIODS_PER_QUERY = 30;

/** A period in which nothing happened has no document. A null `departmentId` is the hospital. */
export async function fetchPeriodTotals(
  hospitalId: string,
  departmentId: string | null,
  periods: string[],
): Promise<PeriodTotals[]> {
  const fetchChunk = (chunkPeriods: string[]) =>
    fetchQuery({
      path: getHospitalPath(hospitalId, 'periodTotals'),
      schema: periodTotalsSchema,
      where: [
        ['departmentId', '==', departmentId],
        ['period', 'in', chunkPeriods],
      ],
    });
  return (await Promise.all(chunk(periods, PERIODS_PER_QUERY).map(fetchChunk))).flat();
}

/** Null until the server has counted for the first time. */
export function fetchTotalsStatus(hospitalId: string): Promise<TotalsStatus | null> {
  const path = getHospitalPath(hospitalId, 'totalsStatus', 'current');
  return fetchDocument({ path, schema: totalsStatusSchema });
}

/** Those that end on `firstDay` or later. */
export function fetchTotalsGaps(hospitalId: string, firstDay: Day): Promise<TotalsGap[]> {
  return fetchQuery({
    path: getHospitalPath(hospitalId, 'totalsGaps'),
    schema: totalsGapSchema,
    where: [['lastDay', '>=', firstDay]],
  });
}
