import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { canReadChat } from '../../../domain/chat/chatReaders';
import { ChatView } from '../../components/chat/ChatView';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCachedChat } from '../../hooks/chat/useCachedChat';
import { useVisibleChat } from '../../hooks/useAlertEffects';
import { useCall } from '../../hooks/useCall';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useMemberSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { staffChatCache, staffOutbox } from '../../services/chat/staffOutbox';
import { getMember, getMemberDepartmentIds } from '../../services/session/sessionStore';
import { UnloadedChatView } from './UnloadedChatView';

export function CallChatScreen() {
  const { t } = useTranslation();
  const { callId } = useRouteParams<'CallChat'>();
  const goBack = useGoBack();
  const language = useLanguage();
  const session = useMemberSession();
  const memberId = getMember(session).id;
  const isFocused = useIsFocused();
  const isOffline = useConnectionStatus() === 'lost';
  const liveCall = useCall(callId);
  const cachedChat = useCachedChat(staffChatCache, callId, liveCall);
  const call = liveCall.data ?? cachedChat?.call;
  useVisibleChat(callId, isFocused);

  if (!call) return <UnloadedChatView liveCall={liveCall} readerKind="staff" onBack={goBack} />;
  if (!canReadChat(call, getMemberDepartmentIds(session))) {
    return (
      <ScreenLayout title={call.roomLabel} subtitle={call.departmentName} onBack={goBack}>
        <EmptyState
          icon={Lock}
          tone="neutral"
          title={t('call.action.chat')}
          message={t('chatAccess.ended')}
        />
      </ScreenLayout>
    );
  }

  const languagePair = t('chat.languagePair', {
    patientLanguage: t(`languages.${call.patientLang}`),
    readerLanguage: t(`languages.${language}`),
  });
  return (
    <ChatView
      key={call.id}
      call={call}
      participant={{ kind: 'staff', id: memberId, outbox: staffOutbox, cache: staffChatCache }}
      title={call.roomLabel}
      subtitle={call.patientLang === language ? call.departmentName : languagePair}
      isOffline={isOffline}
      isVisible={isFocused}
      onBack={goBack}
    />
  );
}
