import { formatLocalTime } from '../../../domain/calendarDays';
import type { LocalTime } from '../../../domain/shifts/gaps';
import { useServerTime } from '../useServerTime';
import { useStaffSession } from '../useSession';

/** The hospital's wall-clock time. It renders again once a minute. */
export function useHospitalTime(): LocalTime {
  const { timeZone } = useStaffSession().hospital;
  const text = useServerTime((now) => formatLocalTime(now, timeZone).slice(0, 16));
  return { day: text.slice(0, 10), time: text.slice(11) };
}
