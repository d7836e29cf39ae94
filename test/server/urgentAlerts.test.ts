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

const readCall = () => scenario.hospital.readCall(callId);

async function attendCall(staff: TestStaff) {
  await scenario.acceptCall(staff, callId);
  await scenario.changeStatus(staff, callId, 'with_patient');
}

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

  test('a held call waits again and runs the emergency chain', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await scenario.runJobUntilSecond(60);
    expect(scenario.takeAlerts()).toContain('60 s surgery: urgent_worse loud');
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'received',
      previousHolder: { id: 'nurse' },
    });
  });

  test('a holder outside the emergency chain is alerted too', async () => {
    const porter = await scenario.addStaff('porter', { roleIds: ['other'] });
    await scenario.acceptCall(porter, callId);
    await scenario.reportFeelingWorse(callId);
    expect(scenario.takeAlerts()).toContain('0 s porter: urgent_worse loud');
  });

  test('a colleague who accepts becomes the holder, and the previous holder is told', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    scenario.takeAlerts();
    await scenario.acceptCall(headNurse, callId);
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([
      '0 s nurse: taken_over',
      '120 s head: arrival_reminder loud',
    ]);
  });

  test('the colleague who took over can mark their arrival', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await attendCall(headNurse);
    expect(await readCall()).toMatchObject({ status: 'with_patient', holderName: 'head' });
  });

  test('after a forgotten Resolve, a colleague who accepts and never arrives is followed up', async () => {
    await attendCall(nurse);
    await scenario.reportFeelingWorse(callId);
    await scenario.acceptCall(headNurse, callId);
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(240);
    expect(scenario.takeAlerts()).toEqual([
      '120 s head: arrival_reminder loud',
      '240 s nurse: urgent_worse loud',
    ]);
  });

  test('after a forgotten Resolve, the patient no longer reads that a nurse is with them', async () => {
    await attendCall(nurse);
    await scenario.reportFeelingWorse(callId);
    expect(await readCall()).toMatchObject({
      status: 'received',
      holderName: null,
      arrivedAt: null,
    });
  });

  test.each(['resolved', 'cancelled'] as const)(
    'a change to %s that was made before the alert is refused, and the chain goes on',
    async (status) => {
      await attendCall(nurse);
      await scenario.reportFeelingWorse(callId);
      const change = scenario.changeStatus(nurse, callId, status, 1);
      await expect(change).rejects.toMatchObject({ code: 'request_unseen' });
      await scenario.runJobUntilSecond(60);
      expect(scenario.takeAlerts()).toContain('60 s surgery: urgent_worse loud');
    },
  );

  test('staff who have seen the alert can cancel the call', async () => {
    await scenario.reportFeelingWorse(callId);
    await scenario.changeStatus(nurse, callId, 'cancelled', 2);
    expect((await readCall()).status).toBe('cancelled');
  });

  test("a Cancel that the patient's other tab queued before the alert is refused", async () => {
    await scenario.reportFeelingWorse(callId);
    await expect(scenario.cancelOwnCall(callId, 1)).rejects.toMatchObject({
      code: 'request_unseen',
    });
  });

  test('the patient can cancel with the count that the alert returned', async () => {
    const { requestCount } = await scenario.reportFeelingWorse(callId);
    await scenario.cancelOwnCall(callId, requestCount);
    expect((await readCall()).status).toBe('cancelled');
  });

  test("an accepted urgent alert shortens the holder's arrival time to the emergency's", async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await scenario.acceptCall(nurse, callId);
    scenario.takeAlerts();
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual(['120 s nurse: arrival_reminder loud']);
  });

  test('a second acceptance names the first', async () => {
    await scenario.acceptCall(nurse, callId);
    await scenario.reportFeelingWorse(callId);
    await scenario.acceptCall(headNurse, callId);
    await expect(scenario.acceptCall(nurse, callId)).rejects.toMatchObject({
      code: 'already_accepted',
      params: { name: 'head' },
    });
  });

  test('accepting the urgent alert of an unheld call accepts the call', async () => {
    await scenario.reportFeelingWorse(callId);
    await scenario.acceptCall(headNurse, callId);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'accepted',
      holderStaffId: 'head',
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
      status: 'received',
      previousHolder: { id: 'nurse' },
    });
  });

  test('needs a new arrival if a nurse is with the patient', async () => {
    await attendCall(nurse);
    expect(await scenario.createCall('emergency')).toBe(callId);
    expect(await readCall()).toMatchObject({ type: 'emergency', status: 'received' });
  });
});

test('an emergency during an accepted emergency rings again', async () => {
  await scenario.createCall('emergency');
  await scenario.acceptCall(nurse, callId);
  scenario.takeAlerts();
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s head: emergency loud', '0 s nurse: emergency loud']);
});
