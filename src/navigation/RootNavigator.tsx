import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { isRightToLeft } from '../../domain/languages';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { AlertHost } from '../components/alerts/AlertHost';
import { Button } from '../components/common/Button';
import { ConfirmationHost } from '../components/common/ConfirmationHost';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { HelpButton } from '../components/help/HelpButton';
import { HelpSheetHost } from '../components/help/HelpSheetHost';
import { BoardAlertBanner } from '../components/station/BoardAlertBanner';
import { SharedPostHost } from '../components/station/SharedPostHost';
import { HeaderActionContext } from '../context/HeaderActionContext';
import { MemberSessionContext } from '../context/MemberSessionContext';
import { ScreenBannerContext } from '../context/ScreenBannerContext';
import { useSession } from '../hooks/useSession';
import { useSessionStart } from '../hooks/useSessionStart';
import { useLanguage } from '../i18n/useLanguage';
import { SuspendedHospitalScreen } from '../screens/auth/SuspendedHospitalScreen';
import { reportUserInput } from '../services/sharedPost/idleTimeout';
import { useAppTheme, useLayoutSize, useReducedMotion, type AppTheme } from '../theme';
import { MainTabs } from './MainTabs';
import { navigationRef } from '../hooks/navigation/navigationRef';
import { filterBySession, STACK_SCREENS } from './screens';
import { StackScene } from './StackScene';
import { useLinkingOptions } from './useLinkingOptions';

const Stack = createStackNavigator();
const BOARD_ALERT_BANNER = <BoardAlertBanner />;
const ALERT_BANNER = (
  <>
    <AlertBanner />
    {BOARD_ALERT_BANNER}
  </>
);
const HELP_BUTTON = <HelpButton />;

function createNavigationTheme({ isDark, colors }: AppTheme): Theme {
  const { background, card, text, border } = colors;
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.primary.text, background, card, text, border },
  };
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const language = useLanguage();
  const isPhone = useLayoutSize() === 'phone';
  const isMotionReduced = useReducedMotion();
  const { retry, signOut } = useSessionStart();
  const session = useSession();
  const linking = useLinkingOptions(
    session.status !== 'loading' && session.status !== 'unavailable',
  );

  if (session.status === 'loading') {
    return (
      <ScreenLayout>
        <LoadingState />
      </ScreenLayout>
    );
  }
  if (session.status === 'unavailable') {
    return (
      <ScreenLayout
        maxWidth="narrow"
        footer={<Button variant="outline" label={t('common.signOut')} onPress={signOut} />}
      >
        <ErrorState onRetry={retry} />
      </ScreenLayout>
    );
  }

  const memberSession = session.status === 'signedOut' ? null : session;
  if (memberSession?.hospital.isSuspended)
    return <SuspendedHospitalScreen session={memberSession} />;
  return (
    <GestureHandlerRootView style={styles.fill} onTouchStart={reportUserInput}>
      <MemberSessionContext value={memberSession}>
        <NavigationContainer
          ref={navigationRef}
          linking={linking}
          theme={createNavigationTheme(theme)}
          direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
          documentTitle={{ formatter: () => t('common.appName') }}
        >
          <ScreenBannerContext value={BOARD_ALERT_BANNER}>
            <HeaderActionContext value={memberSession && HELP_BUTTON}>
              <ScreenBannerContext value={ALERT_BANNER}>
                <Stack.Navigator
                  screenOptions={{
                    headerShown: false,
                    cardStyle: styles.fill,
                    ...((isMotionReduced || !isPhone) && { animation: 'none' }),
                  }}
                  screenLayout={({ children }) => <StackScene>{children}</StackScene>}
                >
                  {memberSession && <Stack.Screen name="Main" component={MainTabs} />}
                  {filterBySession(STACK_SCREENS, session).map(({ name, component }) => (
                    <Stack.Screen key={name} name={name} component={component} />
                  ))}
                </Stack.Navigator>
              </ScreenBannerContext>
              {/* The app's own host is outside this context, and so has no help button. */}
              {memberSession && <ConfirmationHost />}
              {session.status === 'staff' && <AlertHost />}
              {session.status === 'sharedPost' && <SharedPostHost />}
            </HeaderActionContext>
            {memberSession && <HelpSheetHost />}
          </ScreenBannerContext>
        </NavigationContainer>
      </MemberSessionContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
