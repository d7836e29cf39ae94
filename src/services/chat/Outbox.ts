import { customAlphabet } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';

import { CODE_ALPHABET } from '../../../domain/codes';
import { hasErrorCode, RequestError } from '../../../domain/errors';
import type { Language } from '../../../domain/languages';
import type { Call } from '../../../domain/model/call';
import type { SendMessageInput } from '../../../domain/requests/chat';
import type { ReadonlyStore } from '../storage/readonlyStore';
import { createListSchema, createStoredValue } from '../storage/storedValue';
import {
  buildSendInput,
  isUrgentReply,
  pendingMessageSchema,
  type MessageDraft,
  type PendingMessage,
} from './pendingMessage';
import { deleteRecording } from './recordingFiles';

export const RETRY_DELAY_MS = 3_000;
const TEXT_TIMEOUT_MS = 10_000;
/** A two-minute recording at about 100 kbit/s of upload. */
const VOICE_TIMEOUT_MS = 60_000;
export const MAX_STORED_AGE_MS = 24 * 60 * 60 * 1000;

/** An id is no secret and need only be unique within one call. */
const createMessageId = customAlphabet(CODE_ALPHABET, 20);

export interface OutboxOptions {
  storageKey: string;
  sendMessage: (input: SendMessageInput, options: { timeoutMs: number }) => Promise<unknown>;
  /** Only this sender's messages go out, so nobody's are sent under a later sign-in. */
  getSenderId: () => string | null;
  /** False where each attempt needs the user, as a PIN does. */
  canRetryUnattended: () => boolean;
}

/** Messages with the same queue key are sent in order. An urgent reply never waits behind an upload. */
function getQueueKey({ callId, draft }: PendingMessage): string {
  return isUrgentReply(draft) ? `${callId}/urgent` : callId;
}

function isUnsent({ status }: PendingMessage): boolean {
  return status === 'sending' || status === 'waiting';
}

function deleteDraftFile({ draft }: PendingMessage): void {
  if (draft.kind === 'voice') deleteRecording(draft.recording.uri);
}

interface OutboxState {
  messages: PendingMessage[];
  /** The text in each call's composer, by call id. It survives leaving the chat, not a restart. */
  draftTexts: Partial<Record<string, string>>;
}

type CallSummary = Pick<Call, 'id' | 'hospitalId'> & Partial<Pick<Call, 'roomLabel'>>;

/** Holds messages, across restarts, until the server has them. A retry reuses the message's id. */
export class Outbox {
  private readonly messageStore = createStore<OutboxState>(() => ({
    messages: [],
    draftTexts: {},
  }));
  readonly store: ReadonlyStore<OutboxState> = this.messageStore;
  private readonly activeQueueKeys = new Set<string>();
  private restorePromise: Promise<void> | undefined;

  constructor(private readonly options: OutboxOptions) {}

  /** Loads the stored messages once, and sends whatever is unsent. */
  async resume(): Promise<void> {
    await (this.restorePromise ??= this.restoreMessages());
    for (const queueKey of this.getMessages().map(getQueueKey)) void this.flushQueue(queueKey);
  }

  /** Returns the message's id. */
  enqueue(call: CallSummary, draft: MessageDraft, lang: Language): string {
    const messageId = this.addMessage(call, draft, lang);
    void this.resume();
    return messageId;
  }

  setDraftText(callId: string, text: string): void {
    this.messageStore.setState(({ draftTexts }) => ({
      draftTexts: { ...draftTexts, [callId]: text },
    }));
  }

  /** Turns the text that was being typed when `call` closed into a failed message. */
  failDraftText(call: CallSummary, lang: Language): void {
    const text = this.store.getState().draftTexts[call.id]?.trim();
    if (!text) return;
    this.setDraftText(call.id, '');
    const messageId = this.addMessage(call, { kind: 'text', text }, lang);
    this.updateMessages(({ id }) => id === messageId, {
      status: 'failed',
      errorCode: 'call_closed',
    });
  }

  retry(messageId: string): void {
    this.updateMessages(({ id }) => id === messageId, { status: 'sending', errorCode: null });
    void this.resume();
  }

