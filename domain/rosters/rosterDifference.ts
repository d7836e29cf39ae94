import { partition } from 'es-toolkit';
import type { Day } from '../calendarDays';
import type { ShiftSlot } from '../model/shift';
import {
  compareSlots,
  getDaySlots,
  groupIntoSlots,
  listSlotShifts,
  type Schedule,
} from '../shifts/schedule';
import type { UnreadShiftMatcher } from './unreadShifts';

/**
 * What importing `fileSlotsByDay` would change in one department's `schedule`, in order of date.
 * A shift that the file lacks is kept if an unreadable row may hold it.
 */
export function compareRoster(
  schedule: Schedule,
  fileSlotsByDay: Record<Day, ShiftSlot[]>,
  mayHaveUnreadShift: UnreadShiftMatcher,
) {
  const days = Object.keys(fileSlotsByDay)
    .sort()
    .map((day) => {
      const currentSlots = getDaySlots(schedule, day);
      const fileSlots = fileSlotsByDay[day] ?? [];
      const { added, removed: missing } = compareSlots(currentSlots, fileSlots);
      const [kept, removed] = partition(missing, ({ staffId }) => mayHaveUnreadShift(staffId, day));
      const newSlots = groupIntoSlots([...listSlotShifts(fileSlots), ...kept]);
      return { day, currentSlots, newSlots, added, removed, kept };
    });
  const listShifts = (change: 'added' | 'removed' | 'kept') =>
    days.flatMap((item) => item[change].map((shift) => ({ ...shift, day: item.day })));
  return {
    currentSlotsByDay: Object.fromEntries(days.map(({ day, currentSlots }) => [day, currentSlots])),
    newSlotsByDay: Object.fromEntries(days.map(({ day, newSlots }) => [day, newSlots])),
    shiftCount: Object.values(fileSlotsByDay).flatMap(listSlotShifts).length,
    removedShifts: listShifts('removed'),
    addedShifts: listShifts('added'),
    keptShifts: listShifts('kept'),
  };
}

export type RosterDifference = ReturnType<typeof compareRoster>;
