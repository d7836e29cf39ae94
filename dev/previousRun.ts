import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pWaitFor from 'p-wait-for';
import { getEmulatorPorts, LOOPBACK_HOST } from '../scripts/lib/emulatorSettings';
import { CACHE_DIRECTORY } from '../scripts/lib/paths';
import { isPortListening } from '../scripts/lib/ports';
import { EXPO_PORT } from './expoServer';

const { hub: HUB_PORT, firestore: FIRESTORE_PORT } = getEmulatorPorts('development');

/** Exists from the emulators' start until their orderly stop. */
const MARKER_PATH = path.join(CACHE_DIRECTORY, `development-${HUB_PORT}.running`);

const STOP_TIMEOUT_MS = 30_000;

export async function markRunning(): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(MARKER_PATH, '');
}

export function markStopped(): Promise<void> {
  return rm(MARKER_PATH, { force: true });
}

function waitUntilPortIsFree(port: number): Promise<void> {
  const message = `Port ${port} is still in use. Is "npm run dev" running in another terminal?`;
  return pWaitFor(async () => !(await isPortListening(port)), {
    interval: 250,
    timeout: { milliseconds: STOP_TIMEOUT_MS, message },
  });
}

/** After a killed run, waits until its servers have saved their data and stopped. */
export async function waitForPreviousRun(): Promise<void> {
  if (!existsSync(MARKER_PATH)) return;
  console.log('Waiting for the previous run to stop…');
  await Promise.all([EXPO_PORT, HUB_PORT].map(waitUntilPortIsFree));
  // Firestore's Java process outlives a Firebase CLI that was killed too. It may close the
  // connection without a response.
  const shutdownUrl = `http://${LOOPBACK_HOST}:${FIRESTORE_PORT}/shutdown`;
  await fetch(shutdownUrl, { method: 'POST' }).catch(() => null);
  await waitUntilPortIsFree(FIRESTORE_PORT);
}
