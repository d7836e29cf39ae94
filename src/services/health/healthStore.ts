import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  deriveServiceHealth,
  type ServiceHealth,
  type ServiceHealthInput,
} from '../../../domain/station/serviceHealth';
import type { ReadonlyStore } from '../storage/readonlyStore';

const INITIAL_INPUT: ServiceHealthInput = {
  connectionStatus: 'connecting',
  confirmedAt: null,
  jobHeartbeat: undefined,
  locallyFailingServices: [],
  openRequests: [],
  hasUnreadableData: false,
  canSound: true,
};

let input = INITIAL_INPUT;
const store = createStore<ServiceHealth>(() => deriveServiceHealth(input));

/** What works for the signed-in staff member or shared post. */
export const healthStore: ReadonlyStore<ServiceHealth> = store;

export function updateHealthInput(changes: Partial<ServiceHealthInput>): void {
  input = { ...input, ...changes };
  const health = deriveServiceHealth(input);
  if (!isEqual(health, store.getState())) store.setState(health);
}

export const resetHealth = () => updateHealthInput(INITIAL_INPUT);
