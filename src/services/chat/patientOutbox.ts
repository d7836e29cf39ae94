import type { Call } from '../../../domain/model/call';
import type { VoiceRecording } from '../../../domain/model/message';
import { getCurrentLanguage } from '../../i18n/currentLanguage';
import { sendRequest } from '../firebase/requests';
import { PATIENT_CHAT_CACHE_KEY } from '../storage/storageKeys';
import { createChatCache } from './chatCache';
import { Outbox } from './Outbox';

/** A device has one patient session, and the server checks that it owns the call. */
export const PATIENT_SENDER_ID = 'patient';

export const patientOutbox = new Outbox({
  storageKey: 'wardlight.patientOutbox',
  sendMessage: (input, options) =>
    sendRequest('handleCallRequest', 'sendMessage', input, { ...options, identity: 'patient' }),
  getSenderId: () => PATIENT_SENDER_ID,
  canRetryUnattended: () => true,
});

export const patientChatCache = createChatCache(PATIENT_CHAT_CACHE_KEY);

/** Call after the server has acknowledged the call, so that the upload never delays it. */
export function queueVoiceReason(
  call: Pick<Call, 'id' | 'hospitalId'>,
  recording: VoiceRecording,
): void {
  patientOutbox.enqueue(
    call,
    { kind: 'voice', recording, isCallReason: true },
    getCurrentLanguage(),
  );
}
