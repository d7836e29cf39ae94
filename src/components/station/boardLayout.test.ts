import fc from 'fast-check';
import { groupCalls } from '../../../domain/calls/callCards';
import { OPEN_STATUSES } from '../../../domain/calls/status';
import type { CallStatus } from '../../../domain/model/call';
import { buildCall } from '../../../test/support/documents';
import { arrangeRequests, getBedColumnCount, isRequestWaiting } from './boardLayout';

const TABLET = { width: 1220, height: 640 };

function buildCards(statuses: CallStatus[]) {
  return groupCalls(statuses.map((status, index) => buildCall({ id: `call-${index}`, status })));
}

test.each([
  [8, 'large'],
  [9, 'compact'],
])('%i waiting calls on a tablet are %s cards', (callCount, size) => {
  const lines = arrangeRequests(buildCards(Array(callCount).fill('sent')), TABLET);
  expect(lines[0]?.size).toBe(size);
});

test('every request appears once, and no held one precedes a waiting one', () => {
  const statusLists = fc.array(fc.constantFrom(...OPEN_STATUSES), { maxLength: 40 });
  fc.assert(
    fc.property(statusLists, fc.nat(4000), fc.nat(2000), (statuses, width, height) => {
      const cards = buildCards(statuses);
      const lines = arrangeRequests(cards, { width, height });
      expect(lines.flatMap(({ requests }) => requests)).toEqual([
        ...cards.filter(isRequestWaiting),
        ...cards.filter((card) => !isRequestWaiting(card)),
      ]);
    }),
  );
});

test.each([
  [330, 3],
  [720, 7],
  [1050, 8],
  [1530, 12],
])('a bed grid of %i dp has %i columns', (width, expectedCount) => {
  expect(getBedColumnCount(width, 100)).toBe(expectedCount);
});
