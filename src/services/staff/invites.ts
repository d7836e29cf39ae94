import {
  buildInviteUrl,
  inviteSchema,
  type Invite,
  type InviteLink,
} from '../../../domain/model/invite';
import { getAppServices } from '../appServices';
import { ACCOUNT_TIMEOUT_MS, defineAdminOperation } from '../firebase/operations';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';
import { addIdempotencyKeys } from '../idempotencyKeys';

export const createInvite = addIdempotencyKeys(
  defineAdminOperation('createInvite', ACCOUNT_TIMEOUT_MS),
);
export const revokeInvite = defineAdminOperation('revokeInvite', ACCOUNT_TIMEOUT_MS);

/** Newest first. */
export function buildInviteQuery(hospitalId: string, limit?: number): QuerySpec<Invite> {
  return {
    path: getHospitalPath(hospitalId, 'invites'),
    schema: inviteSchema,
    orderBy: [['createdAt', 'desc']],
    limit,
  };
}

export function getInviteUrl(link: InviteLink): string {
  return buildInviteUrl(getAppServices().settings.webOrigin, link);
}
