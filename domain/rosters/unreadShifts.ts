import type { Day } from '../calendarDays';
import type { RosterReading } from './rosterReading';

interface UnreadRow {
  /** The members that the row's name can mean. Null if it can be anyone. */
  staffIds: string[] | null;
  /** Null if it can be any date. */
  days: Day[] | null;
}

/** Whether an unreadable row may hold a shift of that person on that date. */
export type UnreadShiftMatcher = (staffId: string, day: Day) => boolean;

/** `readEntries` include leave, so a row of an unknown person or date cannot cancel that. */
export function createUnreadShiftMatcher(
  layout: RosterReading['layout'],
  readEntries: { staffId: string | null | undefined; day: Day }[],
  unreadRows: UnreadRow[],
): UnreadShiftMatcher {
  const readKeys = new Set(readEntries.map(({ staffId, day }) => `${staffId} ${day}`));
  const readStaffIds = new Set(readEntries.map(({ staffId }) => staffId));

  return (staffId, day) =>
    unreadRows.some(({ staffIds, days }) => {
      if (staffIds?.includes(staffId) === false || days?.includes(day) === false) return false;
      if (staffIds !== null && days !== null) return true;
      // In a grid, a person who has a readable row does not have the unreadable one too.
      if (staffIds === null && layout === 'grid') return !readStaffIds.has(staffId);
      return !readKeys.has(`${staffId} ${day}`);
    });
}
