import { isCallUrgent } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import { openCallsStore } from '../calls/openCallsStore';
import { fetchDocument } from '../firebase/database';
import { getHospitalPath } from '../firebase/paths';
import type { Unsubscribe } from '../firebase/types';

/** The open list does not say why a call left it, so each emergency that leaves is read once. */
export function subscribeToCancelledEmergencies(listener: (call: Call) => void): Unsubscribe {
  let isActive = true;

  async function reportIfCancelled({ hospitalId, id }: Call): Promise<void> {
    const call = await fetchDocument<Call>(getHospitalPath(hospitalId, 'calls', id));
    if (isActive && call?.status === 'cancelled') listener(call);
  }

  const unsubscribe = openCallsStore.subscribe(({ calls, status }, previous) => {
    if (status === 'loading') return;
    for (const call of previous.calls.filter(isCallUrgent)) {
      if (calls.some(({ id }) => id === call.id)) continue;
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
