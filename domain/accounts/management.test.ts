import { buildStaff } from '../../test/support/documents';
import { listManagedDepartments } from './management';

const departments = [{ id: 'cardiology' }, { id: 'surgery' }];

test.each([
  ['an administrator manages every department', 'admin', departments],
  ['a head nurse manages only her own departments', 'head_nurse', [{ id: 'surgery' }]],
  ['a nurse manages no department', 'nurse', []],
])('%s', (_title, roleId, expectedDepartments) => {
  const staff = buildStaff({ roleIds: [roleId], departmentIds: ['surgery'] });
  expect(listManagedDepartments(staff, departments)).toEqual(expectedDepartments);
});
