import type { Http2ServerRequest, Http2ServerResponse } from 'node:http2';
import { SITE_HOST } from './site';

export const SERVICES = ['auth', 'firestore', 'callFunction', 'site'] as const;
export type Service = (typeof SERVICES)[number];

/** `html` is a proxy's own page with status 200. */
export const FAILURES = ['no_answer', 403, 429, 503, 'html'] as const;
export type Failure = (typeof FAILURES)[number];

const ERROR_STATUSES = { 403: 'PERMISSION_DENIED', 429: 'RESOURCE_EXHAUSTED', 503: 'UNAVAILABLE' };

export function getService(host: string): Service {
  if (host === SITE_HOST) return 'site';
  if (host === 'firestore.googleapis.com') return 'firestore';
  return host.endsWith('.cloudfunctions.net') ? 'callFunction' : 'auth';
}

/** Allows CORS, so that the SDKs read the response and do not just see a network error. */
export function sendFailure(
  request: Http2ServerRequest,
  response: Http2ServerResponse,
  failure: Exclude<Failure, 'no_answer'>,
): void {
  response.setHeader('access-control-allow-origin', request.headers.origin ?? '*');
  response.setHeader('access-control-allow-credentials', 'true');
  response.setHeader(
    'access-control-allow-headers',
    request.headers['access-control-request-headers'] ?? '',
  );
  if (request.method === 'OPTIONS') {
    response.writeHead(204).end();
  } else if (failure === 'html') {
    response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Blocked by policy</h1>');
  } else {
    const status = ERROR_STATUSES[failure];
    response
      .writeHead(failure, { 'content-type': 'application/json' })
      .end(JSON.stringify({ error: { code: failure, message: status, status } }));
  }
}
