import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { range } from 'es-toolkit';
import { SIGNED_OUT_CALLER } from '../../dev/callers';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { buildInviteUrl } from '../../domain/model/invite';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseTableFile,
  createBedWorkbook,
  getPersonName,
  selectOption,
} from '../support/browser/imports';
import { openPrintedDocument } from '../support/browser/printing';
import { SITE_ORIGIN } from '../support/browser/site';

function createCsv(name: string, lines: string[]) {
  return { name, buffer: Buffer.from(lines.join('\n')) };
}

test('room import', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/import' });

  await captureWithText(page, t('roomImport.previewEmpty'), 'admin-import-empty');
  await fillField(page, t('roomImport.rangeRooms'), '203-230');
  await fillField(page, t('roomImport.rangeBeds'), 'A, B');
  await captureScreen(page, 'admin-import-range');

  await page.getByRole('radio', { name: t('tableImport.sources.paste') }).click();
  await fillField(
    page,
    t('tableImport.pastedRows'),
    'Cardiology\t204 B\nPédiatrie\tChambre 12\nPédiatrie\t\n\t14',
  );
  await captureScreen(page, 'admin-import-row-errors');

  await page.getByRole('radio', { name: t('tableImport.sources.file') }).click();
  const buffer = Buffer.from('Department,Room\nPédiatrie,1', 'latin1');
  await chooseTableFile(page, t, { name: 'rooms.csv', buffer });
  await captureWithText(page, t('tableImport.errors.notUtf8'), 'admin-import-refused');

  await chooseTableFile(page, t, await createBedWorkbook(400));
  await captureWithText(page, t('tableImport.newCount', { number: 400 }), 'admin-import-workbook');
  await page.getByText(t('tableImport.headerRow')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-import-columns');

  await chooseTableFile(
    page,
    t,
    createCsv('Surgery.csv', [
      'Ward,Wing,Room',
      'Surgery,East,1',
      'Surgery,West,1',
      'Surgery,West,2',
    ]),
  );
  await captureWithText(page, t('roomImport.addToName'), 'admin-import-same-names');

  const noteLines = ['Room', '301', '302', '303', 'Total: 3', '* 302 is closed until March'];
  await chooseTableFile(page, t, createCsv('Third floor.csv', noteLines));
  await captureWithText(page, t('roomImport.notes.offer'), 'admin-import-notes');

  await chooseTableFile(
    page,
    t,
    createCsv('Export.csv', ['Location,Room', '4 North,4-011', '4 South,4-031']),
  );
  await captureWithText(
    page,
    t('tableImport.departmentForAll'),
    'admin-import-department-question',
  );
});

test('staff import', async ({ hospital, openMember, t }) => {
  await hospital.addDepartment({ name: 'Intensive care' });
  await hospital.addStaff({ displayName: 'Maria Santos' });
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/staff/import' });
  await captureWithText(page, t('staffImport.previewEmpty'), 'admin-staff-import-empty');

  await chooseTableFile(
    page,
    t,
    createCsv('Staff list, spring 2027.csv', [
      'Surname;First name;Job title;Ward;Payroll',
      'Byrne;Aoife;Staff nurse;Cardiology;1041',
      'Núñez;José;Staff nurse;Cardiology, Intensive care;1042',
      'Wiśniewska-Kowalczyk;Aleksandra;Head nurse;Intensive care;1043',
      'Santos;Maria;Nurse;Cardiology;1044',
      'Garcia;Elena;Doctor;Cardiology;1045',
      'Garcia;Elena;Nurse;Stroke unit;1046',
      'Okoro;Ben;Administrator;Cardiology;1047',
    ]),
  );
  await captureWithText(page, t('staffImport.questions.title'), 'admin-staff-import-questions');

  await selectOption(
    page,
    t('staffImport.questions.role', { text: 'Staff nurse' }),
    t('role.nurse'),
  );
  await selectOption(
    page,
    t('staffImport.questions.role', { text: 'Administrator' }),
    t('role.other'),
  );
  await selectOption(
    page,
    t('staffImport.questions.department', { text: 'Stroke unit' }),
    t('staffImport.answers.create.department'),
  );
  await page.getByText('Ben Okoro').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-staff-import-answered');
});

test('sign-in slips', async ({ hospital, server, openClient, openMember, t }) => {
  await hospital.addDepartment({ name: 'Intensive care' });
  const admin = await hospital.addAdmin();
  const { page } = await openMember(admin, { path: '/admin/staff/slips' });
  await captureWithText(page, t('slips.emptyTitle'), 'admin-slips-empty');

  const expiryTimes = [null, addDays(new Date(), 9), addDays(new Date(), -1)];
  const staff = await Promise.all(
    range(9).map((index) => {
      const { firstName, lastName } = getPersonName(index * 11);
      return hospital.addStaff({
        displayName: `${firstName} ${lastName}`,
        login: `${firstName.charAt(0)}${lastName}`.toLowerCase(),
        device: 'none',
        onShift: false,
        activation: { slipExpiresAt: expiryTimes[index % 3] ?? null },
      });
    }),
  );
  await captureWithText(page, t('slips.printAll', { number: 9 }), 'admin-slips');

  await pressButton(page, t('slips.printAll', { number: 9 }));
  const printedPage = await openPrintedDocument(page);
  await printedPage
    .locator('section')
    .first()
    .screenshot({ path: `screenshots/${hospital.document.defaultLang}/printed-slips.png` });
  await printedPage.close();

  await page.getByRole('button', { name: 'Aoife Byrne' }).click();
  await captureWithText(page, t('slips.replace'), 'admin-slip');
  await page.goto('/admin/staff');
  await expect(page.getByText(t('slips.notActivated')).first()).toBeVisible();
  await captureScreen(page, 'admin-staff-imported');

  const input = { staffIds: staff.slice(0, 1).map(({ id }) => id), shouldReplace: false };
  const { slips } = await server.sendRequest(admin.caller, 'issueSlips', input);
  const link = { hospitalCode: hospital.document.code, token: slips[0]?.token ?? '' };
  const { page: nursePage } = await openClient({ path: buildInviteUrl(SITE_ORIGIN, link) });
  await captureWithText(nursePage, t('slips.claimSubtitle'), 'claim-slip');

  const claim = {
    ...link,
    password: TEST_PASSWORD,
    lang: 'en',
    idempotencyKey: randomUUID(),
  } as const;
  await server.sendRequest(SIGNED_OUT_CALLER, 'claimSlip', claim);
  await nursePage.reload();
  await captureWithText(nursePage, t('slips.usedAdvice'), 'claim-slip-used');
});
