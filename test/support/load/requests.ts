import { retry } from 'es-toolkit';
import type { Operations } from '../../../dev/operations';
import type { ErrorCode } from '../../../domain/errors';

/** Posts one request body to handleCallRequest. Rejects when the response is lost. */
export type Transport = (body: unknown, idToken: string) => Promise<Response>;

interface Sender {
  idToken: string;
}

interface CallableResponse<Result> {
  result?: { result: Result };
  error?: { details?: { code: ErrorCode } };
}

/** Repeats the same request until the server answers, as the app does after a lost response. */
export function sendUntilResponse<Name extends keyof Operations>(
  transport: Transport,
  sender: Sender,
  operation: Name,
  input: Operations[Name]['input'],
) {
  return retry(
    async () => {
      const response = await transport({ operation, input }, sender.idToken);
      const body = (await response.json()) as CallableResponse<Operations[Name]['result']>;
      const errorCode = body.error?.details?.code;
      if (!response.ok && !errorCode) throw new Error(`${operation} returned ${response.status}`);
      return { result: body.result?.result, errorCode };
    },
    { retries: 240, delay: 250 },
  );
}

/** `sendUntilResponse` for a request that the server must not refuse. */
export async function sendValidRequest<Name extends keyof Operations>(
  transport: Transport,
  sender: Sender,
  operation: Name,
  input: Operations[Name]['input'],
) {
  const { result, errorCode } = await sendUntilResponse(transport, sender, operation, input);
  if (errorCode !== undefined) throw new Error(`${operation} was refused with ${errorCode}`);
  return result as Operations[Name]['result'];
}
