import { buildTimeline } from '../../domain/calls/timeline';
import { CallScenario } from '../support/CallScenario';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let nurse: TestStaff;
let colleague: TestStaff;
let offShiftNurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [nurse, colleague, offShiftNurse] = await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('colleague'),
    scenario.addStaff('offshift', { onShift: false }),
  ]);
});

async function startCall(type: 'regular' | 'emergency' = 'regular'): Promise<string> {
  const callId = await scenario.createCall(type);
  scenario.takeAlerts();
  return callId;
}

function handOver(callId: string, colleagueId: string | null) {
  return scenario.server.sendRequest(nurse.caller, 'handOverCall', { callId, colleagueId });
}

describe('with a head nurse on shift', () => {
  beforeEach(() => scenario.addStaff('head', { roleIds: ['head_nurse'] }));

  test('one decline leaves the call with the colleague who is still ringing', async () => {
    await scenario.declineCall(nurse, await startCall());
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('when everyone alerted has declined, the next step with someone else starts at once', async () => {
    const callId = await startCall();
    scenario.skipToSecond(10);
    await Promise.all([
      scenario.declineCall(nurse, callId),
      scenario.declineCall(colleague, callId),
    ]);
    expect(scenario.takeAlerts()).toEqual(['10 s head: regular loud']);
  });

  test('the holder who returned the call counts as having declined', async () => {
    const callId = await startCall();
    await scenario.acceptCall(nurse, callId);
    await handOver(callId, null);
    await scenario.declineCall(colleague, callId);
    expect(scenario.takeAlerts()).toEqual(['0 s colleague: regular', '0 s head: regular loud']);
  });

  test('the timeline names who was alerted and who declined, once each', async () => {
    const callId = await startCall();
    for (const staff of [nurse, nurse, colleague]) await scenario.declineCall(staff, callId);
    expect(buildTimeline(await scenario.hospital.readCall(callId))).toMatchObject([
      { kind: 'called' },
      { kind: 'alerted', recipientIds: ['colleague', 'nurse'] },
      { kind: 'declined', staffName: 'nurse' },
      { kind: 'declined', staffName: 'colleague' },
      { kind: 'escalated', recipientIds: ['head'] },
    ]);
  });
});

test('a regular call that the whole shift declines wakes nobody, and comes back to them', async () => {
  const callId = await startCall();
  for (const staff of [nurse, colleague]) await scenario.declineCall(staff, callId);
  await scenario.runJobUntilSecond(60);
  expect(scenario.takeAlerts()).toEqual([
    '60 s colleague: regular loud',
    '60 s nurse: regular loud',
  ]);
});

test('an emergency that the whole shift declines reaches the hospital at once', async () => {
  const callId = await startCall('emergency');
  for (const staff of [nurse, colleague]) await scenario.declineCall(staff, callId);
  expect(scenario.takeAlerts()).toEqual(['0 s offshift: emergency loud']);
});

test('a person off shift who declines is not rung again, unlike one on shift', async () => {
  const callId = await startCall('emergency');
  await scenario.runJobUntilSecond(60);
  for (const staff of [nurse, offShiftNurse]) await scenario.declineCall(staff, callId);
  scenario.takeAlerts();
  await scenario.runJobUntilSecond(120);
  expect(scenario.takeAlerts()).toEqual([
    '120 s colleague: emergency loud',
    '120 s nurse: emergency loud',
  ]);
});

test('a decline of a call that no longer exists succeeds', async () => {
  await expect(scenario.declineCall(nurse, 'purged-call')).resolves.toBeUndefined();
});

describe('an emergency that was handed over', () => {
  let callId: string;

  beforeEach(async () => {
    await scenario.addStaff('third');
    callId = await startCall('emergency');
    await scenario.acceptCall(nurse, callId);
    scenario.skipToSecond(10);
    await handOver(callId, colleague.id);
    scenario.takeAlerts();
  });

  test('returns to the pool at once when the colleague declines, and the sender is told', async () => {
    await scenario.declineCall(colleague, callId);
    expect(scenario.takeAlerts()).toEqual([
      '10 s nurse: emergency loud',
      '10 s nurse: hand_over_declined',
      '10 s third: emergency loud',
    ]);
  });

  test('sends nothing more when that decline is retried', async () => {
    await scenario.declineCall(colleague, callId);
    scenario.takeAlerts();
    await scenario.declineCall(colleague, callId);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('is not declined by a late decline of the first alert', async () => {
    await scenario.declineCall(colleague, callId, TEST_START_TIME);
    expect((await scenario.hospital.readCall(callId)).holderStaffId).toBe('colleague');
  });
});
