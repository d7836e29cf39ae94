import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRoomKey } from '../storage/storageKeys';
import type { StoredRoomState } from './roomState';

const LAST_ROOM_KEY = 'wardlight.lastRoomCode';

/** Storage can be full or blocked, as in a private tab. Calls are then sent from memory. */
function logFailure(error: unknown): null {
  console.warn('AsyncStorage failed for the patient’s room', error);
  return null;
}

// Checked by hand, because zod would double the patient's first download.
function isStoredRoomState(value: unknown): value is StoredRoomState {
  const { room, requests, activeCall } = (value ?? {}) as Partial<StoredRoomState>;
  return (
    (room === null || typeof room?.roomLabel === 'string') &&
    (activeCall === null || typeof activeCall?.callId === 'string') &&
    Array.isArray(requests) &&
    requests.every((request) =>
      request.kind === 'cancel'
        ? typeof request.call.callId === 'string'
        : typeof request.idempotencyKey === 'string',
    )
  );
}

/** Resolves to null for absent or unreadable data. */
export function readRoomState(roomCode: string): Promise<StoredRoomState | null> {
  return AsyncStorage.getItem(getRoomKey(roomCode))
    .then((json) => {
      const value: unknown = json === null ? null : JSON.parse(json);
      return isStoredRoomState(value) ? value : null;
    })
    .catch(logFailure);
}

export function writeRoomState(roomCode: string, state: StoredRoomState): void {
  const { room, requests, activeCall } = state;
  const json = JSON.stringify({ room, requests, activeCall });
  void AsyncStorage.setItem(getRoomKey(roomCode), json).catch(logFailure);
}

export function readLastRoomCode(): Promise<string | null> {
  return AsyncStorage.getItem(LAST_ROOM_KEY).catch(logFailure);
}

export function writeLastRoomCode(roomCode: string): void {
  void AsyncStorage.setItem(LAST_ROOM_KEY, roomCode).catch(logFailure);
}
