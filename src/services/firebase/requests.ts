import { hasErrorCode } from '../../../domain/errors';
import type {
  EndpointName,
  OperationInput,
  OperationName,
  OperationResult,
} from '../../../domain/requests/endpoints';
import type { ResponseEnvelope, SharedPostActor } from '../../../domain/requests/envelope';
import { recordServerTime } from '../serverClock';
import { loadAppClient } from './clients';
import { DEFAULT_TIMEOUT_MS, runRequest } from './requestErrors';
import { reportRequestFailure } from './requestFailures';
import type { Identity } from './types';

export interface RequestOptions {
  identity?: Identity;
  timeoutMs?: number;
  sharedPostActor?: SharedPostActor;
}

/** Runs one server operation. Rejects only with a RequestError. */
export function sendRequest<Endpoint extends EndpointName, Name extends OperationName<Endpoint>>(
  endpoint: Endpoint,
  operation: Name,
  input: OperationInput<Endpoint, Name>,
  { identity = 'member', timeoutMs = DEFAULT_TIMEOUT_MS, sharedPostActor }: RequestOptions = {},
): Promise<OperationResult<Endpoint, Name>> {
  return runRequest(async () => {
    const client = await loadAppClient(identity);
    const body = { operation, input, sharedPostActor };
    const response = (await client.callFunction(endpoint, body, timeoutMs)) as ResponseEnvelope<
      OperationResult<Endpoint, Name>
    >;
    recordServerTime(response.serverTimeMs);
    return response.result;
  }, timeoutMs).catch((error: unknown) => {
    if (endpoint === 'handleCallRequest' && hasErrorCode(error, 'unreachable'))
      reportRequestFailure();
    throw error;
  });
}
