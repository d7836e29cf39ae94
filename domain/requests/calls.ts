import { z } from 'zod';
import { normalizeCode } from '../codes';
import {
  departmentIdsSchema,
  emptyInputSchema,
  idempotencyKeySchema,
  idSchema,
  languageSchema,
} from '../fields';
import type { Language } from '../languages';
import { MAX_REASON_LENGTH } from '../limits';
import { MAX_ALERTS_PER_ACKNOWLEDGEMENT } from '../model/alert';
import { REASON_KEYS } from '../model/call';
import { CHAIN_TYPES } from '../model/chain';
import { DEVICE_PLATFORMS } from '../model/device';

/** A malformed code passes here so that it gets `room_not_found`, like any other wrong code. */
export const roomCodeSchema = z.string().max(64).overwrite(normalizeCode);
/** Null from a bedside device, whose grant names its room. */
const patientRoomCodeSchema = roomCodeSchema.nullable();
const patientCallSchema = z.strictObject({ hospitalId: idSchema, callId: idSchema });
/** The call's `requestCount` that the caller saw. Without it, they saw only the first request. */
const seenRequestCountSchema = z.int().min(1).default(1);
const staffCallSchema = z.strictObject({ callId: idSchema });

export const callSchemas = {
  // Without sign-in.
  getRoom: z.strictObject({ roomCode: roomCodeSchema }),
  createPatientToken: z.strictObject({ roomCode: roomCodeSchema }),
  getServerTime: emptyInputSchema,

  // Patients.
  createCall: z.strictObject({
    roomCode: patientRoomCodeSchema,
    idempotencyKey: idempotencyKeySchema,
    type: z.enum(CHAIN_TYPES),
    reasonKey: z.enum(REASON_KEYS).nullable(),
    text: z.string().trim().min(1).max(MAX_REASON_LENGTH).nullable(),
    lang: languageSchema,
  }),
  /** Cancels the call that the key created, or blocks the key if its request has yet to arrive. */
  withdrawCallRequest: z.strictObject({
    roomCode: patientRoomCodeSchema,
    idempotencyKey: idempotencyKeySchema,
  }),
  reportFeelingWorse: patientCallSchema.extend({ idempotencyKey: idempotencyKeySchema }),
  cancelOwnCall: patientCallSchema.extend({ seenRequestCount: seenRequestCountSchema }),

  // Staff, on their own device or with a PIN at a shared post.
  /** `isInRoom` makes the call the sender's without ringing, which an emergency must never do. */
  enterCall: z
    .strictObject({
      idempotencyKey: idempotencyKeySchema,
      roomId: idSchema,
      type: z.enum(CHAIN_TYPES),
      reasonKey: z.enum(REASON_KEYS).nullable(),
      isInRoom: z.boolean(),
    })
    .refine(({ type, isInRoom }) => type === 'regular' || !isInRoom),
  acceptCall: staffCallSchema,
  /** For the changes that the rules do not let the caller write. */
  changeCallStatus: staffCallSchema.extend({
    status: z.enum(['coming', 'with_patient', 'resolved', 'cancelled']),
    seenRequestCount: seenRequestCountSchema,
  }),
  /** A null `colleagueId` returns the call to the pool. */
  handOverCall: staffCallSchema.extend({ colleagueId: idSchema.nullable() }),
  /** "Send to…": offers a waiting call to a colleague. The chain continues until someone accepts. */
  offerCall: staffCallSchema.extend({ colleagueId: idSchema }),

  // A board, with no PIN.
  dismissRefusedCall: z.strictObject({ refusedCallId: idSchema, refusedAtMs: z.int().min(0) }),
  acknowledgeCalls: z.strictObject({ callIds: z.array(idSchema).min(1).max(50) }),

  // Staff, on their own device.
  /** "Can't go". `alertedAtMs` is the server time of the alert that was declined. */
  declineCalls: z.strictObject({
    declines: z
      .array(staffCallSchema.extend({ alertedAtMs: z.int().min(0) }))
      .min(1)
      .max(50),
  }),
  /** Keeps `previousToken` if it is the caller's, and otherwise issues a new token. */
  registerDevice: z.strictObject({
    previousToken: idSchema.nullable(),
    platform: z.enum(DEVICE_PLATFORMS),
    notificationsGranted: z.boolean(),
  }),
  /** Sign-out. Ends the caller's shift and releases their calls, unless another device is online. */
  unregisterDevice: z.strictObject({ token: idSchema }),
  acknowledgeAlerts: z.strictObject({
    token: idSchema,
    alertIds: z.array(idSchema).min(1).max(MAX_ALERTS_PER_ACKNOWLEDGEMENT),
  }),
  sendTestAlert: z.strictObject({ token: idSchema }),
  /** Going on shift without `departmentIds` means all of the caller's departments. */
  setShift: z.strictObject({
    onShift: z.boolean(),
    departmentIds: departmentIdsSchema.min(1).optional(),
  }),

  // A department's head nurse or an administrator, on their own device or with a PIN.
  endStaffShift: z.strictObject({ staffId: idSchema, departmentId: idSchema }),
};

export interface RoomSummary {
  hospitalId: string;
  hospitalName: string;
  departmentName: string;
  roomLabel: string;
  stationPhone: string | null;
  defaultLang: Language;
  longWaitSeconds: number;
}

export interface CallResults {
  /** A suspended hospital's room is found too, so that its patient gets the station's phone. */
  getRoom: RoomSummary & { isSuspended: boolean };
  createPatientToken: { customToken: string };
  /** The phone's new call, or its open call in that room, which the request has joined. */
  createCall: { hospitalId: string; callId: string; createdAtMs: number; requestCount: number };
  reportFeelingWorse: { requestCount: number };
  registerDevice: { token: string };
}

export type CallErrorCode =
  | 'room_not_found'
  | 'call_limit_reached'
  /** With `seconds`. */
  | 'urgent_cooldown'
  /** With `name`. */
  | 'already_accepted'
  | 'call_closed'
  | 'call_changed'
  | 'request_unseen'
  | 'colleague_unavailable'
  | 'notifications_required';
