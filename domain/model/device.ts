import * as v from 'valibot';
import { DEVICE_OFFLINE_SECONDS } from '../limits';
import { dateSchema } from './document';

export const DEVICE_PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

export const deviceSchema = v.object({
  /** A personal device's push token, or a shared post's Firebase Auth uid. */
  id: v.string(),
  hospitalId: v.string(),
  /** Null for a shared post. */
  staffId: v.nullable(v.string()),
  sharedPost: v.boolean(),
  /** The name given to a shared post. */
  name: v.nullable(v.string()),
  platform: v.picklist(DEVICE_PLATFORMS),
  /**
   * The departments whose board this device shows. The server grants them to a shared post; a
   * personal device reports them in its heartbeat while its board is open.
   */
  departmentIds: v.array(v.string()),
  notificationsGranted: v.boolean(),
  lastSeen: dateSchema,
  createdAt: dateSchema,
});
export type Device = v.InferOutput<typeof deviceSchema>;

export function isDeviceOnline(device: Pick<Device, 'lastSeen'>, now: Date): boolean {
  return now.getTime() - device.lastSeen.getTime() < DEVICE_OFFLINE_SECONDS * 1000;
}
