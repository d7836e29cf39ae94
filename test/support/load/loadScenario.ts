import { delay, range, Semaphore } from 'es-toolkit';
import fc from 'fast-check';
import type { Auth } from 'firebase-admin/auth';
import { deleteApp } from 'firebase/app';
import { createPatientCaller } from '../../../dev/callers';
import type { Caller } from '../../../functions/src/core/operations';
import { bindBedsideDevice } from '../bedside';
import type { BrowserServer } from '../browser/browserServer';
import { signInCaller } from '../browser/signIn';
import type { TestHospital } from '../TestHospital';
import {
  runCallJourney,
  type JourneyPlan,
  type JourneyResult,
  type Participants,
} from './callJourney';
import { ListeningClient } from './ListeningClient';
import { addWards, type Ward } from './loadHospital';
import type { Transport } from './requests';
import { WardAssignments } from './WardAssignments';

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
const planArbitrary = fc
  .record<JourneyPlan>({
    type: fc.constantFrom('emergency', 'regular', 'regular', 'regular'),
    isFromBedsideDevice: oneInFour,
    reassignment: fc.constantFrom('before', 'concurrent', 'none', 'none', 'none', 'none'),
    isLeftToEscalate: oneInFour,
    isDeclined: oneInFour,
    isHandedOver: oneInFour,
    hasChat: oneInFour,
    isVisited: oneInFour,
  })
  // Whom a decline passes the call to would depend on the outcome of the race.
  .filter(({ isDeclined, reassignment }) => !isDeclined || reassignment !== 'concurrent');

async function signInPatient(adminAuth: Auth, caller: Caller): Promise<Participants['patient']> {
  const { app, user } = await signInCaller(adminAuth, caller);
  const idToken = await user.getIdToken();
  await deleteApp(app);
  return { uid: user.uid, idToken };
}

async function connectWard(server: BrowserServer, ward: Ward) {
  const { auth } = server.dependencies;
  return {
    rooms: ward.rooms,
    nurses: await Promise.all(
      ward.nursesOnShift.map((staff) => ListeningClient.start(auth, staff)),
    ),
    assignments: await WardAssignments.create(server.sendRequest, ward),
    usesPreset: ward.department.chains.regular !== null,
  };
}

/** Seeds the hospital and connects its clients. `run` then starts calls at a constant rate. */
export async function prepareLoad(server: BrowserServer, hospital: TestHospital, size: LoadSize) {
  const admin = await hospital.addAdmin({ departmentIds: [] });
  const wards: Awaited<ReturnType<typeof connectWard>>[] = [];
  for (const ward of await addWards(hospital, size.wardCount)) {
    wards.push(await connectWard(server, ward));
  }
  for (const { nurses } of wards.slice(0, CALL_LIST_COUNT)) await nurses[0]?.listenToCalls();
  const clients = wards.flatMap(({ nurses }) => nurses);

  const callCount = size.callsPerSecond * size.durationSeconds;
  const plans = fc.sample(fc.noBias(planArbitrary), { seed: LOAD_SEED, numRuns: callCount });
  const beds = range(40).flatMap((index) =>
    wards.flatMap(({ rooms, ...ward }) => (rooms[index] ? { ...ward, room: rooms[index] } : [])),
  );
  const journeys: (JourneyPlan & Participants)[] = [];
  for (const [index, plan] of plans.entries()) {
    const bed = beds[index];
    if (bed === undefined) throw new Error(`${callCount} calls exceed ${beds.length} rooms`);
    const caller = plan.isFromBedsideDevice
      ? await bindBedsideDevice(server, admin.caller, bed.room)
      : createPatientCaller();
    const patient = await signInPatient(server.dependencies.auth, caller);
    journeys.push({ ...plan, ...bed, patient });
  }

  const openCalls = new Semaphore(MAX_OPEN_CALL_COUNT);
  return {
    clients,
    run: (transport: Transport): Promise<JourneyResult[]> =>
      Promise.all(
        journeys.map(async (journey, index) => {
          await delay((index * 1000) / size.callsPerSecond);
          await openCalls.acquire();
          return runCallJourney(hospital, transport, journey).finally(() => openCalls.release());
        }),
      ),
    restartStreams: () => Promise.all(clients.map((client) => client.restartStream())),
    close: () => Promise.all(clients.map((client) => client.close())),
  };
}
