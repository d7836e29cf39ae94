import { randomUUID } from 'node:crypto';
import { createPatientCaller } from '../../../dev/callers';
import type { SendRequest } from '../../../dev/operations';
import { STATUS_TIME_FIELDS } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { handleCallWritten } from '../../../functions/src/calls/statusLog';
import type { ServerDependencies } from '../../../functions/src/core/dependencies';
import { measureFirestoreUsage, type FirestoreUsage } from '../firestoreUsage';
import type { TestHospital } from '../TestHospital';
import type { Ward } from './loadHospital';

export const MEASURED_CALL_COUNT = 20;

/**
 * The server's usage for 20 calls, each alerted to the ward's nurses on shift, acknowledged by
 * all of them, accepted, attended and resolved. It includes the trigger's run after each step.
 */
export async function measureCallUsage(
  server: { dependencies: ServerDependencies; sendRequest: SendRequest },
  hospital: TestHospital,
  { rooms, nursesOnShift }: Ward,
): Promise<FirestoreUsage> {
  const [holder] = nursesOnShift;
  if (holder === undefined) throw new Error('ward.nursesOnShift must not be empty');
  const total = { readCount: 0, writeCount: 0 };

  async function addUsage(action: () => Promise<unknown>): Promise<void> {
    const usage = await measureFirestoreUsage(action);
    total.readCount += usage.readCount;
    total.writeCount += usage.writeCount;
  }

  for (const { roomCode } of rooms.slice(0, MEASURED_CALL_COUNT)) {
    const patient = createPatientCaller();
    let callId = '';
    const steps = [
      async () => {
        await server.sendRequest(patient, 'getRoom', { roomCode });
        ({ callId } = await server.sendRequest(patient, 'createCall', {
          roomCode,
          idempotencyKey: randomUUID(),
          type: 'regular',
          reasonKey: 'water',
          text: null,
          lang: 'en',
        }));
      },
      async () => {
        for (const { caller, token } of nursesOnShift) {
          await server.sendRequest(caller, 'acknowledgeAlerts', {
            token,
            alertIds: [`${callId}_1`],
          });
        }
      },
      () => server.sendRequest(holder.caller, 'acceptCall', { callId }),
      ...(['with_patient', 'resolved'] as const).map((status) => () => {
        // The holder's own write, made here without the rules and their reads.
        const now = server.dependencies.getCurrentTime();
        const changes = {
          status,
          statusActorId: holder.id,
          statusChangedAt: now,
          [STATUS_TIME_FIELDS[status]]: now,
        };
        return hospital.collections.calls.doc(callId).update(changes);
      }),
    ];
    let previousCall: Call | undefined;
    for (const step of steps) {
      await addUsage(step);
      const call = await hospital.readCall(callId);
      await addUsage(() => handleCallWritten(server.dependencies, previousCall, call));
      previousCall = call;
    }
  }
  return total;
}
