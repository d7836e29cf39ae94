import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createPatientCaller } from '../../dev/callers';
import { groupCalls, type CallCard } from '../../domain/calls/callCards';
import { isCallOpen } from '../../domain/calls/status';
import { hasErrorCode, type ErrorCode } from '../../domain/errors';
import type { Call, ReasonKey } from '../../domain/model/call';
import type { ChainType } from '../../domain/model/chain';
import { HELP_LEVELS } from '../../domain/model/helpRequest';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { CallScenario } from './CallScenario';
import type { TestStaff } from './TestHospital';

const ONLINE_ROLES = ['nurse', 'nurse', 'head_nurse', 'other'];

const EXPECTED_ERROR_CODES: ErrorCode[] = [
  ...(['already_accepted', 'call_changed', 'request_unseen', 'colleague_unavailable'] as const),
  ...(['urgent_cooldown', 'has_open_calls', 'forbidden'] as const),
  ...(['staff_not_on_shift', 'rooms_changed'] as const),
  ...(['already_answered', 'help_closed', 'rate_limited'] as const),
];

export const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['call', 'call', 'emergency', 'feelWorse', 'cancel'] as const),
    ...(['accept', 'accept', 'arrive', 'arrive', 'resolve', 'staffCancel'] as const),
    ...(['decline', 'handOver', 'returnToPool', 'toggleShift', 'moveRoom'] as const),
    ...(['assignBed', 'startBreak', 'offer', 'setReasonRole', 'togglePreset'] as const),
    ...(['requestHelp', 'answerHelp', 'declineHelp', 'runJob', 'runJob', 'outage'] as const),
  ),
  staffIndex: fc.nat(ONLINE_ROLES.length - 1),
  patient: fc.constantFrom(createPatientCaller('patient-a'), createPatientCaller('patient-b')),
  reasonKey: fc.constantFrom<ReasonKey>('water', 'pain', 'drip'),
  helpLevel: fc.constantFrom(...HELP_LEVELS),
  /** Whether the actor's screen still shows the call as it was before the latest request. */
  isStale: fc.boolean(),
  seconds: fc.constantFrom(1, 30, 60, 90, 300, 3600),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A request that the server acknowledged, and that no arrival or deliberate closing has ended. */
interface PendingRequest {
  callId: string;
  requestCount: number;
  reasonKey: ReasonKey | null;
  isUrgent: boolean;
}

/** One bed with two phones, four staff members online, and a doctor whose phone is offline. */
export class RandomWard {
  pendingRequests: PendingRequest[] = [];
  readonly refusedTypes = new Set<ChainType>();

  private constructor(
    readonly scenario: CallScenario,
    readonly onlineStaff: TestStaff[],
    private readonly admin: TestStaff,
    private readonly departmentIds: string[],
  ) {}

  static async create(): Promise<RandomWard> {
    const scenario = await CallScenario.create();
    const { hospital } = scenario;
    const departmentIds = [
      hospital.department.id,
      (await hospital.addDepartment({ name: 'Surgery' })).id,
    ];
    const [admin, , ...onlineStaff] = await Promise.all([
      hospital.addAdmin(),
      scenario.addStaff('doctor', { roleIds: ['doctor'], device: 'offline' }),
      ...ONLINE_ROLES.map((role, index) => scenario.addStaff(`staff${index}`, { roleIds: [role] })),
    ]);
    const ward = new RandomWard(scenario, onlineStaff, admin, departmentIds);
    await ward.togglePreset();
    return ward;
  }

  async readCards(): Promise<CallCard[]> {
    return groupCalls(
      (await readQuery(this.scenario.hospital.collections.calls)).filter(isCallOpen),
    );
  }

  async runStep(step: Step): Promise<void> {
    const member = this.onlineStaff[step.staffIndex] as TestStaff;
    try {
      await this.runWardStep(step, member);
    } catch (error) {
      if (!hasErrorCode(error, ...EXPECTED_ERROR_CODES)) throw error;
    }
  }

  private async togglePreset(): Promise<void> {
    const { server, hospital } = this.scenario;
    const departmentId = hospital.department.id;
    const { chains } = await readRequiredDocument(
      hospital.collections.departments.doc(departmentId),
    );
    const preset = chains.regular === null ? 'assigned_nurse_first' : 'hospital_chain';
    await server.sendRequest(this.admin.caller, 'applyChainPreset', { departmentId, preset });
  }

