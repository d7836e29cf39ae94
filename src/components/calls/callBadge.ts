import type { TFunction } from 'i18next';
import { isCallEscalated, isCallWaiting } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { Tone } from '../../theme';

interface CallBadge {
  label: string;
  tone: Tone;
}

/** Who holds the call and how far they are. Null for a call that is simply waiting. */
export function getCallBadge(
  t: TFunction,
  call: Call,
  ownStaffId: string | null,
): CallBadge | null {
  const { status, holderStaffId } = call;
  if (status === 'resolved' || status === 'cancelled')
    return { label: t(`myCalls.badge.${status}`), tone: 'neutral' };
  if (holderStaffId === null)
    return isCallEscalated(call) ? { label: t('call.escalated'), tone: 'warning' } : null;

  const isOwn = holderStaffId === ownStaffId;
  const stage = status === 'sent' || status === 'received' ? 'offered' : status;
  const label = isOwn
    ? t(`myCalls.badge.own.${stage}`)
    : t(`myCalls.badge.colleague.${stage}`, { name: call.holderName ?? '' });
  if (isCallWaiting(call)) return { label, tone: 'warning' };
  return { label, tone: isOwn ? 'success' : 'primary' };
}
