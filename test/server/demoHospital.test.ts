import { createPatientCaller } from '../../dev/callers';
import { DEMO_HOSPITAL_ID } from '../../dev/seed/demoData';
import { getDemoStaffId } from '../../dev/seed/demoCallers';
import { openDemoHospital } from '../../dev/seed/openDemoHospital';
import { runSimulatedStaff } from '../../dev/simulatedStaff';
import { getHospitalCollections, readQuery } from '../../functions/src/core/collections';
import { createServerWithRealSender } from '../support/testServer';

test("the sample calls get answered, and a newcomer's call keeps ringing Maria alone", async () => {
  const { dependencies, database, sendRequest, clock } = createServerWithRealSender();
  const room = await openDemoHospital(dependencies);
  await sendRequest(createPatientCaller('newcomer'), 'createCall', {
    roomCode: room?.roomCode ?? '',
    idempotencyKey: 'first-call',
    type: 'regular',
    reasonKey: 'water',
    text: null,
    lang: 'en',
  });

  clock.advanceSeconds(160);
  await runSimulatedStaff(dependencies);

  const { calls } = getHospitalCollections(database, DEMO_HOSPITAL_ID);
  expect(await readQuery(calls.where('status', 'in', ['sent', 'received']))).toMatchObject([
    { patientSessionId: 'newcomer', ringingStaffIds: [getDemoStaffId('maria')] },
  ]);
});
