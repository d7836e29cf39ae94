import type { Page } from '@playwright/test';
import { TEST_ACCOUNT } from '../../dev/testLogins';
import { submitJoinRequest, submitNewHospital, submitSignIn } from '../support/browser/accounts';
import { createTranslateFunction } from '../support/browser/catalogs';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

/** Starts a reload, chooses to stay, and resolves to the kind of the browser's question. */
async function cancelReload(page: Page): Promise<string> {
  const dialogPromise = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => window.location.reload()));
  const dialog = await dialogPromise;
  await dialog.dismiss();
  return dialog.type();
}

test('a refused deletion is explained on top of the room’s dialog', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addCall();
  const { page } = await openMember(await hospital.addAdmin({ departmentIds: [] }), {
    path: `/admin/departments/${hospital.department.id}`,
  });
  await page.getByRole('button', { name: hospital.room.label }).click();

  await pressButton(page, t('common.delete'));
  await page.getByText(t('rooms.deleteMessage')).waitFor();
  await pressButton(page, t('common.delete'));

  // A trial click fails if another element would receive it.
  await page.getByRole('dialog').getByText(t('errors.has_open_calls')).click({ trial: true });
});

test('a name that another administrator has changed is shown, not overwritten', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/hospital' });
  await fillField(page, t('hospitalSettings.name'), 'Hillside');
  await hospital.collections.hospital.update({ name: 'Lakeside' });

  await pressButton(page, t('common.save'));

  await expect(page.getByRole('alert').filter({ hasText: t('editConflict.title') })).toContainText(
    'Lakeside',
  );
  expect((await hospital.collections.hospital.get()).get('name')).toBe('Lakeside');
});

test.describe('a reload asks first', () => {
  test('while the recovery code is shown', async ({ openClient, t }) => {
    const { page } = await openClient();
    await page.getByRole('button', { name: t('createHospital.title') }).click();
    await submitNewHospital(page, t);
    await page.getByTestId('recovery-code').waitFor();

    expect(await cancelReload(page)).toBe('beforeunload');
  });

  test('while a request waits for approval', async ({ hospital, openClient, t }) => {
    const { page } = await openClient({ path: '/join' });
    await submitJoinRequest(page, t, hospital.document.code);
    await page.getByRole('heading', { name: t('errors.request_pending') }).waitFor();

    expect(await cancelReload(page)).toBe('beforeunload');
  });

  test('while a chain is unsaved', async ({ hospital, openMember, t }) => {
    const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/chains' });
    await pressButton(page, t('chains.editStep', { number: 2 }));
    await fillField(page, t('chains.afterSeconds'), '30');
    await pressButton(page, t('common.done'));
    await page.getByText(t('chains.unsaved')).waitFor();

    expect(await cancelReload(page)).toBe('beforeunload');
  });
});

test('Deutsch on Welcome stays after the sign-in', async ({ hospital, openClient, t }) => {
  await hospital.addStaff(TEST_ACCOUNT);
  const germanT = await createTranslateFunction('de');
  const { page } = await openClient();
  await page.getByRole('button', { name: t('common.language') }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await pressButton(page, germanT('signIn.title'));
  await submitSignIn(page, germanT, hospital.document.code);

  await expect(page.getByRole('tab', { name: germanT('tabs.Calls') })).toBeVisible();
});
