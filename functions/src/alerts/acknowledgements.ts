import { compact, uniq } from 'es-toolkit';
import { setStatus } from '../../../domain/calls/callUpdate';
import { updateCall } from '../calls/updateCall';
import {
  requireAccess,
  requireMember,
  requireStaff,
  type MemberContext,
  type StaffContext,
} from '../core/authorization';
import { readDocument } from '../core/collections';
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

async function markCallsReceived(
  context: MemberContext | StaffContext,
  callIds: string[],
): Promise<void> {
  await Promise.all(uniq(callIds).map((callId) => markCallReceived(context, callId)));
}

/** Ignores the ids of alerts that are missing or already acknowledged. */
export async function acknowledgeAlerts(
  requestContext: RequestContext,
  { token, alertIds }: { token: string; alertIds: string[] },
): Promise<void> {
  const context = await requireStaff(requestContext);
  requireOwnToken(context.staff, token);
  const deviceAlerts = getDeviceAlerts(context.collections, token);
  const storedAlerts = await Promise.all(
    uniq(alertIds).map((alertId) => readDocument(deviceAlerts.doc(alertId))),
  );
  const alerts = compact(storedAlerts).filter(({ acknowledgedAt }) => acknowledgedAt === null);

  // The calls come first, because a device retries only the alerts that are not acknowledged.
  const callIds = compact(alerts.map(({ kind, callId }) => (kind === 'call' ? callId : null)));
  await markCallsReceived(context, callIds);
  const batch = context.database.batch();
  const acknowledgedAt = context.getCurrentTime();
  for (const { id } of alerts) batch.update(deviceAlerts.doc(id), { acknowledgedAt });
  await batch.commit();
}

/** A board has no alert documents: it rings from the call list and confirms what it shows. */
export async function acknowledgeCalls(
  requestContext: RequestContext,
  { callIds }: { callIds: string[] },
): Promise<void> {
  const context = await requireMember(requestContext);
  await markCallsReceived(context, callIds);
}
