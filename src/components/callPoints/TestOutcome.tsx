import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useCall } from '../../hooks/useCall';
import { changeCallStatus } from '../../services/calls/callActions';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { Banner } from '../common/Banner';
import { LoadFailureBanner } from '../common/LoadFailureBanner';

/** Follows a test call from its start to its result. */
export function TestOutcome({ callId }: { callId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, data: call, retry } = useCall(callId);

  if (status === 'error') return <LoadFailureBanner onRetry={retry} />;
  if (call?.status === 'resolved') {
    return (
      <Banner
        tone="success"
        size="large"
        message={t('callPoints.passed')}
        action={{ label: t('atBed.scan'), onPress: () => navigation.replace('ScanCode') }}
      />
    );
  }
  if (call?.status === 'cancelled')
    return <Banner tone="warning" message={t('callPoints.failed')} />;
  return (
    <Banner
      tone="primary"
      icon={ClipboardCheck}
      message={t('callPoints.running')}
      action={
        call
          ? {
              label: t('callPoints.stop'),
              onPress: () => runWithErrorToast(() => changeCallStatus(call, 'cancelled')),
            }
          : undefined
      }
    />
  );
}
