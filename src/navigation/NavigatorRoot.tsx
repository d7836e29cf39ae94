import { ToastHost } from '../components/common/ToastHost';
import { addEnglishCatalog } from '../i18n/englishCatalog';
import { RootNavigator } from './RootNavigator';

// Runs at startup on phones, before any alert, and with the deferred screens on the web.
addEnglishCatalog();

export function NavigatorRoot() {
  return (
    <>
      <RootNavigator />
      <ToastHost />
    </>
  );
}
