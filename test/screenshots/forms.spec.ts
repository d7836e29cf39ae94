import { findBrokenWords } from '../support/browser/accessibility';
import { captureScreen } from '../support/browser/captureScreen';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('a conflict in the hospital settings', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/hospital' });
  await fillField(page, t('hospitalSettings.name'), 'Riverside General Hospital');
  await hospital.collections.hospital.update({ name: 'Riverside University Hospital' });
  await pressButton(page, t('common.save'));

  const notice = page.getByRole('button', { name: t('editConflict.useSaved') });
  await notice.waitFor();
  await captureScreen(page, 'admin-hospital-conflict', { scrollTarget: notice });
});

test('namesakes, and a conflict in a person’s roles', async ({ hospital, openMember, t }) => {
  const displayName = 'Maria Garcia';
  const { id } = await hospital.addStaff({ displayName, login: 'mgarcia' });
  await hospital.addStaff({ displayName, login: 'maria.garcia', roleIds: ['doctor'] });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff' });
  const row = page.getByRole('button', { name: 'mgarcia' });
  await row.waitFor();
  await captureScreen(page, 'admin-staff-namesakes');

  await row.click();
  await page.getByRole('checkbox', { name: t('role.other') }).click();
  await hospital.collections.staff.doc(id).update({ roleIds: ['nurse', 'head_nurse'] });
  await pressButton(page, t('common.save'));

  const notice = page.getByRole('button', { name: t('editConflict.useSaved') });
  await notice.waitFor();
  await captureScreen(page, 'admin-staff-conflict', { scrollTarget: notice });
});

test('no word of Profile breaks at 360 points', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff(), { path: '/profile' });
  await page.setViewportSize({ width: 360, height: 740 });
  await page.getByText(t('readiness.permission.name'), { exact: true }).scrollIntoViewIfNeeded();

  expect(await findBrokenWords(page)).toEqual([]);
});

test('the sign-in form with the brand', async ({ openClient, t }) => {
  const { page } = await openClient({ path: '/sign-in' });
  await page.getByText(t('signIn.subtitle')).waitFor();
  await captureScreen(page, 'sign-in-brand');
});
