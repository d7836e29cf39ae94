import type { Department } from '../../../domain/model/hospital';
import type { SelectOption } from '../common/ChipGroup';

export function getDepartmentOptions(departments: Department[]): SelectOption<string>[] {
  return departments.map(({ id, name }) => ({ value: id, label: name }));
}
