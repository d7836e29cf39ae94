import { orderBy } from 'es-toolkit';
import { getGroupId, groupCalls } from '../calls/callCards';
import { hasLoudStep } from '../calls/chainProgress';
import { isCallWaiting } from '../calls/status';
import { isHelpRequestRinging } from '../help/helpState';
import type { Alert } from '../model/alert';
import type { Call } from '../model/call';
import type { HelpRequest } from '../model/helpRequest';
import type { RefusedCall } from '../model/refusedCall';
import { isAlertInterrupting, type PresentationInput } from './presentation';
import { getAlertPriority } from './priority';
import type { Outage } from '../station/serviceHealth';
import { deriveRingingAlerts, type AlertInput, type RingingAlert } from './ringingAlerts';
import { getAlertSound, RING_SOUNDS, type RingSound } from './sounds';

const CALL_SNOOZE_MINUTES = 1;
const OUTAGE_SNOOZE_MINUTES = 5;

export interface Snooze {
  /** The `snoozeKey` of everything that was unanswered at its start. Anything newer sounds at once. */
  keys: string[];
  minutes: number;
}

export interface BoardInput {
  monitoredCalls: Call[];
  visibleCalls: Call[];
  helpRequests: HelpRequest[];
  refusedCalls: RefusedCall[];
  outages: Outage[];
  snooze: Snooze | null;
}

export interface RingingInput extends AlertInput, PresentationInput {
  /** Null unless the device's board is open. */
  board: BoardInput | null;
  isInBackground: boolean;
}

/** An unanswered call, help request or refused emergency of the board. */
export interface BoardRequest {
  /** The request's id, or the ids of all calls of its group. */
  ids: string[];
  type: Alert['type'];
  location: string;
}

interface BoardEntry {
  id: string;
  request: BoardRequest;
  snoozeKey: string;
  sound: RingSound;
  replacesAlert: boolean;
}

/** A person's own help request is not among them. */
function listBoardEntries(board: BoardInput, staffId: string | null): BoardEntry[] {
  const callEntries = groupCalls(board.monitoredCalls.filter(isCallWaiting)).map((call) => ({
    id: getGroupId(call),
    request: { ids: call.groupCallIds, type: call.type, location: call.roomLabel },
    snoozeKey: `${getGroupId(call)}:${call.requestCount}:${call.type}:${call.escalationStep}`,
    sound: getAlertSound(call.type, hasLoudStep(call)),
    // A hand-over to this person and a call that a filter hides still get the incoming alert.
    replacesAlert:
      call.holderStaffId !== staffId && board.visibleCalls.some(({ id }) => id === call.id),
  }));
  const helpEntries = board.helpRequests
    .filter((request) => isHelpRequestRinging(request, staffId))
    .map(({ id, level, roomLabel, departmentName }) => ({
      id,
      request: { ids: [id], type: level, location: roomLabel || departmentName },
      snoozeKey: `${id}:${level}`,
      sound: getAlertSound(level, false),
      replacesAlert: true,
    }));
  const refusalEntries = board.refusedCalls.flatMap(({ alertId, type, roomLabel }) =>
    alertId === null
      ? []
      : {
          id: alertId,
          request: { ids: [alertId], type, location: roomLabel },
          snoozeKey: alertId,
          sound: getAlertSound(type, true),
          replacesAlert: true,
        },
  );
  return [...callEntries, ...helpEntries, ...refusalEntries];
}

export interface Ringing {
  /** The one sound that loops. */
  sound: RingSound | null;
  /** What the incoming alert and the notification show, most urgent first. */
  alerts: RingingAlert[];
  /** The most urgent alert that takes the screen. While it is null, `alerts` are one banner. */
  interruptingAlert: RingingAlert | null;
  /** What the open board rings for and `alerts` omit, most urgent first. */
  boardRequests: BoardRequest[];
  /** The snooze that the board offers now. */
  availableSnooze: Snooze | null;
  /** True while a snooze is all that keeps the board silent. */
  isSnoozed: boolean;
}

/** Decides all that rings on a phone, a staff member's board or a shared post. */
export function deriveRinging(input: RingingInput): Ringing {
  const { board, staffId, isInBackground } = input;
  const entries = board ? listBoardEntries(board, staffId) : [];
  const outages = board?.outages ?? [];
  const snooze = board?.snooze;

  const boardSounds = entries
    .filter(({ snoozeKey }) => !snooze?.keys.includes(snoozeKey))
    .map(({ sound }) => sound);
  if (outages.some((outage) => !snooze?.keys.includes(outage))) boardSounds.push('connection_lost');

  const replacedIds = entries.filter((entry) => entry.replacesAlert).map(({ id }) => id);
  const alerts = deriveRingingAlerts(input).filter(
    ({ requestId }) => isInBackground || !replacedIds.includes(requestId),
  );

  const boardRequests = entries
    .filter(({ id }) => !alerts.some(({ requestId }) => requestId === id))
    .map(({ request }) => request);

  const sounds = [...boardSounds, ...alerts.map(({ sound }) => sound)];
  // While nothing can be accepted, a snooze also covers emergencies, and lasts longer.
  const isAcceptBlocked = outages.includes('connection') || outages.includes('callFunction');
  const canSnooze =
    boardSounds.length > 0 && (isAcceptBlocked || !boardSounds.includes('emergency'));
  const keys = [...entries.map(({ snoozeKey }) => snoozeKey), ...outages];
  const minutes =
    isAcceptBlocked || entries.length === 0 ? OUTAGE_SNOOZE_MINUTES : CALL_SNOOZE_MINUTES;
  return {
    sound: RING_SOUNDS.find((sound) => sounds.includes(sound)) ?? null,
    alerts,
    interruptingAlert: alerts.find((alert) => isAlertInterrupting(alert, input)) ?? null,
    boardRequests: orderBy(boardRequests, [({ type }) => getAlertPriority(type)], ['desc']),
    availableSnooze: canSnooze ? { keys, minutes } : null,
    isSnoozed: boardSounds.length === 0 && keys.length > 0,
  };
}
