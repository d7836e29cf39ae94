import { buildCall } from '../../test/support/documents';
import { buildTimeline } from './timeline';

const getTime = (seconds: number) => new Date(seconds * 1000);

test('events and status times are merged in time order', () => {
  const call = buildCall({
    createdAt: getTime(0),
    receivedAt: getTime(1),
    comingAt: getTime(30),
    events: [
      {
        kind: 'accepted',
        at: getTime(20),
        staffId: 'maria',
        staffName: 'Maria',
        colleagueName: null,
      },
    ],
  });
  expect(buildTimeline(call).map(({ kind }) => kind)).toEqual([
    'called',
    'received',
    'accepted',
    'coming',
  ]);
});

test.each([
  ['patient-1', 'cancelled_by_patient'],
  ['staff-1', 'cancelled'],
])('a cancellation by %s is shown as %s', (statusActorId, expectedKind) => {
  const call = buildCall({
    createdAt: getTime(0),
    status: 'cancelled',
    cancelledAt: getTime(5),
    statusActorId,
  });
  expect(buildTimeline(call).at(-1)?.kind).toBe(expectedKind);
});
