import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { RATE_LIMITS } from '../../functions/src/core/rateLimit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import {
  LONG_QUEUE_REQUEST_COUNT,
  MAX_PENDING_REQUESTS,
} from '../../functions/src/accounts/joinRequests';
import { readQuery } from '../../functions/src/core/collections';
import { buildStaff } from '../support/documents';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;
let staffId: string;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
  staffId = getStaffId(hospital.id, 'tom');
});

const buildSignInDetails = () => ({
  hospitalCode: hospital.document.code,
  login: 'tom',
  password: TEST_PASSWORD,
});

const buildRegistration = () => ({
  ...buildSignInDetails(),
  idempotencyKey: randomUUID() as string,
  displayName: 'Tom Weber',
  lang: 'de' as const,
});

const signIn = () => server.sendRequest(SIGNED_OUT_CALLER, 'signIn', buildSignInDetails());

describe('join requests', () => {
  function requestToJoin(registration = buildRegistration(), caller = SIGNED_OUT_CALLER) {
    const departmentIds = [hospital.department.id];
    return server.sendRequest(caller, 'requestToJoin', {
      ...registration,
      departmentIds,
    });
  }

  function approveRequest() {
    const assignment = { roleIds: ['doctor'], departmentIds: [] };
    return server.sendRequest(admin.caller, 'approveJoinRequest', { staffId, ...assignment });
  }

  const rejectRequest = () => server.sendRequest(admin.caller, 'rejectJoinRequest', { staffId });

  test('the options hold only the hospital name and its active departments', async () => {
    await hospital.addDepartment({ active: false });
    const hospitalCode = hospital.document.code;
    expect(await server.sendRequest(SIGNED_OUT_CALLER, 'getJoinOptions', { hospitalCode })).toEqual(
      {
        hospitalName: hospital.document.name,
        departments: [{ id: hospital.department.id, name: hospital.department.name }],
      },
    );
  });

  test('an applicant gets no token', async () => {
    expect(await requestToJoin()).toBeNull();
    expect(await getOutcome(signIn())).toBe('request_pending');
  });

  test('an applicant cannot ask for a role', async () => {
    const registration = { ...buildRegistration(), roleIds: ['admin'] };
    expect(await getOutcome(requestToJoin(registration))).toBe('invalid_request');
  });

  test('approval applies the role and departments that the administrator chose', async () => {
    await requestToJoin();
    await approveRequest();
    expect(await hospital.readStaff(staffId)).toMatchObject({
      status: 'active',
      roleIds: ['doctor'],
      departmentIds: [],
      lang: 'de',
    });
  });

  test('a rejected applicant is told at sign-in', async () => {
    await requestToJoin();
    await rejectRequest();
    expect(await getOutcome(signIn())).toBe('request_rejected');
  });

  test('a rejected applicant can ask again with the same login', async () => {
    await requestToJoin();
    await rejectRequest();
    await requestToJoin();
    expect(await getOutcome(signIn())).toBe('request_pending');
  });

  test('of a concurrent approval and rejection, one succeeds', async () => {
    await requestToJoin();
    expect(await countOutcomes([approveRequest(), rejectRequest()])).toEqual({
      ok: 1,
      request_already_decided: 1,
    });
  });

  test('of concurrent requests for one login, one succeeds', async () => {
    expect(await countOutcomes(range(3).map(() => requestToJoin()))).toEqual({
      ok: 1,
      login_taken: 2,
    });
  });

  test.each(['active', 'disabled'] as const)(
    'the login of a %s account is taken',
    async (status) => {
      await hospital.addStaff({ login: 'tom', status });
      expect(await getOutcome(requestToJoin())).toBe('login_taken');
    },
  );

  test('a retry succeeds without a second log entry', async () => {
    const registration = buildRegistration();
    await requestToJoin(registration);
    await requestToJoin(registration);
    expect(await hospital.readLogEntries()).toMatchObject([{ action: 'join_requested' }]);
  });

  async function addPendingRequests(count: number) {
    const batch = server.database.batch();
    for (const id of range(count).map(String)) {
      batch.set(hospital.collections.staff.doc(id), buildStaff({ id, status: 'pending' }));
    }
    await batch.commit();
  }

  test('the number of pending requests is limited', async () => {
    await addPendingRequests(MAX_PENDING_REQUESTS);
    expect(await getOutcome(requestToJoin())).toBe('too_many_requests_pending');
  });

  test('an address that floods the queue is stopped, and others can still apply', async () => {
    await addPendingRequests(LONG_QUEUE_REQUEST_COUNT);
    const stranger = { ...SIGNED_OUT_CALLER, ipAddress: '192.0.2.2' };
    const requestAsStranger = (login: string) =>
      requestToJoin({ ...buildRegistration(), login }, stranger);
    await Promise.all(
      range(RATE_LIMITS.longJoinQueue.maxCount).map((index) => requestAsStranger(`flood${index}`)),
    );

    expect(await getOutcome(requestAsStranger('flood'))).toBe('too_many_requests_pending');
    expect(await getOutcome(requestToJoin())).toBe('ok');
  });
});

