import { z } from 'zod';
import {
  creationFields,
  departmentIdsSchema,
  enteredPasswordSchema,
  idSchema,
  nameSchema,
  pinSchema,
  staffLoginSchema,
} from '../fields';
import { DEVICE_PLATFORMS } from '../model/device';

export const sharedPostSettingsSchema = z.strictObject({
  name: nameSchema,
  departmentIds: departmentIdsSchema.min(1, 'postDepartmentRequired'),
});
export type SharedPostSettings = z.infer<typeof sharedPostSettingsSchema>;

export const sharedPostSchemas = {
  // Staff, on their own sign-in.
  setPin: z.strictObject({ pin: pinSchema }),
  /** An administrator can choose any departments, and other staff only their own. */
  createSharedPost: sharedPostSettingsSchema.extend({
    ...creationFields,
    platform: z.enum(DEVICE_PLATFORMS),
  }),

  // A shared post, with the credentials of an administrator or of staff of its departments.
  leaveSharedPost: z.strictObject({ login: staffLoginSchema, password: enteredPasswordSchema }),

  // Administrators.
  revokeDevice: z.strictObject({ deviceId: idSchema }),
};

export interface SharedPostResults {
  createSharedPost: { deviceId: string; customToken: string };
}

export type SharedPostErrorCode = 'not_post_staff';
