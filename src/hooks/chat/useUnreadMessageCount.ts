import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Call } from '../../../domain/model/call';
import type { SenderKind } from '../../../domain/model/message';
import {
  countUnreadMessages,
  readMarkerStore,
  restoreReadMarkers,
} from '../../services/chat/readMarkers';

/** The number of the other side's messages that this device has not shown. A card sums its phones. */
export function useUnreadMessageCount(calls: Call | Call[] | null, readerKind: SenderKind): number {
  useEffect(() => void restoreReadMarkers(), []);
  return useStore(readMarkerStore, ({ markers }) =>
    calls && markers
      ? [calls]
          .flat()
          .reduce((sum, call) => sum + countUnreadMessages(markers, call, readerKind), 0)
      : 0,
  );
}
