import fc from 'fast-check';
import { buildStaff } from '../../test/support/documents';
import {
  buildSchedule,
  buildScheduleDay,
  buildWeeklyShift,
  DAY_TIMES,
  NIGHT_TIMES,
} from '../../test/support/schedules';
import { addCalendarDays, formatLocalTime, listDays } from '../calendarDays';
import { WEEKDAYS } from '../model/shift';
import { findGaps, findUpcomingGaps, isBefore } from './gaps';
import { getStartDayRange, isRunning, listOccurrences } from './occurrences';
import {
  buildDayException,
  formatTimeOfDay,
  getDaySlots,
  getWeek,
  getWeekday,
  getWeeklySlots,
  groupIntoSlots,
} from './schedule';
import { buildWeekView } from './weekView';

const WEEK = getWeek('2027-02-08');
const PROPERTY_OPTIONS = { seed: 19 };
const members = [
  buildStaff({ id: 'ana' }),
  buildStaff({ id: 'ben', roleIds: ['head_nurse'] }),
  buildStaff({ id: 'assistant', roleIds: ['other'] }),
];

const timeArbitrary = fc.nat(47).map((halfHour) => formatTimeOfDay(halfHour * 30));
const staffIdArbitrary = fc.constantFrom(...members.map(({ id }) => id));
const shiftFields = { staffId: staffIdArbitrary, start: timeArbitrary, end: timeArbitrary };
const slotsArbitrary = fc.array(fc.record(shiftFields), { maxLength: 4 }).map(groupIntoSlots);
const dayArbitrary = fc.constantFrom(...listDays(WEEK));
const weeklyShiftsArbitrary = fc.array(
  fc.record({
    ...shiftFields,
    departmentId: fc.constant('department-1'),
    weekday: fc.constantFrom(...WEEKDAYS),
  }),
  { maxLength: 20 },
);
const scheduleArbitrary = fc.record({
  weeklyShifts: weeklyShiftsArbitrary,
  days: fc.uniqueArray(
    fc
      .tuple(dayArbitrary, slotsArbitrary, fc.option(fc.uniqueArray(staffIdArbitrary)))
      .map((fields) => buildScheduleDay(...fields)),
    { selector: ({ day }) => day, maxLength: 4 },
  ),
});
const timeZoneArbitrary = fc.constantFrom(
  'Europe/London',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const dateArbitrary = fc.date({
  min: new Date('2026-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});

describe('listOccurrences', () => {
  function listLondonOccurrences(day: string, times: typeof DAY_TIMES) {
    const schedule = buildSchedule({
      weeklyShifts: [buildWeeklyShift('ana', getWeekday(day), times)],
    });
    return listOccurrences(schedule, { firstDay: day, lastDay: day }, 'Europe/London');
  }

  test.each([
    ['2026-03-23', '2026-03-23T07:00Z'],
    ['2026-03-30', '2026-03-30T06:00Z'],
    ['2026-10-26', '2026-10-26T07:00Z'],
  ])('on %s, a 07:00 shift in London starts at %s', (day, expectedStart) => {
    expect(listLondonOccurrences(day, DAY_TIMES)).toMatchObject([
      { startsAt: new Date(expectedStart) },
    ]);
  });

  test('a night shift across a clock change ends at its local time', () => {
    expect(listLondonOccurrences('2026-03-28', NIGHT_TIMES)).toMatchObject([
      { startsAt: new Date('2026-03-28T19:00Z'), endsAt: new Date('2026-03-29T06:00Z') },
    ]);
  });

  test('a start in the skipped hour moves to the following hour', () => {
    expect(listLondonOccurrences('2026-03-29', { start: '01:30', end: '09:00' })).toMatchObject([
      { startsAt: new Date('2026-03-29T01:30Z') },
    ]);
  });

  test('a shift inside the skipped hour does not occur', () => {
    expect(listLondonOccurrences('2026-03-29', { start: '01:15', end: '02:00' })).toEqual([]);
  });

  test('a daytime shift starts and ends at its times on a local clock', () => {
    const schedule = buildSchedule({
      weeklyShifts: WEEKDAYS.map((weekday) => buildWeeklyShift('ana', weekday)),
    });
    fc.assert(
      fc.property(timeZoneArbitrary, dateArbitrary, (timeZone, now) => {
        const dayRange = getStartDayRange(now, now, timeZone);
        const localTimes = listOccurrences(schedule, dayRange, timeZone).flatMap(
          ({ startsAt, endsAt }) => [startsAt, endsAt].map((at) => formatLocalTime(at, timeZone)),
        );
        expect(localTimes).toEqual(
          listDays(dayRange).flatMap((day) => [`${day} 07:00:00`, `${day} 19:00:00`]),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('exactly one of back-to-back shifts is running at any instant', () => {
    const schedule = buildSchedule({
      weeklyShifts: WEEKDAYS.flatMap((weekday) =>
        [DAY_TIMES, NIGHT_TIMES].map((times) => buildWeeklyShift('ana', weekday, times)),
      ),
    });
    fc.assert(
      fc.property(timeZoneArbitrary, dateArbitrary, (timeZone, now) => {
        const occurrences = listOccurrences(
          schedule,
          getStartDayRange(now, now, timeZone),
          timeZone,
        );
        expect(occurrences.filter((occurrence) => isRunning(occurrence, now))).toHaveLength(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('an exception gives its date the chosen slots and leaves the next week alone', () => {
  fc.assert(
    fc.property(weeklyShiftsArbitrary, dayArbitrary, slotsArbitrary, (weeklyShifts, day, slots) => {
      const weeklySlots = getWeeklySlots(buildSchedule({ weeklyShifts }), getWeekday(day));
      const exception = buildDayException(weeklySlots, slots);
      const days = [buildScheduleDay(day, exception.slots, exception.replacedStaffIds)];
      expect(getDaySlots({ weeklyShifts, days }, day)).toEqual(slots);
      expect(getDaySlots({ weeklyShifts, days }, addCalendarDays(day, 7))).toEqual(weeklySlots);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('findGaps', () => {
  const monday = { firstDay: '2027-02-08', lastDay: '2027-02-08' };

  test('a Sunday night shift covers Monday morning', () => {
    const schedule = buildSchedule({ weeklyShifts: [buildWeeklyShift('ana', 7, NIGHT_TIMES)] });
    expect(findGaps(schedule, members, monday)).toEqual([
      { from: { day: '2027-02-08', time: '07:00' }, to: { day: '2027-02-09', time: '00:00' } },
    ]);
  });

  test('a minute is in a gap exactly when no nurse’s shift is running', () => {
    fc.assert(
      fc.property(scheduleArbitrary, dayArbitrary, timeArbitrary, (schedule, day, time) => {
        const now = new Date(`${day}T${time}Z`);
        const isCovered = listOccurrences(schedule, getStartDayRange(now, now, 'UTC'), 'UTC').some(
          (occurrence) => occurrence.staffId !== 'assistant' && isRunning(occurrence, now),
        );
        const isInGap = findGaps(schedule, members, WEEK).some(
          ({ from, to }) => !isBefore({ day, time }, from) && isBefore({ day, time }, to),
        );
        expect(isInGap).toBe(!isCovered);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 300 },
    );
  });
});

test('an upcoming gap that began days ago starts now', () => {
  const schedule = buildSchedule({ weeklyShifts: [buildWeeklyShift('ana', 3)] });
  const now = { day: '2027-02-08', time: '09:30' };
  expect(findUpcomingGaps(schedule, members, now)[0]).toEqual({
    from: now,
    to: { day: '2027-02-10', time: '07:00' },
  });
});

describe('buildWeekView', () => {
  const dayShifts = WEEKDAYS.map((weekday) => buildWeeklyShift('ana', weekday));
  const nightShifts = WEEKDAYS.map((weekday) =>
    buildWeeklyShift(weekday === 6 ? 'assistant' : 'ben', weekday, NIGHT_TIMES),
  );

  test('a night that only a care assistant covers is one gap', () => {
    const schedule = buildSchedule({ weeklyShifts: [...dayShifts, ...nightShifts] });
    expect(buildWeekView(schedule, members, WEEK).gaps).toEqual([
      { from: { day: '2027-02-13', time: '19:00' }, to: { day: '2027-02-14', time: '07:00' } },
    ]);
  });

  test('a gap of several days starts and ends with the week', () => {
    const schedule = buildSchedule({ weeklyShifts: [buildWeeklyShift('ana', 3)] });
    expect(buildWeekView(schedule, members, WEEK).gaps).toEqual([
      { from: { day: '2027-02-08', time: '00:00' }, to: { day: '2027-02-10', time: '07:00' } },
      { from: { day: '2027-02-10', time: '19:00' }, to: { day: '2027-02-15', time: '00:00' } },
    ]);
  });

  test('hours without any shift get a row of gaps', () => {
    const { rows } = buildWeekView(buildSchedule({ weeklyShifts: dayShifts }), members, WEEK);
    expect(rows).toMatchObject([
      { ...DAY_TIMES, cells: WEEKDAYS.map(() => ({ hasGap: false })) },
      { ...NIGHT_TIMES, cells: WEEKDAYS.map(() => ({ hasGap: true })) },
    ]);
  });

  test('a changed date names who was removed and who was added', () => {
    const days = [
      buildScheduleDay('2027-02-10', [{ ...DAY_TIMES, staffIds: ['ben'] }], ['ana', 'ben']),
    ];
    const { rows } = buildWeekView({ weeklyShifts: dayShifts, days }, members, WEEK);
    expect(rows[0]?.cells[2]).toMatchObject({ removedStaffIds: ['ana'], addedStaffIds: ['ben'] });
  });
});

test('groupIntoSlots groups the people who share their times', () => {
  const shifts = [
    { ...NIGHT_TIMES, staffId: 'c' },
    { ...DAY_TIMES, staffId: 'b' },
    { ...DAY_TIMES, staffId: 'a' },
  ];
  expect(groupIntoSlots(shifts)).toEqual([
    { ...DAY_TIMES, staffIds: ['a', 'b'] },
    { ...NIGHT_TIMES, staffIds: ['c'] },
  ]);
});
