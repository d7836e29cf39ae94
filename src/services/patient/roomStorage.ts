import * as v from 'valibot';
import { LANGUAGES } from '../../../domain/languages';
import { CALL_STATUSES, CALL_TYPES, REASON_KEYS } from '../../../domain/model/call';
import { voiceRecordingSchema } from '../../../domain/model/message';
import { getRoomKey } from '../storage/storageKeys';
import { createStoredValue, PLAIN_TEXT } from '../storage/storedValue';

const roomSummarySchema = v.object({
  hospitalId: v.string(),
  hospitalName: v.string(),
  departmentName: v.string(),
  roomLabel: v.string(),
  stationPhone: v.nullable(v.string()),
  defaultLang: v.picklist(LANGUAGES),
  longWaitSeconds: v.number(),
});

const callReferenceSchema = v.object({ hospitalId: v.string(), callId: v.string() });

/** The last server-confirmed state of an open call. Its times are server time. */
const activeCallSchema = v.object({
  ...callReferenceSchema.entries,
  type: v.picklist(CALL_TYPES),
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  status: v.picklist(CALL_STATUSES),
  /** Null until a nurse accepts; a colleague who was only offered the call is not named. */
  nurseName: v.nullable(v.string()),
  /** True when the call was accepted earlier and is waiting again. */
  isReassigning: v.boolean(),
  isUrgentPending: v.boolean(),
  createdAtMs: v.number(),
  urgentAvailableAtMs: v.number(),
});

const requestSchema = v.variant('kind', [
  v.object({
    kind: v.literal('create'),
    idempotencyKey: v.string(),
    draft: v.object({
      type: v.picklist(['emergency', 'regular']),
      reasonKey: v.nullable(v.picklist(REASON_KEYS)),
      text: v.nullable(v.string()),
      recording: v.nullable(voiceRecordingSchema),
    }),
    /** Device time, used only to measure how long the request has waited. */
    queuedAtMs: v.number(),
    /** Keys of unacknowledged requests that this one replaced. Any of them may have committed. */
    supersededKeys: v.array(v.string()),
    /** The `with_patient` call that this one replaces. It stays open if the server refuses this one. */
    replacedCall: v.optional(activeCallSchema),
  }),
  v.object({ kind: v.literal('withdraw'), idempotencyKey: v.string() }),
  v.object({ kind: v.literal('urgent'), idempotencyKey: v.string(), call: callReferenceSchema }),
  v.object({ kind: v.literal('cancel'), call: activeCallSchema }),
]);

/** The part of RoomState that survives a reload. */
const storedRoomSchema = v.object({
  room: v.nullable(roomSummarySchema),
  /** Unacknowledged requests, sent in order. */
  requests: v.array(requestSchema),
  activeCall: v.nullable(activeCallSchema),
});
export type StoredRoomState = v.InferOutput<typeof storedRoomSchema>;

export function createStoredRoom(roomCode: string) {
  return createStoredValue(getRoomKey(roomCode), storedRoomSchema);
}

export const storedLastRoomCode = createStoredValue(
  'wardlight.lastRoomCode',
  v.string(),
  PLAIN_TEXT,
);
