import type { DayRange } from '../../../domain/calendarDays';
import { parseTotals } from '../../../domain/model/report';
import { listCoveringPeriods } from '../../../domain/reports/periods';
import { summarizeTotals } from '../../../domain/reports/summary';
import { fetchPeriodTotals } from '../../services/reports/totals';
import { useRequestResult } from '../useAsyncState';
import { useStaffSession } from '../useSession';

/** The figures of a department, or with a null `departmentId` of the hospital. They load once. */
export function useSummary(departmentId: string | null, range: DayRange) {
  const { hospital } = useStaffSession();
  return useRequestResult(JSON.stringify([departmentId, range]), async () => {
    const periods = await fetchPeriodTotals(hospital.id, departmentId, listCoveringPeriods(range));
    return summarizeTotals(periods.map(parseTotals));
  });
}
