import {
  FOREGROUND_PROBE_INTERVAL_MS,
  startConnectionMonitor,
  type ConnectionStatus,
} from './connectionMonitor';

/** A network whose open streams stay dead after an outage, until they are replaced. */
function startMonitorOnFakeNetwork({ probeLatencyMs = 50 } = {}) {
  const network = { isUp: true, areStreamsAlive: true, streamGeneration: 0 };
  const statuses: ConnectionStatus[] = [];
  const probe = jest.fn(() => {
    const { streamGeneration } = network;
    return new Promise<void>((resolve) => {
      setTimeout(() => {
        if (network.areStreamsAlive && streamGeneration === network.streamGeneration) resolve();
      }, probeLatencyMs);
    });
  });
  const reconnect = jest.fn(async () => {
    network.streamGeneration += 1;
    network.areStreamsAlive = network.isUp;
  });
  const monitor = startConnectionMonitor({
    probe,
    reconnect,
    checkReachability: () => (network.isUp ? Promise.resolve(true) : new Promise(() => {})),
    getProbeIntervalMs: () => FOREGROUND_PROBE_INTERVAL_MS,
    onStatus: (status) => statuses.push(status),
  });
  return {
    monitor,
    probe,
    reconnect,
    statuses,
    disconnectNetwork: () => Object.assign(network, { isUp: false, areStreamsAlive: false }),
    restoreNetwork: () => Object.assign(network, { isUp: true }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('confirms a working connection every 10 s', async () => {
  const { statuses } = startMonitorOnFakeNetwork();

  await jest.advanceTimersByTimeAsync(35_000);

  expect(statuses).toEqual(['connected', 'connected', 'connected', 'connected']);
});

test.each([100, 5000, 10_000])('reports an outage that begins at %i ms within 20 s', async (ms) => {
  const { statuses, disconnectNetwork } = startMonitorOnFakeNetwork();
  await jest.advanceTimersByTimeAsync(ms);

  disconnectNetwork();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(statuses.at(-1)).toBe('lost');
});

test('repeated probes do not postpone the report of an outage', async () => {
  const { monitor, statuses, disconnectNetwork } = startMonitorOnFakeNetwork();
  await jest.advanceTimersByTimeAsync(100);

  disconnectNetwork();
  for (let second = 0; second < 20; second += 1) {
    monitor.reconnectNow();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(statuses.at(-1)).toBe('lost');
});

test.each([120_000, 121_000, 122_000])('recovers within 5 s from a %i ms outage', async (ms) => {
  const { statuses, disconnectNetwork, restoreNetwork } = startMonitorOnFakeNetwork();
  disconnectNetwork();
  await jest.advanceTimersByTimeAsync(ms);

  restoreNetwork();
  await jest.advanceTimersByTimeAsync(5000);

  expect(statuses).toEqual(['lost', 'connected']);
});

test('keeps the streams while the server is unreachable', async () => {
  const { reconnect, disconnectNetwork } = startMonitorOnFakeNetwork();

  disconnectNetwork();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(reconnect).not.toHaveBeenCalled();
});

test('connects on a link whose probes take longer than the first timeout', async () => {
  const { statuses } = startMonitorOnFakeNetwork({ probeLatencyMs: 12_000 });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(statuses).toEqual(['lost', 'connected']);
});

test('does not claim a connection after the device slept', async () => {
  const { monitor, statuses } = startMonitorOnFakeNetwork();
  await jest.advanceTimersByTimeAsync(100);

  jest.setSystemTime(Date.now() + 3_600_000);
  monitor.reconnectNow();

  expect(statuses).toEqual(['connected', 'connecting']);
});

test('replaces the streams on request', async () => {
  const { monitor, reconnect } = startMonitorOnFakeNetwork();
  await jest.advanceTimersByTimeAsync(100);

  monitor.reconnectNow();

  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('ignores a probe that resolves after it was stopped', async () => {
  const { monitor, statuses } = startMonitorOnFakeNetwork();

  monitor.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(statuses).toEqual([]);
});
