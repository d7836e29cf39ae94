import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { CallCard } from '../../../domain/calls/callCards';
import type { Call } from '../../../domain/model/call';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { getPhoneLabel, listReasonLabels } from '../../i18n/callLabels';
import { countUnreadMessages, readMarkerStore } from '../../services/chat/readMarkers';
import { ActionMenu, type MenuAction } from '../common/ActionMenu';
import { Button } from '../common/Button';

/** Each phone at a bed has its own chat. A call that staff entered has no phone, and so no chat. */
export function CallChatButton({ card, style }: { card: CallCard; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const phoneCalls = card.calls.filter(({ enteredBy }) => enteredBy === null);
  const unreadCount = useUnreadMessageCount(phoneCalls, 'staff');
  const markers = useStore(readMarkerStore, (state) => state.markers);
  const [firstCall] = phoneCalls;
  if (firstCall === undefined) return null;

  const openChat = ({ id }: Call) => navigation.navigate('CallChat', { callId: id });

  function buildPhoneAction(call: Call): MenuAction {
    const count = markers ? countUnreadMessages(markers, call, 'staff') : 0;
    return {
      icon: MessageSquareText,
      tone: count > 0 ? 'primary' : 'neutral',
      label: getPhoneLabel(t, call),
      description:
        count > 0
          ? t('myCalls.unreadMessages', { count })
          : listReasonLabels(t, [call]).join(' · '),
      onPress: () => openChat(call),
    };
  }

  return (
    <>
      <Button
        variant="outline"
        icon={MessageSquareText}
        label={t('call.action.chat')}
        badgeCount={unreadCount}
        onPress={() => (phoneCalls.length > 1 ? setIsChoosing(true) : openChat(firstCall))}
        style={style}
      />
      {isChoosing && (
        <ActionMenu
          title={t('call.action.chat')}
          subtitle={card.roomLabel}
          actions={phoneCalls.map(buildPhoneAction)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
