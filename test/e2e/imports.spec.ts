import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { fillField, getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  BEDS_PER_WARD,
  chooseTableFile,
  createBedWorkbook,
  createStaffCsv,
  selectOption,
} from '../support/browser/imports';
import { countPrintedPages, decodePrintedQrCodes } from '../support/browser/printing';
import { createHospital } from '../support/browser/wardSetup';

const BED_COUNT = 400;
const STAFF_COUNT = 200;
const IMPORT_WAIT = { timeout: 60_000 };

async function importBeds(page: Page, t: TFunction): Promise<void> {
  await page.goto('/admin/import');
  await chooseTableFile(page, t, await createBedWorkbook(BED_COUNT));
  await pressButton(page, t('roomImport.submit', { count: BED_COUNT }));
  await expect(
    page.getByText(t('departments.roomCount', { count: BEDS_PER_WARD }), { exact: true }),
  ).toHaveCount(BED_COUNT / BEDS_PER_WARD, IMPORT_WAIT);
}

async function chooseStaffFile(page: Page, t: TFunction): Promise<void> {
  await page.goto('/admin/staff');
  await pressButton(page, t('staffImport.title'));
  await chooseTableFile(page, t, createStaffCsv(STAFF_COUNT, 'RN'));
  await selectOption(page, t('staffImport.questions.role', { text: 'RN' }), t('role.nurse'));
}

async function importStaff(page: Page, t: TFunction): Promise<void> {
  await chooseStaffFile(page, t);
  await pressButton(page, t('staffImport.submit', { number: STAFF_COUNT }));
  await expect(getButton(page, t('slips.printAll', { number: STAFF_COUNT }))).toBeVisible(
    IMPORT_WAIT,
  );
}

test('an empty install is set up from the hospital’s spreadsheets', async ({ openClient, t }) => {
  test.slow();
  const { page } = await openClient({ size: 'desktop' });
  await createHospital(page, 'Riverside General');

  await test.step('400 beds from a workbook', () => importBeds(page, t));
  await test.step('200 staff from a CSV file', () => importStaff(page, t));
  await test.step('the same staff file again adds nobody', async () => {
    await chooseStaffFile(page, t);
    await expect(
      page.getByText(t('tableImport.skippedCount', { number: STAFF_COUNT })),
    ).toBeVisible();
  });
});

test('an imported nurse scans her printed slip, chooses a password and is signed in', async ({
  hospital,
  openClient,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff/import' });
  await page.getByRole('radio', { name: t('tableImport.sources.paste') }).click();
  await fillField(
    page,
    t('tableImport.pastedRows'),
    `Aoife Byrne\tNurse\t${hospital.department.name}`,
  );
  await pressButton(page, t('staffImport.submit', { number: 1 }));
  await pressButton(page, t('slips.printAll', { number: 1 }));
  const [slipUrl] = await decodePrintedQrCodes(page);

  const { page: nursePage } = await openClient({ path: slipUrl });
  await fillField(nursePage, t('account.password'), TEST_PASSWORD);
  await pressButton(nursePage, t('slips.savePassword'));
  await pressButton(nursePage, t('account.continue'));

  await expect(nursePage.getByRole('tab', { name: t('tabs.Profile') })).toBeVisible();
  await expect(page.getByText(t('slips.emptyTitle'))).toBeVisible();
});

test('four German slips with the longest names fit one Letter page', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.collections.hospital.update({ defaultLang: 'de' });
  for (const letter of 'ABCD') {
    const displayName = `${letter}lexandra `.repeat(10).slice(0, MAX_NAME_LENGTH);
    await hospital.addStaff({ displayName, device: 'none', activation: { slipExpiresAt: null } });
  }
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff/slips' });

  await pressButton(page, t('slips.printAll', { number: 4 }));

  expect(await countPrintedPages(page, 'Letter')).toBe(1);
});
