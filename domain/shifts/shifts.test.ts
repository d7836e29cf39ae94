import fc from 'fast-check';
import { WEEKDAYS, type WeeklyTimeRange } from '../model/shift';
import { findRunningOccurrence, getNextBoundary } from './occurrences';
import { findUncoveredRanges, formatTimeOfDay, getSlots, MINUTES_PER_DAY } from './schedule';

const minuteArbitrary = fc.nat(47).map((halfHour) => halfHour * 30);
const timeArbitrary = minuteArbitrary.map(formatTimeOfDay);
const weekdayArbitrary = fc.constantFrom(...WEEKDAYS);
const shiftArbitrary = fc.record({
  weekday: weekdayArbitrary,
  start: timeArbitrary,
  end: timeArbitrary,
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

describe('occurrences', () => {
  test.each([
    ['2026-03-22T12:00Z', '2026-03-23T08:00Z'],
    ['2026-03-24T12:00Z', '2026-03-30T07:00Z'],
    ['2026-10-20T12:00Z', '2026-10-26T08:00Z'],
  ])('after %s, a Monday 08:00 shift in London starts at %s', (now, expectedStart) => {
    const shift: WeeklyTimeRange = { weekday: 1, start: '08:00', end: '16:00' };
    expect(getNextBoundary(shift, 'Europe/London', new Date(now))).toEqual(new Date(expectedStart));
  });

  test('a night shift across a clock change ends at its local time', () => {
    const shift: WeeklyTimeRange = { weekday: 6, start: '22:00', end: '06:00' };
    expect(findRunningOccurrence(shift, 'Europe/London', new Date('2026-03-29T02:00Z'))).toEqual({
      startsAt: new Date('2026-03-28T22:00Z'),
      endsAt: new Date('2026-03-29T05:00Z'),
    });
  });

  test('a start in the skipped hour moves to the following hour', () => {
    const shift: WeeklyTimeRange = { weekday: 7, start: '01:30', end: '09:00' };
    expect(getNextBoundary(shift, 'Europe/London', new Date('2026-03-28T12:00Z'))).toEqual(
      new Date('2026-03-29T01:30Z'),
    );
  });

  test('a shift starts or stops running at its next boundary and not before', () => {
    fc.assert(
      fc.property(shiftArbitrary, timeZoneArbitrary, dateArbitrary, (shift, timeZone, now) => {
        const isRunning = (time: number) =>
          findRunningOccurrence(shift, timeZone, new Date(time)) !== undefined;
        const boundary = getNextBoundary(shift, timeZone, now).getTime();
        const wasRunning = isRunning(now.getTime());
        expect(boundary).toBeGreaterThan(now.getTime());
        expect([isRunning(boundary - 1), isRunning(boundary)]).toEqual([wasRunning, !wasRunning]);
      }),
    );
  });

  test('a daytime boundary shows the time of the shift on a local clock', () => {
    fc.assert(
      fc.property(weekdayArbitrary, timeZoneArbitrary, dateArbitrary, (weekday, timeZone, now) => {
        const boundary = getNextBoundary({ weekday, start: '08:00', end: '16:30' }, timeZone, now);
        expect(['08:00:00', '16:30:00']).toContain(
          boundary.toLocaleTimeString('en-GB', { timeZone }),
        );
      }),
    );
  });
});

describe('findUncoveredRanges', () => {
  test('a Sunday night shift covers Monday morning', () => {
    expect(findUncoveredRanges([{ weekday: 7, start: '22:00', end: '06:00' }], 1)).toEqual([
      { startMinute: 360, endMinute: MINUTES_PER_DAY },
    ]);
  });

  test('a minute is uncovered exactly when no shift is running', () => {
    fc.assert(
      fc.property(
        fc.array(shiftArbitrary),
        weekdayArbitrary,
        minuteArbitrary,
        (shifts, weekday, minute) => {
          // 1 January 2024 was a Monday.
          const time = new Date(Date.UTC(2024, 0, weekday, 0, minute));
          const isUncovered = findUncoveredRanges(shifts, weekday).some(
            ({ startMinute, endMinute }) => startMinute <= minute && minute < endMinute,
          );
          expect(isUncovered).toBe(
            !shifts.some((shift) => findRunningOccurrence(shift, 'UTC', time)),
          );
        },
      ),
    );
  });
});

test('getSlots groups the people who share their times on a day', () => {
  const shifts = [
    { weekday: 1, start: '19:00', end: '07:00', staffId: 'c' },
    { weekday: 1, start: '07:00', end: '19:00', staffId: 'a' },
    { weekday: 2, start: '07:00', end: '19:00', staffId: 'd' },
    { weekday: 1, start: '07:00', end: '19:00', staffId: 'b' },
  ] as const;
  expect(getSlots([...shifts], 1)).toEqual([
    { start: '07:00', end: '19:00', staffIds: ['a', 'b'] },
    { start: '19:00', end: '07:00', staffIds: ['c'] },
  ]);
});
