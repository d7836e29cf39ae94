import type { Staff } from '../../../domain/model/staff';
import { useStaffNames } from '../useStaffNames';

/** Returns a function that names one of `members` by id, as the pickers do. */
export function useMemberNames(members: Staff[]): (staffId: string) => string {
  const getName = useStaffNames(members);
  const namesById = new Map(members.map((member) => [member.id, getName(member)]));
  return (staffId) => namesById.get(staffId) ?? '';
}
