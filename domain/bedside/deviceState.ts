import type { Battery, BedsideDevice } from '../model/bedsideDevice';
import { isDeviceOnline } from '../model/device';

const LOW_BATTERY_PERCENT = 20;

/** `inactive`: the room was deactivated, so its device is not supervised. */
export type BedsideState = 'online' | 'lowBattery' | 'offline' | 'inactive';

export function isBatteryLow(battery: Battery | null): boolean {
  return battery !== null && !battery.isCharging && battery.percent <= LOW_BATTERY_PERCENT;
}

export function getBedsideState(
  device: Pick<BedsideDevice, 'isRoomActive' | 'lastSeen' | 'battery'>,
  now: Date,
): BedsideState {
  if (!device.isRoomActive) return 'inactive';
  if (!isDeviceOnline(device, now)) return 'offline';
  return isBatteryLow(device.battery) ? 'lowBattery' : 'online';
}
