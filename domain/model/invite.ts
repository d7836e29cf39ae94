import * as v from 'valibot';
import { dateSchema } from './document';

export const INVITE_TOKEN_LENGTH = 20;

export const inviteSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  /** The secret in the link. */
  token: v.string(),
  roleId: v.string(),
  departmentIds: v.array(v.string()),
  expiresAt: dateSchema,
  maxUses: v.number(),
  usesLeft: v.number(),
  /** Null if unknown. */
  createdByStaffId: v.optional(v.nullable(v.string()), null),
  createdAt: dateSchema,
});
export type Invite = v.InferOutput<typeof inviteSchema>;

type InviteStatus = 'open' | 'expired' | 'used_up';

export function getInviteStatus(
  invite: Pick<Invite, 'expiresAt' | 'usesLeft'>,
  now: Date,
): InviteStatus {
  if (invite.usesLeft <= 0) return 'used_up';
  return invite.expiresAt > now ? 'open' : 'expired';
}

export interface InviteLink {
  hospitalCode: string;
  token: string;
}

export function buildInviteUrl(webOrigin: string, { hospitalCode, token }: InviteLink): string {
  return `${webOrigin}/invite/${hospitalCode}/${token}`;
}

/** Returns null if `url` is not an invite link. */
export function parseInviteUrl(url: string): InviteLink | null {
  const [, hospitalCode, token] = /\/invite\/(\w+)\/(\w+)\/?(?:[?#]|$)/.exec(url.trim()) ?? [];
  return hospitalCode && token ? { hospitalCode, token } : null;
}
