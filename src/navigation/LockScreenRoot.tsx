import { useEffect, useLayoutEffect } from 'react';
import { AppState, BackHandler } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LockScreenAlertView } from '../components/alerts/LockScreenAlertView';
import { LanguageDirection } from '../components/common/LanguageDirection';
import { handleNotificationResponse } from '../services/alerts/alertActions';
import { lockScreenStore, setLockScreenMounted } from '../services/lockScreen/lockScreenStore';

/** Finishes the visible activity. Returning true keeps the back button from the app's navigator. */
function closeActivity(): true {
  BackHandler.exitApp();
  return true;
}

/** The root component of Android's lock screen activity. It has no navigator. */
export function LockScreenRoot() {
  const alert = useStore(lockScreenStore, (state) => state.alert);
  const isRinging = alert !== null;

  useLayoutEffect(() => {
    setLockScreenMounted(true);
    const subscription = BackHandler.addEventListener('hardwareBackPress', closeActivity);
    return () => {
      subscription.remove();
      setLockScreenMounted(false);
    };
  }, []);

  // An activity cannot be finished while the screen is off.
  useEffect(() => {
    if (isRinging) return;
    function closeIfVisible(): void {
      if (AppState.currentState === 'active') closeActivity();
    }
    closeIfVisible();
    const subscription = AppState.addEventListener('change', closeIfVisible);
    return () => subscription.remove();
  }, [isRinging]);

  if (!alert) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LanguageDirection>
        <LockScreenAlertView
          alert={alert}
          onRespond={(action) => handleNotificationResponse({ action, link: alert.content.link })}
          onClose={closeActivity}
        />
      </LanguageDirection>
    </SafeAreaProvider>
  );
}
