import { listDays, type Day } from '../../../domain/calendarDays';
import { WEEKDAYS, type ShiftSlot, type Weekday } from '../../../domain/model/shift';
import { getDaySlots, getWeek, getWeeklySlots } from '../../../domain/shifts/schedule';
import { saveSchedule, saveScheduleDay } from '../../services/admin/shifts';
import { useEditBaseline } from '../useEditBaseline';
import type { DepartmentSchedule } from './useDepartmentSchedule';

/** A date, or a weekday for the shifts of every week. */
export type ScheduleKey = Day | Weekday;

/** Edits the days of the week around `day`, against the slots that they had when the editor opened. */
export function useSlotEditing({ departmentId, schedule }: DepartmentSchedule, day: Day) {
  const getLiveSlots = (key: ScheduleKey) =>
    typeof key === 'number' ? getWeeklySlots(schedule, key) : getDaySlots(schedule, key);
  const keys = [...WEEKDAYS, ...listDays(getWeek(day))];
  const liveSlots = Object.fromEntries(keys.map((key) => [key, getLiveSlots(key)]));
  const { conflicts, saveEdit } = useEditBaseline(liveSlots);

  /** `send` gets the expected slots of `editedKeys`, and is skipped if none of them changes. */
  function saveSlots(
    editedKeys: ScheduleKey[],
    slots: ShiftSlot[],
    send: (expected: Partial<typeof liveSlots>) => Promise<unknown>,
  ) {
    const values = { ...liveSlots, ...Object.fromEntries(editedKeys.map((key) => [key, slots])) };
    return saveEdit(values, async ({ expected }) => {
      if (editedKeys.every((key) => !(key in expected))) return;
      await send(Object.fromEntries(editedKeys.map((key) => [key, expected[key] ?? slots])));
    });
  }

  return {
    conflicts,
    getSlots: (key: ScheduleKey) => conflicts[key] ?? getLiveSlots(key),
    saveWeekdays: (weekdays: Weekday[], slots: ShiftSlot[]) =>
      saveSlots(weekdays, slots, (expected) =>
        saveSchedule({ departmentId, weekdays, slots, expected }),
      ),
    saveDay: (editedDay: Day, slots: ShiftSlot[]) =>
      saveSlots([editedDay], slots, (expected) =>
        saveScheduleDay({ departmentId, day: editedDay, slots, expected }),
      ),
    restoreWeeklySlots: (editedDay: Day) =>
      saveScheduleDay({
        departmentId,
        day: editedDay,
        slots: null,
        expected: { [editedDay]: getLiveSlots(editedDay) },
      }),
  };
}
