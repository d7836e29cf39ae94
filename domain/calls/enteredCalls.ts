import { union } from 'es-toolkit';
import type { Call } from '../model/call';
import type { ChainType, StepSettings } from '../model/chain';
import type { AlertSettings } from '../model/hospital';
import type { Staff } from '../model/staff';
import { addEvent, setStatus, type CallUpdate } from './callUpdate';
import { startChain } from './chainAlerts';
import { applyJoin } from './patientActions';
import { applyAccept } from './staffActions';
import type { StaffDirectory } from './staffDirectory';
import { isCallWaiting } from './status';

interface CallEntry {
  /** A new call, whose chain has yet to start. */
  newCall: Call;
  type: ChainType;
  staff: Staff;
  isInRoom: boolean;
  chain: StepSettings[];
  settings: AlertSettings;
}

/** Being in the room does not take a call from the colleague who is on the way to it. */
export function canEnterFromRoom(openCall: Call | undefined, staffId: string | null): boolean {
  return openCall === undefined || isCallWaiting(openCall) || openCall.holderStaffId === staffId;
}

/** Starts a call that a staff member entered, or adds it to the bed's open `groupCall`. */
export async function applyEntry(
  groupCall: Call | undefined,
  { newCall, type, staff, isInRoom, chain, settings }: CallEntry,
  directory: StaffDirectory,
  now: Date,
): Promise<CallUpdate> {
  const ownCall = {
    ...newCall,
    enteredBy: { id: staff.id, displayName: staff.displayName, isInRoom },
  };
  const call = addEvent(groupCall ?? ownCall, 'entered', staff, now);
  if (!isInRoom || !canEnterFromRoom(groupCall, staff.id)) {
    return groupCall
      ? applyJoin(call, { ownCall, type, chain }, directory, now)
      : startChain(call, chain, directory, now);
  }

  const joinedCall = {
    ...call,
    groupCallIds: union(call.groupCallIds, [ownCall.id]),
    // A hand-over or a release runs the chain later.
    chain: groupCall?.chain ?? chain,
  };
  const update = await applyAccept(joinedCall, { staff, settings }, directory, now);
  return { ...update, call: setStatus(update.call, 'with_patient', staff.id, now), ownCall };
}
