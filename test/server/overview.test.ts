import { subMinutes } from 'date-fns/subMinutes';
import { getLocalDay } from '../../domain/calendarDays';
import { CallScenario } from '../support/CallScenario';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestHospital, TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  hospital = scenario.hospital;
  admin = await hospital.addAdmin({ departmentIds: [], onShift: false });
});

const getActivity = async () =>
  (await scenario.server.sendRequest(admin.caller, 'getDepartmentActivity', {})).departments;
const getTasks = () => scenario.server.sendRequest(admin.caller, 'getPendingTasks', {});

test("an administrator without a department gets each department's calls and staff", async () => {
  await hospital.addStaff();
  await hospital.addStaff({ onShift: false });
  await hospital.addCall({ status: 'sent' });
  await hospital.addCall({ status: 'accepted', type: 'emergency' });
  await hospital.addCall({ status: 'resolved' });

  expect(await getActivity()).toEqual([
    {
      departmentId: hospital.department.id,
      openCallCount: 2,
      waitingCallCount: 1,
      urgentCallCount: 1,
      onShiftCount: 1,
    },
  ]);
});

test('a test call is not an open call', async () => {
  const input = { roomCode: hospital.room.roomCode, idempotencyKey: 'a'.repeat(32) };
  await scenario.server.sendRequest(admin.caller, 'startCallPointTest', input);

  expect(await getActivity()).toMatchObject([{ openCallCount: 0 }]);
});

test('an offline post and an unreachable person on shift count, and a phone off shift does not', async () => {
  await hospital.addSharedPost({ lastSeen: subMinutes(TEST_START_TIME, 5) });
  await hospital.addStaff({ device: 'none' });
  await hospital.addStaff({ device: 'none', onShift: false });
  await hospital.addStaff();

  expect((await getTasks()).offlineDeviceCount).toBe(2);
});

test('only active call points without a recent test count as untested', async () => {
  await hospital.addRoom({ lastTest: { at: TEST_START_TIME, testerName: 'Ana' } });
  await hospital.addRoom({ active: false });

  expect((await getTasks()).untestedCallPoints).toEqual([
    { departmentId: hospital.department.id, count: 1 },
  ]);
});

test('a department without a schedule has no gap', async () => {
  expect((await getTasks()).scheduleGaps).toEqual([]);
});

test("the first gap starts when the nurse's scheduled shift ends", async () => {
  const nurse = await hospital.addStaff();
  const departmentId = hospital.department.id;
  const day = getLocalDay(TEST_START_TIME, hospital.document.timeZone);
  await scenario.server.sendRequest(admin.caller, 'saveScheduleDay', {
    departmentId,
    day,
    slots: [{ start: '00:00', end: '23:30', staffIds: [nurse.id] }],
  });

  expect((await getTasks()).scheduleGaps).toMatchObject([
    { departmentId, gap: { from: { day, time: '23:30' } } },
  ]);
});
