import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { storedLastRoomCode } from '../../services/patient/roomStorage';

export function useLastRoomCode(): string | null {
  const [roomCode, setRoomCode] = useState<string | null>(null);
  useFocusEffect(useCallback(() => void storedLastRoomCode.read().then(setRoomCode), []));
  return roomCode;
}
