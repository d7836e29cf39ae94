import type { Language } from '../languages';
import type { CallType } from './call';
import type { HelpLevel } from './helpRequest';

export type AlertKind =
  | 'call'
  | 'hand_over'
  | 'arrival_reminder'
  | 'help'
  | 'emergency_cancelled'
  | 'message'
  | 'shift_start'
  | 'test';

export interface AlertPayload {
  /** Deterministic, so that sending twice delivers once. */
  alertId: string;
  kind: AlertKind;
  callId: string | null;
  helpRequestId: string | null;
  /** With `loud`, selects the sound. Kinds without a call or help request use `regular`. */
  type: CallType | HelpLevel;
  loud: boolean;
  /** The recipient's interface language. */
  lang: Language;
  roomLabel: string | null;
}

/** One payload delivered to one device. Its id is the `alertId`. */
export interface Alert extends AlertPayload {
  id: string;
  hospitalId: string;
  createdAt: Date;
  acknowledgedAt: Date | null;
}

/** The escalation job's heartbeat. */
export interface JobHeartbeat {
  id: string;
  lastRunAt: Date;
}
