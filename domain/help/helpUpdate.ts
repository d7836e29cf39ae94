import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import { compact, union } from 'es-toolkit';
import type { StaffDirectory } from '../calls/staffDirectory';
import type { HelpRequest } from '../model/helpRequest';
import type { LOG_ACTIONS } from '../model/logEntry';
import { planHelpAlert, type HelpAlert } from './helpAudience';

const REPEAT_SECONDS = 60;
/** An answered request that nobody closes leaves the boards after this long. */
const ANSWERED_LIFETIME_SECONDS = 15 * 60;

/** The outcome of a decision: the request as it should be stored, its log entry and its alert. */
export interface HelpUpdate {
  request: HelpRequest;
  action?: (typeof LOG_ACTIONS.help)[number];
  alert?: HelpAlert;
}

/** Counts the alert, lets its recipients read the request, and schedules the repeat. */
export function addAlert(request: HelpRequest, alert: HelpAlert, now: Date): HelpUpdate {
  const recipientIds = alert.recipients.map(({ id }) => id);
  return {
    alert,
    request: {
      ...request,
      alertCount: request.alertCount + 1,
      alertedStaffIds: union(request.alertedStaffIds, recipientIds),
      nextEscalationAt: min(compact([addSeconds(now, REPEAT_SECONDS), request.ringingEndsAt])),
    },
  };
}

export function endRinging(request: HelpRequest, now: Date): HelpRequest {
  const nextEscalationAt = addSeconds(now, ANSWERED_LIFETIME_SECONDS);
  return { ...request, status: 'answered', ringingEndsAt: null, nextEscalationAt };
}

export function closeRequest(request: HelpRequest): HelpUpdate {
  if (request.status === 'closed') return { request };
  return {
    request: { ...request, status: 'closed', ringingEndsAt: null, nextEscalationAt: null },
    action: 'help_closed',
  };
}

/** The higher levels outlast their call: a Resolve must not end an arrest alarm. */
export function endsWithCall({ level, status }: HelpRequest): boolean {
  return level === 'need_help' && status !== 'closed';
}

/** Repeats an open request, ends its ringing, or closes an answered one, whichever is due. */
export async function processHelpTimer(
  request: HelpRequest,
  directory: StaffDirectory,
  now: Date,
): Promise<HelpUpdate> {
  const { status, level, nextEscalationAt, ringingEndsAt } = request;
  if (nextEscalationAt === null || nextEscalationAt > now) return { request };
  if (status !== 'open') return closeRequest(request);
  if (ringingEndsAt !== null && ringingEndsAt <= now) return { request: endRinging(request, now) };

  // "Can't go" on "Need help" lasts until the repeat, so that a busy ward does not wake the hospital.
  const repeatedRequest = level === 'need_help' ? { ...request, declinedStaffIds: [] } : request;
  const mustWiden = level === 'doctor_urgent';
  const alert = await planHelpAlert(repeatedRequest, directory, { mustWiden });
  return addAlert(repeatedRequest, alert, now);
}
