import { chunk, partition } from 'es-toolkit';
import { isTestCall } from '../../../domain/callPoints/testStatus';
import { isCallWaiting } from '../../../domain/calls/status';
import { isHelpRequest, type OpenRequest } from '../calls/requestList';

/** What waits is a `large` or `compact` card. What someone holds, and a test call, is a `row`. */
export type CardSize = 'large' | 'compact' | 'row';

// In dp at a font scale of 1, with the gap between cards.
const MIN_CARD_WIDTH = 280;
const MIN_ROW_WIDTH = 520;
const LARGE_CARD_HEIGHT = 210;
/** Large cards may take this fraction of the list's height. The rest stays for the held calls. */
const MAX_LARGE_CARD_FRACTION = 0.7;
const BEDS_PER_BAY = 4;

export interface BoardLine {
  key: string;
  size: CardSize;
  columnCount: number;
  requests: OpenRequest[];
}

export function isRequestWaiting(request: OpenRequest): boolean {
  if (isHelpRequest(request)) return request.status === 'open';
  return isCallWaiting(request) && !isTestCall(request);
}

function getColumnCount(width: number, minColumnWidth: number): number {
  return Math.max(1, Math.floor(width / minColumnWidth));
}

/** A wide grid has a multiple of four columns, which keeps a bay of two or four beds in one row. */
export function getBedColumnCount(width: number, minTileWidth: number): number {
  const columnCount = getColumnCount(width, minTileWidth);
  return columnCount > 2 * BEDS_PER_BAY ? columnCount - (columnCount % BEDS_PER_BAY) : columnCount;
}

function buildLines(requests: OpenRequest[], size: CardSize, columnCount: number): BoardLine[] {
  const section = size === 'row' ? 'held' : 'waiting';
  return chunk(requests, columnCount).map((lineRequests, index) => ({
    key: `${section}-${index}`,
    size,
    columnCount,
    requests: lineRequests,
  }));
}

/** Waiting requests first, in their given order. `width` and `height` are divided by the font scale. */
export function arrangeRequests(
  requests: OpenRequest[],
  { width, height }: { width: number; height: number },
): BoardLine[] {
  const [waitingRequests, heldRequests] = partition(requests, isRequestWaiting);
  const columnCount = getColumnCount(width, MIN_CARD_WIDTH);
  const lineCount = Math.ceil(waitingRequests.length / columnCount);
  const fitsLargeCards = lineCount * LARGE_CARD_HEIGHT <= height * MAX_LARGE_CARD_FRACTION;
  return [
    ...buildLines(waitingRequests, fitsLargeCards ? 'large' : 'compact', columnCount),
    ...buildLines(heldRequests, 'row', getColumnCount(width, MIN_ROW_WIDTH)),
  ];
}
