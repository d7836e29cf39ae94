import type { ReactNode } from 'react';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';

interface PendingChatViewProps {
  onBack: () => void;
  /** Replaces the loading indicator. */
  children?: ReactNode;
}

/** Stands in for the chat until its code and its call have loaded. */
export function PendingChatView({ onBack, children = <LoadingState /> }: PendingChatViewProps) {
  const { t } = useCoreTranslation();
  return (
    <ScreenLayout
      audience="patient"
      maxWidth="narrow"
      title={t('call.action.chat')}
      onBack={onBack}
    >
      {children}
    </ScreenLayout>
  );
}
