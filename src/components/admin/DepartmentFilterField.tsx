import { useTranslation } from 'react-i18next';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { SelectField } from '../common/SelectField';

export const ALL_DEPARTMENTS = '*';

interface DepartmentFilterFieldProps {
  /** A department's id, or `ALL_DEPARTMENTS`. */
  value: string;
  onChange: (value: string) => void;
}

export function DepartmentFilterField({ value, onChange }: DepartmentFilterFieldProps) {
  const { t } = useTranslation();
  const { departmentOptions } = useAssignmentOptions();
  return (
    <SelectField
      label={t('common.department')}
      options={[
        { value: ALL_DEPARTMENTS, label: t('qrSheets.allDepartments') },
        ...departmentOptions,
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
