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
  /** Data format 1 only. The shift job moves it to the person's `scheduleDueAt`. */
  nextBoundaryAt: v.optional(v.nullable(dateSchema), null),
});
export type Shift = v.InferOutput<typeof shiftSchema>;

const timeRangeSchema = v.pick(shiftSchema, ['start', 'end']);
export type TimeRange = v.InferOutput<typeof timeRangeSchema>;

/** The shifts of one day that share their times, as the schedule editor shows them. */
const slotSchema = v.object({ ...timeRangeSchema.entries, staffIds: v.array(v.string()) });
export type ShiftSlot = v.InferOutput<typeof slotSchema>;

/** A department's shifts that start on one date, where they differ from the weekly ones. */
export const scheduleDaySchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  departmentId: v.string(),
  /** `yyyy-MM-dd` in the hospital's time zone. */
  day: v.string(),
  slots: v.array(slotSchema),
  /** Whose weekly shifts do not apply on this date. Null, for an imported roster, means everyone's. */
  replacedStaffIds: v.nullable(v.array(v.string())),
});
export type ScheduleDay = v.InferOutput<typeof scheduleDaySchema>;

/** What the codes of a department's roster files mean. Null `times` means no shift. */
export const rosterCodesSchema = v.object({
  /** The department's id. */
  id: v.string(),
  codes: v.array(v.object({ code: v.string(), times: v.nullable(timeRangeSchema) })),
});
export type RosterCodes = v.InferOutput<typeof rosterCodesSchema>;
export type RosterCode = RosterCodes['codes'][number];
