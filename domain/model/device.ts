import { DEVICE_OFFLINE_SECONDS } from '../limits';

export const DEVICE_PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export interface Device {
  /** A personal device's push token, or a shared post's Firebase Auth uid. */
  id: string;
  hospitalId: string;
  /** Null for a shared post. */
  staffId: string | null;
  sharedPost: boolean;
  /** The name given to a shared post. */
  name: string | null;
  platform: DevicePlatform;
  /**
   * The departments whose board this device shows. The server grants them to a shared post; a
   * personal device reports them in its heartbeat while its board is open.
   */
  departmentIds: string[];
  notificationsGranted: boolean;
  lastSeen: Date;
  createdAt: Date;
}

export function isDeviceOnline(device: Pick<Device, 'lastSeen'>, now: Date): boolean {
  return now.getTime() - device.lastSeen.getTime() < DEVICE_OFFLINE_SECONDS * 1000;
}
