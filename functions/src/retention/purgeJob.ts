import { subDays } from 'date-fns/subDays';
import type { Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getLocalDay } from '../../../domain/calendarDays';
import { alertSchema, type Alert } from '../../../domain/model/alert';
import { DATA_FORMAT_VERSION, type Hospital } from '../../../domain/model/hospital';
import { deletePersonalDevice } from '../alerts/devices';
import { getCallRequests } from '../calls/callRequests';
import { getRoomActivities } from '../calls/roomActivities';
import { getRefusedCalls } from '../calls/refusedCalls';
import { deleteQueryResults, processPages } from '../core/bulkWrites';
import {
  getCollectionGroup,
  getHospitalCollections,
  getRootCollections,
  readQuery,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import { getCredentialReference } from '../core/credentials';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { requireSupportedFormat } from '../migrations/migrationJob';
import { getScheduleDays } from '../shifts/scheduleStore';
import { countClosedCalls, countClosedHelpRequests } from '../reports/countClosed';
import { getReportCollections } from '../reports/periodTotals';

/** The most values that Firestore's `in` filter takes. */
const CALLS_PER_PAGE = 30;
/** Longer than any call's retention, because a phone that is off shift sends no heartbeat. */
const STALE_DEVICE_DAYS = 120;

function getHospitalAlerts(database: Firestore, hospitalId: string): Query<Alert> {
  return getCollectionGroup(database, 'alerts', alertSchema).where('hospitalId', '==', hospitalId);
}

/** A call is counted first and deleted last, so an interrupted run finds it again. */
async function purgeClosedCalls(
  collections: HospitalCollections,
  hospital: Hospital,
  cutoff: Date,
  now: Date,
) {
  const { calls } = collections;
  const { callRecords } = getReportCollections(collections);
  const alerts = getHospitalAlerts(calls.firestore, hospital.id);
  const expiredCalls = calls
    .where('status', 'in', ['resolved', 'cancelled'])
    .where('statusChangedAt', '<', cutoff)
    .limit(CALLS_PER_PAGE);

  await processPages(expiredCalls, async (callIds) => {
    await countClosedCalls(collections, hospital, callIds, now);
    const subcollections = await Promise.all(callIds.map((id) => calls.doc(id).listCollections()));
    await Promise.all([
      ...subcollections.flat().map(deleteQueryResults),
      deleteQueryResults(alerts.where('callId', 'in', callIds).orderBy('createdAt')),
      deleteQueryResults(getCallRequests(collections).where('callId', 'in', callIds)),
      deleteQueryResults(callRecords.where('callId', 'in', callIds)),
    ]);
    await Promise.all(callIds.map((id) => calls.doc(id).delete()));
  });
}

function purgeHelpRequests(collections: HospitalCollections, hospital: Hospital, cutoff: Date) {
  const { helpRequests } = collections;
  const expiredRequests = helpRequests
    .where('status', '==', 'closed')
    .where('createdAt', '<', cutoff)
    .limit(CALLS_PER_PAGE);
  return processPages(expiredRequests, async (requestIds) => {
    await countClosedHelpRequests(collections, hospital, requestIds);
    await Promise.all(requestIds.map((id) => helpRequests.doc(id).delete()));
  });
}

async function purgeStaleDevices(collections: HospitalCollections, now: Date): Promise<void> {
  const staleDevices = await readValidDocuments(
    collections.devices.where('lastSeen', '<', subDays(now, STALE_DEVICE_DAYS)),
  );
  for (const { id, staffId } of staleDevices) {
    // A shared post stays until an administrator revokes it.
    if (staffId !== null) await deletePersonalDevice(collections, staffId, id);
  }
}

/** Counts from the rejection, so that the applicant can still learn of it. */
async function purgeRejectedApplicants(collections: HospitalCollections, cutoff: Date) {
  const { staff, logEntries } = collections;
  const rejections = logEntries.where('action', '==', 'join_rejected');
  for (const { id } of await readValidDocuments(staff.where('status', '==', 'rejected'))) {
    await runOptimisticTransaction(staff.firestore, async (transaction) => {
      // The login can have been requested again meanwhile.
      if ((await transaction.get(staff.doc(id)))?.status !== 'rejected') return;
      const entries = await readQuery(rejections.where('targetId', '==', id));
      if (entries.some(({ at }) => at >= cutoff)) return;
      transaction.delete(staff.doc(id));
      transaction.delete(getCredentialReference(collections, 'password', id));
    });
  }
}

async function purgeHospital(database: Firestore, hospital: Hospital, now: Date): Promise<void> {
  requireSupportedFormat(hospital, DATA_FORMAT_VERSION);
  const collections = getHospitalCollections(database, hospital.id);
  const cutoff = subDays(now, hospital.alertSettings.retentionDays);
  const logCutoff = subDays(now, hospital.alertSettings.logRetentionDays);
  const alerts = getHospitalAlerts(database, hospital.id);
  const callRequests = getCallRequests(collections);

  await purgeClosedCalls(collections, hospital, cutoff, now);
  await Promise.all([
    deleteQueryResults(alerts.where('callId', '==', null).where('createdAt', '<', cutoff)),
    deleteQueryResults(callRequests.where('callId', '==', null).where('createdAt', '<', cutoff)),
    deleteQueryResults(getRefusedCalls(collections).where('refusedAt', '<', cutoff)),
    deleteQueryResults(getRoomActivities(collections).where('lastCallAt', '<', cutoff)),
    purgeHelpRequests(collections, hospital, cutoff),
    deleteQueryResults(collections.logEntries.where('at', '<', logCutoff)),
    deleteQueryResults(
      getScheduleDays(collections).where('day', '<', getLocalDay(logCutoff, hospital.timeZone)),
    ),
    purgeStaleDevices(collections, now),
    purgeRejectedApplicants(collections, cutoff),
  ]);
}

/** Deletes the documents older than each hospital's retention periods. It keeps no state between runs. */
export async function runPurgeJob({ database, getCurrentTime }: ServerDependencies): Promise<void> {
  for (const hospital of await readValidDocuments(getRootCollections(database).hospitals)) {
    try {
      await purgeHospital(database, hospital, getCurrentTime());
    } catch (error) {
      logger.error(`The purge failed for hospital ${hospital.id}`, error);
    }
  }
}
