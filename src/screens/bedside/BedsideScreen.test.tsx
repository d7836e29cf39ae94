import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pull } from 'es-toolkit';
import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { BackHandler } from 'react-native';
import { RequestError } from '../../../domain/errors';
import { expectLog } from '../../../test/support/expectLog';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import {
  advanceTime,
  gateway,
  receiveCall,
  setUpRoomTests,
  tapButton,
  writeReason,
} from '../../../test/support/roomScreen';
import { fillFields, mockResponses, pressButton } from '../../../test/support/screenActions';
import { DIM_TIMEOUT_MS } from '../../components/bedside/NightDimmer';
import { soundPlayer } from '../../services/audio/soundPlayer';
import {
  HEARTBEAT_INTERVAL_MS,
  startBedsideSession,
  type BedsideSession,
} from '../../services/bedside/bedsideSession';
import { playCallProgress, SWITCH_DRAFT } from '../../services/bedside/switchCall';
import { reconnectFirestore, updateDocument } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { createRequestGateway } from '../../services/patient/patientGateway';
import { MAX_RETRY_DELAY_MS } from '../../services/patient/requestQueue';
import { STALE_REQUEST_MS } from '../../services/patient/requestStamp';
import { BedsideScreen } from './BedsideScreen';
import { IDLE_TIMEOUTS_MS } from './useReturnToButtons';

jest.mock('../../services/firebase/auth', () => ({ getCurrentUid: async () => 'bedside-1' }));
jest.mock('expo-keep-awake');
jest.mock('expo-battery', () => ({
  ...jest.requireActual<object>('expo-battery/build/Battery.types'),
  getPowerStateAsync: jest.fn(),
}));

const EMERGENCY_BUTTON = { name: /^Emergency/ };
const OFFLINE_WARNING = 'Calls may not go through. Call out loud for staff.';
const STOPPED_WARNING = 'This device can’t call a nurse';

let session: BedsideSession;
let backListeners: Parameters<typeof BackHandler.addEventListener>[1][];

function setBattery(batteryLevel: number): void {
  const powerState = { batteryLevel, batteryState: BatteryState.UNPLUGGED, lowPowerMode: false };
  jest.mocked(getPowerStateAsync).mockResolvedValue(powerState);
}

function stubBackHandler(): void {
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void pull(backListeners, [listener]) };
  });
}

/** Android asks the newest listener first, and closes the app unless one returns true. */
function pressSystemBack(): { isAppOpen: boolean } {
  let isAppOpen = false;
  act(() => {
    isAppOpen = backListeners.some((listener) =>
      listener({ type: 'hardwareBackPress', timeStamp: 0 }),
    );
  });
  return { isAppOpen };
}

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function typeReason(): Promise<void> {
  await tapButton(/^Regular call/);
  await writeReason('Private matter');
}

async function sendWrittenCall(): Promise<void> {
  await typeReason();
  await tapButton('Send the call');
  receiveCall({ text: 'Private matter' });
}

setUpRoomTests();

beforeEach(async () => {
  jest.setSystemTime(new Date(2026, 2, 2, 12));
  setBattery(1);
  stubBackHandler();
  jest.mocked(createRequestGateway).mockReturnValue(gateway.toRequestGateway());
  jest.mocked(sendRequest).mockImplementation(() => gateway.getRoom());
  jest.mocked(updateDocument).mockResolvedValue();
  jest.mocked(reconnectFirestore).mockResolvedValue();
  session = startBedsideSession({ hospitalId: 'hospital-1', deviceId: 'bedside-1' });
  renderWithProviders(<BedsideScreen session={session} />, {
    session: { status: 'signedOut', wasRevoked: false },
  });
  await advanceTime(0);
});
afterEach(() => act(() => session.stopSession()));

describe('after a call', () => {
  beforeEach(sendWrittenCall);

  it('returns to the two buttons, and has stored nothing of it', async () => {
    receiveCall({ status: 'resolved' });
    await advanceTime(IDLE_TIMEOUTS_MS.finishedCall);
    expect(screen.getByRole('button', EMERGENCY_BUTTON)).toBeOnTheScreen();
    expect(await readStorage()).not.toMatch(/Private matter|call-1/);
  });

  it("leaves time to read the nurse's last message", async () => {
    receiveCall({ status: 'resolved', staffMessageCount: 1 });
    await advanceTime(IDLE_TIMEOUTS_MS.finishedCall);
    expect(screen.getByText('Your call is finished')).toBeOnTheScreen();
  });

  it('has the server end its access to the call', async () => {
    receiveCall({ status: 'resolved' });
    await tapButton('Call again');
    expect(jest.mocked(sendRequest).mock.lastCall?.[2]).toEqual({ isIdle: true });
  });
});

it('keeps an open call on screen however long it waits', async () => {
  await sendWrittenCall();
  await advanceTime(2 * IDLE_TIMEOUTS_MS.default);
  expect(screen.getByText('Private matter')).toBeOnTheScreen();
});

