import { randomUUID } from 'node:crypto';
import { MAX_CALLS_PER_ROOM } from '../../domain/limits';
import { CallScenario } from '../support/CallScenario';
import { getOutcome } from '../support/outcomes';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let tester: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [tester, nurse] = await Promise.all([scenario.addStaff('tester'), scenario.addStaff('nurse')]);
});

async function startTest(staff = tester, idempotencyKey: string = randomUUID()): Promise<string> {
  const input = { roomCode: scenario.hospital.room.roomCode, idempotencyKey };
  return (await scenario.server.sendRequest(staff.caller, 'startCallPointTest', input)).callId;
}

async function readLastTest() {
  const { collections, room } = scenario.hospital;
  return (await collections.rooms.doc(room.id).get()).data()?.lastTest;
}

async function readStatus(callId: string) {
  return (await scenario.hospital.readCall(callId)).status;
}

async function replaceRoomCode(): Promise<void> {
  const { caller } = await scenario.hospital.addAdmin();
  const roomId = scenario.hospital.room.id;
  await scenario.server.sendRequest(caller, 'replaceRoomCode', { roomId });
}

describe('a call-point test', () => {
  test('alerts its tester once and nobody else, however long it waits', async () => {
    await startTest();
    await scenario.runJobUntilSecond(300);
    expect(scenario.takeAlerts()).toEqual(['0 s tester: regular']);
  });

  test('alerts a tester who is off shift and in no department', async () => {
    await startTest(await scenario.addStaff('technician', { onShift: false, departmentIds: [] }));
    expect(scenario.takeAlerts()).toEqual(['0 s technician: regular']);
  });

  test('is created once when its request is repeated', async () => {
    const idempotencyKey = randomUUID();
    await Promise.all([startTest(tester, idempotencyKey), startTest(tester, idempotencyKey)]);
    expect(scenario.takeAlerts()).toEqual(['0 s tester: regular']);
  });

  test("passes with the tester's acceptance, which the room stores", async () => {
    const callId = await startTest();
    await scenario.acceptCall(tester, callId);
    expect(await readStatus(callId)).toBe('resolved');
    expect(await readLastTest()).toEqual({ at: TEST_START_TIME, testerName: 'tester' });
  });

  test('leaves one log entry, also when it is accepted twice', async () => {
    const callId = await startTest();
    await scenario.acceptCall(tester, callId);
    await scenario.acceptCall(tester, callId);
    expect(await scenario.listLogActions()).toEqual(['room_tested']);
  });

  test('cannot be passed by a colleague', async () => {
    expect(await getOutcome(scenario.acceptCall(nurse, await startTest()))).toBe('forbidden');
  });

  test('cannot be sent to a colleague', async () => {
    const input = { callId: await startTest(), colleagueId: nurse.id };
    const request = scenario.server.sendRequest(tester.caller, 'offerCall', input);
    expect(await getOutcome(request)).toBe('forbidden');
  });

  test('ends without passing 120 s after it was forgotten', async () => {
    const callId = await startTest();
    await scenario.runJobAtSecond(119);
    expect(await readStatus(callId)).toBe('sent');

    await scenario.runJobAtSecond(120);

    expect(await getOutcome(scenario.acceptCall(tester, callId))).toBe('call_closed');
    expect(await readLastTest()).toBeNull();
  });

  test('ends on "Can’t go" without alerting the ward', async () => {
    const callId = await startTest();
    await scenario.declineCall(tester, callId);
    expect(await readStatus(callId)).toBe('cancelled');
    expect(scenario.takeAlerts()).toEqual(['0 s tester: regular']);
  });

  test.each([
    ['starts a break', 'startBreak', { minutes: 15 }],
    ['goes off shift', 'setShift', { onShift: false }],
  ] as const)('alerts nobody else when its tester %s', async (_action, operation, input) => {
    await startTest();
    await scenario.server.sendRequest(tester.caller, operation, input);
    expect(scenario.takeAlerts()).toEqual(['0 s tester: regular']);
  });

  test("does not count against the room's limit", async () => {
    for (let index = 0; index < MAX_CALLS_PER_ROOM; index += 1) await startTest();
    expect(await getOutcome(scenario.createCall())).toBe('ok');
  });

  test('is not joined by a real call, which alerts the ward', async () => {
    await startTest();
    scenario.takeAlerts();

    const callId = await scenario.createCall();

    expect((await scenario.hospital.readCall(callId)).groupCallIds).toEqual([callId]);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular', '0 s tester: regular']);
  });

  test("leaves the room's open call as it is", async () => {
    const callId = await scenario.createCall();
    const storedCall = await scenario.hospital.readCall(callId);

    await scenario.acceptCall(tester, await startTest());

    expect(await scenario.hospital.readCall(callId)).toEqual(storedCall);
  });

  test("is refused for another hospital's code", async () => {
    const stranger = await (await scenario.server.createHospital()).addStaff();
    expect(await getOutcome(startTest(stranger))).toBe('forbidden');
  });
});

