import { addSeconds } from 'date-fns/addSeconds';
import type { ArrivalTimer, Call } from '../model/call';
import { getHolder } from '../model/callEvent';
import type { AlertSettings } from '../model/hospital';
import { addEvent, setStatus, type CallUpdate } from './callUpdate';
import { returnToPool } from './handOver';
import type { StaffDirectory } from './staffDirectory';
import { isCallUrgent } from './status';

export function createArrivalTimer(call: Call, settings: AlertSettings, now: Date): ArrivalTimer {
  const durationSeconds = isCallUrgent(call)
    ? settings.emergencyArrivalSeconds
    : settings.regularArrivalSeconds;
  return { durationSeconds, dueAt: addSeconds(now, durationSeconds), reminded: false };
}

export async function expireArrivalTimer(
  call: Call,
  timer: ArrivalTimer,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const holder = call.holderStaffId ? await directory.findStaff(call.holderStaffId) : undefined;
  if (timer.reminded || holder === undefined) {
    return returnToPool(call, 'arrival_timed_out', directory, now);
  }
  return {
    call: {
      ...addEvent(call, 'arrival_reminded', holder, now),
      arrivalTimer: { ...timer, dueAt: addSeconds(now, timer.durationSeconds), reminded: true },
    },
    alerts: [{ kind: 'arrival_reminder', loud: isCallUrgent(call), recipients: [holder] }],
  };
}

/** Closes a call whose holder marked an arrival and never resolved it. */
export function closeVisit(call: Call, now: Date): CallUpdate {
  return {
    call: setStatus(addEvent(call, 'auto_closed', getHolder(call), now), 'resolved', null, now),
  };
}
