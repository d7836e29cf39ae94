import type { FlashListProps } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import type { CallCard } from '../../../domain/calls/callCards';
import { isCallUrgent } from '../../../domain/calls/status';
import type { HelpRequest } from '../../../domain/model/helpRequest';

export type OpenRequest = CallCard | HelpRequest;

export function isHelpRequest(request: OpenRequest): request is HelpRequest {
  return 'level' in request;
}

/** Urgent calls, then help requests, then regular calls, each in their given order. */
export function mergeByPriority(calls: CallCard[], helpRequests: HelpRequest[]): OpenRequest[] {
  const [urgentCalls, regularCalls] = partition(calls, isCallUrgent);
  return [...urgentCalls, ...helpRequests, ...regularCalls];
}

export const REQUEST_LIST_PROPS = {
  keyExtractor: ({ id }) => id,
  getItemType: (request) => (isHelpRequest(request) ? 'helpRequest' : 'call'),
  // FlashList would otherwise hold the scroll position, and hide an emergency inserted at the top.
  maintainVisibleContentPosition: { disabled: true },
} satisfies Partial<FlashListProps<OpenRequest>>;
