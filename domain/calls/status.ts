import { CALL_TYPES, type Call, type CallStatus } from '../model/call';

export const OPEN_STATUSES: CallStatus[] = [
  'sent',
  'received',
  'accepted',
  'coming',
  'with_patient',
];

/** `holder` writes the call directly, and firestore.rules mirrors that row. */
type StatusWriter = 'patient' | 'holder' | 'server';

const TRANSITIONS: Record<StatusWriter, Partial<Record<CallStatus, CallStatus[]>>> = {
  patient: {
    sent: ['cancelled'],
    received: ['cancelled'],
    accepted: ['cancelled'],
    coming: ['cancelled'],
  },
  holder: {
    accepted: ['coming', 'with_patient', 'resolved'],
    coming: ['with_patient', 'resolved'],
    with_patient: ['resolved'],
  },
  // The moves back to `received` are hand-over, an urgent alert, the arrival timeout and release.
  server: {
    sent: ['received', 'accepted', 'cancelled'],
    received: ['accepted', 'cancelled'],
    accepted: ['received', 'coming', 'with_patient', 'resolved', 'cancelled'],
    coming: ['received', 'with_patient', 'resolved', 'cancelled'],
    with_patient: ['received', 'resolved'],
  },
};

export function canTransition(writer: StatusWriter, from: CallStatus, to: CallStatus): boolean {
  return TRANSITIONS[writer][from]?.includes(to) ?? false;
}

/** The field that records when a call reached each status. */
export const STATUS_TIME_FIELDS = {
  sent: 'createdAt',
  received: 'receivedAt',
  accepted: 'acceptedAt',
  coming: 'comingAt',
  with_patient: 'arrivedAt',
  resolved: 'resolvedAt',
  cancelled: 'cancelledAt',
} as const satisfies Record<CallStatus, keyof Call>;

export function isCallOpen(call: Pick<Call, 'status'>): boolean {
  return OPEN_STATUSES.includes(call.status);
}

/** True until someone accepts, including while a hand-over waits for the chosen colleague. */
export function isCallWaiting(call: Pick<Call, 'status'>): boolean {
  return call.status === 'sent' || call.status === 'received';
}

export function isAwaitingArrival(call: Pick<Call, 'status'>): boolean {
  return call.status === 'accepted' || call.status === 'coming';
}

export function isCallUrgent(call: Pick<Call, 'type'>): boolean {
  return call.type !== 'regular';
}

export const URGENT_CALL_TYPES = CALL_TYPES.filter((type) => isCallUrgent({ type }));

/** True from "I feel worse", or an emergency during the call, until the next acceptance. */
export function isUrgentAlertPending(call: Pick<Call, 'status' | 'events'>): boolean {
  const kinds = call.events.map(({ kind }) => kind);
  const urgentIndex = Math.max(kinds.lastIndexOf('felt_worse'), kinds.lastIndexOf('upgraded'));
  return isCallWaiting(call) && urgentIndex > kinds.lastIndexOf('accepted');
}

/** A nurse who is with the patient may forget to resolve, so a regular call replaces that one. */
export function isCallReplacedBy(call: Pick<Call, 'status'>, requestType: Call['type']): boolean {
  return call.status === 'with_patient' && requestType === 'regular';
}

export function isCallEscalated(call: Pick<Call, 'status' | 'escalationStep'>): boolean {
  return isCallWaiting(call) && call.escalationStep > 0;
}

/** Emergencies first, then the longest wait. */
export function compareCalls(
  first: Pick<Call, 'type' | 'createdAt'>,
  second: Pick<Call, 'type' | 'createdAt'>,
): number {
  const urgencyOrder = Number(isCallUrgent(second)) - Number(isCallUrgent(first));
  return urgencyOrder || first.createdAt.getTime() - second.createdAt.getTime();
}
