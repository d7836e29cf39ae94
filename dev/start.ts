// Usage: npm run dev [-- [--empty] [--host <this computer's network address>]]
import { existsSync, unwatchFile, watchFile } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pWaitFor from 'p-wait-for';
import { createProductionDependencies } from '../functions/src/productionDependencies';
import { DEVELOPMENT_FUNCTIONS_ENTRY, watchFunctions } from '../scripts/lib/bundleFunctions';
import { copyRules, exportEmulatorData, startEmulators } from '../scripts/lib/emulators';
import {
  DEMO_PROJECT_ID,
  getEmulatorEnvironment,
  getEmulatorPorts,
  LOOPBACK_HOST,
} from '../scripts/lib/emulatorSettings';
import { MODELS_DIRECTORY, ROOT_DIRECTORY, RULES_PATH } from '../scripts/lib/paths';
import { assertPortIsFree } from '../scripts/lib/ports';
import { assertEmulatorPrerequisites } from '../scripts/lib/prerequisites';
import { runScript, waitForShutdownSignal } from '../scripts/lib/runScript';
import { formatDemoHospital } from './banner';
import { EXPO_PORT, startExpoServer } from './expoServer';
import { selectTranslator } from './fakes/selectTranslator';
import { createEmulatorChecks, startJobs } from './jobs';
import { markRunning, markStopped, waitForPreviousRun } from './previousRun';
import { repeatJob } from './repeatJob';
import { restoreSignIns } from './restoreSignIns';
import { openDemoHospital } from './seed/openDemoHospital';
import { runSimulatedStaff } from './simulatedStaff';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data', 'current');
const PREVIOUS_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data', 'previous');
/** Not in `.cache`, because the emulator does not watch a path with a dot directory. */
const FUNCTIONS_DIRECTORY = path.join(__dirname, 'functions', 'dist');
const SAVE_INTERVAL_MS = 60_000;
const SIMULATION_INTERVAL_MS = 15_000;

async function archiveData(): Promise<void> {
  if (!existsSync(DATA_DIRECTORY)) return;
  await rm(PREVIOUS_DATA_DIRECTORY, { recursive: true, force: true });
  await rename(DATA_DIRECTORY, PREVIOUS_DATA_DIRECTORY);
  console.log('Moved the saved data to .data/previous.');
}

/** Starts the emulators, and reloads the rules and the functions when they change. */
async function startBackend(isOpenToNetwork: boolean) {
  const stopWatchingFunctions = await watchFunctions(
    DEVELOPMENT_FUNCTIONS_ENTRY,
    FUNCTIONS_DIRECTORY,
  );
  process.env.TRANSLATION_MODELS_DIRECTORY = MODELS_DIRECTORY;
  const emulators = await startEmulators({
    profile: 'development',
    functionsDirectory: FUNCTIONS_DIRECTORY,
    dataDirectory: DATA_DIRECTORY,
    host: isOpenToNetwork ? '0.0.0.0' : LOOPBACK_HOST,
  });
  await markRunning();
  watchFile(RULES_PATH, { interval: 1000 }, () => void copyRules('development'));
  return {
    ...emulators,
    async stop() {
      unwatchFile(RULES_PATH);
      await Promise.all([stopWatchingFunctions(), emulators.stop()]);
    },
  };
}

runScript(async () => {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' }, host: { type: 'string' } },
  });
  const isOpenToNetwork = options.host !== undefined;
  const host = options.host ?? LOOPBACK_HOST;
  const webOrigin = `http://${host}:${EXPO_PORT}`;
  assertEmulatorPrerequisites();
  await waitForPreviousRun();
  await assertPortIsFree(EXPO_PORT);
  if (options.empty) await archiveData();

  const shutdownSignal = waitForShutdownSignal();
  // A SIGKILL of npm reaches no other process. The script's `exec` makes npm the parent.
  const parentId = process.ppid;
  const parentExit = pWaitFor(() => process.ppid !== parentId, { interval: 1000 });
  console.log('Starting the Firebase emulators and Expo…');
  const backend = await startBackend(isOpenToNetwork);

  Object.assign(process.env, getEmulatorEnvironment('development'));
  await restoreSignIns(DATA_DIRECTORY, DEMO_PROJECT_ID);
  const dependencies = createProductionDependencies();
  const room = options.empty ? undefined : await openDemoHospital(dependencies);
  const expoServer = await startExpoServer(host, isOpenToNetwork, room?.roomCode);
  const jobs = startJobs(
    dependencies,
    createEmulatorChecks(dependencies, getEmulatorPorts('development').functions),
  );

  const controller = new AbortController();
  const saveData = () => exportEmulatorData('development', DATA_DIRECTORY);
  const developmentJobs = [
    repeatJob(saveData, SAVE_INTERVAL_MS, controller.signal),
    repeatJob(() => runSimulatedStaff(dependencies), SIMULATION_INTERVAL_MS, controller.signal),
  ];

  console.log('\nWardlight is running. Ctrl-C saves the data and stops everything.\n');
  console.log(`Translator:  ${selectTranslator(MODELS_DIRECTORY).description}`);
  console.log(`Server log:  ${path.relative(ROOT_DIRECTORY, backend.logPath)}`);
  console.log(`Staff:       ${webOrigin}`);
  console.log(room ? await formatDemoHospital(webOrigin, room) : 'Open it to create a hospital.');
  if (isOpenToNetwork) console.warn('\nAnyone on this network can read and change the data.');

  await Promise.race([shutdownSignal, parentExit, backend.exited, expoServer.exited]);
  console.log('\nSaving the data and stopping…');
  controller.abort();
  await Promise.race([Promise.all([jobs.stop(), ...developmentJobs]), backend.exited]);
  const [exitCode] = await Promise.all([backend.exited, backend.stop(), expoServer.stop()]);
  if (exitCode === 0) await markStopped();
  process.exit();
});
