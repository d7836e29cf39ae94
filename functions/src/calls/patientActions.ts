import { applyFeelingWorse, applyPatientCancel } from '../../../domain/calls/patientActions';
import { canTransition } from '../../../domain/calls/status';
import { requireOwnCall, requirePatient } from '../core/authorization';
import { getHospitalCollections, readDocument } from '../core/collections';
import type { RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { addCallRequest, getCallRequestReference } from './callRequests';
import { readCallChain } from './readCallChain';
import { runWithRoomCode } from './rooms';
import { updateCall, type CallKey } from './updateCall';

export async function reportFeelingWorse(
  context: RequestContext,
  { idempotencyKey, ...callKey }: CallKey & { idempotencyKey: string },
): Promise<void> {
  const patientSessionId = requirePatient(context);
  const collections = getHospitalCollections(context.database, callKey.hospitalId);
  const requestReference = getCallRequestReference(collections, patientSessionId, idempotencyKey);

  await updateCall(context, callKey, async ({ call, directory, now, transaction }) => {
    requireOwnCall(call, patientSessionId);
    const [previousRequest, emergencyChain] = await Promise.all([
      transaction.get(requestReference),
      readCallChain(collections, 'emergency'),
    ]);
    if (previousRequest !== undefined) return { call };
    addCallRequest(transaction, requestReference, {
      callId: call.id,
      createdCall: false,
      createdAt: now,
    });
    return applyFeelingWorse(call, emergencyChain, directory, now);
  });
}

export async function cancelOwnCall(context: RequestContext, callKey: CallKey): Promise<void> {
  const patientSessionId = requirePatient(context);
  await updateCall(context, callKey, ({ call, now }) => {
    requireOwnCall(call, patientSessionId);
    return { call: applyPatientCancel(call, now) };
  });
}

export async function withdrawCallRequest(
  context: RequestContext,
  { roomCode, idempotencyKey }: { roomCode: string; idempotencyKey: string },
): Promise<void> {
  const patientSessionId = requirePatient(context);
  const hospitalId = await runWithRoomCode(context, roomCode, (entry) => entry.hospitalId);
  const collections = getHospitalCollections(context.database, hospitalId);
  const reference = getCallRequestReference(collections, patientSessionId, idempotencyKey);

  if ((await readDocument(reference)) === undefined) {
    await enforceRateLimit(
      context,
      RATE_LIMITS.withdrawal,
      `${roomCode} ${context.caller.ipAddress}`,
    );
  }
  const request = await runOptimisticTransaction(context.database, async (transaction) => {
    const previousRequest = await transaction.get(reference);
    if (previousRequest === undefined) {
      const createdAt = context.getCurrentTime();
      addCallRequest(transaction, reference, { callId: null, createdCall: false, createdAt });
    }
    return previousRequest;
  });
  if (!request?.createdCall || request.callId === null) return;
  await updateCall(context, { hospitalId, callId: request.callId }, ({ call, now }) => ({
    call: canTransition('patient', call.status, 'cancelled') ? applyPatientCancel(call, now) : call,
  }));
}
