import { chunk, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { normalizeCode } from '../../../domain/codes';
import type { Hospital } from '../../../domain/model/hospital';
import { getOutbox } from '../alerts/outbox';
import { getRefusedCalls } from '../calls/refusedCalls';
import { addLogEntry } from '../core/activityLog';
import { deleteQueryResults, updateQueryResults } from '../core/bulkWrites';
import {
  getHospitalCollections,
  getRootCollections,
  readDocument,
  readQuery,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { closeOpenRequests } from './openRequests';

/** The most users that Firebase Auth deletes in one request. */
const USERS_PER_REQUEST = 1000;

type Dependencies = Pick<ServerDependencies, 'database' | 'auth' | 'getCurrentTime'>;

/** Does not use the code index, which an interrupted deletion has already removed. */
export async function findHospital(database: Firestore, code: string): Promise<Hospital> {
  const { hospitals } = getRootCollections(database);
  const [hospital] = await readQuery(hospitals.where('code', '==', normalizeCode(code)));
  if (hospital === undefined) throw new Error(`No hospital has the code "${code}".`);
  return hospital;
}

function setSuspension(
  { database, getCurrentTime }: Dependencies,
  { id, name }: Hospital,
  isSuspended: boolean,
): Promise<void> {
  const collections = getHospitalCollections(database, id);
  return runOptimisticTransaction(database, async (transaction) => {
    if ((await transaction.getRequired(collections.hospital)).isSuspended === isSuspended) return;
    transaction.update(collections.hospital, { isSuspended });
    addLogEntry(transaction, collections, {
      action: isSuspended ? 'hospital_suspended' : 'hospital_resumed',
      actor: null,
      targetId: id,
      targetLabel: name,
      at: getCurrentTime(),
    });
  });
}

/** Resolves to the number of calls and help requests that it closed. */
export async function suspendHospital(
  dependencies: Dependencies,
  hospital: Hospital,
): Promise<number> {
  const { database, getCurrentTime } = dependencies;
  // First, so that a patient who sees the call end can look up why.
  await setSuspension(dependencies, hospital, true);
  const collections = getHospitalCollections(database, hospital.id);
  // A refused emergency rings until it is dismissed.
  const refusedCalls = getRefusedCalls(collections).where('isDismissed', '==', false);
  await updateQueryResults(refusedCalls, { isDismissed: true });
  return closeOpenRequests(collections, getCurrentTime());
}

export async function resumeHospital(dependencies: Dependencies, hospital: Hospital) {
  const codeEntry = getRootCollections(dependencies.database).hospitalCodes.doc(hospital.code);
  if ((await readDocument(codeEntry)) === undefined) {
    throw new Error(`Hospital ${hospital.code} is partly deleted. Repeat its deletion.`);
  }
  await setSuspension(dependencies, hospital, false);
}

/** The log names the shared posts that were removed, whose users Firebase Auth still holds. */
async function listUserIds({ staff, devices, logEntries }: HospitalCollections): Promise<string[]> {
  const [accounts, posts, postEntries] = await Promise.all([
    staff.select().get(),
    devices.where('sharedPost', '==', true).select().get(),
    logEntries.where('action', '==', 'shared_post_removed').select('targetId').get(),
  ]);
  return uniq([
    ...[...accounts.docs, ...posts.docs].map(({ id }) => id),
    ...postEntries.docs.map((entry) => String(entry.get('targetId'))),
  ]);
}

/** Each step removes what the next one no longer needs, so repeating it finishes an interrupted run. */
export async function deleteHospital(
  { database, auth }: Dependencies,
  { id, code }: Hospital,
): Promise<void> {
  const collections = getHospitalCollections(database, id);
  const { hospitalCodes, roomCodes } = getRootCollections(database);
  await database
    .batch()
    .update(collections.hospital, { isSuspended: true })
    .delete(hospitalCodes.doc(code))
    .commit();
  await deleteQueryResults(roomCodes.where('hospitalId', '==', id));

  for (const userIds of chunk(await listUserIds(collections), USERS_PER_REQUEST)) {
    const [failure] = (await auth.deleteUsers(userIds)).errors;
    if (failure)
      throw new Error(`User ${userIds[failure.index]} remains: ${failure.error.message}`);
  }

  // A request or job that was in flight can write behind a pass, so passes repeat until one is empty.
  for (;;) {
    const sendCount = await deleteQueryResults(getOutbox(database).where('hospitalId', '==', id));
    const subcollections = await collections.hospital.listCollections();
    if (sendCount === 0 && subcollections.length === 0) break;
    for (const subcollection of subcollections) await database.recursiveDelete(subcollection);
  }
  await collections.hospital.delete();
}
