import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useTranslation } from 'react-i18next';

import type { SenderKind } from '../../../domain/model/message';
import { READER_SIZES } from '../../components/chat/chatAppearance';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import type { LiveData } from '../../hooks/useLiveData';
import { describeError } from '../../i18n/labels';

interface UnloadedChatViewProps {
  liveCall: LiveData<unknown>;
  readerKind: SenderKind;
  onBack: () => void;
}

/** The chat of a call that is loading, failed to load or no longer exists. */
export function UnloadedChatView({ liveCall, readerKind, onBack }: UnloadedChatViewProps) {
  const { t } = useTranslation();
  const size = READER_SIZES[readerKind].control;
  return (
    <ScreenLayout audience={readerKind} title={t('call.action.chat')} onBack={onBack}>
      {liveCall.status === 'loading' && <LoadingState />}
      {liveCall.status === 'ready' && (
        <EmptyState icon={PhoneOff} tone="neutral" title={t('callDetail.notFound')} />
      )}
      {liveCall.status === 'error' && (
        <ErrorState
          size={size}
          message={describeError(t, liveCall.error)}
          onRetry={liveCall.retry}
        />
      )}
    </ScreenLayout>
  );
}
