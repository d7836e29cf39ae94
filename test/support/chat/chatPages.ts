import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Call } from '../../../domain/model/call';
import type { Message } from '../../../domain/model/message';
import { getChatCollections } from '../../../functions/src/chat/chatCollections';
import { readQuery } from '../../../functions/src/core/collections';
import type { TestHospital } from '../TestHospital';

/** Six seconds of a synthesized tone, in the app's recording format. */
export const SAMPLE_AUDIO = readFileSync(path.join(__dirname, 'tone.m4a'));

export const getChatPagePath = (call: Call) => `/calls/${call.id}/chat`;

export const getMessageList = (page: Page, t: TFunction) =>
  page.getByRole('region', { name: t('chat.messages') });

export const getMessageInput = (page: Page, t: TFunction) =>
  page.getByRole('textbox', { name: t('chat.inputLabel'), exact: true });

export async function sendText(page: Page, t: TFunction, text: string): Promise<void> {
  await getMessageInput(page, t).fill(text);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}

/** Calls for water from the room landing, opens the chat and returns the call. */
export async function callAndOpenChat(
  page: Page,
  t: TFunction,
  hospital: TestHospital,
): Promise<Call> {
  await page.getByRole('button', { name: t('call.type.regular') }).click();
  await page.getByRole('button', { name: t('call.reason.water') }).click();
  await page.getByRole('button', { name: t('call.action.chat') }).click();
  await getMessageInput(page, t).waitFor();
  const [call] = await readQuery(hospital.collections.calls);
  if (!call) throw new Error(`Hospital ${hospital.id} has no call`);
  return call;
}

export const getChat = (hospital: TestHospital, call: Call) =>
  getChatCollections(hospital.collections.calls.doc(call.id));

/** Stores `messages` one second apart, ending now. */
export async function addMessages(hospital: TestHospital, call: Call, messages: Message[]) {
  const collection = getChat(hospital, call).messages;
  const batch = collection.firestore.batch();
  messages.forEach((message, index) => {
    const createdAt = new Date(Date.now() - (messages.length - index) * 1000);
    batch.set(collection.doc(message.id), { ...message, callId: call.id, createdAt });
  });
  await batch.commit();
}
