import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createStaffCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { SLIP_VALID_DAYS } from '../../domain/accounts/slips';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { readQuery } from '../../functions/src/core/collections';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import { measureFirestoreUsage } from '../support/firestoreUsage';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

const LOGIN = 'abyrne';
const SLIP_VALID_SECONDS = SLIP_VALID_DAYS * 24 * 3600;

let server: TestServer;
let hospital: TestHospital;
let admin: TestStaff;
let staffId: string;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  staffId = getStaffId(hospital.id, LOGIN);
});

function buildPerson(overrides = {}) {
  const assignment = { roleIds: ['nurse'], departmentIds: [hospital.department.id] };
  return { displayName: 'Aoife Byrne', login: LOGIN, ...assignment, ...overrides };
}

function importStaff(people = [buildPerson()]) {
  return server.sendRequest(admin.caller, 'importStaff', { people });
}

async function issueToken({ shouldReplace = false, issuer = admin } = {}) {
  const input = { staffIds: [staffId], shouldReplace };
  return (await server.sendRequest(issuer.caller, 'issueSlips', input)).slips[0]?.token ?? 'none';
}

function claimSlip(token: string, overrides = {}) {
  return server.sendRequest(SIGNED_OUT_CALLER, 'claimSlip', {
    hospitalCode: hospital.document.code,
    token,
    password: TEST_PASSWORD,
    lang: 'de',
    idempotencyKey: randomUUID(),
    ...overrides,
  });
}

function signIn(password = TEST_PASSWORD) {
  const input = { hospitalCode: hospital.document.code, login: LOGIN, password };
  return getOutcome(server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input));
}

describe('importStaff', () => {
  test('creates an active account that no password opens', async () => {
    await importStaff();

    expect(await hospital.readStaff(staffId)).toMatchObject({ ...buildPerson(), status: 'active' });
    expect(await signIn()).toBe('wrong_details');
  });

  test('changes nothing the second time', async () => {
    await importStaff();
    const staffBefore = await hospital.readStaff(staffId);

    expect(await importStaff([buildPerson({ roleIds: ['doctor'] })])).toEqual({ createdCount: 0 });
    expect(await hospital.readStaff(staffId)).toEqual(staffBefore);
    expect(await hospital.readLogEntries()).toMatchObject([{ action: 'staff_created' }]);
  });

  test('creates each account once when two imports run together', async () => {
    const results = await Promise.all([importStaff(), importStaff()]);

    expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([0, 1]);
  });

  test.each([
    ['the Administrator role', () => ({ roleIds: ['nurse', 'admin'] }), 'invalid_request'],
    ['a deleted department', () => ({ departmentIds: ['deleted'] }), 'not_found'],
    ["someone else's login", () => ({ login: admin.login }), 'login_taken'],
  ])('refuses %s and adds nobody', async (_description, getOverrides, expectedCode) => {
    const people = [buildPerson({ login: 'other' }), buildPerson(getOverrides())];

    expect(await getOutcome(importStaff(people))).toBe(expectedCode);
    expect(await readQuery(hospital.collections.staff)).toHaveLength(1);
  });

  test('reads no more for one person in a larger hospital', async () => {
    const firstUsage = await measureFirestoreUsage(() =>
      importStaff([buildPerson({ login: 'first' })]),
    );
    await importStaff(range(20).map((index) => buildPerson({ login: `nurse${index}` })));

    expect(await measureFirestoreUsage(() => importStaff())).toEqual(firstUsage);
  });

  test('a shift that was scheduled before the claim starts once the person has a device', async () => {
    await importStaff();
    await server.sendRequest(admin.caller, 'saveSchedule', {
      departmentId: hospital.department.id,
      weekdays: [2],
      slots: [{ start: '08:00', end: '16:00', staffIds: [staffId] }],
    });

    server.clock.setTime(new Date('2026-03-03T08:00Z'));
    await runShiftJob(server.dependencies);
    expect(await hospital.readStaff(staffId)).toMatchObject({ onShift: false });

    await claimSlip(await issueToken());
    const device = { previousToken: null, platform: 'ios', notificationsGranted: true } as const;
    await server.sendRequest(
      createStaffCaller(await hospital.readStaff(staffId)),
      'registerDevice',
      device,
    );
    server.clock.advanceSeconds(60);
    await runShiftJob(server.dependencies);

    expect(await hospital.readStaff(staffId)).toMatchObject({ onShift: true });
  });
});

