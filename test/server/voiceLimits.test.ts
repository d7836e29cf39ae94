import { range } from 'es-toolkit';
import { createPatientCaller } from '../../dev/callers';
import type { Call } from '../../domain/model/call';
import type { MessageContent } from '../../domain/requests/chat';
import { enforceRateLimit, RATE_LIMITS } from '../../functions/src/core/rateLimit';
import { buildMessageInput, buildVoiceContent } from '../support/chat/messages';
import type { TestHospital } from '../support/TestHospital';
import { createTestServer, type TestServer } from '../support/testServer';

const VOICE = buildVoiceContent(Buffer.from('0000ftyp0000'));
const RATE_LIMITED = { code: 'rate_limited' };

let server: TestServer;
let hospital: TestHospital;

beforeEach(async () => {
  server = createTestServer();
  hospital = await server.createHospital();
});

async function sendAsNewPatient(content: MessageContent | string, overrides: Partial<Call> = {}) {
  const call = await hospital.addCall(overrides);
  const patient = createPatientCaller(call.patientSessionId);
  return server.sendRequest(patient, 'sendMessage', buildMessageInput(call, content));
}

describe("after a room's hourly voice messages, from as many sessions", () => {
  beforeEach(() =>
    Promise.all(range(RATE_LIMITS.voiceMessage.maxCount).map(() => sendAsNewPatient(VOICE))),
  );

  test('its next one is refused', async () => {
    await expect(sendAsNewPatient(VOICE)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('its text message is sent', async () => {
    expect(await sendAsNewPatient('I need help')).toBeNull();
  });

  test("another room's voice message is sent", async () => {
    expect(await sendAsNewPatient(VOICE, { roomId: 'other-room' })).toBeNull();
  });
});

test("after a hospital's hourly voice messages, every room's next one is refused", async () => {
  const limit = RATE_LIMITS.hospitalVoiceMessage;
  await enforceRateLimit(server.dependencies, limit, hospital.id);
  const [counter] = await server.database.collection('rateLimits').listDocuments();
  await counter?.update({ count: limit.maxCount });
  await expect(sendAsNewPatient(VOICE)).rejects.toMatchObject(RATE_LIMITED);
});
