import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_ACCOUNT } from '../../dev/testLogins';
import { getRootCollections, readQuery } from '../../functions/src/core/collections';
import {
  fillNewAccount,
  submitJoinRequest,
  submitNewHospital,
  submitSignIn,
} from '../support/browser/accounts';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

function getCallsTab(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.Calls') });
}

test('acceptance 10: a join request waits for approval in the administrator’s list', async ({
  hospital,
  openClient,
  openMember,
  t,
}) => {
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });
  const applicant = await openClient({ path: '/sign-in' });

  await pressButton(applicant.page, t('join.title'));
  await submitJoinRequest(applicant.page, t, hospital.document.code);

  await expect(applicant.page.getByRole('heading', { name: 'Pending approval' })).toBeVisible();
  await admin.page.getByRole('radio', { name: 'Requests (1)' }).click();
  await expect(admin.page.getByText(TEST_ACCOUNT.displayName)).toBeVisible();
});

test('acceptance 10: a rejected join request shows at sign-in', async ({
  hospital,
  openClient,
  openMember,
  t,
}) => {
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/staff?tab=requests' });
  const applicant = await openClient({ path: '/join' });
  await submitJoinRequest(applicant.page, t, hospital.document.code);

  await pressButton(admin.page, t('joinRequests.rejectNamed', { name: TEST_ACCOUNT.displayName }));
  await pressButton(admin.page, t('joinRequests.reject'));
  await expect(admin.page.getByText(t('joinRequests.emptyTitle'))).toBeVisible();

  await applicant.page.goto('/sign-in');
  await submitSignIn(applicant.page, t, hospital.document.code);
  await expect(applicant.page.getByText('Request rejected')).toBeVisible();
});

test('a waiting applicant is signed in on approval', async ({
  hospital,
  openClient,
  openMember,
  t,
}) => {
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/staff?tab=requests' });
  const applicant = await openClient({ path: '/join' });
  await submitJoinRequest(applicant.page, t, hospital.document.code);

  await pressButton(admin.page, t('joinRequests.approveNamed', { name: TEST_ACCOUNT.displayName }));
  await pressButton(admin.page, t('joinRequests.approve'));

  await expect(getCallsTab(applicant.page, t)).toBeVisible();
});

test('a sign-in survives a reload', async ({ hospital, openClient, t }) => {
  await hospital.addStaff({ ...TEST_ACCOUNT, device: 'none' });
  const { page } = await openClient();
  await pressButton(page, t('signIn.title'));
  await submitSignIn(page, t, hospital.document.code);
  await expect(getCallsTab(page, t)).toBeVisible();

  await page.reload();

  await expect(getCallsTab(page, t)).toBeVisible();
});

test('a deactivated person is signed out and told why', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse);
  await expect(getCallsTab(page, t)).toBeVisible();
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });

  await admin.page.getByRole('button', { name: nurse.displayName }).click();
  await pressButton(admin.page, t('staffAdmin.deactivate'));
  await pressButton(admin.page, t('staffAdmin.deactivate'));

  await expect(page.getByText(t('signIn.revoked.title'))).toBeVisible();
});

test('an invite link opened while someone else is signed in creates a new account', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/staff?tab=invites',
  });
  await pressButton(page, t('invites.new'));
  await pressButton(page, t('invites.create'));
  await page.goto(await page.getByTestId('invite-url').innerText());

  await pressButton(page, t('common.signOut'));
  await fillNewAccount(page, t);
  await pressButton(page, t('account.create'));
  await pressButton(page, t('account.continue'));

  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await expect(page.getByText(TEST_ACCOUNT.displayName).first()).toBeVisible();
});

test('a lost response to creating a hospital costs only a second tap', async ({
  server,
  openClient,
  t,
}) => {
  const { page, network } = await openClient({ path: '/create-hospital' });
  network.dropResponses('createHospital');
  await submitNewHospital(page, t);
  await expect(page.getByText('Can’t reach the server, try again')).toBeVisible();

  await pressButton(page, t('createHospital.submit'));
  await pressButton(page, t('recovery.saved'));

  await expect(getCallsTab(page, t)).toBeVisible();
  expect(await readQuery(getRootCollections(server.database).hospitals)).toHaveLength(1);
});
