import { buildDepartment, buildStaff } from '../../test/support/documents';
import { createChainSteps, type StepSettings } from '../model/chain';
import { isDepartmentCovered, isDepartmentStaffed } from './coverage';

const DEFAULT_SETTINGS = { chainSteps: [], roles: [] };
const ASSISTANT = buildStaff({ roleIds: ['other'] });
const ASSISTANT_CHAIN: StepSettings[] = [
  { afterSeconds: 0, targets: ['role:other'], loud: false, repeatEverySeconds: null },
];

test('a member who is on shift elsewhere does not staff the department', () => {
  const member = buildStaff({ departmentIds: ['ward', 'surgery'], shiftDepartmentIds: ['ward'] });
  expect(isDepartmentStaffed('surgery', [member])).toBe(false);
});

test('a nurse covers the default chains', () => {
  expect(isDepartmentCovered(buildDepartment(), [buildStaff()], DEFAULT_SETTINGS)).toBe(true);
});

test('a role that no step targets covers nothing', () => {
  expect(isDepartmentCovered(buildDepartment(), [ASSISTANT], DEFAULT_SETTINGS)).toBe(false);
});

test("that role covers the department once the hospital's chain targets it", () => {
  const chainSteps = createChainSteps('hospital-1', 'regular', ASSISTANT_CHAIN);
  expect(isDepartmentCovered(buildDepartment(), [ASSISTANT], { chainSteps, roles: [] })).toBe(true);
});

test("a department's own chain replaces the hospital's", () => {
  const department = buildDepartment({ chains: { regular: ASSISTANT_CHAIN, emergency: null } });
  expect(isDepartmentCovered(department, [buildStaff()], DEFAULT_SETTINGS)).toBe(false);
});
