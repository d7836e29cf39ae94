import { buildCall } from '../../test/support/documents';
import { findCard, groupCalls, listReasons } from './callCards';

const groupCallIds = ['first', 'second'];
const firstCall = buildCall({ id: 'first', groupCallIds });
const secondCall = buildCall({ id: 'second', groupCallIds });

test('the calls of one group make one card, led by the phone that called first', () => {
  const cards = groupCalls([secondCall, buildCall({ id: 'other' }), firstCall]);
  expect(cards).toMatchObject([{ id: 'first', calls: [firstCall, secondCall] }, { id: 'other' }]);
});

test('the id of a phone that has cancelled still finds the card', () => {
  expect(findCard(groupCalls([secondCall]), 'first')?.id).toBe('second');
});

test('an emergency without a reason lists only the reasons that were added', () => {
  const reason = { reasonKey: null, text: 'My drip has come out', messageId: 'message-1' };
  const call = buildCall({ type: 'emergency', addedReasons: [{ ...reason, at: new Date(0) }] });
  expect(listReasons(call)).toEqual([{ ...reason, callId: call.id }]);
});
