import { isCallWaiting } from '../calls/status';
import type { Call } from '../model/call';
import { isDeviceOnline, type Device } from '../model/device';
import type { Staff } from '../model/staff';
import { compareLabels } from '../text';

export interface RosterEntry {
  staff: Staff;
  /** The rooms of the calls that this person accepted and has yet to reach. */
  acceptedRoomLabels: string[];
  currentRoomLabel: string | null;
  isOnline: boolean;
  /** The latest heartbeat of any of this person's devices; null without a device. */
  lastSeen: Date | null;
}

type HeldCall = Pick<Call, 'status' | 'holderStaffId' | 'roomLabel'>;
type StaffDevice = Pick<Device, 'staffId' | 'lastSeen'>;

function findLastSeen(staffId: string, devices: StaffDevice[]): Date | null {
  const timesMs = devices
    .filter((device) => device.staffId === staffId)
    .map((device) => device.lastSeen.getTime());
  return timesMs.length > 0 ? new Date(Math.max(...timesMs)) : null;
}

/** Sorted by name, with unreachable people last. */
export function buildShiftRoster(
  onShiftStaff: Staff[],
  devices: StaffDevice[],
  openCalls: HeldCall[],
  now: Date,
): RosterEntry[] {
  return onShiftStaff
    .map((staff) => {
      // The holder of a waiting call has been offered a hand-over and has not accepted it.
      const heldCalls = openCalls.filter(
        (call) => call.holderStaffId === staff.id && !isCallWaiting(call),
      );
      const lastSeen = findLastSeen(staff.id, devices);
      return {
        staff,
        acceptedRoomLabels: heldCalls
          .filter((call) => call.status !== 'with_patient')
          .map((call) => call.roomLabel),
        currentRoomLabel:
          heldCalls.find((call) => call.status === 'with_patient')?.roomLabel ?? null,
        isOnline: lastSeen !== null && isDeviceOnline({ lastSeen }, now),
        lastSeen,
      };
    })
    .sort(
      (first, second) =>
        Number(second.isOnline) - Number(first.isOnline) ||
        compareLabels(first.staff.displayName, second.staff.displayName),
    );
}
