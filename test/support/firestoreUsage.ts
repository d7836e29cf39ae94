import { mock } from 'node:test';
import { sumBy } from 'es-toolkit';
import { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

export interface FirestoreUsage {
  readCount: number;
  writeCount: number;
}

async function getResults<Result>(calls: { result?: Promise<Result> }[]): Promise<Result[]> {
  const outcomes = await Promise.allSettled(calls.flatMap(({ result }) => result ?? []));
  return outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? [outcome.value] : []));
}

/** Counts the documents that the Admin SDK reads and writes during `action`, as Firestore bills. */
export async function measureFirestoreUsage(
  action: () => Promise<unknown>,
): Promise<FirestoreUsage> {
  // Single-document reads and writes go through getAll and commit too.
  const getAll = mock.method(Firestore.prototype, 'getAll');
  const query = mock.method(Query.prototype, 'get');
  const commit = mock.method(WriteBatch.prototype, 'commit');
  try {
    await action();
  } finally {
    for (const spy of [getAll, query, commit]) spy.mock.restore();
  }
  return {
    readCount:
      sumBy(await getResults(getAll.mock.calls), (snapshots) => snapshots.length) +
      sumBy(await getResults(query.mock.calls), (snapshot) => Math.max(1, snapshot.size)),
    writeCount: sumBy(await getResults(commit.mock.calls), (results) => results.length),
  };
}
