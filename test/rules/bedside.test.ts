// access.test.ts shows that a bedside device reads and writes no other kind of document.
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildBedsideDevice, buildCall } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed, listAllowedUsers } = setUpRules('demo-rules-bedside');

const DEVICE_PATH = `${HOSPITAL_PATH}/bedsideDevices/bedside`;
const CALL_SESSION_IDS = { current: 'bedside-session', previous: 'earlier', ownUid: 'bedside' };

const canRead = (path: string) =>
  isAllowed(getDoc(doc(getDatabase('bedside'), `${HOSPITAL_PATH}/${path}`)));
const canUpdate = (path: string, changes: object) =>
  isAllowed(updateDoc(doc(getDatabase('bedside'), path), changes));

beforeAll(async () => {
  for (const id of ['bedside', 'neighbor']) {
    await seedDocument(`${HOSPITAL_PATH}/bedsideDevices/${id}`, buildBedsideDevice({ id }));
  }
  for (const [id, patientSessionId] of Object.entries(CALL_SESSION_IDS)) {
    await seedDocument(`${HOSPITAL_PATH}/calls/${id}`, buildCall({ id, patientSessionId }));
  }
});

describe.each(['', '/messages/item', '/voiceFiles/item'])('calls/{id}%s', (suffix) => {
  test('is readable for the current call', async () => {
    expect(await canRead(`calls/current${suffix}`)).toBe(true);
  });

  test.each(['previous', 'ownUid'])('is not readable for the call "%s"', async (id) => {
    expect(await canRead(`calls/${id}${suffix}`)).toBe(false);
  });
});

test('a revoked device reads no call', async () => {
  const path = `${HOSPITAL_PATH}/calls/revoked`;
  await seedDocument(path, buildCall({ patientSessionId: 'revokedBedside' }));
  expect(await isAllowed(getDoc(doc(getDatabase('revokedBedside'), path)))).toBe(false);
});

test("the device cannot list its own room's calls", async () => {
  const calls = collection(getDatabase('bedside'), `${HOSPITAL_PATH}/calls`);
  expect(await isAllowed(getDocs(query(calls, where('roomId', '==', 'room-1'))))).toBe(false);
});

test('the device cannot write a call for another bed', async () => {
  const call = buildCall({ roomId: 'room-2', patientSessionId: CALL_SESSION_IDS.current });
  const reference = doc(getDatabase('bedside'), `${HOSPITAL_PATH}/calls/new`);
  expect(await isAllowed(setDoc(reference, call))).toBe(false);
});

test('the device cannot move its current call to another bed', async () => {
  expect(await canUpdate(`${HOSPITAL_PATH}/calls/current`, { roomId: 'room-2' })).toBe(false);
});

test.each([{ roomId: 'room-2' }, { patientSessionId: 'earlier' }])(
  'the device cannot change its grant to %j',
  async (changes) => {
    expect(await canUpdate(`${HOSPITAL_PATH}/bedsideGrants/bedside`, changes)).toBe(false);
  },
);

describe('the heartbeat', () => {
  const lastSeen = serverTimestamp();

  test.each([null, { percent: 15, isCharging: false }])(
    'with the battery %j is written only by its own device',
    async (battery) => {
      const writers = await listAllowedUsers((database) =>
        updateDoc(doc(database, DEVICE_PATH), { lastSeen, battery }),
      );
      expect(writers).toEqual(['bedside']);
    },
  );

  test("is refused for another bed's device", async () => {
    expect(await canUpdate(`${HOSPITAL_PATH}/bedsideDevices/neighbor`, { lastSeen })).toBe(false);
  });

  test.each([
    ['a time of its own', { lastSeen: new Date(2100, 0) }],
    ['another room', { lastSeen, roomId: 'room-2' }],
    ['a battery over 100%', { lastSeen, battery: { percent: 101, isCharging: true } }],
    ['an incomplete battery', { lastSeen, battery: { percent: 50 } }],
    ['an extra field', { lastSeen, battery: { percent: 50, isCharging: true, note: 'x' } }],
  ])('is refused with %s', async (_, changes) => {
    expect(await canUpdate(DEVICE_PATH, changes)).toBe(false);
  });
});

test("a department's devices are listed by its members and by administrators", async () => {
  const readers = await listAllowedUsers((database) =>
    getDocs(
      query(
        collection(database, `${HOSPITAL_PATH}/bedsideDevices`),
        where('departmentId', 'in', ['department-1']),
      ),
    ),
  );
  expect(readers).toEqual(['nurse', 'colleague', 'admin', 'post']);
});
