import { addSeconds } from 'date-fns';
import fc from 'fast-check';
import {
  buildAlert,
  buildCall,
  buildHelpRequest,
  buildRefusedCall,
} from '../../test/support/documents';
import { TEST_START_TIME } from '../../test/support/TestClock';
import type { Alert } from '../model/alert';
import { CALL_STATUSES } from '../model/call';
import type { CallEvent } from '../model/callEvent';
import { deriveRingingAlerts, type ReceivedAlert, type AlertInput } from './ringingAlerts';

function getTimeAt(seconds: number): Date {
  return addSeconds(TEST_START_TIME, seconds);
}

function receiveAlert(overrides: Partial<Alert> = {}): ReceivedAlert {
  const alert = buildAlert(overrides);
  return { ...alert, receivedAt: alert.createdAt };
}

function buildAcceptance(seconds: number): CallEvent {
  const actor = { staffId: 'staff-2', staffName: 'James Okafor', colleagueName: null };
  return { kind: 'accepted', at: getTimeAt(seconds), ...actor };
}

function deriveAlerts(overrides: Partial<AlertInput>) {
  return deriveRingingAlerts({
    staffId: 'staff-1',
    alerts: [receiveAlert()],
    openCalls: [buildCall()],
    helpRequests: [],
    refusedCalls: [],
    areListsLoaded: true,
    dismissals: {},
    now: TEST_START_TIME,
    ...overrides,
  });
}

describe('a call alert', () => {
  it('rings with the regular sound while the call waits', () => {
    expect(deriveAlerts({})).toMatchObject([
      { requestId: 'call-1', kind: 'call', sound: 'regular' },
    ]);
  });

  it('comes before the alert of an older test call', () => {
    const openCalls = [
      buildCall({ id: 'test-1', tester: { id: 'staff-1', displayName: 'Maria' } }),
      buildCall({ createdAt: getTimeAt(5) }),
    ];
    const alerts = [receiveAlert({ callId: 'test-1' }), receiveAlert()];

    expect(deriveAlerts({ alerts, openCalls })).toMatchObject([
      { requestId: 'call-1' },
      { requestId: 'test-1' },
    ]);
  });

  it('gets louder with a loud step, and still counts as one', () => {
    const alerts = [receiveAlert(), receiveAlert({ loud: true, createdAt: getTimeAt(90) })];

    expect(deriveAlerts({ alerts })).toMatchObject([
      { sound: 'regular_loud', alertedAt: getTimeAt(90) },
    ]);
  });

  it('switches to the emergency sound when the call is upgraded', () => {
    const openCalls = [buildCall({ type: 'emergency' })];

    expect(deriveAlerts({ openCalls })).toMatchObject([{ sound: 'emergency' }]);
  });

  it('stops when a colleague accepts', () => {
    const openCalls = [buildCall({ status: 'accepted', holderStaffId: 'staff-2' })];

    expect(deriveAlerts({ openCalls })).toEqual([]);
  });

  it('stops when the call closes', () => {
    expect(deriveAlerts({ openCalls: [] })).toEqual([]);
  });

  it('rings again for an accepted call whose patient feels worse', () => {
    const events = [buildAcceptance(10)];
    const call = buildCall({ type: 'urgent_worse', status: 'received', events });
    const alerts = [receiveAlert({ type: 'urgent_worse', createdAt: getTimeAt(30) })];

    expect(deriveAlerts({ alerts, openCalls: [call] })).toMatchObject([
      { kind: 'call', sound: 'emergency' },
    ]);
  });
});

describe('a hand-over', () => {
  const call = buildCall({
    status: 'received',
    holderStaffId: 'staff-3',
    events: [buildAcceptance(10)],
  });

  it('rings for the chosen colleague', () => {
    const alerts = [receiveAlert({ kind: 'hand_over', createdAt: getTimeAt(20) })];

    expect(deriveAlerts({ staffId: 'staff-3', alerts, openCalls: [call] })).toMatchObject([
      { kind: 'hand_over' },
    ]);
  });

  it('does not revive an alert from before the acceptance', () => {
    expect(deriveAlerts({ openCalls: [call] })).toEqual([]);
  });
});

describe('an arrival reminder', () => {
  const alerts = [receiveAlert({ kind: 'arrival_reminder' })];

  it('rings for the holder who has not arrived', () => {
    const openCalls = [buildCall({ status: 'coming', holderStaffId: 'staff-1' })];

    expect(deriveAlerts({ alerts, openCalls })).toMatchObject([{ kind: 'arrival_reminder' }]);
  });

  it('stops on arrival', () => {
    const openCalls = [buildCall({ status: 'with_patient', holderStaffId: 'staff-1' })];

    expect(deriveAlerts({ alerts, openCalls })).toEqual([]);
  });
});

