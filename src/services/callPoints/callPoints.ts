import type { CallPoint, SerializedCallPoint } from '../../../domain/requests/callPoints';
import { sendRequest } from '../firebase/requests';
import { addIdempotencyKeys } from '../idempotencyKeys';

function parseCallPoint({ lastTest, ...fields }: SerializedCallPoint): CallPoint {
  return {
    ...fields,
    lastTest: lastTest && { at: new Date(lastTest.atMs), testerName: lastTest.testerName },
  };
}

export async function findCallPoint(roomCode: string): Promise<CallPoint> {
  return parseCallPoint(await sendRequest('handleCallRequest', 'findCallPoint', { roomCode }));
}

export async function listCallPoints(departmentId: string): Promise<CallPoint[]> {
  const { callPoints } = await sendRequest('handleCallRequest', 'listCallPoints', { departmentId });
  return callPoints.map(parseCallPoint);
}

export const startCallPointTest = addIdempotencyKeys<{ roomCode: string }, { callId: string }>(
  (input) => sendRequest('handleCallRequest', 'startCallPointTest', input),
);

export async function arriveAtCall(callId: string): Promise<void> {
  await sendRequest('handleCallRequest', 'arriveAtCall', { callId });
}
