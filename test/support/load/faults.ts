import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { delay, noop, retry } from 'es-toolkit';
import fc from 'fast-check';
import type { Call } from '../../../domain/model/call';
import { handleCallWritten } from '../../../functions/src/calls/statusLog';
import type { ServerDependencies } from '../../../functions/src/core/dependencies';
import { bundleFunctions } from '../../../scripts/lib/bundleFunctions';
import { getEmulatorPorts, LOOPBACK_HOST } from '../../../scripts/lib/emulatorSettings';
import { CACHE_DIRECTORY } from '../../../scripts/lib/paths';
import type { TestHospital } from '../TestHospital';
import { LOAD_SEED } from './loadScenario';
import type { Transport } from './requests';

/** The first port after the emulators' own. */
const CALLABLE_PORT = getEmulatorPorts('browser').tasks + 1;

const SERVER_DIRECTORY = path.join(CACHE_DIRECTORY, 'serverProcess');

/** Call it once before starting a ServerProcess. A bundle restarts much faster than its sources. */
export function bundleServerProcess(): Promise<void> {
  return bundleFunctions('test/support/load/serverProcess.ts', SERVER_DIRECTORY);
}

/** A production handler in a child process. */
export class ServerProcess {
  private child: ChildProcess | null = null;

  constructor(private readonly role: 'callable' | 'job') {}

  async start(): Promise<void> {
    this.child = fork(path.join(SERVER_DIRECTORY, 'index.js'), [this.role, `${CALLABLE_PORT}`], {
      execArgv: [],
      stdio: 'ignore',
    });
    await once(this.child, 'message', { signal: AbortSignal.timeout(60_000) });
  }

  /** Ends the process in the middle of whatever it is doing. */
  async stop(): Promise<void> {
    if (this.child?.kill('SIGKILL')) await once(this.child, 'exit');
  }
}

/** Reaches the callable's ServerProcess, and rejects while that is stopped. */
export const postToServerProcess: Transport = (data, idToken) =>
  fetch(`http://${LOOPBACK_HOST}:${CALLABLE_PORT}/`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });

/** Loses one response in five after the commit. */
export function createLossyTransport(): Transport {
  const dropFlags = fc.sample(fc.constantFrom(true, false, false, false, false), {
    seed: LOAD_SEED,
    numRuns: 20_000,
    unbiased: true,
  });
  return async (data, idToken) => {
    const response = await postToServerProcess(data, idToken);
    if (!dropFlags.pop()) return response;
    await response.body?.cancel();
    throw new Error('Injected loss of a response');
  };
}

/** Runs the status trigger a second time for each change, racing the emulator's own run. */
export function replayTriggers(dependencies: ServerDependencies, hospital: TestHospital) {
  const previousCalls = new Map<string, Call>();
  const replays: Promise<void>[] = [];
  const stopListening = hospital.collections.calls.onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) {
      const [before, after] = [previousCalls.get(doc.id), doc.data()];
      previousCalls.set(doc.id, after);
      // A listener can merge writes, and only a pair that a trigger could receive is a replay.
      const isCreation = before === undefined && doc.createTime.isEqual(doc.updateTime);
      const isFinalChange = before?.status === 'accepted' && after.status === 'resolved';
      if (isCreation || isFinalChange) {
        // The deployed trigger is retried after a failure too.
        const runTrigger = () => handleCallWritten(dependencies, before, after);
        replays.push(retry(runTrigger, { retries: 5, delay: 1000 }));
      }
    }
  });
  return async (): Promise<number> => {
    stopListening();
    return (await Promise.all(replays)).length;
  };
}

/** Sends the page's call requests through `transport`, so that they meet its faults. */
export async function routeCallRequests(page: Page, transport: Transport): Promise<void> {
  await page.route('**/handleCallRequest', async (route) => {
    const { data } = route.request().postDataJSON() as { data: unknown };
    const idToken = route.request().headers().authorization?.replace('Bearer ', '') ?? '';
    const response = await transport(data, idToken).catch(() => null);
    if (response === null) return route.abort();
    await route.fulfill({ status: response.status, json: await response.json() });
  });
}

/** Alternates `upSeconds` of service with an outage until `signal` aborts. Returns their count. */
export async function repeatOutages(
  target: { stop(): Promise<unknown>; start(): Promise<unknown> },
  { upSeconds, downSeconds }: { upSeconds: number; downSeconds: number },
  signal: AbortSignal,
): Promise<number> {
  for (let outageCount = 0; ; outageCount += 1) {
    await delay(upSeconds * 1000, { signal }).catch(noop);
    if (signal.aborted) return outageCount;
    await target.stop();
    await delay(downSeconds * 1000);
    await target.start();
  }
}
