import { OPEN_STATUSES } from '../../../domain/calls/status';
import { UNCLOSED_HELP_STATUSES } from '../../../domain/help/helpState';
import { callSchema, type Call } from '../../../domain/model/call';
import type { DocumentSchema } from '../../../domain/model/document';
import { helpRequestSchema, type HelpRequest } from '../../../domain/model/helpRequest';
import { refusedCallSchema, type RefusedCall } from '../../../domain/model/refusedCall';
import { getHospitalPath } from '../firebase/paths';
import type { DocumentRef, QuerySpec } from '../firebase/types';

type Filter<Model> = NonNullable<QuerySpec<Model>['where']>[number];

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

/**
 * One query a department, and one for what alerted the person elsewhere: the rules accept a query
 * only if they can prove every result readable.
 */
function buildScopedQueries<Model extends Call | HelpRequest | RefusedCall>(
  { hospitalId, departmentIds, staffId }: CallScope,
  collection: string,
  schema: DocumentSchema<Model>,
  openFilter: Filter<Model>,
): QuerySpec<Model>[] {
  const path = getHospitalPath(hospitalId, collection);
  const scopeFilters = departmentIds.map((id): Filter<Model> => ['departmentId', '==', id]);
  if (staffId !== null) scopeFilters.push(['alertedStaffIds', 'array-contains', staffId]);
  return scopeFilters.map((scopeFilter) => ({ path, schema, where: [scopeFilter, openFilter] }));
}

export function buildOpenCallQueries(scope: CallScope): QuerySpec<Call>[] {
  return buildScopedQueries(scope, 'calls', callSchema, ['status', 'in', OPEN_STATUSES]);
}

export function buildOpenHelpRequestQueries(scope: CallScope): QuerySpec<HelpRequest>[] {
  return buildScopedQueries(scope, 'helpRequests', helpRequestSchema, [
    'status',
    'in',
    UNCLOSED_HELP_STATUSES,
  ]);
}

export function buildRefusedCallQueries(scope: CallScope): QuerySpec<RefusedCall>[] {
  return buildScopedQueries(scope, 'refusedCalls', refusedCallSchema, ['isDismissed', '==', false]);
}
