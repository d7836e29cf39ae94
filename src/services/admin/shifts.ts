import type { DayRange } from '../../../domain/calendarDays';
import {
  rosterCodesSchema,
  scheduleDaySchema,
  shiftSchema,
  type RosterCodes,
  type ScheduleDay,
  type Shift,
} from '../../../domain/model/shift';
import { BULK_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { DocumentRef, QuerySpec } from '../firebase/types';

export const saveSchedule = defineAdminOperation('saveSchedule');
export const saveScheduleDay = defineAdminOperation('saveScheduleDay');
export const importRoster = defineAdminOperation('importRoster', BULK_TIMEOUT_MS);

export function buildShiftQuery(hospitalId: string, departmentId: string): QuerySpec<Shift> {
  return {
    path: getHospitalPath(hospitalId, 'shifts'),
    schema: shiftSchema,
    where: [['departmentId', '==', departmentId]],
  };
}

export function buildOwnShiftQuery(hospitalId: string, staffId: string): QuerySpec<Shift> {
  return {
    path: getHospitalPath(hospitalId, 'shifts'),
    schema: shiftSchema,
    where: [['staffId', '==', staffId]],
  };
}

/** `departmentIds` must not be empty. */
export function buildScheduleDayQuery(
  hospitalId: string,
  departmentIds: string[],
  { firstDay, lastDay }: DayRange,
): QuerySpec<ScheduleDay> {
  return {
    path: getHospitalPath(hospitalId, 'scheduleDays'),
    schema: scheduleDaySchema,
    where: [
      ['departmentId', 'in', departmentIds],
      ['day', '>=', firstDay],
      ['day', '<=', lastDay],
    ],
  };
}

export function buildRosterCodesRef(
  hospitalId: string,
  departmentId: string,
): DocumentRef<RosterCodes> {
  return {
    path: getHospitalPath(hospitalId, 'rosterCodes', departmentId),
    schema: rosterCodesSchema,
  };
}
