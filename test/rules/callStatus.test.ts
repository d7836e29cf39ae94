import { omit } from 'es-toolkit';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { canTransition, STATUS_TIME_FIELDS } from '../../domain/calls/status';
import { CALL_STATUSES, type Call, type CallStatus } from '../../domain/model/call';
import { buildCall } from '../support/documents';
import { HOSPITAL_PATH, setUpRules, type User } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed, listAllowedUsers } = setUpRules('demo-rules-status');
const CALL_PATH = `${HOSPITAL_PATH}/calls/call`;

function seedCall(overrides: Partial<Call>) {
  return seedDocument(
    CALL_PATH,
    buildCall({ patientSessionId: 'patient', holderStaffId: 'nurse', ...overrides }),
  );
}

function writeStatus(user: User, status: CallStatus, otherChanges: object = {}) {
  return updateDoc(doc(getDatabase(user), CALL_PATH), {
    status,
    statusActorId: user,
    statusChangedAt: serverTimestamp(),
    [STATUS_TIME_FIELDS[status]]: serverTimestamp(),
    ...otherChanges,
  });
}

const STATUS_PAIRS = CALL_STATUSES.flatMap((from) =>
  CALL_STATUSES.map((to) => [from, to] as const),
);

test.each(STATUS_PAIRS)('the rules match the transition table for %s to %s', async (from, to) => {
  const expectedWriters = canTransition('holder', from, to) ? ['nurse'] : [];
  await seedCall({ status: from });

  const writers = await listAllowedUsers(async (_database, user) => {
    await writeStatus(user, to);
    await seedCall({ status: from });
  });

  expect(writers).toEqual(expectedWriters);
});

test('a deactivated holder cannot move the call', async () => {
  await seedCall({ status: 'accepted', holderStaffId: 'deactivated' });
  expect(await isAllowed(writeStatus('deactivated', 'coming'))).toBe(false);
});

test.each([
  ['a client time for the change', { statusChangedAt: new Date() }],
  ['a client time for the status', { comingAt: new Date() }],
  ["another person's id", { statusActorId: 'colleague' }],
  ['a new holder', { holderStaffId: 'colleague' }],
  ['a changed escalation time', { nextEscalationAt: new Date() }],
  ['a changed request count', { requestCount: 5 }],
  ['a changed group', { groupCallIds: ['other-call'] }],
  ['an added reason', { addedReasons: [{ reasonKey: 'pain' }] }],
  ['a previous holder', { previousHolder: { id: 'colleague', displayName: 'Tom' } }],
  ['a decline', { declinedStaffIds: ['colleague'] }],
  ['a changed alert time', { lastFullAlertAt: new Date() }],
])('a status change with %s is refused', async (_name, changes) => {
  await seedCall({ status: 'accepted' });
  expect(await isAllowed(writeStatus('nurse', 'coming', changes))).toBe(false);
});

test('the holder resolves a call whose every request they saw', async () => {
  await seedCall({ status: 'with_patient', requestCount: 2 });
  expect(await isAllowed(writeStatus('nurse', 'resolved', { requestCount: 2 }))).toBe(true);
});

test('the holder cannot resolve a call whose newest request they did not see', async () => {
  await seedCall({ status: 'with_patient', requestCount: 2 });
  expect(await isAllowed(writeStatus('nurse', 'resolved', { requestCount: 1 }))).toBe(false);
});

test("the holder cannot move one phone's call without the rest of its group", async () => {
  await seedCall({ status: 'accepted', groupCallIds: ['call', 'second-call'] });
  expect(await isAllowed(writeStatus('nurse', 'coming'))).toBe(false);
});

describe('a call of data format 1', () => {
  function seedFormat1Call(urgentPending: boolean) {
    const call = buildCall({ status: 'with_patient', holderStaffId: 'nurse' });
    return seedDocument(CALL_PATH, {
      ...omit(call, ['groupCallIds', 'requestCount']),
      urgentPending,
    });
  }

  test('can be resolved by its holder', async () => {
    await seedFormat1Call(false);
    expect(await isAllowed(writeStatus('nurse', 'resolved', { requestCount: 1 }))).toBe(true);
  });

  test('cannot be resolved while its urgent alert is unanswered', async () => {
    await seedFormat1Call(true);
    expect(await isAllowed(writeStatus('nurse', 'resolved', { requestCount: 1 }))).toBe(false);
  });
});
