import type { Language } from '../languages';
import type { StepSettings } from './chain';
import type { CallChatFields } from './message';

export type CallType = 'emergency' | 'regular' | 'urgent_worse';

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

export type CallEventKind =
  | 'escalated'
  | 'accepted'
  | 'handed_over'
  | 'returned_to_pool'
  | 'arrival_reminded'
  | 'arrival_timed_out'
  | 'released'
  | 'upgraded'
  | 'felt_worse'
  | 'urgent_accepted';

/** A timeline entry that the status timestamps cannot express, because it can recur. */
export interface CallEvent {
  kind: CallEventKind;
  at: Date;
  staffId: string | null;
  staffName: string | null;
  /** For `handed_over`: the chosen colleague. */
  colleagueName: string | null;
}

export interface ArrivalTimer {
  durationSeconds: number;
  dueAt: Date;
  /** The first expiry reminds the holder. The second returns the call to the pool. */
  reminded: boolean;
}

export interface Call extends CallChatFields {
  id: string;
  hospitalId: string;
  roomId: string;
  departmentId: string;
  patientSessionId: string;
  patientLang: Language;

  // Copies, because a patient can read nothing but the call.
  roomLabel: string;
  departmentName: string;
  stationPhone: string | null;
  longWaitSeconds: number;

  type: CallType;
  reasonKey: ReasonKey | null;
  text: string | null;

  status: CallStatus;
  statusChangedAt: Date;
  /** The staff id or patient session id behind the last status change; null for the system. */
  statusActorId: string | null;
  /** While the status is `received`, a holder is a colleague who has yet to accept a hand-over. */
  holderStaffId: string | null;
  holderName: string | null;

  /** Set by "I feel worse" or by an upgrade of a held call, until a recipient accepts that alert. */
  urgentPending: boolean;
  lastUrgentAt: Date | null;

  /** The chain as it was when the call started on it. */
  chain: StepSettings[];
  /** Zero-based index of the last step sent. */
  escalationStep: number;
  /** When that step was due. The next step and the repeats count from here. */
  stepStartedAt: Date;
  /** When the next step or repeat is due, while the call needs an acceptance. */
  chainDueAt: Date | null;
  /** Runs from acceptance until the holder arrives. */
  arrivalTimer: ArrivalTimer | null;
  /** The earlier of the two timers. The escalation job queries it. */
  nextEscalationAt: Date | null;
  /** Numbers the call's alerts, which makes their ids deterministic. */
  alertCount: number;
  alertedStaffIds: string[];

  events: CallEvent[];
  createdAt: Date;
  receivedAt: Date | null;
  acceptedAt: Date | null;
  comingAt: Date | null;
  arrivedAt: Date | null;
  resolvedAt: Date | null;
  cancelledAt: Date | null;
}
