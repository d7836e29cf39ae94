import { addSeconds } from 'date-fns/addSeconds';
import { union } from 'es-toolkit';
import type { StaffDirectory } from '../calls/staffDirectory';
import { RequestError } from '../errors';
import type { HelpLocation, HelpRequest } from '../model/helpRequest';
import type { Staff } from '../model/staff';
import { listNewRecipients, planHelpAlert } from './helpAudience';
import {
  hasDoctorResponder,
  isDoctor,
  isHelpRequestRinging,
  isParticipant,
  isResponder,
  isSameLocation,
  isSender,
} from './helpState';
import { addAlert, closeRequest, endRinging, type HelpUpdate } from './helpUpdate';

const RINGING_SECONDS_AFTER_DOCTOR = 120;

/** When a Critical request stops ringing, counted from `now`. Null until a doctor has answered. */
export function getRingingEnd(request: HelpRequest, now: Date): Date | null {
  const hasEnd = request.level === 'critical_all' && hasDoctorResponder(request);
  return hasEnd ? addSeconds(now, RINGING_SECONDS_AFTER_DOCTOR) : null;
}

function requireNotClosed({ id, status }: HelpRequest): void {
  if (status === 'closed') throw new RequestError('help_closed', `Help request ${id} is closed`);
}

/** `memberIds` holds the caller's staff id, the id of the shared post in use, or both. */
function requireParticipant(request: HelpRequest, memberIds: string[]): void {
  if (!memberIds.some((id) => isParticipant(request, id))) {
    throw new RequestError('forbidden', `The caller did not send or answer ${request.id}`);
  }
}

export function answerRequest(previous: HelpRequest, staff: Staff, now: Date): HelpUpdate {
  const { id, level, status, responders, declinedStaffIds, alertedStaffIds } = previous;
  if (previous.fromStaffId === staff.id) {
    throw new RequestError('forbidden', `Help request ${id} is the caller's own`);
  }
  if (isResponder(previous, staff.id)) return { request: previous };
  requireNotClosed(previous);
  if (status === 'answered' && level !== 'critical_all') {
    throw new RequestError('already_answered', `Help request ${id} is answered`, {
      name: responders.at(-1)?.name ?? '',
    });
  }

  const responder = { staffId: staff.id, name: staff.displayName, roleIds: staff.roleIds };
  const request: HelpRequest = {
    ...previous,
    responders: [...responders, responder],
    declinedStaffIds: declinedStaffIds.filter((staffId) => staffId !== staff.id),
    alertedStaffIds: union(alertedStaffIds, [staff.id]),
  };
  if (level === 'need_help' || (level === 'doctor_urgent' && isDoctor(staff))) {
    return { request: endRinging(request, now), action: 'help_answered' };
  }
  // The next repeat is due sooner than this end, and schedules it.
  const ringingEndsAt = request.ringingEndsAt ?? getRingingEnd(request, now);
  return { request: { ...request, ringingEndsAt }, action: 'help_answered' };
}

/** "Can't go". "Doctor urgently" widens at once if no alerted doctor remains online. */
export async function declineRequest(
  previous: HelpRequest,
  staffId: string,
  directory: StaffDirectory,
  now: Date,
): Promise<HelpUpdate> {
  if (!isHelpRequestRinging(previous, staffId)) return { request: previous };
  const request = { ...previous, declinedStaffIds: [...previous.declinedStaffIds, staffId] };
  if (request.level !== 'doctor_urgent') return { request, action: 'help_declined' };

  const alert = await planHelpAlert(request, directory);
  const recipients = listNewRecipients(request, alert.recipients);
  const update =
    recipients.length > 0 ? addAlert(request, { ...alert, recipients }, now) : { request };
  return { ...update, action: 'help_declined' };
}

export function reportEnough(request: HelpRequest, memberIds: string[], now: Date): HelpUpdate {
  requireParticipant(request, memberIds);
  if (request.level !== 'critical_all') {
    throw new RequestError('forbidden', `Help request ${request.id} is not critical`);
  }
  if (request.status !== 'open') return { request };
  return { request: endRinging(request, now), action: 'help_enough' };
}

/** Only its sender withdraws an open request. Anyone who sees an answered one can close it. */
export function withdrawRequest(request: HelpRequest, memberIds: string[]): HelpUpdate {
  if (request.status === 'open' && !memberIds.some((id) => isSender(request, id))) {
    throw new RequestError('forbidden', `Only its sender can withdraw ${request.id}`);
  }
  return closeRequest(request);
}

export function changeLocation(
  request: HelpRequest,
  location: HelpLocation,
  memberIds: string[],
): HelpUpdate {
  requireParticipant(request, memberIds);
  requireNotClosed(request);
  if (isSameLocation(request, location)) return { request };
  return { request: { ...request, ...location }, action: 'help_located' };
}

/** Names the person who sent Critical from a shared post. The first name stays. */
export function identifySender(
  request: HelpRequest,
  staff: Staff,
  sharedPostId: string | undefined,
): HelpUpdate {
  if (request.sharedPostId !== sharedPostId) {
    throw new RequestError('forbidden', `Help request ${request.id} is not from this shared post`);
  }
  if (request.fromStaffId !== null) return { request };
  return {
    request: {
      ...request,
      fromStaffId: staff.id,
      fromStaffName: staff.displayName,
      alertedStaffIds: union(request.alertedStaffIds, [staff.id]),
    },
    action: 'help_identified',
  };
}
