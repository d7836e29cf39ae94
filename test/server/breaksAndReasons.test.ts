import { CareTeam } from '../support/CareTeam';
import type { CallScenario } from '../support/CallScenario';
import { getOutcome } from '../support/outcomes';
import type { TestStaff } from '../support/TestHospital';

let team: CareTeam;
let scenario: CallScenario;

beforeEach(async () => {
  team = await CareTeam.create();
  ({ scenario } = team);
});

describe('a break', () => {
  test.each([15, 30] as const)('of %i minutes ends by itself', async (minutes) => {
    await team.startBreak(team.anna, minutes);
    scenario.skipToSecond(minutes * 60 - 1);
    await scenario.cancelOwnCall(await scenario.createCall());
    scenario.skipToSecond(minutes * 60);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual([
      `${minutes * 60 - 1} s ben: regular`,
      `${minutes * 60} s anna: regular`,
    ]);
  });

  test('is not lengthened by a repeated request', async () => {
    await team.startBreak(team.anna);
    scenario.skipToSecond(600);
    await team.startBreak(team.anna);
    scenario.skipToSecond(900);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['900 s anna: regular']);
  });

  test('can be ended early', async () => {
    await team.startBreak(team.anna);
    await scenario.server.sendRequest(team.anna.caller, 'endBreak', {});
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular']);
  });

  test('ends with the shift', async () => {
    await team.startBreak(team.anna);
    await team.setShift(team.anna, false);
    expect((await scenario.hospital.readStaff('anna')).breakEndsAt).toBeNull();
  });

  test('needs a running shift', async () => {
    await team.setShift(team.anna, false);
    expect(await getOutcome(team.startBreak(team.anna))).toBe('staff_not_on_shift');
  });

  test('of all nurses sends the call to the head nurse at once', async () => {
    await Promise.all([team.startBreak(team.anna), team.startBreak(team.ben)]);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s head: regular loud']);
  });

  test("passes a call of the hospital's chain on when the only working nurse leaves", async () => {
    const input = { departmentId: team.departmentId, preset: 'hospital_chain' } as const;
    await scenario.server.sendRequest(team.head.caller, 'applyChainPreset', input);
    await team.startBreak(team.anna);
    await team.startCall();
    await team.setShift(team.ben, false);
    expect(scenario.takeAlerts()).toEqual(['0 s doctor: regular loud', '0 s head: regular loud']);
  });

  describe('of the only other person in the chain', () => {
    beforeEach(async () => {
      await team.setShift(team.head, false);
      await team.startBreak(team.anna);
    });

    test('is interrupted if her colleague is off shift, and wakes nobody at home', async () => {
      await team.setShift(team.ben, false);
      await scenario.createCall();
      expect(scenario.takeAlerts()).toEqual(['0 s anna: regular']);
    });

    test("is interrupted if her colleague's phone is offline", async () => {
      await scenario.hospital.addDevice({ id: team.ben.token, staffId: 'ben' }, 'offline');
      await scenario.createCall();
      expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s ben: regular']);
    });

    test('is interrupted once her colleague declines', async () => {
      await scenario.declineCall(team.ben, await team.startCall());
      expect(scenario.takeAlerts()).toEqual(['0 s anna: regular loud']);
    });
  });
});

describe("a reason's role", () => {
  let carer: TestStaff;

  function createPainCall() {
    const input = { ...scenario.buildCallInput(), reasonKey: 'pain' } as const;
    return scenario.server.sendRequest(scenario.patient, 'createCall', input);
  }

  beforeEach(async () => {
    const role = await scenario.hospital.addRole({ name: 'Care assistant' });
    carer = await scenario.addStaff('carer', { roleIds: [role.id] });
    await team.setReasonRole('water', role.id);
  });

  test('rings in place of step 1, and the chain then continues', async () => {
    await scenario.createCall();
    await scenario.runJobUntilSecond(180);
    expect(scenario.takeAlerts()).toEqual([
      '0 s carer: regular',
      '90 s anna: regular loud',
      '180 s anna: regular loud',
      '180 s ben: regular loud',
    ]);
  });

  test('does not ring for another reason', async () => {
    await createPainCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular']);
  });

  test('does not keep a further reason from the nurse', async () => {
    await team.startCall();
    await createPainCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular', '0 s carer: regular']);
  });

  test('does not delay an emergency', async () => {
    const input = { ...scenario.buildCallInput('emergency'), reasonKey: 'water' } as const;
    await scenario.server.sendRequest(scenario.patient, 'createCall', input);
    expect(scenario.takeAlerts()).toEqual(
      ['anna', 'ben', 'doctor', 'head'].map((id) => `0 s ${id}: emergency loud`),
    );
  });

  test.each([
    ['off shift', () => team.setShift(carer, false)],
    ['on a break', () => team.startBreak(carer)],
    [
      'offline',
      () => scenario.hospital.addDevice({ id: carer.token, staffId: 'carer' }, 'offline'),
    ],
    ['removed from the reason', () => team.setReasonRole('water', null)],
  ])('leaves the call to step 1 when it is %s', async (_state, makeUnavailable) => {
    await makeUnavailable();
    await scenario.createCall();
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular']);
  });

  test('passes the call on at once by declining', async () => {
    await scenario.declineCall(carer, await team.startCall());
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular loud']);
  });

  test('passes the call on at once by going off shift', async () => {
    await team.startCall();
    await team.setShift(carer, false);
    expect(scenario.takeAlerts()).toEqual(['0 s anna: regular loud']);
  });
});
