import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { buildCall, buildStaff } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-reports');

const DOCUMENT_PATHS = [
  'callRecords/item',
  'periodTotals/item',
  'totalsGaps/item',
  'totalsStatus/current',
].map((path) => `${HOSPITAL_PATH}/${path}`);

// Here `colleague` is the head nurse of department-1, and `otherDepartmentNurse` of department-2.
beforeAll(async () => {
  const roleIds = ['head_nurse'];
  const headNurses = [
    buildStaff({ id: 'colleague', roleIds }),
    buildStaff({ id: 'otherDepartmentNurse', roleIds, departmentIds: ['department-2'] }),
  ];
  for (const staff of headNurses) await seedDocument(`${HOSPITAL_PATH}/staff/${staff.id}`, staff);
  for (const path of DOCUMENT_PATHS) await seedDocument(path, { departmentId: 'department-1' });
  await seedDocument(`${HOSPITAL_PATH}/calls/closed`, buildCall({ status: 'resolved' }));
});

function listQueryReaders(name: string, ...filters: QueryConstraint[]) {
  return listAllowedUsers((database) =>
    getDocs(query(collection(database, `${HOSPITAL_PATH}/${name}`), ...filters)),
  );
}

function listDocumentReaders(path: string) {
  return listAllowedUsers((database) => getDoc(doc(database, `${HOSPITAL_PATH}/${path}`)));
}

test.each(['callRecords', 'periodTotals'])(
  'only its head nurse and administrators list the %s of a department',
  async (name) => {
    const readers = await listQueryReaders(name, where('departmentId', '==', 'department-1'));
    expect(readers).toEqual(['colleague', 'admin']);
  },
);

test('a head nurse can sort her department’s calls of a range by their wait', async () => {
  const readers = await listQueryReaders(
    'callRecords',
    where('calledAt', '>=', new Date(0)),
    where('departmentId', '==', 'department-1'),
    orderBy('arriveSeconds', 'desc'),
    orderBy('calledAt', 'desc'),
  );
  expect(readers).toEqual(['colleague', 'admin']);
});

test('only administrators list the history of all departments', async () => {
  expect(await listQueryReaders('callRecords')).toEqual(['admin']);
});

test('only administrators list the totals of the hospital', async () => {
  const filters = [where('departmentId', '==', null), where('period', 'in', ['2026-03'])];
  expect(await listQueryReaders('periodTotals', ...filters)).toEqual(['admin']);
});

test('only the hospital’s staff list the gaps in its totals', async () => {
  expect(await listQueryReaders('totalsGaps', where('lastDay', '>=', '2026-03-01'))).toEqual([
    'nurse',
    'colleague',
    'otherDepartmentNurse',
    'admin',
    'demotedAdmin',
  ]);
});

test('the head nurse of another department cannot open a call', async () => {
  expect(await listDocumentReaders('calls/closed')).toEqual([
    'nurse',
    'colleague',
    'admin',
    'post',
  ]);
});

test('only the hospital’s staff learn that a call is purged', async () => {
  expect(await listDocumentReaders('calls/purged')).toEqual([
    'nurse',
    'colleague',
    'otherDepartmentNurse',
    'admin',
    'demotedAdmin',
  ]);
});

test.each(DOCUMENT_PATHS)('nobody writes %s', async (path) => {
  const writers = await Promise.all([
    listAllowedUsers((database) => setDoc(doc(database, `${path}-new`), { id: 'new' })),
    listAllowedUsers((database) => updateDoc(doc(database, path), { totalsJson: '{}' })),
    listAllowedUsers((database) => deleteDoc(doc(database, path))),
  ]);
  expect(writers.flat()).toEqual([]);
});

test('the holder cannot keep a call out of the totals', async () => {
  const path = `${HOSPITAL_PATH}/calls/held`;
  await seedDocument(path, buildCall({ status: 'accepted', holderStaffId: 'nurse' }));
  expect(
    await listAllowedUsers((database) => updateDoc(doc(database, path), { isCounted: true })),
  ).toEqual([]);
});
