import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import type { Message } from '../../../domain/model/message';
import type { SendMessageInput } from '../../../domain/requests/chat';
import { advanceTime } from '../../../test/support/chat/voiceMocks';
import { buildMessage } from '../../../test/support/chat/messages';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { resetStore } from '../../../test/support/stores';
import { MESSAGE_PAGE_SIZE } from '../../hooks/chat/useChat';
import { useUnreadMessageCount } from '../../hooks/chat/useUnreadMessageCount';
import { patientChatCache, patientOutbox } from '../../services/chat/patientOutbox';
import { countUnreadMessages, readMarkerStore } from '../../services/chat/readMarkers';
import { staffChatCache } from '../../services/chat/staffOutbox';
import { subscribeToDocument, subscribeToQuery } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { CallChatScreen } from './CallChatScreen';
import { PatientChatScreen } from './PatientChatScreen';

jest.mock('../../services/firebase/requests');
jest.mock('../../services/firebase/database');

const NURSE_MESSAGE: Partial<Message> = {
  senderKind: 'staff',
  staffId: 'colleague-1',
  staffName: 'Tom Becker',
};

const getMessageObserver = () => jest.mocked(subscribeToQuery).mock.lastCall?.[1];
const getSentInputs = () =>
  jest.mocked(sendRequest).mock.calls.map(([, , input]) => input as SendMessageInput);

/** `messages` are newest first, as the query returns them. */
async function deliverMessages(messages: Message[]) {
  act(() => getMessageObserver()?.onData(messages));
  await advanceTime(100);
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

function renderPatientChat(call = buildCall(), onUrgentReply = jest.fn()) {
  const callReference = { hospitalId: call.hospitalId, callId: call.id };
  renderWithProviders(
    <PatientChatScreen
      callReference={callReference}
      knownCall={call}
      onUrgentReply={onUrgentReply}
      onBack={jest.fn()}
    />,
  );
}

async function openPatientChat(overrides: Partial<Call> = {}, messages: Message[] = []) {
  renderPatientChat(buildCall(overrides));
  await deliverMessages(messages);
}

async function openStaffChat(call: Call | null, messages: Message[] = []) {
  renderWithProviders(<CallChatScreen />, { params: { callId: 'call-1' } });
  act(() => jest.mocked(subscribeToDocument).mock.lastCall?.[1].onData(call));
  await deliverMessages(messages);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.mocked(subscribeToQuery).mockReturnValue(jest.fn());
  jest.mocked(subscribeToDocument).mockReturnValue(jest.fn());
  jest.mocked(sendRequest).mockResolvedValue(null);
  resetStore(patientOutbox.store);
  await Promise.all([patientChatCache.clearChats(), staffChatCache.clearChats()]);
});

afterEach(() => jest.useRealTimers());