describe('a replaced code', () => {
  test('makes the call point untested', async () => {
    await scenario.acceptCall(tester, await startTest());
    await replaceRoomCode();
    expect(await readLastTest()).toBeNull();
  });

  test('is not passed by a test of the old code', async () => {
    const callId = await startTest();
    await replaceRoomCode();
    expect(await getOutcome(scenario.acceptCall(tester, callId))).toBe('call_closed');
  });
});

describe('the list of call points', () => {
  function listCallPoints({ caller }: TestStaff) {
    const departmentId = scenario.hospital.department.id;
    return scenario.server.sendRequest(caller, 'listCallPoints', { departmentId });
  }

  test("gives a head nurse her department's active rooms with their tests and no code", async () => {
    const { id, departmentId, label } = scenario.hospital.room;
    await scenario.hospital.addRoom({ active: false });
    await scenario.acceptCall(tester, await startTest());

    const result = await listCallPoints(
      await scenario.addStaff('head', { roleIds: ['head_nurse'] }),
    );

    const lastTest = { atMs: TEST_START_TIME.getTime(), testerName: 'tester' };
    expect(result.callPoints).toEqual([{ id, departmentId, label, lastTest }]);
  });

  test('is refused to the head nurse of another department', async () => {
    const departmentIds = [(await scenario.hospital.addDepartment()).id];
    const headNurse = await scenario.addStaff('head', { roleIds: ['head_nurse'], departmentIds });
    expect(await getOutcome(listCallPoints(headNurse))).toBe('forbidden');
  });
});

describe('"I’m here"', () => {
  function arriveAtCall({ caller }: TestStaff, callId: string) {
    return scenario.server.sendRequest(caller, 'arriveAtCall', { callId });
  }

  test('accepts a waiting call and records the arrival', async () => {
    const callId = await scenario.createCall();
    await arriveAtCall(nurse, callId);
    expect(await scenario.hospital.readCall(callId)).toMatchObject({
      status: 'with_patient',
      holderStaffId: nurse.id,
      acceptedAt: TEST_START_TIME,
      arrivedAt: TEST_START_TIME,
    });
  });

  test('changes nothing when it is repeated', async () => {
    const callId = await scenario.createCall();
    await arriveAtCall(nurse, callId);
    const storedCall = await scenario.hospital.readCall(callId);
    scenario.skipToSecond(5);

    await arriveAtCall(nurse, callId);

    expect(await scenario.hospital.readCall(callId)).toEqual(storedCall);
  });

  test('takes the call from a colleague on the way, who is told', async () => {
    const callId = await scenario.createCall();
    await scenario.acceptCall(tester, callId);
    scenario.takeAlerts();

    await arriveAtCall(nurse, callId);

    expect((await scenario.hospital.readCall(callId)).holderStaffId).toBe(nurse.id);
    expect(scenario.takeAlerts()).toEqual(['0 s tester: taken_over']);
  });

  test('is refused while a colleague is with the patient', async () => {
    const callId = await scenario.createCall();
    await arriveAtCall(tester, callId);
    expect(await getOutcome(arriveAtCall(nurse, callId))).toBe('already_accepted');
  });
});
