import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { brotliCompressSync } from 'node:zlib';
import express from 'express';
import type { EndpointName } from '../../domain/requests/endpoints';
import firebaseConfig from '../../firebase.json';
import declared from '../../firestore.indexes.json';
import { createCallable } from '../../functions/src/createCallable';
import type { Deployment } from '../../scripts/deployCheck/deployment';
import { LOOPBACK_HOST } from '../../scripts/lib/emulatorSettings';
import type { TestServer } from './testServer';

const SCRIPT_PATH = '/_expo/static/js/web/index-abc123.js';

function getConfiguredHeaders(ruleIndex: number): Record<string, string> {
  const headers = firebaseConfig.hosting.headers[ruleIndex]?.headers ?? [];
  return Object.fromEntries(headers.map(({ key, value }) => [key, value]));
}

/**
 * A correct deployment on loopback, which a test then damages. The callables are the real ones. The
 * site and the Firestore Admin API are stand-ins that follow firebase.json and the API's reference.
 */
export class FakeCloud {
  /** The HTTP status with which Google's front end answers in a callable's place. */
  readonly frontEndStatuses: Record<string, number> = {};
  readonly pageHeaders = getConfiguredHeaders(0);
  readonly scriptHeaders = { ...getConfiguredHeaders(1), 'Content-Encoding': 'br' };
  hasPageRewrite = true;
  fieldIndexState = 'READY';
  indexes = declared.indexes.map(({ collectionGroup, queryScope, fields }, index) => ({
    name: `projects/p/databases/(default)/collectionGroups/${collectionGroup}/indexes/${index}`,
    queryScope,
    fields: [...fields, { fieldPath: '__name__', order: 'ASCENDING' }],
    state: 'READY',
  }));
  private httpServer?: Server;

  async start({ dependencies, database, clock, projectId }: TestServer): Promise<Deployment> {
    const app = express();
    app.post('/functions/:name', express.json(), (request, response) => {
      const status = this.frontEndStatuses[request.params.name];
      if (status !== undefined) return response.status(status).send('<html>Error</html>');
      const callable = createCallable(dependencies, request.params.name as EndpointName, {});
      return callable(request as never, response);
    });
    app.get(/\/collectionGroups\/-\/indexes$/, (_request, response) =>
      response.json({ indexes: this.indexes }),
    );
    app.get(/\/collectionGroups\/(\w+)\/fields\/(\w+)$/, ({ params }, response) =>
      response.json(this.describeField(params[0], params[1])),
    );
    app.get(SCRIPT_PATH, (_request, response) =>
      response.set(this.scriptHeaders).send(brotliCompressSync('')),
    );
    app.get('/r/:code', (_request, response) =>
      this.hasPageRewrite
        ? response.set(this.pageHeaders).send(`<script src="${SCRIPT_PATH}"></script>`)
        : response.sendStatus(404),
    );

    this.httpServer = app.listen(0, LOOPBACK_HOST);
    await once(this.httpServer, 'listening');
    const origin = `http://${LOOPBACK_HOST}:${(this.httpServer.address() as AddressInfo).port}`;
    return {
      projectId,
      region: 'europe-west3',
      apiKey: 'test-key',
      webOrigin: origin,
      functionsUrl: `${origin}/functions`,
      authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`,
      firestoreAdminUrl: `${origin}/v1`,
      database,
      getAccessToken: async () => 'test-token',
      getCurrentTime: clock.getCurrentTime,
    };
  }

  stop(): void {
    this.httpServer?.close().closeAllConnections();
  }

  private describeField(collectionGroup?: string, fieldPath?: string) {
    const override = declared.fieldOverrides.find(
      (field) => field.collectionGroup === collectionGroup && field.fieldPath === fieldPath,
    );
    const indexes = override?.indexes.map(({ queryScope, ...column }) => ({
      queryScope,
      fields: [{ fieldPath, ...column }],
      state: this.fieldIndexState,
    }));
    return { indexConfig: { indexes } };
  }
}
