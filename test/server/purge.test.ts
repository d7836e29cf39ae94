import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { DEFAULT_ALERT_SETTINGS } from '../../domain/model/hospital';
import { createFirestorePushSender } from '../../functions/src/alerts/firestorePushSender';
import { readQuery } from '../../functions/src/core/collections';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { CallScenario } from '../support/CallScenario';
import { expectLog } from '../support/expectLog';
import type { TestStaff } from '../support/TestHospital';

const SECONDS_PER_DAY = 86_400;
const CALL_DATA_COLLECTIONS = ['calls', 'messages', 'voiceFiles', 'alerts', 'callRequests'];

let scenario: CallScenario;
let nurse: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create({
    createPushSender: (hospitalId) => {
      const { database, clock } = scenario.server;
      return createFirestorePushSender(database, hospitalId, clock.getCurrentTime);
    },
  });
  nurse = await scenario.addStaff('nurse');
});

async function createCallWithChat(): Promise<string> {
  const callId = await scenario.createCall();
  const call = scenario.hospital.collections.calls.doc(callId);
  await call.collection('messages').add({ text: 'Hello' });
  await call.collection('voiceFiles').add({ bytes: Buffer.from('voice') });
  return callId;
}

const cancelCall = (callId: string) =>
  scenario.server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'cancelled' });

async function purgeOnDay(day: number): Promise<void> {
  scenario.skipToSecond(day * SECONDS_PER_DAY);
  await runPurgeJob(scenario.server.dependencies);
}

async function listNonEmptyCollections(names = CALL_DATA_COLLECTIONS): Promise<string[]> {
  const { database } = scenario.server;
  const snapshots = await Promise.all(names.map((name) => database.collectionGroup(name).get()));
  return names.filter((_name, index) => !snapshots[index]?.empty);
}

test('an expired call leaves no message, voice file, alert or bookkeeping', async () => {
  await cancelCall(await createCallWithChat());
  await purgeOnDay(31);
  expect(await listNonEmptyCollections([...CALL_DATA_COLLECTIONS, 'roomActivities'])).toEqual([]);
});

test('an open call keeps everything, however old it is', async () => {
  await createCallWithChat();
  await purgeOnDay(100);
  expect(await listNonEmptyCollections()).toEqual(CALL_DATA_COLLECTIONS);
});

test('retention counts from the end of the call', async () => {
  const callId = await createCallWithChat();
  scenario.skipToSecond(2 * SECONDS_PER_DAY);
  await cancelCall(callId);
  await purgeOnDay(31);
  expect(await listNonEmptyCollections()).toEqual(CALL_DATA_COLLECTIONS);
});

test('each hospital has its own retention, over more calls than one page holds', async () => {
  const alertSettings = { ...DEFAULT_ALERT_SETTINGS, retentionDays: 7 };
  const shortHospital = await scenario.server.createHospital({ alertSettings });
  await Promise.all(range(35).map(() => shortHospital.addCall({ status: 'resolved' })));
  await scenario.hospital.addCall({ status: 'resolved' });
  await purgeOnDay(8);
  expect(await readQuery(shortHospital.collections.calls)).toEqual([]);
  expect(await readQuery(scenario.hospital.collections.calls)).toHaveLength(1);
});

test('the next run finishes what an interrupted run left', async () => {
  expectLog(/The purge failed.*Injected interruption/);
  await cancelCall(await createCallWithChat());
  jest.spyOn(scenario.server.database, 'batch').mockImplementationOnce(() => {
    throw new Error('Injected interruption');
  });
  await purgeOnDay(31);
  expect(await listNonEmptyCollections()).toContain('calls');
  await purgeOnDay(31);
  expect(await listNonEmptyCollections()).toEqual([]);
});

test('old alerts that belong to no call are deleted', async () => {
  await scenario.server.sendRequest(nurse.caller, 'sendTestAlert', { token: nurse.token });
  await purgeOnDay(31);
  expect(await listNonEmptyCollections(['alerts'])).toEqual([]);
});

test('old help requests are deleted only if they are closed', async () => {
  await scenario.hospital.addHelpRequest({ status: 'closed' });
  await scenario.hospital.addHelpRequest({ status: 'open' });
  await purgeOnDay(31);
  const helpRequests = await readQuery(scenario.hospital.collections.helpRequests);
  expect(helpRequests).toMatchObject([{ status: 'open' }]);
});

test('a long-unseen personal device is removed, and a shared post is kept', async () => {
  const { hospital, server } = scenario;
  const lastSeen = subDays(server.clock.getCurrentTime(), 121);
  await hospital.collections.devices.doc(nurse.token).update({ lastSeen });
  const post = await hospital.addSharedPost({ lastSeen });
  await purgeOnDay(0);
  expect(await readQuery(hospital.collections.devices)).toMatchObject([{ id: post.id }]);
  expect((await hospital.readStaff(nurse.id)).pushTokens).toEqual([]);
});
