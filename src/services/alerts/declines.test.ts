import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  deliverAlert,
  deliverCall,
  getRequestInputs,
  getRingingSound,
  respondToNotification,
  restartAlertDevice,
  setOpenCalls,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { setStoreState } from '../../../test/support/stores';
import { TEST_START_TIME } from '../../../test/support/TestClock';
import { openCallsStore } from '../calls/openCallsStore';
import { parseNotificationLink } from '../notifications/notificationLink';
import { notifier } from '../notifications/notifier';

jest.mock('../audio/ringer');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');

const DECLINE = { declines: [{ callId: 'call-1', alertedAtMs: TEST_START_TIME.getTime() }] };

function pressSecondButton(id = 'call-1') {
  return respondToNotification({ action: 'decline', link: { screen: 'call', id } });
}

beforeEach(() => startAlertDevice());
afterEach(stopAlertDevice);

it('tells the server which alert was declined', async () => {
  await deliverCall(buildCall());

  await pressSecondButton();

  expect(getRequestInputs('declineCalls')).toEqual([DECLINE]);
});

it('tells the server of a declined help request', async () => {
  setStoreState(openCallsStore, { helpRequests: [buildHelpRequest({ fromStaffId: 'staff-2' })] });
  await deliverAlert({ kind: 'help', type: 'need_help', helpRequestId: 'help-request-1' });

  await pressSecondButton('help-request-1');

  expect(getRequestInputs('declineHelpRequest')).toEqual([{ helpRequestId: 'help-request-1' }]);
});

it('keeps the call after "Still on my way"', async () => {
  await setOpenCalls([buildCall({ status: 'coming', holderStaffId: 'staff-1' })]);
  await deliverAlert({ kind: 'arrival_reminder' });

  await pressSecondButton();

  expect(getRingingSound()).toBeNull();
  expect(getRequestInputs('declineCalls')).toEqual([]);
});

describe('"Can’t go" on a notification that outlived the process', () => {
  const call = buildCall();

  /** The button starts the process, which handles it before the open calls have loaded. */
  async function pressSecondButtonAfterRestart(): Promise<void> {
    const [{ link }] = jest.mocked(notifier.showRinging).mock.lastCall!;
    setStoreState(openCallsStore, openCallsStore.getInitialState());
    await restartAlertDevice();
    await respondToNotification({ action: 'decline', link: parseNotificationLink(link) });
  }

  it('reaches the server', async () => {
    await deliverCall(call);
    await advanceTime(20_000);

    await pressSecondButtonAfterRestart();

    expect(getRequestInputs('declineCalls')).toEqual([DECLINE]);
  });

  it('keeps the call silent once it has loaded', async () => {
    await deliverCall(call);
    await pressSecondButtonAfterRestart();

    await setOpenCalls([call]);

    expect(getRingingSound()).toBeNull();
  });

  it('does not silence a later alert', async () => {
    await deliverCall(call);
    await advanceTime(90_000);
    await pressSecondButtonAfterRestart();

    await deliverCall(call);

    expect(getRingingSound()).toBe('regular');
  });

  it('reaches the server for a help request', async () => {
    setStoreState(openCallsStore, { helpRequests: [buildHelpRequest({ fromStaffId: 'staff-2' })] });
    await deliverAlert({ kind: 'help', type: 'need_help', helpRequestId: 'help-request-1' });

    await pressSecondButtonAfterRestart();

    expect(getRequestInputs('declineHelpRequest')).toEqual([{ helpRequestId: 'help-request-1' }]);
  });

  it('is no decline on an arrival reminder', async () => {
    await setOpenCalls([buildCall({ status: 'coming', holderStaffId: 'staff-1' })]);
    await deliverAlert({ kind: 'arrival_reminder' });

    await pressSecondButtonAfterRestart();

    expect(getRequestInputs('declineCalls')).toEqual([]);
  });
});

describe('"Can’t go" without a connection', () => {
  beforeEach(async () => {
    setRequestError('declineCalls', new RequestError('unreachable', 'Timed out'));
    await deliverCall(buildCall());
    await pressSecondButton();
  });

  it('silences the device at once', () => {
    expect(getRingingSound()).toBeNull();
  });

  it('is sent once more when the connection returns', async () => {
    setRequestError('declineCalls', null);
    await advanceTime(60_000);

    expect(getRequestInputs('declineCalls')).toEqual([DECLINE, DECLINE]);
  });

  it('is sent after a restart, and not after the next one', async () => {
    setRequestError('declineCalls', null);
    await restartAlertDevice();
    await restartAlertDevice();

    expect(getRequestInputs('declineCalls')).toEqual([DECLINE, DECLINE]);
  });

  it('stays silent after a restart', async () => {
    await restartAlertDevice();

    expect(getRingingSound()).toBeNull();
  });
});
