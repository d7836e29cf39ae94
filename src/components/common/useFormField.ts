import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface FormControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Binds a control to its form. An error's message is a key under `validation` in the catalog. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
}: FormControlProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error &&
    t(`validation.${fieldState.error.message}`, { defaultValue: t('components.invalidValue') });
  return { field, error };
}
