// Stored data uses valibot, because the patient page loads these schemas: all of valibot
// compresses to 14 kB, and all of zod/mini to 81 kB.
import * as v from 'valibot';

export type DocumentSchema<Model> = v.GenericSchema<unknown, Model>;

const timestampSchema = v.object({ toDate: v.function() });

function convertTimestamp(value: unknown): unknown {
  return v.is(timestampSchema, value) ? value.toDate() : value;
}

/** Accepts a Date, or a Timestamp of either Firestore SDK. */
export const dateSchema = v.pipe(v.unknown(), v.transform(convertTimestamp), v.date());

/** Names fields but not their values, which may hold a patient's text. */
export class InvalidDocumentError extends Error {
  override name = 'InvalidDocumentError';

  constructor(path: string, issues: v.BaseIssue<unknown>[]) {
    const fields = issues.map((issue) => `${v.getDotPath(issue) ?? 'root'} (${issue.type})`);
    super(`Document ${path} has invalid fields: ${fields.join(', ')}`);
  }
}

/** Adds defaults and omits unknown fields. `path` identifies the document in the error. */
export function parseDocument<Model>(
  schema: DocumentSchema<Model>,
  data: unknown,
  path: string,
): Model {
  const result = v.safeParse(schema, data);
  if (!result.success) throw new InvalidDocumentError(path, result.issues);
  return result.output;
}
