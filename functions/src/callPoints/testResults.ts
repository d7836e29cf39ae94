import { cancelTestCall, passTestCall } from '../../../domain/callPoints/testCall';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import type { CallUpdate } from '../../../domain/calls/callUpdate';
import { isCallOpen, OPEN_STATUSES } from '../../../domain/calls/status';
import { writeDecision, type DecisionInput } from '../calls/updateCall';
import { logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readValidDocuments } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/** Closes the test call, and stores the pass on its room in the same commit. */
export async function recordPassedTest(
  context: StaffContext,
  { call, transaction, now }: DecisionInput,
): Promise<CallUpdate> {
  const update = passTestCall(call, context.staff, now);
  if (!isCallOpen(call)) return update;

  const reference = context.collections.rooms.doc(call.roomId);
  const { id, label, departmentId } = await transaction.getRequired(reference);
  transaction.update(reference, { lastTest: { at: now, testerName: context.staff.displayName } });
  logAction(transaction, context, {
    action: 'room_tested',
    targetId: id,
    targetLabel: label,
    departmentId,
  });
  return update;
}

/** A test that was started with a room's old code must not pass for its new one. */
export async function cancelRoomTests(
  transaction: OptimisticTransaction,
  context: StaffContext,
  roomId: string,
): Promise<void> {
  const { hospitalId, collections } = context;
  const openCalls = await readValidDocuments(
    collections.calls.where('roomId', '==', roomId).where('status', 'in', OPEN_STATUSES),
  );
  for (const { id: callId } of openCalls.filter(isTestCall)) {
    await writeDecision(transaction, context, { hospitalId, callId }, ({ call, now }) =>
      cancelTestCall(call, null, now),
    );
  }
}
