import { buildTimeline } from '../../domain/calls/timeline';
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

describe('a forgotten Resolve', () => {
  beforeEach(() => changeStatus('with_patient'));

  test('is believed for 60 minutes, and then the call closes without an alert', async () => {
    await scenario.runJobAtSecond(3599);
    expect((await readCall()).status).toBe('with_patient');
    await scenario.runJobAtSecond(3600);
    expect(await readCall()).toMatchObject({ status: 'resolved', nextEscalationAt: null });
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test("is logged as an automatic close, and not as anyone's Resolve", async () => {
    await scenario.runJobAtSecond(3600);
    const actions = await scenario.listLogActions();
    expect(actions.at(-1)).toBe('call_auto_closed');
    expect(actions).not.toContain('call_resolved');
  });
});

test('an arrival that the holder wrote directly also closes after 60 minutes', async () => {
  const arrivedAt = scenario.server.clock.getCurrentTime();
  const changes = { status: 'with_patient', statusChangedAt: arrivedAt, arrivedAt } as const;
  await scenario.hospital.collections.calls.doc(callId).update(changes);
  await scenario.runJobAtSecond(300);
  await scenario.runJobAtSecond(3600);
  expect((await readCall()).status).toBe('resolved');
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

  test("the timeline keeps the first holder's progress", async () => {
    for (const [index, status] of (['coming', 'with_patient'] as const).entries()) {
      scenario.skipToSecond(index + 1);
      await changeStatus(status);
    }
    scenario.skipToSecond(10);
    await handOver(holder, colleague.id);
    await scenario.acceptCall(colleague, callId);
    const entries = buildTimeline(await readCall()).filter(({ staffName }) => staffName !== null);
    expect(entries.map(({ staffName, kind }) => `${staffName} ${kind}`)).toEqual([
      'holder accepted',
      'holder coming',
      'holder arrived',
      'holder handed_over',
      'colleague accepted',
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

  test('a holder who signs out of one device keeps the call while another is online', async () => {
    const input = { previousToken: null, platform: 'web', notificationsGranted: true } as const;
    const { token } = await scenario.server.sendRequest(holder.caller, 'registerDevice', input);
    await scenario.server.sendRequest(holder.caller, 'unregisterDevice', { token });
    expect(await readCall()).toMatchObject({ status: 'accepted', holderStaffId: 'holder' });
  });

  test('the end of the shift closes a call whose holder is with the patient', async () => {
    await changeStatus('with_patient');
    await scenario.server.sendRequest(holder.caller, 'setShift', { onShift: false });
    expect(await readCall()).toMatchObject({ status: 'resolved', statusActorId: null });
    expect(await scenario.listLogActions()).toContain('call_auto_closed');
  });

  test('the end of the shift and the release are one commit', async () => {
    await scenario.server.sendRequest(holder.caller, 'setShift', { onShift: false });
    const { staff, calls } = scenario.hospital.collections;
    const snapshots = await Promise.all([staff.doc(holder.id).get(), calls.doc(callId).get()]);
    expect(snapshots[1].updateTime).toEqual(snapshots[0].updateTime);
  });

  test.each([
    ['another department keeps the call', 'accepted', true],
    ["the call's department returns it to the pool", 'received', false],
  ])('leaving %s', async (_name, expectedStatus, staysInDepartment) => {
    const { hospital, server } = scenario;
    const [admin, surgery] = await Promise.all([hospital.addAdmin(), hospital.addDepartment()]);
    const departmentIds = [hospital.department.id, surgery.id];
    await hospital.collections.staff.doc(holder.id).update({ departmentIds });
    await server.sendRequest(admin.caller, 'updateStaff', {
      staffId: holder.id,
      displayName: 'holder',
      roleIds: ['nurse'],
      departmentIds: [staysInDepartment ? hospital.department.id : surgery.id],
    });
    expect((await readCall()).status).toBe(expectedStatus);
  });
});
