import type { z } from 'zod';
import { cancelTestCall } from '../../../domain/callPoints/testCall';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import {
  applyAccept,
  applyArrival,
  applyDecline,
  applyHandOver,
  applyOffer,
  applyStatusChange,
} from '../../../domain/calls/staffActions';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { callSchemas } from '../../../domain/requests/calls';
import { recordPassedTest } from '../callPoints/testResults';
import {
  requireAccess,
  requireActingStaff,
  requireStaff,
  type StaffContext,
} from '../core/authorization';
import type { RequestContext } from '../core/operations';
import { updateCall, type Decide, type DecisionInput } from './updateCall';

function rejectTestCall({ call }: DecisionInput): never {
  throw new RequestError('forbidden', `This operation does not apply to test call ${call.id}`);
}

/** `decideTest` replaces `decide` for the call of a call-point test. */
function updateAccessibleCall(
  context: StaffContext,
  callId: string,
  decide: Decide,
  decideTest: Decide = rejectTestCall,
): Promise<void> {
  return updateCall(context, { hospitalId: context.hospitalId, callId }, (input) => {
    requireAccess(context, input.call);
    return isTestCall(input.call) ? decideTest(input) : decide(input);
  });
}

export async function acceptCall(
  requestContext: RequestContext,
  { callId }: { callId: string },
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  await updateAccessibleCall(
    context,
    callId,
    ({ call, directory, now }) =>
      applyAccept(call, { staff: context.staff, settings: context.alertSettings }, directory, now),
    (input) => recordPassedTest(context, input),
  );
}

export async function arriveAtCall(
  requestContext: RequestContext,
  { callId }: { callId: string },
): Promise<void> {
  const context = await requireStaff(requestContext);
  await updateAccessibleCall(context, callId, ({ call, directory, now }) =>
    applyArrival(call, { staff: context.staff, settings: context.alertSettings }, directory, now),
  );
}

export async function declineCalls(
  requestContext: RequestContext,
  { declines }: z.output<typeof callSchemas.declineCalls>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const updates = declines.map(({ callId, alertedAtMs }) =>
    updateAccessibleCall(
      context,
      callId,
      ({ call, directory, now }) =>
        applyDecline(
          call,
          { staff: context.staff, alertedAt: new Date(alertedAtMs) },
          directory,
          now,
        ),
      ({ call, now }) => cancelTestCall(call, context.staff.id, now),
    ).catch((error: unknown) => {
      // A decline that was queued offline can outlive its call.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }),
  );
  await Promise.all(updates);
}

export async function changeCallStatus(
  requestContext: RequestContext,
  { callId, ...change }: z.output<typeof callSchemas.changeCallStatus>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  const decide: Decide = ({ call, now }) => ({
    call: applyStatusChange(call, { ...change, staff: context.staff }, now),
  });
  // A test call has no holder, so only its cancellation is a valid change.
  await updateAccessibleCall(context, callId, decide, decide);
}

export async function handOverCall(
  requestContext: RequestContext,
  { callId, colleagueId }: { callId: string; colleagueId: string | null },
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  await updateAccessibleCall(context, callId, ({ call, directory, now }) =>
    applyHandOver(call, { staff: context.staff, colleagueId }, directory, now),
  );
}

export async function offerCall(
  requestContext: RequestContext,
  { callId, colleagueId }: z.output<typeof callSchemas.offerCall>,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  await updateAccessibleCall(context, callId, ({ call, directory, now }) =>
    applyOffer(call, { staff: context.staff, colleagueId }, directory, now),
  );
}
