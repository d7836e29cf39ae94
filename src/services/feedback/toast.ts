import { Platform } from 'react-native';
import { create } from 'zustand';
import type { Tone } from '../../theme';
import { announceMessage } from './announce';

const TOAST_DURATION_MS = 4000;
const ERROR_TOAST_DURATION_MS = 7000;

interface ToastRequest {
  message: string;
  tone: Tone;
  expiresAtMs: number;
}

/** Outlives each ToastHost, so that a toast shown as a sheet closes moves to the root host. */
export const useToastStore = create<{ request: ToastRequest | null }>(() => ({ request: null }));

export function showToast(message: string, tone: Tone = 'success'): void {
  // In browsers the toast itself is a live region.
  if (Platform.OS !== 'web') announceMessage(message);
  const durationMs = tone === 'emergency' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
  useToastStore.setState({ request: { message, tone, expiresAtMs: Date.now() + durationMs } });
}

export function dismissToast(): void {
  useToastStore.setState({ request: null });
}
