import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_ACCOUNT } from '../../../dev/testLogins';
import { fillField, pressButton } from './controls';

export async function fillNewAccount(page: Page, t: TFunction): Promise<void> {
  await fillField(page, t('account.name'), TEST_ACCOUNT.displayName);
  await fillField(page, t('account.login'), TEST_ACCOUNT.login);
  await fillField(page, t('account.password'), TEST_ACCOUNT.password);
}

export async function submitSignIn(page: Page, t: TFunction, hospitalCode: string): Promise<void> {
  await fillField(page, t('account.hospitalCode'), hospitalCode);
  await fillField(page, t('account.login'), TEST_ACCOUNT.login);
  await fillField(page, t('account.password'), TEST_ACCOUNT.password);
  await pressButton(page, t('signIn.submit'));
}

export async function submitJoinRequest(page: Page, t: TFunction, hospitalCode: string) {
  await page.getByText(t('join.subtitle')).waitFor();
  await fillField(page, t('account.hospitalCode'), hospitalCode);
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await pressButton(page, t('join.submit'));
}

export async function submitNewHospital(page: Page, t: TFunction): Promise<void> {
  await fillField(page, t('createHospital.name'), 'Riverside General');
  await pressButton(page, t('account.continue'));
  await fillNewAccount(page, t);
  await pressButton(page, t('createHospital.submit'));
}
