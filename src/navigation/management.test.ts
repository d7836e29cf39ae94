import { buildAdminSession, buildStaffSession } from '../../test/support/sessions';
import { listAdminSections } from '../components/admin/adminSections';
import type { Session } from '../services/session/sessionStore';
import { filterByAudience, getAudience, STACK_SCREENS, TAB_SCREENS } from './screens';

jest.mock('expo-camera', () => ({}));

const HEAD_NURSE = buildStaffSession({ roleIds: ['head_nurse'] });

function listRouteNames(session: Session): string[] {
  return filterByAudience([...TAB_SCREENS, ...STACK_SCREENS], getAudience(session)).map(
    ({ name }) => name,
  );
}

test.each([
  ['an administrator', buildAdminSession(), true],
  ['a head nurse', HEAD_NURSE, true],
  [
    'a head nurse without a department',
    buildStaffSession({ roleIds: ['head_nurse'], departmentIds: [] }),
    false,
  ],
  ['a nurse', buildStaffSession(), false],
])(
  'the management tab of %s exists only if she manages something',
  (_description, session, expected) => {
    expect(listRouteNames(session).includes('AdminHome')).toBe(expected);
  },
);

test('every section in a head nurse’s menu has a screen for her', () => {
  const sectionNames = listAdminSections(HEAD_NURSE.staff).map(({ name }) => name);
  expect(listRouteNames(HEAD_NURSE)).toEqual(expect.arrayContaining(sectionNames));
});

test.each(['AdminStaff', 'AdminRoles', 'AdminDepartments', 'AdminHospital'])(
  'a head nurse cannot open %s',
  (name) => {
    expect(listRouteNames(HEAD_NURSE)).not.toContain(name);
  },
);
