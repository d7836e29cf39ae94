import { useStore } from 'zustand';
import type { Call } from '../../domain/model/call';
import { buildCallRef } from '../services/calls/openCallQueries';
import { openCallsStore } from '../services/calls/openCallsStore';
import { useLiveDocument, type LiveData } from './useLiveData';
import { useMemberSession } from './useSession';

/** An open call comes from the list, at once and also offline. Its own listener follows it after it closes. */
export function useCall(callId: string): LiveData<Call | null> {
  const { hospital } = useMemberSession();
  const openCall = useStore(openCallsStore, ({ calls }) => calls.find(({ id }) => id === callId));
  const liveCall = useLiveDocument(buildCallRef(hospital.id, callId));
  return openCall ? { status: 'ready', data: openCall, retry: liveCall.retry } : liveCall;
}
