import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  buildOpenCallQueries,
  buildOpenHelpRequestQueries,
} from '../../src/services/calls/openCallQueries';
import type { QuerySpec } from '../../src/services/firebase/types';
import { buildColleagueQuery } from '../../src/services/staff/colleagueQueries';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

const { listAllowedUsers } = setUpRules('demo-rules-queries');

function listQueryReaders<Model>(spec: QuerySpec<Model>) {
  const filters = (spec.where ?? []).map((filter) => where(...filter));
  return listAllowedUsers((database) =>
    getDocs(query(collection(database, spec.path), ...filters)),
  );
}

describe.each([
  ['calls', buildOpenCallQueries],
  ['help requests', buildOpenHelpRequestQueries],
])('open %s', (_name, buildQueries) => {
  const [departmentQuery, alertedQuery] = buildQueries({
    hospitalId: 'hospital-1',
    departmentIds: ['department-1'],
    staffId: 'otherDepartmentNurse',
  });

  test('of a department are listed only by its members', async () => {
    expect(await listQueryReaders(departmentQuery)).toEqual(['nurse', 'colleague', 'post']);
  });

  test('that alerted a person are listed only by that person', async () => {
    expect(await listQueryReaders(alertedQuery)).toEqual(['otherDepartmentNurse']);
  });
});

test('a shared post lists the staff of its own departments only', async () => {
  const readers = await listQueryReaders(buildColleagueQuery('hospital-1', ['department-1']));
  expect(readers).toEqual([
    'nurse',
    'colleague',
    'otherDepartmentNurse',
    'admin',
    'demotedAdmin',
    'post',
  ]);
});

test('only an administrator lists staff of every status', async () => {
  expect(await listQueryReaders({ path: `${HOSPITAL_PATH}/staff` })).toEqual(['admin']);
});
