import { isOnBreak } from '../../domain/careTeams/breaks';
import { useServerTime } from './useServerTime';
import { useStaffSession } from './useSession';

export function useIsOnBreak(): boolean {
  const { staff } = useStaffSession();
  return useServerTime((now) => isOnBreak(staff, now));
}
