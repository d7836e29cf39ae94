import type { Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { addCalendarDays, getDayStart, getLocalDay } from '../../domain/calendarDays';
import { buildEvent } from '../../domain/model/callEvent';
import { addLogEntries, LOG_PATH } from '../support/browser/activityLog';
import { getButton, pressButton } from '../support/browser/controls';
import { downloadCsvRows } from '../support/browser/csvExport';
import { expect, test } from '../support/browser/fixtures';
import { openPrintedDocument } from '../support/browser/printing';
import {
  addCountedCalls,
  HISTORY_PATH,
  REPORT_PATH,
  setCompleteFrom,
} from '../support/browser/reports';
import { listWardCalls } from '../support/closedCalls';

const TIME_ZONE = 'Europe/London';
const getPastDay = (dayCount: number) =>
  addCalendarDays(getLocalDay(new Date(), TIME_ZONE), -dayCount);

async function countPrintedPages(page: Page, format: string): Promise<number | undefined> {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('a head nurse finds a long wait and who was rung, in five taps', async ({
  hospital,
  openMember,
  t,
}) => {
  const headNurse = await hospital.addStaff({
    displayName: 'Grace Liu',
    roleIds: ['head_nurse'],
    onShift: false,
    device: 'none',
  });
  const james = await hospital.addStaff({ displayName: 'James Okafor', device: 'none' });
  const maria = await hospital.addStaff({ displayName: 'Maria Santos', device: 'none' });
  const createdAt = addMinutes(getDayStart(getPastDay(5), TIME_ZONE), 19 * 60);
  const alert = { ...buildEvent('alerted', null, createdAt), recipientCount: 1 };
  const events = [
    { ...alert, recipientIds: [james.id] },
    buildEvent('declined', james, addSeconds(createdAt, 20)),
    buildEvent('accepted', maria, addSeconds(createdAt, 1800)),
  ];
  await addCountedCalls(hospital, [
    { createdAt, events, nurse: maria, acceptSeconds: 1800, arriveSeconds: 2400 },
    { createdAt: addMinutes(createdAt, 90), acceptSeconds: 10, arriveSeconds: 60 },
    { createdAt, roomId: 'other-room', roomLabel: '310 A', acceptSeconds: 10, arriveSeconds: 900 },
  ]);
  const { page } = await openMember(headNurse, { path: '/admin' });

  await pressButton(page, new RegExp(`^${t('admin.sections.CallHistory.title')}`));
  await pressButton(page, `${t('history.bed')}: ${t('history.allBeds')}`);
  await pressButton(page, hospital.room.label);
  await page.getByRole('checkbox', { name: t('reports.overTarget') }).click();
  const rows = page.getByRole('button', { name: t('history.arrive') });
  await expect(rows).toHaveText([/40:00/]);
  await rows.click();

  await expect(page.getByRole('listitem')).toContainText([
    'Rang James Okafor',
    'James Okafor can’t go',
    'Maria Santos accepted',
    'Maria Santos arrived',
  ]);
});

test('the history exports the filtered calls, with times and durations in their own columns', async ({
  hospital,
  openMember,
  t,
}) => {
  const createdAt = new Date('2099-07-10T22:59:00Z');
  await addCountedCalls(hospital, [
    { id: 'match', createdAt, roomLabel: '=1+1', acceptSeconds: 30, arriveSeconds: 400 },
    { createdAt: addMinutes(createdAt, 1), acceptSeconds: 30 },
    { createdAt, departmentId: 'surgery', acceptSeconds: 30 },
  ]);
  const query = `departmentId=${hospital.department.id}&firstDay=2099-07-10&lastDay=2099-07-10`;
  const { page } = await openMember(await hospital.addAdmin(), {
    path: `${HISTORY_PATH}?${query}`,
  });

  expect(await downloadCsvRows(page, t)).toEqual([
    [
      '2099-07-10 23:59:00',
      'Cardiology',
      "'=1+1",
      'Regular call',
      'Water',
      '2099-07-10 23:59:30',
      '2099-07-11 00:05:40',
      '2099-07-11 00:06:40',
      '30',
      '400',
      '1',
      '0',
      'Maria Santos',
      'Maria Santos',
      'match',
    ],
  ]);
});

test('the report exports its figures and prints on one page', async ({
  hospital,
  openMember,
  t,
}) => {
  // The longest range with a trend by day.
  const range = { firstDay: getPastDay(45), lastDay: getPastDay(1) };
  await hospital.collections.hospital.update({ 'alertSettings.retentionDays': 90 });
  await addCountedCalls(
    hospital,
    listWardCalls({ ...range, dayCount: 45, callCount: 90, timeZone: TIME_ZONE }),
  );
  await setCompleteFrom(hospital, new Date(0));
  const path = `${REPORT_PATH}?${new URLSearchParams(range)}`;
  const { page } = await openMember(await hospital.addAdmin(), { path, size: 'desktop' });

  expect(await downloadCsvRows(page, t)).toContainEqual([t('reports.calls'), '90', '0']);

  await getButton(page, t('reports.print')).click();
  const printedPage = await openPrintedDocument(page);
  await expect(printedPage.getByRole('row', { name: 'Calls 90 0', exact: true })).toBeVisible();
  expect(await countPrintedPages(printedPage, 'A4')).toBe(1);
  expect(await countPrintedPages(printedPage, 'Letter')).toBe(1);
});

test('a row of the log opens its call, also in another department', async ({
  hospital,
  openMember,
}) => {
  const call = { id: 'logged', createdAt: new Date(), departmentId: 'surgery' };
  await addCountedCalls(hospital, [{ ...call, acceptSeconds: 30, arriveSeconds: 154 }]);
  await addLogEntries(hospital, [{ targetId: call.id, at: new Date() }]);
  const { page } = await openMember(await hospital.addAdmin(), { path: LOG_PATH });

  await pressButton(page, /^Maria Santos accepted the call/);

  await expect(page.getByText('2:34', { exact: true })).toBeVisible();
  await expect(page.getByText('Maria Santos arrived')).toBeVisible();
});
