import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-notices');

const COLLECTION_PATH = `${HOSPITAL_PATH}/departmentNotices`;
const NOTICE_PATH = `${COLLECTION_PATH}/notice`;
const READERS = ['nurse', 'colleague', 'admin'];

beforeAll(() => seedDocument(NOTICE_PATH, { departmentId: 'department-1', authorId: 'nurse' }));

test('only the department’s staff and administrators read its message', async () => {
  expect(await listAllowedUsers((database) => getDoc(doc(database, NOTICE_PATH)))).toEqual(READERS);
});

test('the same people list the department’s messages', async () => {
  const filter = where('departmentId', 'in', ['department-1']);
  expect(
    await listAllowedUsers((database) =>
      getDocs(query(collection(database, COLLECTION_PATH), filter)),
    ),
  ).toEqual(READERS);
});

test('only an administrator lists the messages of all departments', async () => {
  expect(
    await listAllowedUsers((database) => getDocs(collection(database, COLLECTION_PATH))),
  ).toEqual(['admin']);
});

test('nobody writes a message, not even its author', async () => {
  expect(await listAllowedUsers((database) => setDoc(doc(database, NOTICE_PATH), {}))).toEqual([]);
});
