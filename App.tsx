import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/common/AppErrorBoundary';
import { ConfirmationHost } from './src/components/common/ConfirmationHost';
import { LanguageDirection } from './src/components/common/LanguageDirection';
import { applyDeviceLanguage } from './src/i18n/deviceLanguage';
import { RootScreen } from './src/navigation/RootScreen';
import { registerHeadlessLaunch } from './src/services/alerts/headlessLaunch';
import { setAppServices, type AppServices } from './src/services/appServices';
import { prepareDocument } from './src/theme/prepareDocument';
import { watchReducedMotion } from './src/theme/useReducedMotion';
import { useSystemAppearance } from './src/theme/useSystemAppearance';
import { restoreThemePreference } from './src/theme/useThemePreference';

function App() {
  useSystemAppearance();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageDirection>
        <AppErrorBoundary>
          <RootScreen />
        </AppErrorBoundary>
        <ConfirmationHost />
      </LanguageDirection>
    </SafeAreaProvider>
  );
}

/** Called once by an entry point. The first render waits for none of the asynchronous steps. */
export function startApp(services: AppServices): void {
  setAppServices(services);
  registerHeadlessLaunch();
  prepareDocument();
  void applyDeviceLanguage();
  void restoreThemePreference();
  void watchReducedMotion();
  registerRootComponent(App);
}
