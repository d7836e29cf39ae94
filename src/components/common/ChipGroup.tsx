import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Chip } from './Chip';

export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

interface ChipGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          accessibilityLabel={option.accessibilityLabel}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface MultiChipGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly SelectOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>) {
  const styles = useStyles();

  function toggleValue(value: Value) {
    onChange(values.includes(value) ? values.filter((item) => item !== value) : [...values, value]);
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="checkbox"
          label={option.label}
          icon={values.includes(option.value) ? Check : undefined}
          selected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
