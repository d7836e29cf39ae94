import { RequestError } from '../../domain/errors';
import type { Language } from '../../domain/languages';
import type { RoomSummary } from '../../domain/requests/calls';
import type { PatientGateway } from '../../src/services/patient/patientGateway.types';
import type { CallDraft, CallReference, CreateRequest } from '../../src/services/patient/roomState';
import { recordServerTime } from '../../src/services/serverClock';

const TEST_ROOM: RoomSummary = {
  hospitalId: 'hospital-1',
  hospitalName: 'Riverside Hospital',
  departmentName: 'Cardiology',
  roomLabel: '204 B',
  stationPhone: '+44 20 7946 0100',
  defaultLang: 'en',
  longWaitSeconds: 300,
};

/** `lost_response` commits and then fails. `blackhole` commits nothing and never answers. */
type NetworkMode = 'online' | 'offline' | 'lost_response' | 'blackhole';

interface FakeCall extends Omit<CallDraft, 'recording'> {
  id: string;
  isOpen: boolean;
  createdAtMs: number;
  urgentAlertCount: number;
  requestCount: number;
  addedReasonKeys: CallDraft['reasonKey'][];
  patientLang: Language;
}

/** The server's rules for one patient session: idempotency keys, and one open call at a time. */
export class FakePatientGateway implements PatientGateway {
  network: NetworkMode = 'online';
  isSuspended = false;
  /** How far the device's clock is ahead of the server's. */
  deviceClockErrorMs = 0;
  readonly calls: FakeCall[] = [];
  /** An operation listed here is refused with that error. */
  readonly requestErrors: Partial<Record<keyof PatientGateway, RequestError>> = {};
  /** Null for a key that was withdrawn before its request arrived. */
  private readonly callsByKey = new Map<string, FakeCall | null>();

  get openCalls(): FakeCall[] {
    return this.calls.filter((call) => call.isOpen);
  }

  getRoom() {
    return this.runOperation('getRoom', () => ({ ...TEST_ROOM, isSuspended: this.isSuspended }));
  }

  /** Never hangs: the real request has a short timeout. */
  async syncClock() {
    if (this.network === 'online') recordServerTime(Date.now() - this.deviceClockErrorMs);
  }

  setLanguage({ callId }: CallReference, lang: Language) {
    return this.runOperation('setLanguage', () => {
      for (const call of this.calls) if (call.id === callId) call.patientLang = lang;
    });
  }

  createCall({ idempotencyKey, draft }: CreateRequest) {
    return this.runOperation('createCall', () => {
      if (this.isSuspended) throw new RequestError('hospital_suspended', 'Suspended');
      if (!this.callsByKey.has(idempotencyKey)) {
        const call = this.openCalls[0] ?? this.addCall(draft);
        if (draft.reasonKey !== call.reasonKey) call.addedReasonKeys.push(draft.reasonKey);
        call.requestCount += 1;
        if (draft.type === 'emergency') call.type = 'emergency';
        this.callsByKey.set(idempotencyKey, call);
      }
      const call = this.callsByKey.get(idempotencyKey);
      if (!call) throw new RequestError('call_closed', `Key ${idempotencyKey} was withdrawn`);
      const { id: callId, createdAtMs, requestCount } = call;
      return { hospitalId: TEST_ROOM.hospitalId, callId, createdAtMs, requestCount };
    });
  }

  withdrawCallRequest(idempotencyKey: string) {
    return this.runOperation('withdrawCallRequest', () => {
      const call = this.callsByKey.get(idempotencyKey);
      if (call) call.isOpen = false;
      else this.callsByKey.set(idempotencyKey, null);
    });
  }

  reportFeelingWorse({ callId }: CallReference, idempotencyKey: string) {
    return this.runOperation('reportFeelingWorse', () => {
      const alertedCall = this.callsByKey.get(idempotencyKey);
      if (alertedCall) return { requestCount: alertedCall.requestCount };
      const call = this.openCalls.find(({ id }) => id === callId);
      if (!call) throw new RequestError('call_closed', `Call ${callId} is closed`);
      call.urgentAlertCount += 1;
      call.requestCount += 1;
      this.callsByKey.set(idempotencyKey, call);
      return { requestCount: call.requestCount };
    });
  }

  cancelCall({ callId }: CallReference) {
    return this.runOperation('cancelCall', () => {
      for (const call of this.calls) if (call.id === callId) call.isOpen = false;
    });
  }

  /** The operations as own properties, for code that spreads a gateway. */
  toRequestGateway(): Omit<PatientGateway, 'getRoom'> {
    return {
      syncClock: this.syncClock.bind(this),
      setLanguage: this.setLanguage.bind(this),
      createCall: this.createCall.bind(this),
      withdrawCallRequest: this.withdrawCallRequest.bind(this),
      reportFeelingWorse: this.reportFeelingWorse.bind(this),
      cancelCall: this.cancelCall.bind(this),
    };
  }

  private addCall({ type, reasonKey, text }: CallDraft): FakeCall {
    const id = `call-${this.calls.length + 1}`;
    const call = {
      id,
      type,
      reasonKey,
      text,
      isOpen: true,
      createdAtMs: Date.now(),
      urgentAlertCount: 0,
      requestCount: 0,
      addedReasonKeys: [],
      patientLang: 'en' as const,
    };
    this.calls.push(call);
    return call;
  }

  private async runOperation<Result>(
    name: keyof PatientGateway,
    commit: () => Result,
  ): Promise<Result> {
    if (this.network === 'blackhole') return new Promise<never>(() => {});
    if (this.network === 'offline') throw new RequestError('unreachable', 'No network');
    if (this.requestErrors[name]) throw this.requestErrors[name];
    const result = commit();
    if (this.network === 'lost_response') throw new RequestError('unreachable', 'Response lost');
    return result;
  }
}
