import type { HelpLocation, HelpRequest } from '../model/helpRequest';
import type { Staff } from '../model/staff';

export const UNCLOSED_HELP_STATUSES: HelpRequest['status'][] = ['open', 'answered'];

export function isSameLocation(first: HelpLocation, second: HelpLocation): boolean {
  return first.departmentId === second.departmentId && first.roomLabel === second.roomLabel;
}

export function isDoctor({ roleIds }: Pick<Staff, 'roleIds'>): boolean {
  return roleIds.includes('doctor') || roleIds.includes('on_call_doctor');
}

export function hasDoctorResponder({ responders }: HelpRequest): boolean {
  return responders.some(isDoctor);
}

export function isResponder({ responders }: HelpRequest, staffId: string | null): boolean {
  return responders.some((responder) => responder.staffId === staffId);
}

/** `memberId` is a staff id or a shared post's id. A post sends only Critical in its own name. */
export function isSender(request: HelpRequest, memberId: string): boolean {
  return (
    request.fromStaffId === memberId ||
    (request.sharedPostId === memberId && request.level === 'critical_all')
  );
}

/** The sender, the shared post that the request came from, or a responder. */
export function isParticipant(request: HelpRequest, memberId: string): boolean {
  return (
    request.fromStaffId === memberId ||
    request.sharedPostId === memberId ||
    isResponder(request, memberId)
  );
}

/** `staffId` is null at a shared post, which rings for as long as the request is open. */
export function isHelpRequestRinging(request: HelpRequest, staffId: string | null): boolean {
  if (request.status !== 'open') return false;
  if (staffId === null) return true;
  return !isParticipant(request, staffId) && !request.declinedStaffIds.includes(staffId);
}

/** True for the sender and the responders of a Critical request, until it closes. */
export function isAtCriticalRequest(
  helpRequests: readonly HelpRequest[],
  staffId: string | null,
): boolean {
  return helpRequests.some(
    (request) =>
      request.level === 'critical_all' &&
      request.status !== 'closed' &&
      staffId !== null &&
      isParticipant(request, staffId),
  );
}
