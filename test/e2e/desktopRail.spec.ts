import { expect, test } from '../support/browser/fixtures';

test('on a computer, the tabs stay beside a screen above them', async ({
  hospital,
  openMember,
}) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: '/notices', size: 'desktop' });

  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
});
