import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isTestCall } from '../../domain/callPoints/testStatus';
import { groupCalls } from '../../domain/calls/callCards';
import { reloadOpenCalls } from '../services/calls/openCalls';
import { openCallsStore } from '../services/calls/openCallsStore';

/** `calls` has one card for each bed, however many phones have called from it, and no test call. */
export function useOpenCalls() {
  const { calls, ...state } = useStore(openCallsStore);
  const [testCalls, cards] = useMemo(() => partition(groupCalls(calls), isTestCall), [calls]);
  return { ...state, calls: cards, testCalls, reload: reloadOpenCalls };
}
