import { uniqBy } from 'es-toolkit';
import type { Day } from '../../../domain/calendarDays';
import type { ScheduleDay } from '../../../domain/model/shift';
import { MAX_ROSTER_CODE_COUNT, type ScheduleInput } from '../../../domain/requests/shifts';
import {
  buildDayException,
  getDaySlots,
  getEnclosingRange,
  getWeekday,
  getWeeklySlots,
  isRosterDay,
} from '../../../domain/shifts/schedule';
import { listChanges } from '../core/activityLog';
import { requireStaff, type StaffContext } from '../core/authorization';
import type { RequestContext } from '../core/operations';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { editSchedule } from './editSchedule';
import { getRosterCodes, getScheduleDays } from './scheduleStore';

function getDayReference({ collections }: StaffContext, departmentId: string, day: Day) {
  return getScheduleDays(collections).doc(`${departmentId}_${day}`);
}

function writeDay(
  transaction: OptimisticTransaction,
  context: StaffContext,
  fields: Omit<ScheduleDay, 'id' | 'hospitalId'>,
): ScheduleDay {
  const reference = getDayReference(context, fields.departmentId, fields.day);
  const scheduleDay = { ...fields, id: reference.id, hospitalId: context.hospitalId };
  transaction.set(reference, scheduleDay);
  return scheduleDay;
}

export async function saveScheduleDay(
  requestContext: RequestContext,
  { departmentId, day, slots, expected }: ScheduleInput<'saveScheduleDay'>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  await editSchedule(context, {
    departmentId,
    dayRange: { firstDay: day, lastDay: day },
    expected,
    getSlots: (schedule) => ({ [day]: getDaySlots(schedule, day) }),
    write(transaction, _storedSchedule, schedule) {
      const otherDays = schedule.days.filter((item) => item.day !== day);
      const weeklySlots = getWeeklySlots(schedule, getWeekday(day));
      const content =
        slots !== null && isRosterDay(schedule, day)
          ? { slots, replacedStaffIds: null }
          : buildDayException(weeklySlots, slots ?? weeklySlots);
      if (content.replacedStaffIds?.length === 0) {
        transaction.delete(getDayReference(context, departmentId, day));
        return { ...schedule, days: otherDays };
      }
      const scheduleDay = writeDay(transaction, context, { departmentId, day, ...content });
      return { ...schedule, days: [...otherDays, scheduleDay] };
    },
    action: 'schedule_day_updated',
  });
}

export async function importRoster(
  requestContext: RequestContext,
  { departmentId, slotsByDay, codes, expected }: ScheduleInput<'importRoster'>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const days = Object.keys(slotsByDay);
  const dayRange = getEnclosingRange(days);
  await editSchedule(context, {
    departmentId,
    dayRange,
    expected,
    getSlots: (schedule) =>
      Object.fromEntries(days.map((day) => [day, getDaySlots(schedule, day)])),
    async write(transaction, _storedSchedule, schedule) {
      const reference = getRosterCodes(context.collections).doc(departmentId);
      const knownCodes = (await transaction.get(reference))?.codes ?? [];
      transaction.set(reference, {
        id: departmentId,
        codes: uniqBy([...codes, ...knownCodes], ({ code }) => code).slice(
          0,
          MAX_ROSTER_CODE_COUNT,
        ),
      });
      const rosterDays = Object.entries(slotsByDay).map(([day, slots]) =>
        writeDay(transaction, context, { departmentId, day, slots, replacedStaffIds: null }),
      );
      const otherDays = schedule.days.filter(({ day }) => !days.includes(day));
      return { ...schedule, days: [...otherDays, ...rosterDays] };
    },
    action: 'roster_imported',
    // Every shift of a quarter would be too long to read in the log.
    mapLogChanges: () => listChanges({}, { dates: `${dayRange.firstDay} – ${dayRange.lastDay}` }),
  });
}
