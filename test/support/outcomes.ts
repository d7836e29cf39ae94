import { countBy } from 'es-toolkit';
import { RequestError } from '../../domain/errors';

/** Resolves to `ok` or to the code of the refusal. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => 'ok',
    (error: unknown) => {
      if (error instanceof RequestError) return error.code;
      throw error;
    },
  );
}

export async function countOutcomes(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  return countBy(await Promise.all(requests.map(getOutcome)), (outcome) => outcome);
}
