import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  deliverAlert,
  deliverCall,
  getRequestInputs,
  getRingingSound,
  respondToNotification,
  setAppState,
  setOpenCalls,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { setStoreState } from '../../../test/support/stores';
import { TEST_START_TIME } from '../../../test/support/TestClock';
import { i18n } from '../../i18n/language';
import { playSoundOnce } from '../audio/ringer';
import { openCallsStore } from '../calls/openCallsStore';
import { updateDocument } from '../firebase/database';
import { notifier } from '../notifications/notifier';
import { setBoardFocused } from '../station/boardStore';
import { setVisibleChat } from './alertStore';
import { ringingStore } from './ringing';

jest.mock('expo-keep-awake');
jest.mock('../audio/ringer');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');

const CALL_LINK = { screen: 'call', id: 'call-1' } as const;

beforeEach(() => startAlertDevice());
afterEach(stopAlertDevice);

describe('on a locked phone', () => {
  beforeEach(() => setAppState('background'));

  it('acceptance 7: an emergency sounds and shows', async () => {
    await deliverCall(buildCall({ type: 'emergency', roomLabel: '211' }));

    expect(getRingingSound()).toBe('emergency');
    expect(notifier.showRinging).toHaveBeenLastCalledWith(
      {
        title: 'Emergency',
        body: '211',
        sound: 'emergency',
        link: { ...CALL_LINK, alertedAt: TEST_START_TIME.toISOString() },
      },
      { accept: 'Accept', decline: 'Can’t go' },
    );
  });

  it('shows the room and the call type but not the reason', async () => {
    await deliverCall(buildCall({ reasonKey: 'toilet', text: 'Please hurry' }));

    expect(jest.mocked(notifier.showRinging).mock.lastCall?.[0]).toMatchObject({
      title: 'Regular call',
      body: '204 B',
    });
  });

  it('shows the emergency first and counts the other calls', async () => {
    await deliverCall(buildCall());
    await deliverCall(buildCall({ id: 'call-2', type: 'emergency', roomLabel: '211' }));

    expect(jest.mocked(notifier.showRinging).mock.lastCall?.[0]).toMatchObject({
      title: 'Emergency',
      body: '211\n1 more alert waiting',
    });
  });

  it('writes the notification in the interface language', async () => {
    i18n.addResource('es', 'translation', 'call.type.emergency', 'Emergencia');
    await i18n.changeLanguage('es');

    await deliverCall(buildCall({ type: 'emergency' }));

    expect(jest.mocked(notifier.showRinging).mock.lastCall?.[0].title).toBe('Emergencia');
  });

  it('stops ringing when a colleague accepts', async () => {
    await deliverCall(buildCall());
    jest.mocked(notifier.clearRinging).mockClear();

    await setOpenCalls([buildCall({ status: 'accepted', holderStaffId: 'staff-2' })]);

    expect(getRingingSound()).toBeNull();
    expect(notifier.clearRinging).toHaveBeenCalledTimes(1);
  });

  it('accepts from the notification', async () => {
    await deliverCall(buildCall());

    await respondToNotification({ action: 'accept', link: CALL_LINK });

    expect(getRequestInputs('acceptCall')).toEqual([{ callId: 'call-1' }]);
    expect(getRingingSound()).toBeNull();
  });

  it('accepts from a notification before the call has loaded', async () => {
    await respondToNotification({ action: 'accept', link: CALL_LINK });

    expect(getRequestInputs('acceptCall')).toEqual([{ callId: 'call-1' }]);
  });

  it('marks the arrival from a reminder that launched the app', async () => {
    await respondToNotification({
      action: 'accept',
      link: { ...CALL_LINK, kind: 'arrival_reminder' },
    });

    expect(updateDocument).toHaveBeenCalledWith(
      'hospitals/hospital-1/calls/call-1',
      expect.objectContaining({ status: 'with_patient', statusActorId: 'staff-1' }),
    );
  });

  it('silences a reminder whose arrival the rules refuse', async () => {
    await setOpenCalls([buildCall({ status: 'coming', holderStaffId: 'staff-1' })]);
    await deliverAlert({ kind: 'arrival_reminder' });
    jest.mocked(updateDocument).mockRejectedValueOnce(new RequestError('forbidden', 'Denied'));

    await respondToNotification({ action: 'accept', link: CALL_LINK });

    expect(getRingingSound()).toBeNull();
  });

  it('silences a help request that the server reports as closed', async () => {
    setStoreState(openCallsStore, { helpRequests: [buildHelpRequest({ fromStaffId: 'staff-2' })] });
    await deliverAlert({ kind: 'help', type: 'need_help', helpRequestId: 'help-request-1' });
    setRequestError('answerHelpRequest', new RequestError('help_closed', 'Withdrawn'));

    await respondToNotification({
      action: 'accept',
      link: { screen: 'help', id: 'help-request-1' },
    });

    expect(getRequestInputs('answerHelpRequest')).toHaveLength(1);
    expect(getRingingSound()).toBeNull();
  });

  it('keeps ringing and says so when Accept does not reach the server', async () => {
    await deliverCall(buildCall());
    setRequestError('acceptCall', new RequestError('unreachable', 'Timed out'));

    await respondToNotification({ action: 'accept', link: CALL_LINK });

    expect(getRingingSound()).toBe('regular');
    expect(jest.mocked(notifier.showOneShot).mock.lastCall?.[1].title).toBe(
      'Can’t reach the server, try again',
    );
  });

  it('is silent after "Can’t go" until the next alert', async () => {
    await deliverCall(buildCall());
    await respondToNotification({ action: 'decline', link: CALL_LINK });
    await advanceTime(90_000);
    expect(getRingingSound()).toBeNull();

    await deliverAlert({ loud: true });

    expect(getRingingSound()).toBe('regular_loud');
  });

  it.each([
    ['message', 'New message', { screen: 'chat', id: 'call-1' }],
    ['emergency_cancelled', 'Emergency cancelled', { screen: 'home', id: '' }],
    ['taken_over', 'A colleague took over your call', CALL_LINK],
    ['shift_end', 'Your shift was ended', { screen: 'home', id: '' }],
    ['shift_start', 'Your shift is starting', { screen: 'home', id: '' }],
  ] as const)('shows a %s alert once, without ringing', async (kind, title, link) => {
    await deliverAlert({ kind });

    expect(jest.mocked(notifier.showOneShot).mock.calls).toMatchObject([[kind, { title, link }]]);
    expect(playSoundOnce).toHaveBeenCalledWith('notice');
    expect(getRingingSound()).toBeNull();
  });

  it.each([
    ['called_again', 'Your patient called again'],
    ['hand_over_declined', 'Hand-over declined: the call is back with the team'],
  ] as const)('plays the regular sound once for a %s alert', async (kind, title) => {
    await deliverAlert({ kind });

    expect(jest.mocked(notifier.showOneShot).mock.calls).toMatchObject([[kind, { title }]]);
    expect(playSoundOnce).toHaveBeenCalledWith('regular');
  });

  it('does not repeat a one-shot alert that was acknowledged before a restart', async () => {
    await deliverAlert({ kind: 'message', acknowledgedAt: new Date() });

    expect(notifier.showOneShot).not.toHaveBeenCalled();
  });
});

