import * as v from 'valibot';
import { dateSchema } from './document';

/** ISO 8601 numbering: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** One person's weekly shift, in the hospital's time zone. */
export const shiftSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  departmentId: v.string(),
  staffId: v.string(),
  /** The day on which the shift starts. */
  weekday: v.picklist(WEEKDAYS),
  /** Wall-clock time as `HH:mm`. */
  start: v.string(),
  /** An `end` at or before `start` falls on the next day. */
  end: v.string(),
  /** The first start or end that the shift job has yet to apply. */
  nextBoundaryAt: dateSchema,
});
export type Shift = v.InferOutput<typeof shiftSchema>;

export type TimeRange = Pick<Shift, 'start' | 'end'>;
export type WeeklyTimeRange = Pick<Shift, 'weekday' | 'start' | 'end'>;

/** The shifts of one day that share their times, as the schedule editor shows them. */
export interface ShiftSlot extends TimeRange {
  staffIds: string[];
}
