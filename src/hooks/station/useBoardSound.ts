import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useState } from 'react';
import {
  CALL_SNOOZE_MINUTES,
  listRingTargets,
  OUTAGE_SNOOZE_MINUTES,
} from '../../../domain/station/boardSound';
import { useAudioStore } from '../../services/audio/audioStore';
import { playSoundOnce, prepareSounds, setRingSound } from '../../services/audio/ringer';
import { selectMostUrgentSound } from '../../services/audio/sounds';
import { connectionStore } from '../../services/connection/connectionStore';
import { getServerTime } from '../../services/serverClock';
import { useAlertSuppression } from '../useAlertSuppression';
import { useOwnStaffId } from '../useSession';
import type { Board } from './useBoard';

interface Snooze {
  /** What was ringing when the snooze began. Anything newer sounds at once. */
  keys: string[];
  /** Nothing can be accepted during an outage, so its snooze also covers emergencies, and ends with it. */
  isForOutage: boolean;
  minutes: number;
  endsAt: Date;
}

function useSnooze() {
  const [snooze, setSnooze] = useState<Snooze | null>(null);
  useEffect(() => {
    if (snooze === null) return;
    const timer = setTimeout(() => setSnooze(null), snooze.minutes * 60_000);
    const stopWatchingConnection = connectionStore.subscribe(({ status }) => {
      if (snooze.isForOutage && status !== 'lost') setSnooze(null);
    });
    return () => {
      clearTimeout(timer);
      stopWatchingConnection();
    };
  }, [snooze]);
  return [snooze, setSnooze] as const;
}

/** Rings for the board's unanswered calls and help requests, and for a lost connection. */
export function useBoardSound(board: Board, isActive: boolean) {
  const ownStaffId = useOwnStaffId();
  const isBlocked = useAudioStore((state) => state.isBlocked);
  const [snooze, setSnooze] = useSnooze();
  const isLost = board.connectionStatus === 'lost';

  // A call restored from storage may have been answered long ago.
  const targets =
    isActive && board.loadStatus !== 'restored'
      ? listRingTargets(board.monitoredCalls, board.helpRequests, ownStaffId)
      : [];
  const isOutageSnoozed = snooze?.isForOutage === true;
  const audibleTargets = targets.filter(({ snoozeKey }) => !snooze?.keys.includes(snoozeKey));
  const callSound = selectMostUrgentSound(audibleTargets.map(({ sound }) => sound));
  const outageSound = isActive && isLost && !isOutageSnoozed ? 'connection_lost' : null;

  useEffect(() => {
    if (isActive) prepareSounds();
  }, [isActive]);
  useEffect(() => setRingSound('board', callSound), [callSound]);
  useEffect(() => setRingSound('connection', outageSound), [outageSound]);
  useEffect(
    () => () => {
      setRingSound('board', null);
      setRingSound('connection', null);
    },
    [],
  );

  // A hand-over to this person and a call that a filter hides still get the full-screen alert.
  const isShownByBoard = (id: string) =>
    board.helpRequests.some((request) => request.id === id) ||
    board.visibleCalls.some(
      (call) =>
        call.id === id && (call.holderStaffId === null || call.holderStaffId !== ownStaffId),
    );
  useAlertSuppression(targets.map(({ id }) => id).filter(isShownByBoard));

  const minutes = isLost ? OUTAGE_SNOOZE_MINUTES : CALL_SNOOZE_MINUTES;
  const isRinging = callSound !== null || outageSound !== null;
  const isSnoozed = snooze !== null && !isRinging && (isOutageSnoozed || targets.length > 0);
  return {
    isBlocked,
    canSnooze: isRinging && (isLost || callSound !== 'emergency'),
    snoozeMinutes: minutes,
    snoozeEndsAt: isSnoozed ? snooze.endsAt : null,
    startSnooze: () =>
      setSnooze({
        keys: targets.map(({ snoozeKey }) => snoozeKey),
        isForOutage: isLost,
        minutes,
        endsAt: addMinutes(getServerTime(), minutes),
      }),
    endSnooze: () => setSnooze(null),
    playTestSound: () => {
      prepareSounds();
      playSoundOnce('notice');
    },
  };
}

export type BoardSound = ReturnType<typeof useBoardSound>;
