import { isSameDay } from 'date-fns/isSameDay';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useConnectionStatus, useLastUpdateTime } from '../../hooks/useConnection';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { getServerTime } from '../../services/serverClock';
import { useLayoutSize } from '../../theme';
import { Banner } from '../common/Banner';

/** Renders nothing unless the connection is lost or the open calls come from this device's storage. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPhone = useLayoutSize() === 'phone';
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
      size={isPhone ? 'medium' : 'large'}
      icon={isLost ? WifiOff : History}
      title={isLost ? t('connection.lost') : t('connection.restored')}
      message={updatedAt === null ? t('connection.noUpdate') : describeUpdate(updatedAt)}
    />
  );
}
