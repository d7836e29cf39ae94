import { ToastHost } from '../components/common/ToastHost';
import { initializeI18n } from '../i18n/language';
import { RootNavigator } from './RootNavigator';

// Runs at startup on phones, and with the deferred screens on the web.
initializeI18n();

/** The toast host is here and not in App.tsx, because the patient's first download omits it. */
export function NavigatorRoot() {
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
