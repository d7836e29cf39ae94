import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { staffOutbox } from '../../services/chat/staffOutbox';
import { Banner } from '../common/Banner';
import { describeDraft } from './describeDraft';

const MAX_EXCERPT_LENGTH = 120;

/** For staff: their oldest message that failed, until they retry or delete it. */
export function UnsentMessageBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = useStore(staffOutbox.store, ({ messages }) =>
    messages.find(({ status }) => status === 'failed'),
  );
  if (!message) return null;

  const { id, callId, roomLabel: room, draft, errorCode } = message;
  const fullText = describeDraft(t, draft);
  // A long message must not push the calls off the screen.
  const text =
    fullText.length > MAX_EXCERPT_LENGTH ? `${fullText.slice(0, MAX_EXCERPT_LENGTH)}…` : fullText;
  const hasCallEnded = errorCode === 'call_closed';
  const canRetry = !hasCallEnded && errorCode !== 'forbidden' && errorCode !== 'not_found';
  return (
    <Banner
      tone="warning"
      icon={MessageSquareX}
      title={room === null ? t('chat.unsent.title') : t('chat.unsent.titleWithRoom', { room })}
      message={hasCallEnded ? t('chat.unsent.callEnded', { text }) : text}
      action={
        canRetry
          ? {
              label: t('call.action.chat'),
              onPress: () => navigation.navigate('CallChat', { callId }),
            }
          : { label: t('common.delete'), onPress: () => staffOutbox.remove(id) }
      }
    />
  );
}
