import type { ChainType } from '../../domain/model/chain';
import { getRefusedCalls } from '../../functions/src/calls/refusedCalls';
import { readQuery } from '../../functions/src/core/collections';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { CallScenario } from '../support/CallScenario';
import { TEST_START_TIME } from '../support/TestClock';

let scenario: CallScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  await Promise.all([
    scenario.addStaff('nurse'),
    scenario.addStaff('offshift', { onShift: false }),
  ]);
});

const readRefusals = () => readQuery(getRefusedCalls(scenario.hospital.collections));

async function exhaustRoomLimit(type: ChainType) {
  for (let index = 0; index < 3; index += 1) {
    await scenario.cancelOwnCall(await scenario.createCall(type));
  }
  scenario.takeAlerts();
}

function expectRefusal(type: ChainType) {
  return expect(scenario.createCall(type)).rejects.toMatchObject({ code: 'call_limit_reached' });
}

async function dismissRefusal(refusedAt: Date, type = 'regular') {
  const { caller } = await scenario.hospital.addSharedPost();
  await scenario.server.sendRequest(caller, 'dismissRefusedCall', {
    refusedCallId: `${scenario.hospital.room.id}_${type}`,
    refusedAtMs: refusedAt.getTime(),
  });
}

describe('a fourth regular call', () => {
  beforeEach(async () => {
    await exhaustRoomLimit('regular');
    await expectRefusal('regular');
  });

  test('shows on the board and rings nobody', async () => {
    expect(await readRefusals()).toMatchObject([
      { roomLabel: '204 B', type: 'regular', reasonKey: 'water', isDismissed: false },
    ]);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('is logged once, however often it is repeated', async () => {
    await expectRefusal('regular');
    const actions = await scenario.listLogActions();
    expect(actions.filter((action) => action === 'call_refused')).toHaveLength(1);
  });

  test('is dismissed at a shared post without a PIN', async () => {
    await dismissRefusal(TEST_START_TIME);
    expect(await readRefusals()).toMatchObject([{ isDismissed: true }]);
  });

  test('stays if the room was refused again before the dismissal arrived', async () => {
    scenario.skipToSecond(10);
    await expectRefusal('regular');
    await dismissRefusal(TEST_START_TIME);
    expect(await readRefusals()).toMatchObject([{ isDismissed: false }]);
  });

  test('shows again when the room is refused after a dismissal', async () => {
    await dismissRefusal(TEST_START_TIME);
    await expectRefusal('regular');
    expect(await readRefusals()).toMatchObject([{ isDismissed: false }]);
  });

  test('is purged after the retention period', async () => {
    scenario.skipToSecond(31 * 24 * 3600);
    await runPurgeJob(scenario.server.dependencies);
    expect(await readRefusals()).toEqual([]);
  });
});

test('a dismissed emergency that is refused again within five minutes shows without an alert', async () => {
  await exhaustRoomLimit('emergency');
  await expectRefusal('emergency');
  await dismissRefusal(TEST_START_TIME, 'emergency');

  await expectRefusal('emergency');

  expect(await readRefusals()).toMatchObject([{ isDismissed: false, alertId: null }]);
});

test("a refused emergency rings the department's shift once in five minutes", async () => {
  await exhaustRoomLimit('emergency');
  await expectRefusal('emergency');
  scenario.skipToSecond(299);
  await expectRefusal('emergency');
  expect(scenario.takeAlerts()).toEqual(['0 s nurse: call_refused loud']);

  scenario.skipToSecond(300);
  await exhaustRoomLimit('emergency');
  await expectRefusal('emergency');
  expect(scenario.takeAlerts()).toEqual(['300 s nurse: call_refused loud']);
});

test('a further reason over the limit is refused and shows on the board', async () => {
  const sendReason = (reasonKey: 'water' | 'pain' | 'toilet' | 'drip') =>
    scenario.server.sendRequest(scenario.patient, 'createCall', {
      ...scenario.buildCallInput(),
      reasonKey,
    });
  for (const reasonKey of ['water', 'pain', 'toilet'] as const) await sendReason(reasonKey);
  await expect(sendReason('drip')).rejects.toMatchObject({ code: 'call_limit_reached' });
  expect(await readRefusals()).toMatchObject([{ reasonKey: 'drip' }]);
});

test("an emergency during the phone's open call is never over the limit", async () => {
  await exhaustRoomLimit('emergency');
  await scenario.createCall('regular');
  await scenario.createCall('emergency');
  expect(scenario.takeAlerts()).toContain('0 s nurse: emergency loud');
});
