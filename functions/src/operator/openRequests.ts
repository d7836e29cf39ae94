import { OPEN_STATUSES } from '../../../domain/calls/status';
import { UNCLOSED_HELP_STATUSES } from '../../../domain/help/helpState';
import { updateQueryResults } from '../core/bulkWrites';
import type { HospitalCollections } from '../core/collections';

/** Parses nothing, so that it also closes invalid documents. Resolves to their number. */
export async function closeOpenRequests(
  collections: HospitalCollections,
  now: Date,
  otherChanges: { isCounted?: true } = {},
): Promise<number> {
  const openCalls = collections.calls.where('status', 'in', OPEN_STATUSES);
  const openHelpRequests = collections.helpRequests.where('status', 'in', UNCLOSED_HELP_STATUSES);
  const callCount = await updateQueryResults(openCalls, {
    ...otherChanges,
    status: 'cancelled',
    statusChangedAt: now,
    statusActorId: null,
    cancelledAt: now,
    chainDueAt: null,
    arrivalTimer: null,
    nextEscalationAt: null,
  });
  const helpChanges = { ...otherChanges, status: 'closed', nextEscalationAt: null } as const;
  return callCount + (await updateQueryResults(openHelpRequests, helpChanges));
}
