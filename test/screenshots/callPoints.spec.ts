import path from 'node:path';
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { waitUntilAlertsWork } from '../support/browser/alerts';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { openPrintedDocument } from '../support/browser/printing';
import { addBays } from '../support/browser/ward';

test('staff at the bed', async ({ hospital, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  await page.goto(`/r/${hospital.room.roomCode}`);
  await captureWithText(page, t('atBed.notCalling'), 'at-bed-idle');

  await pressButton(page, new RegExp(t('callPoints.test')));
  const alert = page.getByTestId('incoming-alert');
  await expect(alert).toBeVisible();
  await captureScreen(page, 'at-bed-test-alert');
  await alert.getByRole('button', { name: t('call.action.accept') }).click();
  await captureWithText(page, t('callPoints.passed'), 'at-bed-test-passed');

  await page.reload();
  const createdAt = subSeconds(new Date(), 75);
  await hospital.addCall({ status: 'received', reasonKey: 'pain', requestCount: 2, createdAt });
  await captureWithText(page, t('atBed.arrive'), 'at-bed-calling');
});

test('call points and their record', async ({ hospital, openMember, t, language }) => {
  await hospital.addDepartment({ name: 'Surgery' });
  const rooms = await addBays(hospital, { firstBay: 501, bayCount: 4 });
  for (const [index, { id }] of rooms.entries()) {
    const at = subDays(new Date(), index % 5 === 2 ? 41 : 6);
    const testerName = index < 8 ? 'Aoife Byrne' : 'Alexandra Konstantinopoulou-Weber';
    await hospital.collections.rooms.doc(id).update({ lastTest: { at, testerName } });
  }
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/call-points' });
  await captureWithText(page, t('callPoints.instructions'), 'admin-call-points');

  await pressButton(page, t('callPoints.print'));
  const record = await openPrintedDocument(page);
  await expect(record.getByRole('row')).toHaveCount(rooms.length + 2);
  await record.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', language, 'print', 'call-points.png'),
  });
});
