import { getAppServices } from '../appServices';

/** Any HTTP response counts. The request reads no document, so it is not billed. */
export function checkReachability(signal: AbortSignal): Promise<boolean> {
  const { firestoreOrigin } = getAppServices().settings;
  return fetch(`${firestoreOrigin}/`, { mode: 'no-cors', cache: 'no-store', signal }).then(
    () => true,
    () => false,
  );
}
