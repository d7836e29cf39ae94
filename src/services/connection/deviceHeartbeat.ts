import { createStore } from 'zustand/vanilla';
import { deviceSchema, type Device } from '../../../domain/model/device';
import { subscribeToDocument, updateDocument } from '../firebase/database';
import { SERVER_TIME } from '../firebase/types';
import { MAX_PROBE_TIMEOUT_MS } from './connectionMonitor';

/** With a probe every 30 s that may take 8 s, this stays within `DEVICE_OFFLINE_SECONDS`. */
export const MIN_HEARTBEAT_INTERVAL_MS = 45_000;

type HeartbeatChanges = Partial<Pick<Device, 'departmentIds'>>;

export interface DeviceHeartbeat {
  path: string;
  /** A board writes at every probe. Any other device writes only often enough to count as online. */
  isWriteDue(changes: HeartbeatChanges): boolean;
  /** Resolves to the commit time, or to null if the device document no longer exists. */
  writeHeartbeat(changes: HeartbeatChanges): Promise<Date | null>;
  stop(): void;
}

/** Undefined until the first snapshot; null for a missing document. */
type LastSeen = Date | null | undefined;

/** A shared post, whose board is always open, reports no departments. */
function hasOpenBoard({ departmentIds }: HeartbeatChanges): boolean {
  return departmentIds?.length !== 0;
}

/**
 * Writes and listeners use separate connections, and either can die alone. A heartbeat counts only
 * when its write has committed and has also come back through a listener.
 */
export function startDeviceHeartbeat(path: string, onMissing: () => void): DeviceHeartbeat {
  const store = createStore<{ lastSeen: LastSeen }>(() => ({ lastSeen: undefined }));
  /** The device time of the last confirmed heartbeat, unless a board was open or a write has begun since. */
  let idleWriteAtMs = -Infinity;
  const ref = { path, schema: deviceSchema };
  const stop = subscribeToDocument(ref, {
    onData: (device) => {
      store.setState({ lastSeen: device && device.lastSeen });
      if (device === null) onMissing();
    },
    onError: (error) => console.warn(`The listener on ${path} failed`, error),
  });

  function waitForChange(previous: LastSeen): Promise<Date | null> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(resolveIfChanged);
      function resolveIfChanged() {
        const { lastSeen } = store.getState();
        if (lastSeen === undefined) return;
        if (lastSeen !== null && lastSeen.getTime() === previous?.getTime()) return;
        unsubscribe();
        resolve(lastSeen);
      }
      resolveIfChanged();
    });
  }

  async function writeHeartbeat(changes: HeartbeatChanges): Promise<Date | null> {
    const startedAtMs = Date.now();
    idleWriteAtMs = -Infinity;
    const previous = await waitForChange(undefined);
    if (previous === null) return null;
    await updateDocument<Device>(
      path,
      { ...changes, lastSeen: SERVER_TIME },
      { timeoutMs: MAX_PROBE_TIMEOUT_MS },
    );
    const committedAt = await waitForChange(previous);
    idleWriteAtMs = hasOpenBoard(changes) ? -Infinity : startedAtMs;
    return committedAt;
  }

  function isWriteDue(changes: HeartbeatChanges): boolean {
    // The device's clock can be set back.
    return (
      hasOpenBoard(changes) || Math.abs(Date.now() - idleWriteAtMs) >= MIN_HEARTBEAT_INTERVAL_MS
    );
  }

  return { path, isWriteDue, writeHeartbeat, stop };
}
