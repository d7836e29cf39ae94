import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Message } from '../../domain/model/message';
import { DEFAULT_TIMEOUT_MS } from '../../src/services/firebase/requestErrors';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { disableLongTimers } from '../support/browser/timers';
import {
  addMessages,
  callAndOpenChat,
  getChatPagePath,
  getMessageInput,
  getMessageList,
  sendText,
} from '../support/chat/chatPages';
import { buildMessage, SAMPLE_LEVELS } from '../support/chat/messages';

const FROM_NURSE: Partial<Message> = {
  senderKind: 'staff',
  staffId: 'maria',
  staffName: 'Maria Lopez',
};

const VOICE_FIELDS: Partial<Message> = {
  text: null,
  voiceFileId: 'voice-1',
  voiceSummary: { durationMs: 6000, levels: SAMPLE_LEVELS },
};

async function waitForTranslations(page: Page, t: TFunction) {
  await getMessageList(page, t).waitFor();
  await expect(page.getByText(t('chat.translation.translating'))).toHaveCount(0);
}

test('staff chat', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none', displayName: 'Maria Lopez' });
  const call = await hospital.addCall({ patientLang: 'es', status: 'coming' });
  const callReference = hospital.collections.calls.doc(call.id);
  const { page, network } = await openMember(nurse, { path: getChatPagePath(call) });
  await page.getByText(t('chat.empty.title')).waitFor();
  await captureScreen(page, 'chat-staff-empty');

  await callReference.update({ text: 'No alcanzo mi vaso.' });
  await addMessages(hospital, call, [
    buildMessage({ ...FROM_NURSE, staffId: nurse.id, text: null, quickReplyKey: 'stay_in_bed' }),
    buildMessage({ lang: 'es', text: 'Tomé 2 pastillas al mediodía.' }),
    buildMessage({ lang: 'es', text: 'La ventana está abierta.' }),
    buildMessage({ lang: 'unknown', text: 'Boli mnie głowa.' }),
    buildMessage(VOICE_FIELDS),
    buildMessage({
      senderKind: 'staff',
      staffId: 'colleague',
      staffName: 'Dr. Aleksandra Wiśniewska-Kowalczyk',
      text: null,
      quickReplyKey: 'on_my_way',
    }),
  ]);
  await page.getByText('La ventana está abierta.').first().waitFor();
  await waitForTranslations(page, t);
  await captureScreen(page, 'chat-staff-conversation');

  await page.getByRole('button', { name: t('chat.translation.unknown') }).click();
  await captureScreen(page, 'chat-staff-text-language');
  await page
    .getByRole('button', { name: t('common.close') })
    .last()
    .click();

  network.rejectRequests('sendMessage');
  await sendText(page, t, 'I will close the window and bring a second blanket.');
  await page.getByText(t('chat.delivery.waiting')).waitFor();
  await captureScreen(page, 'chat-staff-offline');

  await callReference.update({ status: 'resolved' });
  network.restore();
  await page.getByRole('button', { name: t('common.delete') }).waitFor();
  await captureScreen(page, 'chat-staff-closed');

  await page.goto('/');
  await page.getByText(t('chat.unsent.titleWithRoom', { room: call.roomLabel })).waitFor();
  await expect(page.getByText(t('common.loading'))).toBeHidden();
  await captureScreen(page, 'chat-staff-unsent');
});

