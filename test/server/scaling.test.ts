import { splitRoomsEvenly } from '../../domain/careTeams/assignments';
import { measureCallUsage } from '../support/load/callCost';
import { addWard, type Ward } from '../support/load/loadHospital';
import { createServerWithRealSender } from '../support/testServer';

const SAMPLE_SIZE = 10;

test('calls read and write as much with 400 beds and 200 staff as with 40 and 20, with or without assignments', async () => {
  const server = createServerWithRealSender();
  const hospital = await server.createHospital();
  const { caller } = await hospital.addAdmin({ departmentIds: [] });

  async function addAssignedWard(index: number): Promise<Ward> {
    const ward = await addWard(hospital, index);
    const assignments = splitRoomsEvenly(
      ward.rooms.map(({ id }) => id),
      ward.nursesOnShift.map(({ id }) => id),
    );
    await server.sendRequest(caller, 'saveAssignments', {
      departmentId: ward.department.id,
      assignments,
    });
    return ward;
  }

  /** Removes the rooms that it uses from `rooms`, since a room's calls are limited. */
  async function measureBothChains(ward: Ward, rooms: Ward['rooms']) {
    const usages = [];
    for (const preset of ['hospital_chain', 'assigned_nurse_first'] as const) {
      await server.sendRequest(caller, 'applyChainPreset', {
        departmentId: ward.department.id,
        preset,
      });
      usages.push(
        await measureCallUsage(server, hospital, { ...ward, rooms: rooms.splice(0, SAMPLE_SIZE) }),
      );
    }
    return usages;
  }

  const ward = await addAssignedWard(0);
  const unusedRooms = [...ward.rooms];
  const smallUsages = await measureBothChains(ward, unusedRooms);
  for (let index = 1; index < 10; index += 1) await addAssignedWard(index);
  const largeUsages = await measureBothChains(ward, unusedRooms);

  expect(smallUsages[0]?.readCount).toBeGreaterThan(0);
  expect(largeUsages).toEqual(smallUsages);
}, 180_000);
