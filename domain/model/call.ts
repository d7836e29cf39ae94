import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { stepSettingsSchema } from './chain';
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

export const REASON_KEYS = ['water', 'toilet', 'pain', 'help_moving', 'other'] as const;
export type ReasonKey = (typeof REASON_KEYS)[number];

const CALL_EVENT_KINDS = [
  'escalated',
  'accepted',
  'handed_over',
  'returned_to_pool',
  'arrival_reminded',
  'arrival_timed_out',
  'released',
  'upgraded',
  'felt_worse',
  'urgent_accepted',
] as const;
export type CallEventKind = (typeof CALL_EVENT_KINDS)[number];

/** A timeline entry that the status timestamps cannot express, because it can recur. */
const callEventSchema = v.object({
  kind: v.picklist(CALL_EVENT_KINDS),
  at: dateSchema,
  staffId: v.nullable(v.string()),
  staffName: v.nullable(v.string()),
  /** For `handed_over`: the chosen colleague. */
  colleagueName: v.nullable(v.string()),
});
export type CallEvent = v.InferOutput<typeof callEventSchema>;

const arrivalTimerSchema = v.object({
  durationSeconds: v.number(),
  dueAt: dateSchema,
  /** The first expiry reminds the holder. The second returns the call to the pool. */
  reminded: v.boolean(),
});
export type ArrivalTimer = v.InferOutput<typeof arrivalTimerSchema>;

export const callSchema = v.object({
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
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  text: v.nullable(v.string()),

  status: v.picklist(CALL_STATUSES),
  statusChangedAt: dateSchema,
  /** The staff id or patient session id behind the last status change; null for the system. */
  statusActorId: v.nullable(v.string()),
  /** While the status is `received`, a holder is a colleague who has yet to accept a hand-over. */
  holderStaffId: v.nullable(v.string()),
  holderName: v.nullable(v.string()),

  /** Set by "I feel worse" or by an upgrade of a held call, until a recipient accepts that alert. */
  urgentPending: v.boolean(),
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
  /** The earlier of the two timers. The escalation job queries it. */
  nextEscalationAt: v.nullable(dateSchema),
  /** Numbers the call's alerts, which makes their ids deterministic. */
  alertCount: v.number(),
  alertedStaffIds: v.array(v.string()),

  events: v.array(callEventSchema),
  createdAt: dateSchema,
  receivedAt: v.nullable(dateSchema),
  acceptedAt: v.nullable(dateSchema),
  comingAt: v.nullable(dateSchema),
  arrivedAt: v.nullable(dateSchema),
  resolvedAt: v.nullable(dateSchema),
  cancelledAt: v.nullable(dateSchema),
});
export type Call = v.InferOutput<typeof callSchema>;
