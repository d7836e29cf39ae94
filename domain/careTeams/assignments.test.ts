import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { buildStaff } from '../../test/support/documents';
import { TEST_START_TIME } from '../../test/support/TestClock';
import { buildShiftFields } from '../shifts/shiftStatus';
import {
  applySelections,
  listAssignedRoomIds,
  listHandedBackRoomIds,
  splitRoomsEvenly,
} from './assignments';

const nurse = buildStaff({
  departmentIds: ['east', 'west'],
  bedAssignments: ['east', 'west'].map((id) => ({
    departmentId: id,
    roomIds: [`${id}-1`],
    endedAt: null,
  })),
});

test('an even split covers every room once, in order, in runs that differ by at most one', () => {
  fc.assert(
    fc.property(fc.nat(400), fc.integer({ min: 1, max: 30 }), (roomCount, staffCount) => {
      const roomIds = range(roomCount).map(String);
      const runs = splitRoomsEvenly(roomIds, range(staffCount).map(String)).map(
        (run) => run.roomIds,
      );
      const lengths = runs.map((run) => run.length);
      expect(runs.flat()).toEqual(roomIds);
      expect(Math.max(...lengths) - Math.min(...lengths)).toBeLessThanOrEqual(1);
    }),
  );
});

test("a selection leaves the person's other departments alone", () => {
  const bedAssignments = applySelections(nurse, 'east', [{ staffId: nurse.id, roomIds: [] }]);
  expect(bedAssignments).toEqual([{ departmentId: 'west', roomIds: ['west-1'], endedAt: null }]);
});

test('an assignment ends only in the department where the shift ends', () => {
  const changedNurse = { ...nurse, ...buildShiftFields(nurse, ['west'], TEST_START_TIME) };
  expect(['east', 'west'].map((id) => listAssignedRoomIds(changedNurse, id))).toEqual([
    [],
    ['west-1'],
  ]);
});

test.each([
  [119, ['east-1']],
  [120, []],
])('%i minutes after a shift, the beds to take over are %j', (minutes, expectedRoomIds) => {
  const formerNurse = { ...nurse, ...buildShiftFields(nurse, null, TEST_START_TIME) };
  const now = addMinutes(TEST_START_TIME, minutes);
  expect(listHandedBackRoomIds(formerNurse, 'east', now)).toEqual(expectedRoomIds);
});
