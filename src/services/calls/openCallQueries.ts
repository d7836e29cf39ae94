import { OPEN_STATUSES } from '../../../domain/calls/status';
import type { Call } from '../../../domain/model/call';
import type { HelpRequest } from '../../../domain/model/helpRequest';
import { getHospitalPath } from '../firebase/paths';
import type { QuerySpec } from '../firebase/types';

export interface CallScope {
  hospitalId: string;
  departmentIds: string[];
  /** Null for a shared post. */
  staffId: string | null;
}

/** One query a department: the rules accept a query only if they can prove every result readable. */
function buildScopedQueries<Model extends Call | HelpRequest>(
  { hospitalId, departmentIds, staffId }: CallScope,
  collection: string,
  statuses: Model['status'][],
): QuerySpec<Model>[] {
  const path = getHospitalPath(hospitalId, collection);
  const queries = departmentIds.map((departmentId): QuerySpec<Model> => ({
    path,
    where: [
      ['departmentId', '==', departmentId],
      ['status', 'in', statuses],
    ],
  }));
  if (staffId !== null) {
    queries.push({
      path,
      where: [
        ['alertedStaffIds', 'array-contains', staffId],
        ['status', 'in', statuses],
      ],
    });
  }
  return queries;
}

export function buildOpenCallQueries(scope: CallScope): QuerySpec<Call>[] {
  return buildScopedQueries<Call>(scope, 'calls', OPEN_STATUSES);
}

export function buildOpenHelpRequestQueries(scope: CallScope): QuerySpec<HelpRequest>[] {
  return buildScopedQueries<HelpRequest>(scope, 'helpRequests', ['open', 'answered']);
}
