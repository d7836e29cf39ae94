import { useState } from 'react';
import { findCard, type CallCard } from '../../domain/calls/callCards';
import { useCall } from './useCall';
import type { LiveData } from './useLiveData';
import { useOpenCalls } from './useOpenCalls';

/** The bed's card. After it closes, this follows the call that was open last, not one that left early. */
export function useCallCard(callId: string): LiveData<CallCard | null> {
  const openCard = findCard(useOpenCalls().calls, callId);
  const [lastOpenCallId, setLastOpenCallId] = useState(callId);
  if (openCard && openCard.id !== lastOpenCallId) setLastOpenCallId(openCard.id);

  const liveCall = useCall(lastOpenCallId);
  if (openCard) return { status: 'ready', data: openCard, retry: liveCall.retry };
  if (liveCall.status !== 'ready') return liveCall;
  return { ...liveCall, data: liveCall.data && { ...liveCall.data, calls: [liveCall.data] } };
}
