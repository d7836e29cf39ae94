import { useMemo } from 'react';
import { useStore } from 'zustand';
import { groupCalls } from '../../domain/calls/callCards';
import { reloadOpenCalls } from '../services/calls/openCalls';
import { openCallsStore } from '../services/calls/openCallsStore';

/** `calls` has one card for each bed, however many phones have called from it. */
export function useOpenCalls() {
  const { calls, ...state } = useStore(openCallsStore);
  const cards = useMemo(() => groupCalls(calls), [calls]);
  return { ...state, calls: cards, reload: reloadOpenCalls };
}
