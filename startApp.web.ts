import { installChunkLoader } from './src/launch/chunkLoader.web';
import { startLinkedRoom } from './src/launch/linkedRoom.web';
import { isMemberLaunch } from './src/launch/roomLink.web';
import { announceStartFailure } from './src/launch/startFailure.web';
import { setAppServices, type AppServices } from './src/services/appServices';
import { preloadFirebase, preloadMemberClient } from './src/services/firebase/preloadFirebase';

async function renderScreens(): Promise<void> {
  const [{ renderApp }, stopLinkedRoom] = await Promise.all([import('./App'), startLinkedRoom()]);
  stopLinkedRoom();
  renderApp();
}

/**
 * Called once by an entry point. React and the screens are a lazy chunk, so that a patient signs in
 * and an emergency is sent while they download.
 */
export function startApp(services: AppServices): void {
  setAppServices(services);
  installChunkLoader();
  if (isMemberLaunch()) preloadMemberClient();
  else preloadFirebase();
  renderScreens().catch(announceStartFailure);
}
