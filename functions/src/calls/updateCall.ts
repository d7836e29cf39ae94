import { compact, isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { distributeWorkflow } from '../../../domain/calls/callGroup';
import { finalizeCall, type CallUpdate } from '../../../domain/calls/callUpdate';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import type { Call } from '../../../domain/model/call';
import { deliverAlerts, enqueueAlert, type PendingSend } from '../alerts/outbox';
import { getHospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { readCallGroup, type CallGroup } from './callGroups';
import { logNewEvents } from './callLog';
import { createStaffDirectory } from './staffDirectory';
import { isForwardChange, recordStatusChange } from './statusLog';

/** A call keeps this many of its first and of its last events, which bounds the document's size. */
const KEPT_EVENT_COUNT = 100;

function truncateEvents(call: Call): Call {
  const { events } = call;
  if (events.length <= 2 * KEPT_EVENT_COUNT) return call;
  return {
    ...call,
    events: [...events.slice(0, KEPT_EVENT_COUNT), ...events.slice(-KEPT_EVENT_COUNT)],
  };
}

/** Every field is written, because the parser may have converted a call of data format 1. */
export function buildStoredCall(call: Call) {
  return { ...truncateEvents(call), urgentPending: FieldValue.delete() };
}

/** Writes a decision: the group's calls, its log entries and its alerts. `group` is null if it is new. */
export async function writeCallUpdate(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  group: CallGroup | null,
  update: CallUpdate,
): Promise<PendingSend[]> {
  const call = finalizeCall(update);
  const { hospitalId, departmentId } = call;
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const storedCalls = group === null ? [] : [...group.openCalls, group.call];
  const newCalls = group?.openCalls.length
    ? distributeWorkflow(call, group.openCalls, update.ownCall)
    : [call];
  for (const newCall of newCalls) {
    const reference = collections.calls.doc(newCall.id);
    const storedCall = storedCalls.find(({ id }) => id === newCall.id);
    if (storedCall === undefined) transaction.create(reference, newCall);
    else if (!isEqual(newCall, storedCall)) transaction.update(reference, buildStoredCall(newCall));
  }

  const before = group?.call ?? null;
  logNewEvents(transaction, collections, before, call);
  const cancellationSend = isForwardChange(before, call)
    ? await recordStatusChange(transaction, dependencies, call)
    : null;
  const alertSends = (update.alerts ?? []).map(({ kind, loud, recipients }, index) =>
    enqueueAlert(transaction, dependencies, {
      hospitalId,
      departmentId,
      recipients,
      payload: {
        alertId: `${call.id}_${update.call.alertCount + index + 1}`,
        kind,
        callId: call.id,
        helpRequestId: null,
        type: call.type,
        loud,
        roomLabel: call.roomLabel,
      },
    }),
  );
  return compact([cancellationSend, ...alertSends]);
}

export type CallKey = Record<'hospitalId' | 'callId', string>;

export interface DecisionInput extends CallGroup {
  directory: StaffDirectory;
  now: Date;
  transaction: OptimisticTransaction;
}

export type Decide = (input: DecisionInput) => CallUpdate | Promise<CallUpdate>;

/** Applies `decide` to the call's group as part of `transaction`. */
export async function writeDecision(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  { hospitalId, callId }: CallKey,
  decide: Decide,
): Promise<PendingSend[]> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const ownCall = await transaction.getRequired(collections.calls.doc(callId));
  const group = await readCallGroup(transaction, collections, ownCall);
  const now = dependencies.getCurrentTime();
  const directory = createStaffDirectory(collections, group.call.departmentId, now);
  const update = await decide({ ...group, directory, now, transaction });
  return writeCallUpdate(transaction, dependencies, group, update);
}

/** Applies `decide` to the call's group atomically, then delivers the resulting alerts. */
export async function updateCall(
  dependencies: ServerDependencies,
  callKey: CallKey,
  decide: Decide,
): Promise<void> {
  const pendingSends = await runOptimisticTransaction(dependencies.database, (transaction) =>
    writeDecision(transaction, dependencies, callKey, decide),
  );
  await deliverAlerts(dependencies, pendingSends);
}
