import type { z } from 'zod';
import { getSlipStatus } from '../../../domain/accounts/slips';
import { RequestError } from '../../../domain/errors';
import type { Staff } from '../../../domain/model/staff';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { logAccountAction } from '../core/activityLog';
import { readQuery, readRequiredDocument, type HospitalCollections } from '../core/collections';
import { createCredential, getCredentialReference } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { getSlipCollection } from '../staff/slips';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';

/** Counts the guess against the caller's address. */
export async function rejectUnknownToken(context: RequestContext): Promise<never> {
  await enforceRateLimit(context, RATE_LIMITS.unknownAccountCode, context.caller.ipAddress);
  throw new RequestError('invite_invalid', 'No invite or slip has this token');
}

async function findSlipOwnerId(
  context: RequestContext,
  collections: HospitalCollections,
  token: string,
): Promise<string> {
  const [slip] = await readQuery(getSlipCollection(collections).where('token', '==', token));
  return slip?.id ?? rejectUnknownToken(context);
}

function requireValidSlip(staff: Staff, now: Date): void {
  if (staff.activation === null) {
    throw new RequestError('slip_used', `Staff member ${staff.id} has a password`);
  }
  const status = getSlipStatus(staff, now);
  if (status === 'valid') return;
  const code = status === 'expired' ? 'invite_expired' : 'invite_invalid';
  throw new RequestError(code, `The slip of ${staff.id} has status ${status}`);
}

/** The account of a valid slip, with its first role. */
export async function readSlipAssignment(
  context: RequestContext,
  collections: HospitalCollections,
  token: string,
) {
  const staffId = await findSlipOwnerId(context, collections, token);
  const staff = await readRequiredDocument(collections.staff.doc(staffId));
  requireValidSlip(staff, context.getCurrentTime());
  const {
    roleIds: [roleId = 'other'],
    departmentIds,
    displayName,
    login,
  } = staff;
  return { roleId, departmentIds, account: { displayName, login } };
}

export async function claimSlip(
  context: RequestContext,
  input: z.output<typeof accountSchemas.claimSlip>,
): Promise<void> {
  const collections = await findHospitalByCode(context, input.hospitalCode, 'invite_invalid');
  const staffId = await findSlipOwnerId(context, collections, input.token);
  const addressKey = getAddressKey(context, collections.hospital.id);
  await enforceRateLimit(context, RATE_LIMITS.registration, addressKey);
  const staffReference = collections.staff.doc(staffId);
  const slipReference = getSlipCollection(collections).doc(staffId);
  const credential = await createCredential(input.password);
  const claimId = deriveId('claim', input.idempotencyKey);

  await runOptimisticTransaction(context.database, async (transaction) => {
    // Read first, so that a claim that commits between the two reads is seen in the slip.
    const staff = await transaction.getRequired(staffReference);
    const slip = await transaction.getRequired(slipReference);
    if (slip.token !== input.token)
      throw new RequestError('invite_invalid', 'The slip was replaced');
    if (slip.claimId === claimId) return;
    requireValidSlip(staff, context.getCurrentTime());

    transaction.update(slipReference, { claimId, viewerIds: [] });
    transaction.update(staffReference, { activation: null, lang: input.lang });
    transaction.set(getCredentialReference(collections, 'password', staffId), credential);
    logAccountAction(transaction, { ...context, collections, staff }, 'slip_claimed', staff);
  });
}
