// What holds for all operations. A new one fails here until it has a sample request.
import { cloneDeep, isPlainObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { createPatientCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import { findEndpointName, type Operations } from '../../dev/operations';
import { RequestError } from '../../domain/errors';
import type { Caller } from '../../functions/src/core/operations';
import { ENDPOINTS, executeRequest } from '../../functions/src/endpoints';
import { measureFirestoreUsage } from '../support/firestoreUsage';
import { readRawDocuments } from '../support/rawDocuments';
import { createSampleHospital, type Audience } from '../support/sampleRequests';
import { createTestServer, type TestServer } from '../support/testServer';

type OperationName = keyof Operations;

const OPERATIONS = Object.values(ENDPOINTS).flatMap(Object.keys) as OperationName[];

/** No field accepts any of these. */
const INVALID_VALUES = ['x'.repeat(1_100_000), 1e300, { $gt: '' }, [[{}]]];
const INVALID_IDS = ['', 'a/b', '../staff', '..', '__name__'];
const ID_FIELD_PATTERN = /(Id|Ids\.\d+|previousToken)$/;

/** Such as `slots`, `slots.0` and `slots.0.start`. */
function listFieldPaths(value: unknown): string[] {
  if (!isPlainObject(value) && !Array.isArray(value)) return [];
  return Object.entries(value).flatMap(([key, item]) => [
    key,
    ...listFieldPaths(item).map((path) => `${key}.${path}`),
  ]);
}

function replaceField(input: object, path: string, value: unknown): object {
  return set(cloneDeep(input), path, value);
}

/** An exception other than a RequestError rejects, which fails the test. */
async function runRequest(server: TestServer, caller: Caller, operation: string, input: unknown) {
  let errorCode: string | null = null;
  const { writeCount } = await measureFirestoreUsage(() =>
    executeRequest(server.dependencies, findEndpointName(operation), caller, {
      operation,
      input,
    }).catch((error: unknown) => {
      if (!(error instanceof RequestError)) throw error;
      errorCode = error.code;
    }),
  );
  return { errorCode, writeCount };
}

async function createSampleServer() {
  const server = createTestServer({ translator: { translate: async (text) => text } });
  return { server, ...(await createSampleHospital(server)) };
}

test('operation names are unique and each has a sample request', async () => {
  const { requests } = await createSampleServer();
  expect(Object.keys(requests).sort()).toEqual([...OPERATIONS].sort());
});

describe('callers without the right', () => {
  async function listAcceptedOperations(
    audiences: Audience[],
    createCaller: (sample: Awaited<ReturnType<typeof createSampleServer>>) => Promise<Caller>,
  ) {
    const sample = await createSampleServer();
    const caller = await createCaller(sample);
    const acceptedOperations = [];
    for (const [operation, [audience, input]] of Object.entries(sample.requests)) {
      if (!audiences.includes(audience)) continue;
      const { errorCode, writeCount } = await runRequest(sample.server, caller, operation, input);
      if (errorCode === null || writeCount > 0) acceptedOperations.push(operation);
    }
    return acceptedOperations;
  }

  test('a signed-out caller can run only the public operations', async () => {
    const audiences: Audience[] = ['patient', 'bedside', 'staff', 'sharedPost', 'admin'];
    expect(await listAcceptedOperations(audiences, async () => SIGNED_OUT_CALLER)).toEqual([]);
  });

  test('a patient can run no staff operation', async () => {
    const audiences: Audience[] = ['bedside', 'staff', 'sharedPost', 'admin'];
    expect(await listAcceptedOperations(audiences, async () => createPatientCaller())).toEqual([]);
  });

  test("a bedside device can run no staff operation, and none on another patient's call", async () => {
    const audiences: Audience[] = ['patient', 'staff', 'sharedPost', 'admin'];
    expect(await listAcceptedOperations(audiences, async (s) => s.callers.bedside)).toEqual([]);
  });

  test('a nurse can run no administrator operation', async () => {
    expect(await listAcceptedOperations(['admin'], async (s) => s.callers.staff)).toEqual([]);
  });

  test('a shared post without a PIN can only send Critical, list beds, acknowledge calls and dismiss a refusal', async () => {
    const operations = await listAcceptedOperations(
      ['staff', 'admin'],
      async ({ callers }) => callers.sharedPost,
    );
    expect(operations.sort()).toEqual([
      'acknowledgeCalls',
      'dismissRefusedCall',
      'listBeds',
      'requestHelp',
    ]);
  });

  test.each(['disabled', 'pending', 'rejected'] as const)(
    'a %s administrator can run only the public operations',
    async (status) => {
      const operations = await listAcceptedOperations(
        ['patient', 'staff', 'sharedPost', 'admin'],
        async ({ hospital }) => (await hospital.addAdmin({ status })).caller,
      );
      expect(operations).toEqual([]);
    },
  );

  test("an administrator's revoked sign-in can run only the public operations", async () => {
    const operations = await listAcceptedOperations(
      ['patient', 'staff', 'sharedPost', 'admin'],
      async ({ hospital }) => {
        const { caller } = await hospital.addAdmin({ signInVersion: 1 });
        return { ...caller, signInVersion: 0 };
      },
    );
    expect(operations).toEqual([]);
  });
});

describe('requests with the ids of another hospital', () => {
  async function sendForeignRequests() {
    const foreignSample = await createSampleServer();
    const { server } = foreignSample;
    const sender = await createSampleHospital(server);
    const documentsBefore = await readRawDocuments(server.projectId);
    for (const [operation, [audience, input]] of Object.entries(foreignSample.requests)) {
      // A room code or hospital code is itself the permission to use it.
      if ('roomCode' in input || 'hospitalCode' in input) continue;
      await runRequest(server, sender.callers[audience], operation, input);
    }
    const documentsAfter = await readRawDocuments(server.projectId);
    return { foreignSample, sender, documentsBefore, documentsAfter };
  }

  test('change nothing in that hospital', async () => {
    const { foreignSample, documentsBefore, documentsAfter } = await sendForeignRequests();
    const belongsToForeignHospital = (document: object) =>
      JSON.stringify(document).includes(foreignSample.hospital.id);
    expect(documentsAfter.filter(belongsToForeignHospital)).toEqual(
      documentsBefore.filter(belongsToForeignHospital),
    );
  });

  test("store none of those ids in the caller's hospital", async () => {
    const { foreignSample, sender, documentsAfter } = await sendForeignRequests();
    const listIds = (hospitalId: string) =>
      documentsAfter
        .filter(({ path }) => path.startsWith(`hospitals/${hospitalId}/`))
        .map(({ path }) => path.slice(path.lastIndexOf('/') + 1));
    const senderIds = listIds(sender.hospital.id);
    const foreignIds = listIds(foreignSample.hospital.id).filter((id) => !senderIds.includes(id));
    const senderData = JSON.stringify(
      documentsAfter.filter(({ path }) => path.includes(sender.hospital.id)),
    );
    expect(foreignIds.filter((id) => senderData.includes(id))).toEqual([]);
  });
});

describe('malformed input', () => {
  let sample: Awaited<ReturnType<typeof createSampleServer>>;
  beforeAll(async () => {
    sample = await createSampleServer();
  });

  test.each(OPERATIONS)(
    '%s refuses wrong types, sizes and ids, and writes nothing',
    async (name) => {
      const [audience, input] = sample.requests[name];
      const invalidInputs = [
        ...INVALID_VALUES,
        null,
        { ...input, isAdmin: true },
        ...listFieldPaths(input).flatMap((path) =>
          [...INVALID_VALUES, ...(ID_FIELD_PATTERN.test(path) ? INVALID_IDS : [])].map((value) =>
            replaceField(input, path, value),
          ),
        ),
      ];
      for (const invalidInput of invalidInputs) {
        const outcome = await runRequest(
          sample.server,
          sample.callers[audience],
          name,
          invalidInput,
        );
        expect({ ...outcome, input: invalidInput }).toMatchObject({
          errorCode: 'invalid_request',
          writeCount: 0,
        });
      }
    },
  );
});

describe('arbitrary input', () => {
  const valueArbitrary = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

  test.each(OPERATIONS)('%s succeeds or gives a typed refusal', async (name) => {
    const { server, requests, callers } = await createSampleServer();
    const [audience, input] = requests[name];
    const pathArbitrary = fc.constantFrom('unknownField', ...listFieldPaths(input));

    const sampleOutcome = await runRequest(server, callers[audience], name, input);
    expect(['invalid_request', 'forbidden']).not.toContain(sampleOutcome.errorCode);
    await fc.assert(
      fc.asyncProperty(pathArbitrary, valueArbitrary, async (path, value) => {
        const changedInput = replaceField(input, path, value);
        const outcome = await runRequest(server, callers[audience], name, changedInput);
        return outcome.errorCode !== 'invalid_request' || outcome.writeCount === 0;
      }),
      { numRuns: 20 },
    );
  });
});
