import { randomUUID } from 'node:crypto';
import { TEST_PIN } from '../../dev/testLogins';
import { MAX_CALLS_PER_ROOM } from '../../domain/limits';
import {
  createPatientCall,
  expectRingingSound,
  waitUntilAlertsWork,
} from '../support/browser/alerts';
import { getBoardCards } from '../support/browser/board';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const SPANISH_REASON = { reasonKey: 'other', text: 'Necesito una manta.', lang: 'es' } as const;

test('two phones at a bed are one card with both reasons, translated, and one Resolve', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  const first = await createPatientCall(server, hospital.room, { lang: 'es' });
  await createPatientCall(server, hospital.room, SPANISH_REASON, first.patient);
  await createPatientCall(server, hospital.room, { reasonKey: 'pain' });

  for (const view of [getBoardCards(board.page), page.getByTestId('incoming-alert')]) {
    await expect(view).toContainText(/Water · Message · Pain.*I need a blanket.*Called again ×3/);
  }
  await pressButton(page, 'Accept');
  await pressButton(page, 'Chat');
  await expect(getButton(page, /^Phone \d/)).toHaveCount(2);
  await pressButton(page, 'Close');
  await pressButton(page, 'I’m with the patient');
  await expect(page.getByTestId('call-detail')).toContainText('You · in room');
  await pressButton(page, 'Resolve');

  await expect(getBoardCards(board.page)).toHaveCount(0);
});

test('"I feel worse" after a forgotten Resolve goes to whoever accepts, and the holder is told', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const maria = await hospital.addStaff({ device: 'none' });
  const { patient, ...call } = await createPatientCall(server, hospital.room);
  const { callId } = call;
  await server.sendRequest(maria.caller, 'acceptCall', { callId });
  await server.sendRequest(maria.caller, 'changeCallStatus', { callId, status: 'with_patient' });
  const holder = await openMember(maria);
  const { page } = await openMember(
    await hospital.addStaff({ displayName: 'Tom', device: 'none' }),
  );
  await waitUntilAlertsWork(holder.page, t);
  await waitUntilAlertsWork(page, t);

  await server.sendRequest(patient, 'reportFeelingWorse', {
    ...call,
    idempotencyKey: randomUUID(),
  });
  await expectRingingSound(holder.page, 'emergency');
  await page.getByTestId('incoming-alert').getByRole('button', { name: 'Accept' }).click();

  await expect(holder.page.getByText(t('alert.takenOver'))).toBeVisible();
  await pressButton(page, 'I’m with the patient');
  await expect(page.getByTestId('call-detail')).toContainText(
    /Maria Santos arrived.*Patient feels worse.*You accepted.*You arrived/,
  );
});

test('"I feel worse" during the PIN for Resolve keeps the call ringing', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const nurse = await hospital.addStaff({ pin: TEST_PIN });
  const { patient, ...call } = await createPatientCall(server, hospital.room);
  const { callId } = call;
  await server.sendRequest(nurse.caller, 'acceptCall', { callId });
  await server.sendRequest(nurse.caller, 'changeCallStatus', { callId, status: 'with_patient' });
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  await pressButton(page, /^Resolve/);
  await expect(page.getByTestId('pin-pad')).toBeVisible();

  await server.sendRequest(patient, 'reportFeelingWorse', {
    ...call,
    idempotencyKey: randomUUID(),
  });
  await expectRingingSound(page, 'emergency');
  await page.keyboard.type(TEST_PIN);

  await expect(page.getByText(t('errors.request_unseen'))).toBeVisible();
  await expectRingingSound(page, 'emergency');
});

test('a hand-over declined offline reaches its sender after a reload', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const maria = await hospital.addStaff({ device: 'none' });
  const amina = await hospital.addStaff({ displayName: 'Amina', device: 'none' });
  const { callId } = await createPatientCall(server, hospital.room, { type: 'emergency' });
  await server.sendRequest(maria.caller, 'acceptCall', { callId });
  const sender = await openMember(maria);
  const { page, network } = await openMember(amina);
  await waitUntilAlertsWork(sender.page, t);
  await waitUntilAlertsWork(page, t);
  await server.sendRequest(maria.caller, 'handOverCall', { callId, colleagueId: amina.id });
  await expect(page.getByText('Handed over to you by Maria Santos')).toBeVisible();

  network.reset();
  await pressButton(page, 'Can’t go');
  await expectRingingSound(page, null);
  await page.goto('about:blank');
  network.restore();
  await page.goto('/');

  const topDialog = sender.page.getByRole('dialog', { name: 'Emergency' });
  await expect(topDialog.getByText(t('alert.handOverDeclined'))).toBeVisible();
  await expect(sender.page.getByTestId('call-card')).toContainText('Can’t go: Amina');
});

test('an emergency over the room’s limit rings phones and boards until someone checks', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  for (let index = 0; index < MAX_CALLS_PER_ROOM; index += 1) {
    const { patient, ...call } = await createPatientCall(server, hospital.room, {
      type: 'emergency',
    });
    await server.sendRequest(patient, 'cancelOwnCall', call);
  }
  const board = await openMember(await hospital.addSharedPost(), { size: 'desktop' });
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);

  await expect(createPatientCall(server, hospital.room, { type: 'emergency' })).rejects.toThrow();

  await expect(board.page.getByText(/Emergency in .* over the limit/)).toBeVisible();
  await expectRingingSound(board.page, 'emergency');
  await page.getByTestId('incoming-alert').getByRole('button', { name: 'I’ll check' }).click();
  await expectRingingSound(board.page, null);
});

test('after Accept her call stays on screen while more emergencies arrive', async ({
  hospital,
  server,
  openMember,
  t,
}) => {
  const { page } = await openMember(await hospital.addStaff({ device: 'none' }));
  await waitUntilAlertsWork(page, t);
  const raiseEmergency = async (label: string) =>
    createPatientCall(server, await hospital.addRoom({ label }), { type: 'emergency' });
  await raiseEmergency('501');
  await raiseEmergency('502');
  await page.getByTestId('incoming-alert').getByRole('button', { name: 'Accept' }).click();
  await raiseEmergency('503');

  const banner = page.getByTestId('call-detail').getByTestId('alert-banner');
  await expect(banner).toContainText(/502 is calling.*1 more alert waiting/);
  await pressButton(page, 'I’m with the patient');
  await expect(page.getByText('You arrived')).toBeVisible();
});
