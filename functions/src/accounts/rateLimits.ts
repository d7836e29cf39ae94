import type { FailureLimit, RateLimit } from '../core/rateLimit';

// A whole hospital can share one IP address, so limits on an address count failures where they can
// and leave room for several hundred people who register in the same hour.

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

/** Per IP address and hospital. */
export const SIGN_IN_FAILURE_LIMIT: FailureLimit = {
  name: 'signInFailure',
  maxCount: 500,
  windowSeconds: QUARTER_HOUR_SECONDS,
  errorCodes: ['wrong_details'],
};

/** Per IP address and account. It bounds the hashing that a known password can cause. */
export const SIGN_IN_LIMIT: RateLimit = {
  name: 'signIn',
  maxCount: 300,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per IP address. Counted after a failed lookup, so a valid code is never refused. */
export const UNKNOWN_CODE_LIMIT: RateLimit = {
  name: 'unknownAccountCode',
  maxCount: 200,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per IP address and hospital: join requests and invite claims. */
export const REGISTRATION_LIMIT: RateLimit = {
  name: 'registration',
  maxCount: 1000,
  windowSeconds: HOUR_SECONDS,
};

/** Per IP address. */
export const HOSPITAL_CREATION_LIMIT: RateLimit = {
  name: 'hospitalCreation',
  maxCount: 30,
  windowSeconds: HOUR_SECONDS,
};

/** Per IP address and hospital. */
export const RECOVERY_LIMIT: RateLimit = {
  name: 'recovery',
  maxCount: 20,
  windowSeconds: QUARTER_HOUR_SECONDS,
};

/** Per IP address: reads of a hospital's departments or of an invite. */
export const LOOKUP_LIMIT: RateLimit = {
  name: 'accountLookup',
  maxCount: 3000,
  windowSeconds: HOUR_SECONDS,
};
