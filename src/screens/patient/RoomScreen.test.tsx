import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { RequestError } from '../../../domain/errors';
import type { CallEvent } from '../../../domain/model/callEvent';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  advanceTime,
  createRoomCode,
  gateway,
  getCallObserver,
  openRoom,
  receiveCall,
  sendWaterCall,
  setUpRoomTests,
  tapButton,
} from '../../../test/support/roomScreen';
import { buildSharedPostSession } from '../../../test/support/sessions';
import { getCurrentLanguage } from '../../i18n/currentLanguage';
import { i18n } from '../../i18n/language';
import { sendRequest } from '../../services/firebase/requests';
import { MAX_RETRY_DELAY_MS } from '../../services/patient/requestQueue';
import { STALE_REQUEST_MS } from '../../services/patient/requestStamp';
import { RoomScreen } from './RoomScreen';

setUpRoomTests();

describe('landing', () => {
  it('names the room, its department and its hospital', async () => {
    await openRoom();
    expect(screen.getByText('204 B')).toBeOnTheScreen();
    expect(screen.getByText('Cardiology, Riverside Hospital')).toBeOnTheScreen();
  });

  it('dials the station', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openRoom();
    await tapButton(/Nurse station/);
    expect(openUrl).toHaveBeenCalledWith('tel:+442079460100');
  });

  it('refuses a malformed code without a network', async () => {
    gateway.network = 'offline';
    await openRoom('SHORT');
    expect(screen.getByText('Room not found, ask staff')).toBeOnTheScreen();
  });

  it('sends an emergency in one tap', async () => {
    await openRoom();
    await tapButton(/^Emergency/);
    expect(gateway.calls).toMatchObject([{ type: 'emergency' }]);
  });

  it('sends a written reason', async () => {
    await openRoom();
    await tapButton(/^Regular call/);
    await tapButton('Write or say');
    fireEvent.changeText(screen.getByLabelText('Your message'), ' I am cold ');
    await tapButton('Send the call');
    expect(gateway.calls).toMatchObject([{ type: 'regular', text: 'I am cold' }]);
  });

  it('returns from the reasons on the system back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openRoom();
    await tapButton(/^Regular call/);
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(screen.getByText('I need help right now')).toBeOnTheScreen();
  });

  it('lists each language in its own script', async () => {
    await openRoom();
    await tapButton('Language');
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'العربية' })).not.toBeChecked();
  });
});

it('restores a shared post’s language when the room closes', async () => {
  const { unmount } = renderWithProviders(<RoomScreen />, {
    session: buildSharedPostSession(),
    params: { roomCode: createRoomCode() },
  });
  await advanceTime(0);
  await act(() => i18n.changeLanguage('es'));
  unmount();
  await advanceTime(0);
  expect(getCurrentLanguage()).toBe('en');
});

