import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { RequestError } from '../../domain/errors';
import { getAddressKey } from '../../functions/src/accounts/hospitalLookup';
import {
  enforceRateLimit,
  RATE_LIMITS,
  runWithFailureLimit,
  type RateLimit,
} from '../../functions/src/core/rateLimit';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

describe('enforceRateLimit', () => {
  const limit: RateLimit = { name: 'test', maxCount: 2, windowSeconds: 60 };
  const countEvent = (key = 'a') => enforceRateLimit(server.dependencies, limit, key);

  async function exhaustLimit() {
    await countEvent();
    await countEvent();
  }

  test('the event above the limit is refused, with the time left', async () => {
    server.clock.advanceSeconds(20);
    await exhaustLimit();
    await expect(countEvent()).rejects.toMatchObject({
      code: 'rate_limited',
      params: { seconds: 40 },
    });
  });

  test('each key has its own count', async () => {
    await exhaustLimit();
    expect(await getOutcome(countEvent('b'))).toBe('ok');
  });

  test('the next window starts a new count', async () => {
    await exhaustLimit();
    server.clock.advanceSeconds(limit.windowSeconds);
    expect(await getOutcome(countEvent())).toBe('ok');
  });

  test('concurrent events do not exceed the limit', async () => {
    const outcomes = await countOutcomes(range(10).map(() => countEvent()));
    expect(outcomes.rate_limited).toBeGreaterThanOrEqual(8);
  });
});

describe('runWithFailureLimit', () => {
  const limit: RateLimit = { name: 'test', maxCount: 1, windowSeconds: 60 };
  const runAction = (action: () => Promise<unknown>) =>
    getOutcome(runWithFailureLimit(server.dependencies, limit, 'a', 'wrong_details', action));
  const runSuccessfulAction = () => Promise.resolve();

  test('successes and other refusals are not counted', async () => {
    await runAction(runSuccessfulAction);
    await runAction(() => Promise.reject(new RequestError('request_pending', 'Pending')));
    expect(await runAction(runSuccessfulAction)).toBe('ok');
  });

  test('the action does not run once the failures reach the limit', async () => {
    await runAction(() => Promise.reject(new RequestError('wrong_details', 'Wrong')));
    expect(await runAction(runSuccessfulAction)).toBe('rate_limited');
  });
});

describe('operations without sign-in', () => {
  const account = { login: 'maria', password: TEST_PASSWORD };
  const { ipAddress } = SIGNED_OUT_CALLER;
  let hospital: TestHospital;
  let hospitalCode: string;

  beforeEach(async () => {
    hospital = await server.createHospital();
    hospitalCode = hospital.document.code;
  });

  async function exhaustLimit(limit: RateLimit, key: string) {
    await enforceRateLimit(server.dependencies, limit, key);
    const { docs } = await server.database.collection('rateLimits').get();
    await Promise.all(docs.map(({ ref }) => ref.update({ count: limit.maxCount })));
  }

  const getHospitalKey = () => getAddressKey({ caller: SIGNED_OUT_CALLER }, hospital.id);
  const buildRegistration = () => ({
    ...account,
    idempotencyKey: randomUUID(),
    displayName: 'Maria',
    lang: 'en' as const,
  });
  const signIn = (caller = SIGNED_OUT_CALLER) =>
    getOutcome(server.sendRequest(caller, 'signIn', { ...account, hospitalCode }));

  test('failed sign-ins block their own address only', async () => {
    await hospital.addStaff(account);
    await exhaustLimit(RATE_LIMITS.signInFailure, getHospitalKey());
    expect(await signIn()).toBe('rate_limited');
    expect(await signIn({ ...SIGNED_OUT_CALLER, ipAddress: '192.0.2.2' })).toBe('ok');
  });

  test('unknown hospital codes are limited without blocking a known one', async () => {
    await hospital.addStaff(account);
    await exhaustLimit(RATE_LIMITS.unknownAccountCode, ipAddress);
    const lookup = server.sendRequest(SIGNED_OUT_CALLER, 'getJoinOptions', {
      hospitalCode: 'ZZZZZZ',
    });
    expect(await getOutcome(lookup)).toBe('rate_limited');
    expect(await signIn()).toBe('ok');
  });

  test('lookups are limited', async () => {
    await exhaustLimit(RATE_LIMITS.accountLookup, ipAddress);
    const lookups = [
      server.sendRequest(SIGNED_OUT_CALLER, 'getJoinOptions', { hospitalCode }),
      server.sendRequest(SIGNED_OUT_CALLER, 'getInvite', { hospitalCode, token: 'X' }),
    ];
    expect(await countOutcomes(lookups)).toEqual({ rate_limited: 2 });
  });

  test('join requests and invite claims are limited', async () => {
    const { token } = await server.sendRequest((await hospital.addAdmin()).caller, 'createInvite', {
      roleId: 'nurse',
      departmentIds: [],
      validDays: 1,
      maxUses: 1,
    });
    await exhaustLimit(RATE_LIMITS.registration, getHospitalKey());
    const registration = { ...buildRegistration(), hospitalCode };
    const requests = [
      server.sendRequest(SIGNED_OUT_CALLER, 'requestToJoin', {
        ...registration,
        departmentIds: [],
      }),
      server.sendRequest(SIGNED_OUT_CALLER, 'claimInvite', { ...registration, token }),
    ];
    expect(await countOutcomes(requests)).toEqual({ rate_limited: 2 });
  });

  test('hospital creation is limited', async () => {
    await exhaustLimit(RATE_LIMITS.hospitalCreation, ipAddress);
    const request = server.sendRequest(SIGNED_OUT_CALLER, 'createHospital', {
      ...buildRegistration(),
      hospitalName: 'Riverside General',
      defaultLang: 'en',
      timeZone: 'UTC',
      stationPhone: '',
    });
    expect(await getOutcome(request)).toBe('rate_limited');
  });

  test('recovery is limited', async () => {
    await exhaustLimit(RATE_LIMITS.recovery, getHospitalKey());
    const request = server.sendRequest(SIGNED_OUT_CALLER, 'recoverAdmin', {
      ...account,
      hospitalCode,
      idempotencyKey: randomUUID(),
      recoveryCode: 'A'.repeat(20),
    });
    expect(await getOutcome(request)).toBe('rate_limited');
  });
});
