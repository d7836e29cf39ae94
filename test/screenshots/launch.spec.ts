import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import {
  getLaunchButton,
  openLaunchScreen,
  SCREENS_SCRIPT_PATTERN,
} from '../support/browser/launchScreen';

test('the launch screen of a room link', async ({ hospital, openClient, t }) => {
  const { page } = await openClient({ path: null });
  await openLaunchScreen(page, hospital.room.roomCode);
  await captureScreen(page, 'launch');

  await getLaunchButton(page, 'emergency').click();
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  await captureScreen(page, 'launch-offline');
});

test('the launch screen after an emergency is acknowledged', async ({
  hospital,
  openClient,
  t,
}) => {
  const { page } = await openClient({ path: null });
  await openLaunchScreen(page, hospital.room.roomCode, SCREENS_SCRIPT_PATTERN);

  await getLaunchButton(page, 'emergency').click();
  await expect(page.getByText(t('patient.steps.sent'))).toBeVisible();
  await captureScreen(page, 'launch-sent');
});
