// An import overwrites live documents and deletes none. These steps therefore edit the backup's copy
// before it is imported: a document that they delete from the copy keeps its live state.
import { getUnixTime } from 'date-fns/getUnixTime';
import { keyBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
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
import { getShiftCollection } from '../shifts/scheduleStore';
import { keepLiveDocuments } from './keepLiveDocuments';
import { closeOpenRequests } from './openRequests';
import { keepLiveHistory } from './restoreHistory';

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

export interface RestoreReport {
  code: string;
  name: string;
  closedRequestCount: number;
  /** Active accounts that the live database lacks, so their later deactivation cannot be known. */
  restoredLogins: string[];
  isSuspended: boolean;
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
    const { roomCode, lastTest } = liveRooms[room.id] ?? room;
    if (roomCode === room.roomCode) continue;
    await database
      .batch()
      .update(copy.rooms.doc(room.id), { roomCode, lastTest })
      .delete(roomCodes.doc(room.roomCode))
      .set(roomCodes.doc(roomCode), { id: roomCode, hospitalId, roomId: room.id })
      .commit();
  }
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
  hospital: Hospital,
  now: Date,
): Promise<RestoreReport> {
  const { id, code, name } = hospital;
  const copy = getHospitalCollections(copyDatabase, id);
  const live = getHospitalCollections(liveDatabase, id);
  // The operator may have deleted a missing hospital on purpose.
  const [liveHospital] = parseValidDocuments([await live.hospital.get()]);
  const isSuspended = liveHospital?.isSuspended ?? true;
  await copy.hospital.update({ isSuspended });

  await keepLiveHistory(copy, live, hospital, now);
  // Their real end is lost, and counting them as ended now would report waits of days.
  const closedRequestCount = await closeOpenRequests(copy, now, { isCounted: true });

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
