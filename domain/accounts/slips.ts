import type { Staff } from '../model/staff';

export const SLIP_VALID_DAYS = 14;

/** A person's one-time sign-in code. It opens the same link as an invite's token. */
export interface Slip {
  staffId: string;
  token: string;
  expiresAtMs: number;
}

/** Whether the person is active and has yet to choose a password with a slip. */
export function needsActivation({
  status,
  activation,
}: Pick<Staff, 'status' | 'activation'>): boolean {
  return status === 'active' && activation !== null;
}

export function getSlipStatus(
  { activation }: Pick<Staff, 'activation'>,
  now: Date,
): 'none' | 'valid' | 'expired' {
  if (!activation?.slipExpiresAt) return 'none';
  return activation.slipExpiresAt > now ? 'valid' : 'expired';
}
