import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sortBy } from 'es-toolkit';
import { isTestCall } from '../callPoints/testStatus';
import { getGroupId, listReasons, sortByJoinOrder } from '../calls/callCards';
import type { Call } from '../model/call';
import { listEvents, type CallEvent, type CallEventKind } from '../model/callEvent';
import type { ChainType } from '../model/chain';
import type { AlertSettings, Hospital } from '../model/hospital';
import type { CallRecord } from '../model/report';

export function getTargetSeconds(settings: AlertSettings, type: ChainType): number {
  return type === 'emergency' ? settings.emergencyTargetSeconds : settings.regularTargetSeconds;
}

/** The call of a closed group that has its whole timeline. A phone that left earlier has a part. */
export function findLastCall(groupCalls: Call[]): Call | undefined {
  const getEventCount = ({ events }: Call) => events.length;
  return sortBy(sortByJoinOrder(groupCalls), ['statusChangedAt', getEventCount]).at(-1);
}

function isUrgentAlert({ kind }: CallEvent): boolean {
  return kind === 'upgraded' || kind === 'felt_worse';
}

/** For a call without `initialType`. In data format 1, only a regular call starts with a reason. */
function inferInitialType(call: Call, firstCall: Call): ChainType {
  if (call.type === 'regular') return 'regular';
  const hasReason = (firstCall.reasonKey ?? firstCall.text ?? firstCall.voiceFileId) !== null;
  return hasReason && call.events.some(isUrgentAlert) ? 'regular' : 'emergency';
}

/** `events` are those that follow `calledAt` in the timeline. */
function measureWait(call: Call, events: CallEvent[], calledAt: Date) {
  // In data format 1, the holder's arrival is listed last even if an urgent alert followed it.
  const findFirst = (kind: CallEventKind) =>
    events.find((event) => event.kind === kind && event.at >= calledAt);
  const acceptance = findFirst('accepted');
  const arrival = findFirst('arrived');
  const closeSeconds = Math.max(0, differenceInSeconds(call.statusChangedAt, calledAt));
  const lastAcceptance = events.findLast(({ kind, at }) => kind === 'accepted' && at >= calledAt);
  // Without an arrival, the patient waited at least until the last acceptance or the cancellation.
  const waitEnd = arrival ?? (call.status === 'cancelled' ? undefined : lastAcceptance);
  return {
    calledAt,
    knownWaitSeconds: waitEnd ? differenceInSeconds(waitEnd.at, calledAt) : closeSeconds,
    acceptSeconds: acceptance ? differenceInSeconds(acceptance.at, calledAt) : null,
    arriveSeconds: arrival ? differenceInSeconds(arrival.at, calledAt) : null,
    closeSeconds,
    acceptedByName: acceptance?.staffName ?? null,
    arrivedByName: arrival?.staffName ?? null,
    isCancelled: call.status === 'cancelled' && arrival === undefined,
  };
}

/** One record for the closed calls of a group, and one for each of its urgent alerts. */
export function buildCallRecords(
  groupCalls: Call[],
  { alertSettings }: Pick<Hospital, 'alertSettings'>,
): CallRecord[] {
  const call = findLastCall(groupCalls);
  if (call === undefined || isTestCall(call)) return [];
  const [firstCall = call] = sortByJoinOrder(groupCalls);
  const events = listEvents(call);
  const waits = [
    {
      type: call.initialType ?? inferInitialType(call, firstCall),
      ...measureWait(call, events, call.createdAt),
    },
    ...events.flatMap((event, index) =>
      isUrgentAlert(event)
        ? { type: 'emergency' as const, ...measureWait(call, events.slice(index), event.at) }
        : [],
    ),
  ];
  const records = waits.map(({ knownWaitSeconds, ...wait }, index) => ({
    ...wait,
    id: `${getGroupId(call)}_${index}`,
    callId: call.id,
    departmentId: call.departmentId,
    roomId: call.roomId,
    roomLabel: call.roomLabel,
    isUrgentAlert: index > 0,
    reasonKey: wait.type === 'regular' ? (listReasons(firstCall)[0]?.reasonKey ?? null) : null,
    isOverTarget: knownWaitSeconds > getTargetSeconds(alertSettings, wait.type),
  }));
  // Nobody waited for a call that was entered from the room, but its urgent alerts are real.
  return firstCall.enteredBy?.isInRoom ? records.slice(1) : records;
}
