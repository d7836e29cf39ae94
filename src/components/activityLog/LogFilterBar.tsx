import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { countActiveFilters, EMPTY_LOG_FILTER } from '../../services/activityLog/logEntries';
import { createThemedStyles, useLayoutSize } from '../../theme';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { LogFilterFields, type LogFilterFieldsProps } from './LogFilterFields';

/** A row of fields on a computer, and otherwise a sheet. */
export function LogFilterBar({ filter, onChange }: Omit<LogFilterFieldsProps, 'horizontal'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const layoutSize = useLayoutSize();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // A large iPad gets the sheet too, because its inline calendar is wider than a column.
  if (layoutSize === 'desktop' && Platform.OS !== 'ios') {
    return <LogFilterFields horizontal filter={filter} onChange={onChange} />;
  }
  const activeCount = countActiveFilters(filter);
  const closeSheet = () => setIsSheetVisible(false);
  return (
    <View style={styles.chips}>
      <Chip
        icon={ListFilter}
        label={
          activeCount > 0
            ? t('activityLog.activeFilters', { number: activeCount })
            : t('activityLog.filters')
        }
        selected={activeCount > 0}
        onPress={() => setIsSheetVisible(true)}
      />
      {activeCount > 0 && (
        <Chip
          icon={X}
          label={t('activityLog.clearFilters')}
          onPress={() => onChange(EMPTY_LOG_FILTER)}
        />
      )}
      <BottomSheet
        visible={isSheetVisible}
        title={t('activityLog.filters')}
        onClose={closeSheet}
        footer={<Button size="large" label={t('common.done')} onPress={closeSheet} />}
      >
        <LogFilterFields filter={filter} onChange={onChange} />
      </BottomSheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
