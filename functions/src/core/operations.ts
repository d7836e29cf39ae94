import { mapValues } from 'es-toolkit';
import type { z } from 'zod';
import { RequestError } from '../../../domain/errors';
import type { SignInClaims } from '../../../domain/model/staff';
import type { ResultOf } from '../../../domain/requests/endpoints';
import type { SharedPostActor } from '../../../domain/requests/envelope';
import type { ServerDependencies } from './dependencies';

export interface Caller extends SignInClaims {
  /** Null without sign-in. */
  uid: string | null;
  /** The token's claim. Patients have none. */
  hospitalId: string | null;
  isSharedPost: boolean;
  /** The claim of a bedside device, which acts as a patient and has no `hospitalId`. */
  bedsideHospitalId: string | null;
  /** From `normalizeClientAddress`, so an IPv6 client has its /64 prefix. */
  ipAddress: string;
}

export interface RequestContext extends ServerDependencies {
  caller: Caller;
  sharedPostActor: SharedPostActor | null;
}

export interface Operation<Context> {
  schema: z.ZodType;
  execute(context: Context, input: unknown): Promise<unknown>;
}

type HandlerResult<Result> = Result extends null ? void : Result;

type Handlers<Context, Schemas, Results> = {
  [Name in keyof Schemas]: (
    context: Context,
    input: z.output<Schemas[Name]>,
  ) => Promise<HandlerResult<ResultOf<Results, Name>>>;
};

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parseResult = schema.safeParse(input);
  if (parseResult.success) return parseResult.data;
  const issue = parseResult.error.issues[0];
  throw new RequestError(
    'invalid_request',
    `Invalid input at "${issue?.path.join('.').slice(0, 100)}": ${issue?.code}`,
  );
}

/** Pairs each schema with its handler, which then receives only valid input. */
export function defineOperations<
  Schemas extends Record<string, z.ZodType>,
  Results,
  Context = RequestContext,
>(
  schemas: Schemas,
  handlers: Handlers<Context, Schemas, Results>,
): Record<string, Operation<Context>> {
  return mapValues(schemas, (schema, name: keyof Schemas): Operation<Context> => ({
    schema,
    execute: (context, input) => handlers[name](context, parseInput(schema, input)),
  }));
}
