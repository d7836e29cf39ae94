import { createPatientCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { deriveId } from '../../functions/src/core/derivedIds';
import { getLoginChanges } from '../../functions/src/migrations/loginChanges';
import { decodeCustomToken } from '../support/customTokens';
import { countOutcomes, getOutcome } from '../support/outcomes';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let hospital: TestHospital;
let admin: TestStaff;

beforeEach(async () => {
  hospital = await server.createHospital();
  admin = await hospital.addAdmin();
});

describe('logins', () => {
  const createAccount = (login: string) =>
    server.sendRequest(admin.caller, 'createStaff', {
      displayName: 'İpek Işık',
      login,
      password: TEST_PASSWORD,
      roleIds: ['nurse'],
      departmentIds: [],
    });

  async function signIn(login: string) {
    const input = { hospitalCode: hospital.document.code, login, password: TEST_PASSWORD };
    const { customToken } = await server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input);
    return decodeCustomToken(customToken);
  }

  function addFormat1Account(typedLogin: string) {
    const login = typedLogin.toLowerCase();
    return hospital.addStaff({
      id: deriveId('staff', hospital.id, login),
      login,
      password: TEST_PASSWORD,
    });
  }

  async function migrateAccount({ id }: TestStaff) {
    const reference = hospital.collections.staff.doc(id);
    await reference.update(getLoginChanges(await reference.get()) ?? {});
  }

  test.each([
    ['İpek', 'ipek'],
    ['ışık', 'IŞIK'],
  ])('a new account %s is found as %s', async (login, typedLogin) => {
    await createAccount(login);
    expect(await getOutcome(signIn(typedLogin))).toBe('password_change_required');
  });

  test('of İpek and ipek, created at once, one gets the login', async () => {
    expect(await countOutcomes(['İpek', 'ipek'].map(createAccount))).toEqual({
      ok: 1,
      login_taken: 1,
    });
  });

  test('İpek of data format 1 signs in before the migration', async () => {
    const { id } = await addFormat1Account('İpek');
    expect(await signIn('İpek')).toMatchObject({ uid: id });
  });

  test('İpek of data format 1 signs in as ipek after the migration', async () => {
    const account = await addFormat1Account('İpek');
    await migrateAccount(account);
    expect(await signIn('ipek')).toMatchObject({ uid: account.id });
  });

  test('İpek of data format 1 keeps ipek from being taken', async () => {
    await migrateAccount(await addFormat1Account('İpek'));
    expect(await getOutcome(createAccount('ipek'))).toBe('login_taken');
  });

  test('two people of data format 1, İpek and ipek, each keep their own account', async () => {
    const accounts = await Promise.all(['İpek', 'ipek'].map(addFormat1Account));
    await Promise.all(accounts.map(migrateAccount));
    expect([await signIn('İpek'), await signIn('ipek')]).toMatchObject(
      accounts.map(({ id }) => ({ uid: id })),
    );
  });
});

describe('role names', () => {
  test.each(['Head nurse', 'HEAD-NURSE', 'Administrator', 'Médecin'])(
    '"%s" is taken by a built-in role',
    async (name) => {
      const request = server.sendRequest(admin.caller, 'createRole', {
        name,
        receivesEmergency: false,
      });
      expect(await getOutcome(request)).toBe('role_name_taken');
    },
  );

  test('a custom role cannot be renamed to a built-in one', async () => {
    const { id: roleId } = await hospital.addRole();
    const request = server.sendRequest(admin.caller, 'updateRole', { roleId, name: 'Head nurse' });
    expect(await getOutcome(request)).toBe('role_name_taken');
  });

  test('a role that already has such a name can still be edited', async () => {
    const { id: roleId } = await hospital.addRole({ name: 'Head nurse', receivesEmergency: false });
    const request = server.sendRequest(admin.caller, 'updateRole', {
      roleId,
      receivesEmergency: true,
    });
    expect(await getOutcome(request)).toBe('ok');
  });
});

describe('the station phone', () => {
  test('reaches the patient ready to dial, however it was stored', async () => {
    await hospital.collections.hospital.update({ stationPhone: '+44 (0)20 7946 0958 #11' });
    const { roomCode } = hospital.room;
    expect(await server.sendRequest(createPatientCaller(), 'getRoom', { roomCode })).toMatchObject({
      stationPhone: '+44 20 7946 0958 x11',
    });
  });

  test('is refused if it is too short for its country', async () => {
    const request = server.sendRequest(admin.caller, 'updateHospital', {
      stationPhone: '+44 20 79',
    });
    expect(await getOutcome(request)).toBe('phone_invalid');
  });
});
