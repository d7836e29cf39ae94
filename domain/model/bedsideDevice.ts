import * as v from 'valibot';
import { DEVICE_PLATFORMS } from './device';
import { dateSchema } from './document';

const batterySchema = v.object({ percent: v.number(), isCharging: v.boolean() });
export type Battery = v.InferOutput<typeof batterySchema>;

/**
 * A tablet or phone that is bound to one room. A room has at most one. The device writes `lastSeen`
 * and `battery`, and the server keeps the copies of the room's fields current.
 */
export const bedsideDeviceSchema = v.object({
  /** The device's Firebase Auth uid. */
  id: v.string(),
  hospitalId: v.string(),
  roomId: v.string(),
  roomLabel: v.string(),
  departmentId: v.string(),
  isRoomActive: v.boolean(),
  platform: v.picklist(DEVICE_PLATFORMS),
  createdByStaffId: v.string(),
  createdByName: v.string(),
  /** Null if the platform does not report it. */
  battery: v.nullable(batterySchema),
  lastSeen: dateSchema,
  createdAt: dateSchema,
});
export type BedsideDevice = v.InferOutput<typeof bedsideDeviceSchema>;
