import { RequestError } from '../../../domain/errors';
import type { SharedPostActor } from '../../../domain/requests/envelope';

/** Rejects with `pin_required`, which is not shown as an error, if the prompt is dismissed. */
export function runWithSharedPostActor<Result>(
  _request: (actor: SharedPostActor) => Promise<Result>,
): Promise<Result> {
  return Promise.reject(new RequestError('pin_required', 'The actor prompt was dismissed'));
}
