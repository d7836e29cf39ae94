import type { TFunction } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { isCallOpen, isUrgentAlertPending } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Chat, ChatParticipant } from '../../hooks/chat/useChat';
import { Banner } from '../common/Banner';
import { BannerScroller } from './BannerScroller';
import { READER_SIZES } from './chatAppearance';
import { buildMessageRows } from './messageRows';

interface ChatBannerProps {
  call: Call;
  chat: Chat;
  participant: ChatParticipant;
  isOffline: boolean;
}

function selectBanner(
  t: TFunction,
  { call, chat, participant, isOffline }: ChatBannerProps,
): ComponentProps<typeof Banner> | null {
  if (!isCallOpen(call)) return { tone: 'neutral', icon: Lock, message: t('chat.closed') };
  if (isOffline || chat.pendingMessages.some(({ status }) => status === 'waiting')) {
    return { tone: 'warning', icon: WifiOff, message: t(`chat.offline.${participant.kind}`) };
  }
  // Without rows, the error replaces the list.
  if (chat.status === 'error' && buildMessageRows(call, chat, participant).length > 0) {
    const action = { label: t('common.retry'), onPress: chat.reloadMessages };
    return { tone: 'emergency', message: t('chat.loadFailed'), action };
  }
  if (participant.kind === 'patient' && isUrgentAlertPending(call)) {
    return { tone: 'emergency', message: t('chat.urgentSent') };
  }
  return null;
}

/** At most one banner, so that the composer still fits above the keyboard. */
export function ChatBanner(props: ChatBannerProps) {
  const { t } = useTranslation();
  const banner = selectBanner(t, props);
  if (banner === null) return null;
  return (
    <BannerScroller>
      <Banner size={READER_SIZES[props.participant.kind].control} {...banner} />
    </BannerScroller>
  );
}
