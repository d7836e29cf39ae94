import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildStaff } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { seedDocument, listAllowedUsers } = setUpRules('demo-rules-schedules');

const DAY_PATH = `${HOSPITAL_PATH}/scheduleDays/department-1_2027-02-01`;
const CODES_PATH = `${HOSPITAL_PATH}/rosterCodes/department-1`;

// Here `colleague` is the head nurse of department-1, and `otherDepartmentNurse` of department-2.
beforeAll(async () => {
  const departmentIdsByUser = {
    colleague: ['department-1'],
    otherDepartmentNurse: ['department-2'],
  };
  for (const [id, departmentIds] of Object.entries(departmentIdsByUser)) {
    const headNurse = buildStaff({ id, departmentIds, roleIds: ['head_nurse'] });
    await seedDocument(`${HOSPITAL_PATH}/staff/${id}`, headNurse);
  }
  await seedDocument(DAY_PATH, { departmentId: 'department-1', day: '2027-02-01', slots: [] });
  await seedDocument(CODES_PATH, { codes: [] });
});

test('the hospital’s staff list dated shifts, and no shared post or patient does', async () => {
  const readers = await listAllowedUsers((database) =>
    getDocs(
      query(
        collection(database, `${HOSPITAL_PATH}/scheduleDays`),
        where('departmentId', 'in', ['department-1']),
        where('day', '>=', '2027-02-01'),
      ),
    ),
  );
  expect(readers).toEqual(['nurse', 'colleague', 'otherDepartmentNurse', 'admin', 'demotedAdmin']);
});

test('only its head nurse and administrators read the roster codes of a department', async () => {
  const readers = await listAllowedUsers((database) => getDoc(doc(database, CODES_PATH)));
  expect(readers).toEqual(['colleague', 'admin']);
});

test.each([DAY_PATH, CODES_PATH])('not even a head nurse writes or deletes %s', async (path) => {
  expect(await listAllowedUsers((database) => setDoc(doc(database, path), {}))).toEqual([]);
  expect(await listAllowedUsers((database) => deleteDoc(doc(database, path)))).toEqual([]);
});

test.each(['shiftDepartmentIds', 'shiftSwitchedAt', 'scheduleDueAt', 'scheduleChangedAt'])(
  'nobody writes the %s of a nurse',
  async (field) => {
    const writers = await listAllowedUsers((database) =>
      updateDoc(doc(database, `${HOSPITAL_PATH}/staff/nurse`), { [field]: new Date() }),
    );
    expect(writers).toEqual([]);
  },
);
