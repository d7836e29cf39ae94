// Import this before the app's modules, so that its mocks apply to them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { customAlphabet } from 'nanoid/non-secure';
import { CODE_ALPHABET, ROOM_CODE_LENGTH } from '../../domain/codes';
import type { Call } from '../../domain/model/call';
import { RoomScreen } from '../../src/screens/patient/RoomScreen';
import { patientOutbox } from '../../src/services/chat/patientOutbox';
import { subscribeToDocument, subscribeToQuery } from '../../src/services/firebase/database';
import { createPatientGateway } from '../../src/services/patient/patientGateway';
import { watchCall } from '../../src/services/patient/watchCall';
import { getRoomKey } from '../../src/services/storage/storageKeys';
import { buildCall } from './documents';
import { FakePatientGateway } from './FakePatientGateway';
import { renderWithProviders } from './renderWithProviders';
import { mockResponses, pressButton } from './screenActions';
import { resetStore } from './stores';

jest.mock('../../src/services/patient/patientGateway');
jest.mock('../../src/services/patient/patientSignIn', () => ({
  ensurePatientSignIn: async () => {},
}));
jest.mock('../../src/services/patient/watchCall', () => ({ watchCall: jest.fn(() => () => {}) }));
jest.mock('../../src/services/firebase/requests');
jest.mock('../../src/services/firebase/database');

const READING_TIME_MS = 600;

/** The server of the current test. */
export let gateway: FakePatientGateway;

/** Gives each test of the calling file a new `gateway`, an empty outbox and no pending timer. */
export function setUpRoomTests(): void {
  beforeEach(() => {
    jest.clearAllMocks();
    jest.mocked(subscribeToQuery).mockReturnValue(() => {});
    jest.mocked(subscribeToDocument).mockReturnValue(() => {});
    mockResponses({});
    resetStore(patientOutbox.store);
    gateway = new FakePatientGateway();
    jest.mocked(createPatientGateway).mockReturnValue(gateway);
  });
  afterEach(() => jest.clearAllTimers());
}

// A room's session lasts as long as the process, so each test gets a room of its own.
export const createRoomCode = customAlphabet(CODE_ALPHABET, ROOM_CODE_LENGTH);

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getCallObserver = () => jest.mocked(watchCall).mock.lastCall?.[1];

/** Presses a button late enough not to count as the second half of a double tap. */
export async function tapButton(name: string | RegExp): Promise<void> {
  await advanceTime(READING_TIME_MS);
  await pressButton(name);
}

export async function openRoom(roomCode = createRoomCode()): Promise<string> {
  renderWithProviders(<RoomScreen />, {
    session: { status: 'signedOut', wasRevoked: false },
    params: { roomCode },
  });
  await advanceTime(0);
  return roomCode;
}

export async function sendWaterCall(): Promise<string> {
  const roomCode = await openRoom();
  await tapButton(/^Regular call/);
  await tapButton('Water');
  return roomCode;
}

export function receiveCall(overrides: Partial<Call>): void {
  const now = new Date();
  const call = buildCall({ createdAt: now, statusChangedAt: now, ...overrides });
  act(() => getCallObserver()?.onCall(call));
}

export async function writeReason(text: string): Promise<void> {
  await tapButton('Write or say');
  fireEvent.changeText(screen.getByLabelText('Your message'), text);
}

/** Opens a new session on what `roomCode` has stored, and stops the earlier session's retries. */
export async function reopenRoom(roomCode: string, elapsedMs = 0): Promise<void> {
  await advanceTime(0);
  screen.unmount();
  const reopenTimeMs = Date.now() + elapsedMs;
  jest.clearAllTimers();
  jest.setSystemTime(reopenTimeMs);
  gateway.network = 'online';
  const copyCode = createRoomCode();
  const storedRoom = await AsyncStorage.getItem(getRoomKey(roomCode));
  await AsyncStorage.setItem(getRoomKey(copyCode), storedRoom ?? '');
  await openRoom(copyCode);
}
