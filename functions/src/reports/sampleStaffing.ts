import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';
import { getLocalDay } from '../../../domain/calendarDays';
import type { Hospital } from '../../../domain/model/hospital';
import type { TotalsStatus } from '../../../domain/model/report';
import { listShiftDepartmentIds } from '../../../domain/shifts/shiftStatus';
import { readValidDocuments, type HospitalCollections } from '../core/collections';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { addToTotals, getReportCollections } from './periodTotals';

const SAMPLE_INTERVAL_MINUTES = 15;
/** After an outage, the nurses on shift now say little about the hours before. */
const MAX_SAMPLE_MINUTES = 60;

/** Whether `time` lies after the last sample, and too far back for the next one. */
export function isStaffingLost(status: TotalsStatus | undefined, time: Date, now: Date): boolean {
  if (status === undefined) return false;
  return time >= status.staffingSampledAt && time < subMinutes(now, MAX_SAMPLE_MINUTES);
}

/** Calls from before the oldest stored one, or from before the retention period, may be purged. */
async function findCompleteFrom({ calls }: HospitalCollections, hospital: Hospital, now: Date) {
  const [oldestCall] = await readValidDocuments(calls.orderBy('createdAt').limit(1));
  return max([oldestCall?.createdAt ?? now, subDays(now, hospital.alertSettings.retentionDays)]);
}

/** Credits the time since the previous sample to the nurses on shift. The first run sets the status. */
export function sampleStaffing(
  collections: HospitalCollections,
  hospital: Hospital,
  now: Date,
): Promise<void> {
  const { totalsStatus } = getReportCollections(collections);
  return runOptimisticTransaction(totalsStatus.firestore, async (transaction) => {
    const status = await transaction.get(totalsStatus);
    if (status === undefined) {
      const completeFrom = await findCompleteFrom(collections, hospital, now);
      return transaction.set(totalsStatus, { completeFrom, staffingSampledAt: now });
    }
    const elapsedMinutes = differenceInMinutes(now, status.staffingSampledAt, {
      roundingMethod: 'round',
    });
    if (elapsedMinutes < SAMPLE_INTERVAL_MINUTES) return;

    const staff = await readValidDocuments(collections.staff.where('onShift', '==', true));
    const day = getLocalDay(now, hospital.timeZone);
    const minutes = Math.min(elapsedMinutes, MAX_SAMPLE_MINUTES);
    const addends = staff
      .filter(({ status, roleIds }) => status === 'active' && roleIds.includes('nurse'))
      .map(listShiftDepartmentIds)
      .flatMap((departmentIds) =>
        // Divided, so that the hospital's total holds each nurse once.
        departmentIds.map((departmentId) => ({
          departmentId,
          day,
          totals: { nurseMinutes: minutes / departmentIds.length },
        })),
      );
    await addToTotals(transaction, collections, addends);
    transaction.update(totalsStatus, { staffingSampledAt: now });
  });
}
