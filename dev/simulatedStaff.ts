// Plays the demo staff's phones, so that the ward looks staffed with only one person signed in.
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getHospitalCollections, readQuery } from '../functions/src/core/collections';
import type { ServerDependencies } from '../functions/src/core/dependencies';
import { createRequestSender } from './operations';
import { createDemoStaffCaller } from './seed/demoCallers';
import { DEMO_HOSPITAL_ID } from './seed/demoData';

export const SIMULATED_PATIENT_PREFIX = 'simulated-';
const SIMULATED_PHONE_NAME = 'Simulated phone';

/** Before the preset's step that rings the whole team. */
const ANSWER_DELAY_SECONDS = 150;

export async function addSimulatedPhones(dependencies: ServerDependencies): Promise<void> {
  const { staff, devices } = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  const sendRequest = createRequestSender(dependencies);
  for (const { id } of await readQuery(staff.where('isAdmin', '==', false))) {
    const { token } = await sendRequest(createDemoStaffCaller(id), 'registerDevice', {
      previousToken: null,
      platform: 'android',
      notificationsGranted: true,
    });
    await devices.doc(token).update({ name: SIMULATED_PHONE_NAME });
  }
}

/** Sends the phones' heartbeats, and answers simulated patients. A person's own call is left alone. */
export async function runSimulatedStaff(dependencies: ServerDependencies): Promise<void> {
  const { calls, devices } = getHospitalCollections(dependencies.database, DEMO_HOSPITAL_ID);
  const now = dependencies.getCurrentTime();
  const phones = await readQuery(devices.where('name', '==', SIMULATED_PHONE_NAME));
  await Promise.all(phones.map(({ id }) => devices.doc(id).update({ lastSeen: now })));

  for (const call of await readQuery(calls.where('status', 'in', ['sent', 'received']))) {
    const [staffId] = call.ringingStaffIds;
    const isDue = differenceInSeconds(now, call.createdAt) >= ANSWER_DELAY_SECONDS;
    if (!call.patientSessionId.startsWith(SIMULATED_PATIENT_PREFIX) || !isDue || !staffId) continue;
    const sendRequest = createRequestSender(dependencies);
    await sendRequest(createDemoStaffCaller(staffId), 'arriveAtCall', { callId: call.id });
  }
}
