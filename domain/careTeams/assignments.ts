import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { difference } from 'es-toolkit';
import type { BedAssignment, Staff } from '../model/staff';
import { isOnShiftIn } from '../shifts/shiftStatus';

/** How long after a shift's end its beds are offered for taking over. */
const TAKE_OVER_WINDOW_MINUTES = 120;

export interface RoomSelection {
  staffId: string;
  roomIds: string[];
}

function findAssignment(staff: Staff, departmentId: string): BedAssignment | undefined {
  return staff.bedAssignments.find((assignment) => assignment.departmentId === departmentId);
}

/** May include rooms that have since been deleted, deactivated or moved. */
export function listAssignedRoomIds(staff: Staff, departmentId: string): string[] {
  const assignment = findAssignment(staff, departmentId);
  return assignment?.endedAt === null && isOnShiftIn(staff, departmentId) ? assignment.roomIds : [];
}

/** The beds that this person had until a recent end of shift, and that nobody has taken since. */
export function listHandedBackRoomIds(staff: Staff, departmentId: string, now: Date): string[] {
  const assignment = findAssignment(staff, departmentId);
  if (!assignment?.endedAt) return [];
  const isRecent = differenceInMinutes(now, assignment.endedAt) < TAKE_OVER_WINDOW_MINUTES;
  return isRecent ? assignment.roomIds : [];
}

export function findAssignedStaff(
  staff: readonly Staff[],
  { departmentId, roomId }: { departmentId: string; roomId: string },
): Staff | undefined {
  return staff.find((member) => listAssignedRoomIds(member, departmentId).includes(roomId));
}

/** The person's `bedAssignments` after a save: their own selection, or less what others selected. */
export function applySelections(
  staff: Staff,
  departmentId: string,
  selections: RoomSelection[],
): BedAssignment[] {
  const ownSelection = selections.find(({ staffId }) => staffId === staff.id);
  const selectedRoomIds = selections.flatMap(({ roomIds }) => roomIds);
  const previous = findAssignment(staff, departmentId);
  const assignment = ownSelection
    ? { departmentId, roomIds: [...new Set(ownSelection.roomIds)], endedAt: null }
    : previous && { ...previous, roomIds: difference(previous.roomIds, selectedRoomIds) };
  const assignments = previous
    ? staff.bedAssignments.map((item) => (item === previous ? assignment : item))
    : [...staff.bedAssignments, assignment];
  return assignments.flatMap((item) => (item?.roomIds.length ? [item] : []));
}

/** Gives each person a run of neighbouring rooms. The runs differ in length by at most one. */
export function splitRoomsEvenly(sortedRoomIds: string[], staffIds: string[]): RoomSelection[] {
  const getStartIndex = (index: number) =>
    Math.ceil((index * sortedRoomIds.length) / staffIds.length);
  return staffIds.map((staffId, index) => ({
    staffId,
    roomIds: sortedRoomIds.slice(getStartIndex(index), getStartIndex(index + 1)),
  }));
}
