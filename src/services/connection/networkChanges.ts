import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability test would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device regains a network or moves to another kind. */
export function subscribeToNetworkChanges(listener: () => void): () => void {
  let previousType: string | null | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const currentType: string | null = isConnected ? type : null;
    const hasChanged = previousType !== undefined && previousType !== currentType;
    previousType = currentType;
    if (hasChanged && isConnected) listener();
  });
}
