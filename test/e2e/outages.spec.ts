import type { Page } from '@playwright/test';
import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { expect, test } from '../support/browser/fixtures';
import { removeNewerBuiltIns } from '../support/browser/oldBrowser';
import {
  getCompletedStep,
  getEmergencyButton,
  placeRegularCall,
  readCalls,
} from '../support/browser/patientPage';

/** Until the next page load, the site holds a newer release and has lost this page's lazy chunks. */
async function redeploySite(page: Page): Promise<void> {
  let isPageOutdated = true;
  await page.route('https://wardlight.example/**', (route) => {
    if (route.request().isNavigationRequest()) isPageOutdated = false;
    if (!isPageOutdated) return route.continue();
    return route.request().url().includes('/_expo/')
      ? route.fulfill({ status: 404 })
      : route.fulfill({ body: '<script src="/_expo/static/js/web/index-newer.js" defer>' });
  });
}

test('a nurse who restarts while the call function fails still hears an emergency', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { page, network } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  network.failService('callFunction', 503);
  await page.reload();
  await createPatientCall(server, hospital.room, { type: 'emergency' });

  await expectRingingSound(page, 'emergency');
});

test('an emergency that is cancelled during an outage leaves a notice until it is dismissed', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { page, network } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const livePill = page.getByText(t('connection.status.connected'), { exact: true });
  const notice = page.getByText(t('station.emergencyCancelled', { room: hospital.room.label }));
  await expect(livePill).toBeVisible();

  network.reset();
  const { patient, ...call } = await createPatientCall(server, hospital.room, {
    type: 'emergency',
  });
  await server.sendRequest(patient, 'cancelOwnCall', call);
  network.restore();
  await expect(notice).toBeVisible();

  await page.reload();
  await notice.click();
  await page.getByRole('button', { name: t('station.dismiss') }).click();
  await page.reload();

  await expect(livePill).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a first visitor is warned while Auth fails, and the call is sent afterwards', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page, network } = await openClient({ path: null });
  network.failService('auth', 503);
  await page.goto(`/r/${hospital.room.roomCode}`);

  await getEmergencyButton(page).click();
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  network.restore();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
});

test('a patient page that was idle during a redeploy follows its call', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const { page } = await openPatient(hospital.room);
  await expect(page.getByText(hospital.room.label)).toBeVisible();
  await redeploySite(page);

  const callId = await placeRegularCall(page, t, hospital);
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });

  await expect(getCompletedStep(page, t, 'accepted')).toBeVisible();
});

test('a browser without newer built-ins sends a call and follows it', async ({
  hospital,
  server,
  openClient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const { page } = await openClient({ path: null });
  await removeNewerBuiltIns(page);
  await page.goto(`/r/${hospital.room.roomCode}`);

  const callId = await placeRegularCall(page, t, hospital);
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await expect(getCompletedStep(page, t, 'accepted')).toBeVisible();
  await page.getByRole('button', { name: /^Chat/ }).click();

  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a script error in a tap shows that the call is not sent', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await expect(page.getByText(hospital.room.label)).toBeVisible();
  // The tap's idempotency key is the next use of Math.random.
  await page.evaluate(() => {
    window.addEventListener('error', (event) => event.preventDefault());
    window.addEventListener('unhandledrejection', (event) => event.preventDefault());
    Reflect.deleteProperty(Math, 'random');
  });

  await getEmergencyButton(page).dispatchEvent('click');

  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  expect(await readCalls(hospital)).toEqual([]);
});

test('a sign-out with blocked storage ends the shift', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: null });
  await page.addInitScript(() => {
    const setItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      if (key.startsWith('wardlight.')) throw new DOMException('Blocked', 'QuotaExceededError');
      setItem(key, value);
    };
  });
  await page.goto('/');
  await waitUntilAlertsWork(page, t);

  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await page.getByRole('button', { name: t('common.signOut') }).click();
  await page
    .getByRole('button', { name: t('common.signOut') })
    .last()
    .click();

  await expect
    .poll(() => hospital.readStaff(nurse.id))
    .toMatchObject({ onShift: false, pushTokens: [] });
});

test('a patient’s page in the tab of a nurse says that it stops ringing, and leads back', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  await page.goto(`/r/${hospital.room.roomCode}?as=patient`);
  await expect(page.getByText(t('patient.staffTab.message'))).toBeVisible();
  await page.getByRole('button', { name: t('patient.staffTab.back') }).click();

  await waitUntilAlertsWork(page, t);
});
