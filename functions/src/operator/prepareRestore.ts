// An import overwrites live documents and deletes none. These steps therefore edit the backup's copy
// before it is imported: a document that they delete from the copy keeps its live state.
import { getUnixTime } from 'date-fns/getUnixTime';
import { chunk, keyBy } from 'es-toolkit';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import type { Hospital } from '../../../domain/model/hospital';
import { getOutbox } from '../alerts/outbox';
import { deleteQueryResults } from '../core/bulkWrites';
import {
  getHospitalCollections,
  getRootCollections,
  parseValidDocuments,
  readQuery,
  readValidDocuments,
  type HospitalCollections,
} from '../core/collections';
import { getCredentialCollection, getCredentialReference } from '../core/credentials';
import { getJobHeartbeatReference } from '../escalation/jobHeartbeat';
import { getReportCollections } from '../reports/periodTotals';
import { getShiftCollection } from '../shifts/scheduleStore';
import { closeOpenRequests } from './openRequests';

/** These grant access or ring, and a restored one may have been revoked or dismissed since. */
const UNRESTORED_COLLECTION_IDS = [
  'devices',
  'postGrants',
  'bedsideDevices',
  'bedsideGrants',
  'invites',
  'slips',
  'refusedCalls',
];

const CONCURRENT_DOCUMENT_COUNT = 100;

export interface RestoreReport {
  code: string;
  name: string;
  closedRequestCount: number;
  /** Active accounts that the live database lacks, so their later deactivation cannot be known. */
  restoredLogins: string[];
  isSuspended: boolean;
}

/** Deletes from the copy each result of `query` that has a valid document in `liveCollection`. */
async function keepLiveDocuments<Model>(
  query: Query<Model>,
  liveCollection: CollectionReference<Model>,
): Promise<void> {
  for (const snapshots of chunk((await query.select().get()).docs, CONCURRENT_DOCUMENT_COUNT)) {
    await Promise.all(
      snapshots.map(async ({ ref }) => {
        const liveDocuments = parseValidDocuments([await liveCollection.doc(ref.id).get()]);
        if (liveDocuments.length > 0) await ref.delete();
      }),
    );
  }
}

/** Resolves to the logins of the active accounts that return from the backup. */
async function prepareAccounts(
  copy: HospitalCollections,
  live: HospitalCollections,
  now: Date,
): Promise<string[]> {
  await keepLiveDocuments(copy.staff, live.staff);
  await keepLiveDocuments(getCredentialCollection(copy), getCredentialCollection(live));
  await getCredentialReference(copy, 'recovery', copy.hospital.id).delete();

  const restoredStaff = await readQuery(copy.staff);
  for (const { id, activation } of restoredStaff) {
    // Tokens issued after the backup carry unknown versions, and the time exceeds any such counter.
    const signInVersion = getUnixTime(now);
    await copy.staff.doc(id).update({
      signInVersion,
      keptSignInId: null,
      pushTokens: [],
      onShift: false,
      activation: activation && { slipExpiresAt: null },
    });
  }
  return restoredStaff.filter(({ status }) => status === 'active').map(({ login }) => login);
}

/** A code that was replaced after the backup stays replaced, so the QR sheet on the wall works. */
async function keepLiveRoomCodes(copy: HospitalCollections, live: HospitalCollections) {
  const { firestore: database, id: hospitalId } = copy.hospital;
  const { roomCodes } = getRootCollections(database);
  const liveRooms = keyBy(await readValidDocuments(live.rooms), ({ id }) => id);
  for (const room of await readQuery(copy.rooms)) {
    const roomCode = liveRooms[room.id]?.roomCode ?? room.roomCode;
    if (roomCode === room.roomCode) continue;
    await database
      .batch()
      .update(copy.rooms.doc(room.id), { roomCode })
      .delete(roomCodes.doc(room.roomCode))
      .set(roomCodes.doc(roomCode), { id: roomCode, hospitalId, roomId: room.id })
      .commit();
  }
}

/**
 * The backup's totals lack what was counted since, and its calls and help requests can be open or
 * uncounted, although the live totals include them.
 */
async function keepLiveHistory(copy: HospitalCollections, live: HospitalCollections) {
  const copyReports = getReportCollections(copy);
  const liveReports = getReportCollections(live);
  await keepLiveDocuments(copy.calls, live.calls);
  await keepLiveDocuments(copy.helpRequests, live.helpRequests);
  await keepLiveDocuments(copyReports.periodTotals, liveReports.periodTotals);
  await keepLiveDocuments(copyReports.totalsStatus.parent, liveReports.totalsStatus.parent);
}

/** Otherwise the shift job would apply past starts and ends again, with their reminders. */
async function skipPastBoundaries(copy: HospitalCollections, now: Date) {
  const shifts = getShiftCollection(copy);
  for (const { id, nextBoundaryAt } of await readQuery(shifts)) {
    if (nextBoundaryAt !== null) await shifts.doc(id).update({ nextBoundaryAt: now });
  }
  for (const { id } of await readQuery(copy.staff)) {
    await copy.staff.doc(id).update({ scheduleDueAt: now, scheduleChangedAt: null });
  }
}

async function prepareHospital(
  copyDatabase: Firestore,
  liveDatabase: Firestore,
  { id, code, name }: Hospital,
  now: Date,
): Promise<RestoreReport> {
  const copy = getHospitalCollections(copyDatabase, id);
  const live = getHospitalCollections(liveDatabase, id);
  // The operator may have deleted a missing hospital on purpose.
  const [liveHospital] = parseValidDocuments([await live.hospital.get()]);
  const isSuspended = liveHospital?.isSuspended ?? true;
  await copy.hospital.update({ isSuspended });

  await keepLiveHistory(copy, live);
  const closedRequestCount = await closeOpenRequests(copy, now);

  for (const collectionId of UNRESTORED_COLLECTION_IDS) {
    await copyDatabase.recursiveDelete(copy.hospital.collection(collectionId));
  }
  await keepLiveRoomCodes(copy, live);
  await skipPastBoundaries(copy, now);
  const restoredLogins = await prepareAccounts(copy, live, now);
  return { code, name, closedRequestCount, restoredLogins, isSuspended };
}

/** Makes `copyDatabase` safe to import into `liveDatabase`, which it only reads. It can be repeated. */
export async function prepareRestore(
  copyDatabase: Firestore,
  liveDatabase: Firestore,
  now: Date,
): Promise<RestoreReport[]> {
  await deleteQueryResults(getOutbox(copyDatabase));
  // Its old time would raise the escalation warning on every staff device.
  await getJobHeartbeatReference(copyDatabase).delete();
  const reports: RestoreReport[] = [];
  for (const hospital of await readQuery(getRootCollections(copyDatabase).hospitals)) {
    reports.push(await prepareHospital(copyDatabase, liveDatabase, hospital, now));
  }
  return reports;
}
