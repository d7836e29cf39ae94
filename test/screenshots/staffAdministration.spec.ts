import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';
import { getCredentialReference } from '../../functions/src/core/credentials';
import { fillNewAccount, pressButton } from '../support/browser/accounts';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';

async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `staff-${name}`);
}

test('people', async ({ hospital, openMember, t }) => {
  const surgery = await hospital.addDepartment({ name: 'Orthopaedic and trauma surgery' });
  await hospital.addStaff();
  await hospital.addStaff({
    displayName: 'Dr Alexandra Konstantinopoulou-Richardson',
    roleIds: ['doctor', 'on_call_doctor'],
    departmentIds: [hospital.department.id, surgery.id],
    onShift: false,
  });
  await hospital.addStaff({ displayName: 'Li Wei', status: 'disabled', onShift: false });
  const locked = await hospital.addStaff({
    displayName: 'James Okafor',
    login: 'james',
    password: 'correct horse',
  });
  await getCredentialReference(hospital.collections, 'password', locked.id).update({
    lockedUntil: addMinutes(new Date(), 15),
  });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });
  await captureWithText(page, t('staffAdmin.locked'), 'list');

  await page.getByRole('button', { name: locked.displayName }).click();
  await captureWithText(page, t('staffAdmin.unlock'), 'edit');
  await pressButton(page, t('staffAdmin.resetPassword'));
  await captureWithText(page, t('staffAdmin.resetHint'), 'reset-password');

  await page.reload();
  await page.getByRole('searchbox').fill('xyz');
  await captureWithText(page, t('staffAdmin.noMatch'), 'no-match');
  await pressButton(page, t('staffAdmin.newAccount'));
  await fillNewAccount(page, t);
  await captureScreen(page, 'staff-create');
  await pressButton(page, t('account.create'));
  await captureWithText(page, t('staffAdmin.createdTitle'), 'created');
});

test('join requests', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/staff?tab=requests',
  });
  await captureWithText(page, t('joinRequests.emptyTitle'), 'requests-empty');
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
  await captureWithText(page, 'Priya Nair', 'requests');
  await pressButton(page, t('joinRequests.approveNamed', { name: 'Tom Weber' }));
  await captureWithText(page, t('joinRequests.verifyHint'), 'approve');
});

test('invites', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/staff?tab=invites',
  });
  await captureWithText(page, t('invites.emptyTitle'), 'invites-empty');
  await pressButton(page, t('invites.new'));
  await captureWithText(page, t('invites.maxUses'), 'invite-create');
  await pressButton(page, t('invites.create'));
  await captureWithText(page, t('invites.readyTitle'), 'invite-ready');
  await pressButton(page, t('common.done'));
  await captureWithText(page, t('invites.status.open'), 'invites');
  await page.getByRole('button', { name: t('role.nurse') }).click();
  await captureWithText(page, t('invites.revoke'), 'invite');
});

test('roles', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/roles' });
  await captureWithText(page, t('roles.emptyTitle'), 'roles-built-in');
  const { id } = await hospital.addRole({ name: 'Midwife', receivesEmergency: true });
  await hospital.addStaff({ roleIds: [id] });
  await hospital.setChain('regular', [
    { afterSeconds: 0, targets: [`role:${id}`], loud: false, repeatEverySeconds: 60 },
  ]);
  await captureWithText(page, 'Midwife', 'roles');
  await page.getByRole('button', { name: 'Midwife' }).click();
  await pressButton(page, t('roles.delete'));
  await captureWithText(page, t('roles.inUse'), 'role-in-use');
});

test('replacing the recovery code', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/hospital' });
  await page.getByRole('button', { name: t('recovery.replace') }).click();
  await pressButton(page, t('recovery.replace'));
  await captureWithText(page, t('recovery.shownOnce'), 'recovery-code');
});
