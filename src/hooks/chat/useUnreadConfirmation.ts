import { useTranslation } from 'react-i18next';

import type { Call } from '../../../domain/model/call';
import { openCallsStore } from '../../services/calls/openCallsStore';
import {
  countUnreadMessages,
  readMarkerStore,
  restoreReadMarkers,
} from '../../services/chat/readMarkers';
import { requestConfirmation } from '../../services/feedback/confirmation';

/** Returns the check before Resolve, which asks if this device has not shown a patient's message. */
export function useUnreadConfirmation(call: Call): () => Promise<boolean> {
  const { t } = useTranslation();
  return async function confirmUnreadMessages() {
    await restoreReadMarkers();
    const markers = readMarkerStore.getState().markers ?? [];
    // Each phone at the bed has its own call and chat, and one Resolve ends them all.
    const groupCalls = openCallsStore
      .getState()
      .calls.filter(({ id }) => call.groupCallIds.includes(id));
    const hasUnread = [call, ...groupCalls].some(
      (member) => countUnreadMessages(markers, member, 'staff') > 0,
    );
    if (!hasUnread) return true;
    return requestConfirmation({
      title: t('chat.resolveUnread.title', { room: call.roomLabel }),
      message: t('chat.resolveUnread.message'),
      confirmLabel: t('chat.resolveUnread.confirm'),
      cancelLabel: t('callDetail.keepCall'),
      destructive: true,
    });
  };
}
