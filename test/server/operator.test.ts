import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { DEMO_HOSPITAL_CODE, DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getHospitalCollections, readQuery } from '../../functions/src/core/collections';
import {
  deleteHospital,
  findHospital,
  resumeHospital,
  suspendHospital,
} from '../../functions/src/operator/hospitals';
import { CallScenario } from '../support/CallScenario';
import { createFixtureServer } from '../support/dataFixtures';
import { readRawDocuments } from '../support/rawDocuments';
import { runOperatorScript } from '../support/runOperatorScript';
import type { TestStaff } from '../support/TestHospital';
import type { TestServer } from '../support/testServer';

const SUSPENDED = { code: 'hospital_suspended' };

describe('a suspended hospital', () => {
  let scenario: CallScenario;
  let nurse: TestStaff;

  beforeEach(async () => {
    scenario = await CallScenario.create();
    nurse = await scenario.hospital.addStaff({ password: TEST_PASSWORD });
  });

  const suspendTestHospital = () =>
    suspendHospital(scenario.server.dependencies, scenario.hospital.document);

  test("refuses a patient's call with the reason", async () => {
    await suspendTestHospital();
    await expect(scenario.createCall('emergency')).rejects.toMatchObject(SUSPENDED);
  });

  test("gives a room's patient the reason and the station's phone", async () => {
    await suspendTestHospital();
    const { room, document } = scenario.hospital;
    expect(
      await scenario.server.sendRequest(SIGNED_OUT_CALLER, 'getRoom', { roomCode: room.roomCode }),
    ).toMatchObject({ isSuspended: true, stationPhone: document.stationPhone });
  });

  test('refuses a sign-in with the reason', async () => {
    await suspendTestHospital();
    const hospitalCode = scenario.hospital.document.code;
    const input = { hospitalCode, login: nurse.login, password: TEST_PASSWORD };
    await expect(
      scenario.server.sendRequest(SIGNED_OUT_CALLER, 'signIn', input),
    ).rejects.toMatchObject(SUSPENDED);
  });

  test('refuses the operations of staff who are signed in', async () => {
    const admin = await scenario.hospital.addAdmin();
    await suspendTestHospital();
    const input = { rows: [{ departmentName: 'Surgery', label: '1' }] };
    await expect(
      scenario.server.sendRequest(admin.caller, 'importRooms', input),
    ).rejects.toMatchObject(SUSPENDED);
  });

  test('lets staff sign out', async () => {
    await suspendTestHospital();
    await scenario.server.sendRequest(nurse.caller, 'unregisterDevice', { token: nurse.token });
    expect((await scenario.hospital.readStaff(nurse.id)).pushTokens).toEqual([]);
  });

  test('stops escalating its open calls and help requests', async () => {
    await scenario.createCall('emergency');
    const nextEscalationAt = scenario.server.clock.getCurrentTime();
    await scenario.hospital.addHelpRequest({ nextEscalationAt });
    scenario.takeAlerts();
    await suspendTestHospital();
    await scenario.runJobUntilSecond(120);
    expect(scenario.takeAlerts()).toEqual([]);
  });

  test('has no refused emergency left ringing', async () => {
    const refusedCall = scenario.hospital.collections.hospital.collection('refusedCalls').doc();
    await refusedCall.set({ isDismissed: false });
    await suspendTestHospital();
    expect((await refusedCall.get()).data()).toEqual({ isDismissed: true });
  });

  test('takes calls again once it is resumed, and logs both steps once', async () => {
    await suspendTestHospital();
    await suspendTestHospital();
    scenario.skipToSecond(1);
    await resumeHospital(scenario.server.dependencies, scenario.hospital.document);
    scenario.skipToSecond(2);
    await scenario.createCall();
    expect(await scenario.listLogActions()).toEqual([
      'hospital_suspended',
      'hospital_resumed',
      'call_sent',
    ]);
  });

  test('does not affect another hospital', async () => {
    const otherHospital = await scenario.server.createHospital();
    await suspendHospital(scenario.server.dependencies, otherHospital.document);
    await scenario.createCall();
    expect(scenario.takeAlerts()).toHaveLength(1);
  });
});

describe('deletion', () => {
  let server: TestServer;

  beforeEach(async () => {
    server = await createFixtureServer(1);
  });

  afterEach(() => jest.restoreAllMocks());

  const findFixtureHospital = () => findHospital(server.database, DEMO_HOSPITAL_CODE);
  const deleteFixtureHospital = async () =>
    deleteHospital(server.dependencies, await findFixtureHospital());

  /** Rate counters hold only a hash and a count, and expire by themselves. */
  async function listStoredPaths(): Promise<string[]> {
    const paths = (await readRawDocuments(server.projectId)).map(({ path }) => path);
    return paths.filter((path) => !path.startsWith('rateLimits/'));
  }

  async function interruptDeletion() {
    jest.spyOn(server.database, 'recursiveDelete').mockRejectedValueOnce(new Error('Injected'));
    await expect(deleteFixtureHospital()).rejects.toThrow('Injected');
  }

  function runDeleteCommand(typedCode: string) {
    const options = ['--project', server.projectId, '--code', DEMO_HOSPITAL_CODE];
    return runOperatorScript('manageHospitals.ts', ['delete', ...options], `${typedCode}\n`);
  }

  test("leaves only the other hospitals' documents", async () => {
    const deletedPaths = await listStoredPaths();
    const otherHospital = await server.createHospital();
    await otherHospital.addStaff();
    const otherPaths = (await listStoredPaths()).filter((path) => !deletedPaths.includes(path));
    await deleteFixtureHospital();
    expect(await listStoredPaths()).toEqual(otherPaths);
  });

  test('deletes the users of its staff and shared posts, also of a removed post', async () => {
    const hospital = await server.createHospital();
    const [admin, post, removedPost] = await Promise.all([
      hospital.addAdmin(),
      hospital.addSharedPost(),
      hospital.addSharedPost(),
    ]);
    const { auth } = server.dependencies;
    for (const uid of [admin.id, post.id, removedPost.id, 'other']) await auth.createUser({ uid });
    await server.sendRequest(admin.caller, 'revokeDevice', { deviceId: removedPost.id });
    await deleteHospital(server.dependencies, hospital.document);
    expect((await auth.listUsers()).users.map(({ uid }) => uid)).toEqual(['other']);
  });

  test('that was interrupted is finished by repeating it', async () => {
    await interruptDeletion();
    await deleteFixtureHospital();
    expect(await listStoredPaths()).toEqual([]);
  });

  test('that was interrupted cannot be resumed as a hospital', async () => {
    await interruptDeletion();
    await expect(resumeHospital(server.dependencies, await findFixtureHospital())).rejects.toThrow(
      'partly deleted',
    );
  });

  test('by the command needs the typed code', async () => {
    const { status, stderr } = runDeleteCommand('yes');
    expect({ status, stderr }).toEqual({
      status: 1,
      stderr: expect.stringContaining('Nothing was deleted'),
    });
    const { staff } = getHospitalCollections(server.database, DEMO_HOSPITAL_ID);
    expect(await readQuery(staff)).not.toEqual([]);
  });

  test('by the command follows the typed code', async () => {
    expect(runDeleteCommand(DEMO_HOSPITAL_CODE.toLowerCase())).toMatchObject({ status: 0 });
    expect(await listStoredPaths()).toEqual([]);
  });
});
