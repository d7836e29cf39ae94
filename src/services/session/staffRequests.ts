import type {
  EndpointName,
  OperationInput,
  OperationName,
  OperationResult,
} from '../../../domain/requests/endpoints';
import { sendRequest, type RequestOptions } from '../firebase/requests';
import { runWithSharedPostActor, type ActorSubject } from '../sharedPost/actorPrompt';
import { getMemberSession } from './sessionStore';

/** Passes `request` the options that name the person. A shared post first asks "Who are you?". */
export function runAsStaff<Result>(
  request: (actorOptions: Pick<RequestOptions, 'sharedPostActor'>) => Promise<Result>,
  subject?: ActorSubject,
): Promise<Result> {
  if (getMemberSession().status === 'staff') return request({});
  return runWithSharedPostActor((sharedPostActor) => request({ sharedPostActor }), subject);
}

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
  return runAsStaff(
    (actorOptions) => sendRequest(endpoint, operation, input, { ...options, ...actorOptions }),
    subject,
  );
}
