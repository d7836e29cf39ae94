import { compact, uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRightToLeft, type Language } from '../../../domain/languages';
import type { CallRecord } from '../../../domain/model/report';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useMemberSession } from '../../hooks/useSession';
import { formatDate } from '../../i18n/dateFormats';
import { formatWait, getRecordReasonLabel } from '../../i18n/reportFormats';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useAppTheme } from '../../theme';
import { getCallIcon } from '../calls/reasonIcons';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { PressableSurface } from '../common/PressableSurface';
import { useMirroredStyle } from '../common/useMirroredStyle';

function describeArrival(t: TFunction, record: CallRecord): string {
  if (record.arriveSeconds !== null) return formatWait(record.arriveSeconds);
  if (!record.isCancelled) return t('history.notMarked');
  return t('history.cancelledAfter', { time: formatWait(record.closeSeconds) });
}

function ArrivalPill({ record }: { record: CallRecord }) {
  const { t } = useTranslation();
  const label = describeArrival(t, record);
  if (record.isOverTarget) return <Pill tone="warning" icon={ClockAlert} label={label} />;
  return <Pill tone={record.arriveSeconds === null ? 'neutral' : 'success'} label={label} />;
}

interface CallRecordRowProps {
  record: CallRecord;
  /** A row of the longest waits gives its date, and names nobody, since that would rank staff. */
  list: 'history' | 'longestWaits';
  /** Set in a list of several departments. */
  namesDepartment: boolean;
}

function useRecordTexts({ record, list, namesDepartment }: CallRecordRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { hospital, departments } = useMemberSession();
  const isNamed = namesDepartment && departments.length > 1;
  const isHistory = list === 'history';
  const names = uniq(compact([record.acceptedByName, record.arrivedByName]));
  const texts = {
    time: formatDate(
      record.calledAt,
      isHistory ? 'time' : 'dateAndTime',
      language,
      hospital.timeZone,
    ),
    department: isNamed ? departments.find(({ id }) => id === record.departmentId)?.name : null,
    reason: getRecordReasonLabel(t, record),
    acceptance:
      record.acceptSeconds === null
        ? null
        : t('history.acceptedIn', { time: formatWait(record.acceptSeconds) }),
    names: isHistory ? names.join(', ') : null,
  };
  return {
    ...texts,
    accessibilityLabel: compact([
      record.roomLabel,
      ...Object.values(texts),
      `${t('history.arrive')}: ${describeArrival(t, record)}`,
      record.isOverTarget && t('reports.overTarget'),
    ]).join(', '),
    openTimeline: () => navigation.navigate('CallTimeline', { callId: record.callId }),
  };
}

/** Isolates each part, so that "204 B" keeps its order, and lists them in the language's direction. */
function joinParts(parts: (string | null | undefined)[], language: Language): string {
  const line = compact(parts)
    .map((part) => `\u2068${part}\u2069`)
    .join(' · ');
  return line && isRightToLeft(language) ? `\u200F${line}` : line;
}

export function CallRecordRow(props: CallRecordRowProps) {
  const { record } = props;
  const language = useLanguage();
  const texts = useRecordTexts(props);
  const { time, acceptance, department, names } = texts;
  const subtitleLines =
    props.list === 'history'
      ? [joinParts([time, acceptance], language), joinParts([department, names], language)]
      : [joinParts([time, department], language), joinParts([acceptance], language)];
  return (
    <ListRow
      icon={getCallIcon({ ...record, reasonKey: record.reasonKey ?? 'other' })}
      tone={record.type === 'emergency' ? 'emergency' : 'primary'}
      title={joinParts([record.roomLabel, texts.reason], language)}
      subtitle={compact(subtitleLines).join('\n')}
      trailing={<ArrivalPill record={record} />}
      showChevron={false}
      accessibilityLabel={texts.accessibilityLabel}
      onPress={texts.openTimeline}
    />
  );
}

const COLUMNS = ['called', 'bed', 'reason', 'accept', 'arrive', 'who'] as const;

/** Hidden from screen readers, because each row's label names its values. */
export function CallRecordHeadings() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.headings]}>
      {COLUMNS.map((column) => (
        <AppText key={column} variant="caption" tone="muted" style={styles[column]}>
          {t(`history.${column}`)}
        </AppText>
      ))}
      <View style={styles.chevron} />
    </View>
  );
}

/** The row in columns, for a computer. */
export function WideCallRecordRow(props: CallRecordRowProps) {
  const { record } = props;
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const mirroredStyle = useMirroredStyle();
  const texts = useRecordTexts(props);
  const tone = record.type === 'emergency' ? 'emergency' : 'default';
  return (
    <PressableSurface
      aria-label={texts.accessibilityLabel}
      onPress={texts.openTimeline}
      style={[styles.row, styles.record]}
    >
      <AppText variant="secondary" tabular style={styles.called}>
        {texts.time}
      </AppText>
      <View style={styles.bed}>
        <AppText variant="label">{record.roomLabel}</AppText>
        {texts.department ? (
          <AppText variant="secondary" tone="muted">
            {texts.department}
          </AppText>
        ) : null}
      </View>
      <AppText variant="secondary" tone={tone} style={styles.reason}>
        {texts.reason}
      </AppText>
      <AppText variant="secondary" tabular style={styles.accept}>
        {formatWait(record.acceptSeconds)}
      </AppText>
      <View style={styles.arrive}>
        <ArrivalPill record={record} />
      </View>
      <AppText variant="secondary" style={styles.who}>
        {texts.names}
      </AppText>
      <View style={[styles.chevron, mirroredStyle]}>
        <ChevronRight color={colors.muted} size={sizes.icon.sm} />
      </View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  headings: {
    paddingTop: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  record: { minHeight: sizes.touchTarget, borderRadius: radii.lg },
  called: { flex: 2 },
  bed: { flex: 3 },
  reason: { flex: 3 },
  accept: { flex: 3 },
  arrive: { flex: 4.5 },
  who: { flex: 4.5 },
  chevron: { width: sizes.icon.sm },
}));
