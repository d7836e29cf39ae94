import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getInitialURL } from 'expo-linking';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import type { RootRoutes } from '../hooks/navigation/routes';
import { getAppServices } from '../services/appServices';
import { STACK_SCREENS, TAB_SCREENS } from './screens';

function buildPathTable(screens: { name: string; path: string }[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

const LINK_CONFIG: LinkingOptions<RootRoutes>['config'] = {
  // Puts the tabs under a linked screen, so that Android's back button does not leave the app.
  initialRouteName: 'Main',
  screens: { Main: { screens: buildPathTable(TAB_SCREENS) }, ...buildPathTable(STACK_SCREENS) },
};

/**
 * The state belongs to the React root and not to this module, because Android mounts a new root,
 * with a new launch URL, when a link opens the app while its process is still running.
 */
export function useLinkingOptions(isNavigatorMounted: boolean): LinkingOptions<RootRoutes> {
  const isLaunchUrlConsumed = useRef(false);
  const bufferedUrl = useRef<string | null>(null);

  // NavigationContainer listens for links only while it is mounted.
  useEffect(() => {
    if (isNavigatorMounted) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      bufferedUrl.current = url;
    });
    return () => subscription.remove();
  }, [isNavigatorMounted]);

  // NavigationContainer mounts again after each sign-in, and must not open a URL twice.
  const consumeInitialUrl = useCallback(() => {
    const url = bufferedUrl.current ?? (isLaunchUrlConsumed.current ? null : getInitialURL());
    bufferedUrl.current = null;
    isLaunchUrlConsumed.current = true;
    return url;
  }, []);

  return useMemo(
    () => ({
      prefixes: [createURL('/'), getAppServices().settings.webOrigin],
      getInitialURL: consumeInitialUrl,
      config: LINK_CONFIG,
    }),
    [consumeInitialUrl],
  );
}
