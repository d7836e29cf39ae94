/** ISO 8601 numbering: 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Wall-clock times as `HH:mm`. An `end` at or before `start` falls on the next day. */
export interface TimeRange {
  start: string;
  end: string;
}

export interface WeeklyTimeRange extends TimeRange {
  /** The day on which the range starts. */
  weekday: Weekday;
}

/** One person's weekly shift, in the hospital's time zone. */
export interface Shift extends WeeklyTimeRange {
  id: string;
  hospitalId: string;
  departmentId: string;
  staffId: string;
  /** The first start or end that the shift job has yet to apply. */
  nextBoundaryAt: Date;
}

/** The shifts of one day that share their times, as the schedule editor shows them. */
export interface ShiftSlot extends TimeRange {
  staffIds: string[];
}
