import { RequestError } from '../../../domain/errors';
import {
  advanceTime,
  getRequestInputs,
  setAppState,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { deliverJobHeartbeat } from '../../../test/support/jobHeartbeat';
import { setStoreState } from '../../../test/support/stores';
import { systemStore } from '../alerts/systemIntegration';
import { playSoundOnce } from '../audio/ringer';
import { recordConnectionStatus } from '../connection/connectionStore';
import { checkReachability } from '../connection/monitorConnection';
import { verifySignIn } from '../firebase/auth';
import { subscribeToDocument, subscribeToQuery } from '../firebase/database';
import { InvalidDataError } from '../firebase/requestErrors';
import { reportRequestFailure } from '../firebase/requestFailures';
import { notifier } from '../notifications/notifier';
import { subscribeToMember } from '../session/memberSubscription';
import { setBoardFocused } from '../station/boardStore';
import { startDeviceChecks } from './deviceChecks';
import { healthStore } from './healthStore';
import { startOutageWarning } from './outageWarning';

jest.mock('../audio/ringer');
jest.mock('../connection/monitorConnection');
jest.mock('../firebase/auth');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');
jest.mock('expo-keep-awake');

const unreachableError = new RequestError('unreachable', 'Timeout');
const getFaults = () => healthStore.getState().faults;
const getPlayedSounds = () => jest.mocked(playSoundOnce).mock.calls.flat();
let stopFunctions: (() => void)[] = [];

async function startDevice({ onShift = true } = {}): Promise<void> {
  await startAlertDevice({ onShift });
  jest.mocked(checkReachability).mockResolvedValue(true);
  jest.mocked(verifySignIn).mockResolvedValue();
  recordConnectionStatus('connected');
  stopFunctions = [startOutageWarning(), startDeviceChecks()];
  await advanceTime();
}

afterEach(async () => {
  stopFunctions.forEach((stop) => stop());
  await stopAlertDevice();
});

describe("the device's own checks", () => {
  async function blockCallFunction(): Promise<void> {
    setRequestError('getServerTime', unreachableError);
    reportRequestFailure();
    await advanceTime(10_000);
  }

  test('an idle phone sends one request at its start and none after it', async () => {
    await startDevice();
    await advanceTime(600_000);
    expect(getRequestInputs('getServerTime')).toHaveLength(1);
  });

  test('an open board finds a blocked call function by itself', async () => {
    await startDevice();
    setBoardFocused(true);

    setRequestError('getServerTime', unreachableError);
    await advanceTime(30_000);

    expect(getFaults()).toEqual(['callFunction']);
  });

  test('a phone finds it after a request has failed', async () => {
    await startDevice();
    await blockCallFunction();
    expect(getFaults()).toEqual(['callFunction']);
  });

  test('the fault ends without any action', async () => {
    await startDevice();
    await blockCallFunction();

    setRequestError('getServerTime', null);
    await advanceTime(5000);

    expect(getFaults()).toEqual([]);
  });

  test('a device without any network blames no single service', async () => {
    await startDevice();
    jest.mocked(checkReachability).mockResolvedValue(false);
    await blockCallFunction();
    expect(getFaults()).toEqual([]);
  });

  test('an ID token that cannot be refreshed is a fault', async () => {
    await startDevice();

    jest.mocked(verifySignIn).mockRejectedValue(unreachableError);
    await advanceTime(30_000);

    expect(getFaults()).toEqual(['auth']);
  });
});

test('a volume that is too low to hear is a fault', async () => {
  await startDevice();
  setStoreState(systemStore, { isVolumeLow: true });
  expect(getFaults()).toEqual(['sound']);
});

describe('the warning of a nurse without an open board', () => {
  test('sounds when the connection is lost in the background, and every 2 minutes', async () => {
    await startDevice();
    await setAppState('background');

    recordConnectionStatus('lost');
    await advanceTime(120_000);

    expect(getPlayedSounds()).toEqual(['connection_lost', 'connection_lost']);
  });

  test('names the failing service in a notification', async () => {
    await startDevice();
    await setAppState('background');

    deliverJobHeartbeat({ failingServices: ['callFunction'] });
    await advanceTime();

    expect(jest.mocked(notifier.showOneShot).mock.lastCall?.[1]).toMatchObject({
      title: 'Calls can’t be sent or accepted',
      sound: 'connection_lost',
    });
  });

  test('is not repeated after the outage', async () => {
    await startDevice();
    deliverJobHeartbeat({ failingServices: ['site'] });

    deliverJobHeartbeat();
    await advanceTime(300_000);

    expect(getPlayedSounds()).toEqual(['connection_lost']);
  });

  test('is silent off shift', async () => {
    await startDevice({ onShift: false });
    recordConnectionStatus('lost');
    expect(getPlayedSounds()).toEqual([]);
  });
});

describe('an invalid document of the session', () => {
  async function reportInvalidDocument(pathSuffix: string, isSharedPost = false) {
    await startDevice();
    const identity = { uid: 'member-1', hospitalId: 'hospital-1', isSharedPost, signInVersion: 0 };
    subscribeToMember(identity, { onData: jest.fn(), onError: jest.fn() });
    const listeners = [subscribeToDocument, subscribeToQuery].flatMap(
      (subscribe) => (subscribe as jest.Mock).mock.calls,
    );
    const [, observer] = listeners.find(([{ path }]) => path.endsWith(pathSuffix));
    observer.onError(new InvalidDataError('internal', 'Invalid field'));
    return observer;
  }

  test.each([
    ['/departments', false],
    ['/roles', false],
    ['/staff/member-1', false],
    ['/devices/member-1', true],
  ])('in %s is a fault', async (pathSuffix, isSharedPost) => {
    await reportInvalidDocument(pathSuffix, isSharedPost);
    expect(getFaults()).toEqual(['hospitalData']);
  });

  test('stops being one when it is repaired', async () => {
    const observer = await reportInvalidDocument('/roles');
    observer.onData([]);
    expect(getFaults()).toEqual([]);
  });
});
