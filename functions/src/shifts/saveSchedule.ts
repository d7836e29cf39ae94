import { differenceBy, partition, uniqBy } from 'es-toolkit';
import type { Shift } from '../../../domain/model/shift';
import type { ScheduleInput } from '../../../domain/requests/shifts';
import { getWeeklySlots, listSlotShifts } from '../../../domain/shifts/schedule';
import { requireStaff } from '../core/authorization';
import type { RequestContext } from '../core/operations';
import { editSchedule } from './editSchedule';
import { getShiftCollection } from './scheduleStore';

/** Ids derive from the content, so a shift that an edit leaves alone is not written. */
function buildShifts(
  hospitalId: string,
  { departmentId, weekdays, slots }: ScheduleInput<'saveSchedule'>,
): Shift[] {
  const shifts = weekdays.flatMap((weekday) =>
    listSlotShifts(slots).map(({ start, end, staffId }) => {
      const id = [departmentId, weekday, start, end, staffId].join('_').replaceAll(':', '');
      return { id, hospitalId, departmentId, staffId, weekday, start, end, nextBoundaryAt: null };
    }),
  );
  return uniqBy(shifts, (shift) => shift.id);
}

export async function saveSchedule(
  requestContext: RequestContext,
  input: ScheduleInput<'saveSchedule'>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { departmentId, weekdays, expected } = input;
  const shiftCollection = getShiftCollection(context.collections);
  const newShifts = buildShifts(context.hospitalId, input);

  await editSchedule(context, {
    departmentId,
    expected,
    getSlots: (schedule) =>
      Object.fromEntries(weekdays.map((weekday) => [weekday, getWeeklySlots(schedule, weekday)])),
    write(transaction, { weeklyShifts, days }) {
      const [oldShifts, otherShifts] = partition(weeklyShifts, ({ weekday }) =>
        weekdays.includes(weekday),
      );
      for (const shift of differenceBy(newShifts, oldShifts, ({ id }) => id)) {
        transaction.create(shiftCollection.doc(shift.id), shift);
      }
      for (const { id } of differenceBy(oldShifts, newShifts, ({ id }) => id)) {
        transaction.delete(shiftCollection.doc(id));
      }
      return { weeklyShifts: [...otherShifts, ...newShifts], days };
    },
    action: 'schedule_updated',
    mapLogChanges: (changes) =>
      changes.map((change) => ({ ...change, field: 'shifts', position: Number(change.field) })),
  });
}
