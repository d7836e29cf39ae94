import { useNavigation, useRoute } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { RootRoutes } from './routes';

export function useAppNavigation() {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}

export function useRouteParams<Name extends keyof RootRoutes>(): RootRoutes[Name] {
  return useRoute().params as RootRoutes[Name];
}

/** Goes back, or to the first screen if this one was opened from a link. */
export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else
      navigation.reset({
        routes: navigation
          .getState()
          .routeNames.slice(0, 1)
          .map((name) => ({ name })),
      });
  };
}
