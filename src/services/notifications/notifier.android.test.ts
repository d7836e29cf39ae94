import * as Notifications from 'expo-notifications';
import notifyKit, { EventType } from 'react-native-notify-kit';
import { notifier } from './notifier';
import type { NotificationContent } from './notifier.types';

const CHANNEL_NAMES = {
  emergency: 'Emergencies',
  regular_loud: 'Unanswered calls',
  regular: 'Regular calls',
  connection_lost: 'Connection lost',
  notice: 'Messages',
};
const LABELS = { accept: 'Accept', decline: 'Can’t go' };
const EMERGENCY: NotificationContent = {
  title: 'Emergency',
  body: '211',
  sound: 'emergency',
  link: { screen: 'call', id: 'call-1' },
};

function setEmergencyChannel(overrides: Partial<Notifications.NotificationChannel>) {
  const channel = { importance: Notifications.AndroidImportance.HIGH, sound: 'custom' };
  (Notifications.getNotificationChannelAsync as jest.Mock).mockImplementation(async (id) =>
    id === 'emergency_v1' ? { ...channel, ...overrides } : channel,
  );
}

beforeEach(async () => {
  await notifier.clearRinging();
  jest.clearAllMocks();
  jest.mocked(notifyKit.getInitialNotification).mockResolvedValue(null);
});

it.each(['emergency', 'regular_loud', 'regular'] as const)(
  'acceptance 7: the %s channel plays its sound on the alarm stream',
  async (sound) => {
    await notifier.configure(CHANNEL_NAMES);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(`${sound}_v1`, {
      name: CHANNEL_NAMES[sound],
      importance: Notifications.AndroidImportance.HIGH,
      sound: `${sound}.wav`,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, 400, 200, 400, 200, 400],
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    });
  },
);

it('acceptance 7: an emergency is a looping alarm that shows on the lock screen', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);

  expect(notifyKit.displayNotification).toHaveBeenCalledWith({
    id: 'ringing',
    title: 'Emergency',
    body: '211',
    data: { screen: 'call', id: 'call-1' },
    android: {
      channelId: 'emergency_v1',
      category: 'alarm',
      importance: 4,
      visibility: 1,
      lightUpScreen: true,
      loopSound: true,
      ongoing: true,
      autoCancel: false,
      showTimestamp: true,
      smallIcon: 'notification_icon',
      pressAction: { id: 'open', launchActivity: 'default' },
      actions: [
        { title: 'Accept', pressAction: { id: 'accept' } },
        { title: 'Can’t go', pressAction: { id: 'decline' } },
      ],
    },
  });
});

it('ends the previous loop when the sound changes', async () => {
  await notifier.showRinging({ ...EMERGENCY, sound: 'regular' }, LABELS);

  await notifier.showRinging(EMERGENCY, LABELS);

  expect(notifyKit.cancelNotification).toHaveBeenCalledTimes(1);
});

it('reports Accept pressed while the app is in the background', async () => {
  const handler = jest.fn();
  notifier.onResponse(handler);
  const handleEvent = jest.mocked(notifyKit.onBackgroundEvent).mock.lastCall?.[0];

  await handleEvent?.({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'accept' }, notification: { data: EMERGENCY.link } },
  });

  expect(handler).toHaveBeenCalledWith({ action: 'accept', link: EMERGENCY.link });
});

it('reports the tap that launched the app', async () => {
  jest.mocked(notifyKit.getInitialNotification).mockResolvedValue({
    pressAction: { id: 'open' },
    notification: { data: EMERGENCY.link },
  });

  const response = await new Promise((resolve) => {
    notifier.onResponse(async (launchResponse) => resolve(launchResponse));
  });

  expect(response).toEqual({ action: 'open', link: EMERGENCY.link });
});

it.each([
  ['turned off', { importance: Notifications.AndroidImportance.NONE }],
  ['set to silent', { importance: Notifications.AndroidImportance.LOW }],
  ['left without a sound', { sound: null }],
])('an emergency channel that was %s counts as blocked', async (_, overrides) => {
  setEmergencyChannel(overrides);

  expect(await notifier.readSettings()).toMatchObject({
    permission: 'granted',
    blockedSound: 'emergency',
  });
});

it('reports no blocked sound while every channel is audible', async () => {
  setEmergencyChannel({});

  expect(await notifier.readSettings()).toMatchObject({ blockedSound: null });
});

it('opens the settings of the blocked channel', async () => {
  await notifier.openSettings?.('emergency');

  expect(notifyKit.openNotificationSettings).toHaveBeenCalledWith('emergency_v1');
});

it('schedules the disconnection warning with the system', async () => {
  await notifier.scheduleDisconnected({ ...EMERGENCY, sound: 'connection_lost' }, 90);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'disconnected',
      trigger: { type: 'timeInterval', seconds: 90, channelId: 'connection_lost_v1' },
    }),
  );
});
