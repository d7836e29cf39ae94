import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createPatientCaller } from '../../dev/callers';
import type { Call } from '../../domain/model/call';
import { readQuery } from '../../functions/src/core/collections';
import { getBoardCards } from '../support/browser/board';
import { createTranslateFunction } from '../support/browser/catalogs';
import { expect, test } from '../support/browser/fixtures';
import { readCalls } from '../support/browser/patientPage';
import {
  addMessages,
  callAndOpenChat,
  getChat,
  getChatPagePath,
  getMessageInput,
  getMessageList,
  SAMPLE_AUDIO,
  sendText,
} from '../support/chat/chatPages';
import { buildMessage, buildMessageInput, buildVoiceContent } from '../support/chat/messages';

test('acceptance 8: an English nurse reads a Spanish message in English, with its original', async ({
  hospital,
  openMember,
  openPatient,
  t,
}) => {
  const spanish = await createTranslateFunction('es');
  const patient = await openPatient(hospital.room, { language: 'es' });
  const call = await callAndOpenChat(patient.page, spanish, hospital);
  const nurse = await hospital.addStaff({ device: 'none' });
  const staff = await openMember(nurse, { path: getChatPagePath(call) });
  const staffMessages = getMessageList(staff.page, t);

  await sendText(patient.page, spanish, 'No alcanzo mi vaso.');

  await expect(staffMessages.getByText("I can't reach my glass.")).toBeVisible();
  await staffMessages.getByRole('button', { name: 'Show original' }).click();
  await expect(staffMessages.getByText('No alcanzo mi vaso.')).toBeVisible();
});

test('acceptance 8: a Spanish patient reads an English reply in Spanish', async ({
  hospital,
  openMember,
  openPatient,
  t,
}) => {
  const spanish = await createTranslateFunction('es');
  const patient = await openPatient(hospital.room, { language: 'es' });
  const call = await callAndOpenChat(patient.page, spanish, hospital);
  const nurse = await hospital.addStaff({ device: 'none' });
  const staff = await openMember(nurse, { path: getChatPagePath(call) });

  await sendText(staff.page, t, 'I will bring you water.');

  await expect(getMessageList(patient.page, spanish).getByText('Le traeré agua.')).toBeVisible();
});

test('a text that cannot be translated arrives as the original, marked "Not translated"', async ({
  hospital,
  openMember,
  server,
  t,
}) => {
  const patient = createPatientCaller();
  const call = await hospital.addCall({ patientSessionId: patient.uid, patientLang: 'es' });
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: getChatPagePath(call) });

  const input = buildMessageInput(call, 'La ventana está abierta.', 'es');
  await server.sendRequest(patient, 'sendMessage', input);

  await expect(getMessageList(page, t).getByText('La ventana está abierta.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Not translated' })).toBeVisible();
});

test('a colleague who opens the chat later reads the reason and messages in a third language', async ({
  hospital,
  openMember,
}) => {
  const call = await hospital.addCall({ patientLang: 'es', text: 'No alcanzo mi vaso.' });
  await addMessages(hospital, call, [
    buildMessage({ senderKind: 'staff', staffId: 'maria', text: 'I will bring you water.' }),
  ]);
  const colleague = await hospital.addStaff({ device: 'none' });

  const { page } = await openMember(colleague, { path: getChatPagePath(call), language: 'de' });

  const messages = getMessageList(page, await createTranslateFunction('de'));
  await expect(messages.getByText('Ich komme nicht an mein Glas.')).toBeVisible();
  await expect(messages.getByText('Ich bringe Ihnen Wasser.')).toBeVisible();
});

test('a message written offline survives a reload and is stored once', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page, network } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  network.rejectRequests('sendMessage');
  await sendText(page, t, 'I am cold');
  await expect(page.getByText(t('chat.delivery.waiting'))).toBeVisible();

  await page.reload();
  network.dropResponses('sendMessage');
  await page.getByRole('button', { name: t('call.action.chat') }).click();

  await expect(page.getByRole('img', { name: t('chat.delivery.sent') })).toBeVisible();
  expect(await readQuery(getChat(hospital, call).messages)).toMatchObject([{ text: 'I am cold' }]);
});

