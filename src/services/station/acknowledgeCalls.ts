import { sendRequest } from '../firebase/requests';

const MAX_CALLS_PER_ACKNOWLEDGEMENT = 50;

/** Moves one batch of `callIds` from `sent` to `received`. */
export async function acknowledgeCalls(callIds: string[]): Promise<void> {
  await sendRequest('handleCallRequest', 'acknowledgeCalls', {
    callIds: callIds.slice(0, MAX_CALLS_PER_ACKNOWLEDGEMENT),
  });
}
