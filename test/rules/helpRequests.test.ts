import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { buildHelpRequest } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-help');

const REQUEST_PATH = `${HOSPITAL_PATH}/helpRequests/help`;
const SENDER_PATH = `${HOSPITAL_PATH}/helpSenders/nurse`;

test.each([
  ['responders', [{ staffId: 'colleague', name: 'Colleague', roleIds: ['doctor'] }]],
  ['declinedStaffIds', ['colleague']],
  ['level', 'critical_all'],
  ['status', 'answered'],
  ['roomLabel', '505 A'],
  ['fromStaffId', 'colleague'],
  ['sharedPostId', 'otherDepartmentPost'],
  ['ringingEndsAt', new Date()],
  ['alertCount', 7],
])('nobody writes %s of a help request, not even its sender', async (field, value) => {
  await seedDocument(
    REQUEST_PATH,
    buildHelpRequest({ fromStaffId: 'nurse', sharedPostId: 'post' }),
  );
  expect(
    await listAllowedUsers((database) =>
      updateDoc(doc(database, REQUEST_PATH), { [field]: value }),
    ),
  ).toEqual([]);
});

test('only the alerted staff read a request without a department', async () => {
  const alertedStaffIds = ['otherDepartmentNurse'];
  await seedDocument(REQUEST_PATH, buildHelpRequest({ departmentId: null, alertedStaffIds }));
  expect(await listAllowedUsers((database) => getDoc(doc(database, REQUEST_PATH)))).toEqual(
    alertedStaffIds,
  );
});

test("nobody reads or writes a sender's idempotency keys", async () => {
  await seedDocument(SENDER_PATH, { id: 'nurse', recentRequests: [] });
  expect(await listAllowedUsers((database) => getDoc(doc(database, SENDER_PATH)))).toEqual([]);
  expect(await listAllowedUsers((database) => setDoc(doc(database, SENDER_PATH), {}))).toEqual([]);
});
