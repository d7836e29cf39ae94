import { subMinutes } from 'date-fns/subMinutes';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { getBedsideDevices } from '../../functions/src/bedside/deviceDocuments';
import { expectRingingSound, waitUntilAlertsWork } from '../support/browser/alerts';
import {
  HEARTBEAT_JUMP_MS,
  openBedsideSetup,
  readBedsideDevice,
  startBedsideMode,
  writeReason,
} from '../support/browser/bedside';
import { readLocalStorage } from '../support/browser/board';
import type { Client } from '../support/browser/clients';
import { fillField, getButton, pressButton } from '../support/browser/controls';
import { test as baseTest, expect } from '../support/browser/fixtures';
import {
  getCompletedStep,
  getEmergencyButton,
  getRegularCallButton,
  placeRegularCall,
  readCalls,
} from '../support/browser/patientPage';
import { waitForStoredSite } from '../support/browser/storedSite';
import { getMessageInput, getMessageList, sendText } from '../support/chat/chatPages';

const test = baseTest.extend<{ tablet: Client }>({
  /** In bedside mode at the default room. */
  tablet: async ({ hospital, openMember, t }, use) => {
    const nurse = await hospital.addStaff({ device: 'none' });
    const client = await openMember(nurse, { path: null, size: 'tablet' });
    await openBedsideSetup(client, hospital);
    await startBedsideMode(client.page, t, hospital);
    await use(client);
  },
});

test('the next patient finds nothing of the previous one, nor a staff sign-in', async ({
  hospital,
  server,
  tablet: { page },
  t,
}) => {
  const nurse = await hospital.addStaff();
  await writeReason(page, t, 'Secret reason');
  await pressButton(page, t('patient.reason.send'));
  await pressButton(page, t('call.action.chat'));
  await sendText(page, t, 'Secret message');
  await expect.poll(async () => (await readCalls(hospital))[0]?.patientMessageCount).toBe(1);
  await getMessageInput(page, t).fill('Secret draft');
  await pressButton(page, t('common.back'));
  const callId = (await readCalls(hospital))[0]?.id ?? '';
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'resolved' });
  await expect(page.getByText(t('patient.outcome.resolved.title'))).toBeVisible();

  await page.clock.fastForward('03:00');

  await expect(getRegularCallButton(page)).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toMatch(/Secret|authUser[^"]*:member/);
  await placeRegularCall(page, t, hospital);
  await pressButton(page, t('call.action.chat'));
  await sendText(page, t, 'Second patient');
  await expect(getMessageList(page, t)).toContainText('Second patient');
  await expect(page.getByText(/Secret/)).toHaveCount(0);
  const [firstCall, secondCall] = await readCalls(hospital);
  expect(secondCall?.patientSessionId).not.toBe(firstCall?.patientSessionId);
});

test('a restart keeps the mode and the open call, also without a network', async ({
  hospital,
  openMember,
  t,
}) => {
  // Not `tablet`: its fake clock hides the resource timings that the service worker's cache needs.
  const { page, network } = await openMember(await hospital.addStaff({ device: 'none' }), {
    path: `/bedside/${hospital.room.roomCode}`,
    hasServiceWorker: true,
  });
  await startBedsideMode(page, t, hospital);
  await placeRegularCall(page, t, hospital);
  await page.goto(`/r/${hospital.room.roomCode}`);
  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  await waitForStoredSite(page);

  network.reset();
  await page.reload();
  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  await pressButton(page, t('patient.worse.action'));
  await expect(page.getByText(t('patient.worse.unsent'))).toBeVisible();
  network.restore();

  await expect.poll(() => readCalls(hospital)).toMatchObject([{ type: 'urgent_worse' }]);
});

test('a cut network marks the bed on the board, and the tablet says to call out loud', async ({
  hospital,
  tablet,
  openMember,
  t,
}) => {
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const tile = board.page.getByTestId('bed-tile');
  const offlineName = new RegExp(t('bedside.state.offline'));
  await expect(tile).toBeVisible();

  tablet.network.reset();
  await tablet.page.clock.fastForward(HEARTBEAT_JUMP_MS);
  await expect(tablet.page.getByText(t('bedside.offline'))).toBeVisible();
  const { id } = await readBedsideDevice(hospital);
  const lastSeen = subMinutes(new Date(), 5);
  await getBedsideDevices(hospital.collections).doc(id).update({ lastSeen });

  await expect(tile).toHaveAccessibleName(offlineName);
  await expect.poll(() => board.playedSounds).toContain('notice');

  tablet.network.restore();

  await expect(tablet.page.getByText(t('bedside.offline'))).toBeHidden();
  await expect(tile).not.toHaveAccessibleName(offlineName);
});

