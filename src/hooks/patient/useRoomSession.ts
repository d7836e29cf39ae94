import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getRoomSession } from '../../services/patient/roomSession';

export function useRoomSession(roomCode: string) {
  const session = getRoomSession(roomCode);
  useEffect(() => void session.refreshRoom(), [session]);
  return { session, state: useStore(session.store) };
}
