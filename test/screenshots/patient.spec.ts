import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { SLOW_REQUEST_MS } from '../../domain/limits';
import { buildEvent } from '../../domain/model/callEvent';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import {
  getCompletedStep,
  getEmergencyButton,
  getRegularCallButton,
  placeRegularCall,
  exhaustRoomLimit,
  tapRegularCall,
} from '../support/browser/patientPage';
import { disableLongTimers } from '../support/browser/timers';

test('before a call', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient(await hospital.addRoom({ label: 'Room 204 · Bed B' }));
  await expect(page.getByText(hospital.department.name)).toBeVisible();
  await captureScreen(page, 'patient-landing');

  await page.getByRole('button', { name: t('common.language') }).click();
  await captureScreen(page, 'patient-language');
  await page.getByRole('button', { name: t('common.back') }).click();

  await getRegularCallButton(page).click();
  await captureScreen(page, 'patient-reasons');
  await page.getByRole('button', { name: t('patient.reason.write') }).click();
  await page.getByRole('textbox').fill('I can’t reach my glass.');
  await captureScreen(page, 'patient-written-reason');
});

test('long names and no station phone', async ({ hospital, openPatient }) => {
  await hospital.collections.hospital.update({ stationPhone: null });
  const { id, name } = await hospital.addDepartment({
    name: 'Cardiothoracic Intensive Care and Recovery',
  });
  const room = await hospital.addRoom({
    departmentId: id,
    label: 'Isolation room 1204, bed by the window',
  });
  const { page } = await openPatient(room);
  await expect(page.getByText(name)).toBeVisible();
  await captureScreen(page, 'patient-landing-long-names');
});

test('a room link without a connection to the server', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient(hospital.room, { path: null });
  await page.route(/cloudfunctions\.net/, (route) => route.abort());
  await page.goto(`/r/${hospital.room.roomCode}`);
  await expect(page.getByText(t('patient.landing.offline'))).toBeVisible();
  await captureScreen(page, 'patient-landing-offline');
});

test('a call from start to finish', async ({ hospital, server, openPatient, t }) => {
  const nurse = await hospital.addStaff({ displayName: 'Maria' });
  const { page } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);
  const changeStatus = (status: 'coming' | 'with_patient' | 'resolved') =>
    server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status });
  await captureScreen(page, 'patient-status-sent');

  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await changeStatus('coming');
  await expect(page.getByText(t('patient.status.coming', { name: 'Maria' }))).toBeVisible();
  await captureScreen(page, 'patient-status-coming');

  await changeStatus('with_patient');
  await expect(getCompletedStep(page, t, 'with_patient')).toBeVisible();
  await captureScreen(page, 'patient-status-with-patient');

  await hospital.collections.calls.doc(callId).update({ staffMessageCount: 1 });
  await changeStatus('resolved');
  await expect(page.getByText(t('patient.outcome.resolved.title'))).toBeVisible();
  await captureScreen(page, 'patient-finished');
});

test('a call that goes badly', async ({ hospital, server, openPatient, t }) => {
  const nurse = await hospital.addStaff();
  const { page, network } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);

  await page.getByRole('button', { name: t('patient.worse.action') }).click();
  await expect(page.getByText(t('patient.worse.pending'))).toBeVisible();
  await captureScreen(page, 'patient-status-urgent');

  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await server.sendRequest(nurse.caller, 'handOverCall', { callId, colleagueId: null });
  await hospital.collections.calls.doc(callId).update({ createdAt: subMinutes(new Date(), 6) });
  await expect(page.getByText(t('patient.longWait.title'))).toBeVisible();
  await captureScreen(page, 'patient-status-long-wait');

  network.reset();
  await expect(page.getByText(t('patient.lost.title'))).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'patient-status-connection-lost');

  await page.getByRole('button', { name: t('call.action.cancelled') }).click();
  await captureScreen(page, 'patient-cancel-confirmation');
  await page.getByRole('button', { name: t('patient.cancel.confirm') }).click();
  await captureScreen(page, 'patient-cancelling');
  network.restore();
  await expect(page.getByText(t('patient.outcome.cancelled.title'))).toBeVisible();
  await captureScreen(page, 'patient-cancelled');
});

