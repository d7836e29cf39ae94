import { chunk, keyBy, partition } from 'es-toolkit';
import { getLocalDay } from '../../../domain/calendarDays';
import type { Hospital } from '../../../domain/model/hospital';
import { parseTotals, type PeriodTotals } from '../../../domain/model/report';
import { summarizeTotals } from '../../../domain/reports/summary';
import { readValidDocuments, type HospitalCollections } from '../core/collections';
import { getReportCollections } from '../reports/periodTotals';
import { CONCURRENT_DOCUMENT_COUNT, keepLiveDocuments } from './keepLiveDocuments';

function countCalls(totals: PeriodTotals): number {
  return summarizeTotals([parseTotals(totals)]).callCount;
}

/**
 * Resolves to true if a total was lost. The job creates a lost total of the current day or month
 * again within minutes, so a live one that is lower than the backup's counts as lost.
 */
async function keepIntactTotals(copy: HospitalCollections, live: HospitalCollections) {
  const { periodTotals } = getReportCollections(copy);
  const allLiveTotals = await readValidDocuments(getReportCollections(live).periodTotals);
  const liveTotalsById = keyBy(allLiveTotals, ({ id }) => id);
  const [intactTotals, lostTotals] = partition(await readValidDocuments(periodTotals), (totals) => {
    const liveTotals = liveTotalsById[totals.id];
    return liveTotals !== undefined && countCalls(liveTotals) >= countCalls(totals);
  });
  for (const items of chunk(intactTotals, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(items.map(({ id }) => periodTotals.doc(id).delete()));
  }
  return lostTotals.length > 0;
}

/** Every call writes a log entry, so the backup holds no call later than its last one. */
async function recordGapSinceBackup(copy: HospitalCollections, hospital: Hospital, now: Date) {
  const [lastEntry] = await readValidDocuments(copy.logEntries.orderBy('at', 'desc').limit(1));
  const firstDay = getLocalDay(lastEntry?.at ?? hospital.createdAt, hospital.timeZone);
  const lastDay = getLocalDay(now, hospital.timeZone);
  const gap = { id: `restore_${firstDay}`, firstDay, lastDay };
  await getReportCollections(copy).totalsGaps.doc(gap.id).set(gap);
}

/**
 * The backup's totals lack what was counted since, and its calls and help requests can be open or
 * uncounted, although the live totals include them. If totals were lost, reports say so.
 */
export async function keepLiveHistory(
  copy: HospitalCollections,
  live: HospitalCollections,
  hospital: Hospital,
  now: Date,
): Promise<void> {
  const liveStatus = getReportCollections(live).totalsStatus;
  await keepLiveDocuments(copy.calls, live.calls);
  await keepLiveDocuments(copy.helpRequests, live.helpRequests);
  await keepLiveDocuments(getReportCollections(copy).totalsStatus.parent, liveStatus.parent);
  const hasLostTotals = await keepIntactTotals(copy, live);
  if (hasLostTotals || !(await liveStatus.get()).exists)
    await recordGapSinceBackup(copy, hospital, now);
}
