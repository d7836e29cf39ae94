import { isEqual, omit, pick } from 'es-toolkit';
import { useState } from 'react';
import { hasErrorCode } from '../../../domain/errors';

interface DraftState<Values> {
  edits: Partial<Values>;
  /** For each edited field, the stored value that the user saw. */
  baseline: Partial<Values>;
  /** The values that someone else saved, after a refused save. */
  conflicts: Partial<Values>;
}

export interface FieldDrafts<Values> {
  values: Values;
  conflicts: Partial<Values>;
  hasChanges: boolean;
  setValue<Field extends keyof Values>(field: Field, value: Values[Field]): void;
  discardEdit(field: keyof Values): void;
  /** Saves one field after the other, and rejects with the first error. */
  saveDrafts(): Promise<void>;
}

interface DraftSource<Values> {
  storedValues: Values;
  /** The listener's object behind `storedValues`. A saved value overrides it until it is replaced. */
  snapshot: object;
  /** Sends an edit of one value, so that an `edit_conflict` holds one current value. */
  saveField: (field: keyof Values, values: Values, expected: Values) => Promise<unknown>;
}

/** Unsaved edits of settings that are saved one by one. A field without an edit follows the server. */
export function useFieldDrafts<Values extends object>({
  storedValues,
  snapshot,
  saveField,
}: DraftSource<Values>): FieldDrafts<Values> {
  const [drafts, setDrafts] = useState<DraftState<Values>>({
    edits: {},
    baseline: {},
    conflicts: {},
  });
  const [saved, setSaved] = useState<{ snapshot: object; values: Partial<Values> } | null>(null);
  const currentValues = { ...storedValues, ...(saved?.snapshot === snapshot && saved.values) };
  const values = { ...currentValues, ...drafts.edits };
  const editedFields = Object.keys(drafts.edits) as (keyof Values)[];

  function removeEdit({ edits, baseline, conflicts }: DraftState<Values>, field: keyof Values) {
    const omitField = (fields: Partial<Values>) => omit(fields, [field]) as Partial<Values>;
    return {
      edits: omitField(edits),
      baseline: omitField(baseline),
      conflicts: omitField(conflicts),
    };
  }

  function setValue<Field extends keyof Values>(field: Field, value: Values[Field]) {
    setDrafts((state) =>
      isEqual(value, currentValues[field])
        ? removeEdit(state, field)
        : {
            ...state,
            edits: { ...state.edits, [field]: value },
            baseline: { ...pick(currentValues, [field]), ...state.baseline },
          },
    );
  }

  /** An edit made during the request stays a draft, on top of the saved value. */
  function confirmSave(field: keyof Values) {
    const savedField = pick(values, [field]);
    setSaved((state) => ({
      snapshot,
      values: { ...(state?.snapshot === snapshot && state.values), ...savedField },
    }));
    setDrafts((state) =>
      state.edits[field] === values[field]
        ? removeEdit(state, field)
        : { ...state, baseline: { ...state.baseline, ...savedField } },
    );
  }

  /** A second save, made with the conflict in view, replaces the newer value. */
  function recordConflict(field: keyof Values, storedValue: unknown) {
    setDrafts(({ edits, baseline, conflicts }) => ({
      edits,
      baseline: { ...baseline, [field]: storedValue },
      conflicts: { ...conflicts, [field]: storedValue },
    }));
  }

  async function saveDrafts() {
    for (const field of editedFields) {
      try {
        await saveField(field, values, { ...currentValues, ...drafts.baseline });
        confirmSave(field);
      } catch (error) {
        if (hasErrorCode(error, 'edit_conflict')) {
          recordConflict(field, Object.values(error.currentValues)[0]);
        }
        throw error;
      }
    }
  }

  return {
    values,
    conflicts: drafts.conflicts,
    hasChanges: editedFields.length > 0,
    setValue,
    discardEdit: (field) => setDrafts((state) => removeEdit(state, field)),
    saveDrafts,
  };
}
