import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { staffOutbox } from '../../services/chat/staffOutbox';

/** The sentence to show before a sign-out that would delete unsent chat, or null. */
export function useUnsentChatWarning(): string | null {
  const { t } = useTranslation();
  const hasUnsentMessage = useStore(staffOutbox.store, ({ messages }) =>
    messages.some(({ status }) => status !== 'sent'),
  );
  return hasUnsentMessage ? t('chat.unsent.signOutWarning') : null;
}
