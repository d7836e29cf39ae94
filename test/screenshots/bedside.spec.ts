import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns/subMinutes';
import { range } from 'es-toolkit';
import { getBedsideDevices } from '../../functions/src/bedside/deviceDocuments';
import { bindBedsideDevice } from '../support/bedside';
import {
  HEARTBEAT_JUMP_MS,
  openBedsideSetup,
  readBedsideDevice,
  startBedsideMode,
} from '../support/browser/bedside';
import { captureScreen } from '../support/browser/captureScreen';
import { captureWithText } from '../support/browser/captureWithText';
import { fillField, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { getRegularCallButton, readCalls } from '../support/browser/patientPage';
import { openPrintedDocument, PRINT_FRAME_SELECTOR } from '../support/browser/printing';

const LANDSCAPE_VIEWPORTS = {
  'tablet-landscape': { width: 1180, height: 820 },
  'phone-landscape': { width: 844, height: 390 },
};

/** The app reads the hour and the battery from these, so the test decides both. */
const DEVICE_STUBS = `
  Date.prototype.getHours = () => window.stubHour ?? 12;
  navigator.getBattery = async () => ({ level: window.stubBatteryLevel ?? 1, charging: false });
`;

const stubDevice = (page: Page, values: { stubHour?: number; stubBatteryLevel?: number }) =>
  page.evaluate((stubs) => void Object.assign(window, stubs), values);

test('bedside mode', async ({ hospital, server, openMember, language, t }) => {
  const nurse = await hospital.addStaff({ displayName: 'Maria Silva' });
  await hospital.collections.hospital.update({ stationPhone: '+44 20 7946 0100' });
  const client = await openMember(await hospital.addStaff({ device: 'none' }), { path: null });
  const { page, network } = client;
  const sendHeartbeat = () => page.clock.fastForward(HEARTBEAT_JUMP_MS);

  async function captureState(text: string, name: string) {
    await captureWithText(page, text, `bedside-${name}`);
    const viewport = page.viewportSize();
    for (const [variant, landscapeViewport] of Object.entries(LANDSCAPE_VIEWPORTS)) {
      await page.setViewportSize(landscapeViewport);
      await page.waitForTimeout(250);
      await page.screenshot({ path: `screenshots/${language}/${variant}/bedside-${name}.png` });
    }
    if (viewport) await page.setViewportSize(viewport);
  }

  await page.addInitScript(DEVICE_STUBS);
  await openBedsideSetup(client, hospital);
  await captureState(t('bedside.setup.pin'), 'setup');
  await startBedsideMode(page, t, hospital);
  await captureState(t('patient.landing.emergencyHint'), 'home');

  await pressButton(page, t('bedside.staff.title'));
  await captureState(t('bedside.staff.leaveMessage'), 'staff');
  await pressButton(page, t('common.close'));

  await getRegularCallButton(page).click();
  await captureState(t('patient.reason.title'), 'reason');
  await pressButton(page, t('call.reason.water'));
  await expect(page.getByText(t('patient.worse.action'))).toBeVisible();
  const callId = (await readCalls(hospital))[0]?.id ?? '';
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await captureState(t('patient.status.accepted', { name: nurse.displayName }), 'call');
  const content = { kind: 'text', text: 'Back at noon' } as const;
  const message = { hospitalId: hospital.id, callId, messageId: 'message-of-nurse', content };
  await server.sendRequest(nurse.caller, 'sendMessage', { ...message, lang: language });
  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'resolved' });
  await captureState(t('patient.outcome.resolved.title'), 'finished');
  await pressButton(page, t('patient.callAgain'));

  await stubDevice(page, { stubBatteryLevel: 0.12 });
  await sendHeartbeat();
  await captureState(t('bedside.lowBattery'), 'low-battery');

  await stubDevice(page, { stubBatteryLevel: 1 });
  network.reset();
  await sendHeartbeat();
  await captureState(t('bedside.offline'), 'offline');
  network.restore();
  await expect(page.getByText(t('bedside.offline'))).toBeHidden();

  await stubDevice(page, { stubHour: 23 });
  await expect(async () => {
    await page.clock.fastForward(5000);
    await expect(page.getByTestId('night-dimmer')).toBeVisible({ timeout: 500 });
  }).toPass();
  await captureState(t('patient.landing.emergencyHint'), 'night');
  await stubDevice(page, { stubHour: 12 });

  await hospital.collections.rooms.doc(hospital.room.id).update({ active: false });
  await sendHeartbeat();
  await captureState(t('bedside.stopped.inactive'), 'inactive');

  const { id: deviceId } = await readBedsideDevice(hospital);
  await server.sendRequest((await hospital.addAdmin()).caller, 'revokeBedsideDevice', { deviceId });
  await sendHeartbeat();
  await captureState(t('bedside.stopped.revoked'), 'revoked');
});

test('bedside devices for staff', async ({ hospital, server, openMember, t }) => {
  const nurse = await hospital.addStaff({ displayName: 'Maria Silva' });
  const rooms = await Promise.all(
    range(205, 223).map((number) => hospital.addRoom({ label: `${number} A` })),
  );
  const deviceFields = [
    { lastSeen: subMinutes(new Date(), 12) },
    { battery: { percent: 14, isCharging: false } },
    { battery: { percent: 96, isCharging: true } },
    { lastSeen: subMinutes(new Date(), 300) },
  ];
  for (const [index, fields] of deviceFields.entries()) {
    const { uid } = await bindBedsideDevice(
      server,
      nurse.caller,
      rooms[index * 3] ?? hospital.room,
    );
    await getBedsideDevices(hospital.collections)
      .doc(uid)
      .update({ lastSeen: subMinutes(new Date(), -60), ...fields });
  }

  const board = await openMember(await hospital.addSharedPost());
  await captureWithText(board.page, t('bedside.state.offline'), 'bedside-board');
  await board.page.getByText(t('bedside.state.offline')).click();
  await captureWithText(board.page, t('bedside.state.lowBattery'), 'bedside-board-notices');

  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/devices' });
  await captureWithText(page, t('bedside.devices.battery', { percent: 14 }), 'bedside-devices');
  await page.goto('/admin/staff');
  await page.getByText(nurse.displayName).click();
  await pressButton(page, t('staffAdmin.deactivate'));
  await captureWithText(page, t('bedside.devices.leaver'), 'bedside-leaver');
});

test('sheet options', async ({ hospital, openMember, language, t }) => {
  await hospital.collections.hospital.update({ stationPhone: '+44 20 7946 0100' });
  await Promise.all(range(205, 208).map((number) => hospital.addRoom({ label: `${number} A` })));
  const { page } = await openMember(await hospital.addAdmin(), { path: '/admin/sheets' });
  await page.getByRole('combobox', { name: t('qrSheets.secondLanguage') }).selectOption('es');
  await fillField(page, t('qrSheets.wifiName'), 'Riverside Guest');
  await fillField(page, t('qrSheets.wifiPassword'), 'getwell2027');

  for (const size of ['page', 'card'] as const) {
    await page.getByRole('radio', { name: t(`qrSheets.sizes.${size}`) }).click();
    await captureScreen(page, `admin-sheets-${size}`);
    await pressButton(page, t('qrSheets.print', { count: 4 }));
    await page
      .frameLocator(PRINT_FRAME_SELECTOR)
      .locator(`main.${size}`)
      .first()
      .waitFor({ state: 'attached' });
    const printedPage = await openPrintedDocument(page);
    await printedPage.screenshot({ path: `screenshots/${language}/printed-${size}.png` });
    await printedPage.close();
  }
});
