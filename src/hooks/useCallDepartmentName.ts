import type { Call } from '../../domain/model/call';
import { getMemberDepartmentIds } from '../services/session/sessionStore';
import { useMemberSession } from './useSession';

/** Null if the call's department is the member's only one. */
export function useCallDepartmentName(call: Call | null | undefined): string | null {
  const departmentIds = getMemberDepartmentIds(useMemberSession());
  const isOnlyDepartment = departmentIds.length === 1 && departmentIds[0] === call?.departmentId;
  return call && !isOnlyDepartment ? call.departmentName : null;
}
