import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/common/ToastHost';
import { initializeI18n } from '../i18n/language';
import { RootNavigator } from './RootNavigator';

// Runs at startup on phones, and with the deferred screens on the web.
initializeI18n();

/** Holds the providers and hosts that a room link does without; App.tsx holds the others. */
export function NavigatorRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <RootNavigator />
      <ToastHost />
    </SafeAreaProvider>
  );
}
