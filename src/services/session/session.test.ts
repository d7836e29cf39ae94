import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { buildStaffSession } from '../../../test/support/sessions';
import { unregisterCurrentDevice } from '../device/deviceRegistration';
import { signOutIdentity, subscribeToUser } from '../firebase/auth';
import { subscribeToMember } from './memberSubscription';
import { signOut, startSession } from './session';
import { sessionStore, setSession } from './sessionStore';

jest.mock('../device/deviceRegistration');
jest.mock('../firebase/auth');
jest.mock('./memberSubscription');

const staffSession = buildStaffSession();
const user = {
  uid: staffSession.staff.id,
  getClaims: () => Promise.resolve({ hospitalId: 'hospital-1' }),
};
const getSession = () => sessionStore.getState().session;

async function restartApp() {
  setSession({ status: 'loading' });
  await startSession();
}

async function signIn(session = staffSession) {
  await restartApp();
  jest.mocked(subscribeToUser).mock.lastCall?.[1](user);
  await waitFor(() => expect(subscribeToMember).toHaveBeenCalled());
  const observer = jest.mocked(subscribeToMember).mock.lastCall![1];
  observer.onData(session);
  return observer;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

test('a restart without a network opens the stored session', async () => {
  await signIn();
  await restartApp();
  expect(getSession()).toEqual(staffSession);
});

test('a restart keeps the sign-in version of the stored session', async () => {
  await signIn(buildStaffSession({ signInVersion: 2 }));
  await restartApp();
  jest.mocked(subscribeToUser).mock.lastCall?.[1](user);
  await waitFor(() => expect(subscribeToMember).toHaveBeenCalledTimes(2));
  expect(jest.mocked(subscribeToMember).mock.lastCall?.[0].signInVersion).toBe(2);
});

test('a deactivation signs the device out and records why', async () => {
  const observer = await signIn();
  observer.onData(null);
  expect(getSession()).toEqual({ status: 'signedOut', wasRevoked: true });
  expect(signOutIdentity).toHaveBeenCalledWith('member');
});

test('signing out erases the stored session', async () => {
  await signIn();
  await signOut();
  await restartApp();
  expect(getSession().status).toBe('loading');
});

test('a sign-out that does not reach the server keeps the session', async () => {
  await signIn();
  jest
    .mocked(unregisterCurrentDevice)
    .mockRejectedValueOnce(new RequestError('unreachable', 'Timeout'));
  await expect(signOut()).rejects.toThrow('Timeout');
  expect(getSession().status).toBe('staff');
});

test('a first sign-in whose data never arrives becomes unavailable', async () => {
  await restartApp();
  jest.mocked(subscribeToUser).mock.lastCall?.[1](user);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(getSession().status).toBe('unavailable');
});
