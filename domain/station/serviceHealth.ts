import { PROBED_SERVICES, type JobHeartbeat, type ProbedService } from '../model/alert';

export const JOB_STALE_SECONDS = 60;
const OVERDUE_SECONDS = 15;

/** A fault because of which a call can go unheard, so that it sounds. */
export type Outage = 'connection' | ProbedService | 'escalation';
export type ServiceFault = Outage | 'hospitalData' | 'sound';

export interface ServiceHealthInput {
  /** The state of this device's connection to Firestore. */
  connectionStatus: 'connecting' | 'connected' | 'lost';
  /**
   * The latest server time at which the other inputs were known to be current. Ages count up to
   * it, so that a device does not blame the escalation job for its own outage.
   */
  confirmedAt: Date | null;
  /** Undefined until it has loaded, and null if the job has never run. */
  jobHeartbeat: JobHeartbeat | null | undefined;
  /** What this device has found by itself. The server cannot see a block in the device's network. */
  locallyFailingServices: ProbedService[];
  /** The open calls and help requests. */
  openRequests: { nextEscalationAt: Date | null }[];
  hasUnreadableData: boolean;
  canSound: boolean;
}

export interface ServiceHealth {
  status: 'working' | 'connecting' | 'failing';
  /** The most serious first. */
  faults: ServiceFault[];
}

export function isOutage(fault: ServiceFault): fault is Outage {
  return fault !== 'hospitalData' && fault !== 'sound';
}

function isEscalationFailing({ confirmedAt, jobHeartbeat, openRequests }: ServiceHealthInput) {
  if (confirmedAt === null || jobHeartbeat === undefined) return false;
  const isOlderThan = (time: Date, seconds: number) =>
    confirmedAt.getTime() - time.getTime() > seconds * 1000;
  return (
    jobHeartbeat === null ||
    isOlderThan(jobHeartbeat.lastRunAt, JOB_STALE_SECONDS) ||
    openRequests.some(
      ({ nextEscalationAt }) => nextEscalationAt && isOlderThan(nextEscalationAt, OVERDUE_SECONDS),
    )
  );
}

function listOutages(input: ServiceHealthInput): Outage[] {
  const { connectionStatus, jobHeartbeat, locallyFailingServices } = input;
  if (connectionStatus === 'lost') {
    // Nothing else is known then, but an ID token that cannot be refreshed can be the cause.
    return locallyFailingServices.includes('auth') ? ['connection', 'auth'] : ['connection'];
  }
  const services = PROBED_SERVICES.filter(
    (service) =>
      locallyFailingServices.includes(service) || jobHeartbeat?.failingServices.includes(service),
  );
  return isEscalationFailing(input) ? [...services, 'escalation'] : services;
}

/** Decides whether a staff screen may say "Live" or "alerts working", and what it names if not. */
export function deriveServiceHealth(input: ServiceHealthInput): ServiceHealth {
  const faults: ServiceFault[] = listOutages(input);
  if (input.hasUnreadableData) faults.push('hospitalData');
  if (!input.canSound) faults.push('sound');
  if (faults.length > 0) return { status: 'failing', faults };
  const isKnown = input.connectionStatus === 'connected' && input.jobHeartbeat !== undefined;
  return { status: isKnown ? 'working' : 'connecting', faults };
}
