import type { AlertKind } from '../model/alert';
import type { Call, CallEventKind, CallStatus } from '../model/call';
import type { Staff } from '../model/staff';
import { getEarliestTime } from './chainProgress';
import { isAwaitingArrival, isCallOpen, needsAcceptance, STATUS_TIME_FIELDS } from './status';

export interface CallAlert {
  kind: AlertKind;
  loud: boolean;
  recipients: Staff[];
}

/** The outcome of a decision: the call as it should be stored, and the alert to send with it. */
export interface CallUpdate {
  call: Call;
  alert?: CallAlert;
}

export type CallActor = Pick<Staff, 'id' | 'displayName'>;

export function setStatus(call: Call, status: CallStatus, actorId: string | null, now: Date): Call {
  return {
    ...call,
    status,
    statusChangedAt: now,
    statusActorId: actorId,
    [STATUS_TIME_FIELDS[status]]: call[STATUS_TIME_FIELDS[status]] ?? now,
    urgentPending: call.urgentPending && isCallOpen({ status }),
  };
}

export function addEvent(
  call: Call,
  kind: CallEventKind,
  staff: CallActor | null,
  now: Date,
  colleagueName: string | null = null,
): Call {
  const staffFields = { staffId: staff?.id ?? null, staffName: staff?.displayName ?? null };
  return { ...call, events: [...call.events, { kind, at: now, ...staffFields, colleagueName }] };
}

/** Stops the timers that the call's status has made obsolete, and derives `nextEscalationAt`. */
export function reconcileTimers(call: Call): Call {
  const chainDueAt = needsAcceptance(call) ? call.chainDueAt : null;
  const arrivalTimer = isAwaitingArrival(call) ? call.arrivalTimer : null;
  const nextEscalationAt = getEarliestTime([chainDueAt, arrivalTimer?.dueAt ?? null]);
  return { ...call, chainDueAt, arrivalTimer, nextEscalationAt };
}

/** Completes a decision: counts its alert, lets the recipients read the call, and sets the timers. */
export function finalizeCall({ call, alert }: CallUpdate): Call {
  if (alert === undefined) return reconcileTimers(call);
  const recipientIds = alert.recipients.map((member) => member.id);
  return reconcileTimers({
    ...call,
    alertCount: call.alertCount + 1,
    alertedStaffIds: [...new Set([...call.alertedStaffIds, ...recipientIds])],
  });
}
