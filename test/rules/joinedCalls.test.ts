import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { buildMessage } from '../support/chat/messages';
import { buildCall, buildRefusedCall } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-joined');
const CALLS_PATH = `${HOSPITAL_PATH}/calls`;
const REFUSAL_PATH = `${HOSPITAL_PATH}/refusedCalls/refusal`;
const DEPARTMENT_MEMBERS = ['nurse', 'colleague', 'post'];
/** Each call of the group has the id of its phone's session. */
const PHONES = ['patient', 'otherPatient'];

beforeAll(async () => {
  for (const id of PHONES) {
    const call = buildCall({ id, patientSessionId: id, groupCallIds: PHONES, text: 'Private' });
    await seedDocument(`${CALLS_PATH}/${id}`, call);
    await seedDocument(`${CALLS_PATH}/${id}/messages/item`, buildMessage());
    await seedDocument(`${CALLS_PATH}/${id}/voiceFiles/item`, { id: 'item' });
  }
  await seedDocument(REFUSAL_PATH, buildRefusedCall());
});

describe.each(PHONES)('of two phones at one bed, only %s and the department', (phone) => {
  test.each([
    ['text, as do administrators', '', ['admin']],
    ['message', '/messages/item', []],
    ['recording', '/voiceFiles/item', []],
  ])('read its %s', async (_name, suffix, otherReaders) => {
    const path = `${CALLS_PATH}/${phone}${suffix}`;
    const readers = await listAllowedUsers((database) => getDoc(doc(database, path)));
    expect(readers.sort()).toEqual([phone, ...DEPARTMENT_MEMBERS, ...otherReaders].sort());
  });
});

test('a phone cannot list the calls of its group', async () => {
  const filter = where('groupCallIds', 'array-contains', 'patient');
  expect(
    await listAllowedUsers((database) => getDocs(query(collection(database, CALLS_PATH), filter))),
  ).toEqual([]);
});

test('only its department reads a refused call', async () => {
  const readers = await listAllowedUsers((database) => getDoc(doc(database, REFUSAL_PATH)));
  expect(readers).toEqual(DEPARTMENT_MEMBERS);
});

test('nobody dismisses a refused call directly', async () => {
  expect(
    await listAllowedUsers((database) =>
      updateDoc(doc(database, REFUSAL_PATH), 'isDismissed', true),
    ),
  ).toEqual([]);
});
