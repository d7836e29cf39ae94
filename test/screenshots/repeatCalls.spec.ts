import { MAX_CALLS_PER_ROOM } from '../../domain/limits';
import type { Room } from '../../domain/model/hospital';
import { createPatientCall, waitUntilAlertsWork } from '../support/browser/alerts';
import { getBoardCards } from '../support/browser/board';
import type { BrowserServer } from '../support/browser/browserServer';
import { captureScreen } from '../support/browser/captureScreen';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const LONG_TEXT = 'My drip is beeping and my arm is swollen and red around the needle';

/** A Spanish-speaking patient calls twice, and a relative once. */
async function callFromTwoPhones(server: BrowserServer, room: Room) {
  const { patient, callId } = await createPatientCall(server, room, { lang: 'es' });
  const writtenReason = { reasonKey: 'other', text: 'No alcanzo mi vaso.', lang: 'es' } as const;
  await createPatientCall(server, room, writtenReason, patient);
  await createPatientCall(server, room, { reasonKey: 'pain' });
  return callId;
}

async function exceedLimit(server: BrowserServer, room: Room, type: 'regular' | 'emergency') {
  for (let index = 0; index < MAX_CALLS_PER_ROOM; index += 1) {
    const { patient, ...call } = await createPatientCall(server, room, { type });
    await server.sendRequest(patient, 'cancelOwnCall', call);
  }
  await expect(createPatientCall(server, room, { type })).rejects.toThrow();
}

test('a busy phone', async ({ hospital, server, openMember, t }) => {
  const colleague = await hospital.addStaff({ displayName: 'Carmen Diaz' });
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  const addRoom = (label: string) => hospital.addRoom({ label });
  const incomingAlert = page.getByTestId('incoming-alert');
  const banner = page.getByTestId('alert-banner');

  const callId = await callFromTwoPhones(server, await addRoom('501 A'));
  const declines = [{ callId, alertedAtMs: Date.now() }];
  await server.sendRequest(colleague.caller, 'declineCalls', { declines });
  await createPatientCall(server, await addRoom('502 A'), { reasonKey: 'other', text: LONG_TEXT });
  await expect(incomingAlert.getByLabel(t('myCalls.translated'))).toBeVisible();
  await expect(incomingAlert).toContainText('502 A');
  await captureScreen(page, 'alert-called-again');

  await incomingAlert.getByRole('button', { name: t('call.action.accept') }).click();
  await expect(page.getByTestId('call-detail').getByTestId('alert-banner')).toContainText('502 A');
  await captureScreen(page, 'call-detail-banner');

  await createPatientCall(server, await addRoom('503 D'), { reasonKey: 'drip' });
  await createPatientCall(server, await addRoom('504 B'), { reasonKey: 'toilet' });
  await pressButton(page, t('common.back'));
  await expect(banner).toContainText(t('alert.moreWaiting', { count: 2 }));
  await captureScreen(page, 'calls-banner');

  await banner.getByRole('button', { name: '502 A' }).click();
  await expect(incomingAlert).toContainText('504 B');
  await captureScreen(page, 'alert-from-banner');

  await exceedLimit(server, await addRoom('505 A'), 'emergency');
  await expect(incomingAlert).toContainText(t('alert.refusedEmergency'));
  await captureScreen(page, 'alert-refused');
});

test('a board with repeat and refused calls', async ({ hospital, server, openMember, t }) => {
  const nurse = await hospital.addStaff({ displayName: 'Carmen Diaz' });
  await hospital.addStaff({ displayName: 'Ben Okoro' });
  const addRoom = (label: string) => hospital.addRoom({ label });
  await exceedLimit(server, await addRoom('505 A'), 'emergency');
  await exceedLimit(server, await addRoom('508 C'), 'regular');
  const callId = await callFromTwoPhones(server, await addRoom('506 C'));
  const declines = [{ callId, alertedAtMs: Date.now() }];
  await server.sendRequest(nurse.caller, 'declineCalls', { declines });
  await createPatientCall(server, await addRoom('507 A'), { reasonKey: 'other', text: LONG_TEXT });
  await createPatientCall(server, await addRoom('503 D'), { reasonKey: 'drip' });

  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });

  await expect(getBoardCards(page).first().getByLabel(t('myCalls.translated'))).toBeVisible();
  await captureScreen(page, 'station-repeat-calls');
});
