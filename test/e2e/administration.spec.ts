import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildRoomUrl } from '../../domain/codes';
import { readQuery } from '../../functions/src/core/collections';
import { addDepartment, addRoom, printRoomSheet } from '../support/browser/adminSteps';
import { createPatientCall } from '../support/browser/alerts';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { chooseTableFile } from '../support/browser/imports';
import { countPrintedPages, decodePrintedQrCodes } from '../support/browser/printing';
import { SITE_ORIGIN } from '../support/browser/site';

const CHAINS_OPTIONS = { path: '/admin/chains', size: 'desktop' } as const;

async function setSecondStepDelay(page: Page, t: TFunction, seconds: number): Promise<void> {
  await pressButton(page, t('chains.editStep', { number: 2 }));
  await fillField(page, t('chains.afterSeconds'), String(seconds));
  await pressButton(page, t('common.done'));
  await pressButton(page, t('common.save'));
  await expect(page.getByText(t('common.saved'))).toBeVisible();
}

test('acceptance 11: after emergency step 2 is changed to 30 s, the next emergency escalates at 30 s', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const otherDepartment = await hospital.addDepartment({ name: 'Oncology' });
  await hospital.addStaff();
  const colleague = await hospital.addStaff({ departmentIds: [otherDepartment.id] });
  const { page } = await openMember(await hospital.addAdmin(), CHAINS_OPTIONS);
  await setSecondStepDelay(page, t, 30);

  const { callId } = await createPatientCall(server, hospital.room, { type: 'emergency' });

  const newCall = await hospital.readCall(callId);
  expect(newCall.alertedStaffIds).not.toContain(colleague.id);
  expect(Number(newCall.nextEscalationAt) - Number(newCall.createdAt)).toBe(30_000);
  await expect
    .poll(async () => (await hospital.readCall(callId)).alertedStaffIds, { timeout: 50_000 })
    .toContain(colleague.id);
  const { events, createdAt } = await hospital.readCall(callId);
  const escalatedAt = events.find((event) => event.kind === 'escalated')?.at;
  expect(Number(escalatedAt) - Number(createdAt)).toBeGreaterThanOrEqual(30_000);
});

test('acceptance 11: the log shows a step’s old and new delay', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addAdmin(), CHAINS_OPTIONS);
  await setSecondStepDelay(page, t, 30);

  await pressButton(page, t('admin.sections.ActivityLog.title'));

  await expect(page.getByText(/60 s.*30 s/)).toBeVisible();
});

test('the sheet of a room added on a phone holds the QR code of that room', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/departments' });

  await addDepartment(page, t, 'Oncology');
  await addRoom(page, t, '12 A');
  const url = await printRoomSheet(page, t, '12 A');

  const rooms = await readQuery(hospital.collections.rooms.where('label', '==', '12 A'));
  expect(rooms.map(({ roomCode }) => buildRoomUrl(SITE_ORIGIN, roomCode))).toEqual([url]);
});

test('rooms imported from a file print on one page each', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), {
    path: '/admin/departments',
    size: 'desktop',
  });
  const longNames = `${'Department '.repeat(7)};${'Room '.repeat(8)}`;
  const csv = `Ward list\r\nDepartment;Room\r\nPédiatrie;007\r\n${longNames}\r\n`;

  await pressButton(page, t('roomImport.title'));
  await chooseTableFile(page, t, { name: 'rooms.csv', buffer: Buffer.from(csv) });
  await pressButton(page, t('roomImport.submit', { count: 2 }));
  await pressButton(page, t('qrSheets.printAll'));
  await pressButton(page, t('qrSheets.print', { count: 3 }));

  const rooms = await readQuery(hospital.collections.rooms);
  expect((await decodePrintedQrCodes(page)).sort()).toEqual(
    rooms.map(({ roomCode }) => buildRoomUrl(SITE_ORIGIN, roomCode)).sort(),
  );
  expect(await countPrintedPages(page, 'A4')).toBe(3);
  expect(await countPrintedPages(page, 'Letter')).toBe(3);
});

test.describe('leaving unsaved settings through the sidebar', () => {
  const SETTINGS_OPTIONS = { path: '/admin/hospital', size: 'desktop' } as const;

  test('keeps the typed text when the question is cancelled', async ({
    hospital,
    openMember,
    t,
  }) => {
    const { page } = await openMember(await hospital.addAdmin(), SETTINGS_OPTIONS);
    await fillField(page, t('hospitalSettings.name'), 'Hillside');

    await pressButton(page, t('admin.home'));
    await pressButton(page, t('components.discard.cancel'));

    const nameField = page.getByRole('textbox', { name: t('hospitalSettings.name'), exact: true });
    await expect(nameField).toHaveValue('Hillside');
  });

  test('opens the section when the question is confirmed', async ({ hospital, openMember, t }) => {
    const { page } = await openMember(await hospital.addAdmin(), SETTINGS_OPTIONS);
    await fillField(page, t('hospitalSettings.name'), 'Hillside');

    await pressButton(page, t('admin.sections.AdminShifts.title'));
    await pressButton(page, t('components.discard.confirm'));

    await expect(page).toHaveURL(/\/admin\/shifts$/);
  });
});
