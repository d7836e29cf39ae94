import type { StaffDirectory } from '../calls/staffDirectory';
import { RequestError } from '../errors';
import {
  HELP_LEVELS,
  type HelpLevel,
  type HelpLocation,
  type HelpRequest,
} from '../model/helpRequest';
import { planHelpAlert } from './helpAudience';
import { isSameLocation } from './helpState';
import { addAlert, type HelpUpdate } from './helpUpdate';
import { getRingingEnd } from './responses';

type NewRequestFields = HelpLocation &
  Pick<
    HelpRequest,
    'id' | 'hospitalId' | 'level' | 'fromStaffId' | 'fromStaffName' | 'sharedPostId'
  >;

function isHigherLevel(level: HelpLevel, otherLevel: HelpLevel): boolean {
  return HELP_LEVELS.indexOf(level) > HELP_LEVELS.indexOf(otherLevel);
}

/** The sender's request that a tap repeats or raises. A lower level does not reopen an answered one. */
export function findRepeatedRequest(
  ownRequests: HelpRequest[],
  location: HelpLocation,
  level: HelpLevel,
): HelpRequest | undefined {
  const localRequests = ownRequests.filter((request) => isSameLocation(request, location));
  return (
    localRequests.find(({ status }) => status === 'open') ??
    localRequests.find((request) => !isHigherLevel(request.level, level))
  );
}

export async function startRequest(
  fields: NewRequestFields,
  directory: StaffDirectory,
  now: Date,
): Promise<HelpUpdate> {
  const request: HelpRequest = {
    ...fields,
    status: 'open',
    responders: [],
    declinedStaffIds: [],
    alertedStaffIds: fields.fromStaffId === null ? [] : [fields.fromStaffId],
    alertCount: 0,
    ringingEndsAt: null,
    nextEscalationAt: null,
    createdAt: now,
    isCounted: false,
  };
  const alert = await planHelpAlert(request, directory);
  if (alert.recipients.length === 0) {
    throw new RequestError('no_help_recipient', `Help request ${request.id} has no recipient`);
  }
  return { ...addAlert(request, alert, now), action: 'help_requested' };
}

/** Rings again, also for those who declined. A raise rings the responders too, who must hurry now. */
export async function repeatRequest(
  previous: HelpRequest,
  level: HelpLevel,
  directory: StaffDirectory,
  now: Date,
): Promise<HelpUpdate> {
  const reopenedRequest: HelpRequest = {
    ...previous,
    ...(isHigherLevel(level, previous.level) && { level, responders: [] }),
    status: 'open',
    declinedStaffIds: [],
  };
  const request = { ...reopenedRequest, ringingEndsAt: getRingingEnd(reopenedRequest, now) };
  const alert = await planHelpAlert(request, directory);
  return { ...addAlert(request, alert, now), action: 'help_requested' };
}
