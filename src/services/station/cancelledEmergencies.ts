import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { orderBy } from 'es-toolkit';
import superjson from 'superjson';
import * as v from 'valibot';
import { URGENT_CALL_TYPES } from '../../../domain/calls/status';
import { callSchema, type Call } from '../../../domain/model/call';
import { playSoundOnce } from '../audio/ringer';
import { connectionStore } from '../connection/connectionStore';
import { getHospitalPath } from '../firebase/paths';
import { subscribeToQueryUnion } from '../firebase/queryUnion';
import type { QuerySpec, Unsubscribe } from '../firebase/types';
import { getMemberSession } from '../session/sessionStore';
import { createStoredValue } from '../storage/storedValue';
import { boardStore, setCancelledCalls } from './boardStore';
import { getOpenBoard, subscribeToBoard } from './openBoard';

const MAX_NOTICE_AGE_HOURS = 24;
const MAX_DISMISSAL_COUNT = 200;

const progressSchema = v.object({
  memberId: v.string(),
  /** Every cancellation from this server time on gets a notice. Null while the board is closed. */
  watchedSince: v.nullable(v.date()),
  dismissedCallIds: v.array(v.string()),
});
type Progress = v.InferOutput<typeof progressSchema>;

const storedProgress = createStoredValue(
  'wardlight.cancelledEmergencies.v1',
  progressSchema,
  superjson,
);

/** Null until it has been read from storage. */
let progress: Progress | null = null;
let cancelledEmergencies: Call[] = [];

function saveProgress(nextProgress: Progress): void {
  progress = nextProgress;
  storedProgress.write(progress);
}

function showNotices(): void {
  const calls = cancelledEmergencies.filter(({ id }) => !progress?.dismissedCallIds.includes(id));
  setCancelledCalls(orderBy(calls, ['statusChangedAt'], ['desc']));
}

export function dismissCancelledCall(callId: string): void {
  if (progress === null) return;
  const dismissedCallIds = [...progress.dismissedCallIds, callId].slice(-MAX_DISMISSAL_COUNT);
  saveProgress({ ...progress, dismissedCallIds });
  showNotices();
}

function buildCancelledCallQuery(departmentId: string, since: Date): QuerySpec<Call> {
  return {
    path: getHospitalPath(getMemberSession().hospital.id, 'calls'),
    schema: callSchema,
    where: [
      ['departmentId', '==', departmentId],
      ['status', '==', 'cancelled'],
      ['type', 'in', URGENT_CALL_TYPES],
      ['statusChangedAt', '>=', since],
    ],
  };
}

function subscribeToCancellations(memberId: string, departmentIds: string[], since: Date) {
  return subscribeToQueryUnion(
    departmentIds.map((id) => buildCancelledCallQuery(id, since)),
    {
      onData: (calls) => {
        const knownIds = cancelledEmergencies.map(({ id }) => id);
        cancelledEmergencies = calls.filter(({ statusActorId }) => statusActorId !== memberId);
        showNotices();
        const { cancelledCalls } = boardStore.getState();
        if (cancelledCalls.some(({ id }) => !knownIds.includes(id))) playSoundOnce('notice');
      },
      onError: (error) => console.warn('The listener on cancelled calls failed', error),
    },
  );
}

/**
 * Asks the server which emergencies were cancelled since the board was opened. The open list would
 * miss one that came and went during an outage or a reload.
 */
export function reportCancelledEmergencies(memberId: string): Unsubscribe {
  let isActive = true;
  let listener: { departmentKey: string; stop: Unsubscribe } | null = null;

  function updateListener(): void {
    const { lastConfirmedAt } = connectionStore.getState();
    if (progress === null || lastConfirmedAt === null) return;
    const departmentIds = getOpenBoard()?.departments.map(({ id }) => id);
    if (departmentIds?.join() === listener?.departmentKey) return;
    listener?.stop();
    listener = null;

    if (departmentIds === undefined) {
      const hasNotices = boardStore.getState().cancelledCalls.length > 0;
      if (!hasNotices) saveProgress({ ...progress, watchedSince: null });
      return;
    }
    // The board can show a call before its first confirmation arrives.
    const watchedSince = progress.watchedSince ?? subMinutes(lastConfirmedAt, 1);
    saveProgress({ ...progress, watchedSince });
    const since = max([watchedSince, subHours(lastConfirmedAt, MAX_NOTICE_AGE_HOURS)]);
    // A result changes the board's store, which calls this function again.
    listener = { departmentKey: departmentIds.join(), stop: () => undefined };
    listener.stop = subscribeToCancellations(memberId, departmentIds, since);
  }

  void storedProgress.read().then((stored) => {
    if (!isActive) return;
    progress =
      stored?.memberId === memberId
        ? stored
        : { memberId, watchedSince: null, dismissedCallIds: [] };
    updateListener();
  });
  const stopFunctions = [
    subscribeToBoard(updateListener),
    connectionStore.subscribe(updateListener),
  ];

  return () => {
    isActive = false;
    stopFunctions.forEach((stop) => stop());
    listener?.stop();
    progress = null;
    cancelledEmergencies = [];
  };
}
