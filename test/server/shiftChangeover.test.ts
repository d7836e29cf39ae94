import { range } from 'es-toolkit';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { CallScenario } from '../support/CallScenario';
import { CareTeam } from '../support/CareTeam';
import type { TestStaff } from '../support/TestHospital';

/** They fill the job's first batch, since their ids sort before the night nurse's. */
const DAY_WORKER_IDS = range(20).map((index) => `day-worker-${index}`);

// The clock starts on a Monday at 09:00 local time.
describe("a held call goes to the incoming nurse, and alerts nobody at home, when its holder's shift", () => {
  let scenario: CallScenario;
  let admin: TestStaff;

  const buildSlot = (staffIds: string[], start: string, end: string) => ({
    staffIds,
    start,
    end,
  });

  function saveMondays(...slots: ReturnType<typeof buildSlot>[]) {
    const input = { departmentId: scenario.hospital.department.id, weekdays: [1 as const], slots };
    return scenario.server.sendRequest(admin.caller, 'saveSchedule', input);
  }

  beforeEach(async () => {
    scenario = await CallScenario.create();
    const [dayNurse] = await Promise.all([
      scenario.addStaff('day-nurse'),
      scenario.addStaff('night-nurse', { onShift: false }),
      scenario.addStaff('at-home', { onShift: false }),
      ...DAY_WORKER_IDS.map((id) => scenario.addStaff(id, { roleIds: ['other'] })),
    ]);
    admin = await scenario.hospital.addAdmin();
    await saveMondays(
      buildSlot(['day-nurse', ...DAY_WORKER_IDS], '08:00', '09:01'),
      buildSlot(['night-nurse'], '09:01', '17:00'),
    );
    await scenario.acceptCall(dayNurse, await scenario.createCall());
    scenario.takeAlerts();
  });

  test('ends by the schedule', async () => {
    scenario.skipToSecond(60);
    await runShiftJob(scenario.server.dependencies);
    expect(scenario.takeAlerts()).toEqual([
      '60 s night-nurse: regular',
      '60 s night-nurse: shift_start',
    ]);
  });

  test('is given to a substitute', async () => {
    await saveMondays(buildSlot(['night-nurse'], '08:00', '17:00'));
    expect(scenario.takeAlerts()).toEqual([
      '0 s night-nurse: regular',
      '0 s night-nurse: shift_start',
    ]);
  });
});

test('a call passes on when the two nurses whom it rings go off shift at once', async () => {
  const team = await CareTeam.create();
  await team.assignRooms(team.anna, []);
  await team.startCall();
  runBeforeNextCommit(() => team.setShift(team.ben, false));
  await team.setShift(team.anna, false);
  expect(team.scenario.takeAlerts()).toEqual(['0 s head: regular loud']);
});

test('a ringing call passes to the incoming nurse when 20 nurses go off shift by the schedule', async () => {
  const scenario = await CallScenario.create();
  await Promise.all(DAY_WORKER_IDS.map((id) => scenario.addStaff(id)));
  await scenario.addStaff('night-nurse', { onShift: false });
  const { caller } = await scenario.hospital.addAdmin();
  await scenario.server.sendRequest(caller, 'saveSchedule', {
    departmentId: scenario.hospital.department.id,
    weekdays: [1],
    slots: [
      { staffIds: DAY_WORKER_IDS, start: '08:00', end: '09:01' },
      { staffIds: ['night-nurse'], start: '09:01', end: '17:00' },
    ],
  });
  const callId = await scenario.createCall();

  scenario.skipToSecond(60);
  await runShiftJob(scenario.server.dependencies);

  expect((await scenario.hospital.readCall(callId)).ringingStaffIds).toEqual(['night-nurse']);
});
