import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldConflict } from './FieldConflict';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { useFormField, type FormControlProps } from './useFormField';

type FormSwitchRowProps<Values extends FieldValues, Output> = FormControlProps<Values, Output> &
  Omit<SwitchRowProps, 'value' | 'onValueChange'>;

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useFormField({ control, name });
  return (
    <>
      <SwitchRow inset={false} value={field.value} onValueChange={field.onChange} {...rowProps} />
      <FieldConflict
        field={field}
        formatValue={(isOn: boolean) => t(isOn ? 'editConflict.on' : 'editConflict.off')}
      />
    </>
  );
}
