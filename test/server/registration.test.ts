import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import type { RegistrationSettings } from '../../functions/src/core/dependencies';
import { enforceRateLimit, RATE_LIMITS } from '../../functions/src/core/rateLimit';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { createTestServer, type TestServer } from '../support/testServer';

const OPERATOR_KEY = randomUUID();

function createServer(settings: Partial<RegistrationSettings> = {}) {
  return createTestServer({
    registration: { isOpen: false, operatorKey: OPERATOR_KEY, ...settings },
  });
}

function createHospital(server: TestServer, overrides = {}) {
  return server.sendRequest(SIGNED_OUT_CALLER, 'createHospital', {
    idempotencyKey: randomUUID(),
    displayName: 'Helen Carter',
    login: 'helen',
    password: TEST_PASSWORD,
    lang: 'en',
    hospitalName: 'Riverside General',
    defaultLang: 'en',
    timeZone: 'Europe/London',
    stationPhone: '',
    ...overrides,
  });
}

async function isKeyRequired(server: TestServer) {
  const policy = await server.sendRequest(SIGNED_OUT_CALLER, 'getRegistrationPolicy', {});
  return policy.isOperatorKeyRequired;
}

test('only one of several concurrent requests creates the first hospital', async () => {
  const server = createServer();
  expect(await countOutcomes(range(4).map(() => createHospital(server)))).toEqual({
    ok: 1,
    operator_key_required: 3,
  });
});

test('a retry of the first hospital needs no key', async () => {
  const server = createServer();
  const input = { idempotencyKey: randomUUID() };
  const firstResult = await createHospital(server, input);
  expect(await createHospital(server, input)).toEqual(firstResult);
});

test('deleting the first hospital does not open registration', async () => {
  const server = createServer();
  const { hospitalId } = await createHospital(server);
  await server.database.doc(`hospitals/${hospitalId}`).delete();
  expect(await getOutcome(createHospital(server))).toBe('operator_key_required');
});

test('the form is told of the key once a hospital exists', async () => {
  const server = createServer();
  expect(await isKeyRequired(server)).toBe(false);
  await server.createHospital();
  expect(await isKeyRequired(server)).toBe(true);
});

describe('with a hospital from before the upgrade', () => {
  test.each([
    ['no key', 'operator_key_required', {}, ''],
    ['a wrong key', 'operator_key_required', {}, OPERATOR_KEY.slice(1)],
    ['the key', 'ok', {}, ` ${OPERATOR_KEY} `],
    ['no key where none is set', 'operator_key_required', { operatorKey: null }, ''],
    ['no key under open registration', 'ok', { isOpen: true }, ''],
  ])('a request with %s gets %s', async (_name, outcome, settings, operatorKey) => {
    const server = createServer(settings);
    await server.createHospital();
    expect(await getOutcome(createHospital(server, { operatorKey }))).toBe(outcome);
  });

  test("a wrong key counts against the address's limit, which then refuses the right one", async () => {
    const server = createServer();
    await server.createHospital();
    const limit = RATE_LIMITS.hospitalCreation;
    for (let attemptCount = 1; attemptCount < limit.maxCount; attemptCount += 1) {
      await enforceRateLimit(server.dependencies, limit, SIGNED_OUT_CALLER.ipAddress);
    }
    await getOutcome(createHospital(server, { operatorKey: 'wrong' }));
    const request = createHospital(server, { operatorKey: OPERATOR_KEY });
    expect(await getOutcome(request)).toBe('rate_limited');
  });
});
