import { omit } from 'es-toolkit';
import * as v from 'valibot';
import { buildDevice } from '../../test/support/documents';
import { deviceSchema } from './device';

it.each([
  ['shared post', true, ['department-1']],
  ['personal device', false, []],
])('a %s of data format 1 gets its grant by default', (_title, sharedPost, expectedIds) => {
  const device = buildDevice({ sharedPost, departmentIds: ['department-1'] });
  const storedDevice = omit(device, ['grantedDepartmentIds']);
  expect(v.parse(deviceSchema, storedDevice).grantedDepartmentIds).toEqual(expectedIds);
});
