import { subSeconds } from 'date-fns/subSeconds';
import { JOB_STALE_SECONDS } from '../../domain/station/serviceHealth';
import { expect as baseExpect, test } from '../support/browser/fixtures';
import { getCompletedStep, getEmergencyButton } from '../support/browser/patientPage';
import {
  bundleServerProcess,
  createLossyTransport,
  postToServerProcess,
  repeatOutages,
  replayTriggers,
  routeCallRequests,
  ServerProcess,
} from '../support/load/faults';
import { findViolations } from '../support/load/invariants';
import { FULL_LOAD, prepareLoad, QUICK_LOAD } from '../support/load/loadScenario';
import { countHolderEntries, redeliverHolderWrites } from '../support/load/triggerEvents';

const SIZE = process.env.FULL_LOAD ? FULL_LOAD : QUICK_LOAD;

// The load can keep the emulator several seconds behind.
const expect = baseExpect.configure({ timeout: 90_000 });

const callable = new ServerProcess('callable');
const job = new ServerProcess('job');

test.describe.configure({ timeout: SIZE.durationSeconds * 10_000 + 300_000 });

test.beforeAll(bundleServerProcess);
test.beforeEach(({ jobs }) => Promise.all([jobs.stop(), callable.start(), job.start()]));
test.afterEach(() => Promise.all([callable.stop(), job.stop()]));

test('crashes, lost responses, failed sends, replays and outages lose and duplicate nothing', async ({
  server,
  hospital,
}) => {
  const load = await prepareLoad(server, hospital, SIZE);
  const unstableClients = load.clients.filter((_client, index) => index % 2 === 0);
  const clientNetwork = {
    stop: () => Promise.all(unstableClients.map((client) => client.disconnect())),
    start: () => Promise.all(unstableClients.map((client) => client.reconnect())),
  };

  const stopReplaying = replayTriggers(server.dependencies, hospital);
  const controller = new AbortController();
  const outageCounts = Promise.all([
    repeatOutages(callable, { upSeconds: 6, downSeconds: 1 }, controller.signal),
    repeatOutages(job, { upSeconds: 5, downSeconds: 2 }, controller.signal),
    repeatOutages(clientNetwork, { upSeconds: 4, downSeconds: 3 }, controller.signal),
  ]);
  const journeys = await load.run(createLossyTransport()).finally(() => controller.abort());

  expect(await outageCounts).not.toContain(0);
  expect(await stopReplaying()).toBeGreaterThan(0);
  await redeliverHolderWrites(server.dependencies, journeys);
  await load.restartStreams();
  await expect.poll(() => findViolations(hospital, journeys)).toEqual([]);
  await load.close();
});

test('under load, each affected screen names its fault and recovers', async ({
  server,
  hospital,
  openMember,
  openPatient,
  t,
}) => {
  const load = await prepareLoad(server, hospital, SIZE);
  const waitingCall = await hospital.addCall({ status: 'received' });
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const nurse = await openMember(await hospital.addStaff({ device: 'none' }));
  const patient = await openPatient(await hospital.addRoom({ label: 'Day room' }));
  for (const { page } of [board, nurse, patient])
    await routeCallRequests(page, postToServerProcess);
  const acceptButton = nurse.page.getByRole('button', { name: t('call.action.accept') });
  await expect(acceptButton).toBeVisible();
  await expect(patient.page.getByText('Day room')).toBeVisible();
  const loadRun = load.run(postToServerProcess);

  await test.step('the escalation job crashes', async () => {
    const warning = board.page.getByText(t('outage.escalation.title'));
    await job.stop();
    // Saves the wait until the last heartbeat is stale.
    const lastRunAt = subSeconds(new Date(), JOB_STALE_SECONDS);
    await server.database.doc('system/escalationJob').update({ lastRunAt });
    await expect(warning).toBeVisible();
    await job.start();
    await expect(warning).toBeHidden();
  });

  await test.step('the callable crashes during an accept', async () => {
    await callable.stop();
    await acceptButton.click();
    await expect(nurse.page.getByText(t('errors.unreachable'))).toBeVisible();
    await callable.start();
    await acceptButton.click();
    await expect
      .poll(() => hospital.readCall(waitingCall.id))
      .toMatchObject({ status: 'accepted' });
  });

  await test.step('the callable crashes before a call', async () => {
    await callable.stop();
    await getEmergencyButton(patient.page).click();
    await expect(patient.page.getByText(t('patient.unsent.warning'))).toBeVisible();
    await callable.start();
    await expect(getCompletedStep(patient.page, t, 'sent')).toBeVisible();
    await expect(board.page.getByTestId('board-call').filter({ hasText: 'Day room' })).toHaveCount(
      1,
    );
  });

  await test.step('the board and a phone lose their connection', async () => {
    const banners = [board, nurse].map(({ page }) => page.getByText(t('connection.lost')));
    for (const { network } of [board, nurse]) network.reset();
    for (const banner of banners) await expect(banner).toBeVisible();
    for (const { network } of [board, nurse]) network.restore();
    for (const banner of banners) await expect(banner).toBeHidden();
  });

  // The pages' listeners would slow the emulator for the rest of the load.
  for (const { page } of [board, nurse, patient]) await page.goto('about:blank');
  const journeys = await loadRun;
  // No replay has run in this test, so an entry shows that the deployed trigger works.
  await expect.poll(() => countHolderEntries(hospital)).toBeGreaterThan(0);
  await redeliverHolderWrites(server.dependencies, journeys);
  await load.restartStreams();
  await expect.poll(() => findViolations(hospital, journeys)).toEqual([]);
  await load.close();
});
