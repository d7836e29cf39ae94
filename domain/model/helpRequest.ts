import * as v from 'valibot';
import { dateSchema } from './document';

export const HELP_LEVELS = ['need_help', 'doctor_urgent', 'critical_all'] as const;
export type HelpLevel = (typeof HELP_LEVELS)[number];

export const helpRequestSchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  callId: v.nullable(v.string()),
  departmentId: v.string(),
  departmentName: v.string(),
  /** The call's room, or the location that the sender typed. */
  roomLabel: v.nullable(v.string()),
  fromStaffId: v.string(),
  fromStaffName: v.string(),
  level: v.picklist(HELP_LEVELS),
  /** `open` alerts repeatedly, `answered` shows who is coming, `closed` is withdrawn or finished. */
  status: v.picklist(['open', 'answered', 'closed']),
  answeredBy: v.nullable(v.string()),
  answeredByName: v.nullable(v.string()),
  answeredAt: v.nullable(dateSchema),
  /** Includes the sender, so that one query finds requests outside a member's departments. */
  alertedStaffIds: v.array(v.string()),
  nextEscalationAt: v.nullable(dateSchema),
  createdAt: dateSchema,
});
export type HelpRequest = v.InferOutput<typeof helpRequestSchema>;
