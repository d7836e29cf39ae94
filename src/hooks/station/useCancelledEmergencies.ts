import { useEffect, useEffectEvent, useState } from 'react';
import type { Call } from '../../../domain/model/call';
import { playSoundOnce } from '../../services/audio/ringer';
import { getMember } from '../../services/session/sessionStore';
import { subscribeToCancelledEmergencies } from '../../services/station/cancelledEmergencies';
import { useMemberSession } from '../useSession';

/** Each notice stays until it is dismissed; the limit keeps an unattended board's calls in view. */
const MAX_NOTICE_COUNT = 3;

export function useCancelledEmergencies(isActive: boolean) {
  const member = getMember(useMemberSession());
  const [cancelledCalls, setCancelledCalls] = useState<Call[]>([]);

  const addNotice = useEffectEvent((call: Call) => {
    if (call.statusActorId === member.id || !member.departmentIds.includes(call.departmentId))
      return;
    playSoundOnce('notice');
    setCancelledCalls((calls) => [call, ...calls].slice(0, MAX_NOTICE_COUNT));
  });

  useEffect(
    () => (isActive ? subscribeToCancelledEmergencies((call) => addNotice(call)) : undefined),
    [isActive],
  );

  return {
    cancelledCalls,
    dismissNotice: (callId: string) =>
      setCancelledCalls((calls) => calls.filter(({ id }) => id !== callId)),
  };
}
