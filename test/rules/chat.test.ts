import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildMessage } from '../support/chat/messages';
import { buildCall } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-chat');
const CALL_PATH = `${HOSPITAL_PATH}/calls/call`;
const MESSAGES_PATH = `${CALL_PATH}/messages`;

beforeAll(async () => {
  await seedDocument(CALL_PATH, buildCall({ patientSessionId: 'patient' }));
  await seedDocument(`${MESSAGES_PATH}/message`, buildMessage());
});

test('only the call’s own patient and its department list the chat', async () => {
  const readers = await listAllowedUsers((database) =>
    getDocs(query(collection(database, MESSAGES_PATH), orderBy('createdAt', 'desc'), limit(50))),
  );
  expect(readers.sort()).toEqual(['colleague', 'nurse', 'patient', 'post']);
});

test('nobody writes a message in a nurse’s name', async () => {
  const message = buildMessage({ senderKind: 'staff', staffId: 'nurse' });
  expect(
    await listAllowedUsers((database) => setDoc(doc(database, MESSAGES_PATH, message.id), message)),
  ).toEqual([]);
});

test.each([
  ['a message', `${MESSAGES_PATH}/message`, 'translations.en'],
  ['the written reason', CALL_PATH, 'textTranslations.en'],
])('nobody writes a translation of %s', async (_, path, field) => {
  expect(
    await listAllowedUsers((database) => updateDoc(doc(database, path), field, 'Forged')),
  ).toEqual([]);
});

describe.each(['messages', 'voiceFiles'])(
  '%s of a call that alerted the whole hospital',
  (name) => {
    const DEPARTMENT_READERS = ['colleague', 'nurse', 'patient', 'post'];

    test.each([
      ['accepted', [...DEPARTMENT_READERS, 'otherDepartmentNurse'].sort()],
      ['resolved', DEPARTMENT_READERS],
      ['cancelled', DEPARTMENT_READERS],
    ] as const)('at status %s are read by %j', async (status, expectedReaders) => {
      const path = `${HOSPITAL_PATH}/calls/${status}`;
      const alertedStaffIds = ['nurse', 'otherDepartmentNurse'];
      await seedDocument(path, buildCall({ status, patientSessionId: 'patient', alertedStaffIds }));
      const readers = await listAllowedUsers((database) =>
        getDoc(doc(database, path, name, 'item')),
      );
      expect(readers.sort()).toEqual(expectedReaders);
    });
  },
);
