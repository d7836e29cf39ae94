import type { DayRange } from '../../domain/calendarDays';
import { summarizeReport } from '../../domain/reports/report';
import { readQuery, type HospitalCollections } from '../../functions/src/core/collections';
import { getReportCollections } from '../../functions/src/reports/periodTotals';

/** The report's figures for a department, or by default for the hospital. */
export async function readSummary(
  collections: HospitalCollections,
  range: DayRange,
  departmentId: string | null = null,
) {
  const { periodTotals } = getReportCollections(collections);
  const totals = await readQuery(periodTotals.where('departmentId', '==', departmentId));
  return summarizeReport(totals, { range, departmentId, type: null }).current;
}
