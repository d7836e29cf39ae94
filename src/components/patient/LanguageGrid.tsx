import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../domain/languages';
import { chooseDeviceLanguage } from '../../i18n/deviceLanguage';
import { useLanguage } from '../../i18n/useLanguage';
import { createThemedStyles, useAppTheme, useIsCompactLayout } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';

export function LanguageGrid({ onChosen }: { onChosen: () => void }) {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const { colors, sizes } = useAppTheme();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const [hasFailed, setHasFailed] = useState(false);

  function chooseLanguage(language: Language) {
    setHasFailed(false);
    chooseDeviceLanguage(language).then(onChosen, () => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && <Banner size="large" tone="warning" message={t('patient.languageFailed')} />}
      <View role="radiogroup" aria-label={t('common.language')} style={styles.grid}>
        {LANGUAGES.map((language) => {
          const isSelected = language === currentLanguage;
          const color = isSelected ? colors.primary.onFill : colors.text;
          return (
            <Card
              key={language}
              role="radio"
              aria-checked={isSelected}
              accessibilityLanguage={language}
              onPress={() => chooseLanguage(language)}
              style={[
                styles.option,
                isCompactLayout && styles.fullWidth,
                isSelected && styles.selected,
              ]}
            >
              {isSelected && <Check color={color} size={sizes.icon.sm} />}
              <AppText variant="subheading" color={color}>
                {LANGUAGE_NAMES[language]}
              </AppText>
            </Card>
          );
        })}
      </View>
    </>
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
