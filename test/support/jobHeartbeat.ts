// The importing test file mocks src/services/firebase/database.
import type { JobHeartbeat } from '../../domain/model/alert';
import { subscribeToDocument } from '../../src/services/firebase/database';
import type { Observer } from '../../src/services/firebase/types';

let heartbeatObserver: Observer<unknown> | undefined;

/** Delivers a current heartbeat without failing services, except for `changes`. */
export function deliverJobHeartbeat(changes: Partial<JobHeartbeat> = {}): void {
  heartbeatObserver?.onData({
    id: 'escalationJob',
    lastRunAt: new Date(),
    failingServices: [],
    ...changes,
  });
}

/** Call it before `startHealth`. */
export function provideJobHeartbeat(): void {
  jest.mocked(subscribeToDocument).mockImplementation(({ path }, observer) => {
    if (path === 'system/escalationJob') {
      heartbeatObserver = observer;
      deliverJobHeartbeat();
    }
    return () => undefined;
  });
}
