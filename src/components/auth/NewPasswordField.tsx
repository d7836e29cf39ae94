import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../common/FormTextField';
import type { FormControlProps } from '../common/useFormField';

interface NewPasswordFieldProps<Values extends FieldValues, Output> extends FormControlProps<
  Values,
  Output
> {
  /** Defaults to "New password". */
  label?: string;
  onSubmitEditing: () => void;
}

/** The last field of a form in which people choose their own password. */
export function NewPasswordField<Values extends FieldValues, Output>({
  label,
  ...fieldProps
}: NewPasswordFieldProps<Values, Output>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      label={label ?? t('account.newPassword')}
      hint={t('account.passwordHint')}
      secureTextEntry
      autoComplete="new-password"
      enterKeyHint="go"
    />
  );
}
