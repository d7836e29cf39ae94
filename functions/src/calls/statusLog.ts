import { compact, uniq } from 'es-toolkit';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import { isCallUrgent } from '../../../domain/calls/status';
import { isAutoClosed } from '../../../domain/calls/timeline';
import type { Call } from '../../../domain/model/call';
import type { CallActor } from '../../../domain/model/callEvent';
import type { Staff } from '../../../domain/model/staff';
import { enqueueAlert, type PendingSend } from '../alerts/outbox';
import { addLogEntry, listChanges } from '../core/activityLog';
import {
  getHospitalCollections,
  readDocument,
  reportInvalidDocument,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { deriveId } from '../core/derivedIds';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { readActiveStaff } from '../core/staffLookup';
import { closeHelpRequestsOfCall } from '../help/updateHelpRequest';

/** A move back to `received` is logged with its cause, as one of the call's events. */
export function isForwardChange(before: Call | null, after: Call): boolean {
  if (before === null) return true;
  if (before.status === after.status) return false;
  return after.status !== 'received' || before.status === 'sent';
}

/** Derived from the change, so that the trigger finds an entry that is already written. */
function getEntryId({ id, status, statusChangedAt, alertCount }: Call): string {
  return deriveId(id, status, statusChangedAt.toISOString(), String(alertCount));
}

async function readActor({ staff }: HospitalCollections, call: Call): Promise<CallActor | null> {
  const { statusActorId: id, holderStaffId, holderName } = call;
  if (id === null || id === call.patientSessionId) return null;
  if (id === holderStaffId && holderName !== null) return { id, displayName: holderName };
  return (await readDocument(staff.doc(id)).catch(reportInvalidDocument)) ?? null;
}

async function readCancellationRecipients(
  collections: HospitalCollections,
  call: Call,
): Promise<Staff[]> {
  if (call.status !== 'cancelled' || !isCallUrgent(call)) return [];
  const staffIds = uniq(compact([...call.alertedStaffIds, call.holderStaffId])).filter(
    (id) => id !== call.statusActorId,
  );
  return readActiveStaff(collections, staffIds);
}

/** Logs the call's status, ends its "Need help" requests, and announces a cancelled emergency. */
export async function recordStatusChange(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  call: Call,
): Promise<PendingSend | null> {
  // A call-point test has one entry, for its pass.
  if (isTestCall(call)) return null;
  const { hospitalId, departmentId, status } = call;
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const [actor, recipients] = await Promise.all([
    readActor(collections, call),
    readCancellationRecipients(collections, call),
  ]);
  await closeHelpRequestsOfCall(transaction, dependencies, call, actor);
  addLogEntry(transaction, collections, {
    id: getEntryId(call),
    action: isAutoClosed(call) ? 'call_auto_closed' : `call_${status}`,
    actor,
    targetId: call.id,
    targetLabel: call.roomLabel,
    departmentId,
    changes: status === 'sent' ? listChanges({}, { type: call.type }) : [],
    at: call.statusChangedAt,
  });
  return enqueueAlert(transaction, dependencies, {
    hospitalId,
    departmentId,
    recipients,
    payload: {
      alertId: `${call.id}_cancelled`,
      kind: 'emergency_cancelled',
      callId: call.id,
      helpRequestId: null,
      type: call.type,
      loud: false,
      roomLabel: call.roomLabel,
    },
  });
}

/**
 * Records the status changes that holders write directly. The server's own changes
 * commit with their entry, and triggers run at least once, so an existing entry ends the run.
 */
export async function handleCallWritten(
  dependencies: ServerDependencies,
  before: Call | undefined,
  after: Call | undefined,
): Promise<void> {
  if (after === undefined || !isForwardChange(before ?? null, after)) return;
  // The rules allow no direct write to a group of calls, and the server logs it under one id.
  if (after.groupCallIds.length > 1) return;
  const { logEntries } = getHospitalCollections(dependencies.database, after.hospitalId);
  await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const existingEntry = await transaction.get(logEntries.doc(getEntryId(after)));
    if (existingEntry === undefined) await recordStatusChange(transaction, dependencies, after);
  });
}
