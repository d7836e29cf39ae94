import { getLocalDay, type Day, type DayRange } from '../../../domain/calendarDays';
import { isValidReportRange } from '../../../domain/reports/periods';
import type { ReportParams } from '../navigation/routes';
import { useManagedDepartments } from '../useManagedDepartments';
import { useServerTime } from '../useServerTime';
import { useStaffSession } from '../useSession';

export function useToday(): Day {
  const { timeZone } = useStaffSession().hospital;
  return useServerTime((now) => getLocalDay(now, timeZone));
}

/** What a screen starts with. A link can hold anything, so an unusable value is ignored. */
export function useInitialFilters(params: ReportParams) {
  const { isAdmin } = useStaffSession().staff;
  const departments = useManagedDepartments();
  const linkedDepartment = departments.find(({ id }) => id === params?.departmentId);
  const defaultDepartment = isAdmin ? undefined : departments[0];
  const range: DayRange = { firstDay: params?.firstDay ?? '', lastDay: params?.lastDay ?? '' };
  return {
    departmentId: (linkedDepartment ?? defaultDepartment)?.id ?? null,
    range: isValidReportRange(range) ? range : null,
  };
}
