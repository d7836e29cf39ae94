export const HELP_LEVELS = ['need_help', 'doctor_urgent', 'critical_all'] as const;
export type HelpLevel = (typeof HELP_LEVELS)[number];

export interface HelpRequest {
  id: string;
  hospitalId: string;
  callId: string | null;
  departmentId: string;
  departmentName: string;
  /** The call's room, or the location that the sender typed. */
  roomLabel: string | null;
  fromStaffId: string;
  fromStaffName: string;
  level: HelpLevel;
  /** `open` alerts repeatedly, `answered` shows who is coming, `closed` is withdrawn or finished. */
  status: 'open' | 'answered' | 'closed';
  answeredBy: string | null;
  answeredByName: string | null;
  answeredAt: Date | null;
  /** Includes the sender, so that one query finds requests outside a member's departments. */
  alertedStaffIds: string[];
  nextEscalationAt: Date | null;
  createdAt: Date;
}
