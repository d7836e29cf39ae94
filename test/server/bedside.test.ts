import { randomUUID } from 'node:crypto';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import type { OperationInput } from '../../domain/requests/endpoints';
import { getBedsideDevices } from '../../functions/src/bedside/deviceDocuments';
import { getBedsideGrants } from '../../functions/src/bedside/grants';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { bindBedsideDevice } from '../support/bedside';
import { decodeCustomToken } from '../support/customTokens';
import { getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let hospital: TestHospital;
let nurse: TestStaff;
let admin: TestStaff;
let device: Caller & { uid: string };

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  [nurse, admin] = await Promise.all([
    hospital.addStaff({ password: TEST_PASSWORD }),
    hospital.addAdmin(),
  ]);
  device = await bindBedsideDevice(server, nurse.caller, hospital.room);
});

function createCall(input: Partial<OperationInput<'handleCallRequest', 'createCall'>> = {}) {
  return server.sendRequest(device, 'createCall', {
    roomCode: null,
    idempotencyKey: randomUUID(),
    type: 'regular',
    reasonKey: 'water',
    text: null,
    lang: 'en',
    ...input,
  });
}

async function advanceCall(callId: string, status: 'with_patient' | 'resolved') {
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status });
}

const checkIn = (isIdle = false) => server.sendRequest(device, 'checkInBedsideDevice', { isIdle });
const readDevices = () => readQuery(getBedsideDevices(hospital.collections));

/** Whether the rules would let the device read the call. */
async function isCurrentCall(callId: string): Promise<boolean> {
  const grant = await readRequiredDocument(getBedsideGrants(hospital.collections).doc(device.uid));
  return (await hospital.readCall(callId)).patientSessionId === grant.patientSessionId;
}

describe('binding', () => {
  test('gives a token that names no member of the hospital', async () => {
    const { customToken } = await server.sendRequest(nurse.caller, 'createBedsideDevice', {
      roomCode: hospital.room.roomCode,
      platform: 'web',
    });
    expect(decodeCustomToken(customToken).claims).toEqual({ bedsideHospitalId: hospital.id });
  });

  test('adds nothing to the devices that count as boards or staff phones', async () => {
    expect((await hospital.collections.devices.doc(device.uid).get()).exists).toBe(false);
  });

  test('is refused to staff of another department', async () => {
    const { id } = await hospital.addDepartment();
    const { caller } = await hospital.addStaff({ departmentIds: [id] });
    const outcome = await getOutcome(bindBedsideDevice(server, caller, hospital.room));
    expect(outcome).toBe('not_bedside_staff');
  });

  test('is refused to an administrator of another hospital', async () => {
    const { caller } = await (await server.createHospital()).addAdmin();
    const outcome = await getOutcome(bindBedsideDevice(server, caller, hospital.room));
    expect(outcome).toBe('not_bedside_staff');
  });

  test('leaves one device at a bed, even when two are bound at once', async () => {
    await Promise.all(
      [nurse, admin].map(({ caller }) => bindBedsideDevice(server, caller, hospital.room)),
    );
    expect(await readDevices()).toHaveLength(1);
    expect(await getOutcome(checkIn())).toBe('forbidden');
  });

  test('outlasts the deactivation of the person who did it', async () => {
    await server.sendRequest(admin.caller, 'deactivateStaff', { staffId: nurse.id });
    expect(await checkIn()).toMatchObject({ roomLabel: hospital.room.label });
  });
});

describe('a call', () => {
  test('is for the bound room, and rings its nurse', async () => {
    const { callId } = await createCall();
    expect(await hospital.readCall(callId)).toMatchObject({
      roomId: hospital.room.id,
      alertedStaffIds: [nurse.id],
    });
  });

  test("is refused with another bed's code", async () => {
    const { roomCode } = await hospital.addRoom();
    expect(await getOutcome(createCall({ roomCode }))).toBe('forbidden');
  });

  test('is created once when its request is repeated', async () => {
    const idempotencyKey = randomUUID();
    const { callId } = await createCall({ idempotencyKey });
    expect(await createCall({ idempotencyKey })).toMatchObject({ callId });
    expect(await isCurrentCall(callId)).toBe(true);
  });

  test('and an emergency that overlaps it are one call', async () => {
    const [regular, emergency] = await Promise.all([
      createCall(),
      createCall({ type: 'emergency', reasonKey: null }),
    ]);
    expect(regular.callId).toBe(emergency.callId);
    expect(await isCurrentCall(emergency.callId)).toBe(true);
  });

  test('can be cancelled by the device', async () => {
    const { hospitalId, callId } = await createCall();
    await server.sendRequest(device, 'cancelOwnCall', { hospitalId, callId });
    const { status, statusActorId, patientSessionId } = await hospital.readCall(callId);
    expect([status, statusActorId]).toEqual(['cancelled', patientSessionId]);
  });

  test("counts against the room's limit, whatever its identity", async () => {
    for (let index = 0; index < 3; index += 1) {
      await advanceCall((await createCall()).callId, 'resolved');
    }
    expect(await getOutcome(createCall())).toBe('call_limit_reached');
  });

  test.each(['resolved', 'with_patient'] as const)(
    'ends the access to the previous one, which was %s',
    async (status) => {
      const { hospitalId, callId } = await createCall();
      await advanceCall(callId, status);
      await createCall();

      const input = { hospitalId, callId, messageId: null, lang: 'es' } as const;
      expect(await getOutcome(server.sendRequest(device, 'translateText', input))).toBe(
        'forbidden',
      );
    },
  );
});

