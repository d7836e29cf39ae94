import pTimeout from 'p-timeout';
import { RequestError, type ErrorCode } from '../../../domain/errors';
import type { ErrorDetails } from './types';

export const DEFAULT_TIMEOUT_MS = 15_000;

const SDK_ERROR_CODES: Partial<Record<string, ErrorCode>> = {
  'permission-denied': 'forbidden',
  'not-found': 'not_found',
  unauthenticated: 'unauthenticated',
  'functions/unauthenticated': 'unauthenticated',
  'auth/too-many-requests': 'rate_limited',
  'auth/quota-exceeded': 'rate_limited',
  // Firestore's codes for a missing index and a malformed query.
  'failed-precondition': 'internal',
  'invalid-argument': 'internal',
};

/** A stored document does not match its schema. A listener that reports this keeps running. */
export class InvalidDataError extends RequestError {}

/** Anything but an explicit refusal is `unreachable`: the outcome is unknown and a retry may work. */
export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const {
    code = '',
    message = '',
    details,
  } = error as { code?: string; message?: string; details?: Partial<ErrorDetails> };
  return new RequestError(
    details?.code ?? SDK_ERROR_CODES[code] ?? 'unreachable',
    message,
    details?.params,
    details?.currentValues,
  );
}

/** On a network that drops packets the SDKs wait indefinitely, so every request has a timeout. */
export async function runRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request(), { milliseconds: timeoutMs });
  } catch (error) {
    throw toRequestError(error);
  }
}
