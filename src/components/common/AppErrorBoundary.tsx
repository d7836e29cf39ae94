import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useCoreTranslation } from '../../i18n/useCoreTranslation';
import { ErrorState } from './ErrorState';
import { ScreenLayout } from './ScreenLayout';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useCoreTranslation();
  return (
    <ScreenLayout maxWidth="narrow">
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
