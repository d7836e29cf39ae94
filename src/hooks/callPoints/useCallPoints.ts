import { useEffect, useEffectEvent } from 'react';
import { findCallPoint, listCallPoints } from '../../services/callPoints/callPoints';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useRequestResult } from '../useAsyncState';
import { useOpenCalls } from '../useOpenCalls';
import { useOwnStaffId } from '../useSession';

/** The call point of `roomCode`. Loads again when one of the user's tests starts or ends. */
export function useCallPoint(roomCode: string) {
  const staffId = useOwnStaffId();
  const ownTests = useOpenCalls().testCalls.filter(({ tester }) => tester?.id === staffId);
  const requestKey = [roomCode, ...ownTests.map(({ id }) => id)].join();
  const result = useRequestResult(requestKey, () => findCallPoint(roomCode));
  return {
    ...result,
    openTestId: ownTests.find(({ roomId }) => roomId === result.latestData?.id)?.id,
  };
}

/** Loads again when the user returns to the screen, as after a test. */
export function useDepartmentCallPoints(departmentId: string) {
  const navigation = useAppNavigation();
  const result = useRequestResult(departmentId, () => listCallPoints(departmentId));
  const reloadCallPoints = useEffectEvent(() => result.status !== 'loading' && result.retry());
  useEffect(() => navigation.addListener('focus', () => reloadCallPoints()), [navigation]);
  return result;
}
