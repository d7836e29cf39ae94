import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatTimeZone, loadTimeZones, searchTimeZones } from '../../../domain/accounts/timeZones';
import { useRequestResult } from '../../hooks/useAsyncState';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { FieldConflict } from './FieldConflict';
import { FieldFrame, useInputStyles } from './FieldFrame';
import { ListRow } from './ListRow';
import { ListDivider } from './ListSection';
import { LoadingState } from './LoadingState';
import { PressableSurface } from './PressableSurface';
import { SearchField } from './SearchField';
import { useFormField, type FormControlProps } from './useFormField';
import { RecyclingList } from './RecyclingList';

interface TimeZoneSheetProps {
  value: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

function TimeZoneSheet({ value, onSelect, onClose }: TimeZoneSheetProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const timeZones = useRequestResult('timeZones', loadTimeZones);
  return (
    <BottomSheet title={t('timeZone.label')} scrollable={false} onClose={onClose}>
      <SearchField label={t('timeZone.search')} value={searchText} onChangeText={setSearchText} />
      {timeZones.status === 'loading' && <LoadingState rowCount={6} />}
      {timeZones.status === 'error' && <ErrorState onRetry={timeZones.retry} />}
      {timeZones.status === 'ready' && (
        <Card padded={false} style={styles.list}>
          <RecyclingList
            data={searchTimeZones(timeZones.data, searchText, value)}
            keyExtractor={({ name }) => name}
            ItemSeparatorComponent={ListDivider}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState icon={SearchX} tone="neutral" title={t('timeZone.noMatch')} />
            }
            renderItem={({ item }) => (
              <ListRow
                title={formatTimeZone(item.name)}
                subtitle={item.description}
                showChevron={false}
                trailing={
                  item.name === value && <Check color={colors.primary.text} size={sizes.icon.md} />
                }
                onPress={() => onSelect(item.name)}
              />
            )}
          />
        </Card>
      )}
    </BottomSheet>
  );
}

/** The form value is an IANA name. */
export function FormTimeZoneField<Values extends FieldValues, Output>(
  props: FormControlProps<Values, Output>,
) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { field, error } = useFormField(props);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const valueText = field.value ? formatTimeZone(field.value) : t('components.choose');

  function selectTimeZone(timeZone: string) {
    field.onChange(timeZone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <FieldFrame label={t('timeZone.label')} hint={t('timeZone.hint')} error={error}>
        <PressableSurface
          aria-label={t('timeZone.current', { timeZone: valueText })}
          onPress={() => setIsSheetVisible(true)}
          style={[inputStyles.box, styles.box, error !== undefined && inputStyles.invalid]}
        >
          <AppText style={styles.value}>{valueText}</AppText>
          <Globe color={colors.muted} size={sizes.icon.sm} />
        </PressableSurface>
        {isSheetVisible && (
          <TimeZoneSheet
            value={field.value}
            onSelect={selectTimeZone}
            onClose={() => setIsSheetVisible(false)}
          />
        )}
      </FieldFrame>
      <FieldConflict field={field} formatValue={formatTimeZone} />
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  list: { flex: 1, overflow: 'hidden' },
  box: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  value: { flex: 1 },
}));
