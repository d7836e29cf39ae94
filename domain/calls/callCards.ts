import type { AddedReason, Call } from '../model/call';

/** The open calls of one group, with the fields of the first, whose workflow they all share. */
export type CallCard = Call & { calls: Call[] };

export type CallReason = Omit<AddedReason, 'at'> & { callId: string };

export function getGroupId({ id, groupCallIds }: Pick<Call, 'id' | 'groupCallIds'>): string {
  return groupCallIds[0] ?? id;
}

export function sortByJoinOrder(calls: readonly Call[]): Call[] {
  const getIndex = (call: Call) => call.groupCallIds.indexOf(call.id);
  return [...calls].sort((first, second) => getIndex(first) - getIndex(second));
}

/** One card for each group, in the order of `calls`. */
export function groupCalls(calls: readonly Call[]): CallCard[] {
  const cardsByGroupId = new Map<string, CallCard>();
  for (const call of calls) {
    const groupId = getGroupId(call);
    const members = sortByJoinOrder([...(cardsByGroupId.get(groupId)?.calls ?? []), call]);
    cardsByGroupId.set(groupId, { ...(members[0] ?? call), calls: members });
  }
  return [...cardsByGroupId.values()];
}

/** `callId` may belong to a phone that has since cancelled, as in an earlier alert. */
export function findCard<Card extends Call>(
  cards: readonly Card[],
  callId: string,
): Card | undefined {
  return cards.find((card) => card.groupCallIds.includes(callId));
}

/** One phone's reasons, oldest first. A null `messageId` marks the call's own `text`. */
export function listReasons(call: Call): CallReason[] {
  return [{ ...call, messageId: null }, ...call.addedReasons]
    .filter(({ reasonKey, text }) => reasonKey !== null || text !== null)
    .map(({ reasonKey, text, messageId }) => ({ callId: call.id, messageId, reasonKey, text }));
}
