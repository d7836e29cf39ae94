import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { RequestError, type ErrorCode } from '../../domain/errors';
import { parseSignInClaims } from '../../domain/model/staff';
import type { EndpointName } from '../../domain/requests/endpoints';
import { normalizeClientAddress } from './core/clientAddress';
import type { ServerDependencies } from './core/dependencies';
import type { Caller } from './core/operations';
import { executeRequest } from './endpoints';

/** The app reads `details.code`. The HTTP status serves logs and monitoring. */
const FUNCTIONS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  conflict: 'aborted',
  edit_conflict: 'aborted',
};

/** Chrome's maximum. By default a browser repeats the preflight, a round trip, after 5 s. */
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Several times the depth of any operation's input. */
const MAX_BODY_DEPTH = 20;

/**
 * firebase-functions decodes a body recursively before the handler runs. It answers 500 and logs an
 * error if the stack overflows or a `@type` is unknown. No operation's input has a `@type`.
 */
function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (depth === MAX_BODY_DEPTH || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, depth + 1));
}

function getCaller({ auth, rawRequest }: CallableRequest): Caller {
  const hospitalId: unknown = auth?.token.hospitalId;
  const bedsideHospitalId: unknown = auth?.token.bedsideHospitalId;
  // Google's front end appends the peer's address; earlier entries come from the client.
  const peerAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    uid: auth?.uid ?? null,
    hospitalId: typeof hospitalId === 'string' ? hospitalId : null,
    isSharedPost: auth?.token.sharedPost === true,
    bedsideHospitalId: typeof bedsideHospitalId === 'string' ? bedsideHospitalId : null,
    ...parseSignInClaims(auth?.token ?? {}),
    ipAddress: normalizeClientAddress(peerAddress ?? rawRequest.ip ?? 'unknown'),
  };
}

export function createCallable(
  dependencies: ServerDependencies,
  endpointName: EndpointName,
  options: CallableOptions,
) {
  const callable = onCall<unknown>(options, async (request) => {
    try {
      return await executeRequest(dependencies, endpointName, getCaller(request), request.data);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const { code, message, params, currentValues } = error;
      throw new HttpsError(FUNCTIONS_ERROR_CODES[code] ?? 'failed-precondition', message, {
        code,
        params,
        currentValues,
      });
    }
  });
  const handleRequest = (...[request, response]: Parameters<typeof callable>) => {
    // An empty request is refused as `invalid_request`, with the usual CORS headers.
    if (!isDecodable(request.body)) request.body = { data: null };
    if (request.method === 'OPTIONS')
      response.setHeader('Access-Control-Max-Age', PREFLIGHT_MAX_AGE_SECONDS);
    return callable(request, response);
  };
  // The Firebase CLI reads the deployment's settings from the function's properties.
  return Object.assign(handleRequest, callable);
}
