import { toRoleTarget, type ChainStep } from '../model/chain';
import type { Department } from '../model/hospital';
import { getInviteStatus, type Invite } from '../model/invite';
import type { Staff } from '../model/staff';

export interface RoleUsage {
  staff: Staff[];
  invites: Invite[];
  chainSteps: ChainStep[];
  /** Through their own chains or a reason. */
  departments: Department[];
}

function isRungByDepartment(roleId: string, { chains, reasonRoleIds }: Department): boolean {
  const steps = Object.values(chains).flatMap((chain) => chain ?? []);
  return (
    Object.values(reasonRoleIds).includes(roleId) ||
    steps.some(({ targets }) => targets.includes(toRoleTarget(roleId)))
  );
}

/** The documents that keep a custom role from being deleted. */
export function findRoleUsage(roleId: string, documents: RoleUsage, now: Date): RoleUsage {
  return {
    staff: documents.staff.filter(({ roleIds }) => roleIds.includes(roleId)),
    invites: documents.invites.filter(
      (invite) => invite.roleId === roleId && getInviteStatus(invite, now) === 'open',
    ),
    chainSteps: documents.chainSteps.filter(({ targets }) =>
      targets.includes(toRoleTarget(roleId)),
    ),
    departments: documents.departments.filter((department) =>
      isRungByDepartment(roleId, department),
    ),
  };
}

export function isRoleInUse({ staff, invites, chainSteps, departments }: RoleUsage): boolean {
  return staff.length + invites.length + chainSteps.length + departments.length > 0;
}
