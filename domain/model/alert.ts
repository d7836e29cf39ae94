import * as v from 'valibot';
import { LANGUAGES } from '../languages';
import { CALL_TYPES } from './call';
import { HELP_LEVELS } from './helpRequest';
import { dateSchema } from './document';

const ALERT_KINDS = [
  'call',
  'hand_over',
  'arrival_reminder',
  'help',
  'emergency_cancelled',
  'called_again',
  'taken_over',
  'hand_over_declined',
  'call_refused',
  'message',
  'shift_start',
  'shift_end',
  'test',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const MAX_ALERTS_PER_ACKNOWLEDGEMENT = 200;

export const alertPayloadSchema = v.object({
  /** Deterministic, so that sending twice delivers once. */
  alertId: v.string(),
  kind: v.picklist(ALERT_KINDS),
  callId: v.nullable(v.string()),
  helpRequestId: v.nullable(v.string()),
  /** With `loud`, selects the sound. Kinds without a call or help request use `regular`. */
  type: v.picklist([...CALL_TYPES, ...HELP_LEVELS]),
  loud: v.boolean(),
  /** The recipient's interface language. */
  lang: v.picklist(LANGUAGES),
  roomLabel: v.nullable(v.string()),
});
export type AlertPayload = v.InferOutput<typeof alertPayloadSchema>;

/** One payload delivered to one device. Its id is the `alertId`. */
export const alertSchema = v.object({
  ...alertPayloadSchema.entries,
  id: v.string(),
  hospitalId: v.string(),
  createdAt: dateSchema,
  acknowledgedAt: v.nullable(dateSchema),
});
export type Alert = v.InferOutput<typeof alertSchema>;

/** What a patient's call needs besides Firestore, the most serious failure first. */
export const PROBED_SERVICES = ['callFunction', 'auth', 'site'] as const;
export type ProbedService = (typeof PROBED_SERVICES)[number];

/** The escalation job's heartbeat, and the result of the probe that runs beside the job. */
export const jobHeartbeatSchema = v.object({
  id: v.string(),
  lastRunAt: v.optional(dateSchema, () => new Date(0)),
  failingServices: v.optional(v.array(v.picklist(PROBED_SERVICES)), []),
});
export type JobHeartbeat = v.InferOutput<typeof jobHeartbeatSchema>;
