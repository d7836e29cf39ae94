import { TEST_PIN } from '../../dev/testLogins';
import {
  MAX_MESSAGE_LENGTH,
  MAX_MESSAGES_PER_MINUTE,
  MAX_VOICE_BYTES,
  MAX_VOICE_DURATION_MS,
} from '../../domain/chat/limits';
import { URGENT_COOLDOWN_SECONDS } from '../../domain/limits';
import type { Call } from '../../domain/model/call';
import type { MessageContent, SendMessageInput } from '../../domain/requests/chat';
import { getChatCollections } from '../../functions/src/chat/chatCollections';
import { readQuery } from '../../functions/src/core/collections';
import type { Caller } from '../../functions/src/core/operations';
import { runBeforeNextCommit } from '../support/beforeNextCommit';
import { createPatientCaller, SIGNED_OUT_CALLER } from '../support/callers';
import { buildMessageInput, buildVoiceContent } from '../support/chat/messages';
import type { TestHospital, TestStaff } from '../support/TestHospital';
import { createTestServer } from '../support/testServer';

const CANNOT_BREATHE: MessageContent = { kind: 'quick_reply', key: 'cannot_breathe' };

const server = createTestServer();
let hospital: TestHospital;
let nurse: TestStaff;
let colleague: TestStaff;
let patient: Caller & { uid: string };
let call: Call;

function createMp4(byteLength: number): Buffer {
  const bytes = Buffer.alloc(byteLength, 0xab);
  bytes.write('ftyp', 4);
  return bytes;
}

const getChat = () => getChatCollections(hospital.collections.calls.doc(call.id));
const readMessages = () => readQuery(getChat().messages);
const updateCall = (changes: Partial<Call>) =>
  hospital.collections.calls.doc(call.id).update(changes);

function sendMessage(caller: Caller, content: MessageContent | string) {
  return server.sendRequest(caller, 'sendMessage', buildMessageInput(call, content));
}

function takeAlertedTokens(): string[] {
  return server.pushSender.drainDeliveries().map(({ token }) => token);
}

async function exhaustRateLimit() {
  for (let index = 0; index < MAX_MESSAGES_PER_MINUTE; index += 1) await sendMessage(patient, 'Hi');
}

beforeEach(async () => {
  hospital = await server.createHospital();
  nurse = await hospital.addStaff({ displayName: 'Maria Lopez' });
  colleague = await hospital.addStaff();
  patient = createPatientCaller();
  call = await hospital.addCall({
    patientSessionId: patient.uid,
    alertedStaffIds: [nurse.id, colleague.id],
  });
  server.pushSender.drainDeliveries();
});

