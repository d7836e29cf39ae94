import { releaseHeldCalls } from '../../functions/src/calls/releaseHeldCalls';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let holder: TestStaff;
let colleague: TestStaff;
let callId: string;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [holder, colleague] = await Promise.all([
    scenario.addStaff('holder'),
    scenario.addStaff('colleague'),
  ]);
  callId = await scenario.createCall();
  await scenario.acceptCall(holder, callId);
  scenario.takeAlerts();
});

const readCall = () => scenario.hospital.readCall(callId);
const handOver = (staff: TestStaff, colleagueId: string | null) =>
  scenario.server.sendRequest(staff.caller, 'handOverCall', { callId, colleagueId });
const changeStatus = (status: 'coming' | 'with_patient') =>
  scenario.server.sendRequest(holder.caller, 'changeCallStatus', { callId, status });

describe('arrival timeout', () => {
  test('a holder who never arrives is reminded, then the call returns to the pool', async () => {
    await scenario.runJobUntilSecond(690);
    expect(scenario.takeAlerts()).toEqual([
      '300 s holder: arrival_reminder',
      '600 s colleague: regular',
      '690 s colleague: regular loud',
      '690 s holder: regular loud',
    ]);
  });

  test('a timed-out call no longer tells the patient that someone is coming', async () => {
    await changeStatus('coming');
    await scenario.runJobUntilSecond(600);
    expect(await readCall()).toMatchObject({
      status: 'received',
      holderName: null,
      acceptedAt: null,
      comingAt: null,
    });
  });

  test('arriving stops the timer', async () => {
    await changeStatus('with_patient');
    await scenario.runJobUntilSecond(600);
    expect(scenario.takeAlerts()).toEqual([]);
  });
});

describe('hand-over', () => {
  test('a colleague whose phone is offline is refused', async () => {
    const offlineColleague = await scenario.addStaff('offline', { device: 'offline' });
    await expect(handOver(holder, offlineColleague.id)).rejects.toMatchObject({
      code: 'colleague_unavailable',
    });
  });

  test('a return to the pool alerts the others and restarts the current step', async () => {
    scenario.skipToSecond(60);
    await handOver(holder, null);
    await scenario.runJobUntilSecond(150);
    expect(scenario.takeAlerts()).toEqual([
      '60 s colleague: regular',
      '150 s colleague: regular loud',
      '150 s holder: regular loud',
    ]);
  });

  test('a chosen colleague is alerted alone, and the chain continues until they accept', async () => {
    await scenario.addStaff('doctor', { roleIds: ['doctor'] });
    await handOver(holder, 'doctor');
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toEqual([
      '0 s doctor: hand_over',
      '90 s colleague: regular loud',
      '90 s doctor: regular loud',
      '90 s holder: regular loud',
    ]);
  });

  test('anyone may accept while the chosen colleague has not', async () => {
    const thirdNurse = await scenario.addStaff('third');
    await handOver(holder, colleague.id);
    await scenario.acceptCall(thirdNurse, callId);
    expect(await readCall()).toMatchObject({ status: 'accepted', holderStaffId: 'third' });
  });

  test('a colleague who declines does not delay the next step', async () => {
    await handOver(holder, colleague.id);
    scenario.skipToSecond(60);
    await handOver(colleague, null);
    await scenario.runJobUntilSecond(90);
    expect(scenario.takeAlerts()).toContain('90 s holder: regular loud');
  });

  test('a retry after a lost response sends nothing more', async () => {
    await handOver(holder, colleague.id);
    await handOver(holder, colleague.id);
    expect(scenario.takeAlerts()).toEqual(['0 s colleague: hand_over']);
  });

  test('the log names both people', async () => {
    await handOver(holder, colleague.id);
    const entries = await scenario.hospital.readLogEntries();
    expect(entries.filter(({ action }) => action === 'call_handed_over')).toMatchObject([
      {
        actorName: 'holder',
        changes: [
          { field: 'status', before: 'accepted', after: 'received' },
          { field: 'holder', before: 'holder', after: 'colleague' },
        ],
      },
    ]);
  });

  test('only the holder can hand over', async () => {
    await expect(handOver(colleague, null)).rejects.toMatchObject({ code: 'call_changed' });
  });

  test.each([
    ['off shift', { onShift: false }],
    ['deactivated', { status: 'disabled' as const }],
  ])('a colleague who is %s is refused', async (_state, options) => {
    await scenario.addStaff('away', options);
    await expect(handOver(holder, 'away')).rejects.toMatchObject({ code: 'colleague_unavailable' });
  });
});

describe('release', () => {
  test('going off shift returns the call to the pool', async () => {
    await scenario.server.sendRequest(holder.caller, 'setShift', { onShift: false });
    expect(scenario.takeAlerts()).toEqual(['0 s colleague: regular']);
    expect(await readCall()).toMatchObject({ status: 'received', holderStaffId: null });
  });

  test('signing out of the only device returns the call to the pool', async () => {
    await scenario.server.sendRequest(holder.caller, 'unregisterDevice', { token: holder.token });
    expect(await readCall()).toMatchObject({ status: 'received', holderStaffId: null });
  });

  test('signing out of one of two devices returns the call to the pool', async () => {
    const input = { previousToken: null, platform: 'web', notificationsGranted: true } as const;
    const { token } = await scenario.server.sendRequest(holder.caller, 'registerDevice', input);
    await scenario.server.sendRequest(holder.caller, 'unregisterDevice', { token });
    expect(await readCall()).toMatchObject({ status: 'received', holderStaffId: null });
  });

  test('a holder who is with the patient keeps the call', async () => {
    await changeStatus('with_patient');
    await scenario.server.sendRequest(holder.caller, 'setShift', { onShift: false });
    expect(await readCall()).toMatchObject({ status: 'with_patient', holderStaffId: 'holder' });
  });

  test('leaving another department keeps the call', async () => {
    await releaseHeldCalls(scenario.server.dependencies, {
      hospitalId: scenario.hospital.id,
      staffId: holder.id,
      departmentIds: ['surgery'],
    });
    expect(await readCall()).toMatchObject({ status: 'accepted', holderStaffId: 'holder' });
  });
});
