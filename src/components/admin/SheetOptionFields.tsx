import { useTranslation } from 'react-i18next';
import { useStaffSession } from '../../hooks/useSession';
import {
  MAX_WIFI_NAME_LENGTH,
  MAX_WIFI_PASSWORD_LENGTH,
  SHEET_SIZES,
  type SheetOptions,
} from '../../services/printing/sheetOptions';
import { ChipGroup } from '../common/ChipGroup';
import { LANGUAGE_OPTIONS } from '../common/languageOptions';
import { SelectField } from '../common/SelectField';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface SheetOptionFieldsProps {
  options: SheetOptions;
  onChange: (changes: Partial<SheetOptions>) => void;
}

export function SheetOptionFields({ options, onChange }: SheetOptionFieldsProps) {
  const { t } = useTranslation();
  const { defaultLang } = useStaffSession().hospital;
  const secondLanguage = options.secondLanguage === defaultLang ? null : options.secondLanguage;
  return (
    <>
      <ChipGroup
        accessibilityLabel={t('qrSheets.size')}
        options={SHEET_SIZES.map((value) => ({ value, label: t(`qrSheets.sizes.${value}`) }))}
        value={options.size}
        onChange={(size) => onChange({ size })}
      />
      <SelectField
        label={t('qrSheets.secondLanguage')}
        options={[
          { value: 'none' as const, label: t('qrSheets.noSecondLanguage') },
          ...LANGUAGE_OPTIONS.filter(({ value }) => value !== defaultLang),
        ]}
        value={secondLanguage ?? 'none'}
        onChange={(value) => onChange({ secondLanguage: value === 'none' ? null : value })}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={t('qrSheets.wifiName')}
        maxLength={MAX_WIFI_NAME_LENGTH}
        value={options.wifiName}
        onChangeText={(wifiName) => onChange({ wifiName })}
      />
      {options.wifiName.trim() !== '' && (
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={t('qrSheets.wifiPassword')}
          maxLength={MAX_WIFI_PASSWORD_LENGTH}
          value={options.wifiPassword}
          onChangeText={(wifiPassword) => onChange({ wifiPassword })}
        />
      )}
      <SwitchRow
        inset={false}
        title={t('qrSheets.hasCallButton')}
        value={options.hasCallButton}
        onValueChange={(hasCallButton) => onChange({ hasCallButton })}
      />
    </>
  );
}
