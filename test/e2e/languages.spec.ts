import { LANGUAGES } from '../../domain/languages';
import { expect, test } from '../support/browser/fixtures';

test.use({ language: 'de' });

test('the site downloads only the catalog in use', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await expect(page.getByRole('tab', { name: t('tabs.Profile') })).toBeVisible();

  const urls = await page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => name),
  );

  expect(LANGUAGES.filter((code) => urls.some((url) => url.includes(`/${code}-`)))).toEqual(['de']);
});
