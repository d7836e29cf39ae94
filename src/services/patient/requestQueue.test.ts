import fc from 'fast-check';
import { createStore } from 'zustand';
import { RequestError } from '../../../domain/errors';
import { SLOW_REQUEST_MS } from '../../../domain/limits';
import { FakePatientGateway } from '../../../test/support/FakePatientGateway';
import { recordServerTime } from '../serverClock';
import { enqueueCall, enqueueCancellation, enqueueUrgentAlert } from './queueUpdates';
import { createRequestQueue, MAX_RETRY_DELAY_MS } from './requestQueue';
import { STALE_REQUEST_MS } from './requestStamp';
import {
  EMERGENCY_DRAFT,
  INITIAL_ROOM_STATE,
  type CallDraft,
  type RoomState,
  type StoredRoomState,
} from './roomState';

const WATER_DRAFT: CallDraft = { type: 'regular', reasonKey: 'water', text: null, recording: null };

const HOUR_MS = 3_600_000;

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

function startClient(gateway = new FakePatientGateway(), storedState?: StoredRoomState) {
  const store = createStore<RoomState>(() => ({ ...INITIAL_ROOM_STATE, ...storedState }));
  const onCallCreated = jest.fn();
  const { flushRequests, resumeRequests } = createRequestQueue({ store, gateway, onCallCreated });
  if (storedState) void resumeRequests();

  async function enqueueUpdate(update: (state: RoomState) => RoomState) {
    store.setState(update);
    flushRequests();
    await advanceTime(0);
  }

  return {
    gateway,
    onCallCreated,
    getState: store.getState,
    sendCall: (draft: CallDraft) => enqueueUpdate((state) => enqueueCall(state, draft)),
    reportFeelingWorse: () => enqueueUpdate((state) => enqueueUrgentAlert(state, Date.now())),
    cancelCall: () => enqueueUpdate(enqueueCancellation),
  };
}

type Client = ReturnType<typeof startClient>;

/** Ends the client's timers and starts another from what it would have stored. */
function reloadClient({ gateway, getState }: Client, clockChangeMs = 0): Client {
  const reloadTimeMs = Date.now() + clockChangeMs;
  jest.clearAllTimers();
  jest.setSystemTime(reloadTimeMs);
  const { room, requests, activeCall } = getState();
  return startClient(gateway, JSON.parse(JSON.stringify({ room, requests, activeCall })));
}

async function restoreNetwork({ gateway }: Client): Promise<void> {
  gateway.network = 'online';
  await advanceTime(MAX_RETRY_DELAY_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  recordServerTime(Date.now());
});
afterEach(() => jest.clearAllTimers());

describe('an unsent call', () => {
  it('is not active before the server acknowledges it', async () => {
    const client = startClient();
    client.gateway.network = 'lost_response';
    await client.sendCall(WATER_DRAFT);
    expect(client.getState()).toMatchObject({ activeCall: null, delivery: 'delayed' });
  });

  it('is reported as delayed when the network answers nothing', async () => {
    const client = startClient();
    client.gateway.network = 'blackhole';
    await client.sendCall(WATER_DRAFT);
    await advanceTime(SLOW_REQUEST_MS);
    expect(client.getState().delivery).toBe('delayed');
  });

  it('is created once although its responses were lost', async () => {
    const client = startClient();
    client.gateway.network = 'lost_response';
    await client.sendCall(WATER_DRAFT);
    await advanceTime(20_000);
    await restoreNetwork(client);
    expect(client.gateway.calls).toHaveLength(1);
    expect(client.onCallCreated).toHaveBeenCalledTimes(1);
  });

  it('is overtaken by an emergency while its own request hangs', async () => {
    const client = startClient();
    client.gateway.network = 'blackhole';
    await client.sendCall(WATER_DRAFT);
    client.gateway.network = 'online';
    await client.sendCall(EMERGENCY_DRAFT);
    expect(client.gateway.calls).toMatchObject([{ type: 'emergency', reasonKey: 'water' }]);
  });

  it('is withdrawn on cancel, since its request may have committed', async () => {
    const client = startClient();
    client.gateway.network = 'lost_response';
    await client.sendCall(WATER_DRAFT);
    client.gateway.network = 'offline';
    await client.cancelCall();
    await restoreNetwork(client);
    expect(client.gateway.calls).toMatchObject([{ isOpen: false }]);
  });

  it('waits for consent when it is regular and has been queued for 10 minutes', async () => {
    const client = startClient();
    client.gateway.network = 'offline';
    await client.sendCall(WATER_DRAFT);
    await advanceTime(STALE_REQUEST_MS + MAX_RETRY_DELAY_MS);
    await restoreNetwork(client);
    expect(client.getState().delivery).toBe('expired');
    expect(client.gateway.calls).toEqual([]);
  });

  it('never expires when it is an emergency', async () => {
    const client = startClient();
    client.gateway.network = 'offline';
    await client.sendCall(EMERGENCY_DRAFT);
    await advanceTime(STALE_REQUEST_MS + MAX_RETRY_DELAY_MS);
    await restoreNetwork(client);
    expect(client.gateway.openCalls).toHaveLength(1);
  });

  it('keeps trying past 10 minutes when it is an emergency that was fresh at the reload', async () => {
    let client = startClient();
    client.gateway.network = 'offline';
    await client.sendCall(EMERGENCY_DRAFT);
    client = reloadClient(client);
    await advanceTime(STALE_REQUEST_MS + MAX_RETRY_DELAY_MS);
    await restoreNetwork(client);
    expect(client.gateway.openCalls).toHaveLength(1);
  });

  it.each([
    ['is sent although the device’s clock jumped ahead', HOUR_MS, HOUR_MS, 1],
    ['waits for consent although the device’s clock stood still', 0, -HOUR_MS, 0],
  ])('%s before a reload', async (_title, clockChangeMs, clockErrorMs, expectedCallCount) => {
    const client = startClient();
    client.gateway.network = 'offline';
    await client.sendCall(EMERGENCY_DRAFT);
    client.gateway.deviceClockErrorMs = clockErrorMs;
    client.gateway.network = 'online';
    reloadClient(client, clockChangeMs);
    await advanceTime(0);
    expect(client.gateway.calls).toHaveLength(expectedCallCount);
  });

  it('is sent without a question when the patient taps Emergency again', async () => {
    let client = startClient();
    await client.sendCall(WATER_DRAFT);
    client.gateway.network = 'offline';
    await client.cancelCall();
    await client.sendCall(EMERGENCY_DRAFT);
    client = reloadClient(client, HOUR_MS);
    await advanceTime(0);
    await client.sendCall(EMERGENCY_DRAFT);
    await restoreNetwork(client);
    expect(client.gateway.openCalls).toMatchObject([{ type: 'emergency' }]);
  });

  it('is not retried after the room limit refuses it', async () => {
    const client = startClient();
    client.gateway.requestErrors.createCall = new RequestError('call_limit_reached', '');
    await client.sendCall(WATER_DRAFT);
    expect(client.getState()).toMatchObject({ requests: [], outcome: 'limited' });
  });
});

