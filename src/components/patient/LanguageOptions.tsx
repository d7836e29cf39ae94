import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
  type TextLanguage,
} from '../../../domain/languages';
import { createThemedStyles, useAppTheme, useIsCompactLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface LanguageOptionsProps {
  selected: TextLanguage;
  /** By default, each language is named in its own script. */
  getLabel?: (language: Language) => string;
  onSelect: (language: Language) => void;
}

export function LanguageOptions({ selected, getLabel, onSelect }: LanguageOptionsProps) {
  const { t } = useTranslation();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
      {LANGUAGES.map((language) => {
        const isSelected = language === selected;
        const color = isSelected ? colors.primary.onFill : colors.text;
        return (
          <Card
            key={language}
            role="radio"
            aria-checked={isSelected}
            accessibilityLanguage={getLabel ? undefined : language}
            onPress={() => onSelect(language)}
            style={[
              styles.option,
              isCompactLayout && styles.fullWidth,
              isSelected && styles.selected,
            ]}
          >
            {isSelected && <Check color={color} size={sizes.icon.sm} />}
            <AppText variant="subheading" color={color}>
              {getLabel?.(language) ?? LANGUAGE_NAMES[language]}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.heroTouchTarget,
    paddingHorizontal: spacing.sm,
  },
  fullWidth: { flexBasis: '100%' },
  selected: { backgroundColor: colors.primary.fill },
}));
