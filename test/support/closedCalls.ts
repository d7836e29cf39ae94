import { buildClosedCallFields, type ClosedCallOptions } from '../../dev/seed/closedCalls';
import type { Call } from '../../domain/model/call';
import { buildCall } from './documents';

export { listWardCalls, type ClosedCallOptions } from '../../dev/seed/closedCalls';

export function buildClosedCall(options: ClosedCallOptions): Call {
  return buildCall(buildClosedCallFields(options));
}
