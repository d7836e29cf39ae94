import { isQueryIndexed, type IndexConfig, type QueryShape } from './indexCoverage';

const NO_INDEXES: IndexConfig = { indexes: [], fieldOverrides: [] };
const STATUS_FILTER = { field: 'status', operator: '==' };
const ROOM_FILTER = { field: 'roomId', operator: 'in' };
const TIME_FILTER = { field: 'createdAt', operator: '<' };
const NEWEST_FIRST = [{ field: 'createdAt', direction: 'desc' }];

function buildQuery(overrides: Partial<QueryShape>): QueryShape {
  return { collection: 'calls', scope: 'COLLECTION', filters: [], orders: [], ...overrides };
}

function buildConfig(equalityFields: string[], timeOrder: string): IndexConfig {
  const indexes = equalityFields.map((fieldPath) => ({
    collectionGroup: 'calls',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath, order: 'ASCENDING' },
      { fieldPath: 'createdAt', order: timeOrder },
    ],
  }));
  return { ...NO_INDEXES, indexes };
}

test('equality filters need no composite index', () => {
  const query = buildQuery({ filters: [STATUS_FILTER, ROOM_FILTER] });
  expect(isQueryIndexed(query, NO_INDEXES)).toBe(true);
});

test('an equality filter with a range filter needs a composite index', () => {
  const query = buildQuery({ filters: [STATUS_FILTER, TIME_FILTER] });
  expect(isQueryIndexed(query, NO_INDEXES)).toBe(false);
  expect(isQueryIndexed(query, buildConfig(['status'], 'ASCENDING'))).toBe(true);
});

test('an index in the other direction does not serve a sorted query', () => {
  const query = buildQuery({ filters: [STATUS_FILTER], orders: NEWEST_FIRST });
  expect(isQueryIndexed(query, buildConfig(['status'], 'ASCENDING'))).toBe(false);
});

test('merged indexes must cover every equality filter', () => {
  const query = buildQuery({ filters: [STATUS_FILTER, ROOM_FILTER], orders: NEWEST_FIRST });
  expect(isQueryIndexed(query, buildConfig(['status'], 'DESCENDING'))).toBe(false);
  expect(isQueryIndexed(query, buildConfig(['status', 'roomId'], 'DESCENDING'))).toBe(true);
});

test('a collection-group query has no automatic index', () => {
  const query = buildQuery({ scope: 'COLLECTION_GROUP', filters: [TIME_FILTER] });
  expect(isQueryIndexed(query, NO_INDEXES)).toBe(false);
});

test('a field override removes the automatic indexes', () => {
  const fieldOverrides = [{ collectionGroup: 'calls', fieldPath: 'createdAt', indexes: [] }];
  const query = buildQuery({ orders: NEWEST_FIRST });
  expect(isQueryIndexed(query, { ...NO_INDEXES, fieldOverrides })).toBe(false);
});
