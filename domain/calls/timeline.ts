import type { Call } from '../model/call';
import { listEvents, type CallEvent } from '../model/callEvent';

type StatusKind = 'called' | 'received' | 'resolved' | 'cancelled' | 'cancelled_by_patient';

export interface TimelineEntry extends Omit<CallEvent, 'kind'> {
  kind: CallEvent['kind'] | StatusKind;
}

function listStatusEntries(kind: StatusKind, at: Date | null): TimelineEntry[] {
  return at === null ? [] : [{ kind, at, staffId: null, staffName: null, colleagueName: null }];
}

export function isAutoClosed({ events }: Call): boolean {
  return events.some(({ kind }) => kind === 'auto_closed');
}

/** Merges a call's status times with its events, oldest first. */
export function buildTimeline(call: Call): TimelineEntry[] {
  const cancellationKind =
    call.statusActorId === call.patientSessionId ? 'cancelled_by_patient' : 'cancelled';
  const isEnteredByStaff = call.events[0]?.kind === 'entered';
  return [
    ...listStatusEntries('called', isEnteredByStaff ? null : call.createdAt),
    ...listStatusEntries('received', call.receivedAt),
    ...listEvents(call),
    ...listStatusEntries('resolved', isAutoClosed(call) ? null : call.resolvedAt),
    ...listStatusEntries(cancellationKind, call.cancelledAt),
  ].sort((first, second) => first.at.getTime() - second.at.getTime());
}