  private async runWardStep(step: Step, member: TestStaff): Promise<unknown> {
    const { server, hospital } = this.scenario;
    switch (step.kind) {
      case 'togglePreset':
        return this.togglePreset();
      case 'assignBed':
        return server.sendRequest(member.caller, 'saveAssignments', {
          departmentId: hospital.department.id,
          assignments: [{ staffId: member.id, roomIds: [hospital.room.id] }],
        });
      case 'setReasonRole':
        return server.sendRequest(this.admin.caller, 'setReasonRole', {
          departmentId: hospital.department.id,
          reasonKey: step.reasonKey,
          roleId: 'other',
        });
      case 'startBreak':
        return server.sendRequest(member.caller, 'startBreak', { minutes: 15 });
      case 'toggleShift': {
        const { onShift } = await hospital.readStaff(member.id);
        return server.sendRequest(member.caller, 'setShift', { onShift: !onShift });
      }
      case 'moveRoom': {
        const room = await readRequiredDocument(hospital.collections.rooms.doc(hospital.room.id));
        const departmentId = this.departmentIds.find((id) => id !== room.departmentId) as string;
        const input = { roomId: room.id, label: room.label, departmentId, active: true };
        return server.sendRequest(this.admin.caller, 'updateRoom', input);
      }
      case 'outage':
        return server.clock.advanceSeconds(step.seconds);
      case 'runJob':
        // A restart overlaps the old run with the new one.
        server.clock.advanceSeconds(step.seconds);
        return Promise.all([1, 2].map(() => processDueWork(server.dependencies)));
      case 'requestHelp':
        return server.sendRequest(member.caller, 'requestHelp', {
          idempotencyKey: randomUUID(),
          level: step.helpLevel,
          departmentId: hospital.department.id,
          callId: (await this.readCards())[0]?.id ?? null,
          location: null,
        });
      case 'answerHelp':
      case 'declineHelp': {
        const [request] = await readQuery(
          hospital.collections.helpRequests.where('status', '==', 'open'),
        );
        const operation = step.kind === 'answerHelp' ? 'answerHelpRequest' : 'declineHelpRequest';
        return (
          request && server.sendRequest(member.caller, operation, { helpRequestId: request.id })
        );
      }
      case 'emergency':
        return this.sendCall(step, 'emergency');
    }
    const [card] = await this.readCards();
    if (step.kind === 'call' || card === undefined) return this.sendCall(step, 'regular');
    return this.runCallStep(step, member, card);
  }

  private async runCallStep(step: Step, member: TestStaff, card: CallCard): Promise<unknown> {
    const { scenario } = this;
    const { sendRequest } = scenario.server;
    const callId = card.id;
    const holder = this.onlineStaff.find(({ id }) => id === card.holderStaffId) ?? member;
    const ownCall = card.calls.find((call) => call.patientSessionId === step.patient.uid);
    const seenCount = Math.max(1, card.requestCount - Number(step.isStale));
    switch (step.kind) {
      case 'accept':
        return scenario.acceptCall(member, callId);
      case 'decline':
        return scenario.declineCall(member, callId);
      case 'offer': {
        const sender = this.onlineStaff.find(({ id }) => card.ringingStaffIds.includes(id));
        return sendRequest((sender ?? holder).caller, 'offerCall', {
          callId,
          colleagueId: member.id,
        });
      }
      case 'handOver':
      case 'returnToPool': {
        const colleagueId = step.kind === 'handOver' ? member.id : null;
        return sendRequest(holder.caller, 'handOverCall', { callId, colleagueId });
      }
      case 'arrive':
        await scenario.changeStatus(holder, callId, 'with_patient');
        // A repeated arrival is a no-op, and answers nothing that was sent since the first.
        if (card.status === 'with_patient') return;
        return this.endRequests(card.calls, card.requestCount);
      case 'resolve':
      case 'staffCancel': {
        const status = step.kind === 'resolve' ? 'resolved' : 'cancelled';
        await scenario.changeStatus(holder, callId, status, seenCount);
        return this.endRequests(card.calls, seenCount);
      }
    }
    if (ownCall === undefined) return this.sendCall(step, 'regular');
    if (step.kind === 'cancel') {
      await scenario.cancelOwnCall(ownCall.id, seenCount, step.patient);
      return this.endRequests([ownCall], seenCount);
    }
    const input = { hospitalId: card.hospitalId, callId: ownCall.id, idempotencyKey: randomUUID() };
    const { requestCount } = await sendRequest(step.patient, 'reportFeelingWorse', input);
    return this.pendingRequests.push({
      callId: ownCall.id,
      requestCount,
      reasonKey: null,
      isUrgent: true,
    });
  }

  private async sendCall(step: Step, type: ChainType): Promise<void> {
    const reasonKey = type === 'regular' ? step.reasonKey : null;
    const input = { ...this.scenario.buildCallInput(type), reasonKey };
    try {
      const { callId, requestCount } = await this.scenario.server.sendRequest(
        step.patient,
        'createCall',
        input,
      );
      this.pendingRequests.push({
        callId,
        requestCount,
        reasonKey,
        isUrgent: type === 'emergency',
      });
    } catch (error) {
      if (!hasErrorCode(error, 'call_limit_reached')) throw error;
      this.refusedTypes.add(type);
    }
  }

  private endRequests(calls: Call[], seenRequestCount: number): void {
    this.pendingRequests = this.pendingRequests.filter(
      ({ callId, requestCount }) =>
        requestCount > seenRequestCount || !calls.some(({ id }) => id === callId),
    );
  }
}
