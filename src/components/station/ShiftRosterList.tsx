import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { compact, isEqual } from 'es-toolkit';
import type { TFunction } from 'i18next';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listAssignedRoomIds } from '../../../domain/careTeams/assignments';
import { isOnBreak } from '../../../domain/careTeams/breaks';
import { isParticipant } from '../../../domain/help/helpState';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import type { Staff } from '../../../domain/model/staff';
import { isOnShiftIn } from '../../../domain/shifts/shiftStatus';
import type { RosterEntry } from '../../../domain/station/shiftRoster';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { useManagedDepartments } from '../../hooks/useManagedDepartments';
import { useOpenCalls } from '../../hooks/useOpenCalls';
import { useServerTime } from '../../hooks/useServerTime';
import { useMemberSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { formatDate } from '../../i18n/dateFormats';
import { getRoleName } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useIsStackedLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { IconCircle } from '../common/IconCircle';
import { IconRow } from '../common/IconRow';
import { OptionalPressable } from '../common/OptionalPressable';

const MAX_SHOWN_OFFLINE_MINUTES = 120;

/** Without the heartbeat's time, which changes every few seconds. */
type RowEntry = Omit<RosterEntry, 'lastSeen'>;

function describeWorkload(t: TFunction, entry: RowEntry, helpRequests: HelpRequest[]): string[] {
  const { staff, currentRoomLabel: room, acceptedRoomLabels } = entry;
  const helpRequest = helpRequests.find((request) => isParticipant(request, staff.id));
  return compact([
    helpRequest &&
      t('station.roster.helping', { room: helpRequest.roomLabel || helpRequest.departmentName }),
    room !== null && t('station.roster.inRoom', { room }),
    acceptedRoomLabels.length > 0 &&
      t('station.roster.holds', { rooms: acceptedRoomLabels.join(', ') }),
  ]);
}

function describeOutage(t: TFunction, lastSeen: Date | null, now: Date | null): string {
  const minutes = lastSeen && now ? differenceInMinutes(now, lastSeen) : Infinity;
  return minutes <= MAX_SHOWN_OFFLINE_MINUTES
    ? t('station.roster.offlineMinutes', { minutes })
    : t('station.roster.offline');
}

interface RosterRowProps {
  entry: RowEntry;
  name: string;
  /** Null while the person is online. */
  outageText: string | null;
  onEndShift: ((staff: Staff) => void) | undefined;
}

/** Compares its props by value, because each colleague's heartbeat rebuilds every entry. */
const RosterRow = memo(function RosterRow({ entry, name, outageText, onEndShift }: RosterRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { roles, hospital } = useMemberSession();
  const { helpRequests } = useOpenCalls();
  const { staff, isOnline } = entry;
  const breakEndsAt = useServerTime((now) => isOnBreak(staff, now)) ? staff.breakEndsAt : null;
  const role = roles.find(({ id }) => id === staff.roleIds[0]);
  const workload = describeWorkload(t, entry, helpRequests);
  const isFree = isOnline && breakEndsAt === null && workload.length === 0;
  const bedCount = staff.departmentIds.flatMap((id) => listAssignedRoomIds(staff, id)).length;
  const subtitle = compact([
    role && role.builtIn !== 'nurse' && getRoleName(t, role),
    breakEndsAt &&
      t('station.roster.onBreak', {
        time: formatDate(breakEndsAt, 'time', language, hospital.timeZone),
      }),
    ...(isFree ? [t('handOver.free')] : workload),
    bedCount > 0 && t('assignBeds.bedCount', { count: bedCount }),
  ]).join(' · ');

  const busyTone = breakEndsAt ? 'warning' : 'success';
  const icon = isOnline ? (
    <Avatar name={staff.displayName} tone={isFree ? 'primary' : busyTone} />
  ) : (
    <IconCircle icon={WifiOff} tone="warning" size="sm" />
  );

  return (
    <View role="listitem">
      <OptionalPressable
        accessible
        accessibilityHint={onEndShift && t('endShift.action')}
        onPress={onEndShift && (() => onEndShift(staff))}
        style={styles.row}
      >
        <IconRow icon={icon}>
          <AppText variant="label">{name}</AppText>
          {subtitle !== '' && (
            <AppText variant="secondary" tone="muted">
              {subtitle.charAt(0).toLocaleUpperCase(language) + subtitle.slice(1)}
            </AppText>
          )}
          {outageText !== null && (
            <AppText variant="secondaryStrong" tone="warning">
              {outageText}
            </AppText>
          )}
        </IconRow>
      </OptionalPressable>
    </View>
  );
}, isEqual);

export interface ShiftRosterListProps {
  roster: ShiftRoster;
  onEndShift: (staff: Staff) => void;
}

export function ShiftRosterList({ roster, onEndShift }: ShiftRosterListProps) {
  const session = useMemberSession();
  const managedDepartments = useManagedDepartments();
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const { entries, hasFailed, confirmedAt } = roster;
  const getName = useStaffNames(roster.colleagues ?? []);

  // A shared post learns who is acting only from the PIN prompt.
  const canEndShift = (staff: Staff) =>
    session.status === 'sharedPost' || managedDepartments.some(({ id }) => isOnShiftIn(staff, id));

  if (!entries?.length) {
    const pendingText = hasFailed ? t('station.roster.unavailable') : t('common.loading');
    return (
      <AppText variant="secondary" tone={entries === null && hasFailed ? 'warning' : 'muted'}>
        {entries === null ? pendingText : t('station.roster.empty')}
      </AppText>
    );
  }
  return (
    <View role="list" testID="shift-roster" style={isStacked ? styles.stackedList : styles.list}>
      {entries.map(({ lastSeen, ...entry }) => (
        <RosterRow
          key={entry.staff.id}
          entry={entry}
          name={getName(entry.staff)}
          outageText={entry.isOnline ? null : describeOutage(t, lastSeen, confirmedAt)}
          onEndShift={canEndShift(entry.staff) ? onEndShift : undefined}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes, radii }) => ({
  list: { gap: spacing.xs },
  stackedList: { gap: spacing.xl },
  row: { justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radii.sm },
}));
