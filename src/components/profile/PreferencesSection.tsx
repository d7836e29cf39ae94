import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfileActions } from '../../hooks/useProfileActions';
import { useStaffSession } from '../../hooks/useSession';
import {
  createThemedStyles,
  setThemePreference,
  THEME_PREFERENCES,
  useThemePreference,
} from '../../theme';
import { ChipGroup } from '../common/ChipGroup';
import { FieldFrame } from '../common/FieldFrame';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { ListSection } from '../common/ListSection';
import { SelectField } from '../common/SelectField';

export function PreferencesSection() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { staff } = useStaffSession();
  const { savePreferences } = useProfileActions();
  const preference = useThemePreference();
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
            onChange={setThemePreference}
          />
        </FieldFrame>
      </View>
    </ListSection>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  fields: { gap: spacing.lg, padding: spacing.lg },
}));
