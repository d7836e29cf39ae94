import { useEffect, useEffectEvent, useState } from 'react';

type RequestState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; error: unknown; data?: undefined }
  | { status: 'ready'; data: Data };

/** Runs `request` on mount, whenever `requestKey` changes, and on `reload`. */
export function useRequestResult<Data>(requestKey: string, request: () => Promise<Data>) {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ key: string; state: RequestState<Data> } | null>(null);
  const startRequest = useEffectEvent(request);
  const key = `${attempt}:${requestKey}`;

  useEffect(() => {
    let isCurrent = true;
    startRequest().then(
      (data) => isCurrent && setLatest({ key, state: { status: 'ready', data } }),
      (error: unknown) => isCurrent && setLatest({ key, state: { status: 'error', error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key]);

  const state: RequestState<Data> = latest?.key === key ? latest.state : { status: 'loading' };
  return {
    ...state,
    /** The previous result stays here while the next request is pending. */
    latestData: latest?.state.data,
    reload: () => setAttempt((count) => count + 1),
  };
}
