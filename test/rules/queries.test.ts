import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  buildOpenCallQueries,
  buildOpenHelpRequestQueries,
} from '../../src/services/calls/openCallQueries';
import {
  buildColleagueDeviceQuery,
  buildDepartmentPostQuery,
  buildDeviceQuery,
} from '../../src/services/device/devices';
import { buildColleagueQuery } from '../../src/services/staff/staff';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

// The services beside these queries import a native module.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const { listAllowedUsers } = setUpRules('demo-rules-queries');

interface FilteredQuery {
  path: string;
  where?: Parameters<typeof where>[];
}

function listQueryReaders(spec: FilteredQuery) {
  const filters = (spec.where ?? []).map((filter) => where(...filter));
  return listAllowedUsers((database) =>
    getDocs(query(collection(database, spec.path), ...filters)),
  );
}

describe.each([
  ['calls', buildOpenCallQueries],
  ['help requests', buildOpenHelpRequestQueries],
])('open %s', (_name, buildQueries) => {
  function listReadersByQuery(departmentIds: string[], staffId: string | null) {
    const queries = buildQueries({ hospitalId: 'hospital-1', departmentIds, staffId });
    return Promise.all(queries.map(listQueryReaders));
  }

  test('of a department are listed only by its members', async () => {
    expect(await listReadersByQuery(['department-1'], null)).toEqual([
      ['nurse', 'colleague', 'post'],
    ]);
  });

  test('that alerted a person are listed only by that person', async () => {
    expect(await listReadersByQuery([], 'otherDepartmentNurse')).toEqual([
      ['otherDepartmentNurse'],
    ]);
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

test('the devices of a department are listed only by its members and administrators', async () => {
  const spec = buildColleagueDeviceQuery('hospital-1', ['department-1']);
  expect(spec && (await listQueryReaders(spec))).toEqual(['nurse', 'colleague', 'admin', 'post']);
});

test('only an administrator lists all devices', async () => {
  expect(await listQueryReaders(buildDeviceQuery('hospital-1'))).toEqual(['admin']);
});

test("a department's shared posts are listed only by its staff and administrators", async () => {
  const spec = buildDepartmentPostQuery('hospital-1', ['department-1']);
  expect(await listQueryReaders(spec)).toEqual(['nurse', 'colleague', 'admin']);
});
