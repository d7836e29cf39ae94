import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { JOB_STALE_SECONDS } from '../../domain/station/serviceHealth';
import { readDocument } from '../../functions/src/core/collections';
import { getJobHeartbeatReference } from '../../functions/src/escalation/jobHeartbeat';
import type { Deployment, Problem } from './deployment';

export async function checkJobHeartbeat(deployment: Deployment): Promise<Problem[]> {
  const heartbeat = await readDocument(getJobHeartbeatReference(deployment.database));
  const ageSeconds =
    heartbeat && differenceInSeconds(deployment.getCurrentTime(), heartbeat.lastRunAt);
  if (ageSeconds !== undefined && ageSeconds <= JOB_STALE_SECONDS) return [];
  return [
    {
      finding:
        ageSeconds === undefined
          ? 'The job has never finished a poll.'
          : `The job last finished a poll ${ageSeconds} s ago.`,
      fix: `Check that both escalation jobs are enabled in Cloud Scheduler, then read: firebase functions:log --project ${deployment.projectId} --only escalateOnEvenMinutes,escalateOnOddMinutes`,
    },
  ];
}
