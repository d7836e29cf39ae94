import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { accountSchemas, JoinOptions } from '../../../domain/requests/accounts';
import { addLogEntry, listChanges } from '../core/activityLog';
import { readQuery, readRequiredDocument, type HospitalCollections } from '../core/collections';
import { createCredential } from '../core/credentials';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { countWithinLimit, enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { readDepartments } from '../staff/assignments';
import { findHospitalByCode, getAddressKey } from './hospitalLookup';
import { addStaff, buildStaff, isRepeatedRegistration } from './initialDocuments';

export const MAX_PENDING_REQUESTS = 1000;
/** From this count on, each address adds only a few requests a day, so one cannot fill the queue. */
export const LONG_QUEUE_REQUEST_COUNT = 500;

async function enforceQueueLimits(
  context: RequestContext,
  { hospital, staff }: HospitalCollections,
) {
  const { count } = (await staff.where('status', '==', 'pending').count().get()).data();
  if (count < LONG_QUEUE_REQUEST_COUNT) return;
  const addressKey = getAddressKey(context, hospital.id);
  const isAllowed =
    count < MAX_PENDING_REQUESTS &&
    (await countWithinLimit(context, RATE_LIMITS.longJoinQueue, addressKey));
  if (isAllowed) return;
  throw new RequestError(
    'too_many_requests_pending',
    `Hospital ${hospital.id} has ${count} pending requests`,
  );
}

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
  const departments = await readDepartments(collections, input.departmentIds);
  const credential = await createCredential(input.password);
  // After the hashing, during which a burst of requests would all have seen a short queue.
  await enforceQueueLimits(context, collections);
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
