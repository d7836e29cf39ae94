import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createStaffCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../dev/testLogins';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import {
  getHospitalCollections,
  getRootCollections,
  readDocument,
  readQuery,
} from '../../functions/src/core/collections';
import { getCredentialCollection } from '../../functions/src/core/credentials';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { createTestServer, type TestServer } from '../support/testServer';

const ACCOUNT = { login: 'helen', password: TEST_PASSWORD };
let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

function createHospital(overrides: { idempotencyKey?: string; timeZone?: string } = {}) {
  return server.sendRequest(SIGNED_OUT_CALLER, 'createHospital', {
    ...ACCOUNT,
    idempotencyKey: randomUUID(),
    displayName: 'Helen Carter',
    lang: 'en',
    hospitalName: 'Riverside General',
    defaultLang: 'es',
    timeZone: 'Europe/Madrid',
    stationPhone: '',
    ...overrides,
  });
}

function signIn(hospitalCode: string, password: string) {
  return server.sendRequest(SIGNED_OUT_CALLER, 'signIn', { ...ACCOUNT, hospitalCode, password });
}

const readHospitals = () => readQuery(getRootCollections(server.database).hospitals);

describe('createHospital', () => {
  test('it stores the settings, the built-in roles and the default chains', async () => {
    const { hospitalId, hospitalCode } = await createHospital();
    const collections = getHospitalCollections(server.database, hospitalId);
    expect(await readDocument(collections.hospital)).toMatchObject({
      name: 'Riverside General',
      code: hospitalCode,
      defaultLang: 'es',
      timeZone: 'Europe/Madrid',
      stationPhone: null,
    });
    expect(await readQuery(collections.roles)).toHaveLength(6);
    expect(await readQuery(collections.chainSteps)).toHaveLength(5);
  });

  test('its creator is an administrator', async () => {
    const { hospitalId } = await createHospital();
    const { staff } = getHospitalCollections(server.database, hospitalId);
    expect(await readQuery(staff)).toMatchObject([
      { login: 'helen', isAdmin: true, status: 'active' },
    ]);
  });

  test('its creator can sign in', async () => {
    const { hospitalCode } = await createHospital();
    expect(await getOutcome(signIn(hospitalCode, ACCOUNT.password))).toBe('ok');
  });

  test('neither the password nor the recovery code is stored', async () => {
    const { hospitalId, recoveryCode } = await createHospital();
    const collections = getHospitalCollections(server.database, hospitalId);
    const storedText = JSON.stringify([
      await readQuery(getCredentialCollection(collections)),
      await readQuery(collections.staff),
      await readQuery(collections.logEntries),
    ]);
    expect(storedText).not.toContain(ACCOUNT.password);
    expect(storedText).not.toContain(recoveryCode);
  });

  test('a retry returns the first result', async () => {
    const idempotencyKey = randomUUID();
    const firstResult = await createHospital({ idempotencyKey });
    expect(await createHospital({ idempotencyKey })).toEqual(firstResult);
  });

  test('concurrent retries create one hospital', async () => {
    const idempotencyKey = randomUUID();
    const results = await Promise.all(range(3).map(() => createHospital({ idempotencyKey })));
    const codes = new Set(results.map(({ hospitalCode }) => hospitalCode));
    expect((await readHospitals()).map(({ code }) => code)).toEqual([...codes]);
    expect(codes.size).toBe(1);
  });

  test.each(['Mars/Olympus', '+02:00', ''])('time zone "%s" writes nothing', async (timeZone) => {
    expect(await getOutcome(createHospital({ timeZone }))).toBe('invalid_request');
    expect(await server.database.listCollections()).toEqual([]);
  });
});

describe('recoverAdmin', () => {
  const password = OTHER_TEST_PASSWORD;
  let createdHospital: Awaited<ReturnType<typeof createHospital>>;

  beforeEach(async () => {
    createdHospital = await createHospital();
  });

  function recoverAdmin(
    overrides: { idempotencyKey?: string; recoveryCode?: string; login?: string } = {},
  ) {
    return server.sendRequest(SIGNED_OUT_CALLER, 'recoverAdmin', {
      idempotencyKey: randomUUID(),
      hospitalCode: createdHospital.hospitalCode,
      recoveryCode: createdHospital.recoveryCode,
      login: ACCOUNT.login,
      password,
      ...overrides,
    });
  }

  test('the code sets a new password', async () => {
    await recoverAdmin();
    expect(await getOutcome(signIn(createdHospital.hospitalCode, password))).toBe('ok');
  });

  test('a code works once, even for concurrent requests', async () => {
    expect(await countOutcomes([recoverAdmin(), recoverAdmin()])).toEqual({
      ok: 1,
      wrong_recovery_code: 1,
    });
  });

  test('the returned code works next time', async () => {
    const { recoveryCode } = await recoverAdmin();
    expect(await getOutcome(recoverAdmin({ recoveryCode }))).toBe('ok');
  });

  test('a retry returns the same next code', async () => {
    const idempotencyKey = randomUUID();
    const firstResult = await recoverAdmin({ idempotencyKey });
    expect(await recoverAdmin({ idempotencyKey })).toEqual(firstResult);
  });

  test('a wrong code is refused before the login is looked at', async () => {
    const request = recoverAdmin({ recoveryCode: 'A'.repeat(20), login: 'nobody' });
    expect(await getOutcome(request)).toBe('wrong_recovery_code');
  });

  test('the right code with a forgotten login lists the administrators', async () => {
    await expect(recoverAdmin({ login: 'nobody' })).rejects.toMatchObject({
      code: 'admin_not_found',
      params: { logins: 'helen' },
    });
  });

  test('replacing the code invalidates the old one', async () => {
    const { hospitalId } = createdHospital;
    const caller = createStaffCaller({ hospitalId, id: getStaffId(hospitalId, ACCOUNT.login) });
    const { recoveryCode } = await server.sendRequest(caller, 'replaceRecoveryCode', {});
    expect(await getOutcome(recoverAdmin())).toBe('wrong_recovery_code');
    expect(await getOutcome(recoverAdmin({ recoveryCode }))).toBe('ok');
  });
});
