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

/** What a locked iPhone in a Focus shows at once, by the documented rules of its notifications. */
function listLockScreenNotifications() {
  const categories = new Map(
    jest
      .mocked(Notifications.setNotificationCategoryAsync)
      .mock.calls.map(([id, actions]) => [id, actions]),
  );
  const requests = jest
    .mocked(Notifications.scheduleNotificationAsync)
    .mock.calls.map(([request]) => request);
  const latestRequests = new Map(
    requests.map((request) => [request.identifier ?? request, request]),
  );
  return [...latestRequests.values()]
    .filter(
      ({ trigger, content }) => trigger === null && content.interruptionLevel === 'timeSensitive',
    )
    .map(({ content }) => ({
      ...content,
      buttons: categories.get(content.categoryIdentifier ?? ''),
    }));
}

it('acceptance 7: an emergency shows and sounds on a locked phone in a Focus', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);

  expect(listLockScreenNotifications()).toMatchObject([
    { title: 'Emergency', body: '211', sound: 'emergency.wav' },
  ]);
});

it('a later alert replaces the notification', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);
  await notifier.showRinging({ ...EMERGENCY, body: '305' }, LABELS);

  expect(listLockScreenNotifications()).toMatchObject([{ body: '305' }]);
});

it.each([
  ['Accept', 'accept'],
  ['Can’t go', 'decline'],
])('%s reaches the running app', async (title, action) => {
  const handler = jest.fn();
  notifier.onResponse(handler);
  await notifier.showRinging(EMERGENCY, LABELS);
  const [notification] = listLockScreenNotifications();
  const button = notification?.buttons?.find(({ buttonTitle }) => buttonTitle === title);

  const { lastCall } = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock;
  lastCall?.[0](buildResponse(button?.identifier ?? '', notification?.data));

  expect(handler).toHaveBeenCalledWith({ action, link: EMERGENCY.link });
});

it('Accept opens the app, since a terminated app runs no JavaScript without a scene', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);

  expect(listLockScreenNotifications()[0]?.buttons).toMatchObject([
    { buttonTitle: 'Accept', options: { opensAppToForeground: true } },
    { buttonTitle: 'Can’t go', options: { opensAppToForeground: false } },
  ]);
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
