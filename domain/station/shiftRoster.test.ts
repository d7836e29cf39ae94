import { subSeconds } from 'date-fns/subSeconds';
import { buildCall, buildDevice, buildStaff } from '../../test/support/documents';
import { buildShiftRoster } from './shiftRoster';

const NOW = new Date('2027-01-11T14:00:00Z');
const nurse = buildStaff();

describe('buildShiftRoster', () => {
  test('separates the room that a nurse is in from the calls still ahead', () => {
    const calls = [
      buildCall({ holderStaffId: nurse.id, status: 'with_patient', roomLabel: '215' }),
      buildCall({ holderStaffId: nurse.id, status: 'coming', roomLabel: '204' }),
    ];

    const [entry] = buildShiftRoster([nurse], [], calls, NOW);

    expect(entry).toMatchObject({ currentRoomLabel: '215', acceptedRoomLabels: ['204'] });
  });

  test('does not count a hand-over that the colleague has yet to accept', () => {
    const call = buildCall({ holderStaffId: nurse.id, status: 'received' });

    const [entry] = buildShiftRoster([nurse], [], [call], NOW);

    expect(entry?.acceptedRoomLabels).toEqual([]);
  });

  test.each([
    [89, true],
    [90, false],
  ])('a newest heartbeat of %i s ago gives isOnline %s', (ageSeconds, isOnline) => {
    const devices = [3600, ageSeconds].map((seconds) =>
      buildDevice({ staffId: nurse.id, lastSeen: subSeconds(NOW, seconds) }),
    );

    const [entry] = buildShiftRoster([nurse], devices, [], NOW);

    expect(entry?.isOnline).toBe(isOnline);
  });

  test('lists a person without a device last', () => {
    const unreachable = buildStaff({ id: 'staff-2', displayName: 'Amina' });
    const device = buildDevice({ staffId: nurse.id, lastSeen: NOW });

    const roster = buildShiftRoster([unreachable, nurse], [device], [], NOW);

    expect(roster.map((entry) => entry.staff.id)).toEqual([nurse.id, unreachable.id]);
  });
});
