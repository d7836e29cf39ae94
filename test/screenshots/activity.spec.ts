import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { range } from 'es-toolkit';
import type { LogEntry } from '../../domain/model/logEntry';
import { listChanges } from '../../functions/src/core/activityLog';
import { publishReleaseNews } from '../../functions/src/notices/releaseNews';
import { DEFAULT_TIMEOUT_MS } from '../../src/services/firebase/requestErrors';
import { addLogEntries, LOG_PATH } from '../support/browser/activityLog';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { disableLongTimers } from '../support/browser/timers';

const SYSTEM_ACTOR = { actorId: null, actorName: null };
const ADMIN = { actorName: 'Helen Carter', departmentId: null };

const ENTRIES: Partial<LogEntry>[] = [
  { action: 'call_with_patient' },
  { action: 'call_accepted' },
  { ...SYSTEM_ACTOR, action: 'call_escalated', changes: listChanges({}, { step: 2 }) },
  { ...SYSTEM_ACTOR, action: 'call_sent', changes: listChanges({}, { type: 'emergency' }) },
  {
    ...ADMIN,
    action: 'chain_updated',
    targetId: 'emergency',
    targetLabel: 'emergency',
    changes: listChanges(
      { afterSeconds: 60, targets: ['head_nurse'] },
      { afterSeconds: 30, targets: ['whole_hospital'] },
      2,
    ),
  },
  { action: 'call_handed_over', changes: listChanges({}, { holder: 'James Okafor' }) },
  { ...ADMIN, action: 'join_approved', targetLabel: 'Priya Nair' },
  { action: 'help_requested', changes: listChanges({}, { level: 'doctor_urgent' }) },
];

test('activity log', async ({ hospital, openMember, t }) => {
  const { page, network } = await openMember(await hospital.addAdmin(), { path: LOG_PATH });
  await expect(page.getByText(t('activityLog.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'log-empty');

  const now = new Date();
  await addLogEntries(hospital, [
    ...ENTRIES.map((entry, index) => ({ ...entry, at: subMinutes(now, index ** 4) })),
    ...range(60).map(() => ({})),
  ]);
  await pressButton(page, t('activityLog.refresh'));
  await expect(page.getByText('Maria Santos').first()).toBeVisible();
  await captureScreen(page, 'log-entries');

  await pressButton(page, t('activityLog.filters'));
  await page.getByLabel(t('activityLog.action'), { exact: true }).selectOption('failedAlerts');
  await page.getByLabel(t('activityLog.from'), { exact: true }).fill('2026-03-02');
  await captureScreen(page, 'log-filters');
  await pressButton(page, t('common.done'));
  await expect(page.getByText(t('activityLog.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'log-no-match');

  await page
    .getByRole('button', { name: t('activityLog.clearFilters') })
    .first()
    .click();
  await expect(page.getByText('Maria Santos').first()).toBeVisible();
  network.blackhole();
  await pressButton(page, t('activityLog.export'));
  await captureScreen(page, 'log-exporting');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('activityLog.refresh'));
  await captureScreen(page, 'log-loading');
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible({ timeout: 30_000 });
  await captureScreen(page, 'log-error');
});

test('messages and news', async ({ hospital, server, openMember, t }) => {
  const headNurse = await hospital.addStaff({ roleIds: ['head_nurse'], device: 'none' });
  const admin = await hospital.addAdmin();
  const { page } = await openMember(headNurse, { path: '/notices' });
  await expect(page.getByText(t('notices.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notices-empty');

  await page.getByRole('button', { name: t('notices.compose') }).click();
  await page.getByLabel(t('notices.subject')).fill('Bed 207 A is out of use');
  await page.getByRole('button', { name: t('notices.post') }).click();
  await captureScreen(page, 'notices-compose');
  await page
    .getByLabel(t('notices.body'), { exact: true })
    .fill('The repair is booked for Friday.');
  await page.getByRole('button', { name: t('notices.post') }).click();
  await expect(page.getByText(t('notices.posted'))).toBeVisible();

  await publishReleaseNews(server.dependencies, '1.0.0', {
    title: 'Wardlight 1.0',
    body: 'Patients can now chat with you in their own language.',
  });
  await server.sendRequest(admin.caller, 'postNotice', {
    idempotencyKey: randomUUID(),
    title: 'Fire drill on Thursday',
    body: 'The alarm sounds at 14:00. Please tell your patients beforehand.',
  });
  await expect(page.getByText('Fire drill on Thursday')).toBeVisible();
  await expect(page.getByText(t('notices.posted'))).toBeHidden();
  await captureScreen(page, 'notices-list');
});

test('messages and news without a connection', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  // On My calls, the bell would load the messages before the outage.
  const { page, network } = await openMember(nurse, { path: '/profile' });
  await expect(page.getByText(t('readiness.server.name'))).toBeVisible();
  network.reset();
  await page.getByRole('tab', { name: t('tabs.Calls') }).click();
  await page.getByRole('button', { name: t('notices.open') }).click();
  await expect(page.getByText(t('errors.unreachable'))).toBeVisible();
  await captureScreen(page, 'notices-error');

  await disableLongTimers(page, DEFAULT_TIMEOUT_MS);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureScreen(page, 'notices-loading');
});
