import type { DocumentReference } from 'firebase-admin/firestore';
import { canReadChat } from '../../../domain/chat/chatReaders';
import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { readPatientSessionId } from '../bedside/grants';
import {
  requireAccess,
  requireOwnCall,
  type MemberContext,
  type StaffContext,
} from '../core/authorization';
import { getHospitalCollections, readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';

export interface ChatAccess {
  call: Call;
  callReference: DocumentReference<Call>;
  /** The patient session, staff member or shared post that acts. */
  participantId: string;
  /** Null for the patient, and for a shared post with nobody identified. */
  staff: Staff | null;
}

/**
 * Admits the call's own patient, and the hospital members who pass `requireHospitalMember` and can
 * read the call.
 */
export async function requireChatAccess(
  context: RequestContext,
  { hospitalId, callId }: { hospitalId: string; callId: string },
  requireHospitalMember: (context: RequestContext) => Promise<MemberContext | StaffContext>,
): Promise<ChatAccess> {
  const callReference = getHospitalCollections(context.database, hospitalId).calls.doc(callId);

  if (context.caller.hospitalId === null) {
    const patientSessionId = await readPatientSessionId(context);
    const call = await readRequiredDocument(callReference);
    requireOwnCall(call, patientSessionId);
    return { call, callReference, participantId: patientSessionId, staff: null };
  }

  if (context.caller.hospitalId !== hospitalId) {
    throw new RequestError('forbidden', `The caller is not a member of hospital ${hospitalId}`);
  }
  const member = await requireHospitalMember(context);
  const call = await readRequiredDocument(callReference);
  requireAccess(member, call);
  const departmentIds =
    member.sharedPost?.grantedDepartmentIds ?? member.staff?.departmentIds ?? [];
  if (!canReadChat(call, departmentIds)) {
    throw new RequestError('call_closed', `Call ${callId} of another department is closed`);
  }
  const participantId = member.staff === null ? member.sharedPost.id : member.staff.id;
  return { call, callReference, participantId, staff: member.staff };
}
