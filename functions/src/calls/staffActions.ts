import type { CallUpdate } from '../../../domain/calls/callUpdate';
import {
  applyAccept,
  applyHandOver,
  applyStatusChange,
  applyUrgentAccept,
} from '../../../domain/calls/staffActions';
import type { CallStatus } from '../../../domain/model/call';
import { requireAccess, requireActingStaff, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { updateCall, type DecisionInput } from './updateCall';

function updateAccessibleCall(
  context: StaffContext,
  callId: string,
  decide: (input: DecisionInput) => CallUpdate | Promise<CallUpdate>,
): Promise<void> {
  return updateCall(context, { hospitalId: context.hospitalId, callId }, (input) => {
    requireAccess(context, input.call);
    return decide(input);
  });
}

function createAcceptHandler(apply: typeof applyAccept) {
  return async (requestContext: RequestContext, { callId }: { callId: string }) => {
    const context = await requireActingStaff(requestContext);
    const { alertSettings } = await readRequiredDocument(context.collections.hospital);
    await updateAccessibleCall(context, callId, ({ call, now }) => ({
      call: apply(call, context.staff, alertSettings, now),
    }));
  };
}

export const acceptCall = createAcceptHandler(applyAccept);
export const acceptUrgentAlert = createAcceptHandler(applyUrgentAccept);

export async function changeCallStatus(
  requestContext: RequestContext,
  { callId, status }: { callId: string; status: CallStatus },
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  await updateAccessibleCall(context, callId, ({ call, now }) => ({
    call: applyStatusChange(call, context.staff, status, now),
  }));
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
