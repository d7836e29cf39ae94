import type { Route } from '@playwright/test';
import { OTHER_TEST_PASSWORD, TEST_ACCOUNT } from '../../dev/testLogins';
import { buildInviteUrl } from '../../domain/model/invite';
import { getStaffId } from '../../functions/src/accounts/initialDocuments';
import { DEFAULT_TIMEOUT_MS } from '../../src/services/firebase/requestErrors';
import { fillNewAccount, submitSignIn } from '../support/browser/accounts';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, pressButton } from '../support/browser/controls';
import { test } from '../support/browser/fixtures';
import { disableLongTimers } from '../support/browser/timers';

test('welcome and sign-in', async ({ hospital, openClient, t }) => {
  const { page, network } = await openClient();
  await captureWithText(page, t('welcome.patient'), 'account-welcome');
  await pressButton(page, t('signIn.title'));
  await captureWithText(page, t('signIn.subtitle'), 'account-sign-in');
  await submitSignIn(page, t, hospital.document.code);
  await captureWithText(page, t('errors.wrong_details'), 'account-sign-in-refused');
  network.rejectRequests('signIn');
  await pressButton(page, t('signIn.submit'));
  await captureWithText(page, t('errors.unreachable'), 'account-sign-in-offline');
  await pressButton(page, t('signIn.forgot.title'));
  await captureWithText(page, t('signIn.forgot.askMessage'), 'account-forgot-password');
  await page.getByRole('button', { name: t('recovery.title') }).click();
  await pressButton(page, t('recovery.submit'));
  await captureWithText(page, t('validation.passwordTooShort'), 'account-recovery-invalid');
});

test('creating a hospital', async ({ openClient, t }) => {
  const { page } = await openClient({ path: '/create-hospital' });
  await fillField(page, t('createHospital.name'), 'Riverside General');
  await captureScreen(page, 'account-create-hospital');
  await page.getByRole('button', { name: t('timeZone.label') }).click();
  await page.getByRole('searchbox').fill('lo');
  await captureScreen(page, 'account-time-zone');
  await page.getByRole('searchbox').fill('xyz');
  await captureWithText(page, t('timeZone.noMatch'), 'account-time-zone-no-match');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await captureScreen(page, 'account-first-admin');
  await pressButton(page, t('createHospital.submit'));
  await captureWithText(page, t('recovery.saved'), 'account-save-codes');
});

test('the time zones while they download, and when that fails', async ({ openClient, t }) => {
  const { page } = await openClient({ path: '/create-hospital' });
  const download = new Promise<Route>((resolve) => {
    void page.route('**/timeZoneList-*.js', resolve, { times: 1 });
  });
  await page.getByRole('button', { name: t('timeZone.label') }).click();
  await captureWithText(page, t('common.loading'), 'account-time-zone-loading');
  await (await download).abort();
  await captureWithText(page, t('components.loadFailed.title'), 'account-time-zone-error');
  await pressButton(page, t('common.retry'));
  await captureWithText(page, 'Africa / Abidjan', 'account-time-zones');
});

test('requesting to join', async ({ hospital, openClient, t }) => {
  await hospital.addDepartment({ name: 'Orthopaedics' });
  await hospital.addDepartment({ name: 'Intensive care' });
  const { page } = await openClient({ path: '/join' });
  await captureWithText(page, t('join.subtitle'), 'account-join-code');
  await fillField(page, t('account.hospitalCode'), 'ZZZZZZ');
  await page.keyboard.press('Enter');
  await captureWithText(page, t('validation.hospital_not_found'), 'account-join-code-unknown');
  await fillField(page, t('account.hospitalCode'), hospital.document.code);
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await page.getByRole('checkbox', { name: 'Orthopaedics' }).click();
  await captureScreen(page, 'account-join-form');
  await pressButton(page, t('join.submit'));
  await captureWithText(page, t('join.pendingMessage'), 'account-join-pending');
  const staffId = getStaffId(hospital.id, TEST_ACCOUNT.login);
  await hospital.collections.staff.doc(staffId).update({ status: 'rejected' });
  await captureWithText(page, t('join.rejectedMessage'), 'account-join-rejected');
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
  const signedInClient = await openMember(admin, { path });
  await captureWithText(signedInClient.page, t('common.signOut'), 'account-invite-signed-in');
  const sharedPost = await openMember(await hospital.addSharedPost(), { path });
  await captureWithText(sharedPost.page, t('claimInvite.sharedPost'), 'account-invite-shared-post');

  const { page } = await openClient({ path });
  await captureWithText(page, t('claimInvite.subtitle'), 'account-invite');
  await fillNewAccount(page, t);
  await pressButton(page, t('account.create'));
  await captureWithText(page, t('claimInvite.readyTitle'), 'account-invite-claimed');
  await page.reload();
  await captureWithText(page, t('errors.invite_used_up'), 'account-invite-used-up');
});

test('opening an invite without a connection', async ({ hospital, openClient, t }) => {
  const { page, network } = await openClient({ path: null });
  network.rejectRequests('getInvite');
  await page.goto(
    buildInviteUrl('', { hospitalCode: hospital.document.code, token: 'A'.repeat(24) }),
  );
  await captureWithText(page, t('components.loadFailed.title'), 'account-invite-offline');

  await disableLongTimers(page, DEFAULT_TIMEOUT_MS);
  network.blackhole();
  await pressButton(page, t('common.retry'));
  await captureWithText(page, t('common.loading'), 'account-invite-loading');
});

test('recovering an administrator account', async ({ hospital, server, openClient, t }) => {
  const admin = await hospital.addAdmin(TEST_ACCOUNT);
  const { recoveryCode } = await server.sendRequest(admin.caller, 'replaceRecoveryCode', {});
  const { page } = await openClient({ path: '/recover' });
  await fillField(page, t('account.hospitalCode'), hospital.document.code);
  await fillField(page, t('recovery.code'), recoveryCode);
  await fillField(page, t('recovery.login'), TEST_ACCOUNT.login);
  await fillField(page, t('account.newPassword'), OTHER_TEST_PASSWORD);
  await pressButton(page, t('recovery.submit'));
  await captureWithText(page, t('recovery.recoveredTitle'), 'account-recovered');
});

test('changing a password, then losing access', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: '/change-password' });
  await captureWithText(page, t('changePassword.current'), 'account-change-password');
  await hospital.collections.staff.doc(nurse.id).update({ status: 'disabled' });
  await captureWithText(page, t('signIn.revoked.title'), 'account-revoked');
});
