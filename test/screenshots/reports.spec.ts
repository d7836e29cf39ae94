import path from 'node:path';
import { addSeconds } from 'date-fns/addSeconds';
import { range, uniqBy } from 'es-toolkit';
import { addCalendarDays, getLocalDay, listDays } from '../../domain/calendarDays';
import { buildEvent } from '../../domain/model/callEvent';
import { getRecentRange } from '../../domain/reports/periods';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { addToTotals, getReportCollections } from '../../functions/src/reports/periodTotals';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { formatDayRange } from '../../src/i18n/reportFormats';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { openPrintedDocument } from '../support/browser/printing';
import {
  addCountedCalls,
  HISTORY_PATH,
  REPORT_PATH,
  setCompleteFrom,
} from '../support/browser/reports';
import { listWardCalls } from '../support/closedCalls';
import type { TestHospital } from '../support/TestHospital';

const DAY_COUNT = 20;

async function addBusyWeeks(hospital: TestHospital): Promise<void> {
  const { collections, document, department } = hospital;
  const lastDay = addCalendarDays(getLocalDay(new Date(), document.timeZone), -1);
  const calls = listWardCalls({ ...document, lastDay, dayCount: DAY_COUNT, callCount: 700 });
  const nurses = uniqBy(
    calls.flatMap(({ nurse }) => nurse ?? []),
    ({ id }) => id,
  );
  await Promise.all(nurses.map((nurse) => hospital.addStaff({ ...nurse, device: 'none' })));
  await addCountedCalls(hospital, calls);
  const totals = { nurseMinutes: 24 * 60, helpCountByLevel: { need_help: 2 } };
  const addends = listDays(getRecentRange(lastDay, DAY_COUNT)).map((day) => ({
    departmentId: department.id,
    day,
    totals,
  }));
  await runOptimisticTransaction(collections.hospital.firestore, (transaction) =>
    addToTotals(transaction, collections, addends),
  );
  await setCompleteFrom(hospital, new Date(addCalendarDays(lastDay, -DAY_COUNT)));
}

test('response times and call history', async ({ hospital, openMember, language, t }) => {
  test.slow();
  await hospital.addDepartment({ name: 'Surgery' });
  await Promise.all(range(12).map((index) => hospital.addRoom({ label: `${501 + index} A` })));
  await addBusyWeeks(hospital);
  const { page } = await openMember(await hospital.addAdmin(), { path: REPORT_PATH });
  const getHeading = (name: string) => page.getByRole('heading', { name, exact: true });
  const openChip = (title: string) => pressButton(page, new RegExp(`^${title}:`));

  await expect(getHeading(t('reports.longestWaits'))).toBeVisible();
  await captureScreen(page, 'report');
  await captureScreen(page, 'report-waits', {
    scrollTarget: page.getByRole('button', { name: t('reports.openHistory') }),
  });
  await captureScreen(page, 'report-tables', { scrollTarget: getHeading(t('reports.workload')) });

  await openChip(t('reports.dates'));
  await captureScreen(page, 'report-dates');
  await page.getByRole('radio', { name: t('reports.last30Days') }).click();
  await pressButton(page, `${t('reports.byHour')}: ${t('reports.showTable')}`);
  await captureScreen(page, 'report-month', { scrollTarget: getHeading(t('history.arrive')) });
  await pressButton(page, t('reports.print'));
  const printedPage = await openPrintedDocument(page);
  await printedPage.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', language, 'print', 'report.png'),
  });
  await printedPage.close();

  await page.goto(HISTORY_PATH);
  await expect(page.getByText('Maria Santos').first()).toBeVisible();
  await captureScreen(page, 'history');
  await openChip(t('history.bed'));
  await expect(page.getByRole('dialog').getByText('512 A')).toBeVisible();
  await captureScreen(page, 'history-beds');
});

test('reports that are empty, sparse, loading and failed', async ({ hospital, openMember, t }) => {
  test.slow();
  const headNurse = await hospital.addStaff({
    displayName: 'Grace Liu',
    roleIds: ['head_nurse'],
    onShift: false,
    device: 'none',
  });
  const nurse = await hospital.addStaff({ displayName: 'James Okafor', device: 'none' });
  const { page, network } = await openMember(headNurse, { path: HISTORY_PATH });
  await expect(page.getByText(t('history.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'history-empty');
  await page.goto(REPORT_PATH);
  await expect(page.getByText(t('reports.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'report-empty');

  const createdAt = addSeconds(new Date(), -3600);
  const events = [
    { ...buildEvent('alerted', null, createdAt), recipientIds: [nurse.id], recipientCount: 1 },
    buildEvent('declined', nurse, addSeconds(createdAt, 25)),
    buildEvent('felt_worse', null, addSeconds(createdAt, 320)),
    buildEvent('accepted', headNurse, addSeconds(createdAt, 331)),
  ];
  const wait = { nurse: headNurse, acceptSeconds: 331, arriveSeconds: 372 };
  await addCountedCalls(hospital, [
    { id: 'urgent', type: 'urgent_worse', reasonKey: 'pain', createdAt, events, ...wait },
  ]);
  await page.goto(`${HISTORY_PATH}/urgent`);
  await expect(page.getByText(t('reports.overTarget'), { exact: true })).toBeVisible();
  await captureScreen(page, 'history-timeline');
  await page.goto(`${HISTORY_PATH}/purged`);
  await expect(page.getByText(t('history.purgedTitle'))).toBeVisible();
  await captureScreen(page, 'history-purged');
  await page.goto(REPORT_PATH);
  await expect(page.getByText(t('reports.sparse'))).toBeVisible();
  await captureScreen(page, 'report-sparse');

  network.blackhole();
  await pressButton(page, new RegExp(`^${t('reports.dates')}:`));
  await page.getByRole('radio', { name: t('reports.last30Days') }).click();
  await captureScreen(page, 'report-loading');
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'report-error');
});

test('reports with lost calls', async ({ hospital, openMember, language, t }) => {
  const createdAt = addSeconds(new Date(), -86_400);
  await addCountedCalls(hospital, [
    { createdAt, acceptSeconds: 40, arriveSeconds: 130 },
    { createdAt, acceptSeconds: 2340, status: 'cancelled' },
    { createdAt, acceptSeconds: 600 },
  ]);
  await setCompleteFrom(hospital, new Date(0));
  const lostRange = getRecentRange(getLocalDay(new Date(), hospital.document.timeZone), 3);
  const { totalsGaps } = getReportCollections(hospital.collections);
  await totalsGaps.doc('restore').set({ id: 'restore', ...lostRange });
  const { page } = await openMember(await hospital.addAdmin(), { path: REPORT_PATH });
  const scrollTarget = page.getByText(
    t('reports.gap', { dates: formatDayRange(lostRange, language) }),
  );

  for (const [name, screenPath] of Object.entries({
    report: REPORT_PATH,
    history: HISTORY_PATH,
    overview: '/admin',
  })) {
    await page.goto(screenPath);
    await expect(scrollTarget).toBeVisible();
    await captureScreen(page, `${name}-gap`, { scrollTarget });
  }
});
