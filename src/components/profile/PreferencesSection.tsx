import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../domain/languages';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useStaffSession } from '../../hooks/useSession';
import { createThemedStyles, THEME_PREFERENCES, useThemePreference } from '../../theme';
import { ChipGroup } from '../common/ChipGroup';
import { FieldFrame } from '../common/FieldFrame';
import { ListSection } from '../common/ListSection';
import { SelectField } from '../common/SelectField';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function PreferencesSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { staff } = useStaffSession();
  const { savePreferences } = useProfileActions();
  const { preference, setPreference } = useThemePreference();
  const themeOptions = THEME_PREFERENCES.map((value) => ({
    value,
    label: t(`profile.themes.${value}`),
  }));

  return (
    <ListSection title={t('profile.preferences')}>
      <View style={styles.fields}>
        <SelectField
          label={t('common.language')}
          options={LANGUAGE_OPTIONS}
          value={staff.lang}
          onChange={(lang) => savePreferences({ lang })}
        />
        <FieldFrame label={t('profile.theme')}>
          <ChipGroup
            accessibilityLabel={t('profile.theme')}
            options={themeOptions}
            value={preference}
            onChange={setPreference}
          />
        </FieldFrame>
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.lg, padding: spacing.lg },
}));
