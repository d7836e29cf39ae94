// Runs the app's Firestore client against the emulator, signed in as `nurse`.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import type { AppServices } from '../../src/services/appServices';
import { createFirestoreClient } from '../../src/services/firebase/firestoreClient';
import { InvalidDataError } from '../../src/services/firebase/requestErrors';
import type { Observer, Unsubscribe } from '../../src/services/firebase/types';
import { buildColleagueQuery, buildStaffRef } from '../../src/services/staff/staff';
import { buildStaff } from '../support/documents';
import { expectLog } from '../support/expectLog';
import { HOSPITAL_PATH, setUpRules } from './rulesEnvironment';

// The services beside these queries import a native module.
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const projectId = 'demo-rules-parsing';
const { seedDocument } = setUpRules(projectId);
const app = initializeApp({ projectId }, projectId);

function configureFirestore(firestore: Firestore) {
  const { hostname, port } = new URL(`http://${process.env.FIRESTORE_EMULATOR_HOST}`);
  const mockUserToken = { sub: 'nurse', hospitalId: 'hospital-1', isAdmin: false };
  connectFirestoreEmulator(firestore, hostname, Number(port), { mockUserToken });
}

const client = createFirestoreClient(app, { configureFirestore } as AppServices);
const colleagueQuery = buildColleagueQuery('hospital-1', ['department-3']);
const invalidRef = buildStaffRef('hospital-1', 'invalid');

/** Resolves to everything that the listener reported, up to its first error. */
function collectReports<Data>(
  listen: (observer: Observer<Data>, onFailure: (error: unknown) => void) => Unsubscribe,
) {
  return new Promise((resolve, reject) => {
    const reports: Data[] = [];
    const unsubscribe = listen(
      {
        onData: (data) => reports.push(data),
        onError: (error) => {
          unsubscribe();
          resolve([...reports, error]);
        },
      },
      reject,
    );
  });
}

beforeAll(async () => {
  const departmentIds = ['department-3'];
  const { signInVersion, ...olderStaff } = buildStaff({ id: 'older', departmentIds });
  await seedDocument(`${HOSPITAL_PATH}/staff/older`, olderStaff);
  await seedDocument(invalidRef.path, { ...olderStaff, id: 'invalid', roleIds: 'nurse' });
});
afterAll(() => deleteApp(app));

test('a read converts timestamps and adds the default of a field that older data lacks', async () => {
  expect(await client.fetchDocument(buildStaffRef('hospital-1', 'older'))).toEqual(
    buildStaff({ id: 'older', departmentIds: ['department-3'], signInVersion: 0 }),
  );
});

test('fetching an invalid document rejects and names the field', async () => {
  expectLog(/staff\/invalid has invalid fields/);
  await expect(client.fetchDocument(invalidRef)).rejects.toThrow('roleIds');
});

test('fetching a query that matches an invalid document rejects', async () => {
  expectLog(/staff\/invalid has invalid fields/);
  await expect(client.fetchQuery(colleagueQuery)).rejects.toThrow(InvalidDataError);
});

test('a listener reports an invalid document as an error, not as missing', async () => {
  expectLog(/staff\/invalid has invalid fields/);
  const reports = await collectReports((...handlers) =>
    client.listenToDocument(invalidRef, ...handlers),
  );
  expect(reports).toEqual([expect.any(InvalidDataError)]);
});

test('a query listener reports its valid documents and then the error', async () => {
  expectLog(/staff\/invalid has invalid fields/);
  const reports = await collectReports((...handlers) =>
    client.listenToQuery(colleagueQuery, ...handlers),
  );
  expect(reports).toEqual([
    [expect.objectContaining({ id: 'older' })],
    expect.any(InvalidDataError),
  ]);
});
