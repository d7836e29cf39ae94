import { orderBy } from 'es-toolkit';
import type { Notice } from '../../domain/model/notice';
import { buildReleaseNoticeQuery, buildTeamNoticeQuery } from '../services/notices/notices';
import { useLiveQuery, type LiveData } from './useLiveData';
import { useStaffSession } from './useSession';

/** The latest team messages and release news, newest first. */
export function useNotices(): LiveData<Notice[]> {
  const { hospital } = useStaffSession();
  const teamNotices = useLiveQuery(buildTeamNoticeQuery(hospital.id));
  const releaseNotices = useLiveQuery(buildReleaseNoticeQuery());

  function retry() {
    teamNotices.retry();
    releaseNotices.retry();
  }

  if (teamNotices.status !== 'ready') return { ...teamNotices, retry };
  if (releaseNotices.status !== 'ready') return { ...releaseNotices, retry };
  const data = orderBy([...teamNotices.data, ...releaseNotices.data], ['createdAt'], ['desc']);
  return { status: 'ready', data, retry };
}
