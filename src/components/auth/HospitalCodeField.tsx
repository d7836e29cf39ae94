import { useEffect, useEffectEvent } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readLastHospitalCode } from '../../services/accounts/accounts';
import { FormTextField } from '../common/FormTextField';
import type { FormControlProps } from '../common/useFormField';
import { NEXT_INPUT_PROPS } from './inputProps';

type HospitalCodeFieldProps<Values extends FieldValues, Output> = FormControlProps<
  Values,
  Output
> & { onSubmitEditing: () => void };

/** Starts with the code that was last used on this device. */
export function HospitalCodeField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmitEditing,
}: HospitalCodeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const fillIfEmpty = useEffectEvent((code: string) => field.value === '' && field.onChange(code));
  useEffect(() => void readLastHospitalCode().then((code) => code !== '' && fillIfEmpty(code)), []);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t('account.hospitalCode')}
      hint={t('account.hospitalCodeHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      {...NEXT_INPUT_PROPS}
      onSubmitEditing={onSubmitEditing}
    />
  );
}
