import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import type { Staff, StaffStatus } from '../../../domain/model/staff';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { getHospitalCollections, readDocument, requireDocument } from '../core/collections';
import { getCredentialReference, verifyCredential } from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS, runWithFailureLimit } from '../core/rateLimit';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { getStaffId } from './initialDocuments';

const STATUS_ERROR_CODES: Record<Exclude<StaffStatus, 'active'>, ErrorCode> = {
  pending: 'request_pending',
  rejected: 'request_rejected',
  disabled: 'account_disabled',
};

const SIGN_IN_ERROR_CODES = { locked: 'account_locked', invalid: 'wrong_details' } as const;

/** Resolves for an active staff member. Any other status is revealed only to the right password. */
export function verifyPassword(
  context: RequestContext,
  hospitalId: string,
  login: string,
  password: string,
): Promise<{ staff: Staff; isTemporary: boolean }> {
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
      // Read first, so that a password that is replaced during the hashing gets a revoked version.
      const reference = collections.staff.doc(staffId);
      const storedStaff = await readDocument(reference);
      const credential = getCredentialReference(collections, 'password', staffId);
      const { isTemporary } = await verifyCredential(
        context,
        credential,
        password,
        SIGN_IN_ERROR_CODES,
      );
      const staff = requireDocument(storedStaff, reference);
      if (staff.status === 'active') return { staff, isTemporary };
      throw new RequestError(STATUS_ERROR_CODES[staff.status], `Account status is ${staff.status}`);
    },
  );
}

/** Refuses a password that an administrator chose, since that does not identify the person. */
export async function authenticateStaff(
  context: RequestContext,
  hospitalId: string,
  login: string,
  password: string,
): Promise<Staff> {
  const { staff, isTemporary } = await verifyPassword(context, hospitalId, login, password);
  if (!isTemporary) return staff;
  throw new RequestError('password_change_required', `The password of ${staff.id} is temporary`);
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
    signInId: randomUUID(),
  });
  return { customToken };
}
