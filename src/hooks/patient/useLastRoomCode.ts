import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readLastRoomCode } from '../../services/patient/roomStorage';

export function useLastRoomCode(): string | null {
  const [roomCode, setRoomCode] = useState<string | null>(null);
  useFocusEffect(useCallback(() => void readLastRoomCode().then(setRoomCode), []));
  return roomCode;
}
