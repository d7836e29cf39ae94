import type { Language } from '../../../domain/languages';
import type { Call } from '../../../domain/model/call';
import type { Unsubscribe } from '../firebase/types';
import type { PatientGateway } from './patientGateway.types';

const RETRY_DELAY_MS = 10_000;

/**
 * Returns a function that tells the server the patient's language, and retries until it is stopped.
 * It bypasses the request queue, where a failure would hold back a call.
 */
export function createLanguageReporter(gateway: PatientGateway) {
  let hasReported = false;

  return function reportLanguage(call: Call, lang: Language): Unsubscribe {
    let isStopped = false;
    function sendLanguage() {
      if (isStopped) return;
      hasReported = true;
      gateway
        .setLanguage({ hospitalId: call.hospitalId, callId: call.id }, lang)
        .catch(() => setTimeout(sendLanguage, RETRY_DELAY_MS));
    }
    // After an earlier report, `call.patientLang` may be about to change.
    if (lang !== call.patientLang || hasReported) sendLanguage();
    return () => (isStopped = true);
  };
}
