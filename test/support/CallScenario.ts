import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { createPatientCaller } from '../../dev/callers';
import type { ChainType } from '../../domain/model/chain';
import type { ServerDependencies } from '../../functions/src/core/dependencies';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { TEST_START_TIME } from './TestClock';
import type { StaffOptions, TestHospital, TestStaff } from './TestHospital';
import { createTestServer, type TestServer } from './testServer';

/**
 * A hospital with an injected clock. It lists every alert as `<second> s <staff id>: <description>`,
 * so one comparison asserts who was alerted and when, and fails on an unexpected alert.
 */
export class CallScenario {
  readonly patient = createPatientCaller();
  private readonly alerts: string[] = [];

  private constructor(
    readonly server: TestServer,
    readonly hospital: TestHospital,
  ) {}

  static async create(overrides: Partial<ServerDependencies> = {}): Promise<CallScenario> {
    const server = createTestServer(overrides);
    return new CallScenario(server, await server.createHospital());
  }

  addStaff(id: string, options: StaffOptions = {}): Promise<TestStaff> {
    return this.hospital.addStaff({ id, displayName: id, ...options });
  }

  buildCallInput(type: ChainType = 'regular') {
    return {
      roomCode: this.hospital.room.roomCode,
      idempotencyKey: randomUUID(),
      type,
      reasonKey: type === 'regular' ? ('water' as const) : null,
      text: null,
      lang: 'en' as const,
    };
  }

  async createCall(type: ChainType = 'regular', patient = this.patient): Promise<string> {
    return (await this.server.sendRequest(patient, 'createCall', this.buildCallInput(type))).callId;
  }

  async acceptCall(staff: TestStaff, callId: string): Promise<void> {
    await this.server.sendRequest(staff.caller, 'acceptCall', { callId });
  }

  /** Declines the alert that was sent just now, unless `alertedAt` names an earlier one. */
  async declineCall(
    staff: TestStaff,
    callId: string,
    alertedAt = this.server.clock.getCurrentTime(),
  ) {
    const declines = [{ callId, alertedAtMs: alertedAt.getTime() }];
    await this.server.sendRequest(staff.caller, 'declineCalls', { declines });
  }

  async changeStatus(
    staff: TestStaff,
    callId: string,
    status: 'coming' | 'with_patient' | 'resolved' | 'cancelled',
    seenRequestCount = 1,
  ): Promise<void> {
    const input = { callId, status, seenRequestCount };
    await this.server.sendRequest(staff.caller, 'changeCallStatus', input);
  }

  async cancelOwnCall(callId: string, seenRequestCount = 1, patient = this.patient): Promise<void> {
    const input = { hospitalId: this.hospital.id, callId, seenRequestCount };
    await this.server.sendRequest(patient, 'cancelOwnCall', input);
  }

  reportFeelingWorse(callId: string, idempotencyKey: string = randomUUID()) {
    const input = { hospitalId: this.hospital.id, callId, idempotencyKey };
    return this.server.sendRequest(this.patient, 'reportFeelingWorse', input);
  }

  /** Moves the clock with the job stopped. */
  skipToSecond(second: number): void {
    this.recordAlerts();
    this.server.clock.setTime(addSeconds(TEST_START_TIME, second));
  }

  async runJobAtSecond(second: number): Promise<void> {
    this.skipToSecond(second);
    await processDueWork(this.server.dependencies);
  }

  /** Polls one second before and at every multiple of 30 s, where the default timers fall. */
  async runJobUntilSecond(lastSecond: number): Promise<void> {
    for (let second = this.getCurrentSecond() + 1; second <= lastSecond; second += 1) {
      if (second % 30 !== 0 && second % 30 !== 29 && second !== lastSecond) continue;
      await this.runJobAtSecond(second);
    }
  }

  /** The alerts since the previous call. */
  takeAlerts(): string[] {
    this.recordAlerts();
    return this.alerts.splice(0);
  }

  async listLogActions(): Promise<string[]> {
    return (await this.hospital.readLogEntries()).map((entry) => entry.action);
  }

  private getCurrentSecond(): number {
    return differenceInSeconds(this.server.clock.getCurrentTime(), TEST_START_TIME);
  }

  private recordAlerts(): void {
    const alerts = this.server.pushSender.drainDeliveries().map(({ token, kind, type, loud }) => {
      const description = [kind === 'call' ? type : kind, ...(loud ? ['loud'] : [])].join(' ');
      return `${this.getCurrentSecond()} s ${token.replace(/-device$/, '')}: ${description}`;
    });
    this.alerts.push(...alerts.sort());
  }
}
