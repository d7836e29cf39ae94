import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHAT_RETENTION_MS } from '../../../domain/chat/limits';
import { buildMessage } from '../../../test/support/chat/messages';
import { buildCall } from '../../../test/support/documents';
import { createChatCache } from './chatCache';

const STORAGE_KEY = 'test.chatCache';
const CALL = buildCall();
const MESSAGES = [buildMessage()];

async function restartAfter(elapsedMs: number) {
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + elapsedMs);
  const cache = createChatCache(STORAGE_KEY);
  await cache.restoreChats();
  return cache.store.getState().chats;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await createChatCache(STORAGE_KEY).saveChat(CALL, MESSAGES);
});
afterEach(() => jest.useRealTimers());

test('a chat survives a restart', async () => {
  expect(await restartAfter(CHAT_RETENTION_MS - 1)).toMatchObject([
    { call: CALL, messages: MESSAGES },
  ]);
});

test('a chat leaves the device after an hour while the app runs', async () => {
  await jest.advanceTimersByTimeAsync(CHAT_RETENTION_MS);

  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

test('a chat that expired while the app was closed leaves the device at the next start', async () => {
  expect(await restartAfter(CHAT_RETENTION_MS)).toEqual([]);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
