import type { Staff } from '../../../domain/model/staff';
import { buildStaff } from '../../../test/support/documents';
import { getCurrentClaims } from '../firebase/auth';
import { subscribeToDocument } from '../firebase/database';
import { subscribeToMember } from './memberSubscription';

jest.mock('../firebase/auth');
jest.mock('../firebase/database');

async function isReportedAsRevoked(staff: Staff, signInVersion: number) {
  jest.mocked(subscribeToDocument).mockImplementation(({ path }, observer) => {
    if (path.endsWith(`/staff/${staff.id}`)) observer.onData(staff);
    return jest.fn();
  });
  const onData = jest.fn();
  const identity = { uid: staff.id, hospitalId: staff.hospitalId, isSharedPost: false };
  subscribeToMember({ ...identity, signInVersion }, { onData, onError: jest.fn() });
  await new Promise(setImmediate);
  return onData.mock.calls.some(([session]) => session === null);
}

test('a sign-in from before a revocation is revoked', async () => {
  expect(await isReportedAsRevoked(buildStaff({ signInVersion: 1 }), 0)).toBe(true);
});

test('a sign-in from after a revocation continues', async () => {
  expect(await isReportedAsRevoked(buildStaff({ signInVersion: 1 }), 1)).toBe(false);
});

test('a staff document without a sign-in version revokes nothing', async () => {
  expect(await isReportedAsRevoked(buildStaff(), 0)).toBe(false);
});

test.each([
  ['this device', false, 'current'],
  ['another device', true, 'other'],
])(
  'after a password change on %s, the sign-in is revoked: %s',
  async (_name, isRevoked, keptSignInId) => {
    jest.mocked(getCurrentClaims).mockResolvedValue({ signInVersion: 0, signInId: 'current' });
    const staff = buildStaff({ signInVersion: 1, keptSignInId });
    expect(await isReportedAsRevoked(staff, 0)).toBe(isRevoked);
  },
);
