import { useContext } from 'react';
import { ScreenFocusContext } from '../../context/ScreenFocusContext';
import { getDepartmentActivity, getPendingTasks } from '../../services/overview/overview';
import { useRequestResult } from '../useAsyncState';
import { useIsAppInBackground } from '../useIsAppInBackground';
import { useServerTime } from '../useServerTime';

const ACTIVITY_INTERVAL_MS = 30_000;
/** Longer, because this request reads every room and device. */
const TASK_INTERVAL_MS = 10 * 60_000;

/** Sends `request` whenever the screen comes into view, and every `intervalMs` while it stays there. */
function usePolledRequest<Data>(request: () => Promise<Data>, intervalMs: number) {
  const isFocused = useContext(ScreenFocusContext);
  const isVisible = !useIsAppInBackground() && isFocused;
  const intervalIndex = useServerTime((now) => isVisible && Math.floor(now.getTime() / intervalMs));
  const result = useRequestResult(String(intervalIndex), () => (isVisible ? request() : null));
  return { data: result.latestData, hasFailed: result.status === 'error', retry: result.retry };
}

export function useDepartmentActivity() {
  return usePolledRequest(() => getDepartmentActivity({}), ACTIVITY_INTERVAL_MS);
}

export function usePendingTasks() {
  return usePolledRequest(() => getPendingTasks({}), TASK_INTERVAL_MS);
}
