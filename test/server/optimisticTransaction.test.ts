import * as v from 'valibot';
import { RequestError } from '../../domain/errors';
import { getCollection, readDocument } from '../../functions/src/core/collections';
import { runOptimisticTransaction } from '../../functions/src/core/optimisticTransaction';
import { createTestServer } from '../support/testServer';

const counterSchema = v.object({ id: v.string(), count: v.number() });

function createCounters() {
  const { database } = createTestServer();
  return { database, counters: getCollection(database, 'counters', counterSchema) };
}

test('concurrent increments of a new document are all counted', async () => {
  const { database, counters } = createCounters();
  const counter = counters.doc('calls');
  const incrementCounter = () =>
    runOptimisticTransaction(database, async (transaction) => {
      const count = (await transaction.get(counter))?.count ?? 0;
      transaction.set(counter, { id: counter.id, count: count + 1 });
    });

  await Promise.all(Array.from({ length: 8 }, incrementCounter));

  expect((await readDocument(counter))?.count).toBe(8);
});

test('a body that throws writes nothing', async () => {
  const { database, counters } = createCounters();

  const result = runOptimisticTransaction(database, (transaction) => {
    transaction.create(counters.doc('calls'), { id: 'calls', count: 1 });
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await readDocument(counters.doc('calls'))).toBeUndefined();
});

test('a refusal is decided again if a document that was read as missing has been created', async () => {
  const { database, counters } = createCounters();
  const counter = counters.doc('calls');

  const result = await runOptimisticTransaction(database, async (transaction) => {
    if (await transaction.get(counter)) return 'already created';
    await counter.set({ id: counter.id, count: 1 });
    throw new RequestError('conflict', 'A later read found the counter');
  });

  expect(result).toBe('already created');
});

test('a change to a document that must stay unchanged makes the body run again', async () => {
  const { database, counters } = createCounters();
  const [source, copy] = [counters.doc('source'), counters.doc('copy')];
  await source.set({ id: 'source', count: 1 });

  await runOptimisticTransaction(database, async (transaction) => {
    const { count } = await transaction.getRequired(source);
    if (count === 1) await source.update({ count: 2 });
    transaction.requireUnchanged(source);
    transaction.set(copy, { id: 'copy', count });
  });

  expect((await readDocument(copy))?.count).toBe(2);
});
