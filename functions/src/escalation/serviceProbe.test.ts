import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { expectLog } from '../../../test/support/expectLog';
import { createCallFunctionCheck, createSiteCheck } from './serviceChecks';
import { findFailingServices } from './serviceProbe';

let handleRequest: http.RequestListener;
let origin: string;
const server = http.createServer((request, response) => handleRequest(request, response));

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function respondWith(status: number, contentType: string, body = ''): http.RequestListener {
  return (_request, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body);
}

const respondNormally = respondWith(200, 'application/json', '{"result":{"serverTimeMs":1}}');

const probeServer = () =>
  findFailingServices({
    callFunction: createCallFunctionCheck(origin),
    site: createSiteCheck(origin),
  });

test('services that answer are not failing', async () => {
  handleRequest = respondNormally;
  expect(await probeServer()).toEqual([]);
});

test('one failed request is no outage', async () => {
  handleRequest = (request, response) => {
    handleRequest = respondNormally;
    respondWith(503, 'text/plain')(request, response);
  };
  expect(await probeServer()).toEqual([]);
});

test.each<[string, http.RequestListener]>([
  ['status 403', respondWith(403, 'text/plain')],
  ['status 429', respondWith(429, 'text/plain')],
  ['status 503', respondWith(503, 'text/plain')],
  ['an HTML page', respondWith(200, 'text/html', '<h1>Blocked</h1>')],
])('services that answer with %s are failing', async (_title, listener) => {
  expectLog(/The probe of the service/);
  handleRequest = listener;
  expect(await probeServer()).toEqual(['callFunction', 'site']);
});

test('a service that never answers is failing', async () => {
  expectLog(/The probe of the service/);
  jest.useFakeTimers();
  const result = findFailingServices({ auth: () => new Promise(() => {}) });
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await result).toEqual(['auth']);
});
