import { expect, test } from '../support/browser/fixtures';
import {
  APP_SCRIPT_PATTERN,
  getLaunchButton,
  openLaunchScreen,
  SCREENS_SCRIPT_PATTERN,
} from '../support/browser/launchScreen';
import {
  getCompletedStep,
  getEmergencyButton,
  getRegularCallButton,
  placeRegularCall,
  readCalls,
} from '../support/browser/patientPage';
import { emulatePhoneInsets } from '../support/browser/safeArea';

test('an emergency tapped before the app loads is sent once', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  const releaseApp = await openLaunchScreen(page, hospital.room.roomCode);

  await getLaunchButton(page, 'emergency').dblclick();
  await expect(page.getByText(t('patient.unsent.emergency'))).toBeVisible();
  releaseApp();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([{ type: 'emergency' }]);
});

test('an emergency is sent and acknowledged before the screens have downloaded', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  const releaseApp = await openLaunchScreen(page, hospital.room.roomCode, SCREENS_SCRIPT_PATTERN);

  await getLaunchButton(page, 'emergency').click();
  await expect(page.getByText(t('patient.steps.sent'))).toBeVisible();
  await getLaunchButton(page, 'emergency').click();
  releaseApp();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([{ type: 'emergency', requestCount: 1 }]);
});

test('the launch screen warns of an emergency that the server has not acknowledged', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page, network } = await openClient({ path: null });
  network.rejectRequests('createCall');
  await openLaunchScreen(page, hospital.room.roomCode, SCREENS_SCRIPT_PATTERN);

  await getLaunchButton(page, 'emergency').click();

  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  await expect(page.getByText(t('patient.steps.sent'))).toBeHidden();
});

test('a reload does not repeat a tap that the app has handled', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  const releaseApp = await openLaunchScreen(page, hospital.room.roomCode);
  await getLaunchButton(page, 'regular').click();
  releaseApp();
  await expect(
    page.getByRole('button', { name: t('call.reason.water'), exact: true }),
  ).toBeVisible();

  await page.reload();

  await expect(getEmergencyButton(page)).toBeVisible();
});

test('a press that lasts while the app appears still counts', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  const releaseApp = await openLaunchScreen(page, hospital.room.roomCode);

  await getLaunchButton(page, 'emergency').hover();
  await page.mouse.down();
  releaseApp();
  await getEmergencyButton(page).waitFor();
  await page.mouse.up();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
});

for (const scriptPattern of [APP_SCRIPT_PATTERN, SCREENS_SCRIPT_PATTERN]) {
  test(`a failed download of ${scriptPattern} shows the warning, and the tap is sent once`, async ({
    hospital,
    openClient,
    t,
  }) => {
    const { page } = await openClient({ path: null });
    await page.route(scriptPattern, (route) => route.abort());
    await page.goto(`/r/${hospital.room.roomCode}`);
    await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();

    await getLaunchButton(page, 'emergency').click();
    await page.unrouteAll();

    await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
    expect(await readCalls(hospital)).toMatchObject([{ type: 'emergency' }]);
  });
}

test('the staff app starts by itself after a failed download of its screens', async ({
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  await page.route(SCREENS_SCRIPT_PATTERN, (route) => route.abort());
  const failureMessage = page.waitForEvent('console', (message) =>
    message.text().includes('failed to start'),
  );
  await page.goto('/');
  await failureMessage;

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: t('welcome.patient') })).toBeVisible();
});

test('a script error in the app shows the warning before any tap', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  await page.addInitScript(() =>
    window.addEventListener('error', (event) => event.preventDefault()),
  );
  await page.route(APP_SCRIPT_PATTERN, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'null.start()' }),
  );

  await page.goto(`/r/${hospital.room.roomCode}`);

  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
});

test('a crash in the first render shows the warning', async ({ hospital, openClient, t }) => {
  const { page } = await openClient({ path: null });
  // Only the room's session reads this key of its Map: once in the entry, then during the render.
  await page.addInitScript((roomCode) => {
    let readCount = 0;
    class FailingMap extends Map {
      override get(key: unknown) {
        if (key === roomCode && ++readCount > 1) throw new Error('Injected render failure');
        return super.get(key);
      }
    }
    Object.assign(window, { Map: FailingMap });
  }, hospital.room.roomCode);

  await page.goto(`/r/${hospital.room.roomCode}`);

  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
});

test('a patient with an open call sees the warning when the app fails to load', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await placeRegularCall(page, t, hospital);

  await page.route(APP_SCRIPT_PATTERN, (route) => route.abort());
  await page.reload();

  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
});

test('a patient with an open call is not shown the call buttons first', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await placeRegularCall(page, t, hospital);

  await page.route(APP_SCRIPT_PATTERN, (route) => route.abort());
  await page.reload();

  await expect(getLaunchButton(page, 'emergency')).toHaveCount(0);
});

for (const size of ['phone', 'desktop'] as const) {
  test(`on a ${size} the app draws its buttons where the launch screen had them`, async ({
    hospital,
    openClient,
  }) => {
    const { page } = await openClient({ path: null, size });
    if (size === 'phone') await emulatePhoneInsets(page);
    // Keeps the app in its first state, before the room is found or reported unreachable.
    await page.route('**/appClient-*.js', () => {});
    const releaseApp = await openLaunchScreen(page, hospital.room.roomCode);
    const emergencyBox = await getLaunchButton(page, 'emergency').boundingBox();
    const regularBox = await getLaunchButton(page, 'regular').boundingBox();

    releaseApp();

    expect(await getEmergencyButton(page).boundingBox()).toEqual(emergencyBox);
    expect(await getRegularCallButton(page).boundingBox()).toEqual(regularBox);
  });
}

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('the launch screen uses the language of the device', async ({ hospital, openClient, t }) => {
    const { page } = await openClient({ path: null });
    await openLaunchScreen(page, hospital.room.roomCode);
    await expect(getLaunchButton(page, 'emergency')).toContainText(t('patient.landing.emergency'));
  });

  test('a catalog that fails to load does not keep the app covered', async ({
    hospital,
    openClient,
  }) => {
    const { page } = await openClient({ path: null });
    await page.route('**/ar-*.js', (route) => route.abort());
    await page.goto(`/r/${hospital.room.roomCode}`);
    await expect(getLaunchButton(page, 'emergency')).toHaveCount(0);
    await expect(getEmergencyButton(page)).toContainText('Emergency');
  });
});
