import { addSeconds } from 'date-fns/addSeconds';
import { range } from 'es-toolkit';
import { addCalendarDays, getDayStart, type Day } from '../../domain/calendarDays';
import type { Call, ReasonKey } from '../../domain/model/call';
import { buildEvent, type CallActor } from '../../domain/model/callEvent';

export interface ClosedCallOptions extends Partial<Call> {
  createdAt: Date;
  nurse?: CallActor;
  /** Seconds after `createdAt`. A step without them did not happen. */
  acceptSeconds?: number | null;
  arriveSeconds?: number | null;
}

/** The fields of a call that closed a minute after its last step, and by default was resolved. */
export function buildClosedCallFields(options: ClosedCallOptions): Partial<Call> {
  const { nurse = { id: 'staff-1', displayName: 'Maria Santos' }, ...timedOptions } = options;
  const { acceptSeconds = null, arriveSeconds = null, ...overrides } = timedOptions;
  const { createdAt, status = 'resolved' } = overrides;
  const getTime = (seconds: number | null) =>
    seconds === null ? null : addSeconds(createdAt, seconds);
  const acceptedAt = getTime(acceptSeconds);
  const closedAt = addSeconds(createdAt, (arriveSeconds ?? acceptSeconds ?? 0) + 60);
  return {
    status,
    statusChangedAt: closedAt,
    [status === 'cancelled' ? 'cancelledAt' : 'resolvedAt']: closedAt,
    holderStaffId: acceptedAt && nurse.id,
    holderName: acceptedAt && nurse.displayName,
    acceptedAt,
    arrivedAt: getTime(arriveSeconds),
    events: [
      { ...buildEvent('alerted', null, createdAt), recipientIds: [nurse.id], recipientCount: 1 },
      ...(acceptedAt ? [buildEvent('accepted', nurse, acceptedAt)] : []),
    ],
    ...overrides,
  };
}

const REASONS: ReasonKey[] = [
  'toilet',
  'toilet',
  'toilet',
  'pain',
  'pain',
  'water',
  'water',
  'drip',
  'help_moving',
  'other',
];
const NURSE_NAMES = ['Maria Santos', 'James Okafor', 'Priya Nair', 'Aleksandra Wiśniewska'];

/** A repeatable pseudo-random number in (0, 1), with a separate sequence for each `seed`. */
function getFraction(index: number, seed: number): number {
  return Math.abs(Math.sin((index + 1) * Math.sqrt(seed)) * 43_758.5453) % 1;
}

interface WardCallOptions {
  lastDay: Day;
  dayCount: number;
  callCount: number;
  timeZone: string;
  /** Ranges of indexes that do not overlap give different calls. */
  firstIndex?: number;
}

/** The same calls on every run: most by day, with a long tail of waits. */
export function listWardCalls(options: WardCallOptions) {
  const { lastDay, dayCount, callCount, timeZone, firstIndex = 0 } = options;
  return range(firstIndex, firstIndex + callCount).map((index): ClosedCallOptions => {
    const dayOffset = index % dayCount;
    const dayStart = getDayStart(addCalendarDays(lastDay, -dayOffset), timeZone);
    const hour = index % 3 === 0 ? 24 * getFraction(index, 2) : 7 + 13 * getFraction(index, 2);
    const isEmergency = getFraction(index, 3) < 0.03;
    const type = isEmergency ? 'emergency' : 'regular';
    const typicalSeconds = isEmergency ? 25 : 95 + dayOffset + 30 * getFraction(dayOffset, 5);
    const waitSeconds = Math.round(20 - typicalSeconds * Math.log(getFraction(index, 7)));
    const outcome = getFraction(index, 11);
    const nurseIndex = Math.floor(NURSE_NAMES.length * getFraction(index, 19));
    const roomLabel = `${501 + (index % 11)} ${'ABC'[Math.floor(3 * getFraction(index, 13))]}`;
    return {
      id: `call-${index}`,
      roomId: `room-${roomLabel.replace(' ', '')}`,
      roomLabel,
      type,
      initialType: type,
      reasonKey: isEmergency ? null : REASONS[Math.floor(REASONS.length * getFraction(index, 17))],
      createdAt: addSeconds(dayStart, Math.floor(hour * 3600)),
      nurse: { id: `nurse-${nurseIndex}`, displayName: NURSE_NAMES[nurseIndex] ?? '' },
      status: outcome < 0.04 ? 'cancelled' : 'resolved',
      acceptSeconds: Math.round(waitSeconds * 0.4),
      arriveSeconds: outcome < 0.12 ? null : waitSeconds,
    };
  });
}