describe('a help alert', () => {
  const helpAlert = { kind: 'help', helpRequestId: 'help-request-1' } as const;

  it.each([
    ['need_help', 'regular'],
    ['doctor_urgent', 'emergency'],
    ['critical_all', 'emergency'],
  ] as const)('rings for %s with the %s sound', (level, sound) => {
    const alerts = [receiveAlert({ ...helpAlert, type: level })];

    expect(deriveAlerts({ alerts, helpRequests: [buildHelpRequest({ level })] })).toMatchObject([
      { requestId: 'help-request-1', kind: 'help', sound },
    ]);
  });

  it('stops once someone answers', () => {
    const helpRequests = [buildHelpRequest({ status: 'answered' })];

    expect(deriveAlerts({ alerts: [receiveAlert(helpAlert)], helpRequests })).toEqual([]);
  });
});

describe('a dismissal', () => {
  const dismissals = { 'call-1': TEST_START_TIME };

  it('silences the alerts received so far', () => {
    expect(deriveAlerts({ dismissals })).toEqual([]);
  });

  it('does not silence the next alert', () => {
    const alerts = [receiveAlert(), receiveAlert({ createdAt: getTimeAt(90) })];

    expect(deriveAlerts({ alerts, dismissals })).toHaveLength(1);
  });
});

describe('an alert whose call has not loaded', () => {
  const withoutLists = { openCalls: [], areListsLoaded: false };

  it('waits briefly, since the call may be closed', () => {
    expect(deriveAlerts({ ...withoutLists, now: getTimeAt(2) })).toEqual([]);
  });

  it('then rings from its payload', () => {
    expect(deriveAlerts({ ...withoutLists, now: getTimeAt(3) })).toMatchObject([
      { roomLabel: '204 B', call: null },
    ]);
  });

  it('stops after two minutes without a repeat', () => {
    expect(deriveAlerts({ ...withoutLists, now: getTimeAt(120) })).toEqual([]);
  });
});

it('does not ring for a one-shot alert about a waiting call', () => {
  expect(deriveAlerts({ alerts: [receiveAlert({ kind: 'message' })] })).toEqual([]);
});

it('puts emergencies first, then the longest wait', () => {
  const openCalls = [
    buildCall({ id: 'newer', createdAt: getTimeAt(10) }),
    buildCall({ id: 'older' }),
    buildCall({ id: 'emergency', type: 'emergency', createdAt: getTimeAt(20) }),
  ];
  const alerts = openCalls.map(({ id }) => receiveAlert({ callId: id }));

  const requestIds = deriveAlerts({ alerts, openCalls }).map(({ requestId }) => requestId);

  expect(requestIds).toEqual(['emergency', 'older', 'newer']);
});

it('rings exactly once for each alerted call that is waiting', () => {
  const scenario = fc.record({
    status: fc.constantFrom(...CALL_STATUSES),
    alertSeconds: fc.array(fc.nat(600), { maxLength: 4 }),
  });

  fc.assert(
    fc.property(fc.array(scenario), (scenarios) => {
      const entries = scenarios.map((entry, index) => ({ ...entry, id: `call-${index}` }));
      const openCalls = entries.map(({ id, status }) => buildCall({ id, status }));
      const alerts = entries.flatMap(({ id, alertSeconds }) =>
        alertSeconds.map((seconds) => receiveAlert({ callId: id, createdAt: getTimeAt(seconds) })),
      );
      const expectedIds = entries
        .filter(({ status }) => status === 'sent' || status === 'received')
        .filter(({ alertSeconds }) => alertSeconds.length > 0)
        .map(({ id }) => id);

      const requestIds = deriveAlerts({ alerts, openCalls }).map(({ requestId }) => requestId);

      expect(requestIds.sort()).toEqual(expectedIds.sort());
    }),
  );
});

describe('two phones at one bed', () => {
  const groupCallIds = ['call-1', 'call-2'];
  const calls = groupCallIds.map((id) => buildCall({ id, groupCallIds }));

  it('ring as one alert', () => {
    const alerts = groupCallIds.map((callId) => receiveAlert({ callId }));

    expect(deriveAlerts({ alerts, openCalls: calls })).toMatchObject([{ call: { calls } }]);
  });

  it('keep ringing after the phone that was alerted for has cancelled', () => {
    expect(deriveAlerts({ openCalls: calls.slice(1) })).toMatchObject([{ call: { id: 'call-2' } }]);
  });
});

describe('a refused emergency', () => {
  const alerts = [
    receiveAlert({ id: 'refusal-1', kind: 'call_refused', type: 'emergency', callId: null }),
  ];

  it('rings with the emergency sound', () => {
    expect(
      deriveAlerts({
        alerts,
        refusedCalls: [buildRefusedCall({ type: 'emergency', alertId: 'refusal-1' })],
      }),
    ).toMatchObject([{ kind: 'call_refused', sound: 'emergency' }]);
  });

  it('stops when a colleague dismisses it', () => {
    expect(deriveAlerts({ alerts, refusedCalls: [] })).toEqual([]);
  });
});
