import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let nurse: TestStaff;
let headNurse: TestStaff;
let callId: string;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [nurse, headNurse] = await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('head', { roleIds: ['head_nurse'] }),
    scenario.addStaff('surgery', { departmentIds: ['surgery'] }),
  ]);
  callId = await scenario.createCall();
  scenario.takeAlerts();
});

const acceptUrgentAlert = (staff: TestStaff) =>
  scenario.server.sendRequest(staff.caller, 'acceptUrgentAlert', { callId });

describe('I feel worse', () => {
  test('acceptance 12: two taps within 60 s send one urgent alert, and the second is told to wait', async () => {
    await scenario.reportFeelingWorse(callId);
    scenario.skipToSecond(45);
    await expect(scenario.reportFeelingWorse(callId)).rejects.toMatchObject({
      code: 'urgent_cooldown',
      params: { seconds: 15 },
    });
    expect(scenario.takeAlerts()).toEqual([
      '0 s head: urgent_worse loud',
      '0 s nurse: urgent_worse loud',
    ]);
  });

  test('a retry with the same key succeeds without a second alert, even after the cooldown', async () => {
    await scenario.reportFeelingWorse(callId, 'first-tap');
    scenario.takeAlerts();
    scenario.skipToSecond(61);
    await scenario.reportFeelingWorse(callId, 'first-tap');
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('a held call keeps its holder and runs the emergency chain', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toContain('60 s surgery: urgent_worse loud');
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'accepted',
      holderStaffId: 'nurse',
      urgentPending: true,
    });
  });

  test('a holder outside the emergency chain is alerted too', async () => {
    const porter = await scenario.addStaff('porter', { roleIds: ['other'] });
    await scenario.acceptCall(porter, callId);
    await scenario.reportFeelingWorse(callId);
    expect(scenario.takeAlerts()).toContain('0 s porter: urgent_worse loud');
  });

  test("a colleague's acceptance stops the chain and leaves the holder", async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await acceptUrgentAlert(headNurse);
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(119);
    expect(scenario.takeAlerts()).toEqual([]);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      holderStaffId: 'nurse',
      urgentPending: false,
    });
  });

  test("an accepted urgent alert shortens the holder's arrival time to the emergency's", async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await acceptUrgentAlert(nurse);
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual(['120 s nurse: arrival_reminder loud']);
  });

  test('a second acceptance names the first', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await acceptUrgentAlert(headNurse);
    await expect(acceptUrgentAlert(nurse)).rejects.toMatchObject({
      code: 'already_accepted',
      params: { name: 'head' },
    });
  });

  test('accepting the urgent alert of an unheld call accepts the call', async () => {
    await scenario.reportFeelingWorse(callId);
    await acceptUrgentAlert(headNurse);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'accepted',
      holderStaffId: 'head',
      urgentPending: false,
    });
  });

  test("it does not postpone a running emergency's whole-hospital step", async () => {
    await scenario.createCall('emergency');
    await scenario.runJobUntilSecond(45);
    await scenario.reportFeelingWorse(callId);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toContain('60 s surgery: urgent_worse loud');
  });
});

describe('an emergency during a regular call', () => {
  test('upgrades that call and starts the emergency chain', async () => {
    scenario.skipToSecond(30);
    expect(await scenario.createCall('emergency')).toBe(callId);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual([
      '30 s head: emergency loud',
      '30 s nurse: emergency loud',
      '90 s head: emergency loud',
      '90 s nurse: emergency loud',
      '90 s surgery: emergency loud',
    ]);
  });

  test('needs a new acceptance if the call is held', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.createCall('emergency');
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      type: 'emergency',
      holderStaffId: 'nurse',
      urgentPending: true,
    });
  });
});
