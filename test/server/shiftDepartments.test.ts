import { WEEKDAYS } from '../../domain/model/shift';
import { listShiftDepartmentIds } from '../../domain/shifts/shiftStatus';
import { createStaffDirectory } from '../../functions/src/calls/staffDirectory';
import { getOutcome } from '../support/outcomes';
import { DAY_TIMES } from '../support/schedules';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let hospital: TestHospital;
let departmentId: string;
let admin: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  departmentId = hospital.department.id;
  [admin, nurse] = await Promise.all([hospital.addAdmin(), hospital.addStaff({ onShift: false })]);
});

const setShift = (onShift: boolean, departmentIds?: string[]) =>
  server.sendRequest(nurse.caller, 'setShift', { onShift, departmentIds });
const readShiftDepartmentIds = async () =>
  listShiftDepartmentIds(await hospital.readStaff(nurse.id));

async function addSecondDepartment(): Promise<string> {
  const { id } = await hospital.addDepartment({ name: 'Surgery' });
  await hospital.collections.staff.doc(nurse.id).update({ departmentIds: [departmentId, id] });
  return id;
}

describe('a nurse of two departments', () => {
  test('is a recipient only where she is scheduled', async () => {
    const otherId = await addSecondDepartment();
    await server.sendRequest(admin.caller, 'saveSchedule', {
      departmentId,
      weekdays: [...WEEKDAYS],
      slots: [{ ...DAY_TIMES, staffIds: [nurse.id] }],
    });

    const listOnShift = (id: string) =>
      createStaffDirectory(hospital.collections, id, new Date()).listDepartmentStaffOnShift();
    expect(await listOnShift(departmentId)).toMatchObject([{ id: nurse.id }]);
    expect(await listOnShift(otherId)).toEqual([]);
  });

  test('goes on shift in both by default', async () => {
    const otherId = await addSecondDepartment();
    await setShift(true);

    expect(await readShiftDepartmentIds()).toEqual([departmentId, otherId]);
  });

  test('releases only the calls of the department that she leaves', async () => {
    const otherId = await addSecondDepartment();
    await setShift(true);
    const call = await hospital.addCall({ status: 'accepted', holderStaffId: nurse.id });

    await setShift(true, [departmentId]);
    expect(await hospital.readCall(call.id)).toMatchObject({ holderStaffId: nurse.id });
    await setShift(true, [otherId]);
    expect(await hospital.readCall(call.id)).toMatchObject({ holderStaffId: null });
  });

  test('stays on shift in the other when a head nurse ends her shift in one', async () => {
    const otherId = await addSecondDepartment();
    const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'] });
    await setShift(true);
    await server.sendRequest(headNurse.caller, 'endStaffShift', {
      staffId: nurse.id,
      departmentId,
    });

    expect(await readShiftDepartmentIds()).toEqual([otherId]);
  });
});

test('a nurse is told once that someone else ended her shift', async () => {
  await setShift(true);
  const input = { staffId: nurse.id, departmentId };
  await server.sendRequest(admin.caller, 'endStaffShift', input);
  await server.sendRequest(admin.caller, 'endStaffShift', input);

  expect(server.pushSender.drainDeliveries()).toMatchObject([
    { kind: 'shift_end', token: nurse.token },
  ]);
});

test('a head nurse who ends her own shift gets no alert', async () => {
  const { id, caller } = await hospital.addStaff({ roleIds: ['head_nurse'] });
  await server.sendRequest(caller, 'endStaffShift', { staffId: id, departmentId });

  expect(server.pushSender.drainDeliveries()).toEqual([]);
});

test('a nurse cannot go on shift in a department that is not hers', async () => {
  const { id } = await hospital.addDepartment({ name: 'Surgery' });

  expect(await getOutcome(setShift(true, [id]))).toBe('forbidden');
});

test('a nurse on shift without a department is on shift in the one that she is given', async () => {
  await hospital.collections.staff.doc(nurse.id).update({ departmentIds: [] });
  await setShift(true);
  const input = { staffId: nurse.id, departmentIds: [departmentId] };
  await server.sendRequest(admin.caller, 'updateStaff', input);

  expect(await readShiftDepartmentIds()).toEqual([departmentId]);
});