describe('a sign-in slip', () => {
  let token: string;

  beforeEach(async () => {
    await importStaff();
    token = await issueToken();
  });

  test('names its account', async () => {
    const link = { hospitalCode: hospital.document.code, token };

    expect(await server.sendRequest(SIGNED_OUT_CALLER, 'getInvite', link)).toMatchObject({
      account: { displayName: 'Aoife Byrne', login: LOGIN },
    });
  });

  test('sets the password and the language', async () => {
    await claimSlip(token);

    expect(await hospital.readStaff(staffId)).toMatchObject({ activation: null, lang: 'de' });
    expect(await signIn()).toBe('ok');
  });

  test('works once, also when two people scan it together', async () => {
    const claims = [claimSlip(token), claimSlip(token, { password: OTHER_TEST_PASSWORD })];

    expect(await countOutcomes(claims)).toEqual({ ok: 1, slip_used: 1 });
  });

  test('accepts a retry after a lost response, which cannot set another password', async () => {
    const idempotencyKey = randomUUID();
    await claimSlip(token, { idempotencyKey });

    await claimSlip(token, { idempotencyKey, password: OTHER_TEST_PASSWORD });

    expect(await signIn()).toBe('ok');
  });

  test('is the same when it is printed again', async () => {
    expect(await issueToken()).toBe(token);
  });

  test('stops working when it is replaced', async () => {
    const nextToken = await issueToken({ shouldReplace: true });

    expect(await getOutcome(claimSlip(token))).toBe('invite_invalid');
    expect(await getOutcome(claimSlip(nextToken))).toBe('ok');
  });

  test('expires, and the next print has a new code', async () => {
    server.clock.advanceSeconds(SLIP_VALID_SECONDS);
    expect(await getOutcome(claimSlip(token))).toBe('invite_expired');

    const nextToken = await issueToken();

    expect(await getOutcome(claimSlip(token))).toBe('invite_invalid');
    expect(await getOutcome(claimSlip(nextToken))).toBe('ok');
  });

  test('is not issued for a person who has a password', async () => {
    await claimSlip(token);

    expect(await issueToken({ shouldReplace: true })).toBe('none');
  });

  test('stays void after a deactivation and a reactivation', async () => {
    await server.sendRequest(admin.caller, 'deactivateStaff', { staffId });
    await server.sendRequest(admin.caller, 'reactivateStaff', { staffId });

    expect(await getOutcome(claimSlip(token))).toBe('invite_invalid');
  });

  test('cannot replace a password that an administrator has set', async () => {
    await server.sendRequest(admin.caller, 'resetPassword', {
      staffId,
      password: OTHER_TEST_PASSWORD,
    });

    expect(await getOutcome(claimSlip(token))).toBe('slip_used');
  });

  test.each([
    ['has seen it', true, 'invite_invalid'],
    ['has not seen it', false, 'ok'],
  ])(
    'after the deactivation of an administrator who %s',
    async (_description, hasSeen, expectedOutcome) => {
      const leaver = await hospital.addAdmin();
      if (hasSeen) await issueToken({ issuer: leaver });

      await server.sendRequest(admin.caller, 'deactivateStaff', { staffId: leaver.id });

      expect(await getOutcome(claimSlip(token))).toBe(expectedOutcome);
    },
  );

  test('is logged without its token', async () => {
    await claimSlip(token);
    const entries = await hospital.readLogEntries();

    expect(entries.map(({ action }) => action).sort()).toEqual([
      'slip_claimed',
      'slip_issued',
      'staff_created',
    ]);
    expect(JSON.stringify(entries)).not.toContain(token);
  });
});

test('an administrator without a password does not count as the remaining one', async () => {
  await hospital.addAdmin({ activation: { slipExpiresAt: null } });

  const request = server.sendRequest(admin.caller, 'deactivateStaff', { staffId: admin.id });

  expect(await getOutcome(request)).toBe('last_admin');
});
