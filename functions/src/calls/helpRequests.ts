import { addSeconds } from 'date-fns/addSeconds';
import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { planHelpAlert } from '../../../domain/calls/helpRecipients';
import { RequestError } from '../../../domain/errors';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { LogAction } from '../../../domain/model/logEntry';
import type { Staff } from '../../../domain/model/staff';
import type { callSchemas } from '../../../domain/requests/calls';
import { deliverAlert, enqueueAlert } from '../alerts/outbox';
import { addLogEntry, listChanges } from '../core/activityLog';
import { requireAccess, requireActingStaff, type StaffContext } from '../core/authorization';
import { getHospitalCollections, readDocument, readRequiredDocument } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { createStaffDirectory } from './staffDirectory';

const REPEAT_SECONDS = 60;
/** An answered request that nobody closes leaves the boards after this long. */
const ANSWERED_LIFETIME_SECONDS = 15 * 60;

function logHelpAction(
  transaction: OptimisticTransaction,
  { database, getCurrentTime }: ServerDependencies,
  request: HelpRequest,
  action: LogAction,
  actor: Staff | null,
): void {
  addLogEntry(transaction, getHospitalCollections(database, request.hospitalId), {
    action,
    actor,
    targetId: request.id,
    targetLabel: request.roomLabel ?? request.departmentName,
    departmentId: request.departmentId,
    changes: action === 'help_requested' ? listChanges({}, { level: request.level }) : [],
    at: getCurrentTime(),
  });
}

function writeHelpClosure(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  request: HelpRequest,
  actor: Staff | null,
): void {
  const { helpRequests } = getHospitalCollections(dependencies.database, request.hospitalId);
  transaction.update(helpRequests.doc(request.id), { status: 'closed', nextEscalationAt: null });
  logHelpAction(transaction, dependencies, request, 'help_closed', actor);
}

/** Stores the request with its next repeat, and enqueues the alert that is due at `dueAt`. */
async function writeHelpAlert(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  request: HelpRequest,
  dueAt: Date,
) {
  const { id, hospitalId, departmentId, callId } = request;
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const now = dependencies.getCurrentTime();
  const directory = createStaffDirectory(collections, departmentId, now);
  const { recipients, loud } = await planHelpAlert(request, directory);

  const newIds = recipients
    .map((member) => member.id)
    .filter((staffId) => !request.alertedStaffIds.includes(staffId));
  transaction.set(collections.helpRequests.doc(id), {
    ...request,
    alertedStaffIds: [...request.alertedStaffIds, ...newIds],
    nextEscalationAt: addSeconds(now, REPEAT_SECONDS),
  });
  // Helpers from other departments need to read the call.
  if (callId !== null && newIds.length > 0 && (await readDocument(collections.calls.doc(callId)))) {
    const alertedStaffIds = FieldValue.arrayUnion(...newIds);
    transaction.update(collections.calls.doc(callId), { alertedStaffIds });
  }
  const pendingSend = enqueueAlert(transaction, dependencies, {
    hospitalId,
    departmentId,
    recipients,
    payload: {
      alertId: `${id}_${dueAt.getTime()}`,
      kind: 'help',
      callId,
      helpRequestId: id,
      type: request.level,
      loud,
      roomLabel: request.roomLabel,
    },
  });
  return { recipientCount: recipients.length, pendingSend };
}

type RequestHelpInput = z.output<typeof callSchemas.requestHelp>;

async function readLocation(context: StaffContext, input: RequestHelpInput) {
  if (input.callId !== null) {
    const call = await readRequiredDocument(context.collections.calls.doc(input.callId));
    requireAccess(context, call);
    const { departmentId, departmentName, roomLabel } = call;
    return { departmentId, departmentName, roomLabel };
  }
  const { departmentId, location } = input;
  requireAccess(context, { id: departmentId, departmentId, alertedStaffIds: [] });
  const { name } = await readRequiredDocument(context.collections.departments.doc(departmentId));
  return { departmentId, departmentName: name, roomLabel: location || null };
}

