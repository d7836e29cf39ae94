import { TEST_ACCOUNT } from '../../dev/testLogins';
import { submitSignIn } from '../support/browser/accounts';
import { waitUntilAlertsWork } from '../support/browser/alerts';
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
