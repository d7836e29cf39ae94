import type { AccountErrorCode } from './requests/accounts';
import type { BedsideErrorCode } from './requests/bedside';
import type { CallErrorCode } from './requests/calls';
import type { CareTeamErrorCode } from './requests/careTeams';
import type { ChatErrorCode } from './requests/chat';
import type { HelpErrorCode } from './requests/help';
import type { HospitalErrorCode } from './requests/hospital';
import type { SharedPostErrorCode } from './requests/sharedPosts';

type CommonErrorCode =
  | 'invalid_request'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'rate_limited'
  | 'conflict'
  | 'edit_conflict'
  | 'pin_required'
  | 'wrong_pin'
  | 'pin_locked'
  | 'unreachable'
  | 'internal';

/** Each code is a key under `errors` in the catalogs. */
export type ErrorCode =
  | CommonErrorCode
  | AccountErrorCode
  | BedsideErrorCode
  | CallErrorCode
  | CareTeamErrorCode
  | ChatErrorCode
  | HelpErrorCode
  | HospitalErrorCode
  | SharedPostErrorCode;

/** Values for the placeholders of the translated message. */
export type ErrorParams = Record<string, string | number>;

/** A refusal or failure that the app can explain to the user. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly params: ErrorParams = {},
    /** For `edit_conflict`: the stored value of each field that someone else has changed. */
    readonly currentValues: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}
