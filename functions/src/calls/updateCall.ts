import { isEqual, pickBy } from 'es-toolkit';
import { finalizeCall, type CallUpdate } from '../../../domain/calls/callUpdate';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import type { Call, CallEvent } from '../../../domain/model/call';
import type { LogChange } from '../../../domain/model/logEntry';
import { deliverAlert, enqueueAlert, type PendingSend } from '../alerts/outbox';
import { addLogEntry, listChanges } from '../core/activityLog';
import { getHospitalCollections, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { createStaffDirectory } from './staffDirectory';
import { isForwardChange, recordStatusChange } from './statusLog';

/** Bounds the document's size. The activity log keeps every event. */
const MAX_EVENT_COUNT = 100;

function listEventChanges(event: CallEvent, before: Call | null, after: Call): LogChange[] {
  if (event.kind === 'escalated') return listChanges({}, { step: after.escalationStep + 1 });
  return listChanges(
    { status: before?.status, holder: before?.holderName },
    { status: after.status, holder: after.holderName },
  );
}

function logNewEvents(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  before: Call | null,
  after: Call,
): void {
  for (const event of after.events.slice(before?.events.length ?? 0)) {
    // An acceptance is a forward status change, which `recordStatusChange` logs.
    if (event.kind === 'accepted') continue;
    addLogEntry(transaction, collections, {
      action: `call_${event.kind}`,
      actor: event.staffId ? { id: event.staffId, displayName: event.staffName ?? '' } : null,
      targetId: after.id,
      targetLabel: after.roomLabel,
      departmentId: after.departmentId,
      changes: listEventChanges(event, before, after),
      at: event.at,
    });
  }
}

/** Writes a decision: the call, its log entries and its alert. `before` is null for a new call. */
export async function writeCallUpdate(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  before: Call | null,
  update: CallUpdate,
): Promise<PendingSend | null> {
  const call = finalizeCall(update);
  const collections = getHospitalCollections(dependencies.database, call.hospitalId);
  const reference = collections.calls.doc(call.id);
  logNewEvents(transaction, collections, before, call);

  if (before === null) {
    transaction.create(reference, call);
  } else {
    const storedCall = { ...call, events: call.events.slice(-MAX_EVENT_COUNT) };
    const changes = pickBy(storedCall, (value, field) => !isEqual(value, before[field]));
    if (Object.keys(changes).length > 0) transaction.update(reference, changes);
  }

  const cancellationSend = isForwardChange(before, call)
    ? await recordStatusChange(transaction, dependencies, call)
    : null;
  if (update.alert === undefined) return cancellationSend;
  const { kind, loud, recipients } = update.alert;
  return enqueueAlert(transaction, dependencies, {
    hospitalId: call.hospitalId,
    departmentId: call.departmentId,
    recipients,
    payload: {
      alertId: `${call.id}_${call.alertCount}`,
      kind,
      callId: call.id,
      helpRequestId: null,
      type: call.type,
      loud,
      roomLabel: call.roomLabel,
    },
  });
}

export type CallKey = Record<'hospitalId' | 'callId', string>;

export interface DecisionInput {
  call: Call;
  directory: StaffDirectory;
  now: Date;
  transaction: OptimisticTransaction;
}

/** Applies `decide` to the current call atomically, then delivers the resulting alert. */
export async function updateCall(
  dependencies: ServerDependencies,
  { hospitalId, callId }: CallKey,
  decide: (input: DecisionInput) => CallUpdate | Promise<CallUpdate>,
): Promise<void> {
  const collections = getHospitalCollections(dependencies.database, hospitalId);
  const pendingSend = await runOptimisticTransaction(dependencies.database, async (transaction) => {
    const call = await transaction.getRequired(collections.calls.doc(callId));
    const now = dependencies.getCurrentTime();
    const directory = createStaffDirectory(collections, call.departmentId, now);
    const update = await decide({ call, directory, now, transaction });
    return writeCallUpdate(transaction, dependencies, call, update);
  });
  await deliverAlert(dependencies, pendingSend);
}
