import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { NotificationLink } from '../../services/notifications/notificationLink';
import { navigationRef } from './navigationRef';

const ROUTE_NAMES = { call: 'CallDetail', chat: 'CallChat', help: 'HelpRequest' } as const;

/** Pushes onto the stack, so that the screen beneath keeps its state and its typed text. */
export function openLink({ screen, id }: NotificationLink): void {
  if (screen === 'home') return navigationRef.navigate('Main', { screen: 'Calls' });
  const name = ROUTE_NAMES[screen];
  const params = screen === 'help' ? { helpRequestId: id } : { callId: id };
  const currentRoute = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  if (currentRoute?.name === name && isEqual(currentRoute.params, params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}
