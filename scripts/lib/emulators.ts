import { createWriteStream } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import {
  DEMO_PROJECT_ID,
  getEmulatorPorts,
  LOOPBACK_HOST,
  OFFLINE_ENVIRONMENT,
  type EmulatorProfile,
} from './emulatorSettings';
import { CACHE_DIRECTORY, RULES_PATH } from './paths';
import { assertPortIsFree } from './ports';
import { assertEmulatorPrerequisites } from './prerequisites';
import { startServerProcess } from './startServerProcess';

const READY_MESSAGE = 'All emulators ready';

interface EmulatorOptions {
  profile: EmulatorProfile;
  /** Also runs the functions that were built into this directory. */
  functionsDirectory?: string;
  /** Imported at start and exported at stop. */
  dataDirectory?: string;
  host?: string;
}

interface RunningEmulators {
  logPath: string;
  /** Resolves to the exit code when the Firebase CLI has exited, for any reason. */
  exited: Promise<number | null>;
  stop(): Promise<void>;
}

function getProjectDirectory(profile: EmulatorProfile): string {
  return path.join(CACHE_DIRECTORY, 'emulators', profile);
}

/** The CLI reads ports only from firebase.json, so each profile gets a generated project. */
async function writeProject({
  profile,
  functionsDirectory,
  host = LOOPBACK_HOST,
}: EmulatorOptions) {
  const directory = getProjectDirectory(profile);
  const ports = getEmulatorPorts(profile);
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: functionsDirectory && { source: path.relative(directory, functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config, null, 2));
  await copyRules(profile);
}

/** A running Firestore emulator reloads the rules when its copy changes. */
export async function copyRules(profile: EmulatorProfile): Promise<void> {
  await copyFile(RULES_PATH, path.join(getProjectDirectory(profile), 'firestore.rules'));
}

/**
 * A private temporary and configuration directory keeps the hub locator files of concurrent runs
 * apart, hides the developer's Firebase login, and marks the message of the day as fetched.
 */
async function createCliEnvironment(profile: EmulatorProfile): Promise<NodeJS.ProcessEnv> {
  const directory = path.join(os.tmpdir(), `wardlight-${getEmulatorPorts(profile).hub}`);
  await mkdir(path.join(directory, 'configstore'), { recursive: true });
  await writeFile(
    path.join(directory, 'configstore', 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    // Every concurrent request occupies a 180 MB worker process.
    FUNCTIONS_EMULATOR_PARALLEL: '6',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The optimizing compiler costs a short-lived JVM more CPU time than it saves.
    JAVA_TOOL_OPTIONS: `-Xmx2g -XX:+UseSerialGC ${profile === 'integration' ? '-XX:TieredStopAtLevel=1' : ''}`,
    ...process.env,
    ...OFFLINE_ENVIRONMENT,
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
  };
}

async function startCli(profile: EmulatorProfile, cliArguments: string[]) {
  return startServerProcess('firebase', [...cliArguments, `--project=${DEMO_PROJECT_ID}`], {
    cwd: getProjectDirectory(profile),
    env: await createCliEnvironment(profile),
  });
}

/** Replaces `dataDirectory` with the running emulators' data. */
export async function exportEmulatorData(profile: EmulatorProfile, dataDirectory: string) {
  const cli = await startCli(profile, ['emulators:export', dataDirectory, '--force']);
  const output = await text(cli.stdout);
  if ((await cli.exited) !== 0) throw new Error(`The export to ${dataDirectory} failed\n${output}`);
}

export async function startEmulators(options: EmulatorOptions): Promise<RunningEmulators> {
  const { profile, functionsDirectory, dataDirectory } = options;
  assertEmulatorPrerequisites();
  await Promise.all(Object.values(getEmulatorPorts(profile)).map(assertPortIsFree));
  await writeProject(options);
  if (dataDirectory) await mkdir(dataDirectory, { recursive: true });

  const cli = await startCli(profile, [
    'emulators:start',
    `--only=auth,firestore${functionsDirectory ? ',functions' : ''}`,
    ...(dataDirectory ? [`--import=${dataDirectory}`, '--export-on-exit'] : []),
  ]);
  const { exited, stop } = cli;

  const logPath = path.join(getProjectDirectory(profile), 'emulators.log');
  const logStream = createWriteStream(logPath);
  let startupOutput = '';
  const ready = new Promise<boolean>((resolve) => {
    const handleOutput = (chunk: Buffer) => {
      startupOutput += chunk.toString();
      if (!startupOutput.includes(READY_MESSAGE)) return;
      cli.stdout.off('data', handleOutput);
      resolve(true);
    };
    cli.stdout.on('data', handleOutput);
    void exited.then(() => resolve(false));
  });
  cli.stdout.pipe(logStream, { end: false });
  cli.stderr.pipe(logStream, { end: false });

  // The CLI reports "ready" even when the functions bundle threw while loading.
  if (!(await ready) || startupOutput.includes('Failed to load function definition')) {
    await stop();
    throw new Error(`The emulators did not start. See ${logPath}\n\n${startupOutput}`);
  }
  return { logPath, exited, stop };
}
