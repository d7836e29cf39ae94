import { isSameDay } from 'date-fns/isSameDay';
import BellOff from 'lucide-react-native/icons/bell-off';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import QrCode from 'lucide-react-native/icons/qr-code';
import TimerOff from 'lucide-react-native/icons/timer-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus, useLastUpdateTime } from '../../hooks/useConnection';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { getServerTime } from '../../services/serverClock';
import { useLayoutSize } from '../../theme';
import { Banner } from '../common/Banner';

const FAULT_STYLES = {
  callFunction: { icon: BellOff, tone: 'emergency', filled: true },
  auth: { icon: KeyRound, tone: 'emergency', filled: true },
  site: { icon: QrCode, tone: 'emergency', filled: true },
  escalation: { icon: TimerOff, tone: 'emergency' },
  hospitalData: { icon: FileExclamationPoint, tone: 'warning' },
} as const;

/** Renders nothing unless the connection is lost or the open calls come from this device's storage. */
function StaleDataBanner({ size }: { size: 'medium' | 'large' }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLost = useConnectionStatus() === 'lost';
  const isRestored = useOpenCalls().status === 'restored';
  const updatedAt = useLastUpdateTime();
  if (!isLost && !isRestored) return null;

  function describeUpdate(date: Date): string {
    const format = isSameDay(date, getServerTime()) ? 'timeWithSeconds' : 'dateAndTime';
    return t('connection.lastUpdate', { time: formatDate(date, format, language) });
  }

  return (
    <Banner
      tone={isLost ? 'emergency' : 'warning'}
      filled={isLost}
      size={size}
      icon={isLost ? WifiOff : History}
      title={isLost ? t('connection.lost') : t('connection.restored')}
      message={updatedAt === null ? t('connection.noUpdate') : describeUpdate(updatedAt)}
    />
  );
}

/** Names each failing service. Blocked sound has a button of its own. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const size = useLayoutSize() === 'phone' ? 'medium' : 'large';
  const { faults } = useServiceHealth();
  return (
    <>
      <StaleDataBanner size={size} />
      {faults
        .filter((fault) => fault !== 'connection' && fault !== 'sound')
        .map((fault) => (
          <Banner
            key={fault}
            {...FAULT_STYLES[fault]}
            size={size}
            title={t(`outage.${fault}.title`)}
            message={t(`outage.${fault}.message`)}
          />
        ))}
    </>
  );
}