describe('an open call', () => {
  async function startClientWithCall() {
    const client = startClient();
    await client.sendCall(WATER_DRAFT);
    return client;
  }

  it('gets one urgent alert from two taps within the cooldown', async () => {
    const client = await startClientWithCall();
    await client.reportFeelingWorse();
    await advanceTime(59_000);
    await client.reportFeelingWorse();
    expect(client.gateway.calls).toMatchObject([{ urgentAlertCount: 1 }]);
  });

  it('adopts the cooldown that the server reports', async () => {
    const client = await startClientWithCall();
    client.gateway.requestErrors.reportFeelingWorse = new RequestError('urgent_cooldown', '', {
      seconds: 25,
    });
    await client.reportFeelingWorse();
    expect(client.getState().activeCall?.urgentAvailableAtMs).toBe(Date.now() + 25_000);
  });

  it('is followed by an emergency if it closed before the urgent alert arrived', async () => {
    const client = await startClientWithCall();
    await client.gateway.cancelCall({ hospitalId: 'hospital-1', callId: 'call-1' });
    await client.reportFeelingWorse();
    expect(client.gateway.openCalls).toMatchObject([{ id: 'call-2', type: 'emergency' }]);
  });

  it('gets an urgent alert when its room code can no longer send an emergency', async () => {
    const client = await startClientWithCall();
    client.gateway.requestErrors.createCall = new RequestError('room_not_found', '');
    await client.sendCall(EMERGENCY_DRAFT);
    expect(client.gateway.calls).toMatchObject([{ urgentAlertCount: 1 }]);
  });

  it('is shown again when the server refuses to cancel it', async () => {
    const client = await startClientWithCall();
    client.gateway.requestErrors.cancelCall = new RequestError('call_changed', '');
    await client.cancelCall();
    expect(client.getState()).toMatchObject({ activeCall: { callId: 'call-1' }, outcome: null });
  });

  it('does not hold back an emergency when its cancellation keeps failing', async () => {
    const client = await startClientWithCall();
    client.gateway.network = 'offline';
    await client.cancelCall();
    await client.sendCall(EMERGENCY_DRAFT);
    client.gateway.requestErrors.cancelCall = new RequestError('internal', '');
    await restoreNetwork(client);
    expect(client.gateway.openCalls).toMatchObject([{ type: 'emergency' }]);
  });
});

it('leaves the server with what the patient last asked for, through any outages and reloads', async () => {
  const stepArbitrary = fc.constantFrom(
    ...(['regular', 'emergency', 'worse', 'cancel', 'reload', 'wait'] as const),
    ...(['online', 'offline', 'lost_response', 'blackhole'] as const),
  );

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: 'max' }), async (steps) => {
      let client = startClient();
      let expectedType: CallDraft['type'] | null = null;
      let requestedCallCount = 0;

      for (const step of steps) {
        if (step === 'regular' || step === 'emergency') {
          if (expectedType === null) requestedCallCount += 1;
          if (expectedType !== 'emergency') expectedType = step;
          await client.sendCall(step === 'regular' ? WATER_DRAFT : EMERGENCY_DRAFT);
        } else if (step === 'cancel') {
          expectedType = null;
          await client.cancelCall();
        } else if (step === 'worse') await client.reportFeelingWorse();
        else if (step === 'reload') client = reloadClient(client);
        else if (step === 'wait') await advanceTime(MAX_RETRY_DELAY_MS);
        else client.gateway.network = step;
      }
      // The reload stands in for the timeout that ends a request into a blackhole.
      client.gateway.network = 'online';
      client = reloadClient(client);
      await advanceTime(MAX_RETRY_DELAY_MS);

      const { openCalls, calls } = client.gateway;
      expect(openCalls.map((call) => call.type)).toEqual(expectedType ? [expectedType] : []);
      expect(client.getState().activeCall?.callId).toBe(openCalls[0]?.id);
      expect(client.getState().requests).toEqual([]);
      expect(calls.length).toBeLessThanOrEqual(requestedCallCount);
    }),
    { numRuns: 300 },
  );
});
