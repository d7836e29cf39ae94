import type {
  EndpointName,
  OperationInput,
  OperationName,
  OperationResult,
} from '../../../domain/requests/endpoints';
import { sendRequest, type RequestOptions } from '../firebase/requests';
import { runWithSharedPostActor, type ActorSubject } from '../sharedPost/actorPrompt';
import { getMemberSession } from './sessionStore';

/** Sends an operation that needs a person. A shared post first asks "Who are you?" for `subject`. */
export function sendRequestAsStaff<
  Endpoint extends EndpointName,
  Name extends OperationName<Endpoint>,
>(
  endpoint: Endpoint,
  operation: Name,
  input: OperationInput<Endpoint, Name>,
  { subject, ...options }: Pick<RequestOptions, 'timeoutMs'> & { subject?: ActorSubject } = {},
): Promise<OperationResult<Endpoint, Name>> {
  if (getMemberSession().status === 'staff')
    return sendRequest(endpoint, operation, input, options);
  return runWithSharedPostActor(
    (sharedPostActor) => sendRequest(endpoint, operation, input, { ...options, sharedPostActor }),
    subject,
  );
}
