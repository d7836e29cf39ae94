import { once } from 'es-toolkit';
import superjson from 'superjson';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { CHAT_RETENTION_MS } from '../../../domain/chat/limits';
import { callSchema, type Call } from '../../../domain/model/call';
import { messageSchema, type Message } from '../../../domain/model/message';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createListSchema, createStoredValue } from '../storage/storedValue';

const MAX_CHAT_COUNT = 10;

const cachedChatSchema = v.object({
  call: callSchema,
  /** Newest first. */
  messages: v.array(messageSchema),
  /** Device time. */
  savedAtMs: v.number(),
});
type CachedChat = v.InferOutput<typeof cachedChatSchema>;

/** Keeps the chats that were last on screen for `CHAT_RETENTION_MS`, to show them offline. */
export function createChatCache(storageKey: string) {
  const storedChats = createStoredValue(storageKey, createListSchema(cachedChatSchema), superjson);
  const store = createStore(() => ({ chats: [] as CachedChat[] }));
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `candidates` are newest first. */
  function setChats(candidates: CachedChat[]): void {
    const chats = candidates
      .filter(({ savedAtMs }) => Math.abs(Date.now() - savedAtMs) < CHAT_RETENTION_MS)
      .slice(0, MAX_CHAT_COUNT);
    store.setState({ chats });
    clearTimeout(expiryTimer);
    const oldestChat = chats.at(-1);
    if (!oldestChat) return storedChats.clear();
    storedChats.write(chats);
    const remainingMs = oldestChat.savedAtMs + CHAT_RETENTION_MS - Date.now();
    expiryTimer = setTimeout(() => setChats(chats), remainingMs);
  }

  const restoreChats = once(async () => setChats((await storedChats.read()) ?? []));

  return {
    store: store as ReadonlyStore<{ chats: CachedChat[] }>,
    /** Also deletes the stored chats that have expired. */
    restoreChats,
    async saveChat(call: Call, messages: Message[]): Promise<void> {
      await restoreChats();
      const otherChats = store.getState().chats.filter((chat) => chat.call.id !== call.id);
      setChats([{ call, messages, savedAtMs: Date.now() }, ...otherChats]);
    },
    async clearChats(): Promise<void> {
      await restoreChats();
      setChats([]);
    },
  };
}

export type ChatCache = ReturnType<typeof createChatCache>;
