import { createStore } from 'zustand/vanilla';
import { deviceSchema, type Device } from '../../../domain/model/device';
import { subscribeToDocument, updateDocument } from '../firebase/database';
import { SERVER_TIME } from '../firebase/types';
import { MAX_PROBE_TIMEOUT_MS } from './connectionMonitor';

export interface DeviceHeartbeat {
  path: string;
  /** Resolves to the commit time, or to null if the device document no longer exists. */
  writeHeartbeat(changes: Partial<Pick<Device, 'departmentIds'>>): Promise<Date | null>;
  stop(): void;
}

/** Undefined until the first snapshot; null for a missing document. */
type LastSeen = Date | null | undefined;

/**
 * Writes and listeners use separate connections, and either can die alone. A heartbeat counts only
 * when its write has committed and has also come back through a listener.
 */
export function startDeviceHeartbeat(path: string, onMissing: () => void): DeviceHeartbeat {
  const store = createStore<{ lastSeen: LastSeen }>(() => ({ lastSeen: undefined }));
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

  async function writeHeartbeat(
    changes: Partial<Pick<Device, 'departmentIds'>>,
  ): Promise<Date | null> {
    const previous = await waitForChange(undefined);
    if (previous === null) return null;
    await updateDocument<Device>(
      path,
      { ...changes, lastSeen: SERVER_TIME },
      { timeoutMs: MAX_PROBE_TIMEOUT_MS },
    );
    return waitForChange(previous);
  }

  return { path, writeHeartbeat, stop };
}
