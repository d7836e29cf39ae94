import { randomUUID } from 'node:crypto';
import { groupCalls } from '../../domain/calls/callCards';
import { isCallOpen } from '../../domain/calls/status';
import { buildTimeline } from '../../domain/calls/timeline';
import { readQuery } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import { getOutcome } from '../support/outcomes';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let clerk: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [clerk, nurse] = await Promise.all([
    scenario.addStaff('clerk', { roleIds: ['other'] }),
    scenario.addStaff('nurse'),
  ]);
});

function buildInput(overrides = {}) {
  return {
    idempotencyKey: randomUUID(),
    roomId: scenario.hospital.room.id,
    type: 'regular' as const,
    reasonKey: 'toilet' as const,
    isInRoom: false,
    ...overrides,
  };
}

function enterCall(staff: TestStaff, overrides = {}) {
  return scenario.server.sendRequest(staff.caller, 'enterCall', buildInput(overrides));
}

const readCalls = () => readQuery(scenario.hospital.collections.calls);
const readCards = async () => groupCalls((await readCalls()).filter(isCallOpen));

test.each(['regular', 'emergency'] as const)(
  'an entered %s call rings the same people as a patient’s',
  async (type) => {
    await scenario.cancelOwnCall(await scenario.createCall(type));
    const [patientCallAlert] = scenario.takeAlerts();
    await enterCall(clerk, { type });
    expect(scenario.takeAlerts()).toEqual([patientCallAlert]);
  },
);

test('the timeline starts with who entered the call', async () => {
  await enterCall(clerk);
  const timelines = (await readCalls()).map(buildTimeline);
  expect(timelines).toMatchObject([[{ kind: 'entered', staffName: 'clerk' }, { kind: 'alerted' }]]);
});

test('the log names who entered the call', async () => {
  await enterCall(clerk);
  const entries = await scenario.hospital.readLogEntries();
  expect(entries.filter(({ action }) => action === 'call_entered')).toMatchObject([
    { actorId: clerk.id },
  ]);
});

test('entering a call does not count as declining it', async () => {
  await enterCall(nurse);
  expect(await readCalls()).toMatchObject([{ ringingStaffIds: [nurse.id], escalationStep: 0 }]);
});

test('a retry enters the call once', async () => {
  const idempotencyKey = randomUUID();
  await Promise.all([enterCall(clerk, { idempotencyKey }), enterCall(clerk, { idempotencyKey })]);
  expect(await readCalls()).toMatchObject([{ requestCount: 1 }]);
});

test('an entry joins the bed’s open call', async () => {
  await scenario.createCall();
  await enterCall(clerk);
  expect(await readCards()).toMatchObject([
    { requestCount: 2, calls: [{ enteredBy: null }, { enteredBy: { id: clerk.id } }] },
  ]);
});

test('an entry and a patient’s call at the same moment make one card', async () => {
  await Promise.all([scenario.createCall(), enterCall(clerk)]);
  expect(await readCards()).toHaveLength(1);
});

test('entries do not use up the patient’s limit', async () => {
  for (let count = 0; count < 4; count += 1) await enterCall(clerk);
  expect(await getOutcome(scenario.createCall())).toBe('ok');
});

test('staff of another department cannot enter a call', async () => {
  const { id } = await scenario.hospital.addDepartment({ name: 'Surgery' });
  const outsider = await scenario.addStaff('outsider', { departmentIds: [id] });
  expect(await getOutcome(enterCall(outsider))).toBe('forbidden');
});

test('a shared post needs a PIN', async () => {
  const post = await scenario.hospital.addSharedPost();
  expect(
    await getOutcome(scenario.server.sendRequest(post.caller, 'enterCall', buildInput())),
  ).toBe('pin_required');
});

describe('from the room', () => {
  test('the call belongs to whoever entered it, and rings nobody', async () => {
    await enterCall(clerk, { isInRoom: true });
    expect(await readCalls()).toMatchObject([
      { status: 'with_patient', holderStaffId: clerk.id, enteredBy: { isInRoom: true } },
    ]);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('an entry answers the bed’s waiting call', async () => {
    await scenario.createCall();
    await enterCall(clerk, { isInRoom: true });
    expect(await readCards()).toMatchObject([{ status: 'with_patient', holderStaffId: clerk.id }]);
  });

  test('an entry leaves the call with the colleague who is on the way', async () => {
    await scenario.acceptCall(nurse, await scenario.createCall());
    await enterCall(clerk, { isInRoom: true });
    expect(await readCards()).toMatchObject([{ status: 'accepted', holderStaffId: nurse.id }]);
  });

  test('an emergency is refused, because it would ring nobody', async () => {
    expect(await getOutcome(enterCall(nurse, { type: 'emergency', isInRoom: true }))).toBe(
      'invalid_request',
    );
  });
});
