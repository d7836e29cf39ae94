import { isTestCall } from '../callPoints/testStatus';
import { findCard, getGroupId, groupCalls, type CallCard } from '../calls/callCards';
import { isAwaitingArrival, isCallWaiting } from '../calls/status';
import { isHelpRequestRinging } from '../help/helpState';
import type { Alert, AlertKind } from '../model/alert';
import type { Call } from '../model/call';
import type { HelpRequest } from '../model/helpRequest';
import type { RefusedCall } from '../model/refusedCall';
import { getAlertPriority } from './priority';
import { getAlertSound, RING_SOUNDS, type RingSound } from './sounds';

const RINGING_KINDS = ['call', 'hand_over', 'arrival_reminder', 'help', 'call_refused'] as const;
export type RingingKind = (typeof RINGING_KINDS)[number];

/** How long an alert waits for the list of open calls before it rings without it. */
const UNVERIFIED_DELAY_MS = 3_000;
/** An open call repeats its alert, so an older alert that cannot be verified has been answered. */
const UNVERIFIED_MAX_AGE_MS = 120_000;

export type ReceivedAlert = Alert & { receivedAt: Date };

/** A call or help request that rings on this device. */
export interface RingingAlert {
  /** The id of the help request, of the call's group, or of a refusal's alert. */
  requestId: string;
  kind: RingingKind;
  type: Alert['type'];
  sound: RingSound;
  roomLabel: string | null;
  /** When the call or help request was made. */
  startedAt: Date;
  /** When its newest alert was sent. */
  alertedAt: Date;
  /** When that alert reached this device. */
  receivedAt: Date;
  call: CallCard | null;
  helpRequest: HelpRequest | null;
  refusedCall: RefusedCall | null;
}

export interface AlertInput {
  /** Null at a shared post. */
  staffId: string | null;
  alerts: readonly ReceivedAlert[];
  openCalls: readonly Call[];
  helpRequests: readonly HelpRequest[];
  refusedCalls: readonly RefusedCall[];
  /** False while the lists are loading or failed to load, when an absent entry may be open. */
  areListsLoaded: boolean;
  /** For each request id, the `alertedAt` of the alert that the user last answered or declined. */
  dismissals: Readonly<Record<string, Date>>;
  now: Date;
}

export function isRingingKind(kind: AlertKind): kind is RingingKind {
  return RINGING_KINDS.some((ringingKind) => ringingKind === kind);
}

export function isTestAlert({ call }: RingingAlert): boolean {
  return call !== null && isTestCall(call);
}

/** Keeps an old alert silent when an accepted call is later handed to someone else. */
function precedesAcceptance(alert: Alert, call: Call): boolean {
  return call.events.some(({ kind, at }) => kind === 'accepted' && at > alert.createdAt);
}

function isCallAlertPending(alert: Alert, call: Call, staffId: string | null): boolean {
  if (precedesAcceptance(alert, call)) return false;
  if (alert.kind !== 'arrival_reminder') return isCallWaiting(call);
  return call.holderStaffId === staffId && isAwaitingArrival(call);
}

function shouldRingUnverified(alert: ReceivedAlert, now: Date): boolean {
  return (
    now.getTime() - alert.receivedAt.getTime() >= UNVERIFIED_DELAY_MS &&
    now.getTime() - alert.createdAt.getTime() < UNVERIFIED_MAX_AGE_MS
  );
}

function getCallAlertKind(call: Call, staffId: string | null): RingingKind {
  if (!isCallWaiting(call)) return 'arrival_reminder';
  return call.holderStaffId === staffId ? 'hand_over' : 'call';
}

function getRequestId(alert: Alert, card: CallCard | undefined): string | null {
  if (alert.kind === 'help') return alert.helpRequestId;
  if (alert.kind === 'call_refused') return alert.id;
  return card ? getGroupId(card) : alert.callId;
}

function toRingingAlert(
  alert: ReceivedAlert,
  cards: CallCard[],
  input: AlertInput,
): RingingAlert | null {
  const call =
    alert.kind === 'help' || alert.callId === null ? undefined : findCard(cards, alert.callId);
  const requestId = getRequestId(alert, call);
  if (!isRingingKind(alert.kind) || requestId === null) return null;
  const dismissedAt = input.dismissals[requestId];
  if (dismissedAt && alert.createdAt <= dismissedAt) return null;

  const fromPayload: RingingAlert = {
    requestId,
    kind: alert.kind,
    type: alert.type,
    sound: getAlertSound(alert.type, alert.loud),
    roomLabel: alert.roomLabel,
    startedAt: alert.createdAt,
    alertedAt: alert.createdAt,
    receivedAt: alert.receivedAt,
    call: null,
    helpRequest: null,
    refusedCall: null,
  };

  const helpRequest = input.helpRequests.find(({ id }) => id === requestId);
  if (helpRequest) {
    if (!isHelpRequestRinging(helpRequest, input.staffId)) return null;
    // The level can be raised, and the bed picked, after the alert was sent.
    const { level: type, roomLabel, createdAt: startedAt } = helpRequest;
    const sound = getAlertSound(type, alert.loud);
    return { ...fromPayload, helpRequest, type, sound, roomLabel, startedAt };
  }

  const refusedCall = input.refusedCalls.find(({ alertId }) => alertId === requestId);
  if (refusedCall) return { ...fromPayload, refusedCall };

  if (call) {
    if (!isCallAlertPending(alert, call, input.staffId)) return null;
    return {
      ...fromPayload,
      call,
      kind: getCallAlertKind(call, input.staffId),
      type: call.type,
      sound: getAlertSound(call.type, alert.loud),
      startedAt: call.createdAt,
    };
  }

  return !input.areListsLoaded && shouldRingUnverified(alert, input.now) ? fromPayload : null;
}

function compareByUrgency(first: RingingAlert, second: RingingAlert): number {
  return (
    Number(isTestAlert(first)) - Number(isTestAlert(second)) ||
    getAlertPriority(second.type) - getAlertPriority(first.type) ||
    RING_SOUNDS.indexOf(first.sound) - RING_SOUNDS.indexOf(second.sound) ||
    first.startedAt.getTime() - second.startedAt.getTime()
  );
}

/** What rings on a device: one entry for each unanswered request, most urgent and oldest first. */
export function deriveRingingAlerts(input: AlertInput): RingingAlert[] {
  const cards = groupCalls(input.openCalls);
  const pendingAlerts = input.alerts
    .flatMap((alert) => toRingingAlert(alert, cards, input) ?? [])
    .sort(compareByUrgency);

  // A request keeps its most urgent entry, and the time of its newest one.
  const alertsByRequestId = new Map<string, RingingAlert>();
  for (const alert of pendingAlerts) {
    const keptAlert = alertsByRequestId.get(alert.requestId) ?? alert;
    const { alertedAt, receivedAt } = alert.alertedAt > keptAlert.alertedAt ? alert : keptAlert;
    alertsByRequestId.set(alert.requestId, { ...keptAlert, alertedAt, receivedAt });
  }
  return [...alertsByRequestId.values()];
}
