import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { STATUS_FILTERS } from '../../../domain/station/boardFilters';
import type { Board } from '../../hooks/station/useBoard';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { ChipScroller } from '../common/ChipScroller';

interface BoardFilterBarProps {
  board: Board;
  onOpenDepartments: () => void;
}

/** One row that scrolls sideways, so that a narrow window keeps its height for the cards. */
export function BoardFilterBar({ board, onOpenDepartments }: BoardFilterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const { filters, saveFilters, countsByStatus } = board;
  // Until the calls have loaded, a zero would claim that there are none.
  const formatCount = (count: number) => (count === 0 && board.loadStatus !== 'live' ? '–' : count);
  const chips = (
    <View style={styles.chips}>
      <ChipGroup
        accessibilityLabel={t('station.statusFilter')}
        options={STATUS_FILTERS.map((value) => ({
          value,
          label: t(`station.filter.${value}`, { total: formatCount(countsByStatus[value]) }),
        }))}
        value={filters.status}
        onChange={(status) => saveFilters({ ...filters, status })}
      />
      {board.departments.length > 1 && (
        <Chip
          label={t('station.departmentFilter', { total: board.selectedDepartments.length })}
          trailingIcon={ChevronDown}
          onPress={onOpenDepartments}
        />
      )}
    </View>
  );
  return isPhone ? (
    <View style={styles.phoneBar}>
      <ChipScroller>{chips}</ChipScroller>
    </View>
  ) : (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bar}>
      {chips}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { flexGrow: 0, maxWidth: '100%' },
  phoneBar: { width: '100%' },
  chips: { flexDirection: 'row', gap: spacing.sm },
}));
