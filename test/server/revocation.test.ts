import { randomUUID } from 'node:crypto';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { parseSignInClaims } from '../../domain/model/staff';
import { endSignIns } from '../../functions/src/accounts/signIns';
import { readQuery } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { decodeCustomToken } from '../support/customTokens';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const RECOVERY_CODE = 'ABCDEFGHJKMNPQRSTUVW';
const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;
/** An administrator too, so that the recovery code applies. */
let nurse: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  nurse = await hospital.addStaff({ roleIds: ['nurse', 'admin'], password: TEST_PASSWORD });
});

function getDetails(password: string) {
  return { hospitalCode: hospital.document.code, login: nurse.login, password };
}

async function signIn(password = TEST_PASSWORD): Promise<Caller> {
  const { customToken } = await server.sendRequest(
    SIGNED_OUT_CALLER,
    'signIn',
    getDetails(password),
  );
  return { ...nurse.caller, ...parseSignInClaims(decodeCustomToken(customToken).claims) };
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

function resetPassword(password = OTHER_TEST_PASSWORD) {
  return server.sendRequest(admin.caller, 'resetPassword', { staffId: nurse.id, password });
}

function replaceTemporaryPassword(newPassword = TEST_PASSWORD) {
  const input = { ...getDetails(OTHER_TEST_PASSWORD), newPassword };
  return server.sendRequest(SIGNED_OUT_CALLER, 'replaceTemporaryPassword', input);
}

async function recoverAccount() {
  await hospital.setCredential('recovery', hospital.id, RECOVERY_CODE);
  return server.sendRequest(SIGNED_OUT_CALLER, 'recoverAdmin', {
    ...getDetails(TEST_PASSWORD),
    idempotencyKey: randomUUID(),
    recoveryCode: RECOVERY_CODE,
  });
}

function changePassword(caller: Caller, deviceToken: string | null = null) {
  const input = { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD, deviceToken };
  return server.sendRequest(caller, 'changePassword', input);
}

const REVOCATIONS: [string, () => Promise<unknown>][] = [
  ['a device is revoked', revokeDevices],
  ['a deactivation and reactivation', deactivateAndReactivate],
  ['a password reset', () => resetPassword().then(() => replaceTemporaryPassword())],
  ['a recovery', recoverAccount],
  [
    'the operator ends the sign-ins',
    () =>
      endSignIns(server.dependencies, { hospitalId: hospital.id, staffId: nurse.id, actor: null }),
  ],
];

describe.each(REVOCATIONS)('after %s', (_name, revokeSignIns) => {
  test('an earlier sign-in is refused, also the one that changed the password', async () => {
    const caller = await signIn();
    await changePassword(caller);
    await revokeSignIns();
    expect(await registerDevice(caller)).toBe('forbidden');
  });

  test('a new sign-in works', async () => {
    await revokeSignIns();
    expect(await registerDevice(await signIn())).toBe('ok');
  });

  test('the person is off shift, with no device', async () => {
    await revokeSignIns();
    expect(await hospital.readStaff(nurse.id)).toMatchObject({ onShift: false, pushTokens: [] });
    expect(await readQuery(hospital.collections.devices)).toEqual([]);
  });
});

test('a second revocation refuses the sign-in between the two', async () => {
  await revokeDevices();
  const caller = await signIn();
  await revokeDevices();
  expect(await registerDevice(caller)).toBe('forbidden');
});

describe('a password change', () => {
  test('keeps the sign-in that made it and ends the others', async () => {
    const [earlierCaller, caller, laterCaller] = [await signIn(), await signIn(), await signIn()];
    await changePassword(caller);
    const outcomes = [earlierCaller, caller, laterCaller, nurse.caller].map(registerDevice);
    expect(await Promise.all(outcomes)).toEqual(['forbidden', 'ok', 'forbidden', 'forbidden']);
  });

  test("keeps the shift and only the caller's device", async () => {
    await registerDevice(nurse.caller);
    await changePassword(await signIn(), nurse.token);
    expect(await hospital.readStaff(nurse.id)).toMatchObject({
      onShift: true,
      pushTokens: [nurse.token],
    });
    expect(await readQuery(hospital.collections.devices)).toMatchObject([{ id: nurse.token }]);
  });

  test('from a sign-in of data format 1 ends that one too', async () => {
    await changePassword(nurse.caller, nurse.token);
    expect(await registerDevice(nurse.caller)).toBe('forbidden');
  });
});

describe('a request that is under way', () => {
  test('gets no working token for a sign-in that is revoked meanwhile', async () => {
    // The first commit counts the attempt, before the password is hashed.
    runBeforeNextCommit(revokeDevices);
    expect(await registerDevice(await signIn())).toBe('forbidden');
  });

  test('cannot replace the recovery code after a recovery', async () => {
    await hospital.setCredential('recovery', hospital.id, RECOVERY_CODE);
    runBeforeNextCommit(recoverAccount);
    const request = server.sendRequest(nurse.caller, 'replaceRecoveryCode', {});
    expect(await getOutcome(request)).toBe('forbidden');
  });

  test('cannot change the password after a revocation', async () => {
    const caller = await signIn();
    runBeforeNextCommit(revokeDevices);
    expect(await getOutcome(changePassword(caller))).toBe('forbidden');
  });
});

describe('a password that an administrator chose', () => {
  beforeEach(() => resetPassword());

  test('gets no token', async () => {
    expect(await getOutcome(signIn(OTHER_TEST_PASSWORD))).toBe('password_change_required');
  });

  test('does not take a shared post out of service', async () => {
    const { caller } = await hospital.addSharedPost();
    const input = { login: nurse.login, password: OTHER_TEST_PASSWORD };
    const request = server.sendRequest(caller, 'leaveSharedPost', input);
    expect(await getOutcome(request)).toBe('password_change_required');
  });

  test('cannot be chosen again', async () => {
    expect(await getOutcome(replaceTemporaryPassword(OTHER_TEST_PASSWORD))).toBe(
      'password_unchanged',
    );
  });

  test('stops working once it is replaced', async () => {
    await replaceTemporaryPassword();
    expect(await getOutcome(signIn(OTHER_TEST_PASSWORD))).toBe('wrong_details');
  });

  test('is replaced by only one of two concurrent requests', async () => {
    const requests = [replaceTemporaryPassword(), replaceTemporaryPassword()];
    expect(await countOutcomes(requests)).toEqual({ ok: 1, wrong_details: 1 });
  });
});
