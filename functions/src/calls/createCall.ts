import type { z } from 'zod';
import { buildCallChain } from '../../../domain/calls/callChain';
import { startChain } from '../../../domain/calls/chainAlerts';
import { buildNewCall } from '../../../domain/calls/newCall';
import {
  addReason,
  applyJoin,
  isNewReason,
  needsUrgentAlert,
} from '../../../domain/calls/patientActions';
import { addRecentCall } from '../../../domain/calls/roomLimit';
import type { StaffDirectory } from '../../../domain/calls/staffDirectory';
import { isCallReplacedBy } from '../../../domain/calls/status';
import { RequestError } from '../../../domain/errors';
import { MAX_CALLS_PER_ROOM, ROOM_CALL_WINDOW_SECONDS } from '../../../domain/limits';
import type { Call } from '../../../domain/model/call';
import type { StepSettings } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
import type { CallResults, callSchemas, RoomSummary } from '../../../domain/requests/calls';
import { deliverAlerts, type PendingSend } from '../alerts/outbox';
import { readPatientSessionId, startPatientSession } from '../bedside/grants';
import { requirePatient } from '../core/authorization';
import {
  getHospitalCollections,
  readRequiredDocument,
  type HospitalCollections,
} from '../core/collections';
import { deriveId } from '../core/derivedIds';
import type { RequestContext } from '../core/operations';
import {
  runOptimisticTransaction,
  type OptimisticTransaction,
} from '../core/optimisticTransaction';
import { rejectIfSuspended } from '../core/suspension';
import type { CallGroup } from './callGroups';
import { addCallRequest, getCallRequestReference } from './callRequests';
import { readChainSources } from './chainSources';
import { addReasonMessage, findOpenGroup, resolveReplacedGroup } from './joinCall';
import { recordRefusal } from './refusedCalls';
import { getRoomActivities, readRoomWithActivity, type RoomActivity } from './roomActivities';
import { readActiveDocument, runWithPatientRoom, summarizeRoom, type RoomLocation } from './rooms';
import { createStaffDirectory } from './staffDirectory';
import { writeCallUpdate } from './updateCall';

type CreateCallInput = z.output<typeof callSchemas.createCall>;

/** A patient's request, with what its decision needs. */
interface CallRequestState extends CreateCallInput {
  patientSessionId: string;
  transaction: OptimisticTransaction;
  context: RequestContext;
  collections: HospitalCollections;
  room: Room;
  summary: RoomSummary;
  chain: StepSettings[];
  directory: StaffDirectory;
  now: Date;
  recentCalls: RoomActivity['recentCalls'];
}

interface CallOutcome {
  /** The phone's call. Null if the request is over the room's limit. */
  call: Pick<Call, 'id' | 'createdAt' | 'requestCount'> | null;
  pendingSends: PendingSend[];
}

/** Counts the request against its room's limit, or returns false if it is over the limit. */
function countRequest({ transaction, collections, room, type, now, ...request }: CallRequestState) {
  const recentCalls = addRecentCall(request.recentCalls, type, now);
  if (recentCalls === null) return false;
  const activity = { id: room.id, recentCalls, lastCallAt: now };
  transaction.set(getRoomActivities(collections).doc(room.id), activity);
  return true;
}

async function refuseRequest(request: CallRequestState): Promise<CallOutcome> {
  const pendingSends = await recordRefusal(request.transaction, request.context, request);
  return { call: null, pendingSends };
}

/** Starts a group, or adds a further phone to the room's open one. */
async function addCall(request: CallRequestState, group: CallGroup | null): Promise<CallOutcome> {
  const { transaction, context, type, reasonKey, text, chain, directory, now } = request;
  const callId = request.collections.calls.doc().id;
  const patientSessionId = startPatientSession(transaction, context, callId);
  const ownCall = buildNewCall(
    callId,
    request.room,
    request.summary,
    { patientSessionId, patientLang: request.lang, type, reasonKey, text },
    now,
  );
  const update = group
    ? await applyJoin(group.call, { ownCall, type, chain }, directory, now)
    : await startChain(ownCall, chain, directory, now);
  const pendingSends = await writeCallUpdate(transaction, context, group, update);
  return { call: { ...update.call, id: ownCall.id }, pendingSends };
}

