import { buildInviteUrl, type Invite, type InviteLink } from '../../../domain/model/invite';
import type { Staff } from '../../../domain/model/staff';
import { getAppServices } from '../appServices';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

/** Everyone but rejected applicants. */
export function buildAllStaffQuery(hospitalId: string): QuerySpec<Staff> {
  return {
    path: getHospitalPath(hospitalId, 'staff'),
    where: [['status', 'in', ['pending', 'active', 'disabled']]],
  };
}

export function buildInviteQuery(hospitalId: string): QuerySpec<Invite> {
  return { path: getHospitalPath(hospitalId, 'invites'), orderBy: [['createdAt', 'desc']] };
}

export function getInviteUrl(link: InviteLink): string {
  return buildInviteUrl(getAppServices().settings.webOrigin, link);
}
