import { range } from 'es-toolkit';
import { addLogEntries, LOG_PATH } from '../support/browser/activityLog';
import { downloadCsvRows } from '../support/browser/csvExport';
import { expect, test } from '../support/browser/fixtures';

test('the export holds every entry of the filtered log, and no other', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.collections.hospital.update({ timeZone: 'Asia/Tokyo' });
  const admin = await hospital.addAdmin();
  await hospital.addDepartment({ id: 'surgery', name: 'Surgery' });
  const maria = await hospital.addStaff({ displayName: 'Maria Santos' });
  // More than one page of the export, all in the same millisecond.
  const matchingEntry = { actorId: maria.id, at: new Date('2026-07-10T14:59:59Z') };
  const roomLabels = range(1010).map((index) => `Room ${index}`);
  await addLogEntries(hospital, [
    ...roomLabels.map((targetLabel) => ({ ...matchingEntry, targetLabel })),
    { ...matchingEntry, action: 'call_handed_over' },
    { ...matchingEntry, actorId: admin.id },
    { ...matchingEntry, departmentId: 'surgery' },
    // At the hospital these fall on 9 and 11 July, although the browser is in London.
    { ...matchingEntry, at: new Date('2026-07-09T14:59:59Z') },
    { ...matchingEntry, at: new Date('2026-07-10T15:00:00Z') },
  ]);
  const { page } = await openMember(admin, { path: LOG_PATH, size: 'desktop' });

  const getField = (label: string) => page.getByLabel(label, { exact: true });
  await getField(t('activityLog.action')).selectOption('callProgress');
  await getField(t('activityLog.person')).selectOption(maria.id);
  await getField(t('common.department')).selectOption(hospital.department.id);
  await getField(t('activityLog.from')).fill('2026-07-10');
  await getField(t('activityLog.to')).fill('2026-07-10');

  const sentences = (await downloadCsvRows(page, t)).map(([, , sentence]) => sentence);
  expect(sentences.sort()).toEqual(
    roomLabels.map((label) => `Maria Santos accepted the call from ${label}`).sort(),
  );
});

test('the filters by person and department include a shift that the schedule started', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addDepartment({ id: 'surgery', name: 'Surgery' });
  const maria = await hospital.addStaff({ displayName: 'Maria Santos' });
  const at = new Date();
  const shiftStart = { action: 'shift_started', actorId: null, actorName: null, at } as const;
  await addLogEntries(hospital, [
    { ...shiftStart, targetId: maria.id },
    { ...shiftStart, targetId: 'colleague' },
    { actorId: maria.id, targetId: 'call', at },
  ]);
  const { page } = await openMember(await hospital.addAdmin(), { path: LOG_PATH, size: 'desktop' });

  await page.getByLabel(t('activityLog.person'), { exact: true }).selectOption(maria.id);
  await page
    .getByLabel(t('common.department'), { exact: true })
    .selectOption(hospital.department.id);

  const references = (await downloadCsvRows(page, t)).map((row) => row.at(-1));
  expect(references.sort()).toEqual([maria.id, 'call'].sort());
});
