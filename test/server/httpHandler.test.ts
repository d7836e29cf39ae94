import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { mapValues } from 'es-toolkit';
import { createFunctions } from '../../functions/src/createFunctions';
import { LOOPBACK_HOST } from '../../scripts/lib/emulatorSettings';
import { createTestServer } from '../support/testServer';

const DEPTH = 20_000;
const ORIGIN = 'https://wardlight.example';

let functions: ReturnType<typeof createFunctions>;
let httpServer: Server;

beforeAll(async () => {
  functions = createFunctions(createTestServer().dependencies);
  const { handleCallRequest } = functions;
  httpServer = express()
    .use(express.json({ limit: '1mb' }))
    .use((request, response) =>
      handleCallRequest(request as Parameters<typeof handleCallRequest>[0], response),
    )
    .listen(0, LOOPBACK_HOST);
  await once(httpServer, 'listening');
});

afterAll(async () => {
  httpServer.close().closeAllConnections();
  await once(httpServer, 'close');
});

const getUrl = () => `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}/`;

async function postInput(inputJson: string) {
  const response = await fetch(getUrl(), {
    method: 'POST',
    headers: { 'content-type': 'application/json', origin: ORIGIN },
    body: `{"data":{"operation":"getServerTime","input":${inputJson}}}`,
  });
  const allowedOrigin = response.headers.get('access-control-allow-origin');
  return { status: response.status, allowedOrigin, body: (await response.json()) as unknown };
}

test('a valid request is answered', async () => {
  expect(await postInput('{}')).toMatchObject({ status: 200 });
});

test('a browser may cache the preflight for two hours', async () => {
  const { headers } = await fetch(getUrl(), {
    method: 'OPTIONS',
    headers: { origin: ORIGIN, 'access-control-request-method': 'POST' },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': ORIGIN,
    'access-control-max-age': '7200',
  });
});

test.each([
  ['deeply nested arrays', `${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}`],
  ['deeply nested objects', `${'{"a":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`],
  ['an unknown @type', '{"@type":"unknown"}'],
])('a request with %s is refused as invalid', async (_name, inputJson) => {
  expect(await postInput(inputJson)).toMatchObject({
    status: 400,
    allowedOrigin: ORIGIN,
    body: { error: { details: { code: 'invalid_request' } } },
  });
});

test('every function is deployed with a maximum number of instances', () => {
  expect(mapValues(functions, ({ __endpoint }) => __endpoint.maxInstances)).toEqual(
    mapValues(functions, () => expect.any(Number)),
  );
});
