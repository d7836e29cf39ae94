import type { Call } from '../../../domain/model/call';
import type { CallEvent } from '../../../domain/model/callEvent';
import type { LogChange } from '../../../domain/model/logEntry';
import { addLogEntry, listChanges } from '../core/activityLog';
import type { HospitalCollections } from '../core/collections';
import type { OptimisticTransaction } from '../core/optimisticTransaction';

/** `recordStatusChange` logs these, or the status change that causes them. */
const STATUS_EVENT_KINDS = ['alerted', 'accepted', 'coming', 'arrived', 'auto_closed'] as const;

function hasOwnLogEntry(
  kind: CallEvent['kind'],
): kind is Exclude<CallEvent['kind'], (typeof STATUS_EVENT_KINDS)[number]> {
  return !STATUS_EVENT_KINDS.some((statusKind) => statusKind === kind);
}

function listEventChanges(event: CallEvent, before: Call | null, after: Call): LogChange[] {
  if (event.kind === 'escalated') return listChanges({}, { step: after.escalationStep + 1 });
  return listChanges(
    { status: before?.status, holder: before?.holderName },
    { status: after.status, holder: after.holderName },
  );
}

export function logNewEvents(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  before: Call | null,
  after: Call,
): void {
  for (const event of after.events.slice(before?.events.length ?? 0)) {
    if (!hasOwnLogEntry(event.kind)) continue;
    addLogEntry(transaction, collections, {
      action: `call_${event.kind}`,
      actor: event.staffId ? { id: event.staffId, displayName: event.staffName ?? '' } : null,
      targetId: after.id,
      targetLabel: after.roomLabel,
      departmentId: after.departmentId,
      changes: listEventChanges(event, before, after),
      at: event.at,
    });
  }
}
