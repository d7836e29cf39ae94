import { orderBy } from 'es-toolkit';
import type { Notice } from '../../domain/model/notice';
import {
  buildDepartmentNoticeQuery,
  buildReleaseNoticeQuery,
  buildTeamNoticeQuery,
} from '../services/notices/notices';
import { useLiveQuery, type LiveData } from './useLiveData';
import { useStaffSession } from './useSession';

/** The latest team messages and release news, newest first. */
export function useNotices(): LiveData<Notice[]> {
  const { hospital, staff } = useStaffSession();
  const teamNotices = useLiveQuery(buildTeamNoticeQuery(hospital.id));
  const departmentNotices = useLiveQuery(buildDepartmentNoticeQuery(staff));
  const releaseNotices = useLiveQuery(buildReleaseNoticeQuery());

  function retry() {
    teamNotices.retry();
    departmentNotices.retry();
    releaseNotices.retry();
  }

  if (teamNotices.status !== 'ready') return { ...teamNotices, retry };
  if (departmentNotices.status !== 'ready') return { ...departmentNotices, retry };
  if (releaseNotices.status !== 'ready') return { ...releaseNotices, retry };
  const notices = [...teamNotices.data, ...departmentNotices.data, ...releaseNotices.data];
  return { status: 'ready', data: orderBy(notices, ['createdAt'], ['desc']), retry };
}
