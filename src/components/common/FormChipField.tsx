import type { FieldValues } from 'react-hook-form';
import { ChipGroup, MultiChipGroup, type SelectOption } from './ChipGroup';
import { FieldConflict } from './FieldConflict';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { joinOptionLabels } from './optionLabels';
import { useFormField, type FormControlProps } from './useFormField';

type FormChipFieldProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<FieldFrameProps, 'error'> & {
    options: readonly SelectOption<string>[];
    /** The form value is then an array of option values. */
    multiple?: boolean;
  };

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple = false,
  ...frameProps
}: FormChipFieldProps<Values, Output>) {
  const { field, error } = useFormField({ control, name });
  const groupProps = { accessibilityLabel: frameProps.label, options, onChange: field.onChange };
  return (
    <>
      <FieldFrame error={error} {...frameProps}>
        {multiple ? (
          <MultiChipGroup<string> values={field.value ?? []} {...groupProps} />
        ) : (
          <ChipGroup<string> value={field.value} {...groupProps} />
        )}
      </FieldFrame>
      <FieldConflict
        field={field}
        formatValue={(value: string | string[]) => joinOptionLabels(options, value)}
      />
    </>
  );
}
