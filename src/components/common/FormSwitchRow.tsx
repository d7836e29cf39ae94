import type { FieldValues } from 'react-hook-form';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { useFormField, type FormControlProps } from './useFormField';

type FormSwitchRowProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onValueChange'>;

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>) {
  const { field } = useFormField({ control, name });
  return (
    <SwitchRow inset={false} value={field.value} onValueChange={field.onChange} {...rowProps} />
  );
}
