import { retry } from 'es-toolkit';
import { createProductionDependencies } from '../../../functions/src/productionDependencies';
import { DEMO_PROJECT_ID, getEmulatorEnvironment } from '../../../scripts/lib/emulatorSettings';
import type { Hospital } from '../../../domain/model/hospital';
import { createRequestSender } from '../../../dev/operations';
import { TestHospital } from '../TestHospital';

const EMULATOR_ENVIRONMENT = getEmulatorEnvironment('browser');

/** The production dependencies in the test's own process, on the emulators that the browsers use. */
export function createBrowserServer() {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const dependencies = createProductionDependencies();
  return {
    dependencies,
    database: dependencies.database,
    sendRequest: createRequestSender(dependencies),
    createHospital: (hospital?: Partial<Hospital>) => TestHospital.create(dependencies, hospital),
  };
}

export type BrowserServer = ReturnType<typeof createBrowserServer>;

async function requestClear(): Promise<void> {
  const { FIRESTORE_EMULATOR_HOST } = EMULATOR_ENVIRONMENT;
  const response = await fetch(
    `http://${FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  if (!response.ok) throw new Error(`Clearing the database failed with status ${response.status}`);
}

/** The emulator refuses while a trigger of the previous test still holds a lock. */
export function clearDatabase(): Promise<void> {
  return retry(requestClear, { retries: 10, delay: 500 });
}
