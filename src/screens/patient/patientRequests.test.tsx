import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import type { CallEvent } from '../../../domain/model/callEvent';
import {
  advanceTime,
  gateway,
  openRoom,
  receiveCall,
  reopenRoom,
  sendWaterCall,
  setUpRoomTests,
  tapButton,
  writeReason,
} from '../../../test/support/roomScreen';
import { pressButton } from '../../../test/support/screenActions';
import { i18n } from '../../i18n/language';
import { MAX_RETRY_DELAY_MS } from '../../services/patient/requestQueue';

const MINUTE_MS = 60_000;
const TWO_DAYS_MS = 48 * 60 * MINUTE_MS;

setUpRoomTests();

describe('a double tap', () => {
  it('on Regular call sends no reason', async () => {
    await openRoom();
    await tapButton(/^Regular call/);
    await advanceTime(200);
    await pressButton('Other');
    expect(gateway.calls).toEqual([]);
  });

  it('on "Send the call" raises no urgent alert', async () => {
    await openRoom();
    await tapButton(/^Regular call/);
    await writeReason('I am cold');
    await tapButton('Send the call');
    await advanceTime(200);
    await pressButton('I feel worse — urgent');
    expect(gateway.calls).toMatchObject([{ urgentAlertCount: 0 }]);
  });
});

describe('a written reason', () => {
  beforeEach(async () => {
    await openRoom();
    await tapButton(/^Regular call/);
    await writeReason('My drip has come out');
  });

  it.each(['Water', 'This is an emergency'])('is not sent unseen with %s', async (name) => {
    await tapButton('Back');
    await tapButton(name);
    expect(gateway.calls).toMatchObject([{ text: null }]);
  });

  it('is sent with an emergency while it is on screen', async () => {
    await tapButton('This is an emergency');
    expect(gateway.calls).toMatchObject([{ type: 'emergency', text: 'My drip has come out' }]);
  });

  it('shows on the status screen', async () => {
    await tapButton('Send the call');
    expect(screen.getByText('My drip has come out')).toBeOnTheScreen();
  });

  it('is back in its field after a refusal', async () => {
    gateway.requestErrors.createCall = new RequestError('call_limit_reached', '');
    await tapButton('Send the call');
    await tapButton('Back');
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('My drip has come out');
  });

  it('goes with an emergency that follows its refusal', async () => {
    gateway.requestErrors.createCall = new RequestError('call_limit_reached', '');
    await tapButton('Send the call');
    delete gateway.requestErrors.createCall;
    await tapButton('This is an emergency');
    expect(gateway.calls).toMatchObject([{ type: 'emergency', text: 'My drip has come out' }]);
  });
});

describe('an emergency that was tapped offline', () => {
  let roomCode: string;

  beforeEach(async () => {
    roomCode = await openRoom();
    gateway.network = 'offline';
    await tapButton(/^Emergency/);
  });

  it('is sent when the page opens again within 10 minutes', async () => {
    await reopenRoom(roomCode, 9 * MINUTE_MS);
    expect(gateway.calls).toMatchObject([{ type: 'emergency' }]);
  });

  it('asks first when the page opens two days later', async () => {
    await reopenRoom(roomCode, TWO_DAYS_MS);
    expect(screen.getByText('Do you still need help?')).toBeOnTheScreen();
    expect(gateway.calls).toEqual([]);
  });

  it('is sent once the patient agrees', async () => {
    await reopenRoom(roomCode, TWO_DAYS_MS);
    await tapButton('Yes, send my call');
    expect(gateway.calls).toMatchObject([{ type: 'emergency' }]);
  });

  it('gives way to the call buttons when the patient declines', async () => {
    await reopenRoom(roomCode, TWO_DAYS_MS);
    await tapButton('No, don’t send it');
    expect(screen.getByText('I need help right now')).toBeOnTheScreen();
    expect(gateway.calls).toEqual([]);
  });
});

