import { OTHER_TEST_PASSWORD, TEST_ACCOUNT } from '../../dev/testLogins';
import { submitSignIn } from '../support/browser/accounts';
import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('a device that was offline during its revocation is signed out when it reconnects', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const admin = await hospital.addAdmin();
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page, network } = await openMember(nurse);
  await waitUntilAlertsWork(page, t);
  network.reset();

  await server.sendRequest(admin.caller, 'deactivateStaff', { staffId: nurse.id });
  await server.sendRequest(admin.caller, 'reactivateStaff', { staffId: nurse.id });
  network.restore();

  await expect(page.getByText(t('signIn.revoked.title'))).toBeVisible();
});

test('a new sign-in after a revocation receives alerts, also after a reload', async ({
  hospital,
  openClient,
  t,
}) => {
  await hospital.addStaff({ ...TEST_ACCOUNT, device: 'none', signInVersion: 1 });
  const { page } = await openClient({ path: '/sign-in' });

  await submitSignIn(page, t, hospital.document.code);
  await waitUntilAlertsWork(page, t);
  await page.reload();

  await waitUntilAlertsWork(page, t);
});

test('the device that changes the password keeps ringing, and another says aloud that it is signed out', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ ...TEST_ACCOUNT, device: 'none' });
  const otherDevice = await openMember(nurse);
  await waitUntilAlertsWork(otherDevice.page, t);
  const { page } = await openMember(nurse, { path: '/change-password' });
  await expect.poll(async () => (await hospital.readStaff(nurse.id)).pushTokens).toHaveLength(2);

  await fillField(page, t('changePassword.current'), TEST_ACCOUNT.password);
  await fillField(page, t('account.newPassword'), OTHER_TEST_PASSWORD);
  await pressButton(page, t('changePassword.title'));

  await expect(otherDevice.page.getByText(t('signIn.revoked.title'))).toBeVisible();
  await expect.poll(() => otherDevice.playedSounds).toContain('connection_lost');
  await createPatientCall(server, hospital.room);
  await expectRingingSound(page, 'regular');
  await page.reload();
  await expect(page.getByTestId('incoming-alert')).toBeVisible();
});

test('after a reset, a nurse chooses her own password and is asked once for a PIN', async ({
  hospital,
  server,
  openClient,
  t,
}) => {
  const admin = await hospital.addAdmin();
  await hospital.addSharedPost();
  const { login, password } = TEST_ACCOUNT;
  const { id: staffId } = await hospital.addStaff({ login, device: 'none' });
  await server.sendRequest(admin.caller, 'resetPassword', { staffId, password });
  const { page } = await openClient({ path: '/sign-in' });

  await submitSignIn(page, t, hospital.document.code);
  await fillField(page, t('account.newPassword'), OTHER_TEST_PASSWORD);
  await pressButton(page, t('ownPassword.submit'));
  await pressButton(page, t('pin.prompt.dismiss'));

  await expect(page.getByText(t('pin.prompt.message'))).toBeHidden();
  expect(await hospital.readStaff(staffId)).toMatchObject({ isPinPromptDismissed: true });
});

test("deactivating a nurse signs out her laptop's post and keeps the desk's", async ({
  hospital,
  openMember,
  t,
}) => {
  const { id: createdByStaffId, displayName } = await hospital.addStaff();
  const desk = await hospital.addSharedPost({ createdByStaffId });
  const laptop = await openMember(
    await hospital.addSharedPost({ name: 'Laptop', createdByStaffId }),
  );
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });

  await page.getByRole('button', { name: displayName }).click();
  await pressButton(page, t('staffAdmin.deactivate'));
  const deskChoice = page.getByRole('radiogroup', { name: String(desk.name) });
  await deskChoice.getByRole('radio', { name: t('leaver.keep') }).click();
  await pressButton(page, t('staffAdmin.deactivate'));

  await expect(laptop.page.getByText(t('signIn.revoked.title'))).toBeVisible();
  expect((await hospital.collections.devices.doc(desk.id).get()).exists).toBe(true);
});
