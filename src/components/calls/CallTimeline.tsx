import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildTimeline, type TimelineEntry } from '../../../domain/calls/timeline';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useMemberSession, useOwnStaffId } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { buildActiveStaffQuery, buildColleagueQuery } from '../../services/staff/staff';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { getCallBadge } from './callBadge';

const MAX_RECIPIENT_NAME_COUNT = 4;

interface Reader {
  ownStaffId: string | null;
  /** Other recipients are only counted. */
  colleagues: Staff[];
  maxNameCount: number;
}

function describeRecipients(t: TFunction, entry: TimelineEntry, reader: Reader): string | null {
  const { recipientIds = [], recipientCount = 0 } = entry;
  const colleagueNames = reader.colleagues
    .filter(({ id }) => id !== reader.ownStaffId && recipientIds.includes(id))
    .map(({ displayName }) => displayName);
  const isRecipient = recipientIds.some((id) => id === reader.ownStaffId);
  const names = [...(isRecipient ? [t('callDetail.you')] : []), ...colleagueNames].slice(
    0,
    reader.maxNameCount,
  );
  if (names.length === 0) return null;
  const otherCount = recipientCount - names.length;
  const remainder = otherCount > 0 ? ` +${otherCount}` : '';
  return t('callDetail.recipients', { names: `${names.join(', ')}${remainder}` });
}

function describeEntry(t: TFunction, entry: TimelineEntry, reader: Reader): string {
  const { kind } = entry;
  const isOwn = reader.ownStaffId !== null && entry.staffId === reader.ownStaffId;
  if (
    isOwn &&
    (kind === 'accepted' || kind === 'coming' || kind === 'arrived' || kind === 'declined')
  )
    return t(`callDetail.ownEvent.${kind}`);
  const label = t(`callDetail.event.${kind}`, {
    name: entry.staffName ?? '',
    colleague: entry.colleagueName ?? '',
  });
  const recipients = describeRecipients(t, entry, reader);
  if (recipients === null) return label;
  return kind === 'alerted' ? recipients : `${label} · ${recipients}`;
}

interface CallTimelineProps {
  call: Call;
  /** Otherwise a step names only a few, all from the call's department. */
  namesEveryRecipient?: boolean;
}

export function CallTimeline({ call, namesEveryRecipient = false }: CallTimelineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { hospital } = useMemberSession();
  const ownStaffId = useOwnStaffId();
  const colleagues = useLiveQuery(
    namesEveryRecipient
      ? buildActiveStaffQuery(hospital.id)
      : buildColleagueQuery(hospital.id, [call.departmentId]),
  );
  const reader = {
    ownStaffId,
    colleagues: colleagues.data ?? [],
    maxNameCount: namesEveryRecipient ? Infinity : MAX_RECIPIENT_NAME_COUNT,
  };
  const badge = getCallBadge(t, call, ownStaffId) ?? {
    label: t('callDetail.waiting'),
    tone: 'warning' as const,
  };

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t('callDetail.timeline')}
        </AppText>
        <Pill {...badge} />
      </View>
      <View role="list" style={styles.card}>
        {buildTimeline(call).map((entry, index) => (
          <View key={index} role="listitem" style={styles.entry}>
            <AppText variant="secondary" tone="muted" tabular>
              {formatDate(entry.at, 'timeWithSeconds', language, hospital.timeZone)}
            </AppText>
            <AppText variant="secondary" style={styles.description}>
              {describeEntry(t, entry, reader)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, sizes }) => ({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  entry: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.contentWidth.narrow / 3 },
}));
