import { randomUUID } from 'node:crypto';
import { startJobs } from '../../dev/jobs';
import { DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { DEFAULT_ALERT_SETTINGS } from '../../domain/model/hospital';
import { getHospitalCollections, readQuery } from '../../functions/src/core/collections';
import { getCredentialCollection } from '../../functions/src/core/credentials';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { CallScenario } from '../support/CallScenario';
import { completeMigrations, createFixtureServer } from '../support/dataFixtures';

const SECONDS_PER_DAY = 86_400;

let scenario: CallScenario;

beforeEach(async () => {
  scenario = await CallScenario.create();
  await scenario.addStaff('nurse');
});

async function purgeOnDay(day: number): Promise<void> {
  scenario.skipToSecond(day * SECONDS_PER_DAY);
  await runPurgeJob(scenario.server.dependencies);
}

describe('the log', () => {
  test.each([
    [364, ['call_sent']],
    [366, []],
  ])('on day %i by default holds %j', async (day, expectedActions) => {
    await scenario.createCall();
    await purgeOnDay(day);
    expect(await scenario.listLogActions()).toEqual(expectedActions);
  });

  test("follows the hospital's setting", async () => {
    const alertSettings = { ...DEFAULT_ALERT_SETTINGS, logRetentionDays: 90 };
    await scenario.hospital.collections.hospital.update({ alertSettings });
    await scenario.createCall();
    await purgeOnDay(91);
    expect(await scenario.listLogActions()).toEqual([]);
  });

  test('of an upgraded hospital loses no entry before an administrator chooses a period', async () => {
    const server = await createFixtureServer(1);
    await completeMigrations(server, MIGRATIONS);
    const { logEntries } = getHospitalCollections(server.database, DEMO_HOSPITAL_ID);
    const entries = await readQuery(logEntries);
    server.clock.advanceSeconds(2500 * SECONDS_PER_DAY);
    await runPurgeJob(server.dependencies);
    expect(entries).not.toEqual([]);
    expect(await readQuery(logEntries)).toEqual(entries);
  });

  test('holds no reason or message text, also of a joined or refused call', async () => {
    const { server, hospital, patient } = scenario;
    const sendReason = (text: string) =>
      server.sendRequest(patient, 'createCall', { ...scenario.buildCallInput(), text });
    const { callId } = await sendReason('Confidential reason');
    await server.sendRequest(patient, 'sendMessage', {
      hospitalId: hospital.id,
      callId,
      messageId: randomUUID(),
      lang: 'en',
      content: { kind: 'text', text: 'Confidential message' },
    });
    await sendReason('Confidential second reason');
    await sendReason('Confidential third reason');
    await expect(sendReason('Confidential refusal')).rejects.toMatchObject({
      code: 'call_limit_reached',
    });
    expect(JSON.stringify(await hospital.readLogEntries())).not.toContain('Confidential');
  });

  test('is purged by the development jobs', async () => {
    await scenario.createCall();
    scenario.skipToSecond(366 * SECONDS_PER_DAY);
    await startJobs(scenario.server.dependencies, {}).stop();
    expect(await scenario.listLogActions()).not.toContain('call_sent');
  });
});

describe('an applicant', () => {
  async function rejectApplicantOnDay(day: number) {
    const admin = await scenario.hospital.addAdmin({ id: 'admin' });
    await scenario.addStaff('applicant', { status: 'pending', password: 'a long password' });
    scenario.skipToSecond(day * SECONDS_PER_DAY);
    await scenario.server.sendRequest(admin.caller, 'rejectJoinRequest', { staffId: 'applicant' });
  }

  async function listAccountDocumentIds() {
    const { collections } = scenario.hospital;
    const results = await Promise.all([
      collections.staff.get(),
      getCredentialCollection(collections).get(),
    ]);
    return results.flatMap(({ docs }) => docs.map(({ id }) => id));
  }

  test('who was rejected is deleted with the password hash', async () => {
    await rejectApplicantOnDay(0);
    await purgeOnDay(31);
    expect(await listAccountDocumentIds()).toEqual(['admin', 'nurse']);
  });

  test('is kept for the retention period after the rejection, not after the request', async () => {
    await rejectApplicantOnDay(30);
    await purgeOnDay(31);
    expect(await listAccountDocumentIds()).toEqual([
      'admin',
      'applicant',
      'nurse',
      'password_applicant',
    ]);
  });
});
