import * as v from 'valibot';
import { dateSchema } from './document';

const CALL_EVENT_KINDS = [
  'entered',
  'alerted',
  'escalated',
  'declined',
  'accepted',
  'coming',
  'arrived',
  'handed_over',
  'hand_over_declined',
  'returned_to_pool',
  'arrival_reminded',
  'arrival_timed_out',
  'released',
  'auto_closed',
  'called_again',
  'caller_cancelled',
  'upgraded',
  'felt_worse',
] as const;
export type CallEventKind = (typeof CALL_EVENT_KINDS)[number];

/** A timeline entry that the status timestamps cannot express, because it can recur. */
export const callEventSchema = v.object({
  kind: v.pipe(
    v.string(),
    // Data format 1 has a separate kind for the acceptance of an urgent alert.
    v.transform((kind) => (kind === 'urgent_accepted' ? 'accepted' : kind)),
    v.picklist(CALL_EVENT_KINDS),
  ),
  at: dateSchema,
  staffId: v.nullable(v.string()),
  staffName: v.nullable(v.string()),
  /** For `handed_over`: the chosen colleague. */
  colleagueName: v.nullable(v.string()),
  /** For `alerted` and `escalated`. It holds no names, because the patient can read the call. */
  recipientIds: v.optional(v.array(v.string())),
  /** Exceeds the length of `recipientIds` if that list was truncated. */
  recipientCount: v.optional(v.number()),
});
export type CallEvent = v.InferOutput<typeof callEventSchema>;

export const callActorSchema = v.object({ id: v.string(), displayName: v.string() });
export type CallActor = v.InferOutput<typeof callActorSchema>;

export function buildEvent(kind: CallEventKind, staff: CallActor | null, at: Date): CallEvent {
  const staffFields = { staffId: staff?.id ?? null, staffName: staff?.displayName ?? null };
  return { kind, at, ...staffFields, colleagueName: null };
}

interface HolderFields {
  holderStaffId: string | null;
  holderName: string | null;
  comingAt: Date | null;
  arrivedAt: Date | null;
  events: CallEvent[];
}

export function getHolder({ holderStaffId, holderName }: HolderFields): CallActor | null {
  return holderStaffId === null ? null : { id: holderStaffId, displayName: holderName ?? '' };
}

/** Includes the current holder's progress, which a direct write stores only as timestamps. */
export function listEvents(call: HolderFields): CallEvent[] {
  return [
    ...call.events,
    ...(call.comingAt ? [buildEvent('coming', getHolder(call), call.comingAt)] : []),
    ...(call.arrivedAt ? [buildEvent('arrived', getHolder(call), call.arrivedAt)] : []),
  ];
}

/** The changes that remove the holder and keep their progress in the timeline. */
export function buildHolderRemoval(call: HolderFields) {
  return {
    events: listEvents(call),
    holderStaffId: null,
    holderName: null,
    acceptedAt: null,
    comingAt: null,
    arrivedAt: null,
  };
}
