import { setStatus } from '../../../domain/calls/callUpdate';
import { updateCall } from '../calls/updateCall';
import {
  requireAccess,
  requireMember,
  requireStaff,
  type MemberContext,
  type StaffContext,
} from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { requireOwnToken } from './devices';
import { getDeviceAlerts } from './firestorePushSender';

function markCallReceived(context: MemberContext | StaffContext, callId: string): Promise<void> {
  return updateCall(context, { hospitalId: context.hospitalId, callId }, ({ call, now }) => {
    requireAccess(context, call);
    const actorId = context.staff?.id ?? null;
    return { call: call.status === 'sent' ? setStatus(call, 'received', actorId, now) : call };
  });
}

export async function acknowledgeAlert(
  requestContext: RequestContext,
  { token, alertId }: { token: string; alertId: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  requireOwnToken(context.staff, token);
  const reference = getDeviceAlerts(context.collections, token).doc(alertId);
  const alert = await readRequiredDocument(reference);
  // The call comes first, because a device retries only the alerts that are not acknowledged.
  if (alert.kind === 'call' && alert.callId !== null) await markCallReceived(context, alert.callId);
  if (alert.acknowledgedAt === null) {
    await reference.update({ acknowledgedAt: context.getCurrentTime() });
  }
}

/** A board has no alert documents: it rings from the call list and confirms what it shows. */
export async function acknowledgeCalls(
  requestContext: RequestContext,
  { callIds }: { callIds: string[] },
): Promise<void> {
  const context = await requireMember(requestContext);
  await Promise.all([...new Set(callIds)].map((callId) => markCallReceived(context, callId)));
}
