import { isOutage } from '../../../domain/station/serviceHealth';
import type { Unsubscribe } from '../firebase/types';
import { healthStore } from '../health/healthStore';
import { startCallAcknowledgement } from './acknowledgeCalls';
import { superviseBedsideDevices } from './bedsideSupervision';
import { endSnooze, resetBoard, restoreBoardFilters } from './boardStore';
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
    healthStore.subscribe(({ faults }, previous) => {
      if (previous.faults.some((fault) => isOutage(fault) && !faults.includes(fault))) endSnooze();
    }),
    startCallAcknowledgement(),
    reportCancelledEmergencies(memberId),
    superviseBedsideDevices(),
  ];
  return () => {
    stopFunctions.forEach((stop) => stop());
    releaseScreen?.();
    resetBoard();
  };
}
