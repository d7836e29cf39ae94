import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildBedsideDevice, buildCall, buildHelpRequest } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-access');

const STAFF = ['nurse', 'colleague', 'otherDepartmentNurse', 'admin', 'demotedAdmin'];
const MEMBERS = [...STAFF, 'post', 'otherDepartmentPost'];
const DEPARTMENT_MEMBERS = ['nurse', 'colleague', 'post'];
const CALL_READERS = ['patient', ...DEPARTMENT_MEMBERS];

const READERS: Record<string, string[]> = {
  [HOSPITAL_PATH]: MEMBERS,
  [`${HOSPITAL_PATH}/departments/item`]: MEMBERS,
  [`${HOSPITAL_PATH}/roles/item`]: MEMBERS,
  [`${HOSPITAL_PATH}/devices/phone`]: [...DEPARTMENT_MEMBERS, 'admin'],
  [`${HOSPITAL_PATH}/devices/post`]: [...DEPARTMENT_MEMBERS, 'admin'],
  [`${HOSPITAL_PATH}/postGrants/post`]: [],
  [`${HOSPITAL_PATH}/bedsideDevices/bedside`]: [...DEPARTMENT_MEMBERS, 'admin'],
  [`${HOSPITAL_PATH}/bedsideGrants/bedside`]: [],
  [`${HOSPITAL_PATH}/devices/phone/alerts/item`]: ['nurse'],
  [`${HOSPITAL_PATH}/shifts/item`]: STAFF,
  [`${HOSPITAL_PATH}/scheduleDays/item`]: STAFF,
  [`${HOSPITAL_PATH}/rosterCodes/item`]: ['admin'],
  [`${HOSPITAL_PATH}/notices/item`]: STAFF,
  [`${HOSPITAL_PATH}/staff/nurse`]: [...STAFF, 'post'],
  [`${HOSPITAL_PATH}/staff/applicant`]: ['admin', 'applicant'],
  [`${HOSPITAL_PATH}/staff/deactivated`]: ['admin', 'deactivated'],
  [`${HOSPITAL_PATH}/rooms/item`]: ['admin'],
  [`${HOSPITAL_PATH}/chainSteps/item`]: MEMBERS,
  [`${HOSPITAL_PATH}/invites/item`]: ['admin'],
  [`${HOSPITAL_PATH}/logEntries/item`]: ['admin'],
  [`${HOSPITAL_PATH}/helpRequests/help`]: DEPARTMENT_MEMBERS,
  [`${HOSPITAL_PATH}/calls/call`]: [...CALL_READERS, 'admin'],
  [`${HOSPITAL_PATH}/calls/call/messages/item`]: CALL_READERS,
  [`${HOSPITAL_PATH}/calls/call/voiceFiles/item`]: CALL_READERS,
  [`${HOSPITAL_PATH}/credentials/item`]: [],
  [`${HOSPITAL_PATH}/slips/item`]: [],
  'hospitalCodes/item': [],
  'roomCodes/item': [],
  'rateLimits/item': [],
  'system/escalationJob': [...MEMBERS, 'otherHospitalAdmin'],
  'releaseNotices/item': [...STAFF, 'otherHospitalAdmin'],
};

const PATHS = Object.keys(READERS);

beforeAll(async () => {
  const placeholderPaths = PATHS.filter((path) => /\/(item|hospital-1|escalationJob)$/.test(path));
  for (const path of placeholderPaths) await seedDocument(path, { id: 'item' });
  await seedDocument(`${HOSPITAL_PATH}/calls/call`, buildCall({ patientSessionId: 'patient' }));
  await seedDocument(`${HOSPITAL_PATH}/bedsideDevices/bedside`, buildBedsideDevice());
  await seedDocument(`${HOSPITAL_PATH}/helpRequests/help`, buildHelpRequest());
});

test.each(Object.entries(READERS))(
  'only the listed users read %s',
  async (path, expectedReaders) => {
    const readers = await listAllowedUsers((database) => getDoc(doc(database, path)));
    expect(readers.sort()).toEqual([...expectedReaders].sort());
  },
);

test.each(PATHS)('nobody creates a document beside %s', async (path) => {
  expect(
    await listAllowedUsers((database) => setDoc(doc(database, `${path}-new`), { id: 'new' })),
  ).toEqual([]);
});

test.each(PATHS)('nobody adds a field to %s', async (path) => {
  expect(
    await listAllowedUsers((database) => updateDoc(doc(database, path), { paidPlan: true })),
  ).toEqual([]);
});

test.each(PATHS)('nobody deletes %s', async (path) => {
  expect(await listAllowedUsers((database) => deleteDoc(doc(database, path)))).toEqual([]);
});

test.each(['hospitals', 'roomCodes', 'hospitalCodes', `${HOSPITAL_PATH}/calls`])(
  'nobody lists all of %s',
  async (path) => {
    expect(await listAllowedUsers((database) => getDocs(collection(database, path)))).toEqual([]);
  },
);

test.each(['calls', 'staff', 'messages', 'alerts'])(
  'nobody queries %s across hospitals',
  async (name) => {
    expect(await listAllowedUsers((database) => getDocs(collectionGroup(database, name)))).toEqual(
      [],
    );
  },
);

test('the connection probe needs a sign-in', async () => {
  const readers = await listAllowedUsers((database) =>
    getDoc(doc(database, 'system/connectionProbe')),
  );
  expect(readers).toContain('patient');
  expect(readers).not.toContain('signedOut');
});

test('an alert gives staff of another department access to the call', async () => {
  const path = `${HOSPITAL_PATH}/calls/escalated`;
  await seedDocument(path, buildCall({ alertedStaffIds: ['otherDepartmentNurse', 'deactivated'] }));
  expect(await listAllowedUsers((database) => getDoc(doc(database, path)))).toEqual([
    'nurse',
    'colleague',
    'otherDepartmentNurse',
    'admin',
    'post',
  ]);
});

test.each(['revokedPost', 'revokedAdmin'])('%s can see that its device is gone', async (user) => {
  const readers = await listAllowedUsers((database) =>
    getDoc(doc(database, `${HOSPITAL_PATH}/devices/revokedPost`)),
  );
  expect(readers).toContain(user);
});

test('a revoked sign-in can read its own staff document, which says that it is revoked', async () => {
  const readers = await listAllowedUsers((database) =>
    getDoc(doc(database, `${HOSPITAL_PATH}/staff/revokedAdmin`)),
  );
  expect(readers).toContain('revokedAdmin');
});
