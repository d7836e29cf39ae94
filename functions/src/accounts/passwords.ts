import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { logAccountAction } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import {
  createCredential,
  getCredentialReference,
  matchesCredential,
  verifyCredential,
} from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { verifyPassword } from './authentication';
import { findHospitalByCode } from './hospitalLookup';
import { completeSignInRevocation, endSignIns, writeSignInRevocation } from './signIns';

/** The caller's sign-in continues without a gap. A token without a `signInId` cannot be kept. */
export async function changePassword(
  requestContext: RequestContext,
  { currentPassword, newPassword, deviceToken }: z.output<typeof accountSchemas.changePassword>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { collections, hospitalId, staff } = context;
  const { signInId } = context.caller;
  const kept = signInId === null ? undefined : { signInId, deviceToken };
  const reference = getCredentialReference(collections, 'password', staff.id);
  await verifyCredential(
    context,
    { kind: 'password', staffId: staff.id, secret: currentPassword },
    {
      locked: 'account_locked',
      invalid: 'wrong_password',
    },
  );
  const credential = await createCredential(newPassword);
  await runOptimisticTransaction(context.database, async (transaction) => {
    const currentStaff = await transaction.getRequired(collections.staff.doc(staff.id));
    // A reset during the hashing has revoked the caller, and must not be overwritten.
    await requireStaff(requestContext);
    await writeSignInRevocation(transaction, collections, currentStaff, { kept });
    transaction.set(reference, credential);
    logAccountAction(transaction, context, 'password_changed', staff);
  });
  if (kept === undefined) {
    await completeSignInRevocation(context, { hospitalId, staffId: staff.id, actor: staff });
  }
}

export async function replaceTemporaryPassword(
  context: RequestContext,
  input: z.output<typeof accountSchemas.replaceTemporaryPassword>,
): Promise<void> {
  const collections = await findHospitalByCode(context, input.hospitalCode, 'wrong_details');
  const hospitalId = collections.hospital.id;
  const { staff } = await verifyPassword(context, hospitalId, input.login, input.password);
  const credential = await createCredential(input.newPassword);
  if (await matchesCredential(credential, input.password)) {
    throw new RequestError('password_unchanged', 'newPassword equals password');
  }
  const revocation = { hospitalId, staffId: staff.id, actor: staff };
  await endSignIns(context, revocation, (transaction, { signInVersion }) => {
    if (signInVersion !== staff.signInVersion) {
      throw new RequestError('wrong_details', 'The password was replaced during the request');
    }
    transaction.set(getCredentialReference(collections, 'password', staff.id), credential);
    logAccountAction(transaction, { ...context, collections, staff }, 'password_changed', staff);
  });
}