it('erases a forgotten text', async () => {
  await typeReason();
  await advanceTime(IDLE_TIMEOUTS_MS.default);
  await tapButton(/^Regular call/);
  await tapButton('Write or say');
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

it('keeps a text that is still being typed', async () => {
  await typeReason();
  await advanceTime(IDLE_TIMEOUTS_MS.default - 1000);
  fireEvent.changeText(screen.getByLabelText('Your message'), 'Private matters');
  await advanceTime(2000);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Private matters');
});

it('erases a text that could not be sent and that nobody confirms', async () => {
  await typeReason();
  gateway.network = 'offline';
  await tapButton('Send the call');
  jest.setSystemTime(Date.now() + STALE_REQUEST_MS);
  await advanceTime(2 * MAX_RETRY_DELAY_MS);
  gateway.network = 'online';
  await advanceTime(IDLE_TIMEOUTS_MS.expiredCall);
  expect(await readStorage()).not.toContain('Private matter');
  expect(gateway.calls).toEqual([]);
});

it('clears a refused staff password, which the patient could reveal', async () => {
  await tapButton('For staff');
  fillFields({ Login: 'maria', Password: 'wrong password' });
  mockResponses({ leaveBedsideMode: 'wrong_details' });
  await pressButton('Leave bedside mode');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

describe("Android's back button", () => {
  it('does not close the app at the two buttons', () => {
    expect(pressSystemBack()).toEqual({ isAppOpen: true });
  });

  it('does not close the app during a call', async () => {
    await sendWrittenCall();
    expect(pressSystemBack()).toEqual({ isAppOpen: true });
  });

  it('returns from the reasons to the two buttons', async () => {
    await tapButton(/^Regular call/);
    pressSystemBack();
    expect(screen.getByText('I need help right now')).toBeOnTheScreen();
  });
});

describe('supervision', () => {
  it('says to call out loud while the call function does not answer', async () => {
    gateway.network = 'offline';
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText(OFFLINE_WARNING)).toBeOnTheScreen();
  });

  it('writes no heartbeat then, so that the board marks the bed', async () => {
    gateway.network = 'offline';
    jest.mocked(updateDocument).mockClear();
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(updateDocument).not.toHaveBeenCalled();
  });

  it('writes no heartbeat once its screen is gone', async () => {
    screen.unmount();
    jest.mocked(updateDocument).mockClear();
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(updateDocument).not.toHaveBeenCalled();
  });

  it('says to call out loud while Firestore does not answer', async () => {
    jest.mocked(updateDocument).mockRejectedValue(new RequestError('unreachable', 'Timeout'));
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText(OFFLINE_WARNING)).toBeOnTheScreen();
  });

  it('asks for a charger and reports the level when the battery is low', async () => {
    setBattery(0.15);
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText(/The battery is low/)).toBeOnTheScreen();
    expect(jest.mocked(updateDocument).mock.lastCall?.[1]).toMatchObject({
      battery: { percent: 15, isCharging: false },
    });
  });

  it('stays online when the battery cannot be read', async () => {
    expectLog(/battery state failed/);
    jest.mocked(getPowerStateAsync).mockRejectedValue(new Error('Blocked'));
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.queryByText(OFFLINE_WARNING)).toBeNull();
  });

  it('hides the buttons while its room is deactivated, and then shows them again', async () => {
    gateway.requestErrors.getRoom = new RequestError('room_not_found', 'Inactive');
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText(STOPPED_WARNING)).toBeOnTheScreen();

    delete gateway.requestErrors.getRoom;
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByRole('button', EMERGENCY_BUTTON)).toBeOnTheScreen();
  });

  it('erases its open call when it is revoked', async () => {
    await sendWrittenCall();
    gateway.requestErrors.getRoom = new RequestError('forbidden', 'Revoked');
    await advanceTime(HEARTBEAT_INTERVAL_MS);
    expect(screen.getByText(STOPPED_WARNING)).toBeOnTheScreen();
    expect(await readStorage()).not.toContain('Private matter');
  });
});

describe('dimming', () => {
  it.each([
    [21, false],
    [22, true],
    [5, true],
    [6, false],
  ])('at %i:00 is %s', async (hour, isDimmed) => {
    jest.setSystemTime(new Date(2026, 2, 3, hour));
    await advanceTime(1000);
    await advanceTime(DIM_TIMEOUT_MS);
    expect(screen.queryByTestId('night-dimmer') !== null).toBe(isDimmed);
  });
});

describe('the tones of a switch call', () => {
  async function listTones(): Promise<string[]> {
    const playSound = jest.spyOn(soundPlayer, 'play');
    act(() => session.room.sendCall(SWITCH_DRAFT));
    playCallProgress(session.room);
    await advanceTime(MAX_RETRY_DELAY_MS);
    gateway.network = 'online';
    await advanceTime(MAX_RETRY_DELAY_MS);
    return playSound.mock.calls.map(([sound]) => sound);
  }

  it('confirm only once the server has the call', async () => {
    gateway.network = 'offline';
    expect(await listTones()).toEqual(['connection_lost', 'notice']);
  });

  it('do not confirm a refused call', async () => {
    gateway.requestErrors.createCall = new RequestError('call_limit_reached', 'Limit');
    expect(await listTones()).toEqual(['connection_lost']);
  });
});
