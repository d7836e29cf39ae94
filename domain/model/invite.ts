export const INVITE_TOKEN_LENGTH = 20;

export interface Invite {
  id: string;
  hospitalId: string;
  /** The secret in the link. */
  token: string;
  roleId: string;
  departmentIds: string[];
  expiresAt: Date;
  maxUses: number;
  usesLeft: number;
  createdAt: Date;
}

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
