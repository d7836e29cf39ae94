import { randomUUID } from 'node:crypto';
import { delay, retry } from 'es-toolkit';
import type { ErrorCode } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { ChainType } from '../../../domain/model/chain';
import type { Room } from '../../../domain/model/hospital';
import type { Operations } from '../../../dev/operations';
import type { TestHospital } from '../TestHospital';
import type { ListeningClient } from './ListeningClient';
import { ESCALATION_SECONDS } from './loadHospital';

/** Posts one request body to handleCallRequest. Rejects when the response is lost. */
export type Transport = (body: unknown, idToken: string) => Promise<Response>;

export interface JourneyPlan {
  type: ChainType;
  isLeftToEscalate: boolean;
  isHandedOver: boolean;
  hasChat: boolean;
  /** Otherwise the holder resolves without marking coming and arrival. */
  isVisited: boolean;
}

export interface Participants {
  patient: { uid: string; idToken: string };
  room: Room;
  nurses: ListeningClient[];
}

export interface JourneyResult extends JourneyPlan, Participants {
  callId: string;
  startedAtMs: number;
  /** For each contest between concurrent accepts, the staff who were told that they won. */
  acceptorIds: string[][];
  /** The trigger's event for each of the holder's own writes. */
  holderWrites: { before: Call; after: Call }[];
}

interface CallableResponse<Result> {
  result?: { result: Result };
  error?: { details?: { code: ErrorCode } };
}

/** Repeats the same request until the server answers, as the app does after a lost response. */
function sendUntilResponse<Name extends keyof Operations>(
  transport: Transport,
  sender: { idToken: string },
  operation: Name,
  input: Operations[Name]['input'],
) {
  return retry(
    async () => {
      const response = await transport({ operation, input }, sender.idToken);
      const body = (await response.json()) as CallableResponse<Operations[Name]['result']>;
      const errorCode = body.error?.details?.code;
      if (!response.ok && !errorCode) throw new Error(`${operation} returned ${response.status}`);
      return { result: body.result?.result, errorCode };
    },
    { retries: 240, delay: 250 },
  );
}

/** Runs one call from the patient's tap to Resolve. Any unexpected refusal rejects. */
export async function runCallJourney(
  hospital: TestHospital,
  transport: Transport,
  plan: JourneyPlan,
  participants: Participants,
): Promise<JourneyResult> {
  const { patient, room, nurses } = participants;

  async function send<Name extends keyof Operations>(
    sender: { idToken: string },
    operation: Name,
    input: Operations[Name]['input'],
  ) {
    const { result, errorCode } = await sendUntilResponse(transport, sender, operation, input);
    if (errorCode !== undefined) throw new Error(`${operation} was refused with ${errorCode}`);
    return result as Operations[Name]['result'];
  }

  const startedAtMs = performance.now();
  const { callId, hospitalId } = await send(patient, 'createCall', {
    roomCode: room.roomCode,
    idempotencyKey: randomUUID(),
    type: plan.type,
    reasonKey: plan.type === 'regular' ? 'water' : null,
    text: null,
    lang: 'en',
  });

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

  await delay(plan.isLeftToEscalate ? (ESCALATION_SECONDS + 2) * 1000 : 500);
  let holder = await acceptConcurrently(nurses.slice(0, 2));
  if (plan.isHandedOver) {
    await send(holder, 'handOverCall', { callId, colleagueId: null });
    holder = await acceptConcurrently(nurses.slice(2));
  }
  if (plan.hasChat) {
    await send(patient, 'sendMessage', {
      hospitalId,
      callId,
      messageId: randomUUID(),
      lang: 'en',
      content: { kind: 'text', text: 'Please bring a blanket too' },
    });
  }
  const statuses = plan.isVisited
    ? (['coming', 'with_patient', 'resolved'] as const)
    : (['resolved'] as const);
  const holderWrites: JourneyResult['holderWrites'] = [];
  for (const status of statuses) {
    const before = holderWrites.at(-1)?.after ?? (await hospital.readCall(callId));
    await holder.writeHolderStatus(callId, status).catch(async (error: unknown) => {
      // The rules refuse the repetition of a write whose response was lost. As on a phone, the
      // server then confirms it.
      if ((await hospital.readCall(callId)).status !== status) throw error;
      await send(holder, 'changeCallStatus', { callId, status });
    });
    holderWrites.push({ before, after: await hospital.readCall(callId) });
  }
  return { ...plan, ...participants, callId, startedAtMs, acceptorIds, holderWrites };
}