describe('a check-in', () => {
  test('of an idle device ends the access to its closed call', async () => {
    const { callId } = await createCall();
    await advanceCall(callId, 'resolved');
    await checkIn(true);
    expect(await isCurrentCall(callId)).toBe(false);
  });

  test('keeps the access to a closed call that is still on screen', async () => {
    const { callId } = await createCall();
    await advanceCall(callId, 'resolved');
    await checkIn(false);
    expect(await isCurrentCall(callId)).toBe(true);
  });

  test('that a new call overtook keeps the access to that call', async () => {
    const { callId } = await createCall();
    await checkIn(true);
    expect(await isCurrentCall(callId)).toBe(true);
  });
});

describe('its room', () => {
  test('keeps the device when its code is replaced', async () => {
    await server.sendRequest(admin.caller, 'replaceRoomCode', { roomId: hospital.room.id });
    expect(await createCall()).toMatchObject({ requestCount: 1 });
  });

  test('takes the device along to another department and label', async () => {
    const { id: departmentId } = await hospital.addDepartment();
    const changes = { roomId: hospital.room.id, departmentId, label: '7' };
    await server.sendRequest(admin.caller, 'updateRoom', changes);
    expect(await readDevices()).toMatchObject([{ departmentId, roomLabel: '7' }]);
  });

  test('takes no call from the device while it is deactivated', async () => {
    const changes = { roomId: hospital.room.id, active: false };
    await server.sendRequest(admin.caller, 'updateRoom', changes);
    expect(await getOutcome(createCall())).toBe('room_not_found');
    expect(await readDevices()).toMatchObject([{ isRoomActive: false }]);
  });

  test('revokes the device when it is deleted', async () => {
    await server.sendRequest(admin.caller, 'deleteRoom', { roomId: hospital.room.id });
    expect(await getOutcome(checkIn())).toBe('forbidden');
  });

  test('revokes the device when its department is deleted', async () => {
    const departmentId = hospital.department.id;
    await server.sendRequest(admin.caller, 'deleteDepartment', { departmentId });
    expect(await readDevices()).toEqual([]);
  });
});

describe('removal', () => {
  const leaveMode = (login: string, password: string) =>
    getOutcome(server.sendRequest(device, 'leaveBedsideMode', { login, password }));

  test('by an administrator leaves the open call ringing, and refuses a new one', async () => {
    const { callId } = await createCall();
    await server.sendRequest(admin.caller, 'revokeBedsideDevice', { deviceId: device.uid });
    expect(await getOutcome(createCall({ type: 'emergency' }))).toBe('forbidden');
    expect(await hospital.readCall(callId)).toMatchObject({ status: 'sent' });
  });

  test('on the device needs the right password', async () => {
    expect(await leaveMode(nurse.login, OTHER_TEST_PASSWORD)).toBe('wrong_details');
    expect(await readDevices()).toHaveLength(1);
  });

  test('on the device is refused to staff of another department', async () => {
    const { login } = await hospital.addStaff({ departmentIds: [], password: TEST_PASSWORD });
    expect(await leaveMode(login, TEST_PASSWORD)).toBe('not_bedside_staff');
  });

  test('on the device is logged with the person who confirmed it', async () => {
    await leaveMode(nurse.login, TEST_PASSWORD);
    expect(await hospital.readLogEntries()).toContainEqual(
      expect.objectContaining({ action: 'bedside_device_removed', actorId: nurse.id }),
    );
  });
});
