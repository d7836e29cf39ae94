import type { ChainStep } from '../model/chain';
import { getInviteStatus, type Invite } from '../model/invite';
import type { Staff } from '../model/staff';

export interface RoleUsage {
  staff: Staff[];
  invites: Invite[];
  chainSteps: ChainStep[];
}

/** The documents that keep a custom role from being deleted. */
export function findRoleUsage(roleId: string, documents: RoleUsage, now: Date): RoleUsage {
  return {
    staff: documents.staff.filter(({ roleIds }) => roleIds.includes(roleId)),
    invites: documents.invites.filter(
      (invite) => invite.roleId === roleId && getInviteStatus(invite, now) === 'open',
    ),
    chainSteps: documents.chainSteps.filter(({ targets }) => targets.includes(`role:${roleId}`)),
  };
}

export function isRoleInUse({ staff, invites, chainSteps }: RoleUsage): boolean {
  return staff.length + invites.length + chainSteps.length > 0;
}
