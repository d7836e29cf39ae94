import { sortBy } from 'es-toolkit';
import type { Shift, ShiftSlot, TimeRange, Weekday, WeeklyTimeRange } from '../model/shift';

export const MINUTES_PER_DAY = 24 * 60;

/** Minutes since midnight. `endMinute` is exclusive and can be MINUTES_PER_DAY. */
interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function endsOnNextDay({ start, end }: TimeRange): boolean {
  return end <= start;
}

export function getSlots(
  shifts: Pick<Shift, 'weekday' | 'start' | 'end' | 'staffId'>[],
  weekday: Weekday,
): ShiftSlot[] {
  const dayShifts = shifts.filter((shift) => shift.weekday === weekday);
  const slots: ShiftSlot[] = [];
  for (const { start, end, staffId } of sortBy(dayShifts, ['start', 'end'])) {
    const lastSlot = slots.at(-1);
    if (lastSlot?.start === start && lastSlot.end === end) lastSlot.staffIds.push(staffId);
    else slots.push({ start, end, staffIds: [staffId] });
  }
  return slots;
}

/** The parts of `shift` that fall on `weekday`, including the morning after an overnight shift. */
function getCoveredRanges(shift: WeeklyTimeRange, weekday: Weekday): MinuteRange[] {
  const startMinute = parseTimeOfDay(shift.start);
  const endMinute = parseTimeOfDay(shift.end);
  if (shift.weekday === weekday) {
    return [{ startMinute, endMinute: endsOnNextDay(shift) ? MINUTES_PER_DAY : endMinute }];
  }
  const isDayBefore = (shift.weekday % 7) + 1 === weekday;
  return isDayBefore && endsOnNextDay(shift) ? [{ startMinute: 0, endMinute }] : [];
}

export function findUncoveredRanges(shifts: WeeklyTimeRange[], weekday: Weekday): MinuteRange[] {
  const coveredRanges = shifts.flatMap((shift) => getCoveredRanges(shift, weekday));
  const uncoveredRanges: MinuteRange[] = [];
  let coveredUntil = 0;
  for (const { startMinute, endMinute } of sortBy(coveredRanges, ['startMinute'])) {
    if (startMinute > coveredUntil) {
      uncoveredRanges.push({ startMinute: coveredUntil, endMinute: startMinute });
    }
    coveredUntil = Math.max(coveredUntil, endMinute);
  }
  if (coveredUntil < MINUTES_PER_DAY) {
    uncoveredRanges.push({ startMinute: coveredUntil, endMinute: MINUTES_PER_DAY });
  }
  return uncoveredRanges;
}
