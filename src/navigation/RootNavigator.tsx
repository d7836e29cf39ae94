import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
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
import type { RootRoutes } from '../hooks/navigation/routes';
import { useSession } from '../hooks/useSession';
import { useSessionStart } from '../hooks/useSessionStart';
import { useLanguage } from '../i18n/useLanguage';
import { SuspendedHospitalScreen } from '../screens/auth/SuspendedHospitalScreen';
import { reportUserInput } from '../services/sharedPost/idleTimeout';
import { useAppTheme, useLayoutSize, useReducedMotion, type AppTheme } from '../theme';
import { MainTabs } from './MainTabs';
import { navigationRef } from '../hooks/navigation/navigationRef';
import { filterByAudience, getAudience, STACK_SCREENS, type Audience } from './screens';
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

interface AudienceNavigatorProps {
  audience: Audience;
  linking: LinkingOptions<RootRoutes>;
}

const AudienceNavigator = memo(function AudienceNavigator({
  audience,
  linking,
}: AudienceNavigatorProps) {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const language = useLanguage();
  const isPhone = useLayoutSize() === 'phone';
  const isMotionReduced = useReducedMotion();
  const isMember = audience !== 'signedOut';

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={createNavigationTheme(theme)}
      direction={isRightToLeft(language) ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <ScreenBannerContext value={BOARD_ALERT_BANNER}>
        <HeaderActionContext value={isMember ? HELP_BUTTON : null}>
          <ScreenBannerContext value={ALERT_BANNER}>
            <Stack.Navigator
              screenOptions={{
                headerShown: false,
                cardStyle: styles.fill,
                ...((isMotionReduced || !isPhone) && { animation: 'none' }),
              }}
              screenLayout={({ children }) => <StackScene>{children}</StackScene>}
            >
              {isMember && <Stack.Screen name="Main" component={MainTabs} />}
              {filterByAudience(STACK_SCREENS, audience).map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </ScreenBannerContext>
          {/* The app's own host is outside this context, and so has no help button. */}
          {isMember && <ConfirmationHost />}
          {isMember && audience !== 'sharedPost' && <AlertHost />}
          {audience === 'sharedPost' && <SharedPostHost />}
        </HeaderActionContext>
        {isMember && <HelpSheetHost />}
      </ScreenBannerContext>
    </NavigationContainer>
  );
});

export function RootNavigator() {
  const { t } = useTranslation();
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
        <AudienceNavigator audience={getAudience(session)} linking={linking} />
      </MemberSessionContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
