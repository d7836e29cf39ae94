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

const store = createStore<{ request: ToastRequest | null }>(() => ({ request: null }));

/** Outlives each ToastHost, so that a toast shown as a sheet closes moves to the root host. */
export const toastStore: ReadonlyStore<{ request: ToastRequest | null }> = store;

export function showToast(message: string, tone: Tone = 'success'): void {
  // In browsers the toast itself is a live region.
  if (Platform.OS !== 'web') announceMessage(message);
  const durationMs = tone === 'emergency' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
  store.setState({ request: { message, tone, expiresAtMs: Date.now() + durationMs } });
}

export function dismissToast(): void {
  store.setState({ request: null });
}
