import type { RoomSummary } from '../../../domain/requests/calls';
import type { CallReference, CreateRequest } from './roomState';

/** The server operations of one room. Each is idempotent, and rejects with a RequestError. */
export interface PatientGateway {
  getRoom(): Promise<RoomSummary>;
  createCall(request: CreateRequest): Promise<CallReference & { createdAtMs: number }>;
  withdrawCallRequest(idempotencyKey: string): Promise<unknown>;
  reportFeelingWorse(call: CallReference, idempotencyKey: string): Promise<unknown>;
  cancelCall(call: CallReference): Promise<unknown>;
}
