import { range } from 'es-toolkit';
import { createPatientCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import type { ChainType } from '../../domain/model/chain';
import { readQuery } from '../../functions/src/core/collections';
import { CallScenario } from '../support/CallScenario';
import { decodeCustomToken } from '../support/customTokens';
import type { TestStaff } from '../support/TestHospital';

let scenario: CallScenario;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  nurse = await scenario.addStaff('nurse');
});

const readCalls = () => readQuery(scenario.hospital.collections.calls);
const getRoom = (roomCode: string) =>
  scenario.server.sendRequest(SIGNED_OUT_CALLER, 'getRoom', { roomCode });
const sendCall = (input: ReturnType<CallScenario['buildCallInput']>, patient = scenario.patient) =>
  scenario.server.sendRequest(patient, 'createCall', input);

async function exhaustRoomLimit(type: ChainType) {
  for (let index = 0; index < 3; index += 1) await scenario.createCall(type, createPatientCaller());
}

describe('room codes', () => {
  test('a code typed in lower case with spaces finds its room', async () => {
    const typedCode = scenario.hospital.room.roomCode.toLowerCase().replace(/^.{5}/, '$& ');
    expect(await getRoom(typedCode)).toMatchObject({ roomLabel: '204 B' });
  });

  test("a department's phone number replaces the hospital's", async () => {
    const department = await scenario.hospital.addDepartment({ stationPhone: '4711' });
    const room = await scenario.hospital.addRoom({ departmentId: department.id });
    expect(await getRoom(room.roomCode)).toMatchObject({ stationPhone: '4711' });
  });

  test.each(['', '../rooms/x', 'ZZZZZZZZZZ'])('the code "%s" is not found', async (roomCode) => {
    await expect(getRoom(roomCode)).rejects.toMatchObject({ code: 'room_not_found' });
  });

  test('an inactive room is not found', async () => {
    const { roomCode } = await scenario.hospital.addRoom({ active: false });
    await expect(sendCall({ ...scenario.buildCallInput(), roomCode })).rejects.toMatchObject({
      code: 'room_not_found',
    });
  });

  test('a room of an inactive department is not found', async () => {
    const department = await scenario.hospital.addDepartment({ active: false });
    const room = await scenario.hospital.addRoom({ departmentId: department.id });
    await expect(getRoom(room.roomCode)).rejects.toMatchObject({ code: 'room_not_found' });
  });

  test('guessing is limited, but a valid room at the same address can still call', async () => {
    for (let index = 0; index < 60; index += 1) await expect(getRoom('wrong')).rejects.toThrow();
    await expect(getRoom('wrong')).rejects.toMatchObject({ code: 'rate_limited' });
    await scenario.createCall('emergency');
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: emergency loud']);
  });

  test('a patient token carries no hospital claim', async () => {
    const { customToken } = await scenario.server.sendRequest(
      SIGNED_OUT_CALLER,
      'createPatientToken',
      { roomCode: scenario.hospital.room.roomCode },
    );
    const payload = decodeCustomToken(customToken);
    expect(payload.uid).toMatch(/^patient-/);
    expect(payload.claims).toBeUndefined();
  });
});

describe('idempotency', () => {
  test('concurrent copies of one request create one call and one alert', async () => {
    const input = scenario.buildCallInput();
    const results = await Promise.all(range(5).map(() => sendCall(input)));
    expect(new Set(results.map(({ callId }) => callId)).size).toBe(1);
    expect(scenario.takeAlerts()).toEqual(['0 s nurse: regular']);
  });

  test('concurrent requests of one session share one open call', async () => {
    await Promise.all(range(5).map(() => scenario.createCall()));
    expect(await readCalls()).toHaveLength(1);
  });

  test('a late retry does not reopen a call that has ended', async () => {
    const input = scenario.buildCallInput();
    const { hospitalId, callId } = await sendCall(input);
    await scenario.server.sendRequest(scenario.patient, 'cancelOwnCall', { hospitalId, callId });
    await sendCall(input);
    expect(await readCalls()).toMatchObject([{ status: 'cancelled' }]);
  });

  test("another session's use of the same key creates its own call", async () => {
    const input = scenario.buildCallInput();
    await sendCall(input);
    await sendCall(input, createPatientCaller());
    expect(await readCalls()).toHaveLength(2);
  });
});

