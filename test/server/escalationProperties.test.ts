import fc from 'fast-check';
import { findCard, listReasons } from '../../domain/calls/callCards';
import { isCallUrgent } from '../../domain/calls/status';
import { isHelpRequestRinging } from '../../domain/help/helpState';
import { getRefusedCalls } from '../../functions/src/calls/refusedCalls';
import { readQuery, readRequiredDocument } from '../../functions/src/core/collections';
import { RandomWard, stepArbitrary } from '../support/RandomWard';

/** The longest default timer, which is the arrival time of a regular call. */
const MAX_ALERT_DELAY_MS = 300_000;
const MAX_VISIT_MS = 3_600_000;

/** An outage makes a timer overdue, so only a job run must leave every timer in the future. */
async function expectEveryCallDue(ward: RandomWard, hasJobRun: boolean) {
  const { server, hospital } = ward.scenario;
  const nowMs = server.clock.getCurrentTime().getTime();
  const room = await readRequiredDocument(hospital.collections.rooms.doc(hospital.room.id));
  const cards = await ward.readCards();
  expect(cards.length).toBeLessThanOrEqual(1);
  for (const card of cards) {
    const dueMs = card.nextEscalationAt?.getTime();
    const latestDueMs =
      card.status === 'with_patient'
        ? Number(card.arrivedAt) + MAX_VISIT_MS
        : nowMs + MAX_ALERT_DELAY_MS;
    expect(dueMs).toBeLessThanOrEqual(latestDueMs);
    if (hasJobRun) expect(dueMs).toBeGreaterThan(nowMs);
    const { status, type, holderStaffId } = card;
    for (const call of card.calls) {
      expect(call).toMatchObject({ status, type, holderStaffId, departmentId: room.departmentId });
    }
  }
}

async function expectEveryRequestVisible(ward: RandomWard) {
  const cards = await ward.readCards();
  for (const { callId, reasonKey, isUrgent } of ward.pendingRequests) {
    const card = findCard(cards, callId);
    expect(card?.status).toMatch(/^(sent|received|accepted|coming)$/);
    if (isUrgent) expect(card && isCallUrgent(card)).toBe(true);
    else
      expect(card?.calls.flatMap(listReasons)).toContainEqual(
        expect.objectContaining({ callId, reasonKey }),
      );
  }
  const refusals = await readQuery(getRefusedCalls(ward.scenario.hospital.collections));
  expect(new Set(refusals.map(({ type }) => type))).toEqual(ward.refusedTypes);
}

async function expectEveryHelpRequestRung({ scenario, onlineStaff }: RandomWard) {
  for (const request of await readQuery(scenario.hospital.collections.helpRequests)) {
    const tokens = onlineStaff
      .filter(({ id }) => isHelpRequestRinging(request, id))
      .map(({ token }) => token);
    if (tokens.length === 0) continue;
    const deliveries = scenario.server.pushSender.deliveries.filter(
      ({ helpRequestId, token }) => helpRequestId === request.id && tokens.includes(token),
    );
    expect(deliveries).not.toEqual([]);
  }
}

/** One step rings a device at most once for each request and kind, whatever the alert ids. */
function expectNoDuplicateAlert({ scenario }: RandomWard) {
  const keys = scenario.server.pushSender
    .drainDeliveries()
    .map(({ token, callId, helpRequestId, kind }) => [token, callId, helpRequestId, kind].join());
  expect(new Set(keys).size).toBe(keys.length);
}

test('after any step, no call lacks a timer, no request is lost and no alert is duplicated', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const ward = await RandomWard.create();
      for (const step of steps) {
        await ward.runStep(step);
        await Promise.all([
          expectEveryCallDue(ward, step.kind === 'runJob'),
          expectEveryRequestVisible(ward),
          expectEveryHelpRequestRung(ward),
        ]);
        expectNoDuplicateAlert(ward);
      }
      const { attempts, deliveries } = ward.scenario.server.pushSender;
      expect(attempts.flatMap(({ tokens }) => tokens)).toHaveLength(deliveries.length);
    },
  );
  // Shrinking would replay hundreds of runs against the emulator.
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
}, 180_000);
