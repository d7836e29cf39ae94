import type { Alert, AlertPayload } from '../../domain/model/alert';
import type { PushSender } from '../../domain/pushSender';

interface Delivery extends AlertPayload {
  token: string;
}

/** Records alerts in memory instead of delivering them. */
export class FakePushSender implements PushSender {
  /** Every call of `send`, including failed and repeated ones. */
  readonly attempts: { tokens: string[]; payload: AlertPayload }[] = [];
  /** One entry for each pair of token and alert id, as the interface requires. */
  readonly deliveries: Delivery[] = [];

  private readonly handlers = new Set<(alert: Alert) => void>();
  private drainedCount = 0;
  private registrationCount = 0;
  private pendingFailureCount = 0;

  async register(staffId: string): Promise<string> {
    this.registrationCount += 1;
    return `${staffId}-token-${this.registrationCount}`;
  }

  async send(tokens: string[], payload: AlertPayload): Promise<void> {
    this.attempts.push({ tokens, payload });
    if (this.pendingFailureCount > 0) {
      this.pendingFailureCount -= 1;
      throw new Error(`Injected failure for alert ${payload.alertId}`);
    }
    for (const token of tokens) {
      const isDuplicate = this.deliveries.some(
        (delivery) => delivery.token === token && delivery.alertId === payload.alertId,
      );
      if (!isDuplicate) this.deliveries.push({ ...payload, token });
    }
  }

  onReceive(handler: (alert: Alert) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  failNextSends(count: number): void {
    this.pendingFailureCount = count;
  }

  triggerReceive(alert: Alert): void {
    for (const handler of this.handlers) handler(alert);
  }

  /** Returns the deliveries since the previous call, so that a test can assert on all of them. */
  drainDeliveries(): Delivery[] {
    const deliveries = this.deliveries.slice(this.drainedCount);
    this.drainedCount = this.deliveries.length;
    return deliveries;
  }
}
