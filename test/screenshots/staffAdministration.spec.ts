import { addMinutes } from 'date-fns/addMinutes';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getCredentialReference } from '../../functions/src/core/credentials';
import { getInviteCollection } from '../../functions/src/staff/invites';
import { fillNewAccount } from '../support/browser/accounts';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('people', async ({ hospital, openMember, t }) => {
  const surgery = await hospital.addDepartment({ name: 'Orthopaedic and trauma surgery' });
  await hospital.addStaff();
  await hospital.addStaff({
    displayName: 'Dr Alexandra Konstantinopoulou-Richardson',
    roleIds: ['doctor', 'on_call_doctor'],
    departmentIds: [hospital.department.id, surgery.id],
    onShift: false,
  });
  await hospital.addStaff({
    displayName: 'Li Wei',
    login: 'wei',
    status: 'disabled',
    onShift: false,
  });
  const lockedStaff = await hospital.addStaff({
    displayName: 'James Okafor',
    login: 'james',
    password: TEST_PASSWORD,
  });
  await getCredentialReference(hospital.collections, 'password', lockedStaff.id).update({
    lockedUntil: addMinutes(new Date(), 15),
  });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });
  await captureWithText(page, t('staffAdmin.locked'), 'staff-list');

  await page.getByRole('button', { name: lockedStaff.displayName }).click();
  await captureWithText(page, t('staffAdmin.unlock'), 'staff-edit');
  await pressButton(page, t('staffAdmin.resetPassword'));
  await captureWithText(page, t('staffAdmin.resetHint'), 'staff-reset-password');

  await page.reload();
  await page.getByRole('button', { name: lockedStaff.displayName }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressButton(page, t('staffAdmin.deactivate'));
  await captureWithText(page, t('staffAdmin.deactivateMessage'), 'staff-deactivate');

  await page.reload();
  await page.getByRole('button', { name: 'Li Wei' }).click();
  await captureWithText(page, t('staffAdmin.reactivate'), 'staff-deactivated');

  await page.reload();
  await page.getByRole('searchbox').fill('xyz');
  await captureWithText(page, t('staffAdmin.noMatch'), 'staff-no-match');
  await pressButton(page, t('staffAdmin.newAccount'));
  await fillNewAccount(page, t);
  await captureScreen(page, 'staff-create');
  await pressButton(page, t('account.create'));
  await captureWithText(page, t('staffAdmin.createdTitle'), 'staff-created');
});

test('the staff list without a connection', async ({ hospital, openMember, t }) => {
  const { page, network } = await openMember(await hospital.addAdmin(), { path: '/admin' });
  await expect(page.getByText(t('setupGuide.title'))).toBeVisible();

  network.blackhole();
  await page.getByRole('button', { name: t('admin.sections.AdminStaff.description') }).click();
  await captureWithText(page, t('common.loading'), 'staff-list-loading');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'staff-list-offline');
});

test('join requests', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/staff?tab=requests',
  });
  await captureWithText(page, t('joinRequests.emptyTitle'), 'staff-requests-empty');
  await hospital.addStaff({
    displayName: 'Tom Weber',
    login: 'tom',
    status: 'pending',
    roleIds: [],
  });
  await hospital.addStaff({
    displayName: 'Priya Nair',
    login: 'priya',
    status: 'pending',
    roleIds: [],
  });
  await captureWithText(page, 'Priya Nair', 'staff-requests');
  await pressButton(page, t('joinRequests.approveNamed', { name: 'Tom Weber' }));
  await captureWithText(page, t('joinRequests.verifyHint'), 'staff-approve');
});

test('invites', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/staff?tab=invites',
  });
  await captureWithText(page, t('invites.emptyTitle'), 'staff-invites-empty');
  await pressButton(page, t('invites.new'));
  await captureWithText(page, t('invites.maxUses'), 'staff-invite-create');
  await pressButton(page, t('invites.create'));
  await captureWithText(page, t('invites.readyTitle'), 'staff-invite-ready');
  await pressButton(page, t('common.done'));
  await captureWithText(page, t('invites.status.open'), 'staff-invites');
  await page.getByRole('button', { name: t('role.nurse') }).click();
  await captureWithText(page, t('invites.revoke'), 'staff-invite');

  const [invite] = await getInviteCollection(hospital.collections).listDocuments();
  await invite?.update({ usesLeft: 0 });
  await captureWithText(page, t('errors.invite_used_up'), 'staff-invite-used-up');
});

test('roles', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/roles' });
  await captureWithText(page, t('roles.emptyTitle'), 'staff-roles-built-in');
  await pressButton(page, t('roles.new'));
  await captureWithText(page, t('roles.name'), 'staff-role-create');
  await pressButton(page, t('common.close'));
  const { id } = await hospital.addRole({ name: 'Midwife', receivesEmergency: true });
  await hospital.addStaff({ roleIds: [id] });
  await hospital.setChain('regular', [
    { afterSeconds: 0, targets: [`role:${id}`], loud: false, repeatEverySeconds: 60 },
  ]);
  await captureWithText(page, 'Midwife', 'staff-roles');
  await page.getByRole('button', { name: 'Midwife' }).click();
  await pressButton(page, t('roles.delete'));
  await captureWithText(page, t('roles.inUse'), 'staff-role-in-use');
});

test('replacing the recovery code', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/hospital' });
  await page.getByRole('button', { name: t('recovery.replace') }).click();
  await captureWithText(page, t('recovery.replaceMessage'), 'staff-recovery-code-replace');
  await pressButton(page, t('recovery.replace'));
  await captureWithText(page, t('recovery.shownOnce'), 'staff-recovery-code');
});
