import * as v from 'valibot';
import { REASON_KEYS } from './call';
import { CHAIN_TYPES } from './chain';
import { dateSchema } from './document';

/** The latest request of one type that exceeded a room's limit. It holds no text. */
export const refusedCallSchema = v.object({
  /** `<roomId>_<type>` */
  id: v.string(),
  hospitalId: v.string(),
  departmentId: v.string(),
  roomId: v.string(),
  roomLabel: v.string(),
  type: v.picklist(CHAIN_TYPES),
  reasonKey: v.nullable(v.picklist(REASON_KEYS)),
  refusedAt: dateSchema,
  /** When a refusal was last logged and, for an emergency, alerted. */
  reportedAt: dateSchema,
  /** The alert of that report, which rings while it is set. Null for a regular call, and once dismissed. */
  alertId: v.nullable(v.string()),
  alertedStaffIds: v.array(v.string()),
  isDismissed: v.boolean(),
});
export type RefusedCall = v.InferOutput<typeof refusedCallSchema>;
