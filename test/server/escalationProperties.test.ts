import fc from 'fast-check';
import { isCallOpen } from '../../domain/calls/status';
import { hasErrorCode } from '../../domain/errors';
import { readQuery } from '../../functions/src/core/collections';
import { processDueWork } from '../../functions/src/escalation/escalationJob';
import { createPatientCaller } from '../support/callers';
import { CallScenario } from '../support/CallScenario';
import type { TestStaff } from '../support/TestHospital';

const STAFF_ROLES = ['nurse', 'nurse', 'head_nurse'];
const PATIENTS = [createPatientCaller('patient-a'), createPatientCaller('patient-b')];

const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['call', 'emergency', 'accept', 'handOver', 'returnToPool', 'arrive', 'cancel'] as const),
    ...(['feelWorse', 'toggleShift', 'runJob', 'runJob', 'outage'] as const),
  ),
  staffIndex: fc.nat(STAFF_ROLES.length - 1),
  patient: fc.constantFrom(...PATIENTS),
  seconds: fc.constantFrom(1, 30, 60, 90, 300),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runStep(scenario: CallScenario, staff: TestStaff[], step: Step) {
  const { server, hospital } = scenario;
  const { sendRequest } = server;
  const member = staff[step.staffIndex] as TestStaff;
  const calls = await readQuery(hospital.collections.calls);
  const call = calls.filter(isCallOpen).find((open) => open.patientSessionId === step.patient.uid);

  switch (step.kind) {
    case 'toggleShift': {
      const { onShift } = await hospital.readStaff(member.id);
      return sendRequest(member.caller, 'setShift', { onShift: !onShift });
    }
    case 'outage':
      return server.clock.advanceSeconds(step.seconds);
    case 'runJob':
      // A restart overlaps the old run with the new one.
      server.clock.advanceSeconds(step.seconds);
      return Promise.all([
        processDueWork(server.dependencies),
        processDueWork(server.dependencies),
      ]);
    case 'emergency':
      return scenario.createCall('emergency', step.patient);
  }
  if (step.kind === 'call' || call === undefined)
    return scenario.createCall('regular', step.patient);

  const callId = call.id;
  const holder = staff.find(({ id }) => id === call.holderStaffId) ?? member;
  switch (step.kind) {
    case 'accept':
      return scenario.acceptCall(member, callId);
    case 'handOver':
      return sendRequest(holder.caller, 'handOverCall', { callId, colleagueId: member.id });
    case 'returnToPool':
      return sendRequest(holder.caller, 'handOverCall', { callId, colleagueId: null });
    case 'arrive':
      return sendRequest(holder.caller, 'changeCallStatus', { callId, status: 'with_patient' });
    case 'cancel':
      return sendRequest(step.patient, 'cancelOwnCall', { hospitalId: hospital.id, callId });
    case 'feelWorse': {
      const idempotencyKey = `key-${server.clock.getCurrentTime().getTime()}`;
      const input = { hospitalId: hospital.id, callId, idempotencyKey };
      return sendRequest(step.patient, 'reportFeelingWorse', input);
    }
  }
}

function ignoreRequestError(error: unknown): void {
  const isExpectedError = hasErrorCode(
    error,
    ...(['already_accepted', 'call_changed', 'call_limit_reached'] as const),
    ...(['colleague_unavailable', 'urgent_cooldown'] as const),
  );
  if (!isExpectedError) throw error;
}

async function expectEveryWaitingCallDue({ hospital, server }: CallScenario) {
  const latestDueMs = server.clock.getCurrentTime().getTime() + 300_000;
  const openCalls = (await readQuery(hospital.collections.calls)).filter(isCallOpen);
  for (const call of openCalls.filter((open) => open.status !== 'with_patient')) {
    expect(call.nextEscalationAt?.getTime()).toBeLessThanOrEqual(latestDueMs);
  }
}

test('every open call without a nurse in the room has an alert due, and no alert is duplicated', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 30 }),
    async (steps) => {
      const scenario = await CallScenario.create();
      const { pushSender } = scenario.server;
      const staff = await Promise.all(
        STAFF_ROLES.map((role, index) => scenario.addStaff(`staff${index}`, { roleIds: [role] })),
      );
      for (const step of steps) {
        await runStep(scenario, staff, step).catch(ignoreRequestError);
        await expectEveryWaitingCallDue(scenario);
        // One step rings a device at most once for each call and kind, whatever the alert ids.
        const deliveryKeys = pushSender
          .drainDeliveries()
          .map((sent) => [sent.token, sent.callId, sent.kind]);
        expect(new Set(deliveryKeys.map(String)).size).toBe(deliveryKeys.length);
      }
      const sentTokenCount = pushSender.attempts.flatMap(({ tokens }) => tokens).length;
      expect(sentTokenCount).toBe(pushSender.deliveries.length);
    },
  );
  await fc.assert(property, { numRuns: 15 });
}, 180_000);
