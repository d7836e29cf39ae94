import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMessage } from '../../../test/support/chat/messages';
import { buildCall } from '../../../test/support/documents';
import {
  advanceTime,
  gateway,
  receiveCall,
  reopenRoom,
  sendWaterCall,
  setUpRoomTests,
  tapButton,
} from '../../../test/support/roomScreen';
import { getRequestInputs, mockResponses } from '../../../test/support/screenActions';
import { subscribeToDocument, subscribeToQuery } from '../../services/firebase/database';

const MINUTE_MS = 60_000;

setUpRoomTests();

describe('a chat message that the end of the call overtook', () => {
  beforeEach(async () => {
    await sendWaterCall();
    receiveCall({});
    await tapButton('Chat');
    fireEvent.changeText(screen.getByLabelText('Message'), 'I am bleeding');
    gateway.calls.forEach((call) => (call.isOpen = false));
    mockResponses({ sendMessage: 'call_closed' });
  });

  it('is reported outside the chat', async () => {
    await tapButton('Send');
    await tapButton('Back');
    receiveCall({ status: 'resolved' });
    expect(screen.getByText('The call ended first: “I am bleeding”')).toBeOnTheScreen();
  });

  it('can be sent as a new call', async () => {
    await tapButton('Send');
    await tapButton('Back');
    receiveCall({ status: 'resolved' });
    await tapButton('Call with this message');
    expect(gateway.openCalls).toMatchObject([{ type: 'regular', text: 'I am bleeding' }]);
    expect(screen.queryByText('Your message was not sent')).toBeNull();
  });

  it('is kept when it was still being typed', async () => {
    receiveCall({ status: 'resolved' });
    await tapButton('Back');
    expect(screen.getByText('The call ended first: “I am bleeding”')).toBeOnTheScreen();
    expect(getRequestInputs('sendMessage')).toEqual([]);
  });
});

describe('the chat of a finished call', () => {
  const finishedCall = { status: 'resolved', staffMessageCount: 1 } as const;
  let roomCode: string;

  beforeEach(async () => {
    roomCode = await sendWaterCall();
    receiveCall(finishedCall);
  });

  it('opens after a reload', async () => {
    await reopenRoom(roomCode);
    await tapButton('Chat from your last call');
    act(() => jest.mocked(subscribeToDocument).mock.lastCall?.[1].onData(buildCall(finishedCall)));
    const message = buildMessage({ senderKind: 'staff', text: 'Lunch is at noon' });
    act(() => jest.mocked(subscribeToQuery).mock.lastCall?.[1].onData([message]));
    await advanceTime(100);
    expect(screen.getByText('Lunch is at noon')).toBeOnTheScreen();
  });

  it('is no longer offered after an hour', async () => {
    await reopenRoom(roomCode, 61 * MINUTE_MS);
    expect(screen.queryByText('Chat from your last call')).toBeNull();
  });
});
