import { z } from 'zod';
import { countDays } from '../calendarDays';
import { expectedValuesSchema, idSchema } from '../fields';
import { WEEKDAYS } from '../model/shift';
import { getEnclosingRange } from '../shifts/schedule';

export const MAX_SLOTS_PER_DAY = 24;
export const MAX_STAFF_PER_SLOT = 50;
/** A quarter of a year. */
export const MAX_ROSTER_DAY_COUNT = 93;
export const MAX_ROSTER_CODE_COUNT = 200;
export const MAX_ROSTER_CODE_LENGTH = 40;

const timeOfDaySchema = z.string('timeFormat').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'timeFormat');

export const timeRangeSchema = z.strictObject({ start: timeOfDaySchema, end: timeOfDaySchema });

export const shiftSlotSchema = timeRangeSchema.extend({
  staffIds: z.array(idSchema).min(1, 'staffRequired').max(MAX_STAFF_PER_SLOT, 'tooManyStaff'),
});

const slotsSchema = z.array(shiftSlotSchema).max(MAX_SLOTS_PER_DAY);

const rosterCodeSchema = z.strictObject({
  code: z.string().min(1).max(MAX_ROSTER_CODE_LENGTH),
  times: timeRangeSchema.nullable(),
});

/**
 * For an administrator or the department's head nurse. `expected` holds the slots that the editor
 * saw, by weekday or date. One without an entry is written unconditionally.
 */
export const scheduleSchemas = {
  /** Gives each of `weekdays` exactly these weekly slots. */
  saveSchedule: z.strictObject({
    departmentId: idSchema,
    weekdays: z.array(z.literal(WEEKDAYS)).min(1).max(WEEKDAYS.length),
    slots: slotsSchema,
    expected: expectedValuesSchema,
  }),
  /** Gives one date exactly these slots. Null returns it to the weekly ones. */
  saveScheduleDay: z.strictObject({
    departmentId: idSchema,
    day: z.iso.date(),
    slots: slotsSchema.nullable(),
    expected: expectedValuesSchema,
  }),
  /** Replaces all shifts of the listed dates, and remembers `codes` for the next import. */
  importRoster: z.strictObject({
    departmentId: idSchema,
    slotsByDay: z.record(z.iso.date(), slotsSchema).refine((slotsByDay) => {
      const days = Object.keys(slotsByDay);
      return days.length > 0 && countDays(getEnclosingRange(days)) <= MAX_ROSTER_DAY_COUNT;
    }),
    codes: z.array(rosterCodeSchema).max(MAX_ROSTER_CODE_COUNT),
    expected: expectedValuesSchema,
  }),
};

export type ScheduleInput<Name extends keyof typeof scheduleSchemas> = z.output<
  (typeof scheduleSchemas)[Name]
>;
