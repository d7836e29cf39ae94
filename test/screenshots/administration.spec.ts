import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { WEEKDAYS } from '../../domain/model/shift';
import { getButton } from '../support/browser/adminSteps';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { openPrintedDocument } from '../support/browser/printing';

async function captureDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('administration of an empty hospital', async ({ hospital, openMember, t }) => {
  await hospital.collections.rooms.doc(hospital.room.id).delete();
  await hospital.collections.departments.doc(hospital.department.id).delete();
  const { page } = await openMember(await hospital.addAdmin({ departmentIds: [] }), {
    path: '/admin',
  });

  await expect(page.getByText(t('setupGuide.title'))).toBeVisible();
  await captureScreen(page, 'admin-home-new');
  await page.getByRole('button', { name: t('setupGuide.steps.departments.title') }).click();
  await expect(page.getByText(t('departments.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-departments-empty');
  await getButton(page, t('departments.add')).click();
  await getButton(page, t('common.add')).click();
  await captureScreen(page, 'admin-department-invalid');
  await page.getByRole('textbox', { name: t('departments.name') }).fill('Oncology');
  await getButton(page, t('common.add')).click();
  await expect(page.getByText(t('rooms.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'admin-rooms-empty');

  await page.goto('/admin/shifts');
  await expect(page.getByText(t('schedule.noStaffTitle'))).toBeVisible();
  await captureScreen(page, 'admin-shifts-no-staff');
});

test('departments, rooms and sheets', async ({ hospital, openMember, t }) => {
  await hospital.addDepartment({ name: 'Orthopaedics and Trauma Rehabilitation, East Wing' });
  await hospital.addDepartment({ name: 'Day surgery', active: false });
  await hospital.addStaff({ status: 'pending', device: 'none' });
  await Promise.all(
    range(205, 218).map((number) =>
      hospital.addRoom({ label: `${number} A`, active: number !== 206 }),
    ),
  );
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin' });

  await expect(page.getByText(t('setupGuide.title'))).toBeVisible();
  await captureScreen(page, 'admin-home');
  await page.getByRole('button', { name: t('setupGuide.steps.testCall.title') }).click();
  await captureDialog(page, 'admin-test-call');
  await page.getByRole('button', { name: t('admin.sections.AdminDepartments.title') }).click();
  await expect(getButton(page, t('roomImport.title'))).toBeVisible();
  await captureScreen(page, 'admin-departments');
  await page.getByRole('button', { name: hospital.department.name }).click();
  await expect(page.getByRole('button', { name: hospital.room.label })).toBeVisible();
  await captureScreen(page, 'admin-rooms');
  await getButton(page, t('departments.edit')).click();
  await captureDialog(page, 'admin-department-edit');
  await page.getByRole('button', { name: hospital.room.label }).click();
  await captureDialog(page, 'admin-room-edit');

  await getButton(page, t('qrSheets.printAll')).click();
  await expect(getButton(page, t('qrSheets.print', { count: 13 }))).toBeVisible();
  await captureScreen(page, 'admin-sheets');
  await getButton(page, t('qrSheets.print', { count: 13 })).click();
  const printedPage = await openPrintedDocument(page);
  await printedPage
    .locator('section')
    .first()
    .screenshot({
      path: `screenshots/${hospital.document.defaultLang}/printed-sheet.png`,
    });
});

test('room import', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/import' });

  await page.getByRole('textbox', { name: t('roomImport.rangeRooms') }).fill('203-230');
  await page.getByRole('textbox', { name: t('roomImport.rangeBeds') }).fill('A, B');
  await captureScreen(page, 'admin-import-range');

  await page.getByRole('radio', { name: t('roomImport.sources.paste') }).click();
  await page
    .getByRole('textbox', { name: t('roomImport.pastedRows') })
    .fill('Cardiology\t204 B\nPédiatrie\tChambre 12\nPédiatrie\t\n\t14');
  await captureScreen(page, 'admin-import-row-errors');

  await page.getByRole('radio', { name: t('roomImport.sources.file') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('roomImport.chooseFile')).click();
  const buffer = Buffer.from('Department,Room\nPédiatrie,1', 'latin1');
  await (await fileChooser).setFiles({ name: 'rooms.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText(t('roomImport.sourceErrors.notUtf8'))).toBeVisible();
  await captureScreen(page, 'admin-import-refused');
});

test('hospital settings, shifts and chains', async ({ hospital, server, openMember, t }) => {
  const admin = await hospital.addAdmin({ departmentIds: [] });
  const names = ['Maria Santos', 'James Okafor', 'Aleksandra Wiśniewska-Kowalczyk'];
  const nurses = await Promise.all(names.map((displayName) => hospital.addStaff({ displayName })));
  const staffIds = nurses.map(({ id }) => id);
  const slots = [
    { start: '07:00', end: '15:00', staffIds: staffIds.slice(1) },
    { start: '19:00', end: '07:00', staffIds: staffIds.slice(0, 1) },
  ];
  const departmentId = hospital.department.id;
  await server.sendRequest(admin.caller, 'saveSchedule', {
    departmentId,
    weekdays: [...WEEKDAYS],
    slots,
  });
  await server.sendRequest(admin.caller, 'saveSchedule', {
    departmentId,
    weekdays: [2, 3, 4],
    slots: [...slots, { start: '15:00', end: '19:00', staffIds }],
  });
  const { page } = await openMember(admin, { path: '/admin/hospital' });

  await expect(page.getByText(t('hospitalSettings.codeHint'))).toBeVisible();
  await captureScreen(page, 'admin-hospital');

  await page.goto('/admin/shifts');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'admin-shifts');
  await page.getByRole('button', { name: 'Maria Santos' }).click();
  await captureDialog(page, 'admin-shift-edit');
  await getButton(page, t('schedule.copy')).click();
  await captureDialog(page, 'admin-shift-copy');

  await page.goto('/admin/chains');
  await page.getByRole('radio', { name: t('chains.types.regular') }).click();
  await captureScreen(page, 'admin-chains');
  await getButton(page, t('chains.editStep', { number: 3 })).click();
  await captureDialog(page, 'admin-chain-step');
});

test('administration without a connection', async ({ hospital, openMember, t }) => {
  const { page, network } = await openMember(await hospital.addAdmin(), { path: '/admin' });
  await expect(page.getByText(t('setupGuide.title'))).toBeVisible();

  network.blackhole();
  await page.getByRole('button', { name: t('admin.sections.AdminChains.title') }).click();
  await captureScreen(page, 'admin-loading');
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await captureScreen(page, 'admin-offline');
});
