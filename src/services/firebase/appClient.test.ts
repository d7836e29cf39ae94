// The real Auth SDK, against a stand-in for the documented responses of its REST API.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { expectLog } from '../../../test/support/expectLog';
import { createAppClient } from './appClient';

const settings = {
  firebase: { apiKey: 'key', projectId: 'demo-project', appId: 'app' },
  functionsRegion: 'region',
  firestoreOrigin: '',
  webOrigin: '',
};

function respondWith(status: number, body: object): void {
  globalThis.fetch = async () => ({ ok: status === 200, json: async () => body }) as Response;
}

const failWith = (status: number, message: string) => respondWith(status, { error: { message } });

async function restartApp() {
  await Promise.all(getApps().map(deleteApp));
  return createAppClient(initializeApp(settings.firebase, 'patient'), { settings });
}

async function signIn({ expiresIn = '3600' } = {}): Promise<void> {
  const tokens = {
    idToken: 'id',
    refreshToken: 'refresh',
    access_token: 'id',
    refresh_token: 'refresh',
  };
  respondWith(200, {
    ...tokens,
    expiresIn,
    expires_in: expiresIn,
    localId: 'user-1',
    users: [{ localId: 'user-1' }],
  });
  await (await restartApp()).signInAnonymously();
}

// The SDK leaves its request timeout running after a network error.
jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

test.each([
  [403, 'PERMISSION_DENIED'],
  [429, 'RESOURCE_EXHAUSTED'],
  [503, 'UNAVAILABLE'],
])('a restart while Auth answers %i keeps the sign-in', async (status, message) => {
  expectLog(/Verifying the sign-in failed/);
  await signIn();
  failWith(status, message);

  const client = await restartApp();

  await expect(client.verifySignIn()).rejects.toThrow();
  expect(await client.getCurrentUid()).toBe('user-1');
});

test('a restart does not wait for an Auth server that never answers', async () => {
  await signIn();
  globalThis.fetch = () => new Promise(() => {});

  const client = await restartApp();

  expect(await client.getCurrentUid()).toBe('user-1');
});

test('an expired token that cannot be refreshed fails the check and keeps the sign-in', async () => {
  expectLog(/Verifying the sign-in failed/);
  await signIn({ expiresIn: '1' });
  failWith(503, 'UNAVAILABLE');

  const client = await restartApp();

  await expect(client.verifySignIn()).rejects.toThrow();
  expect(await client.getCurrentUid()).toBe('user-1');
});

test.each(['TOKEN_EXPIRED', 'USER_DISABLED', 'USER_NOT_FOUND', 'INVALID_REFRESH_TOKEN'])(
  'the refusal %s ends the sign-in',
  async (message) => {
    expectLog(/Verifying the sign-in failed/);
    await signIn({ expiresIn: '1' });
    failWith(400, message);

    const client = await restartApp();

    await expect(client.verifySignIn()).rejects.toThrow();
    expect(await client.getCurrentUid()).toBeNull();
  },
);
