import { FieldValue } from 'firebase-admin/firestore';
import { range } from 'es-toolkit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { inviteSchema } from '../../domain/model/invite';
import {
  getCollection,
  getRootCollections,
  readDocument,
  readQuery,
} from '../../functions/src/core/collections';
import { getShiftCollection } from '../../functions/src/shifts/scheduleStore';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let hospital: TestHospital;
let admin: TestStaff;
let departmentId: string;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  departmentId = hospital.department.id;
});

const openRoom = (roomCode = '') => server.sendRequest(SIGNED_OUT_CALLER, 'getRoom', { roomCode });
const readRoom = (roomId: string) => readDocument(hospital.collections.rooms.doc(roomId));
const readRooms = () => readQuery(hospital.collections.rooms);
const deleteDepartment = () =>
  server.sendRequest(admin.caller, 'deleteDepartment', { departmentId });

describe('rooms', () => {
  test('the code of a new room opens it', async () => {
    const { roomId } = await server.sendRequest(admin.caller, 'createRoom', {
      departmentId,
      label: ' 12  A ',
    });

    expect(await openRoom((await readRoom(roomId))?.roomCode)).toMatchObject({ roomLabel: '12 A' });
  });

  test('of concurrent requests for one label, exactly one succeeds', async () => {
    const results = await Promise.allSettled(
      ['7 a', '7 A', '7  a'].map((label) =>
        server.sendRequest(admin.caller, 'createRoom', { departmentId, label }),
      ),
    );

    const outcomes = results.map((result) =>
      result.status === 'rejected' ? result.reason.code : 'created',
    );
    expect(outcomes.sort()).toEqual(['created', 'room_label_taken', 'room_label_taken']);
  });

  test('a replaced code stops working and the new one works', async () => {
    await server.sendRequest(admin.caller, 'replaceRoomCode', { roomId: hospital.room.id });

    await expect(openRoom(hospital.room.roomCode)).rejects.toMatchObject({
      code: 'room_not_found',
    });
    const newCode = (await readRoom(hospital.room.id))?.roomCode;
    expect(await openRoom(newCode)).toMatchObject({ roomLabel: hospital.room.label });
  });

  test('a deactivated room is not found', async () => {
    const { id: roomId, label, roomCode } = hospital.room;
    await server.sendRequest(admin.caller, 'updateRoom', {
      roomId,
      departmentId,
      label,
      active: false,
    });

    await expect(openRoom(roomCode)).rejects.toMatchObject({ code: 'room_not_found' });
  });

  test('an edit is logged with its old and new values', async () => {
    const { id: newDepartmentId } = await hospital.addDepartment({ name: 'Oncology' });
    await server.sendRequest(admin.caller, 'updateRoom', {
      roomId: hospital.room.id,
      departmentId: newDepartmentId,
      label: '9',
      active: true,
    });

    expect(await hospital.readLogEntries()).toMatchObject([
      {
        action: 'room_updated',
        actorId: admin.id,
        changes: [
          { field: 'label', before: '204 B', after: '9' },
          { field: 'department', before: 'Cardiology', after: 'Oncology' },
        ],
      },
    ]);
  });

  test('a room with an open call cannot be deleted', async () => {
    await hospital.addCall({ status: 'with_patient' });

    await expect(
      server.sendRequest(admin.caller, 'deleteRoom', { roomId: hospital.room.id }),
    ).rejects.toMatchObject({ code: 'has_open_calls' });
  });

  test('a room whose calls have ended is deleted with its code', async () => {
    await hospital.addCall({ status: 'resolved' });
    await server.sendRequest(admin.caller, 'deleteRoom', { roomId: hospital.room.id });

    expect(await readRooms()).toEqual([]);
    expect(await readQuery(getRootCollections(server.database).roomCodes)).toEqual([]);
  });
});

