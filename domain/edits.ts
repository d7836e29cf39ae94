import { isEqual, pick, pickBy } from 'es-toolkit';
import { RequestError } from './errors';

/** The changed fields, and in `expected` the values that the editor saw in them. */
export type Edit<Values> = Partial<Values> & { expected: Partial<Values> };

function isIdList(value: unknown): value is string[] {
  return Array.isArray(value) && value.every((item) => typeof item === 'string');
}

/** A list of strings is a set of ids, whose order has no meaning. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return isIdList(first) && isIdList(second)
    ? isEqual(new Set(first), new Set(second))
    : isEqual(first, second);
}

export function buildEdit<Values extends object>(saved: Values, edited: Values): Edit<Values> {
  const changes = pickBy(
    edited,
    (value, field) => !isSameValue(value, saved[field as keyof Values]),
  );
  const changedFields = Object.keys(changes) as (keyof Values)[];
  return { ...changes, expected: pick(saved, changedFields) as Partial<Values> };
}

/**
 * Returns `current` with the edit's changes. Throws `edit_conflict` if a changed field holds neither
 * its expected nor its new value, so a retry after a lost response succeeds.
 */
export function applyEdit<Values extends object>(
  current: Values,
  { expected, ...edit }: Partial<NoInfer<Values>> & { expected: Record<string, unknown> },
): Values {
  const changes = pickBy(
    edit as Record<string, unknown>,
    (value, field) => field in current && value !== undefined,
  );
  const currentValues = pickBy(
    current as Record<string, unknown>,
    (value, field) =>
      field in changes &&
      field in expected &&
      !isSameValue(value, expected[field]) &&
      !isSameValue(value, changes[field]),
  );
  const conflictingFields = Object.keys(currentValues);
  if (conflictingFields.length > 0) {
    const message = `Fields differ from their expected values: ${conflictingFields.join(', ')}`;
    throw new RequestError('edit_conflict', message, {}, currentValues);
  }
  return { ...current, ...changes };
}