test('an unread message', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const call = await hospital.addCall({
    status: 'with_patient',
    holderStaffId: nurse.id,
    holderName: nurse.displayName,
  });
  const exchanges = [
    ['what_do_you_need', 'drip_beeping'],
    ['are_you_in_pain', 'yes'],
    ['two_minutes', 'feel_sick'],
    ['stay_in_bed', 'in_pain'],
  ] as const;
  const replies = [...exchanges, ...exchanges, ['on_my_way', 'thank_you'] as const].flatMap(
    ([nurseKey, patientKey]) => [
      buildMessage({ ...FROM_NURSE, staffId: nurse.id, text: null, quickReplyKey: nurseKey }),
      buildMessage({ text: null, quickReplyKey: patientKey }),
    ],
  );
  await addMessages(hospital, call, replies);
  const { page } = await openMember(nurse, { path: `/calls/${call.id}` });
  await page.getByRole('button', { name: t('call.action.chat') }).click();
  const lastMessage = getMessageList(page, t).getByText(t('chat.quickReplies.thank_you'));
  await expect(lastMessage).toBeInViewport();
  await getMessageList(page, t).hover();
  await page.mouse.wheel(0, -5000);
  await expect(lastMessage).not.toBeInViewport();
  await hospital.collections.calls.doc(call.id).update({ patientMessageCount: 1 });
  await page.getByText(t('chat.unreadMarker', { unreadCount: 1 })).waitFor();
  await captureScreen(page, 'chat-staff-unread');

  await page
    .getByRole('button', { name: t('common.back') })
    .last()
    .click();
  await page
    .getByRole('button', { name: t('call.action.resolved') })
    .last()
    .click();
  await page.getByText(t('chat.resolveUnread.message')).waitFor();
  await captureScreen(page, 'chat-resolve-unread');
});

test('patient chat', async ({ hospital, openPatient, t }) => {
  const { page, network } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  await page.getByText(t('chat.empty.title')).waitFor();
  await captureScreen(page, 'chat-patient-empty');

  await addMessages(hospital, call, [
    buildMessage({ text: null, quickReplyKey: 'drip_beeping' }),
    buildMessage({ ...FROM_NURSE, lang: 'es', text: 'Le traeré agua.' }),
    buildMessage({ ...FROM_NURSE, ...VOICE_FIELDS }),
  ]);
  await waitForTranslations(page, t);
  await captureScreen(page, 'chat-patient-conversation');

  await page.getByRole('button', { name: t('chat.quickReplies.cannot_breathe') }).click();
  await page.getByText(t('chat.urgentSent')).waitFor();
  await captureScreen(page, 'chat-patient-urgent');

  network.rejectRequests('sendMessage');
  await page.getByRole('button', { name: t('chat.quickReplies.yes'), exact: true }).click();
  await page.getByText(t('chat.delivery.waiting')).waitFor();
  await captureScreen(page, 'chat-patient-offline');
});

test('patient chat of a finished call', async ({ hospital, openPatient, t }) => {
  const { page } = await openPatient(hospital.room);
  const call = await callAndOpenChat(page, t, hospital);
  await addMessages(hospital, call, [
    buildMessage({ ...FROM_NURSE, text: null, quickReplyKey: 'two_minutes' }),
    buildMessage({ text: null, quickReplyKey: 'thank_you' }),
  ]);
  await getMessageList(page, t).waitFor();
  await getMessageInput(page, t).fill('My dressing is wet again.');
  await hospital.collections.calls
    .doc(call.id)
    .update({ status: 'resolved', staffMessageCount: 1 });
  await page.getByText(t('chat.closed')).waitFor();
  await captureScreen(page, 'chat-patient-closed');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByText(t('chat.unsent.title')).waitFor();
  await captureScreen(page, 'chat-patient-unsent');
});

test('chat that is loading', async ({ hospital, openMember, t }) => {
  const nurse = await hospital.addStaff({ device: 'none' });
  const call = await hospital.addCall();
  const { page, network } = await openMember(nurse, { path: `/calls/${call.id}` });
  const chatButton = page.getByRole('button', { name: t('call.action.chat') });
  await chatButton.waitFor();
  await disableLongTimers(page, DEFAULT_TIMEOUT_MS);
  network.blackhole();
  await chatButton.click();
  await page.getByText(t('common.loading')).waitFor();
  await captureScreen(page, 'chat-staff-loading');
});

test('chat that fails to load', async ({ hospital, openPatient, t }) => {
  const { page, network } = await openPatient(hospital.room);
  await callAndOpenChat(page, t, hospital);
  await page.getByRole('button', { name: t('common.back') }).click();
  network.blackhole();
  await page.getByRole('button', { name: t('call.action.chat') }).click();
  await page.getByText(t('components.loadFailed.title')).waitFor();
  await page.getByText(t('chat.offline.patient')).waitFor();
  await captureScreen(page, 'chat-patient-error');
});
