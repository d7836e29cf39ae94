import { useEffect } from 'react';
import { useStore } from 'zustand';
import { ToastHost } from '../components/common/ToastHost';
import { addEnglishCatalog } from '../i18n/englishCatalog';
import { BedsideScreen } from '../screens/bedside/BedsideScreen';
import { bedsideModeStore, restoreBedsideMode } from '../services/bedside/bedsideMode';
import { RootNavigator } from './RootNavigator';

// Runs at startup on phones, before any alert, and with the deferred screens on the web.
addEnglishCatalog();

export function NavigatorRoot() {
  useEffect(() => void restoreBedsideMode(), []);
  const { isRestored, session: bedsideSession } = useStore(bedsideModeStore);
  if (!isRestored) return null;
  return (
    <>
      {bedsideSession ? <BedsideScreen session={bedsideSession} /> : <RootNavigator />}
      <ToastHost />
    </>
  );
}
