import type { Staff } from '../../../domain/model/staff';
import { buildStaff } from '../../../test/support/documents';
import { subscribeToDocument } from '../firebase/database';
import { subscribeToMember } from './memberSubscription';

jest.mock('../firebase/database');

function isReportedAsRevoked(staff: Staff, signInVersion: number): boolean {
  jest.mocked(subscribeToDocument).mockImplementation(({ path }, observer) => {
    if (path.endsWith(`/staff/${staff.id}`)) observer.onData(staff);
    return jest.fn();
  });
  const onData = jest.fn();
  const identity = { uid: staff.id, hospitalId: staff.hospitalId, isSharedPost: false };
  subscribeToMember({ ...identity, signInVersion }, { onData, onError: jest.fn() });
  return onData.mock.calls.some(([session]) => session === null);
}

test('a sign-in from before a revocation is revoked', () => {
  expect(isReportedAsRevoked(buildStaff({ signInVersion: 1 }), 0)).toBe(true);
});

test('a sign-in from after a revocation continues', () => {
  expect(isReportedAsRevoked(buildStaff({ signInVersion: 1 }), 1)).toBe(false);
});

test('a staff document without a sign-in version revokes nothing', () => {
  expect(isReportedAsRevoked(buildStaff(), 0)).toBe(false);
});
