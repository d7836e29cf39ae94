import { addSeconds } from 'date-fns/addSeconds';
import { getJobHeartbeatReference } from '../../functions/src/escalation/jobHeartbeat';
import { checkCallables } from '../../scripts/deployCheck/callables';
import type { Deployment } from '../../scripts/deployCheck/deployment';
import { checkIndexes } from '../../scripts/deployCheck/indexes';
import { checkJobHeartbeat } from '../../scripts/deployCheck/jobHeartbeat';
import { runChecks } from '../../scripts/deployCheck/runChecks';
import { checkAnonymousSignIn, checkCustomTokens } from '../../scripts/deployCheck/signIns';
import { checkSite } from '../../scripts/deployCheck/site';
import { expectLog } from '../support/expectLog';
import { FakeCloud } from '../support/FakeCloud';
import { createTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let cloud: FakeCloud;
let deployment: Deployment;

function matchProblem(finding: string, fix: string) {
  return { finding: expect.stringContaining(finding), fix: expect.stringContaining(fix) };
}

function writeJobHeartbeat() {
  const heartbeat = { id: 'escalationJob', lastRunAt: server.clock.getCurrentTime() };
  return getJobHeartbeatReference(server.database).withConverter(null).set(heartbeat);
}

async function listFailedChecks(): Promise<string[]> {
  const results = await runChecks(deployment);
  return results.filter(({ problems }) => problems.length > 0).map(({ name }) => name);
}

beforeEach(async () => {
  server = createTestServer();
  cloud = new FakeCloud();
  deployment = await cloud.start(server);
});

afterEach(() => cloud.stop());

test('a correct deployment passes every check', async () => {
  await server.createHospital();
  await writeJobHeartbeat();

  expect(await listFailedChecks()).toEqual([]);
});

test('a check that cannot finish fails without stopping the others', async () => {
  await server.createHospital();
  await writeJobHeartbeat();
  deployment.getAccessToken = () => Promise.reject(new Error('No credentials'));

  expect(await listFailedChecks()).toEqual(['Indexes are ready']);
});

test('a private callable gets the command that makes it public', async () => {
  cloud.frontEndStatuses.handleAdminRequest = 403;

  expect(await checkCallables(deployment)).toEqual([
    matchProblem('handleAdminRequest', 'add-iam-policy-binding handleadminrequest'),
  ]);
});

test('a missing callable gets the command that deploys its codebase', async () => {
  cloud.frontEndStatuses.handleTranslationRequest = 404;

  expect(await checkCallables(deployment)).toEqual([
    matchProblem('HTTP 404', '--only functions:translation'),
  ]);
});

test('a function that cannot sign tokens is told the role that it lacks', async () => {
  expectLog(/Unhandled error/);
  await server.createHospital();
  server.dependencies.auth.createCustomToken = () => Promise.reject(new Error('signBlob denied'));

  expect(await checkCustomTokens(deployment)).toEqual([
    matchProblem('HTTP 500', 'roles/iam.serviceAccountTokenCreator'),
  ]);
});

test('tokens do not count as signed while there is no room to try', async () => {
  expect(await checkCustomTokens(deployment)).toEqual([
    matchProblem('no active room', 'Create a hospital and a room'),
  ]);
});

test('a refused anonymous sign-in names the provider and the key', async () => {
  deployment.apiKey = '';

  expect(await checkAnonymousSignIn(deployment)).toEqual([
    matchProblem('API key', 'Anonymous provider'),
  ]);
});

test('a missing composite index gets the command that deploys it', async () => {
  cloud.indexes.shift();

  expect(await checkIndexes(deployment)).toEqual([matchProblem('is missing', '--only firestore')]);
});

test('a single-field index that is still being built asks to wait', async () => {
  cloud.fieldIndexState = 'CREATING';

  expect(await checkIndexes(deployment)).toContainEqual(matchProblem('shifts', 'Wait'));
});

test('a job that has never run points to the scheduler', async () => {
  expect(await checkJobHeartbeat(deployment)).toEqual([matchProblem('never', 'Cloud Scheduler')]);
});

test('a stale heartbeat is reported with its age', async () => {
  await writeJobHeartbeat();
  server.clock.setTime(addSeconds(server.clock.getCurrentTime(), 61));

  expect(await checkJobHeartbeat(deployment)).toEqual([matchProblem('61 s', 'Cloud Scheduler')]);
});

test('a site without the security policy names that header', async () => {
  delete cloud.pageHeaders['Content-Security-Policy'];

  expect(await checkSite(deployment)).toEqual([
    matchProblem('Content-Security-Policy: (none)', 'Another static host'),
  ]);
});

test('a host that does not rewrite room links says that they do not open', async () => {
  cloud.hasPageRewrite = false;

  expect(await checkSite(deployment)).toEqual([
    matchProblem('room links do not open', 'Another static host'),
  ]);
});
