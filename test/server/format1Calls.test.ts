// Calls that release 1.1.0 left open, in the states that its fixture lacks.
import { addSeconds } from 'date-fns/addSeconds';
import { omit } from 'es-toolkit';
import { createPatientCaller } from '../../dev/callers';
import { buildTimeline } from '../../domain/calls/timeline';
import { buildEvent } from '../../domain/model/callEvent';
import { MIGRATIONS } from '../../functions/src/migrations/migrations';
import { CallScenario } from '../support/CallScenario';
import { completeMigrations } from '../support/dataFixtures';
import { buildCall } from '../support/documents';
import { TEST_START_TIME } from '../support/TestClock';
import type { TestStaff } from '../support/TestHospital';

const FORMAT_2_FIELDS = [
  'addedReasons',
  'groupCallIds',
  'requestCount',
  'previousHolder',
  'declinedStaffIds',
  'lastFullAlertAt',
] as const;

const ARRIVAL_FIELDS = {
  status: 'with_patient',
  holderStaffId: 'holder',
  holderName: 'holder',
  acceptedAt: TEST_START_TIME,
  arrivedAt: TEST_START_TIME,
};

let scenario: CallScenario;
let colleague: TestStaff;

beforeEach(async () => {
  scenario = await CallScenario.create();
  [colleague] = await Promise.all([scenario.addStaff('colleague'), scenario.addStaff('holder')]);
  await scenario.hospital.collections.hospital.update({ dataFormatVersion: 1 });
});

const readCall = () => scenario.hospital.readCall('call-1');

async function addFormat1Call(fields: object) {
  const { hospital, patient } = scenario;
  const call = buildCall({
    hospitalId: hospital.id,
    roomId: hospital.room.id,
    departmentId: hospital.department.id,
    patientSessionId: String(patient.uid),
  });
  await hospital.collections.calls
    .doc(call.id)
    .withConverter(null)
    .set({ ...omit(call, FORMAT_2_FIELDS), urgentPending: false, ...fields });
}

describe.each([false, true])(
  'an unanswered urgent alert on a held call, migrated: %s',
  (isMigrated) => {
    beforeEach(async () => {
      const dueAt = addSeconds(TEST_START_TIME, 60);
      await addFormat1Call({
        ...ARRIVAL_FIELDS,
        type: 'urgent_worse',
        urgentPending: true,
        chain: buildCall({ type: 'emergency' }).chain,
        chainDueAt: dueAt,
        nextEscalationAt: dueAt,
      });
      if (isMigrated) await completeMigrations(scenario.server, MIGRATIONS);
    });

    test('keeps escalating', async () => {
      await scenario.runJobUntilSecond(60);
      expect(scenario.takeAlerts()).toEqual([
        '60 s colleague: urgent_worse loud',
        '60 s holder: urgent_worse loud',
      ]);
    });

    test('is taken over by the colleague who accepts it', async () => {
      await scenario.acceptCall(colleague, 'call-1');
      expect(await readCall()).toMatchObject({ status: 'accepted', holderStaffId: 'colleague' });
      expect(scenario.takeAlerts()).toEqual(['0 s holder: taken_over']);
    });

    test("keeps the first holder's arrival in the timeline", async () => {
      await scenario.acceptCall(colleague, 'call-1');
      const arrivals = buildTimeline(await readCall()).filter(({ kind }) => kind === 'arrived');
      expect(arrivals).toMatchObject([{ staffName: 'holder' }]);
    });
  },
);

test('a forgotten arrival closes 60 minutes after it was marked', async () => {
  await addFormat1Call(ARRIVAL_FIELDS);
  await completeMigrations(scenario.server, MIGRATIONS);
  await scenario.runJobAtSecond(3600);
  expect((await readCall()).status).toBe('resolved');
});

test('an accepted urgent alert reads as an acceptance', async () => {
  const event = { ...buildEvent('accepted', colleague, TEST_START_TIME), kind: 'urgent_accepted' };
  await addFormat1Call({ ...ARRIVAL_FIELDS, events: [event] });
  expect((await readCall()).events).toMatchObject([{ kind: 'accepted', staffName: 'colleague' }]);
});

test('a second phone joins a waiting call before the migration', async () => {
  await addFormat1Call({});
  await scenario.acceptCall(colleague, await scenario.createCall('regular', createPatientCaller()));
  expect(await readCall()).toMatchObject({ status: 'accepted', requestCount: 2 });
});
