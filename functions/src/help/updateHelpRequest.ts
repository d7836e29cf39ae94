import { difference, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { isCallOpen } from '../../../domain/calls/status';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import {
  closeRequest,
  endsWithCall,
  processHelpTimer,
  type HelpUpdate,
} from '../../../domain/help/helpUpdate';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { Staff } from '../../../domain/model/staff';
import { deliverAlert, enqueueAlert, type PendingSend } from '../alerts/outbox';
import { createStaffDirectory } from '../calls/staffDirectory';
import { buildGroupQuery } from '../calls/callGroups';
import { addLogEntry, listChanges } from '../core/activityLog';
import {
  getHospitalCollections,
  readDocument,
  readValidDocuments,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

/** The most values that Firestore's `in` filter takes. */
const MAX_IN_FILTER_COUNT = 30;

/** A staff member, a shared post with nobody identified, or null for the system. */
type HelpActor = Pick<Staff, 'id' | 'displayName'> | null;

/** Without a department, the department's lists are empty and the hospital's still apply. */
export function createHelpDirectory(
  collections: HospitalCollections,
  { departmentId }: Pick<HelpRequest, 'departmentId'>,
  now: Date,
): StaffDirectory {
  return createStaffDirectory(collections, departmentId ?? '', now);
}

/** The open calls of the group of `callId`, whose own phone may have cancelled. */
async function readOpenCalls(collections: HospitalCollections, callId: string): Promise<Call[]> {
  const call = await readDocument(collections.calls.doc(callId)).catch(reportInvalidDocument);
  if (call === undefined) return [];
  if (call.groupCallIds.length === 1) return [call].filter(isCallOpen);
  return readValidDocuments(buildGroupQuery(collections, callId));
}

/** Writes a decision: the request, its log entry and its alert. `before` is null for a new request. */
export async function writeHelpUpdate(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  before: HelpRequest | null,
  { request, action, alert }: HelpUpdate,
  actor: HelpActor,
): Promise<PendingSend | null> {
  if (isEqual(request, before)) return null;
  const { id, hospitalId, departmentId, callId, level, roomLabel } = request;
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const reference = collections.helpRequests.doc(id);
  if (before === null) transaction.create(reference, request);
  else transaction.update(reference, request);

  if (action !== undefined) {
    addLogEntry(transaction, collections, {
      action,
      actor,
      targetId: id,
      targetLabel: roomLabel ?? request.departmentName,
      departmentId,
      changes: action === 'help_requested' ? listChanges({}, { level }) : [],
      at: dependencies.getCurrentTime(),
    });
  }
  if (alert === undefined) return null;

  // Recipients from other departments need to read the call.
  const newIds = difference(request.alertedStaffIds, before?.alertedStaffIds ?? []);
  if (callId !== null && newIds.length > 0) {
    const alertedStaffIds = FieldValue.arrayUnion(...newIds);
    for (const call of await readOpenCalls(collections, callId)) {
      transaction.update(collections.calls.doc(call.id), { alertedStaffIds });
    }
  }
  return enqueueAlert(transaction, dependencies, {
    hospitalId,
    departmentId,
    recipients: alert.recipients,
    payload: {
      alertId: `${id}_${request.alertCount}`,
      kind: 'help',
      callId,
      helpRequestId: id,
      type: level,
      loud: alert.loud,
      roomLabel,
    },
  });
}

export interface HelpDecisionInput {
  request: HelpRequest;
  directory: StaffDirectory;
  now: Date;
}

/** Applies `decide` to the current request atomically, then delivers the resulting alert. */
export async function updateHelpRequest(
  dependencies: ServerDependencies,
  { hospitalId, id }: Pick<HelpRequest, 'hospitalId' | 'id'>,
  actor: HelpActor,
  decide: (input: HelpDecisionInput) => HelpUpdate | Promise<HelpUpdate>,
): Promise<void> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const pendingSend = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const request = await transaction.getRequired(collections.helpRequests.doc(id));
    const now = dependencies.getCurrentTime();
    const directory = createHelpDirectory(collections, request, now);
    const update = await decide({ request, directory, now });
    return writeHelpUpdate(transaction, dependencies, request, update, actor);
  });
  await deliverAlert(dependencies, pendingSend);
}

/** Closes the requests that end with `call`, in the commit that logs the call's end. */
export async function closeHelpRequestsOfCall(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  call: Call,
  actor: HelpActor,
): Promise<void> {
  if (isCallOpen(call)) return;
  const { helpRequests } = getHospitalCollections(dependencies.database, call.hospitalId);
  const requests = await transaction
    .query(helpRequests.where('callId', 'in', call.groupCallIds.slice(0, MAX_IN_FILTER_COUNT)))
    .catch(reportInvalidDocument);
  for (const request of requests?.filter(endsWithCall) ?? []) {
    await writeHelpUpdate(transaction, dependencies, request, closeRequest(request), actor);
  }
}

export function processDueHelpRequest(
  dependencies: ServerDependencies,
  dueRequest: Pick<HelpRequest, 'hospitalId' | 'id'>,
): Promise<void> {
  const collections = getHospitalCollections(dependencies.database, dueRequest.hospitalId);
  return updateHelpRequest(dependencies, dueRequest, null, async ({ request, directory, now }) => {
    // The trigger of a holder's direct Resolve can be late, and a request can follow the Resolve.
    const { callId } = request;
    if (
      callId !== null &&
      endsWithCall(request) &&
      (await readOpenCalls(collections, callId)).length === 0
    ) {
      return closeRequest(request);
    }
    return processHelpTimer(request, directory, now);
  });
}
