import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { accountSchemas, JoinOptions } from '../../../domain/requests/accounts';
import { addLogEntry, listChanges } from '../core/activityLog';
import { readQuery, readRequiredDocument } from '../core/collections';
import { createCredential } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { readDepartments } from '../staff/assignments';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { addStaff, buildStaff, isRepeatedRegistration } from './initialDocuments';

export const MAX_PENDING_REQUESTS = 500;

export async function getJoinOptions(
  context: RequestContext,
  { hospitalCode }: z.output<typeof accountSchemas.getJoinOptions>,
): Promise<JoinOptions> {
  await enforceRateLimit(context, RATE_LIMITS.accountLookup, context.caller.ipAddress);
  const collections = await findHospitalByCode(context, hospitalCode, 'hospital_not_found');
  const [hospital, departments] = await Promise.all([
    readRequiredDocument(collections.hospital),
    readQuery(collections.departments.where('active', '==', true)),
  ]);
  return {
    hospitalName: hospital.name,
    departments: departments.map(({ id, name }) => ({ id, name })),
  };
}

export async function requestToJoin(
  context: RequestContext,
  input: z.output<typeof accountSchemas.requestToJoin>,
): Promise<void> {
  const { login, displayName, lang } = input;
  const collections = await findHospitalByCode(context, input.hospitalCode, 'hospital_not_found');
  const hospitalId = collections.hospital.id;
  await enforceRateLimit(context, RATE_LIMITS.registration, getAddressKey(context, hospitalId));

  const pendingSnapshot = await collections.staff.where('status', '==', 'pending').count().get();
  if (pendingSnapshot.data().count >= MAX_PENDING_REQUESTS) {
    throw new RequestError(
      'too_many_requests_pending',
      `Hospital ${hospitalId} has ${MAX_PENDING_REQUESTS} pending requests`,
    );
  }
  const departments = await readDepartments(collections, input.departmentIds);
  const credential = await createCredential(input.password);
  const logEntryId = deriveId('join', input.idempotencyKey, login);

  await runOptimisticTransaction(context.database, async (transaction) => {
    if (await isRepeatedRegistration(transaction, collections, login, logEntryId)) return;
    const staff = buildStaff({
      hospitalId,
      login,
      displayName,
      lang,
      roleIds: [],
      departmentIds: departments.map(({ id }) => id),
      status: 'pending',
      createdAt: context.getCurrentTime(),
    });
    addStaff(transaction, collections, staff, credential);
    addLogEntry(transaction, collections, {
      id: logEntryId,
      action: 'join_requested',
      actor: staff,
      targetId: staff.id,
      targetLabel: displayName,
      changes: listChanges({}, { login, departmentIds: departments.map(({ name }) => name) }),
      at: staff.createdAt,
    });
  });
}
