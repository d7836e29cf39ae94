import AsyncStorage from '@react-native-async-storage/async-storage';

import { RequestError } from '../../../domain/errors';
import type { SendMessageInput } from '../../../domain/requests/chat';
import { MAX_STORED_AGE_MS, Outbox, RETRY_DELAY_MS, type OutboxOptions } from './Outbox';
import type { MessageDraft } from './pendingMessage';
import { deleteRecording } from './recordingFiles';

jest.mock('./recordingFiles', () => ({
  readRecordingAsBase64: jest.fn(async () => 'AAAA'),
  deleteRecording: jest.fn(),
}));

const STORAGE_KEY = 'test.outbox';
const CALL = { id: 'call-1', hospitalId: 'hospital-1' };
const UNREACHABLE = new RequestError('unreachable', 'No network');
const VOICE_DRAFT: MessageDraft = {
  kind: 'voice',
  recording: { uri: 'file:///recording.m4a', durationMs: 2000, levels: [] },
  isCallReason: false,
};

const createText = (text: string): MessageDraft => ({ kind: 'text', text });
const waitForSends = () => jest.advanceTimersByTimeAsync(0);
const neverRespond = () => new Promise<never>(() => undefined);

function createOutbox(overrides: Partial<OutboxOptions> = {}) {
  const sendMessage = jest.fn<Promise<unknown>, [SendMessageInput]>().mockResolvedValue(null);
  const outbox = new Outbox({
    storageKey: STORAGE_KEY,
    sendMessage,
    getSenderId: () => 'nurse-1',
    canRetryUnattended: () => true,
    ...overrides,
  });
  const getMessages = () => outbox.store.getState().messages;
  const getSentInputs = () => sendMessage.mock.calls.map(([input]) => input);
  return { outbox, sendMessage, getMessages, getSentInputs };
}

/** Leaves a message in storage, as an app that was closed during a send does. */
async function storeUnsentMessage() {
  const { outbox, getMessages } = createOutbox({ sendMessage: neverRespond });
  outbox.enqueue(CALL, createText('Hello'), 'en');
  await waitForSends();
  return getMessages()[0];
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('a message is sending until the server acknowledges it', async () => {
  const { outbox, getMessages } = createOutbox();

  outbox.enqueue(CALL, createText('Hello'), 'en');
  expect(getMessages()).toMatchObject([{ status: 'sending' }]);

  await waitForSends();
  expect(getMessages()).toMatchObject([{ status: 'sent' }]);
});

test('an unreachable server is retried with the same message id', async () => {
  const { outbox, sendMessage, getSentInputs } = createOutbox();
  sendMessage.mockRejectedValueOnce(UNREACHABLE);

  outbox.enqueue(CALL, createText('Hello'), 'en');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  const [first] = getSentInputs();
  expect(getSentInputs()).toEqual([first, first]);
});

test('messages written offline keep their order', async () => {
  const { outbox, sendMessage, getSentInputs } = createOutbox();
  sendMessage.mockRejectedValueOnce(UNREACHABLE);

  outbox.enqueue(CALL, createText('First'), 'en');
  outbox.enqueue(CALL, createText('Second'), 'en');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getSentInputs().map(({ content }) => content)).toEqual(
    ['First', 'First', 'Second'].map(createText),
  );
});

test('a refused message fails and does not block the next', async () => {
  const { outbox, sendMessage, getMessages } = createOutbox();
  sendMessage.mockRejectedValueOnce(new RequestError('rate_limited', 'Too many'));

  outbox.enqueue(CALL, createText('First'), 'en');
  outbox.enqueue(CALL, createText('Second'), 'en');
  await waitForSends();

  expect(getMessages()).toMatchObject([
    { status: 'failed', errorCode: 'rate_limited' },
    { status: 'sent' },
  ]);
});

test('"I can’t breathe" does not wait for a voice upload', async () => {
  const { outbox, sendMessage, getMessages } = createOutbox();
  sendMessage.mockImplementationOnce(neverRespond);
  outbox.enqueue(CALL, VOICE_DRAFT, 'en');
  await waitForSends();

  outbox.enqueue(CALL, { kind: 'quick_reply', key: 'cannot_breathe' }, 'en');
  await waitForSends();

  expect(getMessages()).toMatchObject([{ status: 'sending' }, { status: 'sent' }]);
});

test('an unsent message goes out after a restart', async () => {
  const storedMessage = await storeUnsentMessage();
  const { outbox, getSentInputs } = createOutbox();

  await outbox.resume();
  await waitForSends();

  expect(getSentInputs()).toMatchObject([{ messageId: storedMessage?.id }]);
});

test('an unsent message never goes out under another sign-in', async () => {
  await storeUnsentMessage();
  const { outbox, sendMessage } = createOutbox({ getSenderId: () => 'nurse-2' });

  await outbox.resume();
  await waitForSends();

  expect(sendMessage).not.toHaveBeenCalled();
});

test('a message older than a day is dropped at a restart', async () => {
  await storeUnsentMessage();
  jest.advanceTimersByTime(MAX_STORED_AGE_MS + 1);
  const { outbox, getMessages } = createOutbox();

  await outbox.resume();

  expect(getMessages()).toEqual([]);
});

test('stored entries of an unknown shape are ignored', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '[null, 7, {"id": "a"}]');
  const { outbox, getMessages } = createOutbox();

  await outbox.resume();

  expect(getMessages()).toEqual([]);
});

test('a shared post fails instead of asking for the PIN again by itself', async () => {
  const { outbox, sendMessage, getMessages } = createOutbox({ canRetryUnattended: () => false });
  sendMessage.mockRejectedValueOnce(UNREACHABLE);

  outbox.enqueue(CALL, createText('Hello'), 'en');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getMessages()).toMatchObject([{ status: 'failed' }]);
});

test('removing a voice message deletes its file', async () => {
  const { outbox, getMessages } = createOutbox();
  outbox.enqueue(CALL, VOICE_DRAFT, 'en');
  await waitForSends();

  getMessages().forEach(({ id }) => outbox.remove(id));

  expect(deleteRecording).toHaveBeenCalledWith('file:///recording.m4a');
});
