import { randomUUID } from 'node:crypto';
import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { FakePushSender } from '../../dev/fakes/FakePushSender';
import type { Hospital } from '../../domain/model/hospital';
import { createFirestorePushSender } from '../../functions/src/alerts/firestorePushSender';
import { OPEN_REGISTRATION, type ServerDependencies } from '../../functions/src/core/dependencies';
import { createRequestSender } from '../../dev/operations';
import { TestClock } from './TestClock';
import { TestHospital } from './TestHospital';

/** Each server has its own project, so a job's collection-group query sees only its data. */
export function createTestServer(overrides: Partial<ServerDependencies> = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST is not set. Run this test with "npm run test:server".',
    );
  }
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const clock = new TestClock();
  const pushSender = new FakePushSender();
  const dependencies: ServerDependencies = {
    database: getFirestore(app),
    auth: getAuth(app),
    getCurrentTime: clock.getCurrentTime,
    registration: OPEN_REGISTRATION,
    createPushSender: () => pushSender,
    translator: { translate: () => Promise.reject(new Error('This server has no translator')) },
    ...overrides,
  };
  return {
    projectId,
    clock,
    pushSender,
    dependencies,
    database: dependencies.database,
    sendRequest: createRequestSender(dependencies),
    createHospital: (hospital?: Partial<Hospital>) => TestHospital.create(dependencies, hospital),
  };
}

export type TestServer = ReturnType<typeof createTestServer>;

/** A test server that stores alerts as production does, instead of recording them in memory. */
export function createServerWithRealSender(): TestServer {
  const server: TestServer = createTestServer({
    createPushSender: (hospitalId) =>
      createFirestorePushSender(server.database, hospitalId, server.clock.getCurrentTime),
  });
  return server;
}

export async function closeTestServers(): Promise<void> {
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
}
