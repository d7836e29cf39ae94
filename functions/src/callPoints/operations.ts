import { startTestCall } from '../../../domain/callPoints/testCall';
import { RequestError } from '../../../domain/errors';
import type { Room } from '../../../domain/model/hospital';
import {
  callPointSchemas,
  type CallPointInput,
  type CallPointResults,
  type SerializedCallPoint,
} from '../../../domain/requests/callPoints';
import { deliverAlerts } from '../alerts/outbox';
import {
  readActiveDocument,
  readActiveRooms,
  runWithRoomCode,
  summarizeRoom,
} from '../calls/rooms';
import { arriveAtCall } from '../calls/staffActions';
import { writeCallUpdate } from '../calls/updateCall';
import { requireDepartmentManager, requireStaff, type StaffContext } from '../core/authorization';
import { readRequiredDocument } from '../core/collections';
import { getIdempotentReference } from '../core/idempotentReference';
import { defineOperations, type RequestContext } from '../core/operations';
import { runOptimisticTransaction } from '../core/optimisticTransaction';
import { enforceRateLimit, RATE_LIMITS } from '../core/rateLimit';

function serializeCallPoint({ id, departmentId, label, lastTest }: Room): SerializedCallPoint {
  const serializedTest = lastTest && {
    atMs: lastTest.at.getTime(),
    testerName: lastTest.testerName,
  };
  return { id, departmentId, label, lastTest: serializedTest };
}

/** Resolves the code as a patient's call does, and refuses the code of another hospital. */
function readOwnRoom(context: StaffContext, roomCode: string) {
  const { rooms, departments } = context.collections;
  return runWithRoomCode(context, roomCode, async ({ hospitalId, roomId }) => {
    if (hospitalId !== context.hospitalId) {
      throw new RequestError('forbidden', 'The roomCode belongs to another hospital');
    }
    const room = await readActiveDocument(rooms.doc(roomId));
    return { room, department: await readActiveDocument(departments.doc(room.departmentId)) };
  });
}

async function findCallPoint(
  requestContext: RequestContext,
  { roomCode }: CallPointInput<'findCallPoint'>,
): Promise<CallPointResults['findCallPoint']> {
  const { room } = await readOwnRoom(await requireStaff(requestContext), roomCode);
  return serializeCallPoint(room);
}

async function startCallPointTest(
  requestContext: RequestContext,
  { roomCode, idempotencyKey }: CallPointInput<'startCallPointTest'>,
): Promise<CallPointResults['startCallPointTest']> {
  const context = await requireStaff(requestContext);
  const { collections, staff: tester } = context;
  const { room, department } = await readOwnRoom(context, roomCode);
  await enforceRateLimit(context, RATE_LIMITS.callPointTest, tester.id);
  const summary = summarizeRoom(await readRequiredDocument(collections.hospital), department, room);
  const reference = getIdempotentReference(collections.calls, context, idempotencyKey);

  const pendingSends = await runOptimisticTransaction(context.database, async (transaction) => {
    if ((await transaction.get(reference)) !== undefined) return [];
    const update = startTestCall(reference.id, { room, summary, tester }, context.getCurrentTime());
    return writeCallUpdate(transaction, context, null, update);
  });
  await deliverAlerts(context, pendingSends);
  return { callId: reference.id };
}

async function listCallPoints(
  requestContext: RequestContext,
  { departmentId }: CallPointInput<'listCallPoints'>,
): Promise<CallPointResults['listCallPoints']> {
  const context = await requireStaff(requestContext);
  requireDepartmentManager(context, departmentId);
  await enforceRateLimit(context, RATE_LIMITS.bedList, context.staff.id);
  const rooms = await readActiveRooms(context.collections, departmentId);
  return { callPoints: rooms.map(serializeCallPoint) };
}

export const callPointOperations = defineOperations<typeof callPointSchemas, CallPointResults>(
  callPointSchemas,
  { findCallPoint, startCallPointTest, arriveAtCall, listCallPoints },
);
