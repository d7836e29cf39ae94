import { mapValues } from 'es-toolkit';
import { RequestError } from '../../domain/errors';
import type { EndpointName } from '../../domain/requests/endpoints';
import { requestEnvelopeSchema, type ResponseEnvelope } from '../../domain/requests/envelope';
import { accountOperations } from './accounts/operations';
import { bedsideCallOperations, bedsideOperations } from './bedside/operations';
import { callPointOperations } from './callPoints/operations';
import { callOperations } from './calls/operations';
import { careTeamOperations } from './careTeams/operations';
import { chatOperations } from './chat/operations';
import { requireAdmin, type StaffContext } from './core/authorization';
import type { ServerDependencies } from './core/dependencies';
import { parseInput, type Caller, type Operation, type RequestContext } from './core/operations';
import { helpOperations } from './help/operations';
import { hospitalOperations } from './hospital/operations';
import { noticeOperations } from './notices/operations';
import { overviewOperations } from './overview/operations';
import { sharedPostOperations } from './sharedPosts/operations';
import { scheduleOperations } from './shifts/operations';
import { staffAdminOperations } from './staff/operations';
import { translationOperations } from './translation/operations';

type OperationTable = Record<string, Operation<RequestContext>>;

function restrictToAdmins(operations: Record<string, Operation<StaffContext>>): OperationTable {
  return mapValues(operations, (operation): Operation<RequestContext> => ({
    schema: operation.schema,
    execute: async (context, input) => operation.execute(await requireAdmin(context), input),
  }));
}

/** Few functions with many operations each: every deployed function has its own cold start. */
export const ENDPOINTS: Record<EndpointName, OperationTable> = {
  handleCallRequest: {
    ...callOperations,
    ...bedsideCallOperations,
    ...careTeamOperations,
    ...callPointOperations,
    ...helpOperations,
    ...chatOperations,
  },
  handleAccountRequest: {
    ...accountOperations,
    ...bedsideOperations,
    ...sharedPostOperations,
    ...noticeOperations,
  },
  handleAdminRequest: {
    ...restrictToAdmins({ ...hospitalOperations, ...overviewOperations, ...staffAdminOperations }),
    // A head nurse may run these for her own departments.
    ...scheduleOperations,
  },
  handleTranslationRequest: translationOperations,
};

export async function executeRequest(
  dependencies: ServerDependencies,
  endpointName: EndpointName,
  caller: Caller,
  body: unknown,
): Promise<ResponseEnvelope<unknown>> {
  const { operation: name, input, sharedPostActor } = parseInput(requestEnvelopeSchema, body);
  const operations = ENDPOINTS[endpointName];
  const operation = Object.hasOwn(operations, name) ? operations[name] : undefined;
  if (operation === undefined) {
    throw new RequestError('invalid_request', `${endpointName} has no operation "${name}"`);
  }
  const context = { ...dependencies, caller, sharedPostActor: sharedPostActor ?? null };
  const result = await operation.execute(context, input);
  return { result: result ?? null, serverTimeMs: dependencies.getCurrentTime().getTime() };
}
