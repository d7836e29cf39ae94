import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LogEntry } from '../../../domain/model/logEntry';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { describeLogChanges, describeLogEntry } from '../../i18n/logSentences';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useIsStackedLayout, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { getLogIcon } from './logIcons';

interface LogEntryRowProps {
  entry: LogEntry;
  /** The rows of one day form one card, under the day's heading. */
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function LogEntryRow({ entry, isFirstOfDay, isLastOfDay }: LogEntryRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isWide = useLayoutSize() === 'desktop';
  const isStacked = useIsStackedLayout();
  const department = useMemberSession().departments.find(({ id }) => id === entry.departmentId);
  const time = formatDate(entry.at, 'timeWithSeconds', language);

  return (
    <View>
      {isFirstOfDay && (
        <AppText role="heading" variant="secondaryStrong" tone="muted" style={styles.day}>
          {formatDate(entry.at, 'date', language)}
        </AppText>
      )}
      <View
        accessible
        style={[styles.row, isFirstOfDay ? styles.first : styles.next, isLastOfDay && styles.last]}
      >
        {!isStacked && <IconCircle {...getLogIcon(entry)} size="sm" />}
        <View style={[styles.body, isWide && styles.wideBody]}>
          <View style={[styles.text, isWide && styles.wideText]}>
            <AppText variant="label">{describeLogEntry(t, entry)}</AppText>
            {describeLogChanges(t, language, entry).map((line, index) => (
              <AppText key={index} variant="secondary">
                {line}
              </AppText>
            ))}
          </View>
          <AppText variant="secondary" tone="muted" tabular>
            {department ? `${department.name} · ${time}` : time}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  day: { paddingTop: spacing.md, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  first: { borderTopStartRadius: radii.lg, borderTopEndRadius: radii.lg },
  next: { borderTopWidth: sizes.border, borderTopColor: colors.background },
  last: { borderBottomStartRadius: radii.lg, borderBottomEndRadius: radii.lg },
  body: { flex: 1, gap: spacing.xs / 2 },
  wideBody: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { gap: spacing.xs / 2 },
  wideText: { flex: 1 },
}));
