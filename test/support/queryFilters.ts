import type { QuerySpec } from '../../src/services/firebase/types';

type Filter<Model> = NonNullable<QuerySpec<Model>['where']>[number];

function matchesFilter<Model>(model: Model, [field, operator, operand]: Filter<Model>): boolean {
  const value = model[field];
  switch (operator) {
    case '==':
      return value === operand;
    case 'in':
      return (operand as unknown[]).includes(value);
    case '>=':
      return Number(value) >= Number(operand);
    default:
      throw new Error(`The operator "${operator}" on "${field}" is not implemented`);
  }
}

/** The `models` that Firestore would return for the query's `where` filters. */
export function applyQueryFilters<Model>(
  { where = [] }: QuerySpec<Model>,
  models: Model[],
): Model[] {
  return models.filter((model) => where.every((filter) => matchesFilter(model, filter)));
}
