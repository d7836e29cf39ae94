import { startOfMinute } from 'date-fns/startOfMinute';
import { getWallClockTime, type LocalTime } from '../../../domain/shifts/gaps';
import { useServerTime } from '../useServerTime';
import { useStaffSession } from '../useSession';

/** The hospital's wall-clock time. It renders again once a minute. */
export function useHospitalTime(): LocalTime {
  const { timeZone } = useStaffSession().hospital;
  const minuteMs = useServerTime((now) => startOfMinute(now).getTime());
  return getWallClockTime(new Date(minuteMs), timeZone);
}
