import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { getBedsideState } from '../../../domain/bedside/deviceState';
import type { BedsideDevice } from '../../../domain/model/bedsideDevice';
import { sortByLabel } from '../../../domain/text';
import { playSoundOnce } from '../audio/ringer';
import { buildDepartmentBedsideQuery } from '../bedside/bedsideDevices';
import { connectionStore } from '../connection/connectionStore';
import { subscribeToQuery } from '../firebase/database';
import type { Unsubscribe } from '../firebase/types';
import { getMemberSession } from '../session/sessionStore';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { getOpenBoard, subscribeToBoard } from './openBoard';

export interface BedsideFault extends Pick<BedsideDevice, 'id' | 'roomId' | 'roomLabel'> {
  state: 'offline' | 'lowBattery';
}

interface SupervisionState {
  faults: BedsideFault[];
  /** While true, `faults` may be incomplete. */
  hasListenerFailed: boolean;
}

const store = createStore<SupervisionState>(() => ({ faults: [], hasListenerFailed: false }));

/** The bedside devices of the board's departments that need attention, sorted by room. */
export const bedsideFaultStore: ReadonlyStore<SupervisionState> = store;

function listFaults(devices: BedsideDevice[], now: Date): BedsideFault[] {
  return sortByLabel(devices, (device) => device.roomLabel).flatMap((device) => {
    const { id, roomId, roomLabel } = device;
    const state = getBedsideState(device, now);
    return state === 'offline' || state === 'lowBattery' ? [{ id, roomId, roomLabel, state }] : [];
  });
}

const listOfflineIds = (faults: BedsideFault[]) =>
  faults.filter(({ state }) => state === 'offline').map(({ id }) => id);

/** While a board is open, follows its bedside devices and sounds once when one goes offline. */
export function superviseBedsideDevices(): Unsubscribe {
  let devices: BedsideDevice[] | null = null;
  let departmentKey = '';
  let stopListener: Unsubscribe | undefined;

  /** Judges at the board's last confirmed time, so that its own outage marks no bed. */
  function updateFaults(): void {
    const { lastConfirmedAt } = connectionStore.getState();
    if (devices === null || lastConfirmedAt === null) return;
    const previousFaults = store.getState().faults;
    const faults = listFaults(devices, lastConfirmedAt);
    if (isEqual(faults, previousFaults)) return;
    store.setState({ faults });
    const knownIds = listOfflineIds(previousFaults);
    if (listOfflineIds(faults).some((id) => !knownIds.includes(id))) playSoundOnce('notice');
  }

  // A closed board keeps its faults, so that they do not sound again when it reopens.
  function updateListener(): void {
    const departmentIds = getOpenBoard()?.departments.map(({ id }) => id) ?? [];
    if (departmentIds.join() === departmentKey) return;
    departmentKey = departmentIds.join();
    stopListener?.();
    stopListener = undefined;
    devices = null;
    if (departmentIds.length === 0) return;
    const query = buildDepartmentBedsideQuery(getMemberSession().hospital.id, departmentIds);
    stopListener = subscribeToQuery(query, {
      onData: (currentDevices) => {
        devices = currentDevices;
        if (store.getState().hasListenerFailed) store.setState({ hasListenerFailed: false });
        updateFaults();
      },
      onError: () => store.setState({ hasListenerFailed: true }),
    });
  }

  updateListener();
  const stopFunctions = [subscribeToBoard(updateListener), connectionStore.subscribe(updateFaults)];
  return () => {
    stopFunctions.forEach((stop) => stop());
    stopListener?.();
    store.setState(store.getInitialState());
  };
}
