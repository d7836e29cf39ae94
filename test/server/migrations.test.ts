import { range, uniq } from 'es-toolkit';
import { DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { DATA_FORMAT_VERSION } from '../../domain/model/hospital';
import {
  DOCUMENTS_PER_PAGE,
  SECOND_PASS_DELAY_MINUTES,
} from '../../functions/src/migrations/migrationJob';
import { MIGRATIONS, type Migration } from '../../functions/src/migrations/migrations';
import { runPurgeJob } from '../../functions/src/retention/purgeJob';
import { completeMigrations, createFixtureServer, runMigrations } from '../support/dataFixtures';
import { expectLog } from '../support/expectLog';
import { readRawDocuments } from '../support/rawDocuments';
import { createTestServer, type TestServer } from '../support/testServer';

const addSortKey: Migration = {
  targetVersion: 2,
  collectionId: 'items',
  getChanges: (item) => (item.get('sortKey') ? null : { sortKey: item.get('label').toLowerCase() }),
};
const addInitial: Migration = {
  targetVersion: 3,
  collectionId: 'items',
  getChanges: (item) => (item.get('initial') ? null : { initial: item.get('sortKey')[0] }),
};

let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

async function addHospital(id: string, { dataFormatVersion = 1, itemCount = 1 } = {}) {
  const hospital = server.database.doc(`hospitals/${id}`);
  const items = hospital.collection('items');
  const batch = server.database.batch().set(hospital, { id, dataFormatVersion });
  for (const index of range(itemCount)) batch.set(items.doc(`item${index}`), { label: 'Bed' });
  await batch.commit();
  return {
    items,
    readItems: async () => (await items.get()).docs.map((item) => item.data()),
    readVersion: async () => (await hospital.get()).get('dataFormatVersion'),
  };
}

test('the released migrations lead through every format to the current one', () => {
  const versions = MIGRATIONS.map((migration) => migration.targetVersion);
  expect(versions).toEqual([...versions].sort((first, second) => first - second));
  expect(uniq(versions)).toEqual(range(2, DATA_FORMAT_VERSION + 1));
});

test('migrations run in order, and the hospital records the last version', async () => {
  const hospital = await addHospital('a');
  await completeMigrations(server, [addSortKey, addInitial]);
  expect(await hospital.readItems()).toEqual([{ label: 'Bed', sortKey: 'bed', initial: 'b' }]);
  expect(await hospital.readVersion()).toBe(3);
});

test('a migrated hospital is left alone, also if its id starts with that of another', async () => {
  await addHospital('a');
  const migrated = await addHospital('ab', { dataFormatVersion: 2 });
  await completeMigrations(server, [addSortKey]);
  expect(await migrated.readItems()).toEqual([{ label: 'Bed' }]);
});

test('an interrupted run resumes after its last page', async () => {
  const itemCount = DOCUMENTS_PER_PAGE + 5;
  const hospital = await addHospital('a', { itemCount });
  const controller = new AbortController();
  const visitedIds: string[] = [];
  const migration: Migration = {
    ...addSortKey,
    getChanges(item, transaction) {
      controller.abort();
      visitedIds.push(item.id);
      return addSortKey.getChanges(item, transaction);
    },
  };
  await runMigrations(server, [migration], controller.signal);
  expect(visitedIds).toHaveLength(DOCUMENTS_PER_PAGE);

  await runMigrations(server, [migration]);
  expect(visitedIds).toHaveLength(itemCount);
  expect(await hospital.readItems()).toEqual(
    range(itemCount).map(() => ({ label: 'Bed', sortKey: 'bed' })),
  );
});

test('a write between the read and the commit is not overwritten', async () => {
  const hospital = await addHospital('a');
  const migration: Migration = {
    ...addSortKey,
    async getChanges(item, transaction) {
      if (item.get('label') === 'Bed') await item.ref.update({ label: 'Bathroom' });
      return addSortKey.getChanges(item, transaction);
    },
  };
  await runMigrations(server, [migration]);
  expect(await hospital.readItems()).toEqual([{ label: 'Bathroom', sortKey: 'bathroom' }]);
});

test('a document that the previous release writes after the first pass is migrated', async () => {
  const hospital = await addHospital('a', { itemCount: 0 });
  await runMigrations(server, [addSortKey]);
  await hospital.items.add({ label: 'Late' });
  server.clock.advanceSeconds(SECOND_PASS_DELAY_MINUTES * 60);
  await runMigrations(server, [addSortKey]);
  expect(await hospital.readItems()).toEqual([{ label: 'Late', sortKey: 'late' }]);
});

test('overlapping runs reach the same result and leave no progress document', async () => {
  const hospital = await addHospital('a');
  const runTwice = () => Promise.all(range(2).map(() => runMigrations(server, [addSortKey])));
  await runTwice();
  server.clock.advanceSeconds(SECOND_PASS_DELAY_MINUTES * 60);
  await runTwice();
  expect(await hospital.readVersion()).toBe(2);
  expect((await readRawDocuments(server.projectId)).map(({ path }) => path)).toEqual([
    'hospitals/a',
    'hospitals/a/items/item0',
  ]);
});

test('a hospital that fails is logged and keeps its version, and the others migrate', async () => {
  const [failing, other] = [await addHospital('a'), await addHospital('b')];
  await failing.items.add({ label: null });
  expectLog(/The migration failed for hospital a/);
  await completeMigrations(server, [addSortKey]);
  expect([await failing.readVersion(), await other.readVersion()]).toEqual([1, 2]);
});

test.each(['hospitals', 'messages'])(
  'a migration reaches the one document in %s of the format 1 fixture',
  async (collectionId) => {
    server = await createFixtureServer(1);
    const getChanges = () => ({ isMigrated: true });
    await completeMigrations(server, [{ targetVersion: 2, collectionId, getChanges }]);
    const documents = await readRawDocuments(server.projectId);
    expect(documents.filter(({ fields }) => 'isMigrated' in fields)).toHaveLength(1);
  },
);

test.each([
  ['migration', () => completeMigrations(server, MIGRATIONS)],
  ['purge', () => runPurgeJob(server.dependencies)],
])('the %s job refuses data of a newer format and changes nothing', async (_name, runJob) => {
  server = await createFixtureServer(1);
  const dataFormatVersion = DATA_FORMAT_VERSION + 1;
  await server.database.doc(`hospitals/${DEMO_HOSPITAL_ID}`).update({ dataFormatVersion });
  const documents = await readRawDocuments(server.projectId);
  server.clock.advanceSeconds(31 * 24 * 3600);
  expectLog(/has data format \d+, but this release supports up to \d+/);
  await runJob();
  expect(await readRawDocuments(server.projectId)).toEqual(documents);
});
