import { createPatientCaller } from '../../dev/callers';
import { TEST_PIN } from '../../dev/testLogins';
import { MAX_MESSAGES_PER_MINUTE, MAX_VOICE_BYTES } from '../../domain/chat/limits';
import { readQuery } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { createChatScenario, createMp4, type ChatScenario } from '../support/chat/chatScenario';
import { buildMessageInput, buildVoiceContent } from '../support/chat/messages';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
let chat: ChatScenario;

beforeEach(async () => {
  chat = await createChatScenario(server);
});

describe('sending', () => {
  test('stores a patient’s text without calling the translator', async () => {
    await chat.sendMessage(chat.patient, '  I need a blanket ');

    expect(await chat.readMessages()).toMatchObject([
      { senderKind: 'patient', staffId: null, text: 'I need a blanket', translations: {} },
    ]);
  });

  test('stores a staff message under the authenticated sender', async () => {
    await chat.sendMessage(chat.nurse.caller, 'Coming');

    expect(await chat.readMessages()).toMatchObject([
      { senderKind: 'staff', staffId: chat.nurse.id, staffName: 'Maria Lopez' },
    ]);
  });

  test('stores the language of the text when it differs from the interface', async () => {
    await chat.sendMessage(chat.patient, 'Me duele mucho la cabeza y no puedo dormir');

    expect(await chat.readMessages()).toMatchObject([{ lang: 'es' }]);
  });

  test('stores a quick reply as its key', async () => {
    await chat.sendMessage(chat.nurse.caller, { kind: 'quick_reply', key: 'on_my_way' });

    expect(await chat.readMessages()).toMatchObject([{ quickReplyKey: 'on_my_way', text: null }]);
  });

  test('counts each side’s messages on the call', async () => {
    await Promise.all(
      [chat.patient, chat.patient, chat.nurse.caller].map((caller) =>
        chat.sendMessage(caller, 'Hi'),
      ),
    );

    expect(await chat.hospital.readCall(chat.call.id)).toMatchObject({
      patientMessageCount: 2,
      staffMessageCount: 1,
    });
  });

  test('concurrent retries store and count one message', async () => {
    const input = buildMessageInput(chat.call, 'Hi');

    await Promise.all([1, 2, 3].map(() => server.sendRequest(chat.patient, 'sendMessage', input)));

    expect(await chat.readMessages()).toHaveLength(1);
    expect(await chat.hospital.readCall(chat.call.id)).toMatchObject({ patientMessageCount: 1 });
  });

  test('a retry repairs a count that an interrupted request left behind', async () => {
    const input = buildMessageInput(chat.call, 'Hi');
    await server.sendRequest(chat.patient, 'sendMessage', input);
    await chat.updateCall({ patientMessageCount: 0 });

    await server.sendRequest(chat.patient, 'sendMessage', input);

    expect(await chat.hospital.readCall(chat.call.id)).toMatchObject({ patientMessageCount: 1 });
  });

  test('a retry of a stored message succeeds after the call has closed', async () => {
    const input = buildMessageInput(chat.call, 'Hi');
    await server.sendRequest(chat.patient, 'sendMessage', input);
    await chat.updateCall({ status: 'resolved' });

    await expect(server.sendRequest(chat.patient, 'sendMessage', input)).resolves.toBeNull();
  });

  test.each(['resolved', 'cancelled'] as const)('a %s call refuses messages', async (status) => {
    await chat.updateCall({ status });

    await expect(chat.sendMessage(chat.patient, 'Hi')).rejects.toMatchObject({
      code: 'call_closed',
    });
  });

  test('refuses a sender’s 31st message in a minute', async () => {
    await chat.exhaustRateLimit();

    await expect(chat.sendMessage(chat.patient, 'Hi')).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });

  test('a retry of a stored message succeeds at the rate limit', async () => {
    const input = buildMessageInput(chat.call, 'Hi');
    await server.sendRequest(chat.patient, 'sendMessage', input);
    for (let index = 1; index < MAX_MESSAGES_PER_MINUTE; index += 1)
      await chat.sendMessage(chat.patient, 'Hi');

    await expect(server.sendRequest(chat.patient, 'sendMessage', input)).resolves.toBeNull();
  });

  test('accepts messages again a minute later', async () => {
    await chat.exhaustRateLimit();
    server.clock.advanceSeconds(60);

    await expect(chat.sendMessage(chat.patient, 'Hi')).resolves.toBeNull();
  });
});

describe('voice', () => {
  test('stores audio of the maximum size byte for byte', async () => {
    const audio = createMp4(MAX_VOICE_BYTES);

    await chat.sendMessage(chat.patient, buildVoiceContent(audio));

    const [voiceFile] = await readQuery(chat.collections.voiceFiles);
    expect(voiceFile?.audio.equals(audio)).toBe(true);
    expect(await chat.readMessages()).toMatchObject([{ voiceFileId: voiceFile?.id }]);
  });

  test('attaches a spoken reason to the call', async () => {
    const input = buildMessageInput(
      chat.call,
      buildVoiceContent(createMp4(64), { isCallReason: true }),
    );

    await server.sendRequest(chat.patient, 'sendMessage', input);

    expect(await chat.hospital.readCall(chat.call.id)).toMatchObject({
      voiceFileId: input.messageId,
      voiceSummary: { durationMs: 6000 },
    });
  });
});

test('a shared post sends as the person who entered their PIN', async () => {
  const { id: staffId } = await chat.hospital.addStaff({ pin: TEST_PIN });
  const post = await chat.hospital.addSharedPost();

  await server.sendRequest(post.caller, 'sendMessage', buildMessageInput(chat.call, 'Coming'), {
    staffId,
    pin: TEST_PIN,
  });

  expect(await chat.readMessages()).toMatchObject([{ staffId }]);
});

describe('the patient’s language', () => {
  const setLanguage = (caller: Caller) =>
    server.sendRequest(caller, 'setPatientLanguage', {
      hospitalId: chat.hospital.id,
      callId: chat.call.id,
      lang: 'es',
    });
  const readLanguage = async () => (await chat.hospital.readCall(chat.call.id)).patientLang;

  test('changes on the open call', async () => {
    await setLanguage(chat.patient);

    expect(await readLanguage()).toBe('es');
  });

  test('cannot be changed by another phone', async () => {
    await expect(setLanguage(createPatientCaller())).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('stays as it was on a closed call', async () => {
    await chat.updateCall({ status: 'resolved' });

    await setLanguage(chat.patient);

    expect(await readLanguage()).toBe('en');
  });
});
