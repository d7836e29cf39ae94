import { range } from 'es-toolkit';
import { MAX_DEVICES_PER_MEMBER } from '../../functions/src/alerts/devices';
import {
  createFirestorePushSender,
  getDeviceAlerts,
} from '../../functions/src/alerts/firestorePushSender';
import { enqueueAlert, getOutbox } from '../../functions/src/alerts/outbox';
import { readDocument, readQuery } from '../../functions/src/core/collections';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { processDueWork, runEscalationJob } from '../../functions/src/escalation/escalationJob';
import { CallScenario } from '../support/CallScenario';
import { buildAlert } from '../support/documents';
import { expectLog } from '../support/expectLog';
import type { TestStaff } from '../support/TestHospital';

const { id, hospitalId, createdAt, acknowledgedAt, ...PAYLOAD } = buildAlert();

let scenario: CallScenario;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  nurse = await scenario.addStaff('nurse');
});

async function pollAtSeconds(seconds: number[]) {
  for (const second of seconds) {
    scenario.skipToSecond(second);
    await processDueWork(scenario.server.dependencies);
  }
}

describe('outbox', () => {
  test('a delivered alert leaves the outbox', async () => {
    await scenario.createCall();
    expect(await readQuery(getOutbox(scenario.server.database))).toEqual([]);
  });

  test('a send that fails twice is delivered by the second retry', async () => {
    expectLog(/Injected failure/);
    scenario.server.pushSender.failNextSends(2);
    await scenario.createCall();
    await pollAtSeconds(range(10));
    expect(scenario.takeAlerts()).toEqual(['2 s nurse: regular']);
  });

  test('a third failure is logged, and the call keeps escalating', async () => {
    expectLog(/Injected failure/);
    scenario.server.pushSender.failNextSends(3);
    await scenario.createCall();
    await pollAtSeconds([...range(10), 90]);
    expect(await scenario.listLogActions()).toEqual([
      'call_sent',
      'alert_send_failed',
      'call_escalated',
    ]);
    expect(scenario.takeAlerts()).toEqual(['90 s nurse: regular loud']);
  });

  test('a device that always fails does not block the others', async () => {
    expectLog(/Broken device/);
    const { token } = await scenario.addStaff('broken');
    const { pushSender } = scenario.server;
    const sendAlert = pushSender.send.bind(pushSender);
    pushSender.send = (tokens, payload) =>
      tokens.includes(token)
        ? Promise.reject(new Error('Broken device'))
        : sendAlert(tokens, payload);
    await scenario.createCall();
    await pollAtSeconds([0]);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
  });

  test('a send that never settles is retried', async () => {
    expectLog(/Send .* failed.*timed out/);
    jest.spyOn(scenario.server.pushSender, 'send').mockReturnValueOnce(new Promise(jest.fn()));
    await scenario.createCall();
    await pollAtSeconds([0]);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
  });

  test('the job delivers an alert whose process died after the commit', async () => {
    const { database, dependencies } = scenario.server;
    const alert = { hospitalId: scenario.hospital.id, departmentId: null, payload: PAYLOAD };
    await runOptimisticTransaction(database, (transaction) =>
      enqueueAlert(transaction, dependencies, { ...alert, recipients: [nurse] }),
    );
    await pollAtSeconds(range(10));
    expect(scenario.takeAlerts()).toEqual(['3 s nurse: regular']);
  });

  test('the job writes its heartbeat', async () => {
    await runEscalationJob(scenario.server.dependencies, AbortSignal.timeout(2_000));
    const heartbeat = await scenario.server.database.doc('system/escalationJob').get();
    expect(heartbeat.get('lastRunAt').toDate()).toEqual(scenario.server.clock.getCurrentTime());
  });
});

