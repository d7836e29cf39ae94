export interface QueryShape {
  /** Null when the name is chosen at run time. Only automatic indexes can then serve the query. */
  collection: string | null;
  scope: 'COLLECTION' | 'COLLECTION_GROUP';
  filters: { field: string; operator: string }[];
  orders: { field: string; direction: string }[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** The format of firestore.indexes.json. */
export interface IndexConfig {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
  }[];
}

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];

/** Such as `status:ASCENDING` or `departmentIds:CONTAINS`. */
function getKey({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath}:${order ?? arrayConfig}`;
}

function listEqualityFields({ filters }: QueryShape): IndexField[] {
  return filters
    .filter(({ operator }) => EQUALITY_OPERATORS.includes(operator))
    .map(({ field, operator }) =>
      operator.startsWith('array')
        ? { fieldPath: field, arrayConfig: 'CONTAINS' }
        : { fieldPath: field, order: 'ASCENDING' },
    );
}

/** Firestore also sorts by each field with a range filter. */
function listSortFields({ filters, orders }: QueryShape): IndexField[] {
  const rangeFields = filters
    .filter(({ operator }) => !EQUALITY_OPERATORS.includes(operator))
    .map(({ field }) => field);
  const fieldPaths = new Set([...orders.map(({ field }) => field), ...rangeFields]);
  return [...fieldPaths].map((fieldPath) => {
    const isDescending = orders.some((o) => o.field === fieldPath && o.direction === 'desc');
    return { fieldPath, order: isDescending ? 'DESCENDING' : 'ASCENDING' };
  });
}

function hasSingleFieldIndex(query: QueryShape, field: IndexField, config: IndexConfig): boolean {
  const override = config.fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === (query.collection ?? collectionGroup) && fieldPath === field.fieldPath,
  );
  // An override replaces the automatic indexes, which have collection scope only.
  if (override === undefined) return query.scope === 'COLLECTION';
  return override.indexes.some(
    (index) =>
      index.queryScope === query.scope &&
      getKey({ ...index, fieldPath: field.fieldPath }) === getKey(field),
  );
}

/** Firestore merges composite indexes that end in the same sort fields. */
function hasCompositeIndexes(query: QueryShape, config: IndexConfig): boolean {
  const equalityKeys = listEqualityFields(query).map(getKey);
  const sortKeys = listSortFields(query).map(getKey);
  const prefixes = config.indexes
    .filter((index) => index.collectionGroup === query.collection)
    .filter((index) => index.queryScope === query.scope)
    .map((index) => index.fields.map(getKey))
    .filter((keys) => keys.slice(-sortKeys.length).join() === sortKeys.join())
    .map((keys) => keys.slice(0, -sortKeys.length))
    .filter((prefix) => prefix.every((key) => equalityKeys.includes(key)));
  return prefixes.length > 0 && equalityKeys.every((key) => prefixes.flat().includes(key));
}

/** Applies the rules of https://firebase.google.com/docs/firestore/query-data/index-overview. */
export function isQueryIndexed(query: QueryShape, config: IndexConfig): boolean {
  const sortFields = listSortFields(query);
  const fields = [...listEqualityFields(query), ...sortFields];
  return sortFields.length === 0 || fields.length === 1
    ? fields.every((field) => hasSingleFieldIndex(query, field, config))
    : hasCompositeIndexes(query, config);
}

export function describeIndex(query: QueryShape): string {
  const keys = [...listEqualityFields(query), ...listSortFields(query)].map(getKey);
  return `${query.scope} ${query.collection} (${keys.join(', ')})`;
}
