import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { buildHolderRemoval, callActorSchema, callEventSchema, getHolder } from './callEvent';
import { CHAIN_TYPES, stepSettingsSchema } from './chain';
import { callChatFieldsSchema } from './message';
import { dateSchema } from './document';

export const CALL_TYPES = ['emergency', 'regular', 'urgent_worse'] as const;
export type CallType = (typeof CALL_TYPES)[number];

export const CALL_STATUSES = [
  'sent',
  'received',
  'accepted',
  'coming',
  'with_patient',
  'resolved',
  'cancelled',
] as const;
export type CallStatus = (typeof CALL_STATUSES)[number];

export const REASON_KEYS = ['water', 'toilet', 'pain', 'help_moving', 'drip', 'other'] as const;
export type ReasonKey = (typeof REASON_KEYS)[number];

/** A further reason from the phone that made the call. */
const addedReasonSchema = v.object({
  at: dateSchema,
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  text: v.nullable(v.string()),
  /** The chat message that repeats `text` and holds its translations. */
  messageId: v.nullable(v.string()),
});
export type AddedReason = v.InferOutput<typeof addedReasonSchema>;

const arrivalTimerSchema = v.object({
  durationSeconds: v.number(),
  dueAt: dateSchema,
  /** The first expiry reminds the holder. The second returns the call to the pool. */
  reminded: v.boolean(),
});
export type ArrivalTimer = v.InferOutput<typeof arrivalTimerSchema>;

const storedCallSchema = v.object({
  ...callChatFieldsSchema.entries,
  id: v.string(),
  hospitalId: v.string(),
  roomId: v.string(),
  departmentId: v.string(),
  patientSessionId: v.string(),
  patientLang: v.picklist(LANGUAGES),

  // Copies, because a patient can read nothing but the call.
  roomLabel: v.string(),
  departmentName: v.string(),
  stationPhone: v.nullable(v.string()),
  longWaitSeconds: v.number(),

  type: v.picklist(CALL_TYPES),
  /** The `type` of the group's first request, which an urgent alert overwrites. Null in data format 1. */
  initialType: v.optional(v.nullable(v.picklist(CHAIN_TYPES)), null),
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  text: v.nullable(v.string()),
  addedReasons: v.optional(v.array(addedReasonSchema), () => []),
  /** Set only on the call of a call-point test. It joins no group and counts in no report. */
  tester: v.optional(v.nullable(callActorSchema), null),
  /** Set when a staff member entered the call. Reports leave out one entered from the room. */
  enteredBy: v.optional(
    v.nullable(v.object({ ...callActorSchema.entries, isInRoom: v.boolean() })),
    null,
  ),

  /** The calls of all phones that joined at this call point, in order, closed ones included. */
  groupCallIds: v.optional(v.array(v.string())),
  /** Counts the first call and each further phone, added reason and urgent alert of the group. */
  requestCount: v.optional(v.number(), 1),

  status: v.picklist(CALL_STATUSES),
  statusChangedAt: dateSchema,
  /** The staff id or patient session id behind the last status change; null for the system. */
  statusActorId: v.nullable(v.string()),
  /** While the status is `received`, a holder is a colleague who has yet to accept a hand-over. */
  holderStaffId: v.nullable(v.string()),
  holderName: v.nullable(v.string()),

  /** The holder whom an urgent alert displaced, until someone accepts it. */
  previousHolder: v.optional(v.nullable(callActorSchema), null),
  /** Only in data format 1, where a call with an unanswered urgent alert kept its holder. */
  urgentPending: v.optional(v.boolean()),
  lastUrgentAt: v.nullable(dateSchema),

  /** The chain as it was when the call started on it. */
  chain: v.array(stepSettingsSchema),
  /** Zero-based index of the last step sent. */
  escalationStep: v.number(),
  /** When that step was due. The next step and the repeats count from here. */
  stepStartedAt: dateSchema,
  /** When the next step or repeat is due, while the call needs an acceptance. */
  chainDueAt: v.nullable(dateSchema),
  /** Runs from acceptance until the holder arrives. */
  arrivalTimer: v.nullable(arrivalTimerSchema),
  /** The earliest timer, which the escalation job queries. Only a group's first open call has it. */
  nextEscalationAt: v.nullable(dateSchema),
  /** Numbers the call's alerts, which makes their ids deterministic. */
  alertCount: v.number(),
  alertedStaffIds: v.array(v.string()),
  /** Whose phones ring now: those alerted since the call last waited, less those who then declined. */
  ringingStaffIds: v.optional(v.array(v.string())),
  /** These people are not alerted again while they are off shift. */
  declinedStaffIds: v.optional(v.array(v.string()), () => []),
  /** When the chain last alerted its recipients whether they were on shift or not. */
  lastFullAlertAt: v.optional(v.nullable(dateSchema), null),

  events: v.array(callEventSchema),
  createdAt: dateSchema,
  receivedAt: v.nullable(dateSchema),
  acceptedAt: v.nullable(dateSchema),
  comingAt: v.nullable(dateSchema),
  arrivedAt: v.nullable(dateSchema),
  resolvedAt: v.nullable(dateSchema),
  cancelledAt: v.nullable(dateSchema),
  /** Set some time after the call closes, when the totals hold it. */
  isCounted: v.optional(v.boolean(), false),
});

export type Call = Omit<v.InferOutput<typeof storedCallSchema>, 'urgentPending'> & {
  groupCallIds: string[];
  ringingStaffIds: string[];
};

export const callSchema = v.pipe(
  storedCallSchema,
  v.transform(({ urgentPending, ...fields }): Call => {
    const isWaiting = fields.status === 'sent' || fields.status === 'received';
    const call = {
      ...fields,
      groupCallIds: fields.groupCallIds ?? [fields.id],
      ringingStaffIds:
        fields.ringingStaffIds ?? (isWaiting || urgentPending ? fields.alertedStaffIds : []),
    };
    if (!urgentPending || isWaiting) return call;
    const previousHolder = getHolder(call);
    return { ...call, ...buildHolderRemoval(call), status: 'received', previousHolder };
  }),
);
