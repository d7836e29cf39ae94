import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LockScreenAlertView } from '../../src/components/alerts/LockScreenAlertView';
import { ReadinessBanner } from '../../src/components/alerts/ReadinessBanner';
import { ScreenLayout } from '../../src/components/common/ScreenLayout';
import { ReadinessSection } from '../../src/components/profile/ReadinessSection';
import { notificationSettingsStore } from '../../src/services/alerts/notificationSettings';
import { systemStore } from '../../src/services/alerts/systemIntegration';
import { HOME_LINK } from '../../src/services/notifications/notificationLink';
import { setStoreState } from '../support/stores';

const noop = () => undefined;

export function LockScreenPreview({ isBusy }: { isBusy: boolean }) {
  const { t } = useTranslation();
  const content = isBusy
    ? ({
        title: t('call.type.regular'),
        body: `Recovery room 12 · Bed B\n${t('alert.moreWaiting', { count: 3 })}`,
        sound: 'regular',
        link: HOME_LINK,
      } as const)
    : ({
        title: t('call.type.emergency'),
        body: '211 A',
        sound: 'emergency',
        link: HOME_LINK,
      } as const);
  const notice = isBusy ? { ...content, title: t('alert.newMessage'), body: '204 B' } : null;
  const labels = { accept: t('call.action.accept'), decline: t('call.action.cannotGo') };
  return (
    <LockScreenAlertView
      alert={{ content, labels, notice }}
      onRespond={async () => {}}
      onClose={noop}
    />
  );
}

interface ReadinessPreviewProps {
  isVolumeLow?: boolean;
  isBackgroundRunning?: boolean;
  hasOptionalPermissions?: boolean;
}

/** The banner of My calls and the section of Profile, with the checks of an Android phone. */
export function ReadinessPreview({
  isVolumeLow = false,
  isBackgroundRunning = true,
  hasOptionalPermissions = true,
}: ReadinessPreviewProps) {
  const { t } = useTranslation();
  useLayoutEffect(() => {
    setStoreState(systemStore, { isVolumeLow, isBackgroundRunning });
    setStoreState(notificationSettingsStore, {
      settings: {
        permission: 'granted',
        blockedSound: null,
        isBatteryOptimized: false,
        isFullScreenAllowed: hasOptionalPermissions,
        isDoNotDisturbBypassed: hasOptionalPermissions,
      },
    });
  }, [isVolumeLow, isBackgroundRunning, hasOptionalPermissions]);

  return (
    <ScreenLayout title={t('common.appName')} maxWidth="medium" onBack={noop}>
      <ReadinessBanner />
      <ReadinessSection />
    </ScreenLayout>
  );
}