export async function requestHelp(
  requestContext: RequestContext,
  input: RequestHelpInput,
): Promise<{ helpRequestId: string }> {
  const context = await requireActingStaff(requestContext);
  const { staff } = context;
  const request: HelpRequest = {
    ...(await readLocation(context, input)),
    id: deriveId(staff.id, input.idempotencyKey),
    hospitalId: context.hospitalId,
    callId: input.callId,
    fromStaffId: staff.id,
    fromStaffName: staff.displayName,
    level: input.level,
    status: 'open',
    answeredBy: null,
    answeredByName: null,
    answeredAt: null,
    alertedStaffIds: [staff.id],
    nextEscalationAt: null,
    createdAt: context.getCurrentTime(),
  };
  const pendingSend = await runOptimisticTransaction(context.database, async (transaction) => {
    if (await transaction.get(context.collections.helpRequests.doc(request.id))) return null;
    const alert = await writeHelpAlert(transaction, context, request, request.createdAt);
    if (alert.recipientCount === 0) {
      throw new RequestError('no_help_recipient', `Only ${staff.id} can be alerted`);
    }
    logHelpAction(transaction, context, request, 'help_requested', staff);
    return alert.pendingSend;
  });
  await deliverAlert(context, pendingSend);
  return { helpRequestId: request.id };
}

export async function answerHelpRequest(
  requestContext: RequestContext,
  { helpRequestId }: { helpRequestId: string },
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const { staff } = context;
  const reference = context.collections.helpRequests.doc(helpRequestId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const request = await transaction.getRequired(reference);
    requireAccess(context, request);
    if (request.fromStaffId === staff.id) {
      throw new RequestError('forbidden', `Request ${helpRequestId} is the caller's own`);
    }
    if (request.answeredBy === staff.id) return;
    if (request.status === 'closed') {
      throw new RequestError('call_closed', `Help request ${helpRequestId} is closed`);
    }
    if (request.status === 'answered') {
      throw new RequestError('already_answered', `Help request ${helpRequestId} is answered`, {
        name: request.answeredByName ?? '',
      });
    }
    const now = context.getCurrentTime();
    transaction.update(reference, {
      status: 'answered',
      answeredBy: staff.id,
      answeredByName: staff.displayName,
      answeredAt: now,
      nextEscalationAt: addSeconds(now, ANSWERED_LIFETIME_SECONDS),
    });
    logHelpAction(transaction, context, request, 'help_answered', staff);
  });
}

/** Only its sender withdraws an open request. Anyone who sees an answered one can close it. */
export async function closeHelpRequest(
  requestContext: RequestContext,
  { helpRequestId }: { helpRequestId: string },
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const reference = context.collections.helpRequests.doc(helpRequestId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const request = await transaction.getRequired(reference);
    requireAccess(context, request);
    if (request.status === 'closed') return;
    if (request.status === 'open' && request.fromStaffId !== context.staff.id) {
      throw new RequestError('forbidden', `Only its sender can withdraw ${helpRequestId}`);
    }
    writeHelpClosure(transaction, context, request, context.staff);
  });
}

/** Repeats an open request, or closes an answered one after ANSWERED_LIFETIME_SECONDS. */
export async function processDueHelpRequest(
  dependencies: ServerDependencies,
  { hospitalId, id }: Pick<HelpRequest, 'hospitalId' | 'id'>,
): Promise<void> {
  const reference = getHospitalCollections(dependencies.database, hospitalId).helpRequests.doc(id);
  const pendingSend = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const request = await transaction.getRequired(reference);
    const dueAt = request.nextEscalationAt;
    if (dueAt === null || dueAt > dependencies.getCurrentTime()) return null;
    if (request.status === 'open') {
      return (await writeHelpAlert(transaction, dependencies, request, dueAt)).pendingSend;
    }
    writeHelpClosure(transaction, dependencies, request, null);
    return null;
  });
  await deliverAlert(dependencies, pendingSend);
}
