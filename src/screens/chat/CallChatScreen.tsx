import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../domain/errors';
import { CallAccessEnded } from '../../components/calls/CallAccessEnded';
import { ChatView } from '../../components/chat/ChatView';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCachedChat } from '../../hooks/chat/useCachedChat';
import { useVisibleChat } from '../../hooks/useAlertEffects';
import { useCall } from '../../hooks/useCall';
import { useCallDepartmentName } from '../../hooks/useCallDepartmentName';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useMemberSession } from '../../hooks/useSession';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { staffChatCache, staffOutbox } from '../../services/chat/staffOutbox';
import { getMember } from '../../services/session/sessionStore';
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
  const departmentName = useCallDepartmentName(call);
  useVisibleChat(callId, isFocused);

  if (!call) {
    if (liveCall.status !== 'error' || !hasErrorCode(liveCall.error, 'forbidden')) {
      return <UnloadedChatView liveCall={liveCall} readerKind="staff" onBack={goBack} />;
    }
    return (
      <ScreenLayout title={t('call.action.chat')} onBack={goBack}>
        <CallAccessEnded />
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
      subtitle={call.patientLang === language ? departmentName : languagePair}
      isOffline={isOffline}
      isVisible={isFocused}
      onBack={goBack}
    />
  );
}
