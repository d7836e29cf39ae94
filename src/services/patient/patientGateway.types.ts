import type { Language } from '../../../domain/languages';
import type { CallResults } from '../../../domain/requests/calls';
import type { ActiveCall, CallReference, CreateRequest } from './roomState';

/** The server operations of one room. Each is idempotent, and rejects with a RequestError. */
export interface PatientGateway {
  getRoom(): Promise<CallResults['getRoom']>;
  /** Updates the server clock, or fails within two seconds. */
  syncClock(): Promise<unknown>;
  createCall(request: CreateRequest): Promise<CallResults['createCall']>;
  withdrawCallRequest(idempotencyKey: string): Promise<unknown>;
  reportFeelingWorse(
    call: CallReference,
    idempotencyKey: string,
  ): Promise<CallResults['reportFeelingWorse']>;
  cancelCall(call: CallReference & Pick<ActiveCall, 'requestCount'>): Promise<unknown>;
  setLanguage(call: CallReference, lang: Language): Promise<unknown>;
}
