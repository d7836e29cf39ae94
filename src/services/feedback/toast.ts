import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Tone } from '../../theme';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { announceMessage } from './announce';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 7000;

interface ToastRequest {
  message: string;
  tone: Tone;
  expiresAtMs: number;
}

interface ToastState {
  request: ToastRequest | null;
  /** The hosts inside open Modals, in mount order. The last one is topmost. */
  modalHostIds: string[];
}

const store = createStore<ToastState>(() => ({ request: null, modalHostIds: [] }));

/** Outlives each ToastHost, so that a toast shown as a sheet closes moves to the root host. */
export const toastStore: ReadonlyStore<ToastState> = store;

export function showToast(message: string, tone: Tone = 'success'): void {
  // In browsers the toast itself is a live region.
  if (Platform.OS !== 'web') announceMessage(message);
  const durationMs = tone === 'emergency' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
  store.setState({ request: { message, tone, expiresAtMs: Date.now() + durationMs } });
}

export function dismissToast(): void {
  store.setState({ request: null });
}

/** Returns a function that unregisters the host. */
export function registerModalToastHost(hostId: string): () => void {
  store.setState(({ modalHostIds }) => ({ modalHostIds: [...modalHostIds, hostId] }));
  return () =>
    store.setState(({ modalHostIds }) => ({
      modalHostIds: modalHostIds.filter((id) => id !== hostId),
    }));
}
