import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { CallScenario } from '../support/CallScenario';
import { CareTeam } from '../support/CareTeam';
import type { TestStaff } from '../support/TestHospital';

// The clock starts on a Monday at 09:00 local time.
describe("a held call goes to the incoming nurse, and alerts nobody at home, when its holder's shift", () => {
  let scenario: CallScenario;
  let admin: TestStaff;

  const buildSlot = (staffId: string, start: string, end: string) => ({
    staffIds: [staffId],
    start,
    end,
  });

  function saveMondays(...slots: ReturnType<typeof buildSlot>[]) {
    const input = { departmentId: scenario.hospital.department.id, weekdays: [1 as const], slots };
    return scenario.server.sendRequest(admin.caller, 'saveSchedule', input);
  }

  beforeEach(async () => {
    scenario = await CallScenario.create();
    const [outgoing] = await Promise.all([
      scenario.addStaff('outgoing'),
      scenario.addStaff('incoming', { onShift: false }),
      scenario.addStaff('at-home', { onShift: false }),
    ]);
    admin = await scenario.hospital.addAdmin();
    await saveMondays(
      buildSlot('outgoing', '08:00', '09:01'),
      buildSlot('incoming', '09:01', '17:00'),
    );
    await scenario.acceptCall(outgoing, await scenario.createCall());
    scenario.takeAlerts();
  });

  test('ends by the schedule', async () => {
    scenario.skipToSecond(60);
    await runShiftJob(scenario.server.dependencies);
    expect(scenario.takeAlerts()).toEqual(['60 s incoming: regular', '60 s incoming: shift_start']);
  });

  test('is given to a substitute', async () => {
    await saveMondays(buildSlot('incoming', '08:00', '17:00'));
    expect(scenario.takeAlerts()).toEqual(['0 s incoming: regular', '0 s incoming: shift_start']);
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
