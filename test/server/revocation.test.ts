import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { getSignInVersion } from '../../domain/model/staff';
import type { Caller } from '../../functions/src/core/operations';
import { SIGNED_OUT_CALLER } from '../support/callers';
import { decodeCustomToken } from '../support/customTokens';
import { getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;
let nurse: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  nurse = await hospital.addStaff({ password: TEST_PASSWORD });
});

async function signIn(): Promise<Caller> {
  const input = {
    hospitalCode: hospital.document.code,
    login: nurse.login,
    password: TEST_PASSWORD,
  };
  const { customToken } = await server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input);
  const { claims } = decodeCustomToken(customToken);
  return { ...nurse.caller, signInVersion: getSignInVersion(claims) };
}

function registerDevice(caller: Caller): Promise<string> {
  const input = { previousToken: null, platform: 'ios', notificationsGranted: true } as const;
  return getOutcome(server.sendRequest(caller, 'registerDevice', input));
}

async function revokeDevices(): Promise<void> {
  const device = await hospital.addDevice({ staffId: nurse.id });
  await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: device.id });
}

async function deactivateAndReactivate(): Promise<void> {
  await server.sendRequest(admin.caller, 'deactivateStaff', { staffId: nurse.id });
  await server.sendRequest(admin.caller, 'reactivateStaff', { staffId: nurse.id });
}

describe.each([
  ['a device is revoked', revokeDevices],
  ['a deactivation and reactivation', deactivateAndReactivate],
])('after %s', (_name, revokeSignIns) => {
  test('an earlier sign-in is refused', async () => {
    const caller = await signIn();
    await revokeSignIns();
    expect(await registerDevice(caller)).toBe('forbidden');
  });

  test('a new sign-in works', async () => {
    await revokeSignIns();
    expect(await registerDevice(await signIn())).toBe('ok');
  });

  test('a second revocation refuses the sign-in between the two', async () => {
    await revokeSignIns();
    const caller = await signIn();
    await revokeSignIns();
    expect(await registerDevice(caller)).toBe('forbidden');
  });
});

test('a password reset keeps devices signed in', async () => {
  const caller = await signIn();
  const input = { staffId: nurse.id, password: OTHER_TEST_PASSWORD };
  await server.sendRequest(admin.caller, 'resetPassword', input);
  expect(await registerDevice(caller)).toBe('ok');
});
