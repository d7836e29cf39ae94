import { StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import type { NotificationLink } from '../../services/notifications/notificationLink';
import { navigationRef } from './navigationRef';

const CALL_ROUTE_NAMES = { call: 'CallDetail', chat: 'CallChat' } as const;

function isLinkOpen({ screen, id }: NotificationLink): boolean {
  if (!navigationRef.isReady() || (screen !== 'call' && screen !== 'chat')) return false;
  const route = navigationRef.getCurrentRoute();
  return route?.name === CALL_ROUTE_NAMES[screen] && isEqual(route.params, { callId: id });
}

/** Pushes onto the stack, so that the screen beneath keeps its state and its typed text. */
export function openLink(link: NotificationLink): void {
  const { screen, id } = link;
  if (screen === 'call' || screen === 'chat') {
    if (isLinkOpen(link)) return;
    navigationRef.dispatch(StackActions.push(CALL_ROUTE_NAMES[screen], { callId: id }));
  } else {
    navigationRef.navigate('Main', { screen: screen === 'help' ? 'Help' : 'Calls' });
  }
}
