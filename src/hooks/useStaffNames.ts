import { countBy, uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { removeTitle } from '../../domain/accounts/titles';
import type { Staff } from '../../domain/model/staff';
import { foldText } from '../../domain/text';
import { listRoleNames } from '../i18n/labels';
import { useMemberSession } from './useSession';

type NamedStaff = Pick<Staff, 'displayName' | 'login' | 'roleIds'>;

function getNameKey({ displayName }: NamedStaff): string {
  return foldText(displayName).replace(/\s+/g, ' ');
}

/**
 * Returns a function that names a person in a picker. People who share their name with another of
 * `staff` get their roles and login after it: "Maria Garcia (Nurse, mgarcia)". Turn off
 * `includesRoles` where the row shows them already.
 */
export function useStaffNames(
  staff: readonly NamedStaff[],
  { includesRoles = true } = {},
): (member: NamedStaff) => string {
  const { t } = useTranslation();
  const { roles } = useMemberSession();
  const nameCounts = countBy(
    uniqBy(staff, ({ login }) => login),
    getNameKey,
  );

  return (member) => {
    const hasNamesake = (nameCounts[getNameKey(member)] ?? 0) > 1;
    if (!hasNamesake) return member.displayName;
    const roleNames = includesRoles ? listRoleNames(t, roles, member.roleIds) : [];
    return `${member.displayName} (${[...roleNames, member.login].join(', ')})`;
  };
}

function getFirstName({ displayName }: NamedStaff): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

/** Like `useStaffNames`, for a tile or chip: only the first name, where that is unique in `staff`. */
export function useShortStaffNames(staff: readonly NamedStaff[]): (member: NamedStaff) => string {
  const getFullName = useStaffNames(staff);
  const firstNameCounts = countBy(staff, (member) => foldText(getFirstName(member)));
  return (member) => {
    const firstName = getFirstName(member);
    const isTitle =
      firstName.endsWith('.') || removeTitle(member.displayName) !== member.displayName;
    return isTitle || firstNameCounts[foldText(firstName)] !== 1 ? getFullName(member) : firstName;
  };
}
