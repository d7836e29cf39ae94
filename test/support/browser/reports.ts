import { chunk } from 'es-toolkit';
import { getReportCollections } from '../../../functions/src/reports/periodTotals';
import { runTotalsJob } from '../../../functions/src/reports/totalsJob';
import { buildClosedCall, type ClosedCallOptions } from '../closedCalls';
import type { TestHospital } from '../TestHospital';

export const REPORT_PATH = '/admin/reports';
export const HISTORY_PATH = '/admin/history';

/** Replaces the time that the job's first run found, which depends on when it ran. */
export async function setCompleteFrom(hospital: TestHospital, completeFrom: Date): Promise<void> {
  const { totalsStatus } = getReportCollections(hospital.collections);
  await totalsStatus.set({ completeFrom, staffingSampledAt: new Date() });
}

/** Stores the calls, by default in the hospital's own room, and counts them. */
export async function addCountedCalls(hospital: TestHospital, calls: ClosedCallOptions[]) {
  const collection = hospital.collections.calls;
  const defaults = {
    hospitalId: hospital.id,
    departmentId: hospital.department.id,
    roomId: hospital.room.id,
  };
  for (const batchCalls of chunk(calls, 500)) {
    const batch = collection.firestore.batch();
    for (const options of batchCalls) {
      const call = buildClosedCall({ id: collection.doc().id, ...defaults, ...options });
      batch.set(collection.doc(call.id), call);
    }
    await batch.commit();
  }
  await runTotalsJob({ database: collection.firestore, getCurrentTime: () => new Date() });
}
