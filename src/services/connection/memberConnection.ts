import { isEqual } from 'es-toolkit';
import { deviceStore } from '../device/deviceRegistration';
import { reloadUser } from '../firebase/auth';
import { getHospitalPath } from '../firebase/paths';
import type { Unsubscribe } from '../firebase/types';
import { recordServerTime } from '../serverClock';
import { getMemberSession } from '../session/sessionStore';
import { getOpenBoard, subscribeToBoard } from '../station/openBoard';
import { connectionStore, recordConnectionStatus, resetConnection } from './connectionStore';
import { startDeviceHeartbeat, type DeviceHeartbeat } from './deviceHeartbeat';
import { fetchProbeDocument, monitorConnection } from './monitorConnection';

/** A slower heartbeat would put the clock behind by more than a timer's resolution. */
const MAX_CLOCK_SAMPLE_MS = 2000;

/** A personal device reports the departments of its open board. The server sets a shared post's. */
function getHeartbeatChanges() {
  if (getMemberSession().status === 'sharedPost') return {};
  return { departmentIds: getOpenBoard()?.selectedDepartmentIds ?? [] };
}

/** A device document is also deleted for other reasons, after which the device registers again. */
function signOutIfRevoked(): void {
  reloadUser('member').catch((error: unknown) => console.warn('Reloading the user failed', error));
}

/** Sends the signed-in member's heartbeat and keeps `connectionStore` current. */
export function startMemberConnection(): Unsubscribe {
  let heartbeat: DeviceHeartbeat | undefined;

  async function probeServer(): Promise<void> {
    const session = getMemberSession();
    const deviceId =
      session.status === 'sharedPost' ? session.device.id : deviceStore.getState().token;
    if (deviceId === null) {
      await fetchProbeDocument('member');
      return;
    }

    const path = getHospitalPath(session.hospital.id, 'devices', deviceId);
    if (heartbeat?.path !== path) {
      heartbeat?.stop();
      heartbeat = startDeviceHeartbeat(path, signOutIfRevoked);
    }
    const sentAtMs = Date.now();
    const changes = getHeartbeatChanges();
    const isWriteDue =
      connectionStore.getState().status !== 'connected' || heartbeat.isWriteDue(changes);
    const committedAt = isWriteDue ? await heartbeat.writeHeartbeat(changes) : null;
    if (committedAt === null) {
      await fetchProbeDocument('member');
      return;
    }
    // After an outage the listener can first deliver a heartbeat that was written during it.
    const isAfterOutage = connectionStore.getState().status === 'lost';
    if (!isAfterOutage && Date.now() - sentAtMs < MAX_CLOCK_SAMPLE_MS) {
      recordServerTime(committedAt.getTime());
    }
  }

  const monitor = monitorConnection('member', recordConnectionStatus, probeServer);
  let reportedChanges = getHeartbeatChanges();
  const stopWatchingBoard = subscribeToBoard(() => {
    if (isEqual(getHeartbeatChanges(), reportedChanges)) return;
    reportedChanges = getHeartbeatChanges();
    monitor.probeNow();
  });
  const stopWatchingToken = deviceStore.subscribe(({ token }) => {
    if (token !== null) monitor.probeNow();
  });

  return () => {
    stopWatchingBoard();
    stopWatchingToken();
    monitor.stop();
    heartbeat?.stop();
    resetConnection();
  };
}
