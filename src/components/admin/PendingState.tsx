import type { LiveData } from '../../hooks/useLiveData';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';

/** Stands in for content until all of `sources` are ready. */
export function PendingState({
  sources,
}: {
  sources: Pick<LiveData<unknown>, 'status' | 'retry'>[];
}) {
  const failures = sources.filter(({ status }) => status === 'error');
  if (failures.length === 0) return <LoadingState />;
  return <ErrorState onRetry={() => failures.forEach((failure) => failure.retry())} />;
}
