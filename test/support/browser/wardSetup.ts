import { expect, type Page } from '@playwright/test';
import { OTHER_TEST_PASSWORD, TEST_PASSWORD } from '../../../dev/testLogins';
import { fillField, pressButton } from './controls';

// Sets a ward up through the screens, as the administrator of an empty install does.

async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await fillField(page, name, value);
  }
}

/** Resolves to the hospital code. */
export async function createHospital(page: Page, name: string): Promise<string> {
  await pressButton(page, /^Create a hospital/);
  await fillFields(page, { 'Hospital name': name, 'Station phone (optional)': '+1 555 010 0142' });
  await pressButton(page, 'Continue');
  await fillFields(page, { Name: 'Helen Carter', Login: 'helen', Password: TEST_PASSWORD });
  await pressButton(page, 'Create hospital');
  const hospitalCode = await page.getByTestId('hospital-code').innerText();
  await pressButton(page, 'I’ve saved it');
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
  return hospitalCode;
}

export async function createNurse(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New account');
  await fillFields(page, { Name: name, Login: name, Password: TEST_PASSWORD });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Done');
}

export async function signInAndStartShift(
  page: Page,
  hospitalCode: string,
  login: string,
): Promise<void> {
  await pressButton(page, 'Staff sign-in');
  await fillFields(page, { 'Hospital code': hospitalCode, Login: login, Password: TEST_PASSWORD });
  await pressButton(page, 'Sign in');
  await fillField(page, 'New password', OTHER_TEST_PASSWORD);
  await pressButton(page, 'Save and sign in');
  await pressButton(page, 'Go on shift');
  await expect(page.getByText('On shift · alerts working')).toBeVisible();
}
