import { delay, range, Semaphore } from 'es-toolkit';
import fc from 'fast-check';
import type { Auth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { createPatientCaller } from '../../../dev/callers';
import { signInCaller } from '../browser/signIn';
import type { TestHospital } from '../TestHospital';
import {
  runCallJourney,
  type JourneyPlan,
  type JourneyResult,
  type Participants,
  type Transport,
} from './callJourney';
import { ListeningClient } from './ListeningClient';
import { addWards } from './loadHospital';

interface LoadSize {
  /** Each ward has 40 beds, 20 staff records and 4 listening clients. */
  wardCount: number;
  callsPerSecond: number;
  durationSeconds: number;
}

export const FULL_LOAD: LoadSize = {
  wardCount: 10,
  callsPerSecond: 3,
  durationSeconds: 120,
};
export const QUICK_LOAD: LoadSize = {
  wardCount: 2,
  callsPerSecond: 2,
  durationSeconds: 15,
};

export const LOAD_SEED = Number(process.env.PROPERTY_SEED ?? 1);

/**
 * About 8 calls are open at the full rate. Each one slows the emulator's commits, so without a
 * bound a slow machine never recovers. With it, later calls start late and the rate drops.
 */
const MAX_OPEN_CALL_COUNT = 16;

/**
 * Every client listens to its alerts, and this many also to their ward's open calls. The emulator
 * has no indexes: each such list scans all calls on every commit, which lowers the rate.
 */
const CALL_LIST_COUNT = 2;

const oneInFour = fc.constantFrom(true, false, false, false);
const planArbitrary = fc.record<JourneyPlan>({
  type: fc.constantFrom('emergency', 'regular', 'regular', 'regular'),
  isLeftToEscalate: oneInFour,
  isHandedOver: oneInFour,
  hasChat: oneInFour,
  isVisited: oneInFour,
});

async function signInPatient(adminAuth: Auth): Promise<Participants['patient']> {
  const { app, user } = await signInCaller(adminAuth, createPatientCaller());
  const idToken = await user.getIdToken();
  await deleteApp(app);
  return { uid: user.uid, idToken };
}

/** Seeds the hospital and connects its clients. `run` then starts calls at a constant rate. */
export async function prepareLoad(adminAuth: Auth, hospital: TestHospital, size: LoadSize) {
  const wards = await addWards(hospital, size.wardCount);
  const clients: ListeningClient[] = [];
  for (const [wardIndex, { nursesOnShift }] of wards.entries()) {
    for (const [index, staff] of nursesOnShift.entries()) {
      const client = await ListeningClient.start(adminAuth, staff);
      if (wardIndex < CALL_LIST_COUNT && index === 0) await client.listenToCalls();
      clients.push(client);
    }
  }

  const callCount = size.callsPerSecond * size.durationSeconds;
  const plans = fc.sample(fc.noBias(planArbitrary), { seed: LOAD_SEED, numRuns: callCount });
  const rooms = range(40).flatMap((bed) => wards.flatMap((ward) => ward.rooms[bed] ?? []));
  const journeys: { plan: JourneyPlan; participants: Participants }[] = [];
  for (const [index, plan] of plans.entries()) {
    const room = rooms[index];
    if (room === undefined) throw new Error(`${callCount} calls exceed ${rooms.length} rooms`);
    const nurses = clients.filter(({ staff }) => staff.departmentIds.includes(room.departmentId));
    journeys.push({
      plan,
      participants: { room, nurses, patient: await signInPatient(adminAuth) },
    });
  }

  const openCalls = new Semaphore(MAX_OPEN_CALL_COUNT);
  return {
    clients,
    run: (transport: Transport): Promise<JourneyResult[]> =>
      Promise.all(
        journeys.map(async ({ plan, participants }, index) => {
          await delay((index * 1000) / size.callsPerSecond);
          await openCalls.acquire();
          return runCallJourney(hospital, transport, plan, participants).finally(() =>
            openCalls.release(),
          );
        }),
      ),
    restartStreams: () => Promise.all(clients.map((client) => client.restartStream())),
    close: () => Promise.all(clients.map((client) => client.close())),
  };
}
