import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';

interface PendingChatViewProps {
  onBack: () => void;
  /** Replaces the loading indicator. */
  children?: ReactNode;
}

/** Placeholder for the chat until its code has loaded. */
export function PendingChatView({ onBack, children = <LoadingState /> }: PendingChatViewProps) {
  const { t } = useTranslation();
  return (
    <ScreenLayout audience="patient" title={t('call.action.chat')} onBack={onBack}>
      {children}
    </ScreenLayout>
  );
}
