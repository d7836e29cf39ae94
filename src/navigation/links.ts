import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { getAppServices } from '../services/appServices';
import { STACK_SCREENS, TAB_SCREENS, type RootRoutes } from './screens';

function buildPathTable(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

let isLaunchUrlConsumed = false;

/** The navigator mounts again after each sign-in, and must not reopen the link that launched the app. */
function consumeLaunchUrl(): Promise<string | null> | null {
  if (isLaunchUrlConsumed) return null;
  isLaunchUrlConsumed = true;
  return getInitialURL();
}

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getAppServices().settings.webOrigin],
    getInitialURL: consumeLaunchUrl,
    config: {
      // Puts the tabs under a linked screen, so that Android's back button does not leave the app.
      initialRouteName: 'Main',
      screens: { Main: { screens: buildPathTable(TAB_SCREENS) }, ...buildPathTable(STACK_SCREENS) },
    },
  };
}
