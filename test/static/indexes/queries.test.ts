// The emulator runs any query, but Firestore refuses one that lacks its index.
import indexConfig from '../../../firestore.indexes.json';
import { findAppQueries } from './appQueries';
import { describeIndex, isQueryIndexed } from './indexCoverage';
import { findServerQueries } from './serverQueries';

test.each([
  ['app', findAppQueries],
  ['server', findServerQueries],
])('every %s query has its index in firestore.indexes.json', (_name, findQueries) => {
  const queries = findQueries();
  const missingIndexes = queries
    .filter((query) => !isQueryIndexed(query, indexConfig))
    .map((query) => `${query.location} needs ${describeIndex(query)}`);

  expect(queries).not.toEqual([]);
  expect([...new Set(missingIndexes)]).toEqual([]);
});
