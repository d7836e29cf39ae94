import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigation from outside a screen, such as a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
