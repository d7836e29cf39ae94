import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/common/AppErrorBoundary';
import { ConfirmationHost } from './src/components/common/ConfirmationHost';
import { LanguageDirection } from './src/components/common/LanguageDirection';
import { applyDeviceLanguage } from './src/i18n/deviceLanguage';
import { RootScreen } from './src/navigation/RootScreen';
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

/** The first render waits for none of the asynchronous steps. */
export function renderApp(): void {
  prepareDocument();
  void applyDeviceLanguage();
  void restoreThemePreference();
  void watchReducedMotion();
  registerRootComponent(App);
}
