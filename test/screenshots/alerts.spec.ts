import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createPatientCall, waitUntilAlertsWork } from '../support/browser/alerts';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';

async function captureAlert(page: Page, expectedText: string, name: string): Promise<void> {
  await expect(page.getByTestId('incoming-alert')).toContainText(expectedText);
  await captureScreen(page, `alert-${name}`);
}

test('incoming calls', async ({ hospital, server, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  const emergencyRoom = await hospital.addRoom({ label: 'Room 211' });
  const { patient, ...emergency } = await createPatientCall(server, emergencyRoom, {
    type: 'emergency',
  });
  await captureAlert(page, emergencyRoom.label, 'emergency');

  await createPatientCall(server, hospital.room);
  const longRoom = await hospital.addRoom({ label: 'East wing recovery 14, bed by the window' });
  const longCall = await createPatientCall(server, longRoom, { reasonKey: 'help_moving' });
  await captureAlert(page, longRoom.label, 'several');

  await server.sendRequest(patient, 'cancelOwnCall', emergency);
  await page.getByTestId('incoming-alert').getByRole('button', { name: longRoom.label }).click();
  await captureAlert(page, t('call.reason.help_moving'), 'long-label');

  const { callId, hospitalId } = longCall;
  await server.sendRequest(longCall.patient, 'cancelOwnCall', { callId, hospitalId });
  await captureAlert(page, t('call.reason.water'), 'regular');
});

test('incoming requests from a colleague', async ({ hospital, server, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const colleague = await hospital.addStaff({ displayName: 'James Okafor' });
  const { page } = await openMember(nurse);
  await waitUntilAlertsWork(page, t);

  const { id: callId } = await hospital.addCall({ reasonKey: 'pain' });
  await server.sendRequest(colleague.caller, 'acceptCall', { callId });
  await server.sendRequest(colleague.caller, 'handOverCall', { callId, colleagueId: nurse.id });
  await captureAlert(page, t('alert.handedOverBy', { name: colleague.displayName }), 'hand-over');

  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await hospital.collections.calls
    .doc(callId)
    .update({ nextEscalationAt: new Date(), 'arrivalTimer.dueAt': new Date() });
  await captureAlert(page, t('alert.arrivalReminder'), 'arrival-reminder');

  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'resolved' });
  await server.sendRequest(colleague.caller, 'requestHelp', {
    idempotencyKey: randomUUID(),
    level: 'critical_all',
    departmentId: hospital.department.id,
    callId: null,
    location: 'Day room',
  });
  await captureAlert(page, colleague.displayName, 'help');
});

test('profile', async ({ hospital, openMember, t }) => {
  const surgery = await hospital.addDepartment({ name: 'General surgery' });
  const departmentIds = [hospital.department.id, surgery.id];
  const nurse = await hospital.addStaff({ device: 'none', login: 'maria', departmentIds });
  const { page } = await openMember(nurse);
  await waitUntilAlertsWork(page, t);
  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await captureScreen(page, 'profile');

  await captureScreen(page, 'profile-preferences', {
    scrollTarget: page.getByRole('radio', { name: t('profile.themes.system') }),
  });

  await page.getByRole('button', { name: t('common.signOut') }).click();
  await captureScreen(page, 'profile-sign-out');
});

test('notification permission missing', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none', onShift: false });
  const { page } = await openMember(nurse, { path: null });
  // Headless Chromium denies every permission that it was not granted, so it never leaves one open.
  await page.addInitScript(
    `Object.defineProperty(Notification, 'permission', { value: 'default' })`,
  );
  await page.goto('/');
  await expect(page.getByText(t('readiness.permission.problem'))).toBeVisible();
  await expect(page.getByText(t('myCalls.empty.title'))).toBeVisible();
  await captureScreen(page, 'calls-permission-missing');

  await page.getByRole('tab', { name: t('tabs.Profile') }).click();
  await captureScreen(page, 'profile-permission-missing', {
    scrollTarget: page.getByRole('button', { name: t('readiness.allow') }),
  });
});

test('sound blocked by the browser', async ({ hospital, server, openMember, t }) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }), { path: null });
  await page.addInitScript(`
    HTMLMediaElement.prototype.play = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  `);
  await page.goto('/profile');
  await expect(page.getByText(t('readiness.server.name'))).toBeVisible();
  await expect(page.getByText(t('common.loading'))).toBeHidden();
  await page.getByRole('tab', { name: t('tabs.Calls') }).click();
  await captureScreen(page, 'calls-sound-blocked');

  await createPatientCall(server, hospital.room, { type: 'emergency' });
  await captureAlert(page, t('readiness.sound.problem'), 'sound-blocked');
});