describe('withdrawing a request', () => {
  const withdrawRequest = ({ roomCode, idempotencyKey }: Parameters<typeof sendCall>[0]) =>
    scenario.server.sendRequest(scenario.patient, 'withdrawCallRequest', {
      roomCode,
      idempotencyKey,
    });

  test('cancels the call that it created', async () => {
    const input = scenario.buildCallInput();
    await sendCall(input);
    await withdrawRequest(input);
    expect(await readCalls()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('blocks the request if it arrives later', async () => {
    const input = scenario.buildCallInput();
    await withdrawRequest(input);
    await expect(sendCall(input)).rejects.toMatchObject({ code: 'call_closed' });
    expect(await readCalls()).toEqual([]);
  });

  test('of unknown keys is limited', async () => {
    for (let index = 0; index < 30; index += 1) await withdrawRequest(scenario.buildCallInput());
    await expect(withdrawRequest(scenario.buildCallInput())).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test('leaves a call that an earlier request created', async () => {
    await scenario.createCall();
    const input = scenario.buildCallInput();
    await sendCall(input);
    await withdrawRequest(input);
    expect(await readCalls()).toMatchObject([{ status: 'sent' }]);
  });
});

describe('room limit', () => {
  test('of six concurrent calls from one room, three are created', async () => {
    await Promise.allSettled(
      range(6).map(() => scenario.createCall('regular', createPatientCaller())),
    );
    expect(await readCalls()).toHaveLength(3);
  });

  test('a fourth call is refused until five minutes have passed', async () => {
    await exhaustRoomLimit('regular');
    scenario.skipToSecond(299);
    await expect(scenario.createCall()).rejects.toMatchObject({ code: 'call_limit_reached' });
    scenario.skipToSecond(300);
    await scenario.createCall();
    expect(await readCalls()).toHaveLength(4);
  });

  test('regular calls never block an emergency', async () => {
    await exhaustRoomLimit('regular');
    const callId = await scenario.createCall('emergency');
    expect(await scenario.hospital.readCall(callId)).toMatchObject({ type: 'emergency' });
  });

  test('calling again while the nurse is with the patient resolves that call and creates another', async () => {
    const callId = await scenario.createCall();
    await scenario.acceptCall(nurse, callId);
    const status = 'with_patient';
    await scenario.server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status });
    const nextCallId = await scenario.createCall();
    expect((await scenario.hospital.readCall(callId)).status).toBe('resolved');
    expect((await scenario.hospital.readCall(nextCallId)).status).toBe('sent');
  });
});

describe('refusals', () => {
  test.each([
    ['an oversized text', { text: 'x'.repeat(1001) }],
    ['an unknown type', { type: 'urgent_worse' }],
    ['a key with a slash', { idempotencyKey: 'abcd/efgh' }],
    ['a room code that is no string', { roomCode: 7 }],
    ['an extra field', { status: 'accepted' }],
  ])('%s gets a typed error and writes nothing', async (_name, overrides) => {
    const input = { ...scenario.buildCallInput(), ...(overrides as object) };
    await expect(sendCall(input)).rejects.toMatchObject({ code: 'invalid_request' });
    expect(await readCalls()).toEqual([]);
  });

  test('a call needs a patient session', async () => {
    await expect(
      scenario.server.sendRequest(SIGNED_OUT_CALLER, 'createCall', scenario.buildCallInput()),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("a patient cannot cancel another patient's call", async () => {
    const input = { hospitalId: scenario.hospital.id, callId: await scenario.createCall() };
    await expect(
      scenario.server.sendRequest(createPatientCaller(), 'cancelOwnCall', input),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });

  test("a patient cannot raise an urgent alert on another patient's call", async () => {
    const callId = await scenario.createCall('regular', createPatientCaller());
    await expect(scenario.reportFeelingWorse(callId)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
