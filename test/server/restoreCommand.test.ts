import { getFirestore } from 'firebase-admin/firestore';
import { runOperatorScript } from '../support/runOperatorScript';
import { TestHospital } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const live = createTestServer();

const runPrepareCommand = (database: string) =>
  runOperatorScript('prepareRestore.ts', ['--project', live.projectId, '--database', database]);

test('refuses the live database', () => {
  expect(runPrepareCommand('(default)')).toMatchObject({ status: 1 });
});

test('closes the calls of the named database only', async () => {
  const hospital = await live.createHospital();
  const liveCall = await hospital.addCall();
  const copyDatabase = getFirestore(live.dependencies.auth.app, 'restored');
  const copy = await TestHospital.create({ ...live.dependencies, database: copyDatabase });
  const { id } = await copy.addCall();
  expect(runPrepareCommand('restored')).toMatchObject({ status: 0 });
  expect((await copy.readCall(id)).status).toBe('cancelled');
  expect(await hospital.readCall(liveCall.id)).toEqual(liveCall);
  await copyDatabase.terminate();
});
