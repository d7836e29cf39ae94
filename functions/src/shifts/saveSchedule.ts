import { differenceBy, uniq, uniqBy } from 'es-toolkit';
import { RequestError } from '../../../domain/errors';
import type { Shift, Weekday } from '../../../domain/model/shift';
import type { Staff } from '../../../domain/model/staff';
import type { HospitalInput } from '../../../domain/requests/hospital';
import { listChanges, logAction } from '../core/activityLog';
import type { StaffContext } from '../core/authorization';
import { readQuery, requireDocument } from '../core/collections';
import { runConfigurationTransaction } from '../core/configurationTransaction';
import { getFirstBoundary, getShiftCollection } from './boundaries';

type ShiftFields = Omit<Shift, 'nextBoundaryAt'>;

/** Ids derive from the content, so a shift that an edit leaves alone keeps its next boundary. */
function listShifts(
  hospitalId: string,
  { departmentId, weekdays, slots }: HospitalInput<'saveSchedule'>,
): ShiftFields[] {
  const shifts = weekdays.flatMap((weekday) =>
    slots.flatMap(({ start, end, staffIds }) =>
      staffIds.map((staffId) => {
        const id = [departmentId, weekday, start, end, staffId].join('_').replaceAll(':', '');
        return { id, hospitalId, departmentId, staffId, weekday, start, end };
      }),
    ),
  );
  return uniqBy(shifts, (shift) => shift.id);
}

function describeDay(shifts: ShiftFields[], weekday: Weekday, staffById: Map<string, Staff>) {
  const descriptions = shifts
    .filter((shift) => shift.weekday === weekday)
    .map(({ start, end, staffId }) => {
      return `${start}–${end} ${staffById.get(staffId)?.displayName ?? staffId}`;
    });
  return { shifts: descriptions.sort() };
}

export async function saveSchedule(
  context: StaffContext,
  input: HospitalInput<'saveSchedule'>,
): Promise<void> {
  const { collections, hospitalId } = context;
  const { departmentId, weekdays } = input;
  const shiftCollection = getShiftCollection(collections);

  await runConfigurationTransaction(context, async (transaction) => {
    const [{ timeZone }, department, departmentShifts, allStaff] = await Promise.all([
      transaction.getRequired(collections.hospital),
      transaction.getRequired(collections.departments.doc(departmentId)),
      readQuery(shiftCollection.where('departmentId', '==', departmentId)),
      readQuery(collections.staff),
    ]);
    const now = context.getCurrentTime();
    const staffById = new Map(allStaff.map((staff) => [staff.id, staff]));
    const oldShifts = departmentShifts.filter((shift) => weekdays.includes(shift.weekday));
    const newShifts = listShifts(hospitalId, input);

    for (const shift of differenceBy(newShifts, oldShifts, ({ id }) => id)) {
      const { staffId } = shift;
      const staff = requireDocument(staffById.get(staffId), collections.staff.doc(staffId));
      if (staff.status !== 'active' || !staff.departmentIds.includes(departmentId)) {
        throw new RequestError(
          'staff_not_in_department',
          `Staff member ${staffId} is not an active member of department ${departmentId}`,
          { name: staff.displayName },
        );
      }
      transaction.create(shiftCollection.doc(shift.id), {
        ...shift,
        nextBoundaryAt: getFirstBoundary(shift, timeZone, now),
      });
    }
    for (const shift of differenceBy(oldShifts, newShifts, ({ id }) => id)) {
      transaction.delete(shiftCollection.doc(shift.id));
    }

    const changes = uniq(weekdays).flatMap((weekday) =>
      listChanges(
        describeDay(oldShifts, weekday, staffById),
        describeDay(newShifts, weekday, staffById),
        weekday,
      ),
    );
    if (changes.length === 0) return;
    logAction(transaction, context, {
      action: 'schedule_updated',
      targetId: departmentId,
      targetLabel: department.name,
      departmentId,
      changes,
    });
  });
}
