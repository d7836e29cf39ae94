import { z } from 'zod';
import { idempotencyKeySchema, idSchema } from '../fields';
import { MAX_ROOM_LABEL_LENGTH } from '../limits';
import { HELP_LEVELS } from '../model/helpRequest';
import type { Room } from '../model/hospital';

const requestIdSchema = z.strictObject({ helpRequestId: idSchema });
const locationSchema = z.string().trim().max(MAX_ROOM_LABEL_LENGTH);

export const helpSchemas = {
  /** A shared post sends `critical_all` with no PIN. */
  requestHelp: z.strictObject({
    idempotencyKey: idempotencyKeySchema,
    level: z.enum(HELP_LEVELS),
    /** Null if the sender has not said which. A `callId` overrides this and `location`. */
    departmentId: idSchema.nullable(),
    callId: idSchema.nullable(),
    location: locationSchema.nullable(),
  }),

  // Staff, on their own device or with a PIN at a shared post.
  answerHelpRequest: requestIdSchema,
  declineHelpRequest: requestIdSchema,
  reportEnoughHelp: requestIdSchema,
  closeHelpRequest: requestIdSchema,
  identifyHelpSender: requestIdSchema,

  // Staff, or a shared post with no PIN.
  setHelpLocation: requestIdSchema.extend({
    departmentId: idSchema,
    location: locationSchema.min(1),
  }),
  listBeds: z.strictObject({ departmentId: idSchema }),
};

export type HelpInput<Name extends keyof typeof helpSchemas> = z.output<(typeof helpSchemas)[Name]>;

/** A room without its code, which only administrators may read. */
export type Bed = Pick<Room, 'id' | 'label'>;

export interface HelpResults {
  /** The new request, or the sender's request for that location, repeated or raised. */
  requestHelp: { helpRequestId: string };
  /** The department's active rooms, sorted by label. */
  listBeds: { beds: Bed[] };
}

export type HelpErrorCode =
  /** With `name`. */
  'already_answered' | 'help_closed' | 'no_help_recipient';
