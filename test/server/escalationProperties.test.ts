import fc from 'fast-check';
import { findCard, listReasons, type CallCard } from '../../domain/calls/callCards';
import { selectRecipients } from '../../domain/calls/recipients';
import { listRoundDeclinerIds } from '../../domain/calls/rounds';
import { isCallUrgent, isCallWaiting } from '../../domain/calls/status';
import { DEFAULT_CHAINS } from '../../domain/model/chain';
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

/** domain/calls/routingProperties.test.ts covers the states after a decline. */
async function expectEveryUndeclinedCallRinging(ward: RandomWard) {
  for (const card of (await ward.readCards()).filter(isCallWaiting)) {
    if (listRoundDeclinerIds(card).length === 0) expect(card.ringingStaffIds).not.toEqual([]);
  }
}

/** The request that makes a call urgent rings everyone in step 1, whatever their beds and breaks. */
async function expectNoEmergencyDelayed(ward: RandomWard, previousCard: CallCard | undefined) {
  const [card] = await ward.readCards();
  if (!card || !isCallUrgent(card) || (previousCard && isCallUrgent(previousCard))) return;
  const staff = await readQuery(ward.scenario.hospital.collections.staff);
  const targets = DEFAULT_CHAINS.emergency[0]?.targets ?? [];
  const expectedIds = selectRecipients(staff, targets, card.departmentId).map(({ id }) => id);
  expect(card.ringingStaffIds).toEqual(expect.arrayContaining(expectedIds));
}

/** One step rings a device at most once for each request and kind, whatever the alert ids. */
function expectNoDuplicateAlert({ scenario }: RandomWard) {
  const keys = scenario.server.pushSender
    .drainDeliveries()
    .map(({ token, callId, helpRequestId, kind }) => [token, callId, helpRequestId, kind].join());
  expect(new Set(keys).size).toBe(keys.length);
}

test('after any step, no call lacks a timer or a recipient, no request is lost or delayed and no alert is duplicated', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 30, maxLength: 40 }),
    async (steps) => {
      const ward = await RandomWard.create();
      for (const step of steps) {
        const [previousCard] = await ward.readCards();
        await ward.runStep(step);
        await Promise.all([
          expectEveryCallDue(ward, step.kind === 'runJob'),
          expectEveryRequestVisible(ward),
          expectEveryHelpRequestRung(ward),
          expectEveryUndeclinedCallRinging(ward),
          expectNoEmergencyDelayed(ward, previousCard),
        ]);
        expectNoDuplicateAlert(ward);
      }
      const { attempts, deliveries } = ward.scenario.server.pushSender;
      expect(attempts.flatMap(({ tokens }) => tokens)).toHaveLength(deliveries.length);
    },
  );
  // Shrinking would replay hundreds of runs against the emulator.
  await fc.assert(property, { numRuns: 15, endOnFailure: true });
}, 600_000);