describe('importRooms', () => {
  const rows = [
    { departmentName: 'cardiology', label: '007' },
    { departmentName: 'Pédiatrie', label: '1' },
    { departmentName: 'PÉDIATRIE', label: '2' },
  ];
  const importRooms = () => server.sendRequest(admin.caller, 'importRooms', { rows });

  test('creates only the departments that are missing', async () => {
    await importRooms();

    const departments = await readQuery(hospital.collections.departments.orderBy('name'));
    expect(departments.map(({ name }) => name)).toEqual(['Cardiology', 'Pédiatrie']);
  });

  test('a second import adds nothing and keeps every code', async () => {
    expect(await importRooms()).toEqual({ createdRoomCount: 3 });
    const rooms = await readRooms();

    expect(await importRooms()).toEqual({ createdRoomCount: 0 });
    expect(await readRooms()).toEqual(rooms);
  });

  test('concurrent imports create each room once', async () => {
    await Promise.all([importRooms(), importRooms(), importRooms()]);

    expect(await readRooms()).toHaveLength(1 + rows.length);
  });

  test('refuses more than 5,000 rows', async () => {
    const tooManyRows = range(5001).map((index) => ({ departmentName: 'ICU', label: `${index}` }));

    await expect(
      server.sendRequest(admin.caller, 'importRooms', { rows: tooManyRows }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});

describe('departments', () => {
  test('a name that is in use is refused', async () => {
    await expect(
      server.sendRequest(admin.caller, 'createDepartment', {
        name: 'CARDIOLOGY',
        stationPhone: '',
      }),
    ).rejects.toMatchObject({ code: 'department_name_taken' });
  });

  test('patients see the phone number of their department', async () => {
    const input = { departmentId, name: 'Cardiology', stationPhone: '4455', active: true };
    await server.sendRequest(admin.caller, 'updateDepartment', input);

    expect(await openRoom(hospital.room.roomCode)).toMatchObject({ stationPhone: '4455' });
  });

  test.each([
    ['call', () => hospital.addCall()],
    ['help request', () => hospital.addHelpRequest()],
  ])('a department with an open %s keeps its rooms', async (_name, addOpenItem) => {
    await addOpenItem();

    await expect(deleteDepartment()).rejects.toMatchObject({ code: 'has_open_calls' });
    expect(await readRooms()).toHaveLength(1);
  });

  test('a shared post of data format 1 keeps the grant of its other department', async () => {
    const { id: otherId } = await hospital.addDepartment({ name: 'Oncology' });
    const post = await hospital.addSharedPost({ departmentIds: [departmentId, otherId] });
    const { devices } = hospital.collections;
    await devices.doc(post.id).update({ grantedDepartmentIds: FieldValue.delete() });

    await deleteDepartment();

    expect(await readQuery(devices)).toMatchObject([{ grantedDepartmentIds: [otherId] }]);
  });

  test('deletion leaves no reference in staff, shifts, invites or devices', async () => {
    const { id: otherId } = await hospital.addDepartment({ name: 'Oncology' });
    const departmentIds = [departmentId, otherId];
    const nurse = await hospital.addStaff({ departmentIds, device: 'none' });
    await hospital.addSharedPost({ departmentIds });
    await server.sendRequest(admin.caller, 'createInvite', {
      roleId: 'nurse',
      departmentIds,
      validDays: 1,
      maxUses: 1,
    });
    await server.sendRequest(admin.caller, 'saveSchedule', {
      departmentId,
      weekdays: [1],
      slots: [{ start: '07:00', end: '19:00', staffIds: [nurse.id] }],
    });

    await deleteDepartment();

    const { collections } = hospital;
    const expectedFields = { departmentIds: [otherId] };
    expect(await hospital.readStaff(nurse.id)).toMatchObject(expectedFields);
    expect(await readQuery(collections.devices)).toMatchObject([expectedFields]);
    expect(
      await readQuery(getCollection(collections.hospital, 'invites', inviteSchema)),
    ).toMatchObject([expectedFields]);
    expect(await readQuery(getShiftCollection(collections))).toEqual([]);
  });

  test('deletion removes a shared post that shows no other department', async () => {
    await hospital.addSharedPost();
    await deleteDepartment();

    expect(await readQuery(hospital.collections.devices)).toEqual([]);
  });

  test('deletion removes more rooms and codes than one transaction holds', async () => {
    const rows = range(1100).map((index) => ({ departmentName: 'Cardiology', label: `${index}` }));
    expect(await server.sendRequest(admin.caller, 'importRooms', { rows })).toEqual({
      createdRoomCount: 1100,
    });

    await deleteDepartment();

    expect(await readRooms()).toEqual([]);
    expect(await readQuery(getRootCollections(server.database).roomCodes)).toEqual([]);
  });
});
