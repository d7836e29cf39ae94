import { compact, sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Staff } from '../../../domain/model/staff';
import { isNurse } from '../../../domain/shifts/gaps';
import type { WeekCell } from '../../../domain/shifts/weekView';
import { useMemberSession } from '../../hooks/useSession';
import { useStaffNames } from '../../hooks/useStaffNames';
import { formatDay } from '../../i18n/dateFormats';
import { getRoleName } from '../../i18n/labels';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Pill } from '../common/Pill';
import { formatTimeRange } from './scheduleLabels';
import { ShiftIcon } from './ShiftIcon';

interface ShiftCellProps {
  cell: WeekCell;
  members: Staff[];
  /** In the list a cell shows its own times; in the grid its row does. */
  layout: 'grid' | 'list';
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Changes come first, then nurses, then everyone else with their role. */
function useCellLines({ staffIds, addedStaffIds, removedStaffIds }: WeekCell, members: Staff[]) {
  const { t } = useTranslation();
  const { roles } = useMemberSession();
  const getName = useStaffNames(members);
  const lines = members
    .filter(({ id }) => staffIds.includes(id) || removedStaffIds.includes(id))
    .map((member) => {
      const role = isNurse(member) ? undefined : roles.find(({ id }) => id === member.roleIds[0]);
      return {
        id: member.id,
        text: compact([getName(member), role && getRoleName(t, role)]).join(' · '),
        isRemoved: removedStaffIds.includes(member.id),
        isAdded: addedStaffIds.includes(member.id),
        isNurse: isNurse(member),
      };
    });
  return sortBy(lines, [
    (line) => !line.isRemoved,
    (line) => !line.isAdded,
    (line) => !line.isNurse,
  ]);
}

export function ShiftCell({ cell, members, layout, onPress, style }: ShiftCellProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const lines = useCellLines(cell, members);
  const isException = lines.some(({ isAdded, isRemoved }) => isAdded || isRemoved);
  const isList = layout === 'list';
  const isEmpty = lines.length === 0 && !cell.hasGap;
  const accessibilityLabel = compact([
    formatDay(cell.day, 'longWeekdayAndDate', language),
    formatTimeRange(cell),
    ...lines.filter(({ isRemoved }) => !isRemoved).map(({ text }) => text),
    isException && t('schedule.thisDate'),
    cell.hasGap && t('schedule.noNurse'),
    isEmpty && t('schedule.add'),
  ]).join(', ');

  return (
    <Card
      padded={false}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.cell, isList && styles.listCell, cell.hasGap && styles.gap, style]}
    >
      {isList && (
        <View style={styles.times}>
          <ShiftIcon times={cell} />
          <AppText variant="label" tabular>
            {formatTimeRange(cell)}
          </AppText>
        </View>
      )}
      <View style={[styles.names, isList && styles.listNames, isEmpty && styles.empty]}>
        {lines.map((line) => (
          <AppText
            key={line.id}
            variant={line.isAdded ? 'secondaryStrong' : 'secondary'}
            tone={line.isRemoved || !line.isNurse ? 'muted' : 'default'}
            style={line.isRemoved && styles.removed}
          >
            {line.text}
          </AppText>
        ))}
        {cell.hasGap && (
          <AppText variant="secondaryStrong" tone="warning">
            {t('schedule.noNurse')}
          </AppText>
        )}
        {isException && <Pill tone="primary" label={t('schedule.thisDate')} style={styles.pill} />}
        {isEmpty && <Plus size={sizes.icon.sm} color={colors.muted} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, sizes }) => ({
  cell: { minHeight: sizes.touchTarget, padding: spacing.sm, borderRadius: radii.md },
  listCell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
  },
  gap: { backgroundColor: colors.warning.tint },
  times: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { flexGrow: 1, gap: spacing.xs },
  listNames: { flexBasis: sizes.touchTarget * 3 },
  empty: { alignItems: 'center', justifyContent: 'center' },
  removed: { textDecorationLine: 'line-through' },
  pill: { alignSelf: 'flex-start' },
}));
