import { z } from 'zod';
import { idSchema, pinSchema } from '../fields';

const sharedPostActorSchema = z.strictObject({ staffId: idSchema, pin: pinSchema });

/** The person who answered "Who are you?" at a shared post. */
export type SharedPostActor = z.infer<typeof sharedPostActorSchema>;

export const requestEnvelopeSchema = z.strictObject({
  operation: z.string().max(64),
  input: z.unknown(),
  sharedPostActor: sharedPostActorSchema.nullish(),
});

export interface ResponseEnvelope<Result> {
  result: Result;
  /** Lets the app run its timers on server time. */
  serverTimeMs: number;
}
