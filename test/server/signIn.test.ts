import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { RECOVERY_CODE_LENGTH } from '../../domain/requests/accounts';
import { FAILURE_RETENTION_HOURS } from '../../functions/src/core/lockouts';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import type { Operations } from '../../dev/operations';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { LOCKOUT_SECONDS, MAX_FAILED_ATTEMPTS } from '../../domain/limits';
import { decodeCustomToken } from '../support/customTokens';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let nurse: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  nurse = await hospital.addStaff({ login: 'maria', password: TEST_PASSWORD });
});

function signIn(overrides: Partial<Operations['signIn']['input']> = {}) {
  return server.sendRequest(SIGNED_OUT_CALLER, 'signIn', {
    hospitalCode: hospital.document.code,
    login: 'maria',
    password: TEST_PASSWORD,
    ...overrides,
  });
}

function guessPasswords(count: number, login = 'maria') {
  return countOutcomes(range(count).map((index) => signIn({ login, password: `guess ${index}` })));
}

describe('signIn', () => {
  test('the token has the staff id as uid, and the hospital and administrator claims', async () => {
    expect(decodeCustomToken((await signIn()).customToken)).toMatchObject({
      uid: nurse.id,
      claims: { hospitalId: hospital.id, staffId: nurse.id, isAdmin: false },
    });
  });

  test('hospital code and login ignore letter case and surrounding spaces', async () => {
    const hospitalCode = ` ${hospital.document.code.toLowerCase()} `;
    expect(await getOutcome(signIn({ hospitalCode, login: ' MARIA ' }))).toBe('ok');
  });

  test.each([
    { hospitalCode: 'ZZZZZZ' },
    { login: 'nobody' },
    { password: TEST_PASSWORD.toUpperCase() },
  ])('a wrong %j gives the same refusal', async (overrides) => {
    expect(await getOutcome(signIn(overrides))).toBe('wrong_details');
  });

  test('a language that was chosen before the sign-in becomes the person’s own', async () => {
    await signIn({ lang: 'de' });
    expect(await hospital.readStaff(nurse.id)).toMatchObject({ lang: 'de' });
  });

  test('an account does not sign in to another hospital', async () => {
    const { document } = await server.createHospital();
    expect(await getOutcome(signIn({ hospitalCode: document.code }))).toBe('wrong_details');
  });

  test.each([
    ['pending', 'request_pending'],
    ['rejected', 'request_rejected'],
    ['disabled', 'account_disabled'],
  ] as const)('status %s is revealed only to the right password', async (status, code) => {
    await hospital.addStaff({ login: 'tom', password: TEST_PASSWORD, status });
    expect(await getOutcome(signIn({ login: 'tom', password: 'wrong' }))).toBe('wrong_details');
    expect(await getOutcome(signIn({ login: 'tom' }))).toBe(code);
  });
});

describe('lockout', () => {
  test('five wrong passwords lock out the right one', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    expect(await getOutcome(signIn())).toBe('account_locked');
  });

  test('of 20 concurrent guesses, five are checked', async () => {
    expect(await guessPasswords(20)).toEqual({ wrong_details: 4, account_locked: 16 });
    expect(await hospital.readLogEntries()).toHaveLength(1);
  });

  test('the fifth wrong password already says that the account is locked', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS - 1);
    expect(await guessPasswords(1)).toEqual({ account_locked: 1 });
  });

  test('it is logged', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    expect(await hospital.readLogEntries()).toMatchObject([
      { action: 'password_locked', targetId: nurse.id, actorId: null },
    ]);
  });

  test('it lasts 15 minutes', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    server.clock.advanceSeconds(LOCKOUT_SECONDS - 1);
    expect(await getOutcome(signIn())).toBe('account_locked');
    server.clock.advanceSeconds(1);
    expect(await getOutcome(signIn())).toBe('ok');
  });

  test('a sign-in resets the count of failures', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS - 1);
    await signIn();
    await guessPasswords(MAX_FAILED_ATTEMPTS - 1);
    expect(await getOutcome(signIn())).toBe('ok');
  });

  test('a signed-in device keeps its alerts', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    await server.sendRequest(nurse.caller, 'sendTestAlert', { token: nurse.token });
    expect(server.pushSender.drainDeliveries()).toMatchObject([{ token: nurse.token }]);
  });

  test('an administrator sees who is locked', async () => {
    const admin = await hospital.addAdmin({ password: TEST_PASSWORD });
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    expect(await server.sendRequest(admin.caller, 'getLockedStaff', {})).toEqual({
      staffIds: [nurse.id],
    });
  });

  test('an administrator can end it', async () => {
    const admin = await hospital.addAdmin();
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    await server.sendRequest(admin.caller, 'unlockStaff', { staffId: nurse.id });
    expect(await getOutcome(signIn())).toBe('ok');
  });
});

