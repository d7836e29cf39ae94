import { expect, test } from '../support/browser/fixtures';

test("a head nurse's message shows on a nurse's bell until it is read", async ({
  hospital,
  openMember,
  t,
}) => {
  const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'], device: 'none' });
  const author = (await openMember(headNurse, { path: '/notices' })).page;
  const reader = (await openMember(await hospital.addStaff({ device: 'none' }))).page;

  await author.getByRole('button', { name: t('notices.compose') }).click();
  await author.getByLabel(t('notices.subject')).fill('Fire drill');
  await author.getByLabel(t('notices.body'), { exact: true }).fill('Thursday at 14:00.');
  await author.getByRole('button', { name: t('notices.post') }).click();

  await reader.getByRole('button', { name: t('notices.openUnread', { count: 1 }) }).click();
  await expect(reader.getByText('Thursday at 14:00.')).toBeVisible();
  await reader.getByRole('button', { name: t('common.back') }).click();
  await expect(reader.getByRole('button', { name: t('notices.open'), exact: true })).toBeVisible();
});
