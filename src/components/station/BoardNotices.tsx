import { partition } from 'es-toolkit';
import BellOff from 'lucide-react-native/icons/bell-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Board } from '../../hooks/station/useBoard';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { bedsideFaultStore } from '../../services/station/bedsideSupervision';
import { createThemedStyles, useAppTheme } from '../../theme';
import { BEDSIDE_FAULT_ICONS } from '../bedside/bedsideIcons';
import { useRefusedCallNotices, type CallNotice } from '../calls/RefusedCallBanners';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { BottomSheet } from '../common/BottomSheet';
import { PressableSurface } from '../common/PressableSurface';
import { useAnnouncement } from '../common/useAnnouncement';

/** One notice for each kind of fault, which lasts as long as the fault. */
function useBedsideNotices(): CallNotice[] {
  const { t } = useTranslation();
  const { faults, hasListenerFailed } = useStore(bedsideFaultStore);
  if (hasListenerFailed) {
    const title = t('bedside.state.unknown');
    const icon = BEDSIDE_FAULT_ICONS.offline;
    return [{ id: 'unknown', tone: 'warning', icon, title, message: t('errors.unreachable') }];
  }
  return (['offline', 'lowBattery'] as const).flatMap((state) => {
    const roomLabels = faults
      .filter((fault) => fault.state === state)
      .map((fault) => fault.roomLabel);
    if (roomLabels.length === 0) return [];
    const title = t(`bedside.state.${state}`);
    const icon = BEDSIDE_FAULT_ICONS[state];
    return { id: state, tone: 'warning', icon, title, message: roomLabels.join(', ') };
  });
}

/** Refused emergencies, which ring, then cancelled ones, refused regular calls and bedside faults. */
export function useBoardNotices(board: Board): CallNotice[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useMemberSession().hospital;
  const [refusedEmergencies, refusedCalls] = partition(
    useRefusedCallNotices(),
    ({ tone }) => tone === 'emergency',
  );
  const bedsideNotices = useBedsideNotices();
  const cancellations = board.cancelledCalls.map(
    ({ id, roomLabel, statusChangedAt }): CallNotice => ({
      id,
      tone: 'warning',
      icon: BellOff,
      title: t('station.emergencyCancelled', { room: roomLabel }),
      message: t('station.emergencyCancelledMessage', {
        time: formatDate(statusChangedAt, 'time', language, timeZone),
      }),
      action: { label: t('station.dismiss'), onPress: () => board.dismissCancelledCall(id) },
    }),
  );
  return [...refusedEmergencies, ...cancellations, ...refusedCalls, ...bedsideNotices];
}

interface NoticeButtonProps {
  firstNotice: CallNotice;
  noticeCount: number;
  onPress: () => void;
}

/** Takes one line however many notices there are, so that they cannot push calls off the screen. */
export function NoticeButton({ firstNotice, noticeCount, onPress }: NoticeButtonProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const { title, tone, filled } = firstNotice;
  const label =
    noticeCount > 1 ? `${t('station.notices.count', { count: noticeCount })} · ${title}` : title;
  const liveRegionProps = useAnnouncement(label, 'alert');
  const color = filled ? colors[tone].onFill : colors[tone].text;
  const backgroundColor = filled ? colors[tone].fill : colors[tone].tint;

  return (
    <PressableSurface aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.notice, { backgroundColor }]} {...liveRegionProps}>
        <TriangleAlert color={color} size={sizes.icon.xs} style={styles.icon} />
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </PressableSurface>
  );
}

export function NoticeSheet({ notices, onClose }: { notices: CallNotice[]; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('station.notices.title')} onClose={onClose}>
      {notices.map(({ id, ...bannerProps }) => (
        <Banner key={id} {...bannerProps} />
      ))}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing, radii, sizes }) => ({
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs, borderRadius: radii.xl },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.chipHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