describe('before the acknowledgement', () => {
  it('warns, offers the phone and does not say "Alert sent"', async () => {
    await openRoom();
    gateway.network = 'offline';
    await tapButton(/^Emergency/);
    expect(screen.getByText('Not connected — your call may not be sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /7946 0100/ })).toBeOnTheScreen();
    expect(screen.queryByText('Alert sent')).toBeNull();
  });

  it('sends an expired regular call once the patient agrees', async () => {
    gateway.network = 'offline';
    await sendWaterCall();
    jest.setSystemTime(Date.now() + STALE_REQUEST_MS);
    gateway.network = 'online';
    await advanceTime(1000);
    expect(gateway.calls).toEqual([]);
    await tapButton('Yes, send my call');
    expect(gateway.calls).toMatchObject([{ reasonKey: 'water' }]);
  });

  it('offers the phone when the room limit refuses the call', async () => {
    gateway.requestErrors.createCall = new RequestError('call_limit_reached', '');
    await sendWaterCall();
    expect(screen.getByText(/Please call out loud/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /7946 0100/ })).toBeOnTheScreen();
  });
});

describe('status', () => {
  beforeEach(sendWaterCall);

  it('names the nurse who is on the way', () => {
    receiveCall({ status: 'coming', holderName: 'Maria' });
    expect(screen.getByText('Maria is on the way')).toBeOnTheScreen();
    expect(screen.getByLabelText('A nurse accepted the call: done')).toBeOnTheScreen();
  });

  it('does not name a colleague who has only been offered the call', () => {
    const events = [{ kind: 'accepted' }, { kind: 'handed_over' }] as CallEvent[];
    receiveCall({ status: 'received', holderName: 'Tom', events });
    expect(screen.getByText('Finding you another nurse')).toBeOnTheScreen();
    expect(screen.getByLabelText('A nurse accepted the call: not yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Tom/)).toBeNull();
  });

  it('suggests calling out loud at the hospital’s long-wait time', async () => {
    receiveCall({ longWaitSeconds: 20 });
    await advanceTime(19_000);
    expect(screen.queryByText('This is taking a while')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('This is taking a while')).toBeOnTheScreen();
  });

  it('says when it may be out of date', () => {
    act(() => getCallObserver()?.onConnectionLost(true));
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
  });

  it('offers the station’s phone once during a warning', () => {
    act(() => getCallObserver()?.onConnectionLost(true));
    expect(screen.getAllByRole('button', { name: /7946 0100/ })).toHaveLength(1);
  });

  it('counts down to the next urgent alert', async () => {
    await tapButton('I feel worse — urgent');
    await advanceTime(15_500);
    expect(screen.getByText('Sent. Wait 45 s to send again')).toBeOnTheScreen();
  });

  it('warns when an urgent alert cannot be sent', async () => {
    gateway.network = 'offline';
    await tapButton('I feel worse — urgent');
    expect(screen.getByText(/your urgent alert may not be sent/)).toBeOnTheScreen();
  });

  it('upgrades the open call to an emergency', async () => {
    await tapButton('Ask for something else');
    await tapButton('This is an emergency');
    expect(gateway.calls).toMatchObject([{ id: 'call-1', type: 'emergency' }]);
  });

  it('keeps the call when the cancellation is declined', async () => {
    await tapButton('Cancel call');
    await tapButton('No, I still need help');
    expect(gateway.openCalls).toHaveLength(1);
  });

  it('says "Call cancelled" only when the server has confirmed it', async () => {
    gateway.network = 'offline';
    await tapButton('Cancel call');
    await tapButton('Yes, cancel it');
    expect(screen.getByText('Cancelling your call…')).toBeOnTheScreen();
    gateway.network = 'online';
    await advanceTime(1000);
    expect(screen.getByText('Call cancelled')).toBeOnTheScreen();
  });

  it('offers the call buttons while the nurse is in the room', async () => {
    receiveCall({ status: 'with_patient', holderName: 'Maria' });
    await tapButton('Call again');
    expect(screen.getByText('I need help right now')).toBeOnTheScreen();
  });

  it.each(['call_limit_reached', 'room_not_found'] as const)(
    'returns to the open call after "Call again" is refused with %s',
    async (errorCode) => {
      receiveCall({ status: 'with_patient', holderName: 'Maria' });
      gateway.requestErrors.createCall = new RequestError(errorCode, '');
      await tapButton('Call again');
      await tapButton(/^Regular call/);
      await tapButton('Water');
      await tapButton('Back');
      expect(screen.getByRole('button', { name: 'I feel worse — urgent' })).toBeOnTheScreen();
    },
  );

  it('opens the chat', async () => {
    receiveCall({});
    await tapButton('Chat');
    expect(screen.getByRole('button', { name: /can’t breathe/ })).toBeOnTheScreen();
  });

  it('sends an emergency when the call closes before "I can’t breathe" is delivered', async () => {
    receiveCall({});
    await tapButton('Chat');
    gateway.network = 'offline';
    await tapButton(/can’t breathe/);
    gateway.calls.forEach((call) => (call.isOpen = false));
    gateway.network = 'online';
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(gateway.openCalls).toMatchObject([{ id: 'call-2', type: 'emergency' }]);
  });

  it('uses the message id of "I can’t breathe" as the alert’s idempotency key', async () => {
    const reportFeelingWorse = jest.spyOn(gateway, 'reportFeelingWorse');
    receiveCall({});
    await tapButton('Chat');
    await tapButton(/can’t breathe/);
    const idempotencyKey = reportFeelingWorse.mock.lastCall?.[1];
    expect(jest.mocked(sendRequest).mock.lastCall?.[2]).toMatchObject({
      messageId: idempotencyKey,
    });
  });

  it('keeps an open chat readable when the call closes', async () => {
    receiveCall({});
    await tapButton('Chat');
    receiveCall({ status: 'resolved' });
    expect(screen.getByText(/You can read the chat, but not write/)).toBeOnTheScreen();
  });

  it('offers a closed call’s chat with its unread count', async () => {
    receiveCall({ status: 'resolved', staffMessageCount: 1 });
    await advanceTime(0);
    await tapButton('Chat, new messages: 1');
    expect(screen.getByText(/You can read the chat, but not write/)).toBeOnTheScreen();
  });

  it.each([
    ['resolved', 'Your call is finished'],
    ['cancelled', 'Staff cancelled this call'],
  ] as const)('reports a call that staff %s', (status, expectedText) => {
    receiveCall({ status, statusActorId: 'staff-1' });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the call buttons for a call that closed an hour ago', () => {
    receiveCall({ status: 'resolved', statusChangedAt: new Date(Date.now() - 3_600_000) });
    expect(screen.getByText('I need help right now')).toBeOnTheScreen();
  });
});
