import { expect, test } from '../support/browser/fixtures';
import {
  createLossyTransport,
  repeatOutages,
  replayAcceptances,
  replayTriggers,
  ServerProcess,
} from '../support/load/faults';
import { findViolations } from '../support/load/invariants';
import { FULL_LOAD, prepareLoad, QUICK_LOAD } from '../support/load/loadScenario';

const SIZE = process.env.FULL_LOAD ? FULL_LOAD : QUICK_LOAD;

const callable = new ServerProcess('callable');
const job = new ServerProcess('job');

test.beforeEach(() => Promise.all([callable.start(), job.start()]));
test.afterEach(() => Promise.all([callable.stop(), job.stop()]));

test('crashes, lost responses, failed sends, replays and outages lose and duplicate nothing', async ({
  server,
  hospital,
  jobs,
}) => {
  test.setTimeout(SIZE.durationSeconds * 5000 + 300_000);
  await jobs.stop();
  const load = await prepareLoad(server.dependencies.auth, hospital, SIZE);
  const unstableClients = load.clients.filter((_client, index) => index % 2 === 0);
  const clientNetwork = {
    stop: () => Promise.all(unstableClients.map((client) => client.disconnect())),
    start: () => Promise.all(unstableClients.map((client) => client.reconnect())),
  };

  const stopReplaying = replayTriggers(server.dependencies, hospital);
  const controller = new AbortController();
  const outageCounts = Promise.all([
    repeatOutages(callable, { upSeconds: 7, downSeconds: 1 }, controller.signal),
    repeatOutages(job, { upSeconds: 5, downSeconds: 2 }, controller.signal),
    repeatOutages(clientNetwork, { upSeconds: 4, downSeconds: 3 }, controller.signal),
  ]);
  const transport = replayAcceptances(server.dependencies, hospital, createLossyTransport());
  const journeys = await load.run(transport).finally(() => controller.abort());

  expect(await outageCounts).not.toContain(0);
  expect(await stopReplaying()).toBeGreaterThan(0);
  await expect.poll(() => findViolations(hospital, journeys), { timeout: 90_000 }).toEqual([]);
  await load.close();
});
