import { HOSPITAL_CODE_LENGTH, isValidCode } from '../../../domain/codes';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import {
  getHospitalCollections,
  getRootCollections,
  readDocument,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { readHospitalState, rejectIfSuspended } from '../core/suspension';

/** Rejects with `errorCode` if no hospital has `hospitalCode`. */
export async function findHospitalByCode(
  context: RequestContext,
  hospitalCode: string,
  errorCode: ErrorCode,
): Promise<HospitalCollections> {
  const entry = isValidCode(hospitalCode, HOSPITAL_CODE_LENGTH)
    ? await readDocument(getRootCollections(context.database).hospitalCodes.doc(hospitalCode))
    : undefined;
  if (entry !== undefined) {
    rejectIfSuspended(await readHospitalState(context.database, entry.hospitalId));
    return getHospitalCollections(context.database, entry.hospitalId);
  }

  await enforceRateLimit(context, RATE_LIMITS.unknownAccountCode, context.caller.ipAddress);
  throw new RequestError(errorCode, 'No hospital has this hospitalCode');
}

/** The rate-limit key of the caller's IP address within one hospital or account. */
export function getAddressKey({ caller }: Pick<RequestContext, 'caller'>, scopeId: string): string {
  return `${caller.ipAddress} ${scopeId}`;
}
