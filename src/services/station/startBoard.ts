import { connectionStore } from '../connection/connectionStore';
import type { Unsubscribe } from '../firebase/types';
import { startCallAcknowledgement } from './acknowledgeCalls';
import { boardStore, endSnooze, resetBoard, restoreBoardFilters } from './boardStore';
import { reportCancelledEmergencies } from './cancelledEmergencies';
import { keepScreenAwake } from './keepAwake';
import { getOpenBoard, subscribeToBoard } from './openBoard';

/** Runs what an open board does besides ringing, whether or not its screen is mounted. */
export function startBoard(memberId: string): Unsubscribe {
  let releaseScreen: Unsubscribe | undefined;
  function updateScreenLock(): void {
    if (getOpenBoard()) {
      releaseScreen ??= keepScreenAwake();
    } else {
      releaseScreen?.();
      releaseScreen = undefined;
    }
  }

  void restoreBoardFilters(memberId);
  updateScreenLock();
  const stopFunctions = [
    subscribeToBoard(updateScreenLock),
    connectionStore.subscribe(({ status }) => {
      if (status !== 'lost' && boardStore.getState().snooze?.isForOutage) endSnooze();
    }),
    startCallAcknowledgement(),
    reportCancelledEmergencies(memberId),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    releaseScreen?.();
    resetBoard();
  };
}
