import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';

// NetInfo's own reachability test would poll a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device regains a network or moves to another kind. */
export function subscribeToNetworkChanges(listener: () => void): () => void {
  let previousType: NetInfoStateType | null | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const currentType = isConnected ? type : null;
    const hasChanged = previousType !== undefined && previousType !== currentType;
    previousType = currentType;
    if (hasChanged && isConnected) listener();
  });
}
