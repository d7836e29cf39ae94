import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../storage/readonlyStore';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  destructive?: boolean;
  /** Closes the dialog as declined, for a question that has stopped applying. */
  signal?: AbortSignal;
}

interface ConfirmationRequest extends ConfirmationOptions {
  settleRequest: (isConfirmed: boolean) => void;
}

interface ConfirmationState {
  request: ConfirmationRequest | null;
  /** Mounted hosts in mount order. The last one is topmost and shows the dialog. */
  hostIds: string[];
}

const store = createStore<ConfirmationState>(() => ({
  request: null,
  hostIds: [],
}));

export const confirmationStore: ReadonlyStore<ConfirmationState> = store;

export function declineConfirmation(): void {
  store.getState().request?.settleRequest(false);
}

/** Resolves to true when the user confirms. A newer request declines the one that is showing. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  declineConfirmation();
  return new Promise((resolve) => {
    const declineRequest = () => settleRequest(false);
    function settleRequest(isConfirmed: boolean) {
      options.signal?.removeEventListener('abort', declineRequest);
      store.setState({ request: null });
      resolve(isConfirmed);
    }
    options.signal?.addEventListener('abort', declineRequest);
    store.setState({ request: { ...options, settleRequest } });
  });
}

/** Returns a function that unregisters the host. */
export function registerConfirmationHost(hostId: string): () => void {
  store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    store.setState(({ hostIds }) => ({
      hostIds: hostIds.filter((id) => id !== hostId),
    }));
}
