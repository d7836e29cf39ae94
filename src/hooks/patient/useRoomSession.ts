import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RoomSession } from '../../services/patient/roomSession';

/** Refreshes the room on mount, and returns the session's state. */
export function useRoomSession(session: RoomSession) {
  useEffect(() => void session.refreshRoom(), [session]);
  return useStore(session.store);
}
