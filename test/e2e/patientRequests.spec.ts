import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { SLOW_REQUEST_MS } from '../../domain/limits';
import { expect, test } from '../support/browser/fixtures';
import {
  getCompletedStep,
  getEmergencyButton,
  getRegularCallButton,
  placeRegularCall,
  readCalls,
  tapRegularCall,
} from '../support/browser/patientPage';
import { disableLongTimers } from '../support/browser/timers';

const TWO_DAYS_MS = 48 * 3_600_000;

async function sendWrittenReason(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('button', { name: t('patient.reason.write'), exact: true }).click();
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('patient.reason.send') }).click();
}

test('two taps on Regular call, 200 ms apart, send no reason', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await page.getByText(hospital.department.name).waitFor();
  const box = await getRegularCallButton(page).boundingBox();
  if (box === null) throw new Error('The Regular call button has no bounding box');

  // Two presses of 100 ms each, at a point where the picker has a picture.
  await page.mouse.dblclick(box.x + 40, box.y + 40, { delay: 100 });
  await page.getByRole('button', { name: t('call.reason.drip') }).click();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([{ reasonKey: 'drip', addedReasons: [] }]);
});

test('an emergency tapped on the launch screen two days ago asks first', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await getEmergencyButton(page).waitFor();
  const state = { launchTap: 'emergency', launchTapAtMs: Date.now() - TWO_DAYS_MS };
  await page.evaluate((historyState) => history.replaceState(historyState, ''), state);

  await page.reload();

  await expect(page.getByText(t('patient.expired.title'))).toBeVisible();
  expect(await readCalls(hospital)).toEqual([]);
});

test('a further written reason joins the open call and shows with the first', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await placeRegularCall(page, t, hospital);

  await page.getByRole('button', { name: t('patient.requests.add') }).click();
  await sendWrittenReason(page, t, 'My drip has come out');

  await expect
    .poll(() => readCalls(hospital))
    .toMatchObject([{ addedReasons: [{ text: 'My drip has come out' }] }]);
  await expect(page.getByText(t('patient.requests.unsent'))).toBeHidden();
  await page.reload();
  await expect(page.getByText('My drip has come out')).toBeVisible();
  await expect(page.getByText(t('call.reason.water'))).toBeVisible();
});

test('a second phone at the bed follows the same nurse, without the first phone’s words', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const first = await openPatient(hospital.room);
  await getRegularCallButton(first.page).click();
  await sendWrittenReason(first.page, t, 'My drip has come out');
  await getCompletedStep(first.page, t, 'sent').waitFor();
  const [call] = await readCalls(hospital);
  await server.sendRequest(nurse.caller, 'acceptCall', { callId: call?.id ?? '' });

  const { page } = await openPatient(hospital.room);
  await tapRegularCall(page, t);

  await expect(
    page.getByText(t('patient.status.accepted', { name: nurse.displayName })),
  ).toBeVisible();
  await expect(page.getByText(t('patient.status.joined'))).toBeVisible();
  await expect(page.getByText('My drip has come out')).toBeHidden();
});

test('after "I feel worse" the patient no longer reads that the nurse is with them', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const { page } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'with_patient' });
  await getCompletedStep(page, t, 'with_patient').waitFor();

  await page.getByRole('button', { name: t('patient.worse.action') }).click();

  await expect(page.getByText(t('patient.worse.pending'))).toBeVisible();
  await expect(page.getByText(nurse.displayName)).toBeHidden();
  await expect(getCompletedStep(page, t, 'accepted')).toBeHidden();
});

test('the steps do not move when the server acknowledges the call', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page, network } = await openPatient(hospital.room);
  await page.getByText(hospital.department.name).waitFor();
  await disableLongTimers(page, SLOW_REQUEST_MS);
  network.blackhole();
  await tapRegularCall(page, t);
  await page.getByText(t('patient.unsent.regular')).waitFor();
  const sendingBox = await page.getByRole('list').boundingBox();

  network.restore();

  await getCompletedStep(page, t, 'sent').waitFor();
  expect(await page.getByRole('list').boundingBox()).toEqual(sendingBox);
});

test('the steps, station phone and urgent button fit a 360×740 page', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await page.setViewportSize({ width: 360, height: 740 });
  const callId = await placeRegularCall(page, t, hospital);
  const essentials = [
    page.getByRole('list'),
    page.getByRole('button', { name: /7946 0100/ }),
    page.getByRole('button', { name: t('patient.worse.action') }),
  ];
  for (const locator of essentials) await expect(locator).toBeInViewport({ ratio: 1 });

  await hospital.collections.calls.doc(callId).update({ longWaitSeconds: 0 });

  await page.getByText(t('patient.longWait.title')).waitFor();
  for (const locator of essentials) await expect(locator).toBeInViewport({ ratio: 1 });
});
