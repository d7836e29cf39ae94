import { compact, uniq } from 'es-toolkit';
import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { deliverAlert, enqueueAlert } from '../alerts/outbox';
import { addLogEntry, listChanges } from '../core/activityLog';
import {
  getHospitalCollections,
  readDocument,
  type HospitalCollections,
} from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import { deriveId } from '../core/derivedIds';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

/** A move back to `received` is logged with its cause, by the transaction that makes it. */
function isForwardChange(before: Call | undefined, after: Call): boolean {
  if (before === undefined) return true;
  if (before.status === after.status) return false;
  return after.status !== 'received' || before.status === 'sent';
}

async function readActor({ staff }: HospitalCollections, call: Call): Promise<Staff | null> {
  if (call.statusActorId === null || call.statusActorId === call.patientSessionId) return null;
  return (await readDocument(staff.doc(call.statusActorId))) ?? null;
}

async function readCancellationRecipients(
  { staff }: HospitalCollections,
  call: Call,
): Promise<Staff[]> {
  if (call.status !== 'cancelled' || !isCallUrgent(call)) return [];
  const staffIds = uniq(compact([...call.alertedStaffIds, call.holderStaffId])).filter(
    (id) => id !== call.statusActorId,
  );
  const members = await Promise.all(staffIds.map((id) => readDocument(staff.doc(id))));
  return members.filter((member): member is Staff => member?.status === 'active');
}

/**
 * Logs a status change, whoever wrote it, and tells the alerted staff of a cancelled emergency.
 * Triggers run at least once, so the entry's id is derived from the change.
 */
export async function handleCallWritten(
  dependencies: ServerDependencies,
  before: Call | undefined,
  call: Call | undefined,
): Promise<void> {
  if (call === undefined || !isForwardChange(before, call)) return;
  const { hospitalId, departmentId, status, statusChangedAt } = call;
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const id = deriveId(call.id, status, statusChangedAt.toISOString(), String(call.alertCount));

  const pendingSend = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const [existingEntry, actor, recipients] = await Promise.all([
      transaction.get(collections.logEntries.doc(id)),
      readActor(collections, call),
      readCancellationRecipients(collections, call),
    ]);
    if (existingEntry !== undefined) return null;
    addLogEntry(transaction, collections, {
      id,
      action: `call_${status}`,
      actor,
      targetId: call.id,
      targetLabel: call.roomLabel,
      departmentId,
      changes: before ? [] : listChanges({}, { type: call.type }),
      at: statusChangedAt,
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
  });
  await deliverAlert(dependencies, pendingSend);
}
