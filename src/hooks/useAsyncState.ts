import { useEffect, useEffectEvent, useState } from 'react';
import { connectionStore } from '../services/connection/connectionStore';

export type AsyncState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; error: unknown; data?: undefined }
  | { status: 'ready'; data: Data };

/** Runs `start`, which returns its cleanup, on mount, whenever `sourceKey` changes and on `retry`. */
export function useAsyncState<Data>(
  sourceKey: string,
  start: (reportState: (state: AsyncState<Data>) => void) => () => void,
) {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ key: string; state: AsyncState<Data> } | null>(null);
  const startSource = useEffectEvent(start);
  const key = `${attempt}:${sourceKey}`;

  useEffect(() => startSource((state) => setLatest({ key, state })), [key]);

  const state: AsyncState<Data> = latest?.key === key ? latest.state : { status: 'loading' };
  // `latestData` keeps the previous result while the next one is pending.
  return {
    ...state,
    latestData: latest?.state.data,
    retry: () => setAttempt((count) => count + 1),
  };
}

/**
 * `request` may return its data at once, if there is nothing to ask for. A failed request is sent
 * again when the connection returns.
 */
export function useRequestResult<Data>(requestKey: string, request: () => Data | Promise<Data>) {
  const requestState = useAsyncState<Data>(requestKey, (reportState) => {
    let isCurrent = true;
    const result = request();
    if (!(result instanceof Promise)) {
      reportState({ status: 'ready', data: result });
      return () => undefined;
    }
    result.then(
      (data) => isCurrent && reportState({ status: 'ready', data }),
      (error: unknown) => isCurrent && reportState({ status: 'error', error }),
    );
    return () => (isCurrent = false);
  });

  const hasFailed = requestState.status === 'error';
  const retryRequest = useEffectEvent(requestState.retry);
  useEffect(() => {
    if (!hasFailed) return;
    return connectionStore.subscribe(({ status }, previous) => {
      if (status === 'connected' && previous.status !== 'connected') retryRequest();
    });
  }, [hasFailed]);
  return requestState;
}
