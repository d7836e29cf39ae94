// Each browser has its own network, so one test holds many faults and waits for them together.
import type { Page } from '@playwright/test';
import { remove } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { expectRingingSound } from '../support/browser/alerts';
import type { Client, ClientOptions } from '../support/browser/clients';
import { test as baseTest, expect } from '../support/browser/fixtures';
import { getCompletedStep, tapRegularCall } from '../support/browser/patientPage';
import { FAILURES, SERVICES, type Failure, type Service } from '../support/browser/serviceOutage';
import { waitForStoredSite } from '../support/browser/storedSite';

const ROLES = ['patient', 'nurse', 'post'] as const;
const TIMEOUT_MS = 60_000;
const FIRESTORE_TIMEOUT_MS = 20_000;

interface OutageCase {
  role: (typeof ROLES)[number];
  service: Service;
  failure: Failure;
}

/** One role's screen, and what it must show before, during and after an outage. */
interface Screen {
  client: Client;
  prepare: () => Promise<void>;
  expectOutage: (service: Service) => Promise<void>;
  expectRecovery: (service: Service) => Promise<void>;
}

async function expectText(page: Page, text: string, timeout = TIMEOUT_MS): Promise<void> {
  await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout });
}

function createStaffScreen(client: Client, t: TFunction, healthyText: string): Screen {
  const { page, playedSounds } = client;
  return {
    client,
    async prepare() {
      await expectText(page, healthyText);
      playedSounds.length = 0;
    },
    async expectOutage(service) {
      if (service === 'firestore')
        await expectText(page, t('connection.lost'), FIRESTORE_TIMEOUT_MS);
      else await expectText(page, t(`outage.${service}.title`));
      await expect(page.getByText(healthyText, { exact: true })).toBeHidden();
      await expect.poll(() => playedSounds).toContain('connection_lost');
    },
    async expectRecovery() {
      await expectText(page, healthyText);
      await expectRingingSound(page, null);
    },
  };
}

/** The patient has an open call. Auth and the site are not needed to follow it or to add to it. */
function createPatientScreen(
  client: Client,
  t: TFunction,
  addRoomPath: () => Promise<string>,
): Screen {
  const { page } = client;
  return {
    client,
    async prepare() {
      await page.goto(await addRoomPath());
      await tapRegularCall(page, t);
      await expect(getCompletedStep(page, t, 'sent')).toBeVisible({ timeout: TIMEOUT_MS });
      await expect(page.getByText(/since your call/)).toBeVisible();
    },
    async expectOutage(service) {
      if (service === 'firestore')
        return expectText(page, t('patient.lost.title'), FIRESTORE_TIMEOUT_MS);
      await page.getByRole('button', { name: t('patient.worse.action') }).click();
      const isSent = service !== 'callFunction';
      await expectText(page, t(isSent ? 'patient.worse.pending' : 'patient.worse.unsent'));
    },
    async expectRecovery(service) {
      await expect(page.getByText(t('patient.lost.title'))).toBeHidden({ timeout: TIMEOUT_MS });
      await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
      if (service !== 'firestore') await expectText(page, t('patient.worse.pending'));
    },
  };
}

const test = baseTest.extend<{ openScreen: (outage: OutageCase) => Promise<Screen> }>({
  openScreen: async ({ hospital, server, openClient, openMember, t }, use) => {
    // The patients' calls would ring the staff over the sound of the outage.
    const otherHospital = await server.createHospital();
    const addRoomPath = async () => `/r/${(await otherHospital.addRoom()).roomCode}`;
    const options: ClientOptions = { hasServiceWorker: true };
    await use(async ({ role }) => {
      if (role === 'patient')
        return createPatientScreen(await openClient({ ...options, path: null }), t, addRoomPath);
      if (role === 'nurse') {
        const nurse = await hospital.addStaff({ device: 'none' });
        return createStaffScreen(await openMember(nurse, options), t, t('shiftStatus.working'));
      }
      const client = await openMember(await hospital.addSharedPost(), options);
      return createStaffScreen(client, t, t('connection.status.connected'));
    });
  },
});

type OpenCase = OutageCase & { screen: Screen };

/** Runs `step` for all cases at once, and reports each one that fails. */
async function runForEach(
  cases: OpenCase[],
  title: string,
  step: (item: OpenCase) => Promise<void>,
) {
  const results = await Promise.allSettled(cases.map(step));
  const errors = cases.flatMap(({ role, service, failure }, index) => {
    const result = results[index];
    return result?.status === 'rejected'
      ? [`${role}, ${service} ${failure}: ${result.reason}`]
      : [];
  });
  expect(errors, title).toEqual([]);
}

/** `failingServices` is what the server's probe finds, so each outage also holds for the server. */
async function runOutage(cases: OpenCase[], isReloaded: boolean, failingServices: Set<Service>) {
  await runForEach(cases, 'before the outage', async ({ screen, service }) => {
    await screen.prepare();
    if (service === 'site') await waitForStoredSite(screen.client.page);
  });

  await runForEach(cases, 'during the outage', async ({ screen, service, failure }) => {
    failingServices.add(service);
    screen.client.network.failService(service, failure);
    if (isReloaded) await screen.client.page.reload();
    await screen.expectOutage(service);
  });

  failingServices.clear();
  await runForEach(cases, 'after the outage', async ({ screen, service }) => {
    screen.client.network.restore();
    await screen.expectRecovery(service);
    // The Firestore SDK throws this from its own event handler when a commit gets an HTML page.
    remove(screen.client.pageErrors, (stack) => /^SyntaxError.*<h1>.*firestoreClient/s.test(stack));
  });
}

async function openCases(cases: OutageCase[], openScreen: (item: OutageCase) => Promise<Screen>) {
  const openedCases: OpenCase[] = [];
  for (const item of cases) openedCases.push({ ...item, screen: await openScreen(item) });
  return openedCases;
}

test.setTimeout(400_000);

test('a reloaded screen finds by itself a service that only its network blocks', async ({
  openScreen,
}) => {
  const cases = await openCases(
    [
      { role: 'post', service: 'auth', failure: 503 },
      { role: 'post', service: 'callFunction', failure: 'html' },
      { role: 'nurse', service: 'auth', failure: 'no_answer' },
      { role: 'nurse', service: 'firestore', failure: 429 },
      { role: 'patient', service: 'auth', failure: 503 },
      { role: 'patient', service: 'site', failure: 403 },
    ],
    openScreen,
  );

  await runOutage(cases, true, new Set());
});

for (const service of process.env.FULL_LOAD ? SERVICES : []) {
  test(`every screen handles each failure of ${service} alone`, async ({
    openScreen,
    failingServices,
  }) => {
    const cases = await openCases(
      FAILURES.flatMap((failure) => ROLES.map((role) => ({ role, service, failure }))),
      openScreen,
    );

    await test.step('without a reload', () => runOutage(cases, false, failingServices));
    await test.step('with a reload', () => runOutage(cases, true, failingServices));
  });
}
