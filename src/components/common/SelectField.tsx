import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View, type TextStyle } from 'react-native';
import { isRightToLeft } from '../../../domain/languages';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import type { SelectOption } from './ChipGroup';
import { FieldFrame, useInputStyles, type FieldFrameProps } from './FieldFrame';
import { PressableSurface } from './PressableSurface';

export interface SelectFieldProps<Value extends string> extends FieldFrameProps {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isWheelVisible, setIsWheelVisible] = useState(false);

  // The picker's <select> does not inherit react-native-web's direction, so start and end fail.
  const chevronSide = isRightToLeft(useLanguage()) ? 'paddingLeft' : 'paddingRight';
  const selectedOption = options.find((option) => option.value === value);
  const placeholderText = t('components.choose');
  const boxStyle = [inputStyles.box, frameProps.error !== undefined && inputStyles.invalid];
  const chevron = (
    <View style={styles.chevron}>
      <ChevronDown color={colors.muted} size={sizes.icon.sm} />
    </View>
  );
  const picker = (
    <Picker<string>
      accessibilityLabel={frameProps.label}
      prompt={frameProps.label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={(pickedValue) => {
        const option = options.find((candidate) => candidate.value === pickedValue);
        if (option) onChange(option.value);
      }}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={[
        Platform.OS === 'web' && [
          inputStyles.input,
          styles.web,
          { [chevronSide]: sizes.touchTarget },
        ],
        Platform.OS === 'android' && styles.android,
      ]}
    >
      {!selectedOption && <Picker.Item label={placeholderText} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  // The iOS picker is an inline wheel, so it stays collapsed until the field is tapped.
  if (Platform.OS === 'ios') {
    const valueText = selectedOption?.label ?? placeholderText;
    return (
      <FieldFrame {...frameProps}>
        <PressableSurface
          aria-label={frameProps.label}
          aria-valuetext={valueText}
          aria-expanded={isWheelVisible}
          onPress={() => {
            Keyboard.dismiss();
            setIsWheelVisible(!isWheelVisible);
          }}
          style={[boxStyle, isWheelVisible && inputStyles.focused]}
        >
          <AppText tone={selectedOption ? 'default' : 'muted'} style={styles.value}>
            {valueText}
          </AppText>
          {chevron}
        </PressableSurface>
        {isWheelVisible && picker}
      </FieldFrame>
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={boxStyle}>
        {picker}
        {Platform.OS === 'web' && chevron}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes, radii }) => ({
  web: {
    appearance: 'none',
    textOverflow: 'ellipsis',
    borderWidth: 0,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  } as TextStyle,
  android: { flex: 1, color: colors.text },
  wheelItem: { color: colors.text },
  value: { flex: 1, padding: spacing.md, paddingStart: spacing.lg, paddingEnd: sizes.touchTarget },
  chevron: { position: 'absolute', end: spacing.lg, pointerEvents: 'none' },
}));
