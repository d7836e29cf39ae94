import type { TFunction } from 'i18next';
import { isCallWaiting } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Staff } from '../../../domain/model/staff';
import { summarizeRinging } from '../../../domain/station/ringingSummary';

/** "Ringing Sam". Null for a call that does not wait, and until `colleagues` have loaded. */
export function describeRinging(
  t: TFunction,
  call: Call,
  colleagues: Staff[] | undefined,
  offlineStaffIds: string[] = [],
): string | null {
  if (colleagues === undefined || !isCallWaiting(call)) return null;
  const summary = summarizeRinging(call, colleagues, offlineStaffIds);
  if (summary.kind !== 'names') return t(`station.ringing.${summary.kind}`);
  const text = t('station.ringing.names', { names: summary.names.join(', ') });
  return summary.otherCount > 0 ? `${text} (+${summary.otherCount})` : text;
}

export function describeHolder(t: TFunction, { status, holderName: name }: Call): string | null {
  if (name === null || status === 'sent' || status === 'resolved' || status === 'cancelled')
    return null;
  return t(`station.holder.${status}`, { name });
}
