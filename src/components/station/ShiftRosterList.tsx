import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterEntry } from '../../../domain/station/shiftRoster';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { useMemberSession } from '../../hooks/useSession';
import { getRoleName } from '../../i18n/labels';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';

const MAX_SHOWN_OFFLINE_MINUTES = 120;

function describeWorkload(t: TFunction, entry: RosterEntry): string[] {
  const { currentRoomLabel: room, acceptedRoomLabels } = entry;
  return [
    ...(room === null ? [] : [t('station.roster.inRoom', { room })]),
    ...(acceptedRoomLabels.length === 0
      ? []
      : [t('station.roster.holds', { rooms: acceptedRoomLabels.join(', ') })]),
  ];
}

function describeOutage(t: TFunction, lastSeen: Date | null, now: Date | null): string {
  const minutes = lastSeen && now ? differenceInMinutes(now, lastSeen) : Infinity;
  return minutes <= MAX_SHOWN_OFFLINE_MINUTES
    ? t('station.roster.offlineMinutes', { minutes })
    : t('station.roster.offline');
}

function RosterRow({ entry, confirmedAt }: { entry: RosterEntry; confirmedAt: Date | null }) {
  const { t } = useTranslation();
  const { roles } = useMemberSession();
  const { staff, isOnline } = entry;
  const role = roles.find(({ id }) => id === staff.roleIds[0]);
  const workload = describeWorkload(t, entry);
  const isAvailable = isOnline && workload.length === 0;
  const subtitleParts = [
    ...(role ? [getRoleName(t, role)] : []),
    ...(isAvailable ? [t('handOver.free')] : workload),
  ];

  const icon = isOnline ? (
    <Avatar name={staff.displayName} tone={isAvailable ? 'success' : 'primary'} />
  ) : (
    <IconCircle icon={WifiOff} tone="warning" size="sm" />
  );

  return (
    <View role="listitem" accessible>
      <IconRow icon={icon}>
        <AppText variant="bodyStrong">{staff.displayName}</AppText>
        <AppText variant="secondary" tone="muted">
          {subtitleParts.join(' · ')}
        </AppText>
        {!isOnline && (
          <AppText variant="secondaryStrong" tone="warning">
            {describeOutage(t, entry.lastSeen, confirmedAt)}
          </AppText>
        )}
      </IconRow>
    </View>
  );
}

export function ShiftRosterList({ roster }: { roster: ShiftRoster }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entries, hasFailed, confirmedAt } = roster;

  if (!entries?.length) {
    const pendingText = hasFailed ? t('station.roster.unavailable') : t('common.loading');
    return (
      <AppText variant="secondary" tone={entries === null && hasFailed ? 'warning' : 'muted'}>
        {entries === null ? pendingText : t('station.roster.empty')}
      </AppText>
    );
  }
  return (
    <View role="list" testID="shift-roster" style={styles.list}>
      {entries.map((entry) => (
        <RosterRow key={entry.staff.id} entry={entry} confirmedAt={confirmedAt} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { gap: spacing.lg },
}));
