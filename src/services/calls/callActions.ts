import { canChangeStatus } from '../../../domain/calls/availableActions';
import { canTransition, STATUS_TIME_FIELDS } from '../../../domain/calls/status';
import { hasErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { OperationInput } from '../../../domain/requests/endpoints';
import { i18n } from '../../i18n/language';
import { updateDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import { SERVER_TIME } from '../firebase/types';
import { getMemberSession, getStaffSession } from '../session/sessionStore';
import { sendRequestAsStaff } from '../session/staffRequests';
import { buildCallSubject } from '../sharedPost/actorSubjects';

type StaffStatusChange = OperationInput<'handleCallRequest', 'changeCallStatus'>['status'];

export async function acceptCall(call: Pick<Call, 'id'>): Promise<void> {
  const subject = buildCallSubject(i18n.t('call.action.accept'), call.id);
  await sendRequestAsStaff('handleCallRequest', 'acceptCall', { callId: call.id }, { subject });
}

async function requestStatusChange(
  callId: string,
  status: StaffStatusChange,
  seenRequestCount: number,
): Promise<void> {
  const input = { callId, status, seenRequestCount };
  const subject = buildCallSubject(i18n.t(`call.action.${status}`), callId, (call, staff) =>
    canChangeStatus(call, staff, status),
  );
  await sendRequestAsStaff('handleCallRequest', 'changeCallStatus', input, { subject });
}

/**
 * The signed-in holder's own write, which the rules check against the stored call. After a
 * refusal the server decides, because it can change a group and can name what is wrong.
 */
export async function writeHolderStatus(
  callId: string,
  status: StaffStatusChange,
  seenRequestCount = 1,
): Promise<void> {
  const { hospital, staff } = getStaffSession();
  try {
    await updateDocument<Call>(getHospitalPath(hospital.id, 'calls', callId), {
      status,
      statusActorId: staff.id,
      statusChangedAt: SERVER_TIME,
      [STATUS_TIME_FIELDS[status]]: SERVER_TIME,
      // The rules refuse a count that differs from the stored one.
      ...(status === 'resolved' && { requestCount: seenRequestCount }),
    });
  } catch (error) {
    if (!hasErrorCode(error, 'forbidden')) throw error;
    await requestStatusChange(callId, status, seenRequestCount);
  }
}

/** `call` is what the user saw. A Resolve or Cancel fails if the patient has sent more since. */
export function changeCallStatus(call: Call, status: StaffStatusChange): Promise<void> {
  const session = getMemberSession();
  const isHolder = session.status === 'staff' && session.staff.id === call.holderStaffId;
  const canWriteDirectly =
    isHolder && call.groupCallIds.length === 1 && canTransition('holder', call.status, status);
  const changeStatus = canWriteDirectly ? writeHolderStatus : requestStatusChange;
  return changeStatus(call.id, status, call.requestCount);
}

/** A null `colleagueId` returns the call to the pool. */
export async function handOverCall(callId: string, colleagueId: string | null): Promise<void> {
  const subject = buildCallSubject(
    i18n.t('call.action.handOver'),
    callId,
    (call, staff) => call.holderStaffId === staff.id,
  );
  await sendRequestAsStaff(
    'handleCallRequest',
    'handOverCall',
    { callId, colleagueId },
    { subject },
  );
}
