import { CareTeam } from '../support/CareTeam';
import type { CallScenario } from '../support/CallScenario';
import { getOutcome } from '../support/outcomes';
import { TEST_START_TIME } from '../support/TestClock';

let team: CareTeam;
let scenario: CallScenario;

beforeEach(async () => {
  team = await CareTeam.create();
  ({ scenario } = team);
});

test('the preset rings the assigned nurse, then the team, then the head nurse, and no doctor', async () => {
  await scenario.createCall();
  await scenario.runJobUntilSecond(420);
  expect(scenario.takeAlerts()).toEqual([
    '0 s anna: regular',
    '90 s anna: regular loud',
    '180 s anna: regular loud',
    '180 s ben: regular loud',
    '300 s head: regular loud',
    '420 s anna: regular loud',
    '420 s ben: regular loud',
    '420 s head: regular loud',
  ]);
});

test("with the hospital's chain, an assignment changes nothing", async () => {
  const input = { departmentId: team.departmentId, preset: 'hospital_chain' } as const;
  await scenario.server.sendRequest(team.head.caller, 'applyChainPreset', input);
  await scenario.createCall();
  expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
});

test('the next step rings whoever has the bed by then', async () => {
  await team.startCall();
  await team.assignRooms(team.ben, [scenario.hospital.room.id]);
  await scenario.runJobUntilSecond(90);
  expect(scenario.takeAlerts()).toEqual(['90 s ben: regular loud']);
});

describe("the department's nurses ring at once if", () => {
  test('the bed is unassigned', async () => {
    await team.assignRooms(team.anna, []);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
  });

  test('the assigned nurse is off shift', async () => {
    await team.setShift(team.anna, false);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s ben: regular']);
  });

  test('she has started another shift since', async () => {
    await team.setShift(team.anna, false);
    await team.setShift(team.anna, true);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
  });

  test('she is now on shift only in her other department', async () => {
    const { id } = await scenario.hospital.addDepartment();
    const carla = await scenario.addStaff('carla', { departmentIds: [team.departmentId, id] });
    await team.assignRooms(carla, [scenario.hospital.room.id]);
    const input = { onShift: true, departmentIds: [id] };
    await scenario.server.sendRequest(carla.caller, 'setShift', input);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
  });

  test('her phone is offline, although the board is online', async () => {
    await scenario.hospital.addSharedPost();
    await scenario.hospital.addDevice({ id: team.anna.token, staffId: 'anna' }, 'offline');
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
  });

  test('she is on a break', async () => {
    await team.startBreak(team.anna);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s ben: regular']);
  });

  test.each([
    ['sent', { fromStaffId: 'anna' }],
    ['answered', { responders: [{ staffId: 'anna', name: 'anna', roleIds: ['nurse'] }] }],
  ])('she has %s a Critical request, in any department', async (_verb, fields) => {
    const request = { level: 'critical_all', status: 'answered', departmentId: 'other' } as const;
    await scenario.hospital.addHelpRequest({ ...request, ...fields, nextEscalationAt: null });
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
  });

  test('she declines', async () => {
    await scenario.declineCall(team.anna, await team.startCall());
    expect(scenario.takeAlerts()).toEqual(['0 s ben: regular loud']);
  });

  test('she declines the only step of a chain', async () => {
    const admin = await scenario.hospital.addAdmin();
    await scenario.server.sendRequest(admin.caller, 'saveChain', {
      departmentId: team.departmentId,
      callType: 'regular',
      steps: [
        { afterSeconds: 0, targets: ['assigned_nurse'], loud: false, repeatEverySeconds: 60 },
      ],
    });
    await scenario.declineCall(team.anna, await team.startCall());
    expect(scenario.takeAlerts()).toEqual(['0 s ben: regular']);
  });

  test('she returns the call to the pool', async () => {
    const callId = await team.startCall();
    await scenario.acceptCall(team.anna, callId);
    await scenario.server.sendRequest(team.anna.caller, 'handOverCall', {
      callId,
      colleagueId: null,
    });
    expect(scenario.takeAlerts()).toEqual(['0 s ben: regular']);
  });

  test('her shift ends while the call rings', async () => {
    await team.startCall();
    scenario.skipToSecond(10);
    await team.setShift(team.anna, false);
    expect(scenario.takeAlerts()).toEqual(['10 s ben: regular']);
  });

  test('her break starts while the call rings', async () => {
    await team.startCall();
    scenario.skipToSecond(10);
    await team.startBreak(team.anna);
    expect(scenario.takeAlerts()).toEqual(['10 s ben: regular']);
  });
});

