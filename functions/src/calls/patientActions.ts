import { buildDepartmentChain } from '../../../domain/calls/callChain';
import { applyFeelingWorse, applyPatientCancel } from '../../../domain/calls/patientActions';
import { requireOpenCall } from '../../../domain/calls/staffActions';
import { canTransition } from '../../../domain/calls/status';
import type { CallResults } from '../../../domain/requests/calls';
import { readPatientSessionId } from '../bedside/grants';
import { requireOwnCall, requirePatient } from '../core/authorization';
import { getHospitalCollections, readDocument, readRequiredDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { addCallRequest, getCallRequestReference } from './callRequests';
import { readChainSources } from './chainSources';
import { runWithPatientRoom } from './rooms';
import { updateCall, type CallKey } from './updateCall';

export async function reportFeelingWorse(
  context: RequestContext,
  { idempotencyKey, ...callKey }: CallKey & { idempotencyKey: string },
): Promise<CallResults['reportFeelingWorse']> {
  const uid = requirePatient(context);
  const patientSessionId = await readPatientSessionId(context);
  const collections = getHospitalCollections(context.database, callKey.hospitalId);
  const requestReference = getCallRequestReference(collections, uid, idempotencyKey);

  await updateCall(context, callKey, async ({ call, ownCall, directory, now, transaction }) => {
    requireOwnCall(ownCall, patientSessionId);
    const [previousRequest, sources, department] = await Promise.all([
      transaction.get(requestReference),
      readChainSources(collections, 'emergency'),
      readDocument(collections.departments.doc(call.departmentId)),
    ]);
    if (previousRequest !== undefined) return { call };
    requireOpenCall(ownCall);
    const emergencyChain = buildDepartmentChain(sources, department);
    const update = await applyFeelingWorse(call, emergencyChain, directory, now);
    addCallRequest(transaction, requestReference, {
      callId: ownCall.id,
      createdCall: false,
      requestCount: update.call.requestCount,
      createdAt: now,
    });
    return update;
  });
  const { requestCount } = await readRequiredDocument(requestReference);
  return { requestCount };
}

export async function cancelOwnCall(
  context: RequestContext,
  { seenRequestCount, ...callKey }: CallKey & { seenRequestCount: number },
): Promise<void> {
  const patientSessionId = await readPatientSessionId(context);
  await updateCall(context, callKey, ({ now, ...group }) => {
    requireOwnCall(group.ownCall, patientSessionId);
    return applyPatientCancel(group, seenRequestCount, now);
  });
}

export async function withdrawCallRequest(
  context: RequestContext,
  { roomCode, idempotencyKey }: { roomCode: string | null; idempotencyKey: string },
): Promise<void> {
  const uid = requirePatient(context);
  const hospitalId = await runWithPatientRoom(context, roomCode, (entry) => entry.hospitalId);
  const collections = getHospitalCollections(context.database, hospitalId);
  const reference = getCallRequestReference(collections, uid, idempotencyKey);

  if ((await readDocument(reference)) === undefined) {
    await enforceRateLimit(
      context,
      RATE_LIMITS.withdrawal,
      `${roomCode ?? uid} ${context.caller.ipAddress}`,
    );
  }
  const request = await runOptimisticTransaction(context.database, async (transaction) => {
    const previousRequest = await transaction.get(reference);
    if (previousRequest === undefined) {
      const createdAt = context.getCurrentTime();
      addCallRequest(transaction, reference, {
        callId: null,
        createdCall: false,
        requestCount: 0,
        createdAt,
      });
    }
    return previousRequest;
  });
  if (!request?.createdCall || request.callId === null) return;
  // The phone never saw this call, and its own later requests may have joined it.
  await updateCall(context, { hospitalId, callId: request.callId }, ({ now, ...group }) =>
    canTransition('patient', group.ownCall.status, 'cancelled')
      ? applyPatientCancel(group, group.call.requestCount, now)
      : { call: group.call },
  );
}
