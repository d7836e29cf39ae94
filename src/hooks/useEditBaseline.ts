import { useState } from 'react';
import { buildEdit, type Edit } from '../../domain/edits';
import { hasErrorCode } from '../../domain/errors';

/**
 * Remembers the values that an editor started from. After `edit_conflict` the newer values join
 * them, so that a second save, made with `conflicts` in view, replaces those values.
 */
export function useEditBaseline<Values extends object>(initialValues: Values) {
  const [baseline, setBaseline] = useState(initialValues);
  const [conflicts, setConflicts] = useState<Partial<Values>>({});

  /** Passes the fields of `values` that differ from the baseline to `send`, and rethrows its error. */
  async function saveEdit(values: Values, send: (edit: Edit<Values>) => Promise<unknown>) {
    try {
      await send(buildEdit(baseline, values));
      setBaseline(values);
      setConflicts({});
    } catch (error) {
      if (hasErrorCode(error, 'edit_conflict')) {
        const currentValues = error.currentValues as Partial<Values>;
        setBaseline({ ...baseline, ...currentValues });
        setConflicts(currentValues);
      }
      throw error;
    }
  }

  return { baseline, conflicts, saveEdit };
}
