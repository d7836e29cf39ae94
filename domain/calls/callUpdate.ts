import { addSeconds } from 'date-fns/addSeconds';
import { union, without } from 'es-toolkit';
import type { AlertKind } from '../model/alert';
import type { Call, CallStatus } from '../model/call';
import { buildEvent, type CallActor, type CallEvent, type CallEventKind } from '../model/callEvent';
import type { Staff } from '../model/staff';
import { getEarliestTime } from './chainProgress';
import type { StaffDirectory } from './staffDirectory';
import { isAwaitingArrival, isCallWaiting, STATUS_TIME_FIELDS } from './status';

/** How long the status `with_patient` lasts without a Resolve. */
const MAX_VISIT_SECONDS = 60 * 60;

interface CallAlert {
  kind: AlertKind;
  loud: boolean;
  recipients: Staff[];
}

/** The outcome of a decision: the group's workflow as it should be stored, and the alerts to send. */
export interface CallUpdate {
  call: Call;
  alerts?: CallAlert[];
  /** The requesting phone's call, if it is new, has a further reason or leaves the group. */
  ownCall?: Call;
}

export function setStatus(call: Call, status: CallStatus, actorId: string | null, now: Date): Call {
  return {
    ...call,
    ringingStaffIds: isCallWaiting({ status }) ? call.ringingStaffIds : [],
    status,
    statusChangedAt: now,
    statusActorId: actorId,
    [STATUS_TIME_FIELDS[status]]: call[STATUS_TIME_FIELDS[status]] ?? now,
  };
}

export function addEvent(
  call: Call,
  kind: CallEventKind,
  staff: CallActor | null,
  now: Date,
  details: Partial<CallEvent> = {},
): Call {
  return { ...call, events: [...call.events, { ...buildEvent(kind, staff, now), ...details }] };
}

/** Records that this person's phone no longer rings for the call. */
export function stopRinging(call: Call, staffId: string): Call {
  return { ...call, ringingStaffIds: without(call.ringingStaffIds, staffId) };
}

/** Adds an alert that sounds once, unless `staffId` is null or that person is no longer active. */
export async function addNotice(
  update: CallUpdate,
  kind: AlertKind,
  staffId: string | null,
  directory: StaffDirectory,
): Promise<CallUpdate> {
  const recipient = staffId === null ? undefined : await directory.findStaff(staffId);
  if (recipient === undefined) return update;
  const notice = { kind, loud: false, recipients: [recipient] };
  return { ...update, alerts: [...(update.alerts ?? []), notice] };
}

function getVisitEndTime({ status, statusChangedAt }: Call): Date | null {
  return status === 'with_patient' ? addSeconds(statusChangedAt, MAX_VISIT_SECONDS) : null;
}

/** Stops the timers that the call's status has made obsolete, and derives `nextEscalationAt`. */
export function reconcileTimers(call: Call): Call {
  const chainDueAt = isCallWaiting(call) ? call.chainDueAt : null;
  const arrivalTimer = isAwaitingArrival(call) ? call.arrivalTimer : null;
  const dueTimes = [chainDueAt, arrivalTimer?.dueAt ?? null, getVisitEndTime(call)];
  return { ...call, chainDueAt, arrivalTimer, nextEscalationAt: getEarliestTime(dueTimes) };
}

/** Completes a decision: counts its alerts, lets the recipients read the call, and sets the timers. */
export function finalizeCall({ call, alerts = [] }: CallUpdate): Call {
  const recipientIds = alerts.flatMap(({ recipients }) => recipients.map(({ id }) => id));
  const ringingIds = alerts
    .filter(({ kind }) => kind === 'call' || kind === 'hand_over')
    .flatMap(({ recipients }) => recipients.map(({ id }) => id));
  return reconcileTimers({
    ...call,
    alertCount: call.alertCount + alerts.length,
    alertedStaffIds: union(call.alertedStaffIds, recipientIds),
    ringingStaffIds: union(call.ringingStaffIds, ringingIds),
  });
}