test('a revocation stops the tablet and leaves its call open', async ({
  hospital,
  tablet: { page },
  openMember,
  t,
}) => {
  const callId = await placeRegularCall(page, t, hospital);
  const admin = await openMember(await hospital.addAdmin(), { path: '/admin/devices' });

  await pressButton(admin.page, t('devices.revokeLabel', { name: hospital.room.label }));
  await pressButton(admin.page, t('devices.revoke'));
  await expect(admin.page.getByText(t('bedside.devices.empty'))).toBeVisible();
  await page.clock.fastForward(HEARTBEAT_JUMP_MS);

  await expect(page.getByText(t('bedside.stopped.title'))).toBeVisible();
  await expect(getEmergencyButton(page)).toBeHidden();
  expect((await hospital.readCall(callId)).status).toMatch(/sent|received/);
});

test('a held switch makes one regular call with a tone, whichever button was last tapped', async ({
  hospital,
  tablet: { page, playedSounds },
  t,
}) => {
  await getEmergencyButton(page).focus();

  for (let index = 0; index < 5; index += 1) await page.keyboard.down('Space');
  await page.keyboard.up('Space');
  await expect.poll(() => playedSounds).toContain('notice');
  await page.keyboard.press('Enter');

  await expect(getCompletedStep(page, t, 'sent')).toBeVisible();
  expect(await readCalls(hospital)).toMatchObject([
    { type: 'regular', reasonKey: null, requestCount: 1 },
  ]);
});

test('a language stays until staff reset it, and leaving needs their password', async ({
  hospital,
  tablet: { page },
  t,
}) => {
  const { login } = await hospital.addStaff({ password: TEST_PASSWORD });
  await pressButton(page, t('common.language'));
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getButton(page, 'Para el personal')).toBeVisible();
  await page.reload();
  await pressButton(page, 'Para el personal');
  await pressButton(page, t('bedside.staff.resetLanguage'));

  await pressButton(page, t('bedside.staff.title'));
  await fillField(page, t('sharedPost.leave.login'), login);
  await fillField(page, t('sharedPost.leave.password'), `${TEST_PASSWORD}x`);
  await pressButton(page, t('bedside.staff.leave'));
  await expect(page.getByText(t('errors.wrong_details'))).toBeVisible();
  await fillField(page, t('sharedPost.leave.password'), TEST_PASSWORD);
  await pressButton(page, t('bedside.staff.leave'));

  await expect(page.getByText(t('welcome.patient'))).toBeVisible();
  expect((await getBedsideDevices(hospital.collections).get()).empty).toBe(true);
});

test('a test round rings only the tester, shows on the board and enters the record', async ({
  hospital,
  openMember,
  t,
}) => {
  await hospital.addRoom({ label: '205' });
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const tester = await hospital.addStaff({ device: 'none', roleIds: ['head_nurse'] });
  const { page } = await openMember(tester);
  await waitUntilAlertsWork(page, t);
  await page.goto(`/r/${hospital.room.roomCode}`);

  await pressButton(page, new RegExp(t('callPoints.test')));

  const alert = page.getByTestId('incoming-alert');
  await expect(alert).toContainText(t('callPoints.testCall'));
  await expect(board.page.getByTestId('board-test-call')).toContainText(hospital.room.label);
  await expectRingingSound(board.page, null);
  await alert.getByRole('button', { name: t('call.action.accept') }).click();
  await expect(page.getByText(t('callPoints.passed'))).toBeVisible();

  await page.goto('/admin/call-points');
  await expect(page.getByTestId('call-point')).toContainText([
    tester.displayName,
    t('callPoints.status.due'),
  ]);
});

test('a nurse who opens a bed’s link calls as a patient with one tap, also after a reload', async ({
  hospital,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  await page.goto(`/r/${hospital.room.roomCode}`);

  await pressButton(page, t('atBed.callAsPatient'));
  await expect(page).toHaveURL(/as=patient/);
  await page.reload();

  await expect(getEmergencyButton(page)).toBeVisible();
});
