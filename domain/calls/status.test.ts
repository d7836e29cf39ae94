import fc from 'fast-check';
import { CALL_STATUSES } from '../model/call';
import { buildEvent } from '../model/callEvent';
import { canTransition, compareCalls, isCallUrgent, isUrgentAlertPending } from './status';

const statusArbitrary = fc.constantFrom(...CALL_STATUSES);
const writerArbitrary = fc.constantFrom('patient', 'holder', 'server');
const callsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('regular', 'emergency', 'urgent_worse'),
    createdAt: fc.date({ noInvalidDate: true }),
  }),
);

test('only the server moves a status back, and only to received', () => {
  fc.assert(
    fc.property(writerArbitrary, statusArbitrary, statusArbitrary, (writer, from, to) => {
      const isForward = CALL_STATUSES.indexOf(to) > CALL_STATUSES.indexOf(from);
      const isReturnByServer = writer === 'server' && to === 'received';
      fc.pre(!isForward && !isReturnByServer);
      expect(canTransition(writer, from, to)).toBe(false);
    }),
  );
});

test('a closed call never changes status', () => {
  fc.assert(
    fc.property(
      writerArbitrary,
      fc.constantFrom('resolved', 'cancelled'),
      statusArbitrary,
      (writer, from, to) => {
        expect(canTransition(writer, from, to)).toBe(false);
      },
    ),
  );
});

test('sorting puts urgent calls first, and the oldest first within each group', () => {
  fc.assert(
    fc.property(callsArbitrary, (calls) => {
      const byAge = [...calls].sort(
        (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
      );
      const expected = [
        ...byAge.filter(isCallUrgent),
        ...byAge.filter((call) => !isCallUrgent(call)),
      ];
      expect([...calls].sort(compareCalls)).toEqual(expected);
    }),
  );
});

test.each([
  ['pending until an acceptance', 'received', ['accepted', 'felt_worse'], true],
  ['not pending when the call is handed over later', 'received', ['upgraded', 'accepted'], false],
  ['not pending on a closed call', 'cancelled', ['felt_worse'], false],
] as const)('an urgent alert is %s', (_name, status, kinds, isPending) => {
  const events = kinds.map((kind) => buildEvent(kind, null, new Date(0)));
  expect(isUrgentAlertPending({ status, events })).toBe(isPending);
});
