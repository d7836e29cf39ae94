import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentChatWarning } from '../../components/chat/UnsentChatWarning';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ErrorState } from '../../components/common/ErrorState';
import { FeatureHero } from '../../components/common/FeatureHero';
import { LoadingState } from '../../components/common/LoadingState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { useGoBack, useRouteParams } from '../../hooks/navigation/useAppNavigation';
import { useRequestResult } from '../../hooks/useAsyncState';
import { describeError } from '../../i18n/labels';
import { enterBedsideMode } from '../../services/bedside/bedsideMode';
import { createPatientGateway } from '../../services/patient/patientGateway';

const FEATURES = [
  { key: 'staysOn', icon: MoonStar },
  { key: 'supervised', icon: ShieldCheck },
  { key: 'erases', icon: Eraser },
  { key: 'signsOut', icon: LogOut },
] as const;

export function BedsideSetupScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { roomCode } = useRouteParams<'BedsideSetup'>();
  const room = useRequestResult(roomCode, () => createPatientGateway(roomCode).getRoom());
  const [submitError, setSubmitError] = useState<unknown>(null);

  async function bindDevice() {
    setSubmitError(null);
    await enterBedsideMode(roomCode).catch(setSubmitError);
  }

  const footer = room.status === 'ready' && (
    <>
      {submitError !== null && <Banner tone="emergency" message={describeError(t, submitError)} />}
      <Button size="large" label={t('bedside.setup.submit')} onPress={bindDevice} />
    </>
  );

  return (
    <ScreenLayout
      maxWidth="narrow"
      title={t('bedside.setup.title')}
      onBack={goBack}
      footer={footer}
    >
      {room.status === 'loading' && <LoadingState />}
      {room.status === 'error' && (
        <ErrorState message={describeError(t, room.error)} onRetry={room.retry} />
      )}
      {room.status === 'ready' && (
        <>
          <FeatureHero
            title={t('bedside.setup.heading', { room: room.data.roomLabel })}
            features={FEATURES.map(({ key, icon }) => ({ icon, label: t(`bedside.setup.${key}`) }))}
          />
          <Banner tone="primary" icon={PlugZap} message={t('bedside.setup.pin')} />
          <UnsentChatWarning />
          <AppText variant="secondary" tone="muted">
            {t('bedside.setup.replaces')}
          </AppText>
        </>
      )}
    </ScreenLayout>
  );
}
