import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { STATUS_FILTERS } from '../../../domain/station/boardFilters';
import type { Board } from '../../hooks/station/useBoard';
import type { ShiftRoster } from '../../hooks/station/useShiftRoster';
import { createThemedStyles } from '../../theme';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipGroup, MultiChipGroup } from '../common/ChipGroup';
import { ShiftRosterList } from './ShiftRosterList';

function DepartmentFilter({ board }: { board: Board }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { departments, selectedDepartments, filters, saveFilters } = board;

  function selectDepartments(selectedIds: string[]) {
    if (selectedIds.length === 0) return;
    const hiddenDepartmentIds = departments
      .map(({ id }) => id)
      .filter((id) => !selectedIds.includes(id));
    saveFilters({ ...filters, hiddenDepartmentIds });
  }

  return (
    <>
      <Chip
        label={t('station.departmentFilter', { total: selectedDepartments.length })}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('common.departments')}
        onClose={() => setIsOpen(false)}
        footer={<Button size="large" label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <MultiChipGroup
          accessibilityLabel={t('common.departments')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          values={selectedDepartments.map(({ id }) => id)}
          onChange={selectDepartments}
        />
        <AppText variant="secondary" tone="muted">
          {t('station.departmentFilterHint')}
        </AppText>
      </BottomSheet>
    </>
  );
}

function RosterChip({ roster }: { roster: ShiftRoster }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const total = roster.entries?.length;
  const offline = roster.entries?.filter(({ isOnline }) => !isOnline).length ?? 0;

  function getLabel(): string {
    if (total === undefined) return t('station.roster.title');
    return offline > 0
      ? t('station.roster.summaryWithOffline', { total, offline })
      : t('station.roster.summary', { total });
  }

  return (
    <>
      <Chip
        label={getLabel()}
        icon={offline > 0 ? WifiOff : Users}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('station.roster.title')}
        onClose={() => setIsOpen(false)}
      >
        <Card>
          <ShiftRosterList roster={roster} />
        </Card>
      </BottomSheet>
    </>
  );
}

interface BoardFilterBarProps {
  board: Board;
  /** Adds a chip that opens the roster, for layouts without room for its panel. */
  roster?: ShiftRoster;
}

export function BoardFilterBar({ board, roster }: BoardFilterBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filters, saveFilters, countsByStatus } = board;
  return (
    <View style={styles.bar}>
      <View style={styles.statusFilter}>
        <ChipGroup
          accessibilityLabel={t('station.statusFilter')}
          options={STATUS_FILTERS.map((value) => ({
            value,
            label: t(`station.filter.${value}`, { total: countsByStatus[value] }),
          }))}
          value={filters.status}
          onChange={(status) => saveFilters({ ...filters, status })}
        />
      </View>
      {board.departments.length > 1 && <DepartmentFilter board={board} />}
      {roster && <RosterChip roster={roster} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  statusFilter: { maxWidth: '100%' },
}));
