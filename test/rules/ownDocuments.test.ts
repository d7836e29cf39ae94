import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { LANGUAGES } from '../../domain/languages';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { getDatabase, isAllowed, listAllowedUsers } = setUpRules('demo-rules-own');

function listWriters(path: string, changes: object) {
  return listAllowedUsers((database) =>
    updateDoc(doc(database, `${HOSPITAL_PATH}/${path}`), changes),
  );
}

describe('a staff document', () => {
  test.each([
    { lang: 'es' },
    { alertWhenOffShift: false },
    { offShiftPrompt: 'answered' },
    { isPinPromptDismissed: true },
    { noticesReadAt: serverTimestamp() },
  ])('takes %j from its owner only', async (changes) => {
    expect(await listWriters('staff/nurse', changes)).toEqual(['nurse']);
  });

  test.each(LANGUAGES)('takes the language %s', async (lang) => {
    expect(
      await isAllowed(
        updateDoc(doc(getDatabase('nurse'), `${HOSPITAL_PATH}/staff/nurse`), { lang }),
      ),
    ).toBe(true);
  });

  test.each([
    { roleIds: ['admin'] },
    { isAdmin: true },
    { status: 'disabled' },
    { departmentIds: ['department-2'] },
    { pushTokens: ['otherPhone'] },
    { signInVersion: 1 },
    { keptSignInId: 'older' },
    { isPinPromptDismissed: 'yes' },
    { onShift: false },
    { displayName: 'Someone else' },
    { lang: 'xx' },
    { alertWhenOffShift: 'no' },
    { offShiftPrompt: 'later' },
    { noticesReadAt: new Date(0) },
  ])('takes %j from nobody', async (changes) => {
    expect(await listWriters('staff/nurse', changes)).toEqual([]);
  });

  test('cannot be changed by a deactivated owner', async () => {
    expect(await listWriters('staff/deactivated', { lang: 'es' })).toEqual([]);
  });

  test('cannot be changed with a revoked sign-in', async () => {
    expect(await listWriters('staff/revokedNurse', { lang: 'es' })).toEqual([]);
  });

  test('cannot be approved by the applicant', async () => {
    expect(await listWriters('staff/applicant', { status: 'active' })).toEqual([]);
  });
});

describe('a personal device', () => {
  test('takes a heartbeat from its owner only', async () => {
    const heartbeat = { lastSeen: serverTimestamp(), departmentIds: ['department-1'] };
    expect(await listWriters('devices/phone', heartbeat)).toEqual(['nurse']);
  });

  test.each([
    ['a client time', { lastSeen: new Date(2100, 0) }],
    ['a board of another department', { departmentIds: ['department-2'] }],
    ['a grant of departments', { grantedDepartmentIds: ['department-1'] }],
    ['other readers', { ownerDepartmentIds: ['department-2'] }],
    ['a notification permission', { notificationsGranted: false }],
    ['shared-post status', { sharedPost: true }],
    ['another owner', { staffId: 'colleague' }],
  ])('refuses %s', async (_name, changes) => {
    expect(await listWriters('devices/phone', { lastSeen: serverTimestamp(), ...changes })).toEqual(
      [],
    );
  });
});

describe('a shared post', () => {
  test('takes a heartbeat from itself only', async () => {
    expect(await listWriters('devices/post', { lastSeen: serverTimestamp() })).toEqual(['post']);
  });

  test.each(['departmentIds', 'grantedDepartmentIds'])('cannot widen its %s', async (field) => {
    const changes = { lastSeen: serverTimestamp(), [field]: ['department-1', 'department-2'] };
    expect(await listWriters('devices/post', changes)).toEqual([]);
  });
});
