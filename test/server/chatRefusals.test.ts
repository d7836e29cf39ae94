import { createPatientCaller, SIGNED_OUT_CALLER } from '../../dev/callers';
import {
  MAX_MESSAGE_LENGTH,
  MAX_VOICE_BYTES,
  MAX_VOICE_DURATION_MS,
} from '../../domain/chat/limits';
import type { MessageContent, SendMessageInput } from '../../domain/requests/chat';
import { createChatScenario, createMp4, type ChatScenario } from '../support/chat/chatScenario';
import { buildMessageInput, buildVoiceContent } from '../support/chat/messages';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let chat: ChatScenario;

beforeEach(async () => {
  chat = await createChatScenario(server);
});

describe('refusals', () => {
  async function expectRefusal(request: Promise<unknown>, code: string) {
    await expect(request).rejects.toMatchObject({ code });
    expect(await chat.readMessages()).toEqual([]);
  }

  test.each<[string, MessageContent | string]>([
    ['oversized text', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['blank text', ' \n '],
    ['oversized audio', buildVoiceContent(createMp4(MAX_VOICE_BYTES + 1))],
    ['overlong audio', buildVoiceContent(createMp4(64), { durationMs: MAX_VOICE_DURATION_MS + 1 })],
    ['audio that is not MP4', buildVoiceContent(Buffer.from('<html></html>'))],
    ['a staff quick reply from a patient', { kind: 'quick_reply', key: 'on_my_way' }],
  ])('%s', (_, content) =>
    expectRefusal(chat.sendMessage(chat.patient, content), 'invalid_request'),
  );

  test('a spoken reason from staff', () => {
    const content = buildVoiceContent(createMp4(64), { isCallReason: true });
    return expectRefusal(chat.sendMessage(chat.nurse.caller, content), 'invalid_request');
  });

  test('a request that names its own sender', () => {
    const input = {
      ...buildMessageInput(chat.call, 'Hi'),
      senderKind: 'staff',
      staffId: chat.nurse.id,
    };
    const request = server.sendRequest(chat.patient, 'sendMessage', input as SendMessageInput);
    return expectRefusal(request, 'invalid_request');
  });

  test('a caller without sign-in', () =>
    expectRefusal(chat.sendMessage(SIGNED_OUT_CALLER, 'Hi'), 'unauthenticated'));

  test('another patient', () =>
    expectRefusal(chat.sendMessage(createPatientCaller(), 'Hi'), 'forbidden'));

  test('staff of another department', async () => {
    const { caller } = await chat.hospital.addStaff({ departmentIds: ['other-department'] });
    await expectRefusal(chat.sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('staff of another hospital with the same department id', async () => {
    const otherHospital = await server.createHospital();
    const { caller } = await otherHospital.addStaff({
      departmentIds: [chat.hospital.department.id],
    });
    await expectRefusal(chat.sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('deactivated staff', async () => {
    const { caller } = await chat.hospital.addStaff({ status: 'disabled' });
    await expectRefusal(chat.sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('a shared post without a PIN', async () => {
    const { caller } = await chat.hospital.addSharedPost();
    await expectRefusal(chat.sendMessage(caller, 'Hi'), 'pin_required');
  });
});
