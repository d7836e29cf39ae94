import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Call } from '../../../domain/model/call';
import type { SenderKind } from '../../../domain/model/message';
import {
  countUnreadMessages,
  readMarkerStore,
  restoreReadMarkers,
} from '../../services/chat/readMarkers';

/** The number of the other side's messages that this device has not shown. */
export function useUnreadMessageCount(call: Call | null, readerKind: SenderKind): number {
  useEffect(() => void restoreReadMarkers(), []);
  return useStore(readMarkerStore, ({ markers }) =>
    call && markers ? countUnreadMessages(markers, call, readerKind) : 0,
  );
}
