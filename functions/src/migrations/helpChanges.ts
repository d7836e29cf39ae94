import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { helpRequestSchema } from '../../../domain/model/helpRequest';

/** Replaces the single answer of data format 1 with `responders`. An invalid document stays. */
export function getHelpRequestChanges(snapshot: DocumentSnapshot) {
  const parseResult = v.safeParse(helpRequestSchema, snapshot.data());
  if (snapshot.get('answeredBy') === undefined || !parseResult.success) return null;
  return {
    responders: parseResult.output.responders,
    answeredBy: FieldValue.delete(),
    answeredByName: FieldValue.delete(),
    answeredAt: FieldValue.delete(),
    isCounted: parseResult.output.isCounted,
  };
}
