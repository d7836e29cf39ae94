import { sortBy } from 'es-toolkit';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import { setStatus } from '../../../domain/calls/callUpdate';
import { isCallReplacedBy, OPEN_STATUSES } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { ChainType } from '../../../domain/model/chain';
import type { Language } from '../../../domain/languages';
import type { Room } from '../../../domain/model/hospital';
import { getChatCollections } from '../chat/chatCollections';
import { buildContentFields } from '../chat/messageContent';
import { readValidDocuments, type HospitalCollections } from '../core/collections';
import type { ServerDependencies } from '../core/dependencies';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { readCallGroup, type CallGroup } from './callGroups';
import { writeCallUpdate } from './updateCall';

/**
 * The group that a request from `room` joins. A room has one, except in data format 1, where each
 * phone's call stands alone. Then the phone's own call comes first, and otherwise the oldest.
 */
export async function findOpenGroup(
  transaction: OptimisticTransaction,
  collections: HospitalCollections,
  room: Room,
  patientSessionId: string,
): Promise<CallGroup | null> {
  const roomCalls = await readValidDocuments(
    collections.calls.where('roomId', '==', room.id).where('status', 'in', OPEN_STATUSES),
  );
  const openCalls = roomCalls.filter((call) => !isTestCall(call));
  const candidate =
    openCalls.find((openCall) => openCall.patientSessionId === patientSessionId) ??
    sortBy(openCalls, ['createdAt']).find(({ departmentId }) => departmentId === room.departmentId);
  // Reading it again, through `transaction`, makes the commit depend on it.
  const call = candidate && (await transaction.get(collections.calls.doc(candidate.id)));
  if (call === undefined) return null;
  const group = await readCallGroup(transaction, collections, call);
  return group.openCalls.length > 0 ? group : null;
}

/** Resolves `group` if a new call of `type` replaces it. Returns the group that the call joins. */
export async function resolveReplacedGroup(
  transaction: OptimisticTransaction,
  dependencies: ServerDependencies,
  group: CallGroup | null,
  { type, now }: { type: ChainType; now: Date },
): Promise<CallGroup | null> {
  if (group === null || !isCallReplacedBy(group.call, type)) return group;
  const call = setStatus(group.call, 'resolved', null, now);
  await writeCallUpdate(transaction, dependencies, group, { call });
  return null;
}

/** A further text is also a chat message, which keeps it and lets each reader translate it. */
export async function addReasonMessage(
  transaction: OptimisticTransaction,
  { calls }: HospitalCollections,
  { id: callId, hospitalId }: Call,
  { messageId, text, lang, at }: { messageId: string; text: string; lang: Language; at: Date },
): Promise<void> {
  const content = { kind: 'text', text } as const;
  transaction.create(getChatCollections(calls.doc(callId)).messages.doc(messageId), {
    ...(await buildContentFields({ hospitalId, callId, messageId, lang, content })),
    id: messageId,
    callId,
    senderKind: 'patient',
    staffId: null,
    staffName: null,
    translations: {},
    createdAt: at,
  });
}
