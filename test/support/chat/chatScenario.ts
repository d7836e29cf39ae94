import { createPatientCaller } from '../../../dev/callers';
import { MAX_MESSAGES_PER_MINUTE } from '../../../domain/chat/limits';
import type { Call } from '../../../domain/model/call';
import type { MessageContent } from '../../../domain/requests/chat';
import { getChatCollections } from '../../../functions/src/chat/chatCollections';
import { readQuery } from '../../../functions/src/core/collections';
import type { Caller } from '../../../functions/src/core/operations';
import type { TestServer } from '../testServer';
import { buildMessageInput } from './messages';

export function createMp4(byteLength: number): Buffer {
  const bytes = Buffer.alloc(byteLength, 0xab);
  bytes.write('ftyp', 4);
  return bytes;
}

/** An open call that has alerted two nurses. */
export async function createChatScenario(server: TestServer) {
  const hospital = await server.createHospital();
  const nurse = await hospital.addStaff({ displayName: 'Maria Lopez' });
  const colleague = await hospital.addStaff();
  const patient = createPatientCaller();
  const call = await hospital.addCall({
    patientSessionId: patient.uid,
    alertedStaffIds: [nurse.id, colleague.id],
  });
  server.pushSender.drainDeliveries();
  const callReference = hospital.collections.calls.doc(call.id);
  const collections = getChatCollections(callReference);

  function sendMessage(caller: Caller, content: MessageContent | string) {
    return server.sendRequest(caller, 'sendMessage', buildMessageInput(call, content));
  }

  async function exhaustRateLimit() {
    for (let index = 0; index < MAX_MESSAGES_PER_MINUTE; index += 1)
      await sendMessage(patient, 'Hi');
  }

  return {
    hospital,
    nurse,
    colleague,
    patient,
    call,
    collections,
    sendMessage,
    exhaustRateLimit,
    readMessages: () => readQuery(collections.messages),
    updateCall: (changes: Partial<Call>) => callReference.update(changes),
  };
}

export type ChatScenario = Awaited<ReturnType<typeof createChatScenario>>;
