import { renderApp } from './App';
import { registerHeadlessLaunch } from './src/services/alerts/headlessLaunch';
import { setAppServices, type AppServices } from './src/services/appServices';

/** Called once by an entry point. */
export function startApp(services: AppServices): void {
  setAppServices(services);
  registerHeadlessLaunch();
  renderApp();
}
