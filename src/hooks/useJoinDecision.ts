import { useEffect, useEffectEvent, useState } from 'react';
import { hasErrorCode } from '../../domain/errors';
import { signIn, type SignInDetails } from '../services/accounts/accounts';
import { useSingleFlight } from './useSingleFlight';

export const JOIN_POLL_INTERVAL_MS = 10_000;

/**
 * An applicant has no token to listen with, so this repeats the sign-in. An approval ends it by
 * starting the session. `error` is the latest refusal other than `request_pending`.
 */
export function useJoinDecision(details: SignInDetails) {
  const [error, setError] = useState<unknown>(null);
  const checkDecision = useSingleFlight(() =>
    signIn(details).catch((requestError: unknown) =>
      setError(hasErrorCode(requestError, 'request_pending') ? null : requestError),
    ),
  );
  const pollDecision = useEffectEvent(checkDecision);
  // Repeating a password that has stopped matching would lock the account.
  const isFinal = hasErrorCode(
    error,
    'request_rejected',
    'wrong_details',
    'account_locked',
    'account_disabled',
  );

  useEffect(() => {
    if (isFinal) return;
    const interval = setInterval(() => void pollDecision(), JOIN_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isFinal]);

  return { error, checkDecision };
}
