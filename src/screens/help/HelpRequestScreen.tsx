import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { HelpRequestView } from '../../components/help/HelpRequestView';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useHelpRequest } from '../../hooks/useHelpActions';
import { describeError } from '../../i18n/labels';

export function HelpRequestScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const request = useHelpRequest(useRouteParams<'HelpRequest'>().helpRequestId);

  if (request.data) return <HelpRequestView request={request.data} onBack={goBack} />;
  return (
    <ScreenLayout title={t('tabs.Help')} onBack={goBack}>
      {request.status === 'loading' && <LoadingState />}
      {request.status === 'error' && (
        <ErrorState message={describeError(t, request.error)} onRetry={request.retry} />
      )}
      {request.status === 'ready' && (
        <EmptyState icon={Megaphone} title={t('errors.help_closed')} />
      )}
    </ScreenLayout>
  );
}