describe.each([
  ['a real login', 'maria'],
  ['an unknown login', 'nobody'],
])('%s', (_name, login) => {
  test('locks with the fifth of concurrent guesses', async () => {
    expect(await guessPasswords(8, login)).toEqual({ wrong_details: 4, account_locked: 4 });
  });

  test('stays locked for 15 minutes, in any letter case', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS, login);
    server.clock.advanceSeconds(LOCKOUT_SECONDS - 1);
    expect(await guessPasswords(1, login.toUpperCase())).toEqual({ account_locked: 1 });
    server.clock.advanceSeconds(1);
    expect(await guessPasswords(1, login)).toEqual({ wrong_details: 1 });
  });

  test('starts a new count a day after its last failure', async () => {
    await guessPasswords(MAX_FAILED_ATTEMPTS - 1, login);
    server.clock.advanceSeconds(FAILURE_RETENTION_HOURS * 3600);
    expect(await guessPasswords(1, login)).toEqual({ wrong_details: 1 });
  });
});

test('a new account does not inherit the lockout of its login', async () => {
  await guessPasswords(MAX_FAILED_ATTEMPTS, 'tom');
  await hospital.addStaff({ login: 'tom', password: TEST_PASSWORD });
  expect(await getOutcome(signIn({ login: 'tom' }))).toBe('ok');
});

test('a wrong recovery code gets the same refusal for any login', async () => {
  const admin = await hospital.addAdmin();
  const requests = [admin.login, 'maria', 'nobody'].map((login) =>
    server.sendRequest(SIGNED_OUT_CALLER, 'recoverAdmin', {
      hospitalCode: hospital.document.code,
      login,
      password: TEST_PASSWORD,
      recoveryCode: 'A'.repeat(RECOVERY_CODE_LENGTH),
      idempotencyKey: randomUUID(),
    }),
  );
  expect(await countOutcomes(requests)).toEqual({ wrong_recovery_code: 3 });
});

describe('passwords', () => {
  const newPassword = OTHER_TEST_PASSWORD;

  test('a change replaces the old password', async () => {
    await server.sendRequest(nurse.caller, 'changePassword', {
      currentPassword: TEST_PASSWORD,
      newPassword,
    });
    expect(await getOutcome(signIn())).toBe('wrong_details');
    expect(await getOutcome(signIn({ password: newPassword }))).toBe('ok');
  });

  test('a change needs the current password', async () => {
    const input = { currentPassword: 'wrong', newPassword };
    expect(await getOutcome(server.sendRequest(nurse.caller, 'changePassword', input))).toBe(
      'wrong_password',
    );
  });

  test('a password of 7 characters is refused', async () => {
    const input = { currentPassword: TEST_PASSWORD, newPassword: '1234567' };
    expect(await getOutcome(server.sendRequest(nurse.caller, 'changePassword', input))).toBe(
      'invalid_request',
    );
  });

  test('a reset ends a lockout', async () => {
    const admin = await hospital.addAdmin();
    await guessPasswords(MAX_FAILED_ATTEMPTS);
    await server.sendRequest(admin.caller, 'resetPassword', {
      staffId: nurse.id,
      password: newPassword,
    });
    expect(await getOutcome(signIn({ password: newPassword }))).toBe('password_change_required');
  });
});
