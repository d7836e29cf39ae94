import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildTimeline, type TimelineEntry } from '../../../domain/calls/timeline';
import type { Call } from '../../../domain/model/call';
import { useMemberSession, useOwnStaffId } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { getCallBadge } from './callBadge';

function describeEntry(t: TFunction, entry: TimelineEntry, ownStaffId: string | null): string {
  const { kind } = entry;
  const isOwn = ownStaffId !== null && entry.staffId === ownStaffId;
  if (isOwn && (kind === 'accepted' || kind === 'coming' || kind === 'arrived'))
    return t(`callDetail.ownEvent.${kind}`);
  return t(`callDetail.event.${kind}`, {
    name: entry.staffName ?? '',
    colleague: entry.colleagueName ?? '',
  });
}

export function CallTimeline({ call }: { call: Call }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { hospital } = useMemberSession();
  const ownStaffId = useOwnStaffId();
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
              {describeEntry(t, entry, ownStaffId)}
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
