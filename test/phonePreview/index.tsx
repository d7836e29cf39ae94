// The entry point of a page that shows one phone-only view, named by the URL's path.
// The app's own web build never renders these views, so screenshots cannot reach them there.

import { registerRootComponent } from 'expo';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageDirection } from '../../src/components/common/LanguageDirection';
import { applyDeviceLanguage } from '../../src/i18n/deviceLanguage';
import { addEnglishCatalog } from '../../src/i18n/englishCatalog';
import { prepareDocument } from '../../src/theme/prepareDocument';
import { useSystemAppearance } from '../../src/theme/useSystemAppearance';
import { PREVIEWS, type PreviewName } from './previews';

function PhonePreview() {
  useSystemAppearance();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <LanguageDirection>{PREVIEWS[location.pathname.slice(1) as PreviewName]}</LanguageDirection>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

addEnglishCatalog();
prepareDocument();
void applyDeviceLanguage().then(() => registerRootComponent(PhonePreview));
