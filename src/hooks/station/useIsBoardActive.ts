import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { useMemberSession } from '../useSession';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/**
 * A shared post has no other alert, so its board also rings under a call's detail or chat. On a
 * personal device it rings while it is the open tab, but not from a phone in a pocket.
 */
export function useIsBoardActive(): boolean {
  const isSharedPost = useMemberSession().status === 'sharedPost';
  const isFocused = useIsFocused();
  const isPhoneInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => Platform.OS !== 'web' && AppState.currentState === 'background',
  );
  return isSharedPost || (isFocused && !isPhoneInBackground);
}
