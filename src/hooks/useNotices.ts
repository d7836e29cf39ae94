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
  const data = [...teamNotices.data, ...releaseNotices.data].sort(
    (first, second) => second.createdAt.getTime() - first.createdAt.getTime(),
  );
  return { status: 'ready', data, retry };
}
