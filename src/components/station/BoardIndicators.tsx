import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { useServerTime } from '../../hooks/useServerTime';
import { useServiceHealth } from '../../hooks/useServiceHealth';
import { formatDate, formatDuration } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { ringingStore } from '../../services/alerts/ringing';
import { audioStore } from '../../services/audio/audioStore';
import { playSoundOnce, prepareSounds } from '../../services/audio/ringer';
import { boardStore, endSnooze, startSnooze } from '../../services/station/boardStore';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Pill } from '../common/Pill';

const CONNECTION_STYLES = {
  connected: { tone: 'success', icon: Wifi },
  connecting: { tone: 'neutral', icon: Wifi },
  degraded: { tone: 'emergency', icon: TriangleAlert },
  lost: { tone: 'emergency', icon: WifiOff },
} as const;

export function ConnectionPill({ board }: { board: Board }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const health = useServiceHealth();

  function getStatus(): keyof typeof CONNECTION_STYLES {
    if (health.faults.includes('connection')) return 'lost';
    if (health.status === 'failing' || board.loadStatus === 'error') return 'degraded';
    return health.status === 'working' && board.loadStatus === 'live' ? 'connected' : 'connecting';
  }

  const status = getStatus();
  return (
    <Pill
      size="large"
      {...CONNECTION_STYLES[status]}
      label={t(`connection.status.${status}`)}
      style={styles.pill}
    />
  );
}

function SnoozedChip({ endsAt }: { endsAt: Date }) {
  const { t } = useTranslation();
  const time = useServerTime((now) =>
    formatDuration(Math.max(0, differenceInSeconds(endsAt, now))),
  );
  return (
    <Chip
      icon={VolumeX}
      label={t('station.sound.snoozed', { time })}
      accessibilityLabel={t('station.sound.resume')}
      onPress={endSnooze}
    />
  );
}

function playTestSound(): void {
  prepareSounds();
  playSoundOnce('notice');
}

/** Offers the one thing that can be done with the sound now: unblock, snooze, resume or test. */
export function SoundChip() {
  const { t } = useTranslation();
  const isBlocked = useStore(audioStore, (state) => state.isBlocked);
  const { availableSnooze, isSnoozed } = useStore(ringingStore);
  const { snooze } = useStore(boardStore);
  if (isBlocked)
    return <Chip icon={VolumeX} label={t('station.sound.off')} onPress={playTestSound} />;
  if (availableSnooze) {
    return (
      <Chip
        icon={AlarmClockOff}
        label={t('station.sound.snooze', { minutes: availableSnooze.minutes })}
        onPress={() => startSnooze(availableSnooze)}
      />
    );
  }
  if (isSnoozed && snooze) return <SnoozedChip endsAt={snooze.endsAt} />;
  return (
    <Chip
      icon={Volume2}
      label={t('station.sound.on')}
      accessibilityLabel={t('station.sound.test')}
      onPress={playTestSound}
    />
  );
}

/** Stands in for the roster panel where there is no room for it. */
export function RosterChip({ roster, onPress }: { roster: ShiftRoster; onPress: () => void }) {
  const { t } = useTranslation();
  const totalCount = roster.entries?.length;
  const offlineCount = roster.entries?.filter(({ isOnline }) => !isOnline).length ?? 0;

  function getDescription(): string {
    if (totalCount === undefined) return t('station.roster.title');
    return offlineCount > 0
      ? t('station.roster.summaryWithOffline', { total: totalCount, offline: offlineCount })
      : t('station.roster.summary', { total: totalCount });
  }

  return (
    <Chip
      icon={Users}
      trailingIcon={offlineCount > 0 ? WifiOff : undefined}
      label={totalCount === undefined ? t('station.roster.title') : String(totalCount)}
      accessibilityLabel={getDescription()}
      onPress={onPress}
    />
  );
}

export function BoardClock() {
  const language = useLanguage();
  const styles = useStyles();
  const minuteMs = useServerTime((now) => new Date(now).setSeconds(0, 0));
  return (
    <AppText role="timer" variant="title" tabular style={styles.clock}>
      {formatDate(new Date(minuteMs), 'time', language)}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  pill: { alignSelf: 'center', marginVertical: spacing.xs },
  clock: { marginHorizontal: spacing.md },
}));
