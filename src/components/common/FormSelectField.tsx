import type { FieldValues } from 'react-hook-form';
import { FieldConflict } from './FieldConflict';
import { SelectField, type SelectFieldProps } from './SelectField';
import { joinOptionLabels } from './optionLabels';
import { useFormField, type FormControlProps } from './useFormField';

type FormSelectFieldProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange' | 'error'>;

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>) {
  const { field, error } = useFormField({ control, name });
  return (
    <>
      <SelectField value={field.value} onChange={field.onChange} error={error} {...fieldProps} />
      <FieldConflict
        field={field}
        formatValue={(value: string) => joinOptionLabels(fieldProps.options, value)}
      />
    </>
  );
}
