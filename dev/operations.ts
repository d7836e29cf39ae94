import type { EndpointName, Endpoints } from '../domain/requests/endpoints';
import type { SharedPostActor } from '../domain/requests/envelope';
import type { ServerDependencies } from '../functions/src/core/dependencies';
import type { Caller } from '../functions/src/core/operations';
import { ENDPOINTS, executeRequest } from '../functions/src/endpoints';

/** Operation names are unique across endpoints. */
export type Operations = Endpoints['handleCallRequest'] &
  Endpoints['handleAccountRequest'] &
  Endpoints['handleAdminRequest'] &
  Endpoints['handleTranslationRequest'];

export function findEndpointName(operation: string): EndpointName {
  const endpointNames = Object.keys(ENDPOINTS) as EndpointName[];
  const endpointName = endpointNames.find((name) => operation in ENDPOINTS[name]);
  if (endpointName === undefined) throw new Error(`No endpoint has the operation "${operation}"`);
  return endpointName;
}

/** Runs one operation in this process. A refusal rejects with its RequestError. */
export type SendRequest = <Name extends keyof Operations>(
  caller: Caller,
  operation: Name,
  input: Operations[Name]['input'],
  sharedPostActor?: SharedPostActor,
) => Promise<Operations[Name]['result']>;

export function createRequestSender(dependencies: ServerDependencies): SendRequest {
  return async (caller, operation, input, sharedPostActor) => {
    const body = { operation, input, sharedPostActor };
    const response = await executeRequest(dependencies, findEndpointName(operation), caller, body);
    return response.result as Operations[typeof operation]['result'];
  };
}
