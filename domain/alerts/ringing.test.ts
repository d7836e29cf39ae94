import {
  buildAlert,
  buildCall,
  buildHelpRequest,
  buildRefusedCall,
} from '../../test/support/documents';
import { TEST_START_TIME } from '../../test/support/TestClock';
import type { Call } from '../model/call';
import { DEFAULT_CHAINS } from '../model/chain';
import { deriveRinging, type BoardInput, type RingingInput } from './ringing';

const ALERT = { ...buildAlert(), receivedAt: TEST_START_TIME };

function deriveForBoard(
  calls: Call[],
  board: Partial<BoardInput> = {},
  input: Partial<RingingInput> = {},
) {
  return deriveRinging({
    staffId: 'staff-1',
    alerts: [],
    openCalls: calls,
    helpRequests: [],
    refusedCalls: [],
    areListsLoaded: true,
    dismissals: {},
    minimizedPriorities: {},
    isInBackground: false,
    now: TEST_START_TIME,
    board: {
      monitoredCalls: calls,
      visibleCalls: calls,
      helpRequests: [],
      refusedCalls: [],
      outages: [],
      snooze: null,
      ...board,
    },
    ...input,
  });
}

it.each([
  [[false, false], 'regular'],
  [[false, true], 'regular_loud'],
  [[true, false], 'regular_loud'],
])('a call whose steps so far have loud = %j rings %s', (loudFlags, sound) => {
  const chain = loudFlags.map((loud) => ({ ...DEFAULT_CHAINS.regular[0]!, loud }));
  expect(deriveForBoard([buildCall({ chain, escalationStep: 1 })]).sound).toBe(sound);
});

it('an emergency sounds over a lost connection', () => {
  const calls = [buildCall({ type: 'emergency' })];
  expect(deriveForBoard(calls, { outages: ['connection'] }).sound).toBe('emergency');
});

it('a lost connection sounds over a regular call', () => {
  expect(deriveForBoard([buildCall()], { outages: ['connection'] }).sound).toBe('connection_lost');
});

it("a person's own help request does not ring on their board", () => {
  const helpRequests = [buildHelpRequest({ fromStaffId: 'staff-1' })];
  expect(deriveForBoard([], { helpRequests }).sound).toBeNull();
});

it('a refused emergency rings on a board, and a refused regular call does not', () => {
  const regularRefusal = buildRefusedCall({ type: 'regular', alertId: null });
  expect(
    deriveForBoard([], {
      refusedCalls: [buildRefusedCall({ type: 'emergency', alertId: 'refusal-1' })],
    }).sound,
  ).toBe('emergency');
  expect(deriveForBoard([], { refusedCalls: [regularRefusal] }).sound).toBeNull();
});

it('a snoozed call rings at once when the patient calls again', () => {
  const snooze = deriveForBoard([buildCall()]).availableSnooze;
  expect(deriveForBoard([buildCall({ requestCount: 2 })], { snooze }).sound).toBe('regular');
});

describe('the incoming alert', () => {
  it('gives way to the board that shows its call', () => {
    const ringing = deriveForBoard([buildCall()], {}, { alerts: [ALERT] });
    expect(ringing).toMatchObject({ sound: 'regular', alerts: [] });
  });

  it('appears for a call that a filter hides', () => {
    const { alerts } = deriveForBoard([buildCall()], { visibleCalls: [] }, { alerts: [ALERT] });
    expect(alerts).toHaveLength(1);
  });

  it('appears over the board for a hand-over to this person', () => {
    const calls = [buildCall({ holderStaffId: 'staff-1' })];
    const { alerts } = deriveForBoard(calls, {}, { alerts: [ALERT] });
    expect(alerts).toMatchObject([{ kind: 'hand_over' }]);
  });

  it('appears while the board is in a hidden browser tab', () => {
    const { alerts } = deriveForBoard([buildCall()], {}, { alerts: [ALERT], isInBackground: true });
    expect(alerts).toHaveLength(1);
  });
});

test('an emergency offers no snooze during an outage in which it can be accepted', () => {
  const calls = [buildCall({ type: 'emergency' })];
  expect(deriveForBoard(calls, { outages: ['escalation'] }).availableSnooze).toBeNull();
});

test('a second outage sounds while the first is snoozed', () => {
  const snooze = deriveForBoard([], { outages: ['site'] }).availableSnooze;
  expect(deriveForBoard([], { outages: ['auth', 'site'], snooze }).sound).toBe('connection_lost');
});
