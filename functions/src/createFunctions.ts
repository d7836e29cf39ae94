import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { projectID } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { callSchema, type Call } from '../../domain/model/call';
import { parseDocument } from '../../domain/model/document';
import { handleCallWritten } from './calls/statusLog';
import { reportInvalidDocument } from './core/collections';
import type { ServerDependencies } from './core/dependencies';
import { createCallable } from './createCallable';
import { runEscalationJob } from './escalation/escalationJob';
import {
  createAuthCheck,
  createCallFunctionCheck,
  createSiteCheck,
} from './escalation/serviceChecks';
import { runServiceProbe } from './escalation/serviceProbe';
import { runMigrationJob } from './migrations/migrationJob';
import { MIGRATIONS } from './migrations/migrations';
import { runTotalsJob } from './reports/totalsJob';
import { runPurgeJob } from './retention/purgeJob';
import { runShiftJob } from './shifts/shiftJob';

/** The build inlines the app's setting, so that both sides name the same region. */
const REGION = process.env.EXPO_PUBLIC_FUNCTIONS_REGION ?? 'us-central1';

/** Bounds the cost of a flood of requests. An instance serves 80 at a time. */
const MAX_INSTANCE_COUNT = 10;
const MAX_CALL_INSTANCE_COUNT = 30;

/** Just under a schedule's two-minute period, because the scheduler skips a start during a run. */
const ESCALATION_RUN_MS = 110_000;
/** Half of the shift schedule's period and timeout. */
const MIGRATION_RUN_MS = 30_000;

async function runEscalationAndProbe(dependencies: ServerDependencies): Promise<void> {
  // The build inlines the app's setting.
  const webOrigin = process.env.EXPO_PUBLIC_WEB_ORIGIN;
  const functionsOrigin = `https://${REGION}-${projectID.value()}.cloudfunctions.net`;
  const checks = {
    callFunction: createCallFunctionCheck(`${functionsOrigin}/handleCallRequest`),
    auth: createAuthCheck(dependencies.auth),
    ...(webOrigin && { site: createSiteCheck(webOrigin) }),
  };
  const signal = AbortSignal.timeout(ESCALATION_RUN_MS);
  await Promise.all([
    runEscalationJob(dependencies, signal),
    runServiceProbe(dependencies, checks, signal),
  ]);
}

/** Two schedules start on alternating minutes, so one run is alive whenever the other restarts. */
function createEscalationSchedule(dependencies: ServerDependencies, schedule: string) {
  // The job mostly waits, and a third of a vCPU costs about a third as much.
  return onSchedule({ schedule, timeoutSeconds: 120, memory: '512MiB', cpu: 'gcf_gen1' }, () =>
    runEscalationAndProbe(dependencies),
  );
}

/** An invalid call is logged, because the trigger would retry a thrown error in vain. */
function parseCall(snapshot: DocumentSnapshot | undefined): Call | undefined {
  try {
    return snapshot?.exists
      ? parseDocument(callSchema, snapshot.data(), snapshot.ref.path)
      : undefined;
  } catch (error) {
    return reportInvalidDocument(error);
  }
}

export function createFunctions(dependencies: ServerDependencies) {
  setGlobalOptions({ region: REGION, maxInstances: MAX_INSTANCE_COUNT });
  return {
    handleCallRequest: createCallable(dependencies, 'handleCallRequest', {
      memory: '512MiB',
      minInstances: 1,
      maxInstances: MAX_CALL_INSTANCE_COUNT,
    }),
    handleAccountRequest: createCallable(dependencies, 'handleAccountRequest', {
      memory: '512MiB',
    }),
    handleAdminRequest: createCallable(dependencies, 'handleAdminRequest', {
      memory: '512MiB',
      timeoutSeconds: 300,
    }),
    handleTranslationRequest: createCallable(dependencies, 'handleTranslationRequest', {
      memory: '2GiB',
    }),
    logCallStatus: onDocumentWritten(
      { document: 'hospitals/{hospitalId}/calls/{callId}', retry: true },
      ({ data }) =>
        handleCallWritten(dependencies, parseCall(data?.before), parseCall(data?.after)),
    ),
    escalateOnEvenMinutes: createEscalationSchedule(dependencies, '*/2 * * * *'),
    escalateOnOddMinutes: createEscalationSchedule(dependencies, '1-59/2 * * * *'),
    applyShiftSchedules: onSchedule('* * * * *', () =>
      runShiftJob(dependencies).finally(() =>
        runMigrationJob(dependencies, MIGRATIONS, AbortSignal.timeout(MIGRATION_RUN_MS)),
      ),
    ),
    updateReportTotals: onSchedule('* * * * *', () => runTotalsJob(dependencies)),
    purgeExpiredData: onSchedule(
      { schedule: '17 */6 * * *', timeoutSeconds: 1800, memory: '512MiB' },
      () => runPurgeJob(dependencies),
    ),
  };
}
