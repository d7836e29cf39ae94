// A document is marked in the commit that adds it, and that commit fails if the document or a
// total has changed since it was read. Only closed documents are written, which nobody waits for.
import { compact, uniq, uniqBy } from 'es-toolkit';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { getLocalDay } from '../../../domain/calendarDays';
import { getGroupId } from '../../../domain/calls/callCards';
import { isCallOpen } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Hospital } from '../../../domain/model/hospital';
import { buildCallRecords, findLastCall } from '../../../domain/reports/callRecords';
import { buildRecordTotals } from '../../../domain/reports/totals';
import { readDocument, reportInvalidDocument, type HospitalCollections } from '../core/collections';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { readActiveStaff } from '../core/staffLookup';
import { addToTotals, getReportCollections, type TotalsAddend } from './periodTotals';
import { isStaffingLost } from './sampleStaffing';

/** Marks an invalid document, which would otherwise stay at the head of the queue, and its day. */
async function skipInvalidDocument(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  { timeZone }: Hospital,
  reference: DocumentReference,
): Promise<void> {
  const snapshot = await reference.get();
  if (snapshot.get('isCounted') === true) return;
  const createdAt: unknown = snapshot.get('createdAt');
  const timestamp = createdAt instanceof Timestamp ? createdAt : snapshot.createTime;
  const day = getLocalDay((timestamp ?? snapshot.readTime).toDate(), timeZone);
  const gap = { id: reference.id, firstDay: day, lastDay: day };
  transaction.set(getReportCollections(collections).totalsGaps.doc(gap.id), gap);
  transaction.update(reference, { isCounted: true });
}

async function readUncounted<Model extends { isCounted: boolean }>(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  hospital: Hospital,
  references: DocumentReference<Model>[],
): Promise<Model[]> {
  const readModel = (reference: DocumentReference<Model>) =>
    transaction.get(reference).catch((error: unknown) => {
      reportInvalidDocument(error);
      return skipInvalidDocument(transaction, collections, hospital, reference.withConverter(null));
    });
  const models = await Promise.all(references.map(readModel));
  return models.flatMap((model) => (model && !model.isCounted ? model : []));
}

async function readGroupCalls(
  transaction: OptimisticTransaction,
  { calls }: HospitalCollections,
  call: Call,
): Promise<Call[]> {
  if (call.groupCallIds.length === 1) return [call];
  // A phone that left early does not list those that joined after it.
  const groupQuery = calls.where('groupCallIds', 'array-contains', getGroupId(call));
  return transaction.query(groupQuery).catch((error) => reportInvalidDocument(error) ?? [call]);
}

function listRecipientIds({ events }: Call): string[] {
  return events.flatMap(({ recipientIds }) => recipientIds ?? []);
}

/**
 * One alert is one step of a call that rings one nurse of its department. A call adds none if the
 * nurses' hours at its time are lost, because reports divide the alerts by those hours.
 */
async function countNurseAlerts(
  collections: HospitalCollections,
  { timeZone }: Hospital,
  closedCalls: Call[],
  now: Date,
): Promise<TotalsAddend[]> {
  const status = await readDocument(getReportCollections(collections).totalsStatus);
  const calls = closedCalls.filter(({ createdAt }) => !isStaffingLost(status, createdAt, now));
  const staff = await readActiveStaff(collections, uniq(calls.flatMap(listRecipientIds)));
  const nurses = staff.filter(({ roleIds }) => roleIds.includes('nurse'));
  return calls.map((call) => {
    const { departmentId } = call;
    const isDepartmentNurse = (id: string) =>
      nurses.some((nurse) => nurse.id === id && nurse.departmentIds.includes(departmentId));
    const nurseAlertCount = listRecipientIds(call).filter(isDepartmentNurse).length;
    return {
      departmentId,
      day: getLocalDay(call.createdAt, timeZone),
      totals: { nurseAlertCount },
    };
  });
}

/** Adds those of the closed calls `callIds` that are not counted yet to the history and the totals. */
export function countClosedCalls(
  collections: HospitalCollections,
  hospital: Hospital,
  callIds: string[],
  now: Date,
): Promise<void> {
  const { calls } = collections;
  const { callRecords } = getReportCollections(collections);
  return runOptimisticTransaction(calls.firestore, async (transaction) => {
    const references = callIds.map((id) => calls.doc(id));
    const uncountedCalls = await readUncounted(transaction, collections, hospital, references);
    const groups = await Promise.all(
      uniqBy(uncountedCalls, getGroupId).map((call) =>
        readGroupCalls(transaction, collections, call),
      ),
    );
    for (const call of groups.flat().filter((call) => !isCallOpen(call) && !call.isCounted)) {
      transaction.update(calls.doc(call.id), { isCounted: true });
    }

    // A phone that leaves an open group is only marked. The group counts when its last call closes.
    const dueGroups = groups.filter(
      (group) => !group.some(isCallOpen) && !findLastCall(group)?.isCounted,
    );
    const records = dueGroups.flatMap((group) => buildCallRecords(group, hospital));
    for (const record of records) transaction.set(callRecords.doc(record.id), record);
    const recordedCalls = compact(dueGroups.map(findLastCall)).filter(({ id }) =>
      records.some(({ callId }) => callId === id),
    );
    await addToTotals(transaction, collections, [
      ...records.map((record) => ({
        departmentId: record.departmentId,
        day: getLocalDay(record.calledAt, hospital.timeZone),
        totals: buildRecordTotals(record, hospital.timeZone),
      })),
      ...(await countNurseAlerts(collections, hospital, recordedCalls, now)),
    ]);
  });
}

/** A request counts once it is closed, because its level and department can change until then. */
export function countClosedHelpRequests(
  collections: HospitalCollections,
  hospital: Hospital,
  requestIds: string[],
): Promise<void> {
  const { helpRequests } = collections;
  return runOptimisticTransaction(helpRequests.firestore, async (transaction) => {
    const references = requestIds.map((id) => helpRequests.doc(id));
    const requests = await readUncounted(transaction, collections, hospital, references);
    for (const { id } of requests) transaction.update(helpRequests.doc(id), { isCounted: true });
    const addends = requests.map(({ departmentId, createdAt, level }) => ({
      departmentId,
      day: getLocalDay(createdAt, hospital.timeZone),
      totals: { helpCountByLevel: { [level]: 1 } },
    }));
    await addToTotals(transaction, collections, addends);
  });
}
