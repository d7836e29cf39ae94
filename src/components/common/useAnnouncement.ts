import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announceMessage } from '../../services/feedback/announce';

/**
 * Makes a screen reader speak a status when it appears or changes. Spread the result on the view
 * that shows `message`: browsers read that view as a live region, and phones announce `message`.
 */
export function useAnnouncement(message: string, role: 'status' | 'alert' = 'status') {
  useEffect(() => {
    if (Platform.OS !== 'web') announceMessage(message);
  }, [message]);
  return { role };
}
