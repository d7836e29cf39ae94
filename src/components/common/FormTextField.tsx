import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  formatSecondsAsMinutes,
  parseMinutesAsSeconds,
  parseWholeNumber,
} from '../../../domain/numberText';
import { FieldConflict } from './FieldConflict';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type FormControlProps } from './useFormField';

const NUMBER_FORMATS = {
  whole: { inputMode: 'numeric', parseText: parseWholeNumber, formatNumber: String },
  minutes: {
    inputMode: 'decimal',
    parseText: parseMinutesAsSeconds,
    formatNumber: formatSecondsAsMinutes,
  },
} as const;

type FormTextFieldProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'> & {
    /**
     * Stores a number in the form, or NaN while the text is not one. `true` takes a whole number,
     * and `minutes` takes minutes and stores seconds.
     */
    numeric?: boolean | 'minutes';
    /** Stores null in the form while the text is empty. */
    nullable?: boolean;
  };

type TextValue = string | number | null | undefined;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  numeric = false,
  nullable = false,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, error } = useFormField({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const { inputMode, parseText, formatNumber } =
    NUMBER_FORMATS[numeric === 'minutes' ? 'minutes' : 'whole'];
  const [typedText, setTypedText] = useState<string | null>(null);

  function parseValue(text: string): TextValue {
    if (nullable && text.trim() === '') return null;
    return numeric ? parseText(text) : text;
  }

  function formatValue(formValue: TextValue): string {
    if (typeof formValue !== 'number') return formValue ?? '';
    return Number.isNaN(formValue) ? '' : formatNumber(formValue);
  }

  function handleChangeText(text: string) {
    // Formatting the number would drop the "." of "1." and join the next digit to the first.
    if (numeric) setTypedText(text);
    onChange(parseValue(text));
  }

  const isTypedTextCurrent = typedText !== null && Object.is(parseValue(typedText), value);
  return (
    <>
      <TextField
        ref={ref}
        inputMode={numeric ? inputMode : undefined}
        value={isTypedTextCurrent ? typedText : formatValue(value)}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        error={error}
        {...fieldProps}
      />
      <FieldConflict field={field} formatValue={formatValue} />
    </>
  );
}
