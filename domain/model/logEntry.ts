import * as v from 'valibot';
import { dateSchema } from './document';

/** Every action, by the category that the log is filtered by. */
export const LOG_ACTIONS = {
  newCalls: ['call_sent', 'call_entered', 'call_called_again', 'call_refused'],
  urgentCalls: ['call_upgraded', 'call_felt_worse', 'call_urgent_accepted'],
  callProgress: [
    'call_received',
    'call_declined',
    'call_accepted',
    'call_coming',
    'call_with_patient',
    'call_resolved',
    'call_auto_closed',
    'call_cancelled',
    'call_caller_cancelled',
  ],
  escalations: ['call_escalated', 'call_arrival_reminded', 'call_arrival_timed_out'],
  handOvers: [
    'call_handed_over',
    'call_hand_over_declined',
    'call_returned_to_pool',
    'call_released',
  ],
  help: [
    'help_requested',
    'help_identified',
    'help_located',
    'help_answered',
    'help_declined',
    'help_enough',
    'help_closed',
  ],
  failedAlerts: ['alert_send_failed'],
  shifts: [
    'shift_started',
    'shift_ended',
    'beds_assigned',
    'break_started',
    'break_ended',
    'schedule_updated',
    'schedule_day_updated',
    'roster_imported',
  ],
  joining: [
    'join_requested',
    'join_approved',
    'join_rejected',
    'invite_created',
    'invite_revoked',
    'invite_claimed',
    'slip_issued',
    'slip_claimed',
  ],
  staff: [
    'staff_created',
    'staff_updated',
    'staff_deactivated',
    'staff_reactivated',
    'role_created',
    'role_updated',
    'role_deleted',
  ],
  credentials: [
    'password_locked',
    'pin_locked',
    'staff_unlocked',
    'password_reset',
    'password_changed',
    'pin_changed',
    'admin_recovered',
    'recovery_code_replaced',
    'recovery_code_revoked',
  ],
  rooms: [
    'department_created',
    'department_updated',
    'department_deleted',
    'room_created',
    'rooms_imported',
    'room_updated',
    'room_deleted',
    'room_code_replaced',
    'room_tested',
  ],
  settings: [
    'hospital_created',
    'hospital_updated',
    'hospital_suspended',
    'hospital_resumed',
    'alert_settings_updated',
    'chain_updated',
    'reason_role_updated',
  ],
  devices: [
    'shared_post_created',
    'shared_post_removed',
    'bedside_device_created',
    'bedside_device_removed',
    'device_revoked',
  ],
  notices: ['notice_posted', 'notice_deleted'],
} as const;

export type LogCategory = keyof typeof LOG_ACTIONS;
export type LogAction = (typeof LOG_ACTIONS)[LogCategory][number];

export const LOG_CATEGORIES = Object.keys(LOG_ACTIONS) as LogCategory[];

export function getLogCategory(action: LogAction): LogCategory {
  const hasAction = (category: LogCategory) =>
    LOG_ACTIONS[category].some((item) => item === action);
  return LOG_CATEGORIES.find(hasAction) ?? 'settings';
}

/** Lists hold display names, except roles and chain targets, which hold ids if they are built in. */
const logValueSchema = v.union([
  v.string(),
  v.number(),
  v.boolean(),
  v.array(v.string()),
  v.null(),
]);
export type LogValue = v.InferOutput<typeof logValueSchema>;

const logChangeSchema = v.object({
  /** The document's field name, such as `stationPhone` or `afterSeconds`. */
  field: v.string(),
  /** Which part of the subject changed: a one-based chain step or an ISO weekday. */
  position: v.nullable(v.number()),
  before: logValueSchema,
  after: logValueSchema,
});
export type LogChange = v.InferOutput<typeof logChangeSchema>;

/** Holds ids, names and settings, never message or reason text. */
export const logEntrySchema = v.object({
  id: v.string(),
  hospitalId: v.string(),
  action: v.picklist(Object.values(LOG_ACTIONS).flat()),
  /** Null for a patient or the system. */
  actorId: v.nullable(v.string()),
  actorName: v.nullable(v.string()),
  targetId: v.string(),
  /** The subject's name at the time: a room label, a person, a department. */
  targetLabel: v.nullable(v.string()),
  departmentId: v.nullable(v.string()),
  changes: v.array(logChangeSchema),
  at: dateSchema,
});
export type LogEntry = v.InferOutput<typeof logEntrySchema>;
