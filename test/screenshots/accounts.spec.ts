import type { Page } from '@playwright/test';
import { buildInviteUrl } from '../../domain/model/invite';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import {
  fillField,
  fillNewAccount,
  pressButton,
  submitSignIn,
  TEST_ACCOUNT,
} from '../support/browser/accounts';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `account-${name}`);
}

test('welcome and sign-in', async ({ hospital, openClient, t }) => {
  const { page, network } = await openClient();
  await captureWithText(page, t('welcome.patient'), 'welcome');
  await pressButton(page, t('signIn.title'));
  await captureWithText(page, t('signIn.subtitle'), 'sign-in');
  await submitSignIn(page, t, hospital.document.code);
  await captureWithText(page, t('errors.wrong_details'), 'sign-in-refused');
  network.refuseRequests('signIn');
  await pressButton(page, t('signIn.submit'));
  await captureWithText(page, t('errors.unreachable'), 'sign-in-offline');
  await pressButton(page, t('signIn.forgot.title'));
  await captureWithText(page, t('signIn.forgot.askMessage'), 'forgot-password');
  await page.getByRole('button', { name: t('recovery.title') }).click();
  await pressButton(page, t('recovery.submit'));
  await captureWithText(page, t('validation.passwordTooShort'), 'recovery-invalid');
});

test('creating a hospital', async ({ openClient, t }) => {
  const { page } = await openClient({ path: '/create-hospital' });
  await fillField(page, t('createHospital.name'), 'Riverside General');
  await captureScreen(page, 'account-create-hospital');
  await page.getByRole('button', { name: t('timeZone.label') }).click();
  await page.getByRole('searchbox').fill('lo');
  await captureScreen(page, 'account-time-zone');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await captureScreen(page, 'account-first-admin');
  await pressButton(page, t('createHospital.submit'));
  await captureWithText(page, t('recovery.saved'), 'save-codes');
});

test('requesting to join', async ({ hospital, openClient, t }) => {
  await hospital.addDepartment({ name: 'Orthopaedics' });
  await hospital.addDepartment({ name: 'Intensive care' });
  const { page } = await openClient({ path: '/join' });
  await fillField(page, t('account.hospitalCode'), hospital.document.code);
  await captureScreen(page, 'account-join-code');
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await page.getByRole('checkbox', { name: 'Orthopaedics' }).click();
  await captureScreen(page, 'account-join-form');
  await pressButton(page, t('join.submit'));
  await captureWithText(page, t('join.pendingMessage'), 'join-pending');
  const staffId = getStaffId(hospital.id, TEST_ACCOUNT.login);
  await hospital.collections.staff.doc(staffId).update({ status: 'rejected' });
  await captureWithText(page, t('join.rejectedMessage'), 'join-rejected');
});

test('claiming an invite', async ({ hospital, server, openClient, openMember, t }) => {
  const admin = await hospital.addAdmin();
  const { token } = await server.sendRequest(admin.caller, 'createInvite', {
    roleId: 'nurse',
    departmentIds: [hospital.department.id],
    validDays: 1,
    maxUses: 1,
  });
  const path = buildInviteUrl('', { hospitalCode: hospital.document.code, token });
  const signedIn = await openMember(admin, { path });
  await captureWithText(signedIn.page, t('common.signOut'), 'invite-signed-in');

  const { page } = await openClient({ path });
  await captureWithText(page, t('claimInvite.subtitle'), 'invite');
  await fillNewAccount(page, t);
  await pressButton(page, t('account.create'));
  await captureWithText(page, t('claimInvite.readyTitle'), 'invite-claimed');
  await page.reload();
  await captureWithText(page, t('errors.invite_used_up'), 'invite-used-up');
});

test('changing a password, then losing access', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: '/change-password' });
  await captureWithText(page, t('changePassword.current'), 'change-password');
  await hospital.collections.staff.doc(nurse.id).update({ status: 'disabled' });
  await captureWithText(page, t('signIn.revoked.title'), 'revoked');
});
