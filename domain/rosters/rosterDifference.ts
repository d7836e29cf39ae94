import type { Day } from '../calendarDays';
import type { ShiftSlot } from '../model/shift';
import { compareSlots, getDaySlots, listSlotShifts, type Schedule } from '../shifts/schedule';

/** What importing `slotsByDay` would change in one department's `schedule`, in order of date. */
export function compareRoster(schedule: Schedule, slotsByDay: Record<Day, ShiftSlot[]>) {
  const days = Object.keys(slotsByDay)
    .sort()
    .map((day) => {
      const currentSlots = getDaySlots(schedule, day);
      return { day, currentSlots, ...compareSlots(currentSlots, slotsByDay[day] ?? []) };
    });
  return {
    currentSlotsByDay: Object.fromEntries(days.map(({ day, currentSlots }) => [day, currentSlots])),
    shiftCount: Object.values(slotsByDay).flatMap(listSlotShifts).length,
    removedShifts: days.flatMap(({ day, removed }) => removed.map((shift) => ({ ...shift, day }))),
    addedShifts: days.flatMap(({ day, added }) => added.map((shift) => ({ ...shift, day }))),
  };
}

export type RosterDifference = ReturnType<typeof compareRoster>;
