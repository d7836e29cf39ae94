import type { z } from 'zod';
import { CODE_ALPHABET } from '../../../domain/codes';
import { RequestError } from '../../../domain/errors';
import { RECOVERY_CODE_LENGTH, type accountSchemas } from '../../../domain/requests/accounts';
import { logAccountAction } from '../core/activityLog';
import { createCredential, getCredentialReference, matchesCredential } from '../core/credentials';
import { hashParts } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { queryActiveAdmins } from '../staff/administrators';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { findStaffByLogin } from './initialDocuments';
import { completeSignInRevocation, writeSignInRevocation } from './signIns';

/** Only a hash of the code is stored, so a retry can return the same code only by deriving it. */
export function deriveRecoveryCode(idempotencyKey: string): string {
  const bytes = hashParts('recoveryCode', idempotencyKey).subarray(0, RECOVERY_CODE_LENGTH);
  return Array.from(bytes, (byte) => CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length)).join('');
}

/** The code is too long to guess, so it has no lockout that an unauthenticated caller could use to block it. */
export async function recoverAdmin(
  context: RequestContext,
  input: z.output<typeof accountSchemas.recoverAdmin>,
) {
  const collections = await findHospitalByCode(context, input.hospitalCode, 'wrong_recovery_code');
  const hospitalId = collections.hospital.id;
  await enforceRateLimit(context, RATE_LIMITS.recovery, getAddressKey(context, hospitalId));
  const reference = getCredentialReference(collections, 'recovery', hospitalId);
  const nextCode = deriveRecoveryCode(input.idempotencyKey);

  const admin = await runOptimisticTransaction(context.database, async (transaction) => {
    const storedCredential = await transaction.get(reference);
    const isFirstAttempt = await matchesCredential(storedCredential, input.recoveryCode);
    // After a lost response, the stored code is already the one that this request derives.
    if (!isFirstAttempt && !(await matchesCredential(storedCredential, nextCode))) {
      throw new RequestError('wrong_recovery_code', 'recoveryCode does not match');
    }
    const admins = await queryActiveAdmins(transaction, collections);
    const account = await findStaffByLogin(collections, input.login);
    const staff = admins.find(({ id }) => id === account?.id);
    if (staff === undefined) {
      throw new RequestError('admin_not_found', `No administrator has login "${input.login}"`, {
        logins: admins.map(({ login }) => login).join(', '),
      });
    }
    const [passwordCredential, recoveryCredential] = await Promise.all([
      createCredential(input.password),
      createCredential(nextCode),
    ]);
    transaction.set(getCredentialReference(collections, 'password', staff.id), passwordCredential);
    transaction.set(reference, recoveryCredential);
    await writeSignInRevocation(transaction, collections, staff, { changes: { activation: null } });
    logAccountAction(transaction, { ...context, collections, staff }, 'admin_recovered', staff);
    return staff;
  });
  await completeSignInRevocation(context, { hospitalId, staffId: admin.id, actor: admin });
  return { recoveryCode: nextCode };
}
