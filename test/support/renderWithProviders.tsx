import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from '../../src/components/common/ConfirmationHost';
import { ToastHost } from '../../src/components/common/ToastHost';
import { MemberSessionContext } from '../../src/context/MemberSessionContext';
import { useSession } from '../../src/hooks/useSession';
import { addEnglishCatalog } from '../../src/i18n/englishCatalog';
import { setAppServices } from '../../src/services/appServices';
import { isMemberSession, setSession, type Session } from '../../src/services/session/sessionStore';
import { buildStaffSession } from './sessions';

export const TEST_WEB_ORIGIN = 'https://wardlight.example';

// With real timers, clocks and toasts would update a screen outside `act` whenever a test is slow.
jest.useFakeTimers();

const Stack = createStackNavigator();
const ElementContext = createContext<ReactNode>(null);

addEnglishCatalog();
setAppServices({
  settings: {
    firebase: { apiKey: 'test-key', projectId: 'demo-wardlight', appId: 'test-app' },
    functionsRegion: 'us-central1',
    webOrigin: TEST_WEB_ORIGIN,
    firestoreOrigin: 'https://firestore.example',
  },
});

interface RenderOptions {
  /** A nurse by default. Later changes to `sessionStore` reach the screen. */
  session?: Session;
  /** What `useRouteParams` returns. */
  params?: object;
}

function ScreenUnderTest() {
  return use(ElementContext);
}

/**
 * Renders `element` as the only screen of a stack, in English, with the app's providers.
 * `onNavigate` receives each action that leaves the screen, as `{ type, payload }`.
 */
export function renderWithProviders(
  element: ReactElement,
  { session = buildStaffSession(), params }: RenderOptions = {},
) {
  setSession(session);
  const onNavigate = jest.fn();

  function Providers({ children }: { children: ReactNode }) {
    const currentSession = useSession();
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <MemberSessionContext value={isMemberSession(currentSession) ? currentSession : null}>
            <ElementContext value={children}>
              <NavigationContainer onUnhandledAction={onNavigate}>
                <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
                  <Stack.Screen name="Test" component={ScreenUnderTest} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </ElementContext>
          </MemberSessionContext>
          <ConfirmationHost />
          <ToastHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { ...render(element, { wrapper: Providers }), onNavigate };
}
