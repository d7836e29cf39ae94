import { once } from 'node:events';
import http from 'node:http';
import http2, { type Http2ServerRequest, type Http2ServerResponse } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { omitBy, once as memoizeOnce } from 'es-toolkit';
import { generate } from 'selfsigned';
import sirv from 'sirv';
import firebaseConfig from '../../../firebase.json';
import {
  DEMO_PROJECT_ID,
  getEmulatorPorts,
  LOOPBACK_HOST,
} from '../../../scripts/lib/emulatorSettings';
import { sendFailure, type Failure } from './serviceOutage';
import { SITE_DIRECTORY, SITE_HOST } from './site';

const PORTS = getEmulatorPorts('browser');
const FUNCTIONS_HOST_SUFFIX = `-${DEMO_PROJECT_ID}.cloudfunctions.net`;
const HOP_BY_HOP_HEADERS = ['connection', 'keep-alive', 'transfer-encoding'];

/** The tests run under the deployed Content-Security-Policy. */
const SITE_HEADERS = firebaseConfig.hosting.headers
  .filter(({ source }) => source === '**')
  .flatMap(({ headers }) => headers);

const getCertificate = memoizeOnce(() => generate(undefined, { keyType: 'ec' }));

/** `drop_response` lets the server commit, then resets the stream. */
export type RequestFault = 'refuse' | 'drop_response';

function findUpstream(host: string): { port: number; pathPrefix: string } | null {
  if (host === 'firestore.googleapis.com') return { port: PORTS.firestore, pathPrefix: '' };
  if (host === 'identitytoolkit.googleapis.com' || host === 'securetoken.googleapis.com') {
    return { port: PORTS.auth, pathPrefix: `/${host}` };
  }
  if (host.endsWith(FUNCTIONS_HOST_SUFFIX)) {
    const region = host.slice(0, -FUNCTIONS_HOST_SUFFIX.length);
    return { port: PORTS.functions, pathPrefix: `/${DEMO_PROJECT_ID}/${region}` };
  }
  return null;
}

export function isGatewayHost(host: string): boolean {
  return host === SITE_HOST || findUpstream(host) !== null;
}

/**
 * Plays the static host and Google's front end on loopback: it terminates TLS and HTTP/2 for the
 * production host names and forwards to the emulators, so the production bundle runs unchanged.
 */
export async function startGateway(
  getFault: (operation: string) => RequestFault | null,
  getFailure: (host: string) => Failure | undefined,
  siteDirectory = SITE_DIRECTORY,
) {
  const serveSite = sirv(siteDirectory, {
    single: true,
    brotli: true,
    etag: true,
    setHeaders: (response) =>
      SITE_HEADERS.forEach(({ key, value }) => response.setHeader(key, value)),
  });

  async function forwardRequest(request: Http2ServerRequest, response: Http2ServerResponse) {
    const upstream = findUpstream(request.authority);
    const resetStream = () => request.stream.close(http2.constants.NGHTTP2_INTERNAL_ERROR);
    const body = await buffer(request);
    const operation = /"operation":"(\w+)"/.exec(body.toString())?.[1];
    const fault = operation === undefined ? null : getFault(operation);
    if (upstream === null || fault === 'refuse') return resetStream();

    const upstreamRequest = http.request({
      host: LOOPBACK_HOST,
      port: upstream.port,
      path: upstream.pathPrefix + request.url,
      method: request.method,
      headers: omitBy(request.headers, (_value, name) => String(name).startsWith(':')),
      agent: false,
    });
    upstreamRequest.on('error', resetStream);
    upstreamRequest.on('response', (upstreamResponse) => {
      if (fault === 'drop_response' || request.stream.closed) {
        upstreamResponse.destroy();
        return resetStream();
      }
      response.on('close', () => upstreamResponse.destroy());
      response.writeHead(
        upstreamResponse.statusCode ?? 502,
        omitBy(upstreamResponse.headers, (_value, name) => HOP_BY_HOP_HEADERS.includes(`${name}`)),
      );
      upstreamResponse.on('error', resetStream).pipe(response);
    });
    upstreamRequest.end(body);
  }

  const certificate = await getCertificate();
  const server = http2.createSecureServer(
    { key: certificate.private, cert: certificate.cert },
    (request, response) => {
      const failure = getFailure(request.authority);
      if (failure !== undefined && failure !== 'no_answer') {
        sendFailure(request, response, failure);
      } else if (request.authority === SITE_HOST) {
        // The HTTP/2 compatibility API mirrors HTTP/1, but has distinct types.
        serveSite(
          request as unknown as http.IncomingMessage,
          response as unknown as http.ServerResponse,
        );
      } else {
        // Reading the body fails when the browser cancels the request.
        forwardRequest(request, response).catch(() => request.stream.destroy());
      }
    },
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => server.close() };
}
