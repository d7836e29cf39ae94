import fc from 'fast-check';
import { addCalendarDays, listDays } from '../calendarDays';
import {
  getMonthRange,
  getPreviousRange,
  getRecentRange,
  isValidReportRange,
  listCoveringPeriods,
  MAX_REPORT_DAYS,
} from './periods';
import { listReportPeriods } from './report';

function createRangeArbitrary(maxDayCount: number) {
  return fc
    .tuple(fc.nat(1500), fc.integer({ min: 1, max: maxDayCount }))
    .map(([offset, dayCount]) => getRecentRange(addCalendarDays('2027-01-01', offset), dayCount));
}

test('the covering periods hold each day of a range once', () => {
  fc.assert(
    fc.property(createRangeArbitrary(MAX_REPORT_DAYS), (range) => {
      const days = listCoveringPeriods(range).flatMap((period) =>
        period.length === 'yyyy-MM'.length ? listDays(getMonthRange(`${period}-01`)) : period,
      );
      expect(days).toEqual(listDays(range));
    }),
  );
});

test('a report of up to 31 days needs at most 62 totals', () => {
  fc.assert(
    fc.property(createRangeArbitrary(31), (range) => listReportPeriods(range).length <= 62),
  );
});

test('a report of twelve whole months needs 24 totals', () => {
  expect(listReportPeriods({ firstDay: '2026-02-01', lastDay: '2027-01-31' })).toHaveLength(24);
});

test.each([
  ['2026-03-01', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['2026-01-01', '2026-03-31', '2025-10-01', '2025-12-31'],
  ['2026-03-02', '2026-03-08', '2026-02-23', '2026-03-01'],
])('%s to %s is compared with %s to %s', (firstDay, lastDay, expectedFirst, expectedLast) => {
  expect(getPreviousRange({ firstDay, lastDay })).toEqual({
    firstDay: expectedFirst,
    lastDay: expectedLast,
  });
});

test.each([
  ['2026-03-02', '2026-03-01'],
  ['2025-01-01', '2026-01-02'],
  ['2026-13-01', '2026-13-02'],
  ['2026-02-30', '2026-03-05'],
  ['yesterday', 'today'],
])('%s to %s is not a valid range', (firstDay, lastDay) => {
  expect(isValidReportRange({ firstDay, lastDay })).toBe(false);
});
