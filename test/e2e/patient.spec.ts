import { expect, test } from '../support/browser/fixtures';
import {
  cancelCall,
  getCompletedStep,
  getEmergencyButton,
  getRegularCallButton,
  placeRegularCall,
  exhaustRoomLimit,
  readCalls,
  tapRegularCall,
} from '../support/browser/patientPage';

const TWO_HOURS_MS = 2 * 3_600_000;

test('acceptance 12: two taps on "I feel worse" send one urgent alert and show a wait notice', async ({
  hospital,
  openPatient,
  t,
}) => {
  await hospital.addStaff();
  const { page } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);

  await page.getByRole('button', { name: t('patient.worse.action') }).dblclick();
  await page.getByRole('button', { name: /Wait \d+ s to send again/ }).click();

  await expect(page.getByText(t('patient.worse.pending'))).toBeVisible();
  const { events } = await hospital.readCall(callId);
  expect(events.filter(({ kind }) => kind === 'felt_worse')).toHaveLength(1);
  const alerts = await hospital.collections.calls.firestore.collectionGroup('alerts').get();
  expect(alerts.docs.filter((alert) => alert.get('type') === 'urgent_worse')).toHaveLength(1);
});

test('a phone whose clock is two hours ahead sends its call and counts from zero', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room, { path: null });
  await page.clock.setSystemTime(Date.now() + TWO_HOURS_MS);
  await page.goto(`/r/${hospital.room.roomCode}`);

  await placeRegularCall(page, t, hospital);

  await expect(page.getByRole('timer')).toHaveText(/^00:\d\d/);
});

test('a call whose responses are lost survives a reload and is created once', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page, network } = await openPatient(hospital.room);
  network.dropResponses('createCall', Infinity);
  await tapRegularCall(page, t);
  await expect.poll(() => readCalls(hospital)).toHaveLength(1);

  await page.reload();
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();
  await expect(page.getByText(t('patient.steps.sent'))).toBeHidden();
  network.restore();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toHaveLength(1);
});

test('an emergency tapped while Firebase cannot load is sent when it can', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room, { path: null });
  await page.route('**/appClient-*.js', (route) => route.abort());
  await page.goto(`/r/${hospital.room.roomCode}`);
  await getEmergencyButton(page).click();
  await expect(page.getByText(t('patient.unsent.warning'))).toBeVisible();

  await page.unrouteAll();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([{ type: 'emergency' }]);
});

test('cancelling an unacknowledged call withdraws the call that it created', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page, network } = await openPatient(hospital.room);
  network.dropResponses('createCall', Infinity);
  await tapRegularCall(page, t);
  await expect.poll(() => readCalls(hospital)).toHaveLength(1);

  await cancelCall(page, t);

  await expect(page.getByText(t('patient.outcome.cancelled.title'))).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([{ status: 'cancelled' }]);
});

test('reopening the link restores the open call with its progress', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const { page } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);
  await page.goto('about:blank');
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });

  await page.goto(`/r/${hospital.room.roomCode}`);

  await expect(
    page.getByText(t('patient.status.accepted', { name: nurse.displayName })),
  ).toBeVisible();
});

test('the status screen reports a silent outage and catches up afterwards', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  const nurse = await hospital.addStaff();
  const { page, network } = await openPatient(hospital.room);
  const callId = await placeRegularCall(page, t, hospital);

  network.blackhole();
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await expect(page.getByText(t('patient.lost.title'))).toBeVisible({ timeout: 40_000 });
  network.restore();

  await expect(getCompletedStep(page, t, 'accepted')).toBeVisible();
  await expect(page.getByText(t('patient.lost.title'))).toBeHidden();
});

test('a room at its limit refuses a regular call and offers the station’s number', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  await exhaustRoomLimit(server, hospital);
  const { page } = await openPatient(hospital.room);

  await tapRegularCall(page, t);

  await expect(page.getByText(t('patient.outcome.limited.message'))).toBeVisible();
  await expect(page.getByRole('button', { name: /7946 0100/ })).toBeVisible();
});

test('a call refused at the room’s limit can be sent as an emergency', async ({
  hospital,
  server,
  openPatient,
  t,
}) => {
  await exhaustRoomLimit(server, hospital);
  const { page } = await openPatient(hospital.room);
  await tapRegularCall(page, t);
  await page.getByText(t('patient.outcome.limited.message')).waitFor();

  await page.getByRole('button', { name: t('patient.thisIsEmergency') }).click();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
});

test('a patient can call when anonymous sign-ups are over quota', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room, { path: null });
  await page.route('**/accounts:signUp*', (route) =>
    route.fulfill({
      status: 400,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code: 400, message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } },
    }),
  );
  await page.goto(`/r/${hospital.room.roomCode}`);

  await getEmergencyButton(page).click();

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
});

test('an unknown code leads to typing the right one', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient({ roomCode: 'ZZZZZZZZZZ' });
  await expect(page.getByText('Room not found, ask staff')).toBeVisible();

  await page.getByRole('button', { name: t('patient.code.type') }).click();
  await page.getByRole('textbox').fill(hospital.room.roomCode.toLowerCase());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: hospital.room.label })).toBeVisible();
});

test('the browser’s back button steps from the written reason to the call buttons', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  await getRegularCallButton(page).click();
  await page.getByRole('button', { name: t('patient.reason.write') }).click();

  await page.goBack();
  await expect(page.getByRole('button', { name: t('call.reason.water') })).toBeVisible();
  await page.goBack();

  await expect(getEmergencyButton(page)).toBeVisible();
});