describe('the patient’s chat', () => {
  test('explains itself while empty', async () => {
    await openPatientChat();

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  test('shows a failed load as an error, not as an empty chat', async () => {
    renderPatientChat();

    await act(async () => getMessageObserver()?.onError(new RequestError('internal', 'Injected')));

    expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
  });

  test('shows a sent text once when the listener delivers it', async () => {
    await openPatientChat();
    await sendText('I am cold');

    await deliverMessages([buildMessage({ id: getSentInputs()[0]?.messageId, text: 'I am cold' })]);

    expect(screen.getAllByText('I am cold')).toHaveLength(1);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('sends a double-tapped quick reply once, as its key', async () => {
    await openPatientChat();

    await pressButton('My drip is beeping');
    await pressButton('My drip is beeping');

    expect(getSentInputs()).toMatchObject([
      { content: { kind: 'quick_reply', key: 'drip_beeping' } },
    ]);
  });

  test('reports "I can’t breathe" with the id of its message', async () => {
    const onUrgentReply = jest.fn();
    renderPatientChat(buildCall(), onUrgentReply);

    await pressButton('I can’t breathe');

    expect(onUrgentReply.mock.calls).toEqual([[getSentInputs()[0]?.messageId]]);
  });

  test('retries a failed message with the same id', async () => {
    jest.mocked(sendRequest).mockRejectedValueOnce(new RequestError('rate_limited', 'Injected'));
    await openPatientChat();
    await sendText('I am cold');

    await pressButton('Try again');

    const [firstInput] = getSentInputs();
    expect(getSentInputs()).toEqual([firstInput, firstInput]);
  });

  test('keeps typed text when it is reopened', async () => {
    await openPatientChat({ id: 'call-with-draft' });
    fireEvent.changeText(screen.getByLabelText('Message'), 'I am co');

    screen.unmount();
    await openPatientChat({ id: 'call-with-draft' });

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I am co');
  });

  test('is read-only once the call has closed', async () => {
    await openPatientChat({ status: 'resolved' }, [buildMessage()]);

    expect(screen.getByText(/This call has ended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('announces a message that arrives while it is open', async () => {
    await openPatientChat();

    await deliverMessages([buildMessage({ ...NURSE_MESSAGE, text: 'Coming' })]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('New message: Coming');
  });

  test('clears the unread count', async () => {
    const call = buildCall({ id: 'call-with-unread', staffMessageCount: 2 });
    const { result } = renderHook(() => useUnreadMessageCount(call, 'patient'));
    await advanceTime(0);
    expect(result.current).toBe(2);

    await openPatientChat(call);

    expect(result.current).toBe(0);
  });
});

describe('the staff chat', () => {
  test('names both languages', async () => {
    await openStaffChat(buildCall({ patientLang: 'es' }));

    expect(screen.getByText('Spanish ⇄ English')).toBeOnTheScreen();
  });

  test('starts with the written reason', async () => {
    await openStaffChat(buildCall({ text: 'My glass fell', textLang: 'en' }));

    expect(screen.getByText('My glass fell')).toBeOnTheScreen();
  });

  test('names the colleague who wrote a message', async () => {
    await openStaffChat(buildCall(), [buildMessage(NURSE_MESSAGE)]);

    expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
  });

  test('shows a quick reply in the reader’s language without the translator', async () => {
    const reply = buildMessage({ lang: 'es', text: null, quickReplyKey: 'feel_sick' });

    await openStaffChat(buildCall(), [reply]);

    expect(screen.getByText('I feel like vomiting')).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  test('loads a longer page for earlier messages', async () => {
    const page = Array.from({ length: MESSAGE_PAGE_SIZE }, () => buildMessage());
    await openStaffChat(buildCall(), page);

    await pressButton('Show earlier messages');

    expect(jest.mocked(subscribeToQuery).mock.lastCall?.[0].limit).toBe(2 * MESSAGE_PAGE_SIZE);
  });

  test('shows what was just read when it is reopened offline', async () => {
    await openStaffChat(buildCall(), [buildMessage({ text: 'I am cold' })]);
    screen.unmount();

    renderWithProviders(<CallChatScreen />, { params: { callId: 'call-1' } });
    await advanceTime(100);

    expect(screen.getByText('I am cold')).toBeOnTheScreen();
  });

  test('says so when the call no longer exists', async () => {
    await openStaffChat(null);

    expect(screen.getByText('This call no longer exists')).toBeOnTheScreen();
  });
});

describe('a message that arrives', () => {
  let callCount = 0;
  let call: Call;

  function scrollList(offsetY: number) {
    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offsetY },
        contentSize: { width: 400, height: 3000 },
        layoutMeasurement: { width: 400, height: 600 },
      },
    });
  }

  async function receiveMessage() {
    call = { ...call, patientMessageCount: 1 };
    act(() => jest.mocked(subscribeToDocument).mock.lastCall?.[1].onData(call));
    await deliverMessages([buildMessage(), buildMessage(NURSE_MESSAGE)]);
  }

  const getUnreadCount = () =>
    countUnreadMessages(readMarkerStore.getState().markers ?? [], call, 'staff');

  beforeEach(async () => {
    call = buildCall({ id: `unread-call-${++callCount}` });
    await openStaffChat(call, [buildMessage(NURSE_MESSAGE)]);
  });

  test('while the reader has scrolled up stays unread behind a marker', async () => {
    scrollList(0);

    await receiveMessage();

    expect(screen.getByRole('button', { name: 'New messages: 1' })).toBeOnTheScreen();
    expect(getUnreadCount()).toBe(1);
  });

  test('is read once the reader has scrolled down to it', async () => {
    scrollList(0);
    await receiveMessage();

    scrollList(2400);
    await advanceTime(100);

    expect(getUnreadCount()).toBe(0);
  });

  test('while the phone is locked stays unread', async () => {
    AppState.currentState = 'background';

    await receiveMessage();

    expect(getUnreadCount()).toBe(1);
  });
});