/** A further request from a phone whose call is open. Its urgent alert is never over the limit. */
async function extendCall(
  request: CallRequestState,
  group: CallGroup,
  storedCall: Call,
): Promise<CallOutcome> {
  const { transaction, collections, type, reasonKey, text, lang, chain, directory, now } = request;
  const messageId = deriveId('reason', request.idempotencyKey);
  const reason = { at: now, reasonKey, text, messageId: text === null ? null : messageId };
  const hasNewReason = isNewReason(storedCall, reason);
  if (!needsUrgentAlert(group.call, type)) {
    if (!hasNewReason) return { call: storedCall, pendingSends: [] };
    if (!countRequest(request)) return refuseRequest(request);
  }
  if (hasNewReason && text !== null) {
    await addReasonMessage(transaction, collections, storedCall, {
      messageId,
      text,
      lang,
      at: now,
    });
  }
  const ownCall = hasNewReason ? addReason(storedCall, reason) : storedCall;
  const update = await applyJoin(group.call, { ownCall, type, chain }, directory, now);
  const pendingSends = await writeCallUpdate(transaction, request.context, group, update);
  return { call: { ...update.call, id: ownCall.id }, pendingSends };
}

async function decideRequest(
  request: CallRequestState,
  group: CallGroup | null,
): Promise<CallOutcome> {
  const { transaction, context, patientSessionId, type, now } = request;
  const ownCall = group?.openCalls.find((call) => call.patientSessionId === patientSessionId);
  if (group && ownCall && !isCallReplacedBy(group.call, type)) {
    return extendCall(request, group, ownCall);
  }

  if (!countRequest(request)) return refuseRequest(request);
  return addCall(request, await resolveReplacedGroup(transaction, context, group, { type, now }));
}

async function writeCall(
  transaction: OptimisticTransaction,
  context: RequestContext,
  { hospitalId, roomId }: RoomLocation,
  uid: string,
  input: CreateCallInput,
): Promise<CallOutcome> {
  const { idempotencyKey } = input;
  const collections = getHospitalCollections(context.database, hospitalId);
  const requestReference = getCallRequestReference(collections, uid, idempotencyKey);
  const [patientSessionId, previousRequest, { room, activity }, hospital, chainSources] =
    await Promise.all([
      readPatientSessionId(context, transaction),
      transaction.get(requestReference),
      readRoomWithActivity(transaction, collections, roomId),
      readRequiredDocument(collections.hospital),
      readChainSources(collections, input.type),
    ]);
  rejectIfSuspended(hospital);
  if (previousRequest !== undefined) {
    const { callId, requestCount } = previousRequest;
    if (callId === null) {
      throw new RequestError('call_closed', `Request ${idempotencyKey} was withdrawn`);
    }
    const call = await readRequiredDocument(collections.calls.doc(callId));
    return { call: { ...call, requestCount }, pendingSends: [] };
  }

  const now = context.getCurrentTime();
  const directory = createStaffDirectory(collections, room.departmentId, now);
  // This query must follow the read of the room's activity, or it could miss a concurrent call.
  const [group, department] = await Promise.all([
    findOpenGroup(transaction, collections, room, patientSessionId),
    readActiveDocument(collections.departments.doc(room.departmentId)),
    // The directory keeps these lists, which the first alert would otherwise wait for.
    directory.listDepartmentStaffOnShift(),
    input.type === 'emergency' && directory.listOnCallDoctorsOnShift(),
  ]);
  const chain = await buildCallChain(chainSources, { ...input, department }, directory);
  const summary = summarizeRoom(hospital, department, room);
  const recentCalls = activity?.recentCalls ?? [];
  const outcome = await decideRequest(
    {
      ...input,
      patientSessionId,
      transaction,
      context,
      collections,
      room,
      summary,
      chain,
      directory,
      now,
      recentCalls,
    },
    group,
  );
  if (outcome.call !== null) {
    const { id: callId, requestCount } = outcome.call;
    const createdCall = !group?.call.groupCallIds.includes(callId);
    addCallRequest(transaction, requestReference, {
      callId,
      createdCall,
      requestCount,
      createdAt: now,
    });
  }
  return outcome;
}

export async function createCall(
  context: RequestContext,
  input: z.output<typeof callSchemas.createCall>,
): Promise<CallResults['createCall']> {
  const uid = requirePatient(context);
  return runWithPatientRoom(context, input.roomCode, async (entry) => {
    const { call, pendingSends } = await runOptimisticTransaction(context.database, (transaction) =>
      writeCall(transaction, context, entry, uid, input),
    );
    await deliverAlerts(context, pendingSends);
    if (call === null) {
      throw new RequestError(
        'call_limit_reached',
        `The room made ${MAX_CALLS_PER_ROOM} ${input.type} calls in ${ROOM_CALL_WINDOW_SECONDS} s`,
      );
    }
    const { id: callId, createdAt, requestCount } = call;
    return { hospitalId: entry.hospitalId, callId, createdAtMs: createdAt.getTime(), requestCount };
  });
}
