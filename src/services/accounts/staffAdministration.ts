import { buildInviteUrl, type Invite, type InviteLink } from '../../../domain/model/invite';
import type { Staff } from '../../../domain/model/staff';
import type { staffAdminSchemas } from '../../../domain/requests/accounts';
import type { OperationInput } from '../../../domain/requests/endpoints';
import { getAppServices } from '../appServices';
import { getHospitalPath } from '../firebase/paths';
import { sendRequest } from '../firebase/requests';
import type { QuerySpec } from '../firebase/types';

/** Covers a cold start and the password hashing. */
const REQUEST_TIMEOUT_MS = 25_000;

export function sendStaffAdminRequest<Name extends keyof typeof staffAdminSchemas>(
  operation: Name,
  input: OperationInput<'handleAdminRequest', Name>,
) {
  return sendRequest('handleAdminRequest', operation, input, { timeoutMs: REQUEST_TIMEOUT_MS });
}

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
