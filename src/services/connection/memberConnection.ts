import { createStore } from 'zustand/vanilla';
import { deviceStore } from '../device/deviceRegistration';
import { reloadUser } from '../firebase/auth';
import { getHospitalPath } from '../firebase/paths';
import type { Unsubscribe } from '../firebase/types';
import { getServerTime, recordServerTime } from '../serverClock';
import { getMemberSession, type MemberSession } from '../session/sessionStore';
import type { ConnectionStatus } from './connectionMonitor';
import { connectionStore } from './connectionStore';
import { startDeviceHeartbeat, type DeviceHeartbeat } from './deviceHeartbeat';
import { fetchProbeDocument, monitorConnection } from './monitorConnection';

/** A slower heartbeat would put the clock behind by more than a timer's resolution. */
const MAX_CLOCK_SAMPLE_MS = 2000;

const openBoardStore = createStore<{ departmentIds: string[] }>(() => ({ departmentIds: [] }));

/** Tells the server which departments have a board on this device; empty when it is closed. */
export function reportOpenBoard(departmentIds: string[]): void {
  openBoardStore.setState({ departmentIds });
}

function getHeartbeatChanges(session: MemberSession) {
  if (session.status === 'sharedPost') return {};
  // The rules refuse a department that the person has just left.
  const departmentIds = openBoardStore
    .getState()
    .departmentIds.filter((id) => session.staff.departmentIds.includes(id));
  return { departmentIds };
}

/** A device document is also deleted for other reasons, after which the device registers again. */
function signOutIfRevoked(): void {
  reloadUser('member').catch((error: unknown) => console.warn('Reloading the user failed', error));
}

function recordStatus(status: ConnectionStatus): void {
  connectionStore.setState(
    status === 'connected' ? { status, lastConfirmedAt: getServerTime() } : { status },
  );
}

/** Sends the signed-in member's heartbeat and keeps `connectionStore` current. */
export function startConnectionMonitor(): Unsubscribe {
  let heartbeat: DeviceHeartbeat | undefined;

  async function probe(): Promise<void> {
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
    const committedAt = await heartbeat.send(getHeartbeatChanges(session));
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

  const monitor = monitorConnection('member', recordStatus, probe);
  const stopWatchingBoard = openBoardStore.subscribe(monitor.probeNow);
  const stopWatchingToken = deviceStore.subscribe(({ token }) => {
    if (token !== null) monitor.probeNow();
  });

  return () => {
    stopWatchingBoard();
    stopWatchingToken();
    monitor.stop();
    heartbeat?.stop();
    connectionStore.setState(connectionStore.getInitialState());
  };
}
