import { act } from '@testing-library/react-native';
import { customAlphabet } from 'nanoid/non-secure';
import { CODE_ALPHABET, ROOM_CODE_LENGTH } from '../../domain/codes';
import type { Call } from '../../domain/model/call';
import { RoomScreen } from '../../src/screens/patient/RoomScreen';
import { watchCall } from '../../src/services/patient/watchCall';
import { buildCall } from './documents';
import { renderWithProviders } from './renderWithProviders';
import { pressButton } from './screenActions';

const READING_TIME_MS = 600;

// A room's session lasts as long as the process, so each test gets a room of its own.
export const createRoomCode = customAlphabet(CODE_ALPHABET, ROOM_CODE_LENGTH);

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** The test file mocks `watchCall`. */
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
