import * as v from 'valibot';
import { LANGUAGES } from '../../../domain/languages';
import { CALL_STATUSES, CALL_TYPES, REASON_KEYS } from '../../../domain/model/call';
import { voiceRecordingSchema } from '../../../domain/model/message';
import { getRoomKey, PATIENT_CHAT_CACHE_KEY } from '../storage/storageKeys';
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

const reasonSchema = v.object({
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  text: v.nullish(v.string(), null),
});

/** The last server-confirmed state of an open call. Its times are server time. */
const activeCallSchema = v.object({
  ...callReferenceSchema.entries,
  type: v.picklist(CALL_TYPES),
  ...reasonSchema.entries,
  addedReasons: v.optional(v.array(reasonSchema), []),
  /** The highest `requestCount` of the call that this phone has seen. */
  requestCount: v.optional(v.number(), 1),
  hasOtherCaller: v.optional(v.boolean(), false),
  status: v.picklist(CALL_STATUSES),
  /** Null until a nurse accepts; a colleague who was only offered the call is not named. */
  nurseName: v.nullable(v.string()),
  /** True when the call was accepted earlier and is waiting again. */
  isReassigning: v.boolean(),
  isUrgentPending: v.boolean(),
  createdAtMs: v.number(),
  urgentAvailableAtMs: v.number(),
});

const requestStampSchema = v.object({
  idempotencyKey: v.string(),
  /** Device time. A request that was stored without one counts as stale. */
  queuedAtMs: v.optional(v.number(), 0),
  /** Null if the server's time was not known yet. */
  queuedAtServerMs: v.nullish(v.number(), null),
});
export type RequestStamp = v.InferOutput<typeof requestStampSchema>;

const requestSchema = v.variant('kind', [
  v.object({
    kind: v.literal('create'),
    ...requestStampSchema.entries,
    draft: v.object({
      type: v.picklist(['emergency', 'regular']),
      ...reasonSchema.entries,
      recording: v.nullable(voiceRecordingSchema),
    }),
    /** True if the request was already stale when the page opened. */
    needsConsent: v.optional(v.boolean(), false),
    /** Keys of unacknowledged requests that this one replaced. Any of them may have committed. */
    supersededKeys: v.array(v.string()),
    /** The `with_patient` call that this one replaces. It stays open if the server refuses this one. */
    replacedCall: v.optional(activeCallSchema),
  }),
  v.object({ kind: v.literal('withdraw'), idempotencyKey: v.string() }),
  v.object({ kind: v.literal('urgent'), ...requestStampSchema.entries, call: callReferenceSchema }),
  v.object({ kind: v.literal('cancel'), call: activeCallSchema }),
]);

/** The part of RoomState that survives a reload. */
const storedRoomSchema = v.object({
  room: v.nullable(roomSummarySchema),
  /** Unacknowledged requests, sent in order. */
  requests: v.array(requestSchema),
  activeCall: v.nullable(activeCallSchema),
  /** The previous `activeCall`, whose chat stays readable. `endedAtMs` is device time. */
  lastCall: v.nullish(
    v.object({ ...callReferenceSchema.entries, endedAtMs: v.number(), hasMessages: v.boolean() }),
    null,
  ),
});
export type StoredRoomState = v.InferOutput<typeof storedRoomSchema>;

export function createStoredRoom(roomCode: string) {
  return createStoredValue(getRoomKey(roomCode), storedRoomSchema);
}

/** For a page that does not download the chat, which would delete its own expired copies. */
export const clearPatientChatCache = createStoredValue(PATIENT_CHAT_CACHE_KEY, v.unknown()).clear;

export const storedLastRoomCode = createStoredValue(
  'wardlight.lastRoomCode',
  v.string(),
  PLAIN_TEXT,
);
