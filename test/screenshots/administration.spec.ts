import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { openPrintedDocument } from '../support/browser/printing';

async function captureDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function waitForOverview(page: Page, t: TFunction) {
  await expect(page.getByText(t('setupGuide.title'))).toBeVisible();
  await expect(page.getByText(t('common.loading'))).toHaveCount(0);
}

test('administration of an empty hospital', async ({ hospital, openMember, t }) => {
  await hospital.collections.rooms.doc(hospital.room.id).delete();
  await hospital.collections.departments.doc(hospital.department.id).delete();
  const { page } = await openMember(await hospital.addAdmin({ departmentIds: [] }), {
    path: '/admin',
  });

  await waitForOverview(page, t);
  await captureScreen(page, 'admin-home-new');
  await page.goto('/admin/shifts');
  await captureWithText(page, t('departments.emptyTitle'), 'admin-shifts-no-department');
  await page.goto('/admin');
  await page.getByRole('button', { name: t('setupGuide.steps.departments.title') }).click();
  await captureWithText(page, t('departments.emptyTitle'), 'admin-departments-empty');
  await pressButton(page, t('departments.add'));
  await pressButton(page, t('common.add'));
  await captureScreen(page, 'admin-department-invalid');
  await fillField(page, t('departments.name'), 'Oncology');
  await page.keyboard.press('Enter');
  await captureWithText(page, t('rooms.emptyTitle'), 'admin-rooms-empty');
  await pressButton(page, t('rooms.add'));
  await captureDialog(page, 'admin-room-add');

  await page.goto('/admin/sheets');
  await captureWithText(page, t('qrSheets.emptyTitle'), 'admin-sheets-empty');
  await page.goto('/admin/departments/deleted');
  await captureWithText(page, t('errors.not_found'), 'admin-department-not-found');

  await page.goto('/admin/shifts');
  await captureWithText(page, t('schedule.noStaffTitle'), 'admin-shifts-no-staff');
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

  await waitForOverview(page, t);
  await captureScreen(page, 'admin-home');
  await page.getByRole('button', { name: t('admin.sections.AdminDepartments.title') }).click();
  await expect(getButton(page, t('roomImport.title'))).toBeVisible();
  await captureScreen(page, 'admin-departments');
  await page.getByRole('button', { name: hospital.department.name }).click();
  await expect(page.getByRole('button', { name: hospital.room.label })).toBeVisible();
  await captureScreen(page, 'admin-rooms');
  await pressButton(page, t('departments.edit'));
  await captureDialog(page, 'admin-department-edit');
  await page.getByRole('button', { name: hospital.room.label }).click();
  await captureDialog(page, 'admin-room-edit');

  await pressButton(page, t('qrSheets.printAll'));
  await expect(getButton(page, t('qrSheets.print', { count: 13 }))).toBeVisible();
  await captureScreen(page, 'admin-sheets');
  await pressButton(page, t('qrSheets.print', { count: 13 }));
  const printedPage = await openPrintedDocument(page);
  await printedPage
    .locator('section')
    .first()
    .screenshot({
      path: `screenshots/${hospital.document.defaultLang}/printed-sheet.png`,
    });
});

test('an inactive department', async ({ hospital, openMember, t }) => {
  const { id: departmentId } = await hospital.addDepartment({
    name: 'Orthopaedics and Trauma Rehabilitation, East Wing',
    active: false,
  });
  const label = 'Accessible bathroom, north corridor';
  await hospital.addRoom({ departmentId, label });
  await Promise.all(
    range(1, 10).map((number) => hospital.addRoom({ departmentId, label: `Bay ${number}` })),
  );
  const { page } = await openMember(await hospital.addAdmin(), {
    path: `/admin/departments/${departmentId}`,
  });

  await captureWithText(page, label, 'admin-rooms-inactive');
  await page.getByRole('searchbox').fill('xyz');
  await captureWithText(page, t('rooms.noMatch'), 'admin-rooms-no-match');
  await pressButton(page, t('departments.edit'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await pressButton(page, t('common.delete'));
  await captureWithText(page, t('departments.deleteMessage'), 'admin-department-delete');
});

test('hospital settings', async ({ hospital, openMember, t }) => {
  const admin = await hospital.addAdmin({ departmentIds: [] });
  const { page, network } = await openMember(admin, { path: '/admin/hospital' });

  await captureWithText(page, t('hospitalSettings.codeHint'), 'admin-hospital');
  network.rejectRequests('updateHospital');
  await fillField(page, t('hospitalSettings.name'), 'Hillside');
  await pressButton(page, t('common.save'));
  await captureWithText(page, t('errors.unreachable'), 'admin-hospital-save-failed');
});

test('administration after the set-up', async ({ hospital, server, openMember, t }) => {
  const admin = await hospital.addAdmin();
  const nurse = await hospital.addStaff();
  const call = await hospital.addCall();
  await server.sendRequest(nurse.caller, 'acceptCall', { callId: call.id });
  await server.sendRequest(admin.caller, 'recordSheetsPrinted', {});
  const { page } = await openMember(admin, { path: '/admin' });

  await expect(page.getByText(t('admin.sections.AdminRoles.description'))).toBeVisible();
  await expect(page.getByText(t('setupGuide.title'))).toBeHidden();
  await captureScreen(page, 'admin-home-complete');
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
