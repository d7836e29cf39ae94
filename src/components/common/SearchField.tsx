import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme';
import { useInputStyles } from './FieldFrame';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Serves as both the placeholder and the accessibility label. */
  label?: string;
}

export function SearchField({ value, onChangeText, label }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const searchLabel = label ?? t('common.search');
  return (
    <View style={[inputStyles.box, styles.box, isFocused && inputStyles.focused]}>
      <Search color={colors.muted} size={sizes.icon.sm} />
      <TextInput
        role="searchbox"
        aria-label={searchLabel}
        placeholder={searchLabel}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[inputStyles.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          variant="text"
          icon={X}
          accessibilityLabel={t('components.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  box: { paddingStart: spacing.lg, borderRadius: radii.md, borderColor: colors.border },
  input: { paddingHorizontal: spacing.md },
}));
