import type { BackgroundSession } from './backgroundSession.types';

let releaseLock: (() => void) | null = null;

/** Chromium does not freeze a hidden tab that holds a Web Lock. Locks need a secure context. */
export const backgroundSession: BackgroundSession = {
  async start() {
    if (releaseLock || !('locks' in navigator)) return;
    const released = new Promise<void>((resolve) => {
      releaseLock = resolve;
    });
    void navigator.locks.request('wardlight-alerts', { mode: 'shared' }, () => released);
  },

  async stop() {
    releaseLock?.();
    releaseLock = null;
  },

  isRunning: null,
};
