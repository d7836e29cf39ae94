import { z } from 'zod';
import { idempotencyKeySchema, idSchema } from '../fields';
import type { Room } from '../model/hospital';
import { roomCodeSchema } from './calls';

export const callPointSchemas = {
  // Staff, on their own device.
  findCallPoint: z.strictObject({ roomCode: roomCodeSchema }),
  /** The tester passes the test with `acceptCall`, and ends it with "Can't go" or a cancellation. */
  startCallPointTest: z.strictObject({
    roomCode: roomCodeSchema,
    idempotencyKey: idempotencyKeySchema,
  }),
  /** "I'm here": the acceptance and the arrival in one commit. */
  arriveAtCall: z.strictObject({ callId: idSchema }),

  // A manager of the department, on their own device.
  listCallPoints: z.strictObject({ departmentId: idSchema }),
};

export type CallPointInput<Name extends keyof typeof callPointSchemas> = z.output<
  (typeof callPointSchemas)[Name]
>;

/** A room without its code. */
export type CallPoint = Pick<Room, 'id' | 'departmentId' | 'label' | 'lastTest'>;

export type SerializedCallPoint = Omit<CallPoint, 'lastTest'> & {
  lastTest: { atMs: number; testerName: string } | null;
};

export interface CallPointResults {
  findCallPoint: SerializedCallPoint;
  startCallPointTest: { callId: string };
  /** The department's active rooms, sorted by label. */
  listCallPoints: { callPoints: SerializedCallPoint[] };
}
