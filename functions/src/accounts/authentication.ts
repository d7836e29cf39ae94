import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import type { Staff, StaffStatus } from '../../../domain/model/staff';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { getHospitalCollections, requireDocument } from '../core/collections';
import { verifyCredential } from '../core/credentials';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS, runWithFailureLimit } from '../core/rateLimit';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { findStaffByLogin, getStaffId } from './initialDocuments';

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
  const loginId = getStaffId(hospitalId, login);
  const addressKey = getAddressKey(context, hospitalId);

  return runWithFailureLimit(
    context,
    RATE_LIMITS.signInFailure,
    addressKey,
    'wrong_details',
    async () => {
      await enforceRateLimit(context, RATE_LIMITS.signIn, getAddressKey(context, loginId));
      // Read first, so that a password that is replaced during the hashing gets a revoked version.
      const storedStaff = await findStaffByLogin(collections, login);
      const staffId = storedStaff?.id ?? loginId;
      const { isTemporary } = await verifyCredential(
        { ...context, collections },
        { kind: 'password', staffId, secret: password },
        SIGN_IN_ERROR_CODES,
      );
      const staff = requireDocument(storedStaff, collections.staff.doc(staffId));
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
  { hospitalCode, login, password, lang }: z.output<typeof accountSchemas.signIn>,
) {
  const collections = await findHospitalByCode(context, hospitalCode, 'wrong_details');
  const { hospital } = collections;
  const staff = await authenticateStaff(context, hospital.id, login, password);
  if (lang && lang !== staff.lang) await collections.staff.doc(staff.id).update({ lang });
  const customToken = await context.auth.createCustomToken(staff.id, {
    hospitalId: hospital.id,
    staffId: staff.id,
    isAdmin: staff.isAdmin,
    signInVersion: staff.signInVersion,
    signInId: randomUUID(),
  });
  return { customToken };
}
