import { MAX_MESSAGE_LENGTH } from './chat/limits';

export const MAX_NAME_LENGTH = 80;
export const MAX_ROOM_LABEL_LENGTH = 40;
/** As long as a chat message, because a patient can call with one that was not sent. */
export const MAX_REASON_LENGTH = MAX_MESSAGE_LENGTH;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** Firestore's `in` filter takes at most 30 values, and one query covers a member's departments. */
export const MAX_DEPARTMENTS_PER_MEMBER = 30;

export const MAX_ROLES_PER_MEMBER = 20;
export const MAX_STAFF_IMPORT_ROW_COUNT = 2000;

export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_SECONDS = 15 * 60;

/** Regular and emergency calls are counted separately. */
export const MAX_CALLS_PER_ROOM = 3;
export const ROOM_CALL_WINDOW_SECONDS = 5 * 60;
export const URGENT_COOLDOWN_SECONDS = 60;

export const DEVICE_OFFLINE_SECONDS = 90;

/** A patient's request that is unacknowledged for this long shows the warning, even if it has not failed. */
export const SLOW_REQUEST_MS = 3000;
