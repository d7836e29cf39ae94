import { orderBy } from 'es-toolkit';
import type { Notice } from '../../domain/model/notice';
import {
  buildDepartmentNoticeQuery,
  buildReleaseNoticeQuery,
  buildTeamNoticeQuery,
} from '../services/notices/notices';
import { combineLiveData, useLiveQuery, type LiveData } from './useLiveData';
import { useStaffSession } from './useSession';

/** The latest team messages and release news, newest first. */
export function useNotices(): LiveData<Notice[]> {
  const { hospital, staff } = useStaffSession();
  const teamNotices = useLiveQuery(buildTeamNoticeQuery(hospital.id));
  const departmentNotices = useLiveQuery(buildDepartmentNoticeQuery(staff));
  const releaseNotices = useLiveQuery(buildReleaseNoticeQuery());
  const sources = [teamNotices, departmentNotices, releaseNotices];
  return combineLiveData(sources, () =>
    orderBy(
      sources.flatMap(({ data }) => data ?? []),
      ['createdAt'],
      ['desc'],
    ),
  );
}
