import { isCallOpen } from '../calls/status';
import type { Call } from '../model/call';

/**
 * For a member who can read `call`. An alert opens its chat and recordings to another department
 * only while the call is open. firestore.rules mirrors this in `canReadCall`.
 */
export function canReadChat(
  call: Pick<Call, 'status' | 'departmentId'>,
  memberDepartmentIds: string[],
): boolean {
  return isCallOpen(call) || memberDepartmentIds.includes(call.departmentId);
}
