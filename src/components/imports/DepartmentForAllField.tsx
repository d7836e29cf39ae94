import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { useAssignmentOptions } from '../../hooks/useAssignmentOptions';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';

interface DepartmentForAllFieldProps {
  label: string;
  departmentName: string;
  onChange: (departmentName: string) => void;
}

/** The department of rows that name none. A hospital without departments types its first one. */
export function DepartmentForAllField({
  label,
  departmentName,
  onChange,
}: DepartmentForAllFieldProps) {
  const { departmentOptions } = useAssignmentOptions();
  if (departmentOptions.length === 0) {
    return (
      <TextField
        label={label}
        maxLength={MAX_NAME_LENGTH}
        value={departmentName}
        onChangeText={onChange}
      />
    );
  }
  return (
    <SelectField
      label={label}
      options={departmentOptions.map((option) => ({ value: option.label, label: option.label }))}
      value={departmentName}
      onChange={onChange}
    />
  );
}
