import type { z } from 'zod';
import { buildCallChain } from '../../../domain/calls/callChain';
import { applyEntry } from '../../../domain/calls/enteredCalls';
import { buildNewCall } from '../../../domain/calls/newCall';
import type { callSchemas } from '../../../domain/requests/calls';
import { deliverAlerts, type PendingSend } from '../alerts/outbox';
import { requireAccess, requireActingStaff, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';
import { readChainSources } from './chainSources';
import { findOpenGroup, resolveReplacedGroup } from './joinCall';
import { getRoomActivities, readRoomWithActivity } from './roomActivities';
import { readActiveDocument, summarizeRoom } from './rooms';
import { createStaffDirectory } from './staffDirectory';
import { writeCallUpdate } from './updateCall';

type EnterCallInput = z.output<typeof callSchemas.enterCall>;

async function writeEnteredCall(
  transaction: OptimisticTransaction,
  context: StaffContext,
  callId: string,
  { roomId, type, reasonKey, isInRoom }: EnterCallInput,
): Promise<PendingSend[]> {
  const { collections, staff } = context;
  const [existingCall, { room, activity }, hospital, chainSources] = await Promise.all([
    transaction.get(collections.calls.doc(callId)),
    readRoomWithActivity(transaction, collections, roomId),
    readRequiredDocument(collections.hospital),
    readChainSources(collections, type),
  ]);
  if (existingCall !== undefined) return [];
  requireAccess(context, { ...room, alertedStaffIds: [] });

  const now = context.getCurrentTime();
  const directory = createStaffDirectory(collections, room.departmentId, now);
  // No sign-in has this id, so no patient can read the call.
  const patientSessionId = `entered-${callId}`;
  const [openGroup, department] = await Promise.all([
    findOpenGroup(transaction, collections, room, patientSessionId),
    readActiveDocument(collections.departments.doc(room.departmentId)),
  ]);
  // The write serializes the room's calls. An entered call does not use up the patient's limit.
  transaction.set(getRoomActivities(collections).doc(room.id), {
    id: room.id,
    recentCalls: activity?.recentCalls ?? [],
    lastCallAt: now,
  });

  const group = await resolveReplacedGroup(transaction, context, openGroup, { type, now });
  const newCall = buildNewCall(
    callId,
    room,
    summarizeRoom(hospital, department, room),
    { patientSessionId, patientLang: hospital.defaultLang, type, reasonKey, text: null },
    now,
  );
  const chain = await buildCallChain(chainSources, { department, reasonKey }, directory);
  const entry = { newCall, type, staff, isInRoom, chain, settings: hospital.alertSettings };
  return writeCallUpdate(
    transaction,
    context,
    group,
    await applyEntry(group?.call, entry, directory, now),
  );
}

/** "Add call": a request that a patient called out or phoned in. */
export async function enterCall(
  requestContext: RequestContext,
  input: EnterCallInput,
): Promise<void> {
  const context = await requireActingStaff(requestContext);
  await enforceRateLimit(context, RATE_LIMITS.enteredCall, context.staff.id);
  // At a shared post, a different person may enter the PIN for a retry.
  const callId = deriveId((context.sharedPost ?? context.staff).id, input.idempotencyKey);
  const pendingSends = await runOptimisticTransaction(context.database, (transaction) =>
    writeEnteredCall(transaction, context, callId, input),
  );
  await deliverAlerts(context, pendingSends);
}
