import { canTransition, isCallWaiting, STATUS_TIME_FIELDS } from '../../../domain/calls/status';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { OperationInput } from '../../../domain/requests/endpoints';
import { updateDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { SERVER_TIME } from '../firebase/types';
import { getMemberSession, getStaffSession } from '../session/sessionStore';
import { sendRequestAsStaff } from '../session/staffRequests';

type StaffStatusChange = OperationInput<'handleCallRequest', 'changeCallStatus'>['status'];

/** Accepts the call, or its urgent alert if somebody already holds the call. */
export async function acceptCall(
  call: Pick<Call, 'id' | 'status' | 'urgentPending'>,
): Promise<void> {
  const operation = call.urgentPending && !isCallWaiting(call) ? 'acceptUrgentAlert' : 'acceptCall';
  await sendRequestAsStaff('handleCallRequest', operation, { callId: call.id });
}

/** The signed-in holder's own write, which the rules check against the stored call. */
export async function writeHolderStatus(callId: string, status: StaffStatusChange): Promise<void> {
  const { hospital, staff } = getStaffSession();
  try {
    await updateDocument<Call>(getHospitalPath(hospital.id, 'calls', callId), {
      status,
      statusActorId: staff.id,
      statusChangedAt: SERVER_TIME,
      [STATUS_TIME_FIELDS[status]]: SERVER_TIME,
    });
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    throw new RequestError('call_changed', `Call ${callId} can no longer move to ${status}`);
  }
}

export async function changeCallStatus(call: Call, status: StaffStatusChange): Promise<void> {
  const session = getMemberSession();
  const isHolder = session.status === 'staff' && session.staff.id === call.holderStaffId;
  const closesUrgentAlert = call.urgentPending && status === 'resolved';
  if (isHolder && canTransition('holder', call.status, status) && !closesUrgentAlert) {
    await writeHolderStatus(call.id, status);
  } else {
    await sendRequestAsStaff('handleCallRequest', 'changeCallStatus', { callId: call.id, status });
  }
}

/** A null `colleagueId` returns the call to the pool. */
export async function handOverCall(callId: string, colleagueId: string | null): Promise<void> {
  await sendRequestAsStaff('handleCallRequest', 'handOverCall', { callId, colleagueId });
}
