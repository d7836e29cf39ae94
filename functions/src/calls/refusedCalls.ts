import { compact } from 'es-toolkit';
import type { z } from 'zod';
import { isInRoomWindow } from '../../../domain/calls/roomLimit';
import { listFallbackRecipients, type StaffDirectory } from '../../../domain/calls/staffDirectory';
import type { Room } from '../../../domain/model/hospital';
import { refusedCallSchema, type RefusedCall } from '../../../domain/model/refusedCall';
import type { callSchemas } from '../../../domain/requests/calls';
import { enqueueAlert, type PendingSend } from '../alerts/outbox';
import { addLogEntry, listChanges } from '../core/activityLog';
import { requireAccess, requireMember } from '../core/authorization';
import { getCollection, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';

interface Refusal extends Pick<RefusedCall, 'type' | 'reasonKey'> {
  collections: HospitalCollections;
  room: Room;
  directory: StaffDirectory;
  now: Date;
}

export function getRefusedCalls({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'refusedCalls', refusedCallSchema);
}

async function listDepartmentRecipients(directory: StaffDirectory) {
  const staffOnShift = await directory.listDepartmentStaffOnShift();
  return staffOnShift.length > 0 ? staffOnShift : listFallbackRecipients(directory);
}

/** Boards show every refusal. The log entry and an emergency's alert come once in the room's window. */
export async function recordRefusal(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  { collections, room, type, reasonKey, directory, now }: Refusal,
): Promise<PendingSend[]> {
  const reference = getRefusedCalls(collections).doc(`${room.id}_${type}`);
  const previous = await transaction.get(reference);
  const { departmentId, label: roomLabel } = room;
  const latest = { departmentId, roomLabel, reasonKey, refusedAt: now, isDismissed: false };
  if (previous !== undefined && isInRoomWindow(previous.reportedAt, now)) {
    transaction.update(reference, latest);
    return [];
  }

  const hospitalId = collections.hospital.id;
  const alertId = `refused_${room.id}_${now.getTime()}`;
  const recipients = type === 'emergency' ? await listDepartmentRecipients(directory) : [];
  transaction.set(reference, {
    ...latest,
    id: reference.id,
    hospitalId,
    roomId: room.id,
    type,
    reportedAt: now,
    alertId: type === 'emergency' ? alertId : null,
    alertedStaffIds: recipients.map(({ id }) => id),
  });
  addLogEntry(transaction, collections, {
    action: 'call_refused',
    actor: null,
    targetId: room.id,
    targetLabel: roomLabel,
    departmentId,
    changes: listChanges({}, { type }),
    at: now,
  });
  const pendingSend = enqueueAlert(transaction, dependencies, {
    hospitalId,
    departmentId,
    recipients,
    payload: {
      alertId,
      kind: 'call_refused',
      callId: null,
      helpRequestId: null,
      type,
      loud: true,
      roomLabel,
    },
  });
  return compact([pendingSend]);
}

/** A refusal later than `refusedAtMs` stays, because the caller has not seen it. */
export async function dismissRefusedCall(
  requestContext: RequestContext,
  { refusedCallId, refusedAtMs }: z.output<typeof callSchemas.dismissRefusedCall>,
): Promise<void> {
  const context = await requireMember(requestContext);
  const reference = getRefusedCalls(context.collections).doc(refusedCallId);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const refusedCall = await transaction.getRequired(reference);
    requireAccess(context, refusedCall);
    if (refusedCall.refusedAt.getTime() <= refusedAtMs) {
      transaction.update(reference, { isDismissed: true, alertId: null });
    }
  });
}