describe('invites', () => {
  function createInvite(overrides: { roleId?: string; maxUses?: number } = {}) {
    return server.sendRequest(admin.caller, 'createInvite', {
      roleId: 'head_nurse',
      departmentIds: [hospital.department.id],
      validDays: 1,
      maxUses: 1,
      ...overrides,
    });
  }

  function claimInvite(
    token: string,
    overrides: Partial<ReturnType<typeof buildRegistration>> = {},
  ) {
    return server.sendRequest(SIGNED_OUT_CALLER, 'claimInvite', {
      ...buildRegistration(),
      token,
      ...overrides,
    });
  }

  test('the link shows the hospital, role and departments', async () => {
    const { token } = await createInvite();
    const link = { hospitalCode: hospital.document.code, token };
    expect(await server.sendRequest(SIGNED_OUT_CALLER, 'getInvite', link)).toEqual({
      hospitalName: hospital.document.name,
      role: { name: 'head_nurse', builtIn: 'head_nurse' },
      departmentNames: [hospital.department.name],
    });
  });

  test('a claim creates an active account with the role and departments', async () => {
    await claimInvite((await createInvite()).token);
    expect(await hospital.readStaff(staffId)).toMatchObject({
      status: 'active',
      roleIds: ['head_nurse'],
      departmentIds: [hospital.department.id],
      isAdmin: false,
    });
  });

  test('of 10 concurrent claims on the last use, exactly one succeeds', async () => {
    const { token } = await createInvite();
    const claims = range(10).map((index) => claimInvite(token, { login: `nurse${index}` }));
    expect(await countOutcomes(claims)).toEqual({ ok: 1, invite_used_up: 9 });
    expect(await readQuery(hospital.collections.staff.where('isAdmin', '==', false))).toHaveLength(
      1,
    );
  });

  test('20 concurrent claims all succeed while uses are left', async () => {
    const { token } = await createInvite({ maxUses: 20 });
    const claims = range(20).map((index) => claimInvite(token, { login: `nurse${index}` }));
    expect(await countOutcomes(claims)).toEqual({ ok: 20 });
  });

  test('a retry of the claim that took the last use succeeds', async () => {
    const { token } = await createInvite();
    const idempotencyKey = randomUUID();
    await claimInvite(token, { idempotencyKey });
    expect(await getOutcome(claimInvite(token, { idempotencyKey }))).toBe('ok');
  });

  test('a taken login costs no use', async () => {
    const { token } = await createInvite();
    expect(await getOutcome(claimInvite(token, { login: admin.login }))).toBe('login_taken');
    expect(await getOutcome(claimInvite(token))).toBe('ok');
  });

  test('an expired invite is refused', async () => {
    const { token } = await createInvite();
    server.clock.advanceSeconds(24 * 60 * 60);
    expect(await getOutcome(claimInvite(token))).toBe('invite_expired');
  });

  test('an expired invite does not reveal that a login is taken', async () => {
    const { token } = await createInvite();
    server.clock.advanceSeconds(24 * 60 * 60);
    expect(await getOutcome(claimInvite(token, { login: admin.login }))).toBe('invite_expired');
  });

  test('a revoked invite is refused', async () => {
    const { inviteId, token } = await createInvite();
    await server.sendRequest(admin.caller, 'revokeInvite', { inviteId });
    expect(await getOutcome(claimInvite(token))).toBe('invite_invalid');
  });

  test('a token does not work in another hospital', async () => {
    const { token } = await createInvite();
    const { document } = await server.createHospital();
    expect(await getOutcome(claimInvite(token, { hospitalCode: document.code }))).toBe(
      'invite_invalid',
    );
  });

  test.each(['', 'a/b', '..'])(
    'a link with hospital code "%s" is invalid',
    async (hospitalCode) => {
      const request = server.sendRequest(SIGNED_OUT_CALLER, 'getInvite', {
        hospitalCode,
        token: 'X',
      });
      expect(await getOutcome(request)).toBe('invite_invalid');
    },
  );

  test('an administrator invite has a single use', async () => {
    expect(await getOutcome(createInvite({ roleId: 'admin', maxUses: 2 }))).toBe('invalid_request');
  });

  test('the log does not hold the token', async () => {
    const { token } = await createInvite();
    await claimInvite(token);
    expect(JSON.stringify(await hospital.readLogEntries())).not.toContain(token);
  });
});
