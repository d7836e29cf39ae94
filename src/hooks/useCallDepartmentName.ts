import type { Call } from '../../domain/model/call';
import type { HelpRequest } from '../../domain/model/helpRequest';
import { getMemberDepartmentIds } from '../services/session/sessionStore';
import { useMemberSession } from './useSession';

/** Null if the department of the call or help request is the member's only one. */
export function useCallDepartmentName(call: Call | HelpRequest | null | undefined): string | null {
  const departmentIds = getMemberDepartmentIds(useMemberSession());
  const isOnlyDepartment = departmentIds.length === 1 && departmentIds[0] === call?.departmentId;
  return call && !isOnlyDepartment ? call.departmentName : null;
}