test('a staff reply shows as unread on the patient’s status screen until the chat is opened', async ({
  hospital,
  openPatient,
  server,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  await page.getByRole('button', { name: t('common.back') }).click();
  const nurse = await hospital.addStaff({ device: 'none' });

  await server.sendRequest(nurse.caller, 'sendMessage', buildMessageInput(call, 'Coming'));
  await page
    .getByRole('button', { name: t('patient.status.unreadChat', { unreadCount: 1 }) })
    .click();
  await expect(getMessageList(page, t).getByText('Coming')).toBeVisible();
  await page.getByRole('button', { name: t('common.back') }).click();

  await expect(page.getByRole('button', { name: 'Chat', exact: true })).toBeVisible();
});

test('a patient calls with a message that was written offline before the call closed', async ({
  hospital,
  openPatient,
  t,
}) => {
  const { page, network } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  network.rejectRequests('sendMessage');
  await sendText(page, t, 'I am bleeding');
  await page.getByRole('button', { name: t('common.back') }).click();
  await hospital.collections.calls.doc(call.id).update({ status: 'resolved' });
  await page.getByText(t('patient.outcome.resolved.title')).waitFor();
  await page.reload();
  network.restore();

  await page.getByRole('button', { name: t('chat.unsent.call') }).click();

  await expect.poll(() => readCalls(hospital)).toMatchObject([{}, { text: 'I am bleeding' }]);
});

test('a nurse is told on My calls that the call closed before her message was sent', async ({
  hospital,
  openMember,
  t,
}) => {
  const call = await hospital.addCall();
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page, network } = await openMember(nurse, { path: getChatPagePath(call) });
  network.rejectRequests('sendMessage');
  await sendText(page, t, 'Do not eat yet');
  await page.getByText(t('chat.delivery.waiting')).waitFor();
  await page.goto('/');

  await hospital.collections.calls.doc(call.id).update({ status: 'resolved' });
  network.restore();

  await expect(
    page.getByText(t('chat.unsent.callEnded', { text: 'Do not eat yet' })),
  ).toBeVisible();
});

test('the chat of a finished call is still there after a reload, also offline', async ({
  hospital,
  openPatient,
  server,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  const nurse = await hospital.addStaff({ device: 'none' });
  await server.sendRequest(
    nurse.caller,
    'sendMessage',
    buildMessageInput(call, 'Lunch is at noon'),
  );
  await getMessageList(page, t).getByText('Lunch is at noon').waitFor();
  await hospital.collections.calls.doc(call.id).update({ status: 'resolved' });
  await page.getByText(t('chat.closed')).waitFor();

  await page.route(/firestore\.googleapis\.com/, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: t('patient.lastChat') }).click();

  await expect(getMessageList(page, t).getByText('Lunch is at noon')).toBeVisible();
});

test('a nurse names the language of a text that was taken for English', async ({
  hospital,
  openMember,
  t,
}) => {
  const call = await hospital.addCall();
  await addMessages(hospital, call, [buildMessage({ text: 'Estoy sangrando' })]);
  const nurse = await hospital.addStaff({ device: 'none' });
  const { page } = await openMember(nurse, { path: getChatPagePath(call) });

  await page.getByRole('button', { name: t('chat.translation.chooseLanguage') }).click();
  await page.getByRole('radio', { name: 'Spanish' }).click();

  await expect(page.getByText('I am bleeding.')).toBeVisible();
  await expect(page.getByText('Translated from Spanish')).toBeVisible();
});

test('staff see the language that the patient chooses in the chat', async ({
  hospital,
  openMember,
  openPatient,
  t,
}) => {
  const { page } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  const staff = await openMember(await hospital.addStaff({ device: 'none' }), {
    path: getChatPagePath(call),
  });

  await page.getByRole('button', { name: t('common.language') }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(staff.page.getByText('Spanish ⇄ English')).toBeVisible();
});

test('the staff board plays a spoken reason', async ({ hospital, openMember, server }) => {
  const patient = createPatientCaller();
  const call = await hospital.addCall({ patientSessionId: patient.uid });
  const content = buildVoiceContent(SAMPLE_AUDIO, { isCallReason: true });
  await server.sendRequest(patient, 'sendMessage', buildMessageInput(call, content));
  const { page } = await openMember(await hospital.addSharedPost(), { size: 'desktop' });

  await getBoardCards(page).getByText(call.roomLabel).click();
  await page.getByRole('button', { name: 'Play voice message, 0:06' }).click();

  const player = page.getByRole('button', { name: 'Pause voice message' }).locator('..');
  await expect(player).toContainText(/0:0[1-5]/);
});

test.describe('a chat of 120 messages', () => {
  const patient = createPatientCaller();
  let page: Page;
  let call: Call;

  test.beforeEach(async ({ hospital, openMember }) => {
    call = await hospital.addCall({ patientSessionId: patient.uid, patientMessageCount: 120 });
    const messages = range(120).map((index) => buildMessage({ text: `Message ${index + 1}` }));
    await addMessages(hospital, call, messages);
    const nurse = await hospital.addStaff({ device: 'none' });
    ({ page } = await openMember(nurse, { path: getChatPagePath(call) }));
  });

  test('opens at its latest message', async () => {
    await expect(page.getByText('Message 120')).toBeInViewport();
  });

  test('marks a message that arrives while the reader has scrolled up', async ({ server, t }) => {
    await page.getByText('Message 120').hover();
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Message 120')).not.toBeInViewport();
    const marker = page.getByRole('button', { name: t('chat.unreadMarker', { unreadCount: 1 }) });

    await server.sendRequest(patient, 'sendMessage', buildMessageInput(call, 'I feel dizzy'));
    await marker.click();

    await expect(getMessageList(page, t).getByText('I feel dizzy')).toBeInViewport();
    await expect(marker).toBeHidden();
  });

  test('scrolls to a new message', async ({ t }) => {
    await page.getByText('Message 120').waitFor();

    await getMessageInput(page, t).fill('On my way');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('img', { name: t('chat.delivery.sent') })).toBeInViewport();
  });
});
