import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  DEVICE_TOKEN,
  getRequestInputs,
  setAppState,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
  WORKING_SETTINGS,
} from '../../../test/support/alertDevice';
import { buildStaffSession } from '../../../test/support/sessions';
import { expectLog } from '../../../test/support/expectLog';
import { recordConnectionStatus } from '../connection/connectionStore';
import { unregisterCurrentDevice } from '../device/deviceRegistration';
import { notifier } from '../notifications/notifier';
import { setSession } from '../session/sessionStore';
import { alertStore, setListenerStatus } from './alertStore';
import { REGISTRATION_CHECK_INTERVAL_MS } from './registration';

jest.mock('../audio/ringer');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');

const UNREACHABLE = new RequestError('unreachable', 'Timed out');

function removeDeviceOnServer() {
  setSession(buildStaffSession({ pushTokens: [] }));
}

async function confirmHeartbeat() {
  recordConnectionStatus('connected');
  await advanceTime();
}

afterEach(stopAlertDevice);

describe('registration', () => {
  it('happens once while nothing changes', async () => {
    await startAlertDevice();

    await advanceTime(60_000);

    expect(getRequestInputs('registerDevice')).toMatchObject([{ notificationsGranted: true }]);
  });

  it('is retried after a failure', async () => {
    expectLog(/Device registration failed/);
    setRequestError('registerDevice', UNREACHABLE);
    await startAlertDevice();
    expect(alertStore.getState().listenerStatus).toBe('failed');

    setRequestError('registerDevice', null);
    await advanceTime(REGISTRATION_CHECK_INTERVAL_MS);

    expect(alertStore.getState().listenerStatus).toBe('listening');
  });

  it('reports a permission that was withdrawn in the system settings', async () => {
    await startAlertDevice();
    jest
      .mocked(notifier.readSettings)
      .mockResolvedValue({ ...WORKING_SETTINGS, permission: 'denied' });

    await setAppState('active');

    expect(getRequestInputs('registerDevice').at(-1)).toMatchObject({
      previousToken: DEVICE_TOKEN,
      notificationsGranted: false,
    });
  });

  it('is repeated when the server has removed the device', async () => {
    await startAlertDevice();

    removeDeviceOnServer();
    await advanceTime(REGISTRATION_CHECK_INTERVAL_MS);

    expect(getRequestInputs('registerDevice')).toHaveLength(2);
  });

  it('is not repeated during a sign-out', async () => {
    await startAlertDevice();

    await unregisterCurrentDevice();
    removeDeviceOnServer();
    await advanceTime(REGISTRATION_CHECK_INTERVAL_MS);

    expect(getRequestInputs('registerDevice')).toHaveLength(1);
  });
});

describe('the disconnection warning', () => {
  it('is scheduled 90 s ahead during a shift', async () => {
    await startAlertDevice();

    expect(notifier.scheduleDisconnected).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Alerts are disconnected', sound: 'connection_lost' }),
      90,
    );
  });

  it('is postponed by each confirmed heartbeat', async () => {
    await startAlertDevice();

    await confirmHeartbeat();

    expect(notifier.scheduleDisconnected).toHaveBeenCalledTimes(2);
  });

  it('is not postponed while the alert listener has failed', async () => {
    await startAlertDevice();
    setListenerStatus('failed');

    await confirmHeartbeat();

    expect(notifier.scheduleDisconnected).toHaveBeenCalledTimes(1);
  });

  it('is cancelled when the shift ends', async () => {
    await startAlertDevice();

    setSession(buildStaffSession({ onShift: false }));
    await advanceTime();

    expect(notifier.cancelDisconnected).toHaveBeenCalledTimes(1);
  });

  it('is cancelled on sign-out', async () => {
    await startAlertDevice();

    await stopAlertDevice();

    expect(notifier.cancelDisconnected).toHaveBeenCalledTimes(1);
  });
});

describe('a sign-out', () => {
  async function signOutDevice(wasRevoked: boolean) {
    await startAlertDevice();
    setSession({ status: 'signedOut', wasRevoked });
    await stopAlertDevice();
  }

  it('by the server shows a notification', async () => {
    await signOutDevice(true);
    expect(notifier.showOneShot).toHaveBeenCalledWith(
      'revoked',
      expect.objectContaining({ title: 'This device no longer gets calls' }),
    );
  });

  it('by the user shows none', async () => {
    await signOutDevice(false);
    expect(notifier.showOneShot).not.toHaveBeenCalled();
  });
});
