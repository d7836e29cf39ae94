import { openCallsStore } from '../calls/openCallsStore';
import { sendRequest } from '../firebase/requests';
import type { Unsubscribe } from '../firebase/types';
import { getOpenBoard, subscribeToBoard } from './openBoard';

const MAX_CALLS_PER_ACKNOWLEDGEMENT = 50;
const RETRY_INTERVAL_MS = 2000;

function listSentCallIds(): string[] {
  const board = getOpenBoard();
  if (!board || board.outages.includes('connection') || openCallsStore.getState().status !== 'live')
    return [];
  return board.monitoredCalls.filter(({ status }) => status === 'sent').map(({ id }) => id);
}

/** Moves the calls of an open board from `sent` to `received`, one batch at a time. */
export function startCallAcknowledgement(): Unsubscribe {
  let isSending = false;
  let lastCallIds: string[] = [];

  async function sendAcknowledgement(): Promise<void> {
    const callIds = listSentCallIds().slice(0, MAX_CALLS_PER_ACKNOWLEDGEMENT);
    if (isSending || callIds.length === 0) return;
    isSending = true;
    lastCallIds = callIds;
    try {
      await sendRequest('handleCallRequest', 'acknowledgeCalls', { callIds });
    } catch (error) {
      console.warn('acknowledgeCalls failed and will be retried', error);
    }
    isSending = false;
  }

  void sendAcknowledgement();
  const timer = setInterval(() => void sendAcknowledgement(), RETRY_INTERVAL_MS);
  const stopWatching = subscribeToBoard(() => {
    if (listSentCallIds().some((id) => !lastCallIds.includes(id))) void sendAcknowledgement();
  });
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
