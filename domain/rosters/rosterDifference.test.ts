import { planLines } from '../../test/support/rosterPlans';
import { buildSchedule, buildWeeklyShift, DAY_TIMES } from '../../test/support/schedules';
import { compareRoster } from './rosterDifference';

test('the difference lists the weekly shifts that a roster removes', () => {
  const schedule = buildSchedule({
    weeklyShifts: [buildWeeklyShift('ana', 1), buildWeeklyShift('ben', 1)],
  });
  const slotsByDay = { '2027-02-01': [{ ...DAY_TIMES, staffIds: ['ana', 'maria1'] }] };
  expect(compareRoster(schedule, slotsByDay, () => false)).toMatchObject({
    shiftCount: 2,
    removedShifts: [{ staffId: 'ben' }],
    addedShifts: [{ staffId: 'maria1' }],
  });
});

// Ana and Ben work Mondays and Tuesdays. 1 February 2027 is a Monday.
describe('an unreadable row', () => {
  const ROW_HEADER = 'Date;Shift;Name;Ward';
  const MARIA_ROWS = ['2027-02-01;N;mgarcia;Ward 5', '2027-02-02;N;mgarcia;Ward 5'];
  const GRID_HEADER = 'Name;2027-02-01;2027-02-02';

  function listKeptShifts(lines: string[]) {
    const weeklyShifts = ['ana', 'ben'].flatMap((id) => [
      buildWeeklyShift(id, 1),
      buildWeeklyShift(id, 2),
    ]);
    const { slotsByDay, mayHaveUnreadShift } = planLines(lines);
    const { keptShifts } = compareRoster(
      buildSchedule({ weeklyShifts }),
      slotsByDay!,
      mayHaveUnreadShift,
    );
    return keptShifts.map(({ staffId, day }) => `${staffId} ${day.slice(5)}`);
  }

  test.each([
    ['without times keeps that shift', ['2027-02-01;;Ben Cole;Ward 5'], ['ben 02-01']],
    [
      'without a date keeps that person’s shifts',
      ['soon;D;Ben Cole;Ward 5'],
      ['ben 02-01', 'ben 02-02'],
    ],
    [
      'without a date does not cancel leave',
      ['soon;D;Ben Cole;Ward 5', '2027-02-01;AL;Ben Cole;Ward 5'],
      ['ben 02-02'],
    ],
    [
      'without a name keeps that date’s shifts',
      ['2027-02-02;D;;Ward 5'],
      ['ana 02-02', 'ben 02-02'],
    ],
    [
      'without a department keeps that shift',
      ['2027-02-01;D;Ben Cole', '2027-02-01;D;Ana Sotó;Ward 6'],
      ['ben 02-01'],
    ],
    [
      'of another department keeps nothing',
      ['soon;D;Ben Cole;Ward 6', '2027-02-01;D;Ana Sotó;Ward 6'],
      [],
    ],
    ['that is a remark keeps nothing', ['Printed by the office'], []],
  ])('%s', (_name, lines, expected) => {
    expect(listKeptShifts([ROW_HEADER, ...MARIA_ROWS, ...lines])).toEqual(expected);
  });

  test.each([
    [
      'with shifted cells keeps the shifts of those without a row',
      'Cole;Ben;D;D',
      ['ben 02-01', 'ben 02-02'],
    ],
    ['without a name keeps their shifts on its dates', ';;N', ['ben 02-02']],
    ['of weekdays keeps nothing', ';Mon;Tue', []],
  ])('of a grid %s', (_name, line, expected) => {
    expect(listKeptShifts([GRID_HEADER, line, 'Ana Sotó;N;', 'mgarcia;D;D'])).toEqual(expected);
  });
});
