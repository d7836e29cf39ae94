import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { dismissRefusedCall } from '../../services/calls/refusedCalls';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { Banner } from '../common/Banner';

/** The rest appear as these are dismissed, so that the notices cannot crowd out the open calls. */
const MAX_BANNER_COUNT = 3;

export type CallNotice = ComponentProps<typeof Banner> & { id: string; title: string };

/** The requests that a room's call limit refused. Each stays until someone dismisses it. */
export function useRefusedCallNotices(): CallNotice[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hospital } = useMemberSession();
  const { refusedCalls } = useOpenCalls();

  return refusedCalls.map((refusedCall) => {
    const { id, type, roomLabel, reasonKey, refusedAt } = refusedCall;
    const title = t(`station.refused.${type}`, { room: roomLabel });
    const time = formatDate(refusedAt, 'time', language, hospital.timeZone);
    return {
      id,
      tone: type === 'emergency' ? 'emergency' : 'warning',
      filled: type === 'emergency',
      icon: PhoneMissed,
      title: reasonKey ? `${title} · ${t(`call.reason.${reasonKey}`)}` : title,
      message: t('station.refused.message', { time }),
      action: {
        label: t('alert.willCheck'),
        onPress: () => runWithErrorToast(() => dismissRefusedCall(refusedCall)),
      },
    };
  });
}

export function RefusedCallBanners() {
  return useRefusedCallNotices()
    .slice(0, MAX_BANNER_COUNT)
    .map(({ id, ...bannerProps }) => <Banner key={id} {...bannerProps} />);
}
