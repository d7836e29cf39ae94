import { buildCall, buildStaff } from '../../test/support/documents';
import { callSchema } from './call';
import { parseDocument } from './document';
import { staffSchema } from './staff';

test('a Timestamp becomes a Date', () => {
  const staff = buildStaff();
  const data = { ...staff, createdAt: { toDate: () => staff.createdAt } };
  expect(parseDocument(staffSchema, data, 'staff/1')).toEqual(staff);
});

test('a staff document without signInVersion has version 0', () => {
  const { signInVersion, ...data } = buildStaff({ signInVersion: 3 });
  expect(parseDocument(staffSchema, data, 'staff/1').signInVersion).toBe(0);
});

test('a field of a later release is omitted', () => {
  const call = buildCall();
  expect(parseDocument(callSchema, { ...call, futureField: 1 }, 'calls/1')).toEqual(call);
});

test('the error names the document and the field, but not the value', () => {
  const data = { ...buildCall(), reasonKey: 'My chest hurts' };
  expect(() => parseDocument(callSchema, data, 'calls/1')).toThrow(
    new Error('Document calls/1 has invalid fields: reasonKey (picklist)'),
  );
});
