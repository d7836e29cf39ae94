import * as Notifications from 'expo-notifications';
import { notifier } from './notifier';
import type { NotificationContent } from './notifier.types';

const LABELS = { accept: 'Accept', decline: 'Can’t go' };
const EMERGENCY: NotificationContent = {
  title: 'Emergency',
  body: '211',
  sound: 'emergency',
  link: { screen: 'call', id: 'call-1' },
};

function buildResponse(actionIdentifier: string, data: unknown) {
  const notification = { request: { content: { data } } };
  return { actionIdentifier, notification } as Notifications.NotificationResponse;
}

function setPermissionStatus(status: object) {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValueOnce(status);
}

beforeEach(() => jest.clearAllMocks());

it('acceptance 7: an emergency is an immediate time-sensitive notification', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'ringing',
    content: {
      title: 'Emergency',
      body: '211',
      data: { screen: 'call', id: 'call-1' },
      sound: 'emergency.wav',
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'ringing',
    },
    trigger: null,
  });
});

it('offers buttons that work without opening the app', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('ringing', [
    { identifier: 'accept', buttonTitle: 'Accept', options: { opensAppToForeground: false } },
    { identifier: 'decline', buttonTitle: 'Can’t go', options: { opensAppToForeground: false } },
  ]);
});

it('reports Accept pressed on the notification', () => {
  const handler = jest.fn();
  notifier.onResponse(handler);
  const { lastCall } = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock;

  lastCall?.[0](buildResponse('accept', EMERGENCY.link));

  expect(handler).toHaveBeenCalledWith({ action: 'accept', link: EMERGENCY.link });
});

it('reports the tap that launched the app', () => {
  const tap = buildResponse('expo.modules.notifications.actions.DEFAULT', EMERGENCY.link);
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);
  const handler = jest.fn();

  notifier.onResponse(handler);

  expect(handler).toHaveBeenCalledWith({ action: 'open', link: EMERGENCY.link });
});

it('opens the home screen for a notification with unknown data', () => {
  const tap = buildResponse('expo.modules.notifications.actions.DEFAULT', { version: 0 });
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);
  const handler = jest.fn();

  notifier.onResponse(handler);

  expect(handler).toHaveBeenCalledWith({ action: 'open', link: { screen: 'home', id: '' } });
});

it('counts notifications without sound as a blocked emergency sound', async () => {
  setPermissionStatus({ granted: true, ios: { allowsSound: false } });

  expect(await notifier.readSettings()).toMatchObject({ blockedSound: 'emergency' });
});

it.each([
  [true, 'prompt'],
  [false, 'denied'],
])('reports a missing permission with canAskAgain %s as %s', async (canAskAgain, permission) => {
  setPermissionStatus({ granted: false, canAskAgain });

  expect(await notifier.readSettings()).toMatchObject({ permission });
});