test('further requests', async ({ hospital, server, openPatient, t }) => {
  const nurse = await hospital.addStaff({ displayName: 'Maria' });
  const { page, network } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);
  const addButton = page.getByRole('button', { name: t('patient.requests.add') });
  const sendWrittenReason = async (text: string) => {
    await addButton.click();
    await page.getByRole('button', { name: t('patient.reason.write'), exact: true }).click();
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: t('patient.reason.send') }).click();
  };
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await sendWrittenReason('My drip has come out and the sheet is wet.');
  await expect(page.getByText(t('patient.requests.unsent'))).toBeHidden();
  await tapRegularCall((await openPatient(hospital.room)).page, t, 'toilet');
  await expect(page.getByText(t('patient.status.joined'))).toBeVisible();
  await captureScreen(page, 'patient-status-joined', { scrollTarget: addButton });

  network.rejectRequests('createCall');
  await sendWrittenReason('Please bring a dry gown too.');
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  await captureScreen(page, 'patient-status-unsent-request', { scrollTarget: addButton });

  network.restore();
  await expect(page.getByText(t('patient.outcome.stillOpen'))).toBeVisible();
  await captureScreen(page, 'patient-limited-written');
});

test('a call that closes itself', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);
  const events = [buildEvent('auto_closed', null, new Date())];
  await hospital.collections.calls
    .doc(callId)
    .update({ status: 'resolved', events, staffMessageCount: 1 });
  await expect(page.getByText(t('patient.outcome.auto_closed.title'))).toBeVisible();
  await captureScreen(page, 'patient-auto-closed');

  await page.reload();
  await expect(page.getByText(t('patient.lastChat'))).toBeVisible();
  await captureScreen(page, 'patient-landing-last-chat');
});

test('an unsent emergency', async ({ hospital, openPatient, t }) => {
  const { page, network } = await openPatient(hospital.room);
  await expect(page.getByText(hospital.department.name)).toBeVisible();
  network.reset();
  await getEmergencyButton(page).click();
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  await captureScreen(page, 'patient-unsent');

  network.restore();
  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  await captureScreen(page, 'patient-status-emergency');
});

test('a regular call that stays unsent', async ({ hospital, openPatient, t }) => {
  const { page, network } = await openPatient(hospital.room, { path: null });
  // A clock that is installed later cannot clear the timers that the page has already started.
  await page.clock.install();
  await page.goto(`/r/${hospital.room.roomCode}`);
  await expect(page.getByText(hospital.department.name)).toBeVisible();
  network.reset();
  await tapRegularCall(page, t);
  await page.clock.setSystemTime(addMinutes(new Date(), 11));
  await expect(page.getByText(t('patient.expired.title'))).toBeVisible();
  await captureScreen(page, 'patient-expired');
});

test('a call that is being sent', async ({ hospital, openPatient, t }) => {
  const { page, network } = await openPatient(hospital.room);
  await expect(page.getByText(hospital.department.name)).toBeVisible();
  await disableLongTimers(page, SLOW_REQUEST_MS);
  network.blackhole();
  await tapRegularCall(page, t);
  await captureScreen(page, 'patient-sending');
});

test('a refused call', async ({ hospital, server, openPatient, t }) => {
  await exhaustRoomLimit(server, hospital);
  const { page } = await openPatient(hospital.room);
  await tapRegularCall(page, t);
  await expect(page.getByText(t('patient.outcome.limited.message'))).toBeVisible();
  await captureScreen(page, 'patient-limited');
});

test('finding the room', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient(hospital.room);
  await expect(page.getByText(hospital.department.name)).toBeVisible();
  await page.goto('/r/ZZZZZZZZZZ');
  await expect(page.getByText(t('patient.notFound'))).toBeVisible();
  await captureScreen(page, 'patient-not-found');

  await page.getByRole('button', { name: t('patient.code.type') }).click();
  await page.getByRole('textbox').fill('ABCDE');
  await page.getByRole('button', { name: t('patient.code.open') }).click();
  await captureScreen(page, 'patient-enter-code');
});
