import { buildSchedule, buildWeeklyShift, DAY_TIMES } from '../../test/support/schedules';
import { compareRoster } from './rosterDifference';

test('the difference lists the weekly shifts that a roster removes', () => {
  const schedule = buildSchedule({
    weeklyShifts: [buildWeeklyShift('ana', 1), buildWeeklyShift('ben', 1)],
  });
  const slotsByDay = { '2027-02-01': [{ ...DAY_TIMES, staffIds: ['ana', 'maria1'] }] };
  expect(compareRoster(schedule, slotsByDay)).toMatchObject({
    shiftCount: 2,
    removedShifts: [{ staffId: 'ben' }],
    addedShifts: [{ staffId: 'maria1' }],
  });
});
