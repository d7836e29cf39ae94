import { range } from 'es-toolkit';
import { addLogEntries, downloadLogRows, LOG_PATH } from '../support/browser/activityLog';
import { expect, test } from '../support/browser/fixtures';

test('the export holds every entry of the filtered log, and no other', async ({
  hospital,
  openMember,
  t,
}) => {
  const admin = await hospital.addAdmin();
  const maria = await hospital.addStaff({ displayName: 'Maria Santos' });
  // More than one page of the export, all in the same millisecond.
  const matchingEntry = { actorId: maria.id, at: new Date('2026-07-10T22:59:59Z') };
  const roomLabels = range(1010).map((index) => `Room ${index}`);
  await addLogEntries(hospital, [
    ...roomLabels.map((targetLabel) => ({ ...matchingEntry, targetLabel })),
    { ...matchingEntry, action: 'call_handed_over' },
    { ...matchingEntry, actorId: admin.id },
    { ...matchingEntry, departmentId: 'surgery' },
    // The browser is in London, where these fall on 9 and 11 July.
    { ...matchingEntry, at: new Date('2026-07-09T22:59:59Z') },
    { ...matchingEntry, at: new Date('2026-07-10T23:00:00Z') },
  ]);
  const { page } = await openMember(admin, { path: LOG_PATH, size: 'desktop' });

  const getField = (label: string) => page.getByLabel(label, { exact: true });
  await getField(t('activityLog.action')).selectOption('callProgress');
  await getField(t('activityLog.person')).selectOption(maria.id);
  await getField(t('common.department')).selectOption(hospital.department.id);
  await getField(t('activityLog.from')).fill('2026-07-10');
  await getField(t('activityLog.to')).fill('2026-07-10');

  const sentences = (await downloadLogRows(page, t)).map(([, , sentence]) => sentence);
  expect(sentences.sort()).toEqual(
    roomLabels.map((label) => `Maria Santos accepted the call from ${label}`).sort(),
  );
});
