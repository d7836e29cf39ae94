export const LOG_ACTIONS = {
  calls: [
    'call_sent',
    'call_received',
    'call_accepted',
    'call_coming',
    'call_with_patient',
    'call_resolved',
    'call_cancelled',
    'call_escalated',
    'call_upgraded',
    'call_felt_worse',
    'call_urgent_accepted',
    'call_handed_over',
    'call_returned_to_pool',
    'call_arrival_reminded',
    'call_arrival_timed_out',
    'call_released',
    'alert_send_failed',
  ],
  help: ['help_requested', 'help_answered', 'help_closed'],
  staff: [
    'staff_created',
    'staff_updated',
    'staff_deactivated',
    'staff_reactivated',
    'staff_unlocked',
    'join_requested',
    'join_approved',
    'join_rejected',
    'invite_created',
    'invite_revoked',
    'invite_claimed',
    'password_reset',
    'password_changed',
    'pin_changed',
    'admin_recovered',
    'recovery_code_replaced',
    'shift_started',
    'shift_ended',
  ],
  configuration: [
    'hospital_created',
    'hospital_updated',
    'alert_settings_updated',
    'department_created',
    'department_updated',
    'department_deleted',
    'room_created',
    'rooms_imported',
    'room_updated',
    'room_deleted',
    'room_code_replaced',
    'role_created',
    'role_updated',
    'role_deleted',
    'schedule_updated',
    'chain_updated',
    'shared_post_created',
    'shared_post_removed',
    'notice_posted',
    'notice_deleted',
  ],
} as const;

export type LogAction = (typeof LOG_ACTIONS)[keyof typeof LOG_ACTIONS][number];

/** Lists hold display names, except roles and chain targets, which hold ids if they are built in. */
export type LogValue = string | number | boolean | string[] | null;

export interface LogChange {
  /** The document's field name, such as `stationPhone` or `afterSeconds`. */
  field: string;
  /** Which part of the target changed: a one-based chain step or an ISO weekday. */
  position: number | null;
  before: LogValue;
  after: LogValue;
}

/** Holds ids, names and settings, never message or reason text. */
export interface LogEntry {
  id: string;
  hospitalId: string;
  action: LogAction;
  /** Null for a patient or the system. */
  actorId: string | null;
  actorName: string | null;
  targetId: string;
  /** The target's name at the time: a room label, a person, a department. */
  targetLabel: string | null;
  departmentId: string | null;
  changes: LogChange[];
  at: Date;
}
