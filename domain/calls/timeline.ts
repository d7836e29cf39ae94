import type { Call, CallEvent } from '../model/call';

type StatusKind = 'called' | 'received' | 'coming' | 'arrived' | 'resolved' | 'cancelled';

export interface TimelineEntry extends Omit<CallEvent, 'kind'> {
  kind: CallEvent['kind'] | StatusKind | 'cancelled_by_patient';
}

const NO_STAFF_FIELDS = { staffId: null, staffName: null, colleagueName: null };

/** Merges a call's status times with its events, oldest first. */
export function buildTimeline(call: Call): TimelineEntry[] {
  const holder = { ...NO_STAFF_FIELDS, staffId: call.holderStaffId, staffName: call.holderName };
  const cancellationKind =
    call.statusActorId === call.patientSessionId ? 'cancelled_by_patient' : 'cancelled';
  const candidates: (Omit<TimelineEntry, 'at'> & { at: Date | null })[] = [
    { ...NO_STAFF_FIELDS, kind: 'called', at: call.createdAt },
    { ...NO_STAFF_FIELDS, kind: 'received', at: call.receivedAt },
    ...call.events,
    { ...holder, kind: 'coming', at: call.comingAt },
    { ...holder, kind: 'arrived', at: call.arrivedAt },
    { ...NO_STAFF_FIELDS, kind: 'resolved', at: call.resolvedAt },
    { ...NO_STAFF_FIELDS, kind: cancellationKind, at: call.cancelledAt },
  ];
  return candidates
    .filter((entry): entry is TimelineEntry => entry.at !== null)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}