describe('sending', () => {
  test('stores a patient’s text without calling the translator', async () => {
    await sendMessage(patient, '  I need a blanket ');

    expect(await readMessages()).toMatchObject([
      { senderKind: 'patient', staffId: null, text: 'I need a blanket', translations: {} },
    ]);
  });

  test('stores a staff message under the authenticated sender', async () => {
    await sendMessage(nurse.caller, 'Coming');

    expect(await readMessages()).toMatchObject([
      { senderKind: 'staff', staffId: nurse.id, staffName: 'Maria Lopez' },
    ]);
  });

  test('stores the language of the text when it differs from the interface', async () => {
    await sendMessage(patient, 'Me duele mucho la cabeza y no puedo dormir');

    expect(await readMessages()).toMatchObject([{ lang: 'es' }]);
  });

  test('stores a quick reply as its key', async () => {
    await sendMessage(nurse.caller, { kind: 'quick_reply', key: 'on_my_way' });

    expect(await readMessages()).toMatchObject([{ quickReplyKey: 'on_my_way', text: null }]);
  });

  test('counts each side’s messages on the call', async () => {
    await Promise.all([patient, patient, nurse.caller].map((caller) => sendMessage(caller, 'Hi')));

    expect(await hospital.readCall(call.id)).toMatchObject({
      patientMessageCount: 2,
      staffMessageCount: 1,
    });
  });

  test('concurrent retries store and count one message', async () => {
    const input = buildMessageInput(call, 'Hi');

    await Promise.all([1, 2, 3].map(() => server.sendRequest(patient, 'sendMessage', input)));

    expect(await readMessages()).toHaveLength(1);
    expect(await hospital.readCall(call.id)).toMatchObject({ patientMessageCount: 1 });
  });

  test('a retry repairs a count that an interrupted request left behind', async () => {
    const input = buildMessageInput(call, 'Hi');
    await server.sendRequest(patient, 'sendMessage', input);
    await updateCall({ patientMessageCount: 0 });

    await server.sendRequest(patient, 'sendMessage', input);

    expect(await hospital.readCall(call.id)).toMatchObject({ patientMessageCount: 1 });
  });

  test('a retry of a stored message succeeds after the call has closed', async () => {
    const input = buildMessageInput(call, 'Hi');
    await server.sendRequest(patient, 'sendMessage', input);
    await updateCall({ status: 'resolved' });

    await expect(server.sendRequest(patient, 'sendMessage', input)).resolves.toBeNull();
  });

  test.each(['resolved', 'cancelled'] as const)('a %s call refuses messages', async (status) => {
    await updateCall({ status });

    await expect(sendMessage(patient, 'Hi')).rejects.toMatchObject({ code: 'call_closed' });
  });

  test('refuses a sender’s 31st message in a minute', async () => {
    await exhaustRateLimit();

    await expect(sendMessage(patient, 'Hi')).rejects.toMatchObject({ code: 'rate_limited' });
  });

  test('a retry of a stored message succeeds at the rate limit', async () => {
    const input = buildMessageInput(call, 'Hi');
    await server.sendRequest(patient, 'sendMessage', input);
    for (let index = 1; index < MAX_MESSAGES_PER_MINUTE; index += 1)
      await sendMessage(patient, 'Hi');

    await expect(server.sendRequest(patient, 'sendMessage', input)).resolves.toBeNull();
  });

  test('accepts messages again a minute later', async () => {
    await exhaustRateLimit();
    server.clock.advanceSeconds(60);

    await expect(sendMessage(patient, 'Hi')).resolves.toBeNull();
  });
});

describe('notifications', () => {
  test('reach the call’s recipients while it has no holder', async () => {
    await sendMessage(patient, 'Hi');

    expect(takeAlertedTokens().sort()).toEqual([nurse.token, colleague.token].sort());
  });

  test('reach only the holder of an accepted call', async () => {
    await updateCall({ status: 'accepted', holderStaffId: nurse.id });

    await sendMessage(patient, 'Hi');

    expect(server.pushSender.drainDeliveries()).toMatchObject([
      { token: nurse.token, kind: 'message', callId: call.id, loud: false },
    ]);
  });

  test('skip a recipient who has been deactivated', async () => {
    await hospital.collections.staff.doc(colleague.id).update({ status: 'disabled' });

    await sendMessage(patient, 'Hi');

    expect(takeAlertedTokens()).toEqual([nurse.token]);
  });

  test('are not sent for a staff message', async () => {
    await sendMessage(nurse.caller, 'Coming');

    expect(takeAlertedTokens()).toEqual([]);
  });
});

describe('"I can’t breathe"', () => {
  const takeUrgentAlerts = () =>
    server.pushSender.drainDeliveries().filter(({ type }) => type === 'urgent_worse');

  test('raises the urgent alert', async () => {
    await sendMessage(patient, CANNOT_BREATHE);

    expect(takeUrgentAlerts()).toContainEqual(
      expect.objectContaining({ token: nurse.token, loud: true }),
    );
  });

  test('is delivered without a second alert during the cooldown', async () => {
    await sendMessage(patient, CANNOT_BREATHE);
    takeUrgentAlerts();

    await sendMessage(patient, CANNOT_BREATHE);

    expect(await readMessages()).toHaveLength(2);
    expect(takeUrgentAlerts()).toEqual([]);
  });

  test('raises no second alert when the cooldown ends during its commit', async () => {
    await sendMessage(patient, CANNOT_BREATHE);
    takeUrgentAlerts();
    runBeforeNextCommit(() => {
      server.clock.advanceSeconds(URGENT_COOLDOWN_SECONDS);
      return sendMessage(patient, 'Hurry');
    });

    await sendMessage(patient, CANNOT_BREATHE);

    expect(takeUrgentAlerts()).toEqual([]);
  });

  test('raises the alert even above the message rate limit', async () => {
    await exhaustRateLimit();

    await expect(sendMessage(patient, CANNOT_BREATHE)).rejects.toMatchObject({
      code: 'rate_limited',
    });
    expect(await hospital.readCall(call.id)).toMatchObject({ type: 'urgent_worse' });
  });
});

