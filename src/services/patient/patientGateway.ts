import type { OperationInput, OperationName } from '../../../domain/requests/endpoints';
import { getCurrentLanguage } from '../../i18n/currentLanguage';
import { sendRequest } from '../firebase/requests';
import type { PatientGateway } from './patientGateway.types';
import { ensurePatientSignIn } from './patientSignIn';

const REQUEST_OPTIONS = { identity: 'patient', timeoutMs: 10_000 } as const;
/** Short, because a stored emergency waits for the answer. */
const CLOCK_TIMEOUT_MS = 2000;

/** `roomCode` is null on a bedside device, which has its own sign-in and whose room the server knows. */
export function createRequestGateway(roomCode: string | null): Omit<PatientGateway, 'getRoom'> {
  async function sendAsPatient<Name extends OperationName<'handleCallRequest'>>(
    operation: Name,
    input: OperationInput<'handleCallRequest', Name>,
  ) {
    if (roomCode !== null) await ensurePatientSignIn(roomCode);
    return sendRequest('handleCallRequest', operation, input, REQUEST_OPTIONS);
  }

  return {
    syncClock: () =>
      sendRequest(
        'handleCallRequest',
        'getServerTime',
        {},
        { ...REQUEST_OPTIONS, timeoutMs: CLOCK_TIMEOUT_MS },
      ),
    createCall: ({ idempotencyKey, draft: { type, reasonKey, text } }) =>
      sendAsPatient('createCall', {
        roomCode,
        idempotencyKey,
        type,
        reasonKey,
        text,
        lang: getCurrentLanguage(),
      }),
    withdrawCallRequest: (idempotencyKey) =>
      sendAsPatient('withdrawCallRequest', { roomCode, idempotencyKey }),
    reportFeelingWorse: ({ hospitalId, callId }, idempotencyKey) =>
      sendAsPatient('reportFeelingWorse', { hospitalId, callId, idempotencyKey }),
    cancelCall: ({ hospitalId, callId, requestCount }) =>
      sendAsPatient('cancelOwnCall', { hospitalId, callId, seenRequestCount: requestCount }),
    setLanguage: ({ hospitalId, callId }, lang) =>
      sendAsPatient('setPatientLanguage', { hospitalId, callId, lang }),
  };
}

export function createPatientGateway(roomCode: string): PatientGateway {
  return {
    ...createRequestGateway(roomCode),
    getRoom: () => sendRequest('handleCallRequest', 'getRoom', { roomCode }, REQUEST_OPTIONS),
  };
}
