import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { runShiftJob } from '../../functions/src/shifts/shiftJob';
import type { BrowserServer } from '../support/browser/browserServer';
import { fillField, getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  BEDS_PER_WARD,
  chooseTableFile,
  createBedWorkbook,
  createStaffCsv,
  getPersonName,
  selectOption,
  STAFF_PER_WARD,
} from '../support/browser/imports';
import { countPrintedPages, decodePrintedQrCodes } from '../support/browser/printing';
import { answerRosterCodes, chooseRosterFile } from '../support/browser/rosterSteps';
import { createHospital } from '../support/browser/wardSetup';
import { buildDevice } from '../support/documents';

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

/** Who works on the night of 30 March and on the next day, in the roster below. */
const NIGHT_NURSE_INDEX = 11;
const NEXT_DAY_NURSE_INDEX = 9;

function getFullName(index: number): string {
  return Object.values(getPersonName(index)).join(' ');
}

/** Ward 1 in March 2041. One nurse works each day, and one each night. */
async function importRoster(page: Page, t: TFunction): Promise<void> {
  const days = range(1, 32);
  const rows = range(STAFF_PER_WARD).map((index) => [
    getFullName(index),
    ...days.map((day) => ['D', 'N', 'AL'][(index + day) % STAFF_PER_WARD] ?? ''),
  ]);
  await page.goto('/admin/shifts');
  await pressButton(page, t('rosterImport.title'));
  await chooseRosterFile(page, t, [['March 2041'], ['Name', ...days.map(String)], ...rows]);
  await answerRosterCodes(page);
  await expect(page.getByText(t('tableImport.newCount', { number: 62 }))).toBeVisible();
  await pressButton(page, t('rosterImport.submit'));
  await expect(getButton(page, /March 1,.*07:00–19:00/)).toBeVisible(IMPORT_WAIT);
}

/** A scheduled start needs a device that may notify. */
async function addPhones({ database }: BrowserServer, names: string[]): Promise<void> {
  const { docs } = await database.collectionGroup('staff').get();
  for (const { id, ref } of docs.filter((staff) => names.includes(staff.get('displayName')))) {
    const hospital = ref.parent.parent!;
    const device = buildDevice({ id, hospitalId: hospital.id, staffId: id });
    await hospital.collection('devices').doc(id).set(device);
    await ref.update({ pushTokens: [id] });
  }
}

async function listNamesOnShiftAt({ database, dependencies }: BrowserServer, time: string) {
  await runShiftJob({ ...dependencies, getCurrentTime: () => new Date(time) });
  const { docs } = await database.collectionGroup('staff').get();
  return docs.filter((staff) => staff.get('onShift')).map((staff) => staff.get('displayName'));
}

test('an empty install is set up from the hospital’s spreadsheets', async ({
  openClient,
  server,
  t,
}) => {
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
  await test.step('a month’s roster from a grid', () => importRoster(page, t));
  await test.step('the night when London’s clocks go forward ends at 07:00 local time', async () => {
    await addPhones(server, range(STAFF_PER_WARD).map(getFullName));
    expect(await listNamesOnShiftAt(server, '2041-03-31T05:59Z')).toEqual([
      getFullName(NIGHT_NURSE_INDEX),
    ]);
    expect(await listNamesOnShiftAt(server, '2041-03-31T06:00Z')).toEqual([
      getFullName(NEXT_DAY_NURSE_INDEX),
    ]);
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
