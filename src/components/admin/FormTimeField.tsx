import type { FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldFrameProps } from '../common/FieldFrame';
import { useFormField, type FormControlProps } from '../common/useFormField';
import { TimeInput } from './TimeInput';

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: FormControlProps<Values, Output> & Omit<FieldFrameProps, 'error'>) {
  const { field, error } = useFormField({ control, name });
  return (
    <FieldFrame error={error} {...frameProps}>
      <TimeInput label={frameProps.label} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
