import { subDays } from 'date-fns/subDays';
import { TEST_ACCOUNT } from '../../dev/testLogins';
import { submitSignIn } from '../support/browser/accounts';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, pressButton } from '../support/browser/controls';
import { test } from '../support/browser/fixtures';

test('first sign-in', async ({ hospital, server, openClient, t }) => {
  const admin = await hospital.addAdmin();
  await hospital.addSharedPost();
  const assignment = { roleIds: ['nurse'], departmentIds: [hospital.department.id] };
  await server.sendRequest(admin.caller, 'createStaff', { ...TEST_ACCOUNT, ...assignment });
  const { page } = await openClient({ path: '/sign-in' });
  await submitSignIn(page, t, hospital.document.code);
  await captureWithText(page, t('ownPassword.subtitle'), 'access-own-password');
  await fillField(page, t('account.newPassword'), TEST_ACCOUNT.password);
  await pressButton(page, t('ownPassword.submit'));
  await captureWithText(page, t('validation.password_unchanged'), 'access-own-password-unchanged');
});

test('the PIN prompt', async ({ hospital, openMember, t }) => {
  await hospital.addSharedPost();
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await captureWithText(page, t('pin.prompt.message'), 'access-pin-prompt');
});

test("the operator's key", async ({ openClient, t }) => {
  const { page } = await openClient({ path: null });
  // The test entry opens registration.
  await page.route('**/handleAccountRequest', (route) =>
    route.fulfill({
      headers: { 'access-control-allow-origin': '*' },
      json: { result: { result: { isOperatorKeyRequired: true }, serverTimeMs: Date.now() } },
    }),
  );
  await page.goto('/create-hospital');
  await captureWithText(page, t('createHospital.operatorKeyHint'), 'access-operator-key');
  await fillField(page, t('createHospital.name'), 'Riverside General');
  await pressButton(page, t('account.continue'));
  await captureWithText(page, t('validation.operator_key_required'), 'access-operator-key-missing');
});

test('an administrator leaves', async ({ hospital, server, openMember, t }) => {
  const surgery = await hospital.addDepartment({ name: 'Orthopaedic and trauma surgery' });
  const admin = await hospital.addAdmin();
  const leaver = await hospital.addAdmin({ displayName: 'Tom Weber', login: 'tom' });
  await server.sendRequest(admin.caller, 'replaceRecoveryCode', {});
  await hospital.addSharedPost({ createdByStaffId: admin.id });
  await hospital.addSharedPost({
    name: 'Surgery corridor tablet',
    platform: 'android',
    departmentIds: [surgery.id],
    createdByStaffId: leaver.id,
  });
  await hospital.addSharedPost({
    name: 'Tom’s laptop',
    lastSeen: subDays(new Date(), 3),
    createdByStaffId: leaver.id,
  });
  const { page } = await openMember(admin, { path: '/admin/devices' });
  await captureWithText(page, t('devices.setUpBy', { name: leaver.displayName }), 'access-devices');

  await page.goto('/admin/staff');
  await page.getByRole('button', { name: admin.displayName }).click();
  await page.getByRole('checkbox', { name: t('role.nurse'), exact: true }).click();
  await page.getByRole('checkbox', { name: t('role.admin'), exact: true }).click();
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('leaver.postsHint'), 'access-own-demotion');

  await page.reload();
  await page.getByRole('button', { name: leaver.displayName }).click();
  await pressButton(page, t('staffAdmin.deactivate'));
  await captureWithText(page, t('leaver.postsHint'), 'access-deactivation');
  await pressButton(page, t('staffAdmin.deactivate'));
  await page.getByText(t('staffAdmin.deactivated'), { exact: true }).waitFor();

  await page.goto('/admin');
  await page.getByText(t('setupGuide.title')).waitFor();
  await captureWithText(page, t('recovery.missing.message'), 'access-recovery-code-missing');
  await page.getByRole('button', { name: t('recovery.missing.title') }).click();
  await captureWithText(page, t('recovery.codeHint'), 'access-recovery-code-create');
});

test("a closed call's chat in another department", async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ departmentIds: [], device: 'none' });
  const call = await hospital.addCall({ status: 'resolved', alertedStaffIds: [nurse.id] });
  const { page } = await openMember(nurse, { path: `/calls/${call.id}/chat` });
  await captureWithText(page, t('chatAccess.ended'), 'access-chat-ended');
});
