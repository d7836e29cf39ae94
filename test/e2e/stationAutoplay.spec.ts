import playwrightConfig from '../../playwright.config';
import { createPatientCall, expectRingingSound } from '../support/browser/alerts';
import { expect, test } from '../support/browser/fixtures';

const launchOptions = playwrightConfig.use?.launchOptions;

// The last occurrence of a switch applies. This is Chrome's default policy on a computer.
test.use({
  launchOptions: {
    ...launchOptions,
    args: [...(launchOptions?.args ?? []), '--autoplay-policy=document-user-activation-required'],
  },
});

test('a board that loads unattended says that sound is off until it plays', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { callId } = await createPatientCall(server, hospital.room, { type: 'emergency' });
  const { page, playedSounds } = await openMember(await hospital.addSharedPost());
  // Any script that Playwright runs counts as a user gesture, so this waits on the server instead.
  await expect.poll(async () => (await hospital.readCall(callId)).status).toBe('received');

  const banner = page.getByRole('button', { name: t('readiness.sound.problem') });
  await expect(banner).toBeVisible();
  expect(playedSounds).toEqual([]);

  await banner.click();

  await expectRingingSound(page, 'emergency');
  await expect(banner).toBeHidden();
});