it('asks before it sends "I feel worse" from two days ago', async () => {
  const roomCode = await sendWaterCall();
  gateway.network = 'offline';
  await tapButton('I feel worse — urgent');
  gateway.calls.forEach((call) => (call.isOpen = false));
  await reopenRoom(roomCode, TWO_DAYS_MS);
  expect(screen.getByText('Do you still need help?')).toBeOnTheScreen();
  expect(gateway.openCalls).toEqual([]);
});

describe('during an open call', () => {
  beforeEach(async () => {
    await sendWaterCall();
    receiveCall({});
  });

  it('sends every further reason that was added offline', async () => {
    gateway.network = 'offline';
    for (const reason of ['Pain', 'Toilet']) {
      await tapButton('Ask for something else');
      await tapButton(reason);
    }
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
    gateway.network = 'online';
    await advanceTime(MAX_RETRY_DELAY_MS);
    expect(gateway.calls).toMatchObject([{ addedReasonKeys: ['pain', 'toilet'] }]);
  });

  it('sends "I feel worse" ahead of a further reason that the server keeps failing', async () => {
    gateway.network = 'blackhole';
    await tapButton('Ask for something else');
    await tapButton('Pain');
    const createCall = jest.spyOn(gateway, 'createCall').mockReturnValue(new Promise(() => {}));
    gateway.network = 'online';
    await tapButton('I feel worse — urgent');
    expect(gateway.calls).toMatchObject([{ urgentAlertCount: 1 }]);
    expect(createCall).toHaveBeenCalled();
  });

  it('shows everything that this phone has sent', () => {
    const at = new Date();
    receiveCall({
      addedReasons: [
        { at, reasonKey: 'drip', text: null, messageId: null },
        { at, reasonKey: 'other', text: 'It is beeping', messageId: 'message-1' },
      ],
    });
    for (const text of ['Water', 'Drip or pump', 'It is beeping']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says that the call is still open when a further reason is refused', async () => {
    gateway.requestErrors.createCall = new RequestError('call_limit_reached', '');
    await tapButton('Ask for something else');
    await tapButton('Pain');
    expect(screen.getByText('Your earlier call is still open.')).toBeOnTheScreen();
  });

  it('says that another phone has called for the bed', () => {
    receiveCall({ groupCallIds: ['call-1', 'call-2'] });
    expect(screen.getByText('Another phone also called for this bed.')).toBeOnTheScreen();
  });

  it('cancels with the number of requests that it has seen', async () => {
    const cancelCall = jest.spyOn(gateway, 'cancelCall');
    receiveCall({ requestCount: 3 });
    await tapButton('Cancel call');
    await tapButton('Yes, cancel it');
    expect(cancelCall.mock.lastCall?.[0]).toMatchObject({ requestCount: 3 });
  });

  it('stops saying that the nurse is there once "I feel worse" is sent, even without a snapshot', async () => {
    receiveCall({ status: 'with_patient', holderName: 'Maria' });
    await tapButton('I feel worse — urgent');
    expect(screen.queryByText(/Maria/)).toBeNull();
    expect(screen.getByLabelText('A nurse accepted the call: not yet')).toBeOnTheScreen();
  });

  it('says that nobody is coming after the call closed itself', () => {
    receiveCall({ status: 'resolved', events: [{ kind: 'auto_closed' }] as CallEvent[] });
    expect(screen.getByText(/Nobody is on the way/)).toBeOnTheScreen();
  });

  it('tells the server when the patient changes language', async () => {
    await act(() => i18n.changeLanguage('es'));
    await advanceTime(0);
    const { patientLang } = gateway.calls[0] ?? {};
    await act(() => i18n.changeLanguage('en'));
    expect(patientLang).toBe('es');
  });

  it('offers the languages in the chat', async () => {
    await tapButton('Chat');
    await tapButton('Language');
    expect(screen.getByRole('radio', { name: 'Español' })).toBeOnTheScreen();
  });
});
