// A document is marked in the commit that adds it, and that commit fails if the document or a
// total has changed since it was read. Only closed documents are written, which nobody waits for.
import { compact, uniq, uniqBy } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import { getLocalDay } from '../../../domain/calendarDays';
import { getGroupId } from '../../../domain/calls/callCards';
import { isCallOpen } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Hospital } from '../../../domain/model/hospital';
import { buildCallRecords, findLastCall } from '../../../domain/reports/callRecords';
import { buildRecordTotals } from '../../../domain/reports/totals';
import { reportInvalidDocument, type HospitalCollections } from '../core/collections';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { readActiveStaff } from '../core/staffLookup';
import { addToTotals, getReportCollections, type TotalsAddend } from './periodTotals';

/** Marks an invalid document, which would otherwise stay at the head of the queue. */
async function readUncounted<Model extends { isCounted: boolean }>(
  transaction: OptimisticTransaction,
  collection: CollectionReference<Model>,
  ids: string[],
): Promise<Model[]> {
  const readModel = (id: string) =>
    transaction.get(collection.doc(id)).catch((error: unknown) => {
      reportInvalidDocument(error);
      transaction.update<{ isCounted: boolean }>(collection.doc(id), { isCounted: true });
    });
  const models = await Promise.all(ids.map(readModel));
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

/** One alert is one step of a call that rings one nurse of its department. */
async function countNurseAlerts(
  collections: HospitalCollections,
  { timeZone }: Hospital,
  calls: Call[],
): Promise<TotalsAddend[]> {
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
): Promise<void> {
  const { calls } = collections;
  const { callRecords } = getReportCollections(collections);
  return runOptimisticTransaction(calls.firestore, async (transaction) => {
    const uncountedCalls = await readUncounted(transaction, calls, callIds);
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
      ...(await countNurseAlerts(collections, hospital, recordedCalls)),
    ]);
  });
}

/** A request counts once it is closed, because its level and department can change until then. */
export function countClosedHelpRequests(
  collections: HospitalCollections,
  { timeZone }: Hospital,
  requestIds: string[],
): Promise<void> {
  const { helpRequests } = collections;
  return runOptimisticTransaction(helpRequests.firestore, async (transaction) => {
    const requests = await readUncounted(transaction, helpRequests, requestIds);
    for (const { id } of requests) transaction.update(helpRequests.doc(id), { isCounted: true });
    const addends = requests.map(({ departmentId, createdAt, level }) => ({
      departmentId,
      day: getLocalDay(createdAt, timeZone),
      totals: { helpCountByLevel: { [level]: 1 } },
    }));
    await addToTotals(transaction, collections, addends);
  });
}
