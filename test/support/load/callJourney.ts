import { randomUUID } from 'node:crypto';
import { delay, without } from 'es-toolkit';
import type { Call } from '../../../domain/model/call';
import type { ChainType } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
import type { TestHospital } from '../TestHospital';
import type { ListeningClient } from './ListeningClient';
import { ESCALATION_SECONDS } from './loadHospital';
import { sendUntilResponse, sendValidRequest, type Transport } from './requests';
import type { WardAssignments } from './WardAssignments';

export interface JourneyPlan {
  type: ChainType;
  isFromBedsideDevice: boolean;
  /** When another nurse takes over the bed, relative to the patient's request. */
  reassignment: 'none' | 'before' | 'concurrent';
  isLeftToEscalate: boolean;
  /** By the bed's nurse, or else by the ward's first nurse. */
  isDeclined: boolean;
  isHandedOver: boolean;
  hasChat: boolean;
  /** Otherwise the holder resolves without marking coming and arrival. */
  isVisited: boolean;
}

export interface Participants {
  /** A phone or a bedside device. */
  patient: { uid: string; idToken: string };
  room: Room;
  nurses: ListeningClient[];
  assignments: WardAssignments;
  /** Whether the ward's regular chain starts with the assigned nurse. */
  usesPreset: boolean;
}

export interface JourneyResult extends JourneyPlan, Participants {
  callId: string;
  startedAtMs: number;
  /** The bed's nurse during the call, or null. Two after a concurrent reassignment. */
  assigneeIds: (string | null)[];
  declinerId: string | null;
  /** For each contest between concurrent accepts, the staff who were told that they won. */
  acceptorIds: string[][];
  /** The trigger's event for each of the holder's own writes. */
  holderWrites: { before: Call; after: Call }[];
}

type Journey = JourneyPlan & Participants;

async function startCall(transport: Transport, journey: Journey) {
  const { type, room, nurses, assignments, reassignment } = journey;
  async function reassignRoom(): Promise<void> {
    const successor = nurses.find(({ staff }) => staff.id !== assignments.getAssigneeId(room.id));
    if (successor === undefined) throw new Error('journey.nurses must have two members');
    await assignments.takeOverRoom(transport, successor, room.id);
  }
  const input = {
    roomCode: journey.isFromBedsideDevice ? null : room.roomCode,
    idempotencyKey: randomUUID(),
    type,
    reasonKey: type === 'regular' ? ('water' as const) : null,
    text: null,
    lang: 'en' as const,
  };
  const sendCallRequest = () => sendValidRequest(transport, journey.patient, 'createCall', input);

  if (reassignment === 'before') await reassignRoom();
  const assigneeIds = [assignments.getAssigneeId(room.id)];
  const startedAtMs = performance.now();
  const [result] = await Promise.all([
    sendCallRequest(),
    reassignment === 'concurrent' && reassignRoom(),
  ]);
  if (reassignment === 'concurrent') assigneeIds.push(assignments.getAssigneeId(room.id));
  return { ...result, startedAtMs, assigneeIds, sendCallRequest };
}

async function writeHolderStatuses(
  hospital: TestHospital,
  transport: Transport,
  { holder, callId, isVisited }: { holder: ListeningClient; callId: string; isVisited: boolean },
): Promise<JourneyResult['holderWrites']> {
  const statuses = isVisited
    ? (['coming', 'with_patient', 'resolved'] as const)
    : (['resolved'] as const);
  const holderWrites: JourneyResult['holderWrites'] = [];
  for (const status of statuses) {
    const before = holderWrites.at(-1)?.after ?? (await hospital.readCall(callId));
    await holder.writeHolderStatus(callId, status).catch(async (error: unknown) => {
      // The rules refuse the repetition of a write whose response was lost. As on a phone, the
      // server then confirms it.
      if ((await hospital.readCall(callId)).status !== status) throw error;
      await sendValidRequest(transport, holder, 'changeCallStatus', { callId, status });
    });
    holderWrites.push({ before, after: await hospital.readCall(callId) });
  }
  return holderWrites;
}

/** Runs one call from the patient's tap to Resolve. Any unexpected refusal rejects. */
export async function runCallJourney(
  hospital: TestHospital,
  transport: Transport,
  journey: Journey,
): Promise<JourneyResult> {
  const { patient, nurses, isVisited } = journey;
  const { callId, hospitalId, createdAtMs, startedAtMs, assigneeIds, sendCallRequest } =
    await startCall(transport, journey);

  const bedNurse = nurses.find(({ staff }) => staff.id === assigneeIds[0]) ?? nurses[0];
  const decliner = journey.isDeclined ? bedNurse : undefined;
  async function sendDecline(): Promise<void> {
    const declines = [{ callId, alertedAtMs: createdAtMs }];
    if (decliner) await sendValidRequest(transport, decliner, 'declineCalls', { declines });
  }

  const acceptorIds: string[][] = [];
  async function acceptConcurrently(candidates: ListeningClient[]): Promise<ListeningClient> {
    const responses = await Promise.all(
      candidates.map((nurse) => sendUntilResponse(transport, nurse, 'acceptCall', { callId })),
    );
    const acceptors = candidates.filter(
      (_nurse, index) => responses[index]?.errorCode === undefined,
    );
    acceptorIds.push(acceptors.map(({ staff }) => staff.id));
    if (acceptors[0] === undefined) throw new Error(`Nobody could accept call ${callId}`);
    return acceptors[0];
  }

  await delay(journey.isLeftToEscalate ? (ESCALATION_SECONDS + 2) * 1000 : 500);
  await sendDecline();
  const candidates = nurses.filter((nurse) => nurse !== decliner);
  let holder = await acceptConcurrently(candidates.slice(0, 2));
  if (journey.isHandedOver) {
    await sendValidRequest(transport, holder, 'handOverCall', { callId, colleagueId: null });
    // A phone's queue can repeat a decline in a later round, where it must change nothing.
    await sendDecline();
    holder = await acceptConcurrently(without(candidates, holder).slice(-2));
  }
  if (journey.hasChat) {
    await sendValidRequest(transport, patient, 'sendMessage', {
      hospitalId,
      callId,
      messageId: randomUUID(),
      lang: 'en',
      content: { kind: 'text', text: 'Please bring a blanket too' },
    });
  }
  const holderWrites = await writeHolderStatuses(hospital, transport, {
    holder,
    callId,
    isVisited,
  });
  if (journey.isFromBedsideDevice) {
    await sendValidRequest(transport, patient, 'checkInBedsideDevice', { isIdle: true });
    // The device now has another patient session, in which a late repeat must start no call.
    await sendCallRequest();
  }

  const declinerId = decliner?.staff.id ?? null;
  return { ...journey, callId, startedAtMs, assigneeIds, declinerId, acceptorIds, holderWrites };
}
