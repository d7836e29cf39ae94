import type { z } from 'zod';
import * as v from 'valibot';
import { dateSchema } from '../../../domain/model/document';
import { setStatus } from '../../../domain/calls/callUpdate';
import { startChain } from '../../../domain/calls/chainAlerts';
import { buildNewCall } from '../../../domain/calls/newCall';
import { applyUpgrade } from '../../../domain/calls/patientActions';
import { enforceRoomLimit } from '../../../domain/calls/roomLimit';
import { OPEN_STATUSES } from '../../../domain/calls/status';
import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import { CHAIN_TYPES } from '../../../domain/model/chain';
import type { RoomCodeEntry } from '../../../domain/model/hospital';
import type { CallResults, callSchemas } from '../../../domain/requests/calls';
import { deliverAlert, type PendingSend } from '../alerts/outbox';
import { requirePatient } from '../core/authorization';
import {
  getCollection,
  getHospitalCollections,
  readRequiredDocument,
  type HospitalCollections,
} from '../core/collections';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { addCallRequest, getCallRequestReference } from './callRequests';
import { readCallChain } from './readCallChain';
import { readActiveDocument, runWithRoomCode, summarizeRoom } from './rooms';
import { createStaffDirectory } from './staffDirectory';
import { writeCallUpdate } from './updateCall';

type CreateCallInput = z.output<typeof callSchemas.createCall> & { patientSessionId: string };

/** Every new call writes its room's document, which serializes concurrent calls from the room. */
const roomActivitySchema = v.object({
  id: v.string(),
  recentCalls: v.array(v.object({ type: v.picklist(CHAIN_TYPES), at: dateSchema })),
  lastCallAt: dateSchema,
});

export function getRoomActivities({ hospital }: HospitalCollections) {
  return getCollection(hospital, 'roomActivities', roomActivitySchema);
}

/** A nurse who is with the patient may forget to resolve, so a new call replaces that one. */
function isCallReplaceable(call: Call): boolean {
  return call.status === 'with_patient' && !call.urgentPending;
}

async function writeCall(
  transaction: OptimisticTransaction,
  context: RequestContext,
  { hospitalId, roomId }: RoomCodeEntry,
  { patientSessionId, idempotencyKey, type, reasonKey, text, lang }: CreateCallInput,
): Promise<{ call: Call; pendingSend: PendingSend | null }> {
  const collections = getHospitalCollections(context.database, hospitalId);
  const requestReference = getCallRequestReference(collections, patientSessionId, idempotencyKey);
  const activityReference = getRoomActivities(collections).doc(roomId);
  const [previousRequest, activity, room, hospital, chain] = await Promise.all([
    transaction.get(requestReference),
    transaction.get(activityReference),
    readActiveDocument(collections.rooms.doc(roomId)),
    readRequiredDocument(collections.hospital),
    readCallChain(collections, type),
  ]);
  if (previousRequest !== undefined) {
    if (previousRequest.callId === null) {
      throw new RequestError('call_closed', `Request ${idempotencyKey} was withdrawn`);
    }
    const call = await readRequiredDocument(collections.calls.doc(previousRequest.callId));
    return { call, pendingSend: null };
  }

  const now = context.getCurrentTime();
  const directory = createStaffDirectory(collections, room.departmentId, now);
  // This query must follow the read of the room's activity, or it could miss a concurrent call.
  const [[openCall], department] = await Promise.all([
    transaction.query(
      collections.calls
        .where('patientSessionId', '==', patientSessionId)
        .where('roomId', '==', roomId)
        .where('status', 'in', OPEN_STATUSES),
    ),
    readActiveDocument(collections.departments.doc(room.departmentId)),
    // Every alert needs this list, and the directory keeps it.
    directory.listDepartmentStaffOnShift(),
  ]);
  const recordRequest = (callId: string, createdCall: boolean) =>
    addCallRequest(transaction, requestReference, { callId, createdCall, createdAt: now });

  if (openCall !== undefined && !isCallReplaceable(openCall)) {
    const isUpgrade = type === 'emergency' && openCall.type === 'regular';
    const update = isUpgrade ? await applyUpgrade(openCall, chain, directory, now) : null;
    recordRequest(openCall.id, false);
    const pendingSend = update && (await writeCallUpdate(transaction, context, openCall, update));
    return { call: openCall, pendingSend };
  }

  const recentCalls = enforceRoomLimit(activity?.recentCalls ?? [], type, now);
  transaction.set(activityReference, { id: roomId, recentCalls, lastCallAt: now });
  if (openCall !== undefined) {
    const resolvedCall = setStatus(openCall, 'resolved', patientSessionId, now);
    await writeCallUpdate(transaction, context, openCall, { call: resolvedCall });
  }
  const call = buildNewCall(
    collections.calls.doc().id,
    room,
    summarizeRoom(hospital, department, room),
    { patientSessionId, patientLang: lang, type, reasonKey, text },
    now,
  );
  recordRequest(call.id, true);
  const update = await startChain(call, chain, directory, now);
  return { call, pendingSend: await writeCallUpdate(transaction, context, null, update) };
}

export async function createCall(
  context: RequestContext,
  input: z.output<typeof callSchemas.createCall>,
): Promise<CallResults['createCall']> {
  const patientSessionId = requirePatient(context);
  const { call, pendingSend } = await runWithRoomCode(context, input.roomCode, (roomCodeEntry) =>
    runOptimisticTransaction(context.database, (transaction) =>
      writeCall(transaction, context, roomCodeEntry, { ...input, patientSessionId }),
    ),
  );
  await deliverAlert(context, pendingSend);
  return { hospitalId: call.hospitalId, callId: call.id, createdAtMs: call.createdAt.getTime() };
}
