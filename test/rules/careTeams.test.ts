import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';
import { OPEN_STATUSES } from '../../domain/calls/status';
import { buildCall, buildDepartment, buildRoom, buildStaff } from '../support/documents';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { getDatabase, seedDocument, isAllowed, listAllowedUsers } = setUpRules('demo-rules-teams');
const bedAssignments = [{ departmentId: 'department-1', roomIds: ['room-1'], endedAt: null }];

// In this file, `colleague` and `otherDepartmentNurse` are the head nurses of their departments.
beforeAll(async () => {
  const staff = [
    buildStaff({ id: 'nurse', bedAssignments }),
    buildStaff({ id: 'colleague', roleIds: ['head_nurse'], signInVersion: 1 }),
    buildStaff({
      id: 'otherDepartmentNurse',
      roleIds: ['head_nurse'],
      departmentIds: ['department-2'],
    }),
  ];
  for (const member of staff) await seedDocument(`${HOSPITAL_PATH}/staff/${member.id}`, member);
  await seedDocument(`${HOSPITAL_PATH}/departments/department-1`, buildDepartment());
  await seedDocument(`${HOSPITAL_PATH}/rooms/room-1`, buildRoom());
});

function listDepartmentReaders(collectionName: string) {
  return listAllowedUsers((database) =>
    getDocs(
      query(
        collection(database, HOSPITAL_PATH, collectionName),
        where('departmentId', '==', 'department-1'),
      ),
    ),
  );
}

test.each([
  ['staff/nurse', { bedAssignments: [] }],
  ['staff/nurse', { breakEndsAt: new Date() }],
  ['departments/department-1', { 'chains.regular': [] }],
  ['departments/department-1', { reasonRoleIds: { water: 'other' } }],
])('nobody, not even its owner or head nurse, writes %s with %j', async (path, changes) => {
  expect(
    await listAllowedUsers((database) => updateDoc(doc(database, HOSPITAL_PATH, path), changes)),
  ).toEqual([]);
});

test("a nurse's beds are read by her department's post, and not by another's", async () => {
  const readers = await listAllowedUsers((database) =>
    getDoc(doc(database, HOSPITAL_PATH, 'staff/nurse')),
  );
  expect(readers.filter((user) => /post/i.test(user))).toEqual(['post']);
});

test.each(['nurse', 'post', 'otherDepartmentNurse'] as const)(
  '%s cannot read the code of a room, even of an assigned one',
  async (user) => {
    expect(await isAllowed(getDoc(doc(getDatabase(user), HOSPITAL_PATH, 'rooms/room-1')))).toBe(
      false,
    );
    expect(await listDepartmentReaders('rooms')).not.toContain(user);
  },
);

test("a department's history is for its head nurse and administrators, not another head nurse", async () => {
  expect(await listDepartmentReaders('callRecords')).toEqual(['colleague', 'admin']);
});

describe('an alerted person of another department', () => {
  const alertedStaffIds = ['otherDepartmentNurse'];

  test.each([
    ['with_patient', true],
    ['resolved', false],
    ['cancelled', false],
  ] as const)('reads a call that is %s: %s', async (status, isExpectedAllowed) => {
    const path = `${HOSPITAL_PATH}/calls/${status}`;
    await seedDocument(path, buildCall({ status, alertedStaffIds, text: 'My chest hurts' }));
    expect(await isAllowed(getDoc(doc(getDatabase('otherDepartmentNurse'), path)))).toBe(
      isExpectedAllowed,
    );
  });

  test.each([
    [OPEN_STATUSES, true],
    [[...OPEN_STATUSES, 'resolved'], false],
  ])('lists calls that are %j: %s', async (statuses, isExpectedAllowed) => {
    const calls = query(
      collection(getDatabase('otherDepartmentNurse'), HOSPITAL_PATH, 'calls'),
      where('alertedStaffIds', 'array-contains', 'otherDepartmentNurse'),
      where('status', 'in', statuses),
    );
    expect(await isAllowed(getDocs(calls))).toBe(isExpectedAllowed);
  });
});
