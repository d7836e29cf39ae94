import { useWatch, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { FormChipField } from '../common/FormChipField';

interface FieldProps<Values extends object, Output> {
  control: Control<Values, unknown, Output>;
}

// TypeScript cannot resolve the paths of a generic type, so both fields cast their names.

export function DepartmentsField<Values extends { departmentIds: string[] }, Output>({
  control,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { departmentOptions } = useAssignmentOptions();
  const name = 'departmentIds' as FieldPath<Values>;
  const departmentIds = useWatch({ control, name }) as string[];
  const emptyHint = t(
    departmentOptions.length === 0 ? 'staffAdmin.noDepartmentsYet' : 'staffAdmin.noDepartmentHint',
  );
  return (
    <FormChipField
      multiple
      control={control}
      name={name}
      label={t('common.departments')}
      hint={departmentIds.length === 0 ? emptyHint : undefined}
      options={departmentOptions}
    />
  );
}

export function RolesField<Values extends { roleIds: string[] }, Output>({
  control,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { roleOptions } = useAssignmentOptions();
  return (
    <FormChipField
      multiple
      control={control}
      name={'roleIds' as FieldPath<Values>}
      label={t('admin.sections.AdminRoles.title')}
      options={roleOptions}
    />
  );
}