describe('voice', () => {
  test('stores audio of the maximum size byte for byte', async () => {
    const audio = createMp4(MAX_VOICE_BYTES);

    await sendMessage(patient, buildVoiceContent(audio));

    const [voiceFile] = await readQuery(getChat().voiceFiles);
    expect(voiceFile?.audio.equals(audio)).toBe(true);
    expect(await readMessages()).toMatchObject([{ voiceFileId: voiceFile?.id }]);
  });

  test('attaches a spoken reason to the call', async () => {
    const input = buildMessageInput(call, buildVoiceContent(createMp4(64), { isCallReason: true }));

    await server.sendRequest(patient, 'sendMessage', input);

    expect(await hospital.readCall(call.id)).toMatchObject({
      voiceFileId: input.messageId,
      voiceSummary: { durationMs: 6000 },
    });
  });
});

describe('refusals', () => {
  async function expectRefusal(request: Promise<unknown>, code: string) {
    await expect(request).rejects.toMatchObject({ code });
    expect(await readMessages()).toEqual([]);
  }

  test.each<[string, MessageContent | string]>([
    ['oversized text', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
    ['blank text', ' \n '],
    ['oversized audio', buildVoiceContent(createMp4(MAX_VOICE_BYTES + 1))],
    ['overlong audio', buildVoiceContent(createMp4(64), { durationMs: MAX_VOICE_DURATION_MS + 1 })],
    ['audio that is not MP4', buildVoiceContent(Buffer.from('<html></html>'))],
    ['a staff quick reply from a patient', { kind: 'quick_reply', key: 'on_my_way' }],
  ])('%s', (_, content) => expectRefusal(sendMessage(patient, content), 'invalid_request'));

  test('a spoken reason from staff', () => {
    const content = buildVoiceContent(createMp4(64), { isCallReason: true });
    return expectRefusal(sendMessage(nurse.caller, content), 'invalid_request');
  });

  test('a request that names its own sender', () => {
    const input = { ...buildMessageInput(call, 'Hi'), senderKind: 'staff', staffId: nurse.id };
    const request = server.sendRequest(patient, 'sendMessage', input as SendMessageInput);
    return expectRefusal(request, 'invalid_request');
  });

  test('a caller without sign-in', () =>
    expectRefusal(sendMessage(SIGNED_OUT_CALLER, 'Hi'), 'unauthenticated'));

  test('another patient', () =>
    expectRefusal(sendMessage(createPatientCaller(), 'Hi'), 'forbidden'));

  test('staff of another department', async () => {
    const { caller } = await hospital.addStaff({ departmentIds: ['other-department'] });
    await expectRefusal(sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('staff of another hospital with the same department id', async () => {
    const otherHospital = await server.createHospital();
    const { caller } = await otherHospital.addStaff({ departmentIds: [hospital.department.id] });
    await expectRefusal(sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('deactivated staff', async () => {
    const { caller } = await hospital.addStaff({ status: 'disabled' });
    await expectRefusal(sendMessage(caller, 'Hi'), 'forbidden');
  });

  test('a shared post without a PIN', async () => {
    const { caller } = await hospital.addSharedPost();
    await expectRefusal(sendMessage(caller, 'Hi'), 'pin_required');
  });
});

test('a shared post sends as the person who entered their PIN', async () => {
  const { id: staffId } = await hospital.addStaff({ pin: TEST_PIN });
  const post = await hospital.addSharedPost();

  await server.sendRequest(post.caller, 'sendMessage', buildMessageInput(call, 'Coming'), {
    staffId,
    pin: TEST_PIN,
  });

  expect(await readMessages()).toMatchObject([{ staffId }]);
});

describe('the patient’s language', () => {
  const setLanguage = (caller: Caller) =>
    server.sendRequest(caller, 'setPatientLanguage', {
      hospitalId: hospital.id,
      callId: call.id,
      lang: 'es',
    });
  const readLanguage = async () => (await hospital.readCall(call.id)).patientLang;

  test('changes on the open call', async () => {
    await setLanguage(patient);

    expect(await readLanguage()).toBe('es');
  });

  test('cannot be changed by another phone', async () => {
    await expect(setLanguage(createPatientCaller())).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('stays as it was on a closed call', async () => {
    await updateCall({ status: 'resolved' });

    await setLanguage(patient);

    expect(await readLanguage()).toBe('en');
  });
});
