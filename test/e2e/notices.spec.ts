import { expect, test } from '../support/browser/fixtures';

test("a head nurse's message shows on a nurse's bell until it is read", async ({
  hospital,
  openMember,
  t,
}) => {
  const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'], device: 'none' });
  const authorPage = (await openMember(headNurse, { path: '/notices' })).page;
  const readerPage = (await openMember(await hospital.addStaff({ device: 'none' }))).page;

  await authorPage.getByRole('button', { name: t('notices.compose') }).click();
  await authorPage.getByLabel(t('notices.subject')).fill('Fire drill');
  await authorPage.getByLabel(t('notices.body'), { exact: true }).fill('Thursday at 14:00.');
  await authorPage.getByRole('button', { name: t('notices.post') }).click();

  await readerPage.getByRole('button', { name: t('notices.openUnread', { count: 1 }) }).click();
  await expect(readerPage.getByText('Thursday at 14:00.')).toBeVisible();
  await readerPage.getByRole('button', { name: t('common.back') }).click();
  await expect(
    readerPage.getByRole('button', { name: t('notices.open'), exact: true }),
  ).toBeVisible();
});