  /** Also deletes the message's recording. */
  remove(messageId: string): void {
    this.getMessages()
      .filter(({ id }) => id === messageId)
      .forEach(deleteDraftFile);
    this.detach(messageId);
  }

  /** Removes a message whose recording the caller takes over. */
  detach(messageId: string): void {
    this.messageStore.setState({
      messages: this.getMessages().filter(({ id }) => id !== messageId),
    });
  }

  /** Deletes every message, recording and draft text. */
  async clear(): Promise<void> {
    await (this.restorePromise ??= this.restoreMessages());
    this.getMessages().forEach(deleteDraftFile);
    this.messageStore.setState({ messages: [], draftTexts: {} });
  }

  private addMessage(call: CallSummary, draft: MessageDraft, lang: Language): string {
    const senderId = this.options.getSenderId();
    if (senderId === null) throw new Error('A message needs a signed-in sender');
    const message: PendingMessage = {
      id: createMessageId(),
      hospitalId: call.hospitalId,
      callId: call.id,
      roomLabel: call.roomLabel ?? null,
      senderId,
      lang,
      draft,
      queuedAtMs: Date.now(),
      status: 'sending',
      errorCode: null,
    };
    this.messageStore.setState({ messages: [...this.getMessages(), message] });
    return message.id;
  }

  private getMessages(): PendingMessage[] {
    return this.messageStore.getState().messages;
  }

  private updateMessages(
    isMatch: (message: PendingMessage) => boolean,
    changes: Partial<PendingMessage>,
  ): void {
    this.messageStore.setState({
      messages: this.getMessages().map((item) => (isMatch(item) ? { ...item, ...changes } : item)),
    });
  }

  private async restoreMessages(): Promise<void> {
    const { storageKey, canRetryUnattended } = this.options;
    const storedList = createStoredValue(storageKey, createListSchema(pendingMessageSchema));
    const storedMessages = (await storedList.read()) ?? [];
    this.messageStore.subscribe(({ messages }, previous) => {
      if (messages === previous.messages) return;
      storedList.write(messages.filter(({ status }) => status !== 'sent'));
    });
    this.messageStore.setState({ messages: [...storedMessages, ...this.getMessages()] });

    for (const message of storedMessages) {
      if (Date.now() - message.queuedAtMs > MAX_STORED_AGE_MS) this.remove(message.id);
      else if (isUnsent(message) && !canRetryUnattended()) {
        this.updateMessages(({ id }) => id === message.id, { status: 'failed' });
      }
    }
  }

  private async flushQueue(queueKey: string): Promise<void> {
    if (this.activeQueueKeys.has(queueKey)) return;
    this.activeQueueKeys.add(queueKey);
    const isQueued = (message: PendingMessage) =>
      isUnsent(message) &&
      getQueueKey(message) === queueKey &&
      message.senderId === this.options.getSenderId();

    let nextMessage = this.getMessages().find(isQueued);
    while (nextMessage) {
      if ((await this.attemptSend(nextMessage)) === 'retry') {
        this.updateMessages(isQueued, { status: 'waiting' });
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
      }
      nextMessage = this.getMessages().find(isQueued);
    }
    this.activeQueueKeys.delete(queueKey);
  }

  private async attemptSend(message: PendingMessage): Promise<'settled' | 'retry'> {
    const isThisMessage = ({ id }: PendingMessage) => id === message.id;
    const timeoutMs = message.draft.kind === 'voice' ? VOICE_TIMEOUT_MS : TEXT_TIMEOUT_MS;
    try {
      await this.options.sendMessage(await buildSendInput(message), { timeoutMs });
      this.updateMessages(isThisMessage, { status: 'sent' });
    } catch (error) {
      const isTransient = hasErrorCode(error, 'unreachable', 'conflict');
      if (isTransient && this.options.canRetryUnattended()) return 'retry';
      const errorCode = error instanceof RequestError ? error.code : 'internal';
      this.updateMessages(isThisMessage, { status: 'failed', errorCode });
    }
    return 'settled';
  }
}
