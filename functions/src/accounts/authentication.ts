import type { z } from 'zod';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import type { Staff, StaffStatus } from '../../../domain/model/staff';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { logAccountAction } from '../core/activityLog';
import { requireStaff } from '../core/authorization';
import { getHospitalCollections, readRequiredDocument } from '../core/collections';
import { createCredential, getCredentialReference, verifyCredential } from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS, runWithFailureLimit } from '../core/rateLimit';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { getStaffId } from './initialDocuments';

const STATUS_ERROR_CODES: Record<Exclude<StaffStatus, 'active'>, ErrorCode> = {
  pending: 'request_pending',
  rejected: 'request_rejected',
  disabled: 'account_disabled',
};

const SIGN_IN_ERROR_CODES = { locked: 'account_locked', invalid: 'wrong_details' } as const;

/** Resolves to the active staff member. Any other status is revealed only to the right password. */
export function authenticateStaff(
  context: RequestContext,
  hospitalId: string,
  login: string,
  password: string,
): Promise<Staff> {
  const collections = getHospitalCollections(context.database, hospitalId);
  const staffId = getStaffId(hospitalId, login);
  const addressKey = getAddressKey(context, hospitalId);

  return runWithFailureLimit(
    context,
    RATE_LIMITS.signInFailure,
    addressKey,
    'wrong_details',
    async () => {
      await enforceRateLimit(context, RATE_LIMITS.signIn, getAddressKey(context, staffId));
      const credential = getCredentialReference(collections, 'password', staffId);
      await verifyCredential(context, credential, password, SIGN_IN_ERROR_CODES);
      const staff = await readRequiredDocument(collections.staff.doc(staffId));
      if (staff.status === 'active') return staff;
      throw new RequestError(STATUS_ERROR_CODES[staff.status], `Account status is ${staff.status}`);
    },
  );
}

export async function signIn(
  context: RequestContext,
  { hospitalCode, login, password }: z.output<typeof accountSchemas.signIn>,
) {
  const { hospital } = await findHospitalByCode(context, hospitalCode, 'wrong_details');
  const staff = await authenticateStaff(context, hospital.id, login, password);
  const customToken = await context.auth.createCustomToken(staff.id, {
    hospitalId: hospital.id,
    staffId: staff.id,
    isAdmin: staff.isAdmin,
    signInVersion: staff.signInVersion,
  });
  return { customToken };
}

export async function changePassword(
  requestContext: RequestContext,
  { currentPassword, newPassword }: z.output<typeof accountSchemas.changePassword>,
): Promise<void> {
  const context = await requireStaff(requestContext);
  const { collections, staff } = context;
  const reference = getCredentialReference(collections, 'password', staff.id);
  await verifyCredential(context, reference, currentPassword, {
    locked: 'account_locked',
    invalid: 'wrong_password',
  });
  const credential = await createCredential(newPassword);
  await runOptimisticTransaction(context.database, (transaction) => {
    transaction.set(reference, credential);
    logAccountAction(transaction, context, 'password_changed', staff);
  });
}
