import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { startMemberServices } from '../services/session/memberServices';
import { endSession, reloadSession } from '../services/session/session';

/** Starts the session. The returned actions are the ways out of one that is `unavailable`. */
export function useSessionStart() {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    startMemberServices().catch(showBoundary);
  }, [showBoundary]);
  return { retry: reloadSession, signOut: () => endSession() };
}
