import { useEffect } from 'react';
import { alertStore } from '../services/alerts/alertStore';

/**
 * For a screen that rings for these calls and help requests itself. While the app is visible, they
 * cause no incoming alert, notification or second sound.
 */
export function useAlertSuppression(targetIds: string[]): void {
  const joinedIds = targetIds.join();
  useEffect(() => {
    alertStore.setState({ suppressedTargetIds: joinedIds === '' ? [] : joinedIds.split(',') });
  }, [joinedIds]);
  useEffect(() => () => alertStore.setState({ suppressedTargetIds: [] }), []);
}
