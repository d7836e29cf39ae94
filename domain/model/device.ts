import * as v from 'valibot';
import { DEVICE_OFFLINE_SECONDS } from '../limits';
import { dateSchema } from './document';

export const DEVICE_PLATFORMS = ['android', 'ios', 'web'] as const;
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number];

const storedDeviceSchema = v.object({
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
   * The departments whose board is open on this device, which grants nothing. A personal device
   * reports them in its heartbeat; a shared post's board is always open.
   */
  departmentIds: v.array(v.string()),
  /** The departments that a shared post may read, set by the server. Empty on a personal device. */
  grantedDepartmentIds: v.optional(v.array(v.string())),
  /** A copy of its owner's departments, whose members may read this document. Empty on a shared post. */
  ownerDepartmentIds: v.optional(v.array(v.string()), []),
  /** Who set a shared post up. Null on a personal device, and if unknown. */
  createdByStaffId: v.optional(v.nullable(v.string()), null),
  notificationsGranted: v.boolean(),
  lastSeen: dateSchema,
  createdAt: dateSchema,
});

/** In data format 1, a shared post's `departmentIds` were also its grant. */
export const deviceSchema = v.pipe(
  storedDeviceSchema,
  v.transform((device) => ({
    ...device,
    grantedDepartmentIds:
      device.grantedDepartmentIds ?? (device.sharedPost ? device.departmentIds : []),
  })),
);
export type Device = v.InferOutput<typeof deviceSchema>;

export function isDeviceOnline(device: Pick<Device, 'lastSeen'>, now: Date): boolean {
  return now.getTime() - device.lastSeen.getTime() < DEVICE_OFFLINE_SECONDS * 1000;
}
