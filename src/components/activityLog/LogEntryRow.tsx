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

export function LogEntryRow({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isWide = useLayoutSize() === 'desktop';
  const isStacked = useIsStackedLayout();
  const { hospital, departments } = useMemberSession();
  const department = departments.find(({ id }) => id === entry.departmentId);
  const time = formatDate(entry.at, 'timeWithSeconds', language, hospital.timeZone);

  return (
    <View accessible style={styles.row}>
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
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs / 2 },
  wideBody: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  text: { gap: spacing.xs / 2 },
  wideText: { flex: 1 },
}));
