import { OPEN_STATUSES } from '../../../domain/calls/status';
import { callSchema, type Call } from '../../../domain/model/call';
import type { DocumentSchema } from '../../../domain/model/document';
import { helpRequestSchema, type HelpRequest } from '../../../domain/model/helpRequest';
import { refusedCallSchema, type RefusedCall } from '../../../domain/model/refusedCall';
import { getHospitalPath } from '../firebase/paths';
import type { DocumentRef, QuerySpec } from '../firebase/types';

export interface CallScope {
  hospitalId: string;
  departmentIds: string[];
  /** Null for a shared post. */
  staffId: string | null;
}

export function buildCallRef(hospitalId: string, callId: string): DocumentRef<Call> {
  return { path: getHospitalPath(hospitalId, 'calls', callId), schema: callSchema };
}

export function buildHelpRequestRef(hospitalId: string, id: string): DocumentRef<HelpRequest> {
  return { path: getHospitalPath(hospitalId, 'helpRequests', id), schema: helpRequestSchema };
}

/** One query a department: the rules accept a query only if they can prove every result readable. */
function buildScopedQueries<Model extends Call | HelpRequest>(
  { hospitalId, departmentIds, staffId }: CallScope,
  collection: string,
  schema: DocumentSchema<Model>,
  statuses: Model['status'][],
): QuerySpec<Model>[] {
  const path = getHospitalPath(hospitalId, collection);
  const queries = departmentIds.map((departmentId): QuerySpec<Model> => ({
    path,
    schema,
    where: [
      ['departmentId', '==', departmentId],
      ['status', 'in', statuses],
    ],
  }));
  if (staffId !== null) {
    queries.push({
      path,
      schema,
      where: [
        ['alertedStaffIds', 'array-contains', staffId],
        ['status', 'in', statuses],
      ],
    });
  }
  return queries;
}

export function buildOpenCallQueries(scope: CallScope): QuerySpec<Call>[] {
  return buildScopedQueries(scope, 'calls', callSchema, OPEN_STATUSES);
}

export function buildOpenHelpRequestQueries(scope: CallScope): QuerySpec<HelpRequest>[] {
  return buildScopedQueries(scope, 'helpRequests', helpRequestSchema, ['open', 'answered']);
}

/** A person is also alerted for a department that has no staff of its own. */
export function buildRefusedCallQueries({
  hospitalId,
  departmentIds,
  staffId,
}: CallScope): QuerySpec<RefusedCall>[] {
  const path = getHospitalPath(hospitalId, 'refusedCalls');
  const schema = refusedCallSchema;
  const queries = departmentIds.map((departmentId): QuerySpec<RefusedCall> => ({
    path,
    schema,
    where: [
      ['departmentId', '==', departmentId],
      ['isDismissed', '==', false],
    ],
  }));
  if (staffId !== null) {
    queries.push({
      path,
      schema,
      where: [
        ['alertedStaffIds', 'array-contains', staffId],
        ['isDismissed', '==', false],
      ],
    });
  }
  return queries;
}
