import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { getAppServices } from '../services/appServices';
import { STACK_SCREENS, TAB_SCREENS, type RootRoutes } from './screens';

function buildPathTable(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export function createLinkingOptions(): LinkingOptions<RootRoutes> {
  return {
    prefixes: [createURL('/'), getAppServices().settings.webOrigin],
    config: {
      // Puts the tabs under a linked screen, so that Android's back button does not leave the app.
      initialRouteName: 'Main',
      screens: { Main: { screens: buildPathTable(TAB_SCREENS) }, ...buildPathTable(STACK_SCREENS) },
    },
  };
}
