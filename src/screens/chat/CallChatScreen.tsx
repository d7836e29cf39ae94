import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChatView } from '../../components/chat/ChatView';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useVisibleChat } from '../../hooks/useAlertEffects';
import { useCall } from '../../hooks/useCall';
import { useConnectionStatus } from '../../hooks/useConnection';
import { useMemberSession } from '../../hooks/useSession';
import { describeError } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { staffOutbox } from '../../services/chat/staffOutbox';
import { getMember } from '../../services/session/sessionStore';

export function CallChatScreen() {
  const { t } = useTranslation();
  const { callId } = useRouteParams<'CallChat'>();
  const goBack = useGoBack();
  const language = useLanguage();
  const memberId = getMember(useMemberSession()).id;
  const isFocused = useIsFocused();
  const isOffline = useConnectionStatus() === 'lost';
  const liveCall = useCall(callId);
  const call = liveCall.data;
  useVisibleChat(callId, isFocused);

  if (!call) {
    return (
      <ScreenLayout title={t('call.action.chat')} onBack={goBack}>
        {liveCall.status === 'loading' && <LoadingState />}
        {liveCall.status === 'ready' && <ErrorState message={t('errors.not_found')} />}
        {liveCall.status === 'error' && (
          <ErrorState message={describeError(t, liveCall.error)} onRetry={liveCall.retry} />
        )}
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
      participant={{ kind: 'staff', id: memberId, outbox: staffOutbox }}
      title={call.roomLabel}
      subtitle={call.patientLang === language ? call.departmentName : languagePair}
      isOffline={isOffline}
      isVisible={isFocused}
      onBack={goBack}
    />
  );
}
