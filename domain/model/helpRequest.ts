import * as v from 'valibot';
import { dateSchema } from './document';

/** Lowest first. */
export const HELP_LEVELS = ['need_help', 'doctor_urgent', 'critical_all'] as const;
export type HelpLevel = (typeof HELP_LEVELS)[number];

const responderSchema = v.object({
  staffId: v.string(),
  name: v.string(),
  roleIds: v.array(v.string()),
});
export type Responder = v.InferOutput<typeof responderSchema>;

const storedRequestSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  callId: v.nullable(v.string()),
  /** Null until a sender without a department picks one. */
  departmentId: v.nullable(v.string()),
  /** If the sender chose none: all of their departments, or else the hospital. */
  departmentName: v.string(),
  /** The call's room, or the bed or location that was picked afterwards. */
  roomLabel: v.nullable(v.string()),
  /** Null until the person who sent Critical from a shared post has entered a PIN. */
  fromStaffId: v.nullable(v.string()),
  /** The shared post's name while `fromStaffId` is null. */
  fromStaffName: v.string(),
  sharedPostId: v.optional(v.nullable(v.string()), null),
  level: v.picklist(HELP_LEVELS),
  /** `open` rings and repeats, `answered` shows who is coming, `closed` is withdrawn or finished. */
  status: v.picklist(['open', 'answered', 'closed']),
  /** In the order of their answers. */
  responders: v.optional(v.array(responderSchema)),
  declinedStaffIds: v.optional(v.array(v.string()), []),
  /** Includes the sender, so that one query finds requests outside a member's departments. */
  alertedStaffIds: v.array(v.string()),
  /** Numbers the request's alerts, which makes their ids deterministic. */
  alertCount: v.optional(v.number(), 0),
  /** Set on an open Critical request once a doctor has answered. */
  ringingEndsAt: v.optional(v.nullable(dateSchema), null),
  nextEscalationAt: v.nullable(dateSchema),
  createdAt: dateSchema,
  /** Set some time after the request closes, when the totals hold it. */
  isCounted: v.optional(v.boolean(), false),

  // Data format 1 stored one responder, without roles, in place of `responders`.
  answeredBy: v.nullish(v.string()),
  answeredByName: v.nullish(v.string()),
});

export const helpRequestSchema = v.pipe(
  storedRequestSchema,
  v.transform(({ answeredBy: staffId, answeredByName: name, responders, ...request }) => ({
    ...request,
    responders: responders ?? (staffId ? [{ staffId, name: name ?? '', roleIds: [] }] : []),
  })),
);
export type HelpRequest = v.InferOutput<typeof helpRequestSchema>;

export type HelpLocation = Pick<
  HelpRequest,
  'callId' | 'departmentId' | 'departmentName' | 'roomLabel'
>;
