import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LogEntry } from '../../../domain/model/logEntry';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { describeLogChanges, describeLogEntry } from '../../i18n/logSentences';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useIsStackedLayout, useLayoutSize } from '../../theme';
import { AppText } from '../common/AppText';
import { IconCircle } from '../common/IconCircle';
import { OptionalPressable } from '../common/OptionalPressable';
import { getLogIcon } from './logIcons';

/** A refused call has no document: its entry's target is the room. */
function isCallEntry({ action }: LogEntry): boolean {
  return action.startsWith('call_') && action !== 'call_refused';
}

export function LogEntryRow({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isWide = useLayoutSize() === 'desktop';
  const isStacked = useIsStackedLayout();
  const { hospital, departments } = useMemberSession();
  const department = departments.find(({ id }) => id === entry.departmentId);
  const time = formatDate(entry.at, 'timeWithSeconds', language, hospital.timeZone);
  const openCall = () => navigation.navigate('CallTimeline', { callId: entry.targetId });

  return (
    <OptionalPressable
      accessible
      style={styles.row}
      onPress={isCallEntry(entry) ? openCall : undefined}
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
          {department && departments.length > 1 ? `${department.name} · ${time}` : time}
        </AppText>
      </View>
    </OptionalPressable>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
  },
  body: { flex: 1, gap: spacing.xs / 2 },
  wideBody: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm + spacing.xs / 2 },
  text: { gap: spacing.xs / 2 },
  wideText: { flex: 1 },
}));
