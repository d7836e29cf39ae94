import { useEffect } from 'react';
import { useStore } from 'zustand';

import { hasErrorCode } from '../../../domain/errors';
import type { ChatCache } from '../../services/chat/chatCache';
import type { LiveData } from '../useLiveData';

/** The cached chat of `callId`, while the server has neither answered nor refused `liveData`. */
export function useCachedChat(cache: ChatCache, callId: string, liveData: LiveData<unknown>) {
  useEffect(() => void cache.restoreChats(), [cache]);
  const chat = useStore(cache.store, ({ chats }) => chats.find(({ call }) => call.id === callId));
  const isRefused = liveData.status === 'error' && hasErrorCode(liveData.error, 'forbidden');
  return liveData.status === 'ready' || isRefused ? undefined : chat;
}