describe('Firestore sender', () => {
  const sendAlert = (tokens: string[], callId: string | null = null) =>
    createFirestorePushSender(scenario.server.database, scenario.hospital.id).send(tokens, {
      ...PAYLOAD,
      callId,
    });
  const readAlerts = (token: string) =>
    readQuery(getDeviceAlerts(scenario.hospital.collections, token));
  const acknowledgeAlert = (staff: TestStaff, token: string) =>
    scenario.server.sendRequest(staff.caller, 'acknowledgeAlerts', {
      token,
      alertIds: [PAYLOAD.alertId],
    });

  test('sending again reaches the missing device and keeps an acknowledgement', async () => {
    await sendAlert([nurse.token]);
    await acknowledgeAlert(nurse, nurse.token);
    await sendAlert([nurse.token, 'second-device']);
    expect(await readAlerts(nurse.token)).toMatchObject([{ acknowledgedAt: expect.any(Date) }]);
    expect(await readAlerts('second-device')).toMatchObject([{ acknowledgedAt: null }]);
  });

  test('the first acknowledgement moves the call to received', async () => {
    const callId = await scenario.createCall();
    await sendAlert([nurse.token], callId);
    await acknowledgeAlert(nurse, nurse.token);
    expect((await scenario.hospital.readCall(callId)).status).toBe('received');
  });

  test('one request acknowledges several calls, and ignores an unknown alert', async () => {
    const callIds = [
      (await scenario.hospital.addCall()).id,
      (await scenario.hospital.addCall()).id,
    ];
    const sender = createFirestorePushSender(scenario.server.database, scenario.hospital.id);
    for (const callId of callIds) {
      await sender.send([nurse.token], { ...PAYLOAD, alertId: callId, callId });
    }
    await scenario.server.sendRequest(nurse.caller, 'acknowledgeAlerts', {
      token: nurse.token,
      alertIds: ['unknown', ...callIds],
    });
    const calls = await Promise.all(callIds.map((callId) => scenario.hospital.readCall(callId)));
    expect(calls).toMatchObject([{ status: 'received' }, { status: 'received' }]);
  });

  test("nobody can acknowledge a colleague's alert", async () => {
    await sendAlert([nurse.token]);
    await expect(
      acknowledgeAlert(await scenario.addStaff('other'), nurse.token),
    ).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('devices', () => {
  async function registerDevice(staff: TestStaff, previousToken: string | null, isGranted = true) {
    const input = { previousToken, platform: 'ios' as const, notificationsGranted: isGranted };
    return (await scenario.server.sendRequest(staff.caller, 'registerDevice', input)).token;
  }

  test('a device keeps its token across registrations', async () => {
    expect(await registerDevice(nurse, nurse.token)).toBe(nurse.token);
  });

  test("registering with a colleague's token gets a new one and leaves the colleague alone", async () => {
    const successor = await scenario.addStaff('successor', { device: 'none' });
    expect(await registerDevice(successor, nurse.token)).not.toBe(nurse.token);
    expect(await scenario.hospital.readStaff(nurse.id)).toMatchObject({
      pushTokens: [nurse.token],
      onShift: true,
    });
  });

  test("registering with a shared post's id leaves the post alone", async () => {
    const post = await scenario.hospital.addSharedPost();
    await registerDevice(nurse, post.id);
    const device = await readDocument(scenario.hospital.collections.devices.doc(post.id));
    expect(device).toMatchObject({ sharedPost: true });
  });

  test('a person keeps only their most recently seen devices', async () => {
    for (let index = 0; index <= MAX_DEVICES_PER_MEMBER; index += 1)
      await registerDevice(nurse, null);
    const { pushTokens } = await scenario.hospital.readStaff(nurse.id);
    expect(pushTokens).toHaveLength(MAX_DEVICES_PER_MEMBER);
    expect(pushTokens).toContain(nurse.token);
  });

  test('signing out of one of two online devices keeps the shift', async () => {
    const token = await registerDevice(nurse, null);
    await scenario.server.sendRequest(nurse.caller, 'unregisterDevice', { token });
    expect((await scenario.hospital.readStaff(nurse.id)).onShift).toBe(true);
  });

  test('going on shift needs a device with notification permission', async () => {
    const staff = await scenario.addStaff('denied', { device: 'none', onShift: false });
    await registerDevice(staff, null, false);
    await expect(
      scenario.server.sendRequest(staff.caller, 'setShift', { onShift: true }),
    ).rejects.toMatchObject({ code: 'notifications_required' });
  });

  test('a test alert reaches only the device that asked for it', async () => {
    await registerDevice(nurse, null);
    await scenario.server.sendRequest(nurse.caller, 'sendTestAlert', { token: nurse.token });
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: test']);
  });
});
