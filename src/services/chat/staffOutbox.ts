import { i18n } from '../../i18n/language';
import { getMemberId, sessionStore } from '../session/sessionStore';
import { sendRequestAsStaff } from '../session/staffRequests';
import { buildCallSubject } from '../sharedPost/actorSubjects';
import { createChatCache } from './chatCache';
import { Outbox } from './Outbox';

export const staffOutbox = new Outbox({
  storageKey: 'wardlight.staffOutbox',
  sendMessage: (input, options) =>
    sendRequestAsStaff('handleCallRequest', 'sendMessage', input, {
      ...options,
      subject: buildCallSubject(i18n.t('call.action.chat'), input.callId),
    }),
  getSenderId: () => getMemberId(sessionStore.getState().session),
  canRetryUnattended: () => sessionStore.getState().session.status !== 'sharedPost',
});

export const staffChatCache = createChatCache('wardlight.staffChatCache');

/** Leaves none of a member's chat on the device. */
export async function clearStaffChat(): Promise<void> {
  await Promise.all([staffOutbox.clear(), staffChatCache.clearChats()]);
}
