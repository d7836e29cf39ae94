import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { playSoundOnce } from '../audio/ringer';
import { buildCallRef } from '../calls/openCallQueries';
import { openCallsStore } from '../calls/openCallsStore';
import { fetchDocument } from '../firebase/database';
import type { Unsubscribe } from '../firebase/types';
import { addCancelledCall } from './boardStore';
import { getOpenBoard } from './openBoard';

/** The open list does not say why a call left it, so each emergency that leaves is read once. */
export function reportCancelledEmergencies(memberId: string): Unsubscribe {
  let isActive = true;

  async function reportIfCancelled({ hospitalId, id }: Call): Promise<void> {
    const call = await fetchDocument(buildCallRef(hospitalId, id));
    if (!isActive || call?.status !== 'cancelled' || call.statusActorId === memberId) return;
    playSoundOnce('notice');
    addCancelledCall(call);
  }

  const unsubscribe = openCallsStore.subscribe(({ calls, status }, previous) => {
    const board = getOpenBoard();
    if (!board || status === 'loading') return;
    for (const call of previous.calls.filter(isCallUrgent)) {
      const isOnBoard = board.departments.some(({ id }) => id === call.departmentId);
      if (!isOnBoard || calls.some(({ id }) => id === call.id)) continue;
      reportIfCancelled(call).catch((error: unknown) =>
        console.warn(`Reading the closed call ${call.id} failed`, error),
      );
    }
  });

  return () => {
    isActive = false;
    unsubscribe();
  };
}