describe('on resume', () => {
  it('rings for a call that arrived during sleep', async () => {
    await advanceTime(300_000);
    const call = buildCall();

    await deliverAlert({ createdAt: call.createdAt });
    await setOpenCalls([call]);

    expect(getRingingSound()).toBe('regular');
  });

  it('never rings for a call that opened and closed during sleep', async () => {
    await deliverAlert();
    await advanceTime(10_000);

    expect(notifier.showRinging).not.toHaveBeenCalled();
  });
});

it('rings from the alert alone when the open calls fail to load', async () => {
  setStoreState(openCallsStore, { status: 'error' });

  await deliverAlert({ type: 'emergency' });
  await advanceTime(3_000);

  expect(getRingingSound()).toBe('emergency');
});

it('leaves a call to the station board only while the app is visible', async () => {
  setBoardFocused(true);
  await deliverCall(buildCall());
  expect(ringingStore.getState().alerts).toEqual([]);
  expect(notifier.showRinging).not.toHaveBeenCalled();

  await setAppState('background');

  expect(ringingStore.getState().alerts).toMatchObject([{ requestId: 'call-1' }]);
  expect(getRingingSound()).toBe('regular');
});

it('is silent for a message of the chat that is on screen', async () => {
  setVisibleChat('call-1');

  await deliverAlert({ kind: 'message' });

  expect(playSoundOnce).not.toHaveBeenCalled();
});

it('stops ringing on sign-out', async () => {
  await deliverCall(buildCall());

  await stopAlertDevice();

  expect(getRingingSound()).toBeNull();
});
