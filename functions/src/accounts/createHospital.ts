import type { z } from 'zod';
import { HOSPITAL_CODE_LENGTH } from '../../../domain/codes';
import type { accountSchemas } from '../../../domain/requests/accounts';
import { addLogEntry, listChanges } from '../core/activityLog';
import { getHospitalCollections } from '../core/collections';
import { createCredential, getCredentialReference } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { generateCode } from '../core/randomCodes';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { requireDialablePhone } from '../core/stationPhones';
import { addHospital, addStaff, buildHospital, buildStaff } from './initialDocuments';
import { deriveRecoveryCode } from './recovery';
import { requireRegistrationAccess } from './registration';

/** The hospital id is derived from `idempotencyKey`, so a retry finds the first attempt's result. */
export async function createHospital(
  context: RequestContext,
  input: z.output<typeof accountSchemas.createHospital>,
) {
  requireDialablePhone(input.stationPhone);
  await enforceRateLimit(context, RATE_LIMITS.hospitalCreation, context.caller.ipAddress);
  const { login, password, displayName, lang } = input;
  const hospitalId = deriveId('hospital', input.idempotencyKey);
  const collections = getHospitalCollections(context.database, hospitalId);
  const recoveryCode = deriveRecoveryCode(input.idempotencyKey);
  const createdAt = context.getCurrentTime();
  const settings = {
    name: input.hospitalName,
    defaultLang: input.defaultLang,
    timeZone: input.timeZone,
    stationPhone: input.stationPhone || null,
  };
  const [passwordCredential, recoveryCredential] = await Promise.all([
    createCredential(password),
    createCredential(recoveryCode),
  ]);

  // A hospital code that is in use fails the commit, and the next attempt generates another.
  const hospitalCode = await runOptimisticTransaction(context.database, async (transaction) => {
    const existingHospital = await transaction.get(collections.hospital);
    if (existingHospital !== undefined) return existingHospital.code;
    await requireRegistrationAccess(transaction, context, input.operatorKey);
    const code = generateCode(HOSPITAL_CODE_LENGTH);
    const hospital = buildHospital({ ...settings, id: hospitalId, code, createdAt });
    const admin = buildStaff({
      hospitalId,
      login,
      displayName,
      lang,
      roleIds: ['admin'],
      departmentIds: [],
      status: 'active',
      createdAt,
    });
    addHospital(transaction, collections, hospital);
    addStaff(transaction, collections, admin, passwordCredential);
    transaction.create(
      getCredentialReference(collections, 'recovery', hospitalId),
      recoveryCredential,
    );
    addLogEntry(transaction, collections, {
      action: 'hospital_created',
      actor: admin,
      targetId: hospitalId,
      targetLabel: hospital.name,
      changes: listChanges({}, settings),
      at: createdAt,
    });
    return code;
  });
  return { hospitalId, hospitalCode, recoveryCode };
}
