import type { Alert, AlertPayload } from './model/alert';

/** Alert delivery for one hospital. The server registers and sends; the app receives. */
export interface PushSender {
  /** Resolves to the token of a new device for `staffId`. */
  register(staffId: string): Promise<string>;
  /** Idempotent for each pair of token and `payload.alertId`. */
  send(tokens: string[], payload: AlertPayload): Promise<void>;
  /** Returns a function that stops listening. */
  onReceive(handler: (alert: Alert) => void): () => void;
}

export type ServerPushSender = Pick<PushSender, 'register' | 'send'>;
export type AppPushSender = Pick<PushSender, 'register' | 'onReceive'>;
