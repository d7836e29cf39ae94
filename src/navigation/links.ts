import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { getAppServices } from '../services/appServices';
import { STACK_SCREENS, TAB_SCREENS, type RootRoutes } from './screens';

function buildPathTable(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/**
 * Create the options once for each React root. Android mounts a new root, with a new launch URL,
 * when a link opens the app while its process is still running.
 */
export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  let isLaunchUrlConsumed = false;

  // NavigationContainer mounts again after each sign-in, and must not reopen the launch URL.
  function consumeLaunchUrl(): Promise<string | null> | null {
    if (isLaunchUrlConsumed) return null;
    isLaunchUrlConsumed = true;
    return getInitialURL();
  }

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
