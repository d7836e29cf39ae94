import { setStatus } from '../../domain/calls/callUpdate';
import type { Call, CallStatus } from '../../domain/model/call';
import { handleCallWritten } from '../../functions/src/calls/statusLog';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  nurse = await scenario.addStaff('nurse');
  await scenario.addStaff('colleague');
});

async function createCall(type: 'regular' | 'emergency'): Promise<Call> {
  const callId = await scenario.createCall(type);
  scenario.takeAlerts();
  return scenario.hospital.readCall(callId);
}

const cancelAsNurse = ({ id: callId }: Call) =>
  scenario.server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'cancelled' });

/** At-least-once delivery can run the trigger twice for one change. */
async function runTriggerTwice(before: Call, after: Call): Promise<void> {
  await handleCallWritten(scenario.server.dependencies, before, after);
  await handleCallWritten(scenario.server.dependencies, before, after);
}

const readEntries = async (action: string) =>
  (await scenario.hospital.readLogEntries()).filter((entry) => entry.action === action);

describe("the server's own change", () => {
  test('is logged with its actor, without the trigger', async () => {
    const call = await createCall('regular');
    await scenario.acceptCall(nurse, call.id);
    expect(await readEntries('call_accepted')).toMatchObject([
      { actorName: 'nurse', targetId: call.id, targetLabel: '204 B' },
    ]);
  });

  test('tells the other alerted staff of a cancelled emergency, without the trigger', async () => {
    await cancelAsNurse(await createCall('emergency'));
    expect(scenario.takeAlerts()).toEqual(['0 s colleague: emergency_cancelled']);
  });

  test('is neither logged nor alerted again by the trigger', async () => {
    const call = await createCall('emergency');
    await cancelAsNurse(call);
    scenario.takeAlerts();
    await runTriggerTwice(call, await scenario.hospital.readCall(call.id));
    expect(await readEntries('call_cancelled')).toMatchObject([{ actorName: 'nurse' }]);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('alerts nobody of a cancelled regular call', async () => {
    await cancelAsNurse(await createCall('regular'));
    expect(scenario.takeAlerts()).toEqual([]);
  });
});

describe("a holder's direct write", () => {
  const triggerChange = (call: Call, status: CallStatus, actorId: string) =>
    runTriggerTwice(call, setStatus(call, status, actorId, scenario.server.clock.getCurrentTime()));

  test('is logged once, with its actor', async () => {
    const { id } = await createCall('regular');
    await scenario.acceptCall(nurse, id);
    await triggerChange(await scenario.hospital.readCall(id), 'coming', nurse.id);
    expect(await readEntries('call_coming')).toMatchObject([{ actorName: 'nurse', targetId: id }]);
  });
});

test("a patient's cancellation of an emergency tells the alerted staff once", async () => {
  const call = await createCall('emergency');
  await scenario.server.sendRequest(scenario.patient, 'cancelOwnCall', {
    hospitalId: call.hospitalId,
    callId: call.id,
  });
  await runTriggerTwice(call, await scenario.hospital.readCall(call.id));
  expect(scenario.takeAlerts().sort()).toEqual([
    '0 s colleague: emergency_cancelled',
    '0 s nurse: emergency_cancelled',
  ]);
});

test("a new call's entry does not contain the patient's text", async () => {
  const call = await scenario.hospital.addCall({ text: 'private words' });
  await handleCallWritten(scenario.server.dependencies, undefined, call);
  const entries = await scenario.hospital.readLogEntries();
  expect(entries).toMatchObject([{ action: 'call_sent', actorId: null }]);
  expect(JSON.stringify(entries)).not.toContain('private words');
});
