import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type FormControlProps } from './useFormField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /** Stores a number in the form: NaN while the text is not a whole number. */
    numeric?: boolean;
    /** Stores null in the form while the text is empty. */
    nullable?: boolean;
  };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  numeric = false,
  nullable = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, error } = useFormField({ control, name });
  const { ref, value, onChange, onBlur } = field;

  function handleChangeText(text: string) {
    if (nullable && text === '') onChange(null);
    else onChange(numeric ? Number.parseInt(text, 10) : text);
  }

  return (
    <TextField
      ref={ref}
      inputMode={numeric ? 'numeric' : undefined}
      value={Number.isNaN(value) ? '' : String(value ?? '')}
      onChangeText={handleChangeText}
      onBlur={onBlur}
      error={error}
      {...fieldProps}
    />
  );
}
