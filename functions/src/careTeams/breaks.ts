import { addMinutes } from 'date-fns/addMinutes';
import { groupCalls } from '../../../domain/calls/callCards';
import { alertSubstitutes } from '../../../domain/calls/chainAlerts';
import { isCallWaiting } from '../../../domain/calls/status';
import { isOnBreak } from '../../../domain/careTeams/breaks';
import { RequestError } from '../../../domain/errors';
import type { CareTeamInput } from '../../../domain/requests/careTeams';
import { readRingingCalls } from '../calls/releaseHeldCalls';
import { updateCall } from '../calls/updateCall';
import { logAccountAction } from '../core/activityLog';
import { requireActingStaff, type StaffContext } from '../core/authorization';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';

/** Follows the break's commit. If it fails, each call's next timer reaches the same people. */
async function passOnRingingCalls(context: StaffContext): Promise<void> {
  const { hospitalId, collections, staff } = context;
  const updates = groupCalls(await readRingingCalls(collections, staff.id)).map(({ id: callId }) =>
    updateCall(context, { hospitalId, callId }, ({ call, directory, now }) =>
      isCallWaiting(call) ? alertSubstitutes(call, directory, now) : { call },
    ),
  );
  await Promise.all(updates);
}

/** A running break stays as it is, so that a repeated request does not lengthen it. */
export async function startBreak(
  requestContext: RequestContext,
  { minutes }: CareTeamInput<'startBreak'>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const reference = context.collections.staff.doc(context.staff.id);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    const now = context.getCurrentTime();
    if (!staff.onShift) {
      throw new RequestError('staff_not_on_shift', `Staff member ${staff.id} is not on shift`, {
        name: staff.displayName,
      });
    }
    if (isOnBreak(staff, now)) return;
    transaction.update(reference, { breakEndsAt: addMinutes(now, minutes) });
    logAccountAction(transaction, context, 'break_started', staff);
  });
  await passOnRingingCalls(context);
}

export async function endBreak(requestContext: RequestContext): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const reference = context.collections.staff.doc(context.staff.id);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const staff = await transaction.getRequired(reference);
    if (!isOnBreak(staff, context.getCurrentTime())) return;
    transaction.update(reference, { breakEndsAt: null });
    logAccountAction(transaction, context, 'break_ended', staff);
  });
}