describe('emergencies', () => {
  const everyoneAtOnce = ['anna', 'ben', 'doctor', 'head'];

  test('ignore assignments and breaks', async () => {
    await team.startBreak(team.ben);
    await scenario.createCall('emergency');
    expect(scenario.takeAlerts()).toEqual(everyoneAtOnce.map((id) => `0 s ${id}: emergency loud`));
  });

  test('ring all nurses for a step that targets the assigned nurse', async () => {
    await scenario.hospital.setChain('emergency', [
      { afterSeconds: 0, targets: ['assigned_nurse'], loud: true, repeatEverySeconds: 60 },
    ]);
    await scenario.createCall('emergency');
    expect(scenario.takeAlerts()).toEqual(['0 s anna: emergency loud', '0 s ben: emergency loud']);
  });

  test('"I feel worse" runs the emergency chain of the department', async () => {
    const admin = await scenario.hospital.addAdmin();
    await scenario.server.sendRequest(admin.caller, 'saveChain', {
      departmentId: team.departmentId,
      callType: 'emergency',
      steps: [{ afterSeconds: 0, targets: ['head_nurse'], loud: true, repeatEverySeconds: 60 }],
    });
    await scenario.reportFeelingWorse(await team.startCall());
    expect(scenario.takeAlerts()).toEqual(['0 s head: urgent_worse loud']);
  });
});

describe('"Send to…"', () => {
  function offerCall(callId: string, colleagueId: string) {
    return scenario.server.sendRequest(team.anna.caller, 'offerCall', { callId, colleagueId });
  }

  test('rings the colleague in place of the sender, once however often it is sent', async () => {
    const callId = await team.startCall();
    await offerCall(callId, 'ben');
    await offerCall(callId, 'ben');
    expect(scenario.takeAlerts()).toEqual(['0 s ben: hand_over']);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      acceptedAt: null,
      holderStaffId: 'ben',
      ringingStaffIds: ['ben'],
    });
  });

  test('does not delay the chain', async () => {
    const callId = await team.startCall();
    scenario.skipToSecond(60);
    await offerCall(callId, 'ben');
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual([
      '60 s ben: hand_over',
      '90 s anna: regular loud',
      '90 s ben: regular loud',
    ]);
  });

  test('returns to the sender when the colleague declines', async () => {
    const callId = await team.startCall();
    await offerCall(callId, 'ben');
    scenario.takeAlerts();
    await scenario.declineCall(team.ben, callId);
    expect(scenario.takeAlerts()).toEqual(['0 s anna: hand_over_declined', '0 s anna: regular']);
  });

  test('by someone else leaves the nurse able to decline her earlier alert', async () => {
    const callId = await team.startCall();
    scenario.skipToSecond(30);
    await scenario.server.sendRequest(team.head.caller, 'offerCall', {
      callId,
      colleagueId: 'ben',
    });
    await scenario.declineCall(team.anna, callId, TEST_START_TIME);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      declinedStaffIds: ['anna'],
      ringingStaffIds: ['ben'],
    });
  });

  test('is refused once someone else has accepted', async () => {
    const callId = await team.startCall();
    await scenario.acceptCall(team.head, callId);
    expect(await getOutcome(offerCall(callId, 'ben'))).toBe('already_accepted');
  });

  test('is refused for a colleague who is off shift', async () => {
    await team.setShift(team.ben, false);
    expect(await getOutcome(offerCall(await team.startCall(), 'ben'))).toBe(
      'colleague_unavailable',
    );
  });
});

test('the call names whom it rings, until someone accepts', async () => {
  const callId = await team.startCall();
  const readRingingIds = async () => (await scenario.hospital.readCall(callId)).ringingStaffIds;
  expect(await readRingingIds()).toEqual(['anna']);
  await scenario.declineCall(team.anna, callId);
  expect(await readRingingIds()).toEqual(['ben']);
  await scenario.acceptCall(team.ben, callId);
  expect(await readRingingIds()).toEqual([]);
});
