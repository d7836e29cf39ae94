import { z } from 'zod';
import { enteredPasswordSchema, idSchema, staffLoginSchema } from '../fields';
import { DEVICE_PLATFORMS } from '../model/device';
import { roomCodeSchema, type CallResults } from './calls';

export const bedsideSchemas = {
  // An administrator, or staff of the room's department. It replaces the room's current device.
  createBedsideDevice: z.strictObject({
    roomCode: roomCodeSchema,
    platform: z.enum(DEVICE_PLATFORMS),
  }),

  // A bedside device, with the credentials of an administrator or of staff of its department.
  leaveBedsideMode: z.strictObject({ login: staffLoginSchema, password: enteredPasswordSchema }),

  // Administrators.
  revokeBedsideDevice: z.strictObject({ deviceId: idSchema }),
};

/** Served by the call function, so that each heartbeat proves the path of a call. */
export const bedsideCallSchemas = {
  /** With `isIdle`, the device also gives up access to its closed call. */
  checkInBedsideDevice: z.strictObject({ isIdle: z.boolean() }),
};

export interface BedsideResults {
  createBedsideDevice: { deviceId: string; customToken: string };
  checkInBedsideDevice: CallResults['getRoom'];
}

export type BedsideErrorCode = 'not_bedside_staff';
