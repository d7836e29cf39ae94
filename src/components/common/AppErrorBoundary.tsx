import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './ErrorState';
import { ScreenLayout } from './ScreenLayout';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    // The launch screen detects a failed start by this id.
    <ScreenLayout maxWidth="narrow" testID="crash-screen">
      <ErrorState
        title={t('components.crash.title')}
        message={t('components.crash.message')}
        onRetry={resetErrorBoundary}
      />
    </ScreenLayout>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}
