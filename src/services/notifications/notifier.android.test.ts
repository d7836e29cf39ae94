import fc from 'fast-check';
import { EventType } from 'react-native-notify-kit';
import { AndroidPhone } from '../../../test/support/android/AndroidPhone';
import {
  loadNativeLibraries,
  notifyKitNotifications,
} from '../../../test/support/android/nativeLibraries';
import type { NotificationContent, Notifier } from './notifier.types';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'org.example.ward' } } }));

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
const REGULAR: NotificationContent = { ...EMERGENCY, title: 'Regular call', sound: 'regular' };
const MESSAGE: NotificationContent = { ...EMERGENCY, title: 'New message', sound: 'notice' };
const WARNING: NotificationContent = { ...EMERGENCY, title: 'Warning', sound: 'connection_lost' };

let phone: AndroidPhone;
let notifier: Notifier;

/** A muted, locked phone whose foreground service runs. */
async function startPhone(): Promise<void> {
  jest.clearAllTimers();
  phone = new AndroidPhone(() => loadNativeLibraries(phone));
  await phone.setAppState('active');
  ({ notifier } = jest.requireActual('./notifier'));
  const { backgroundSession } = jest.requireActual('../background/backgroundSession');
  await notifier.configure(CHANNEL_NAMES);
  await backgroundSession.start({ title: 'Wardlight', body: 'Listening for calls' });
  await phone.setAppState('background');
}

async function getSoundAfter(milliseconds: number) {
  await phone.advanceTime(milliseconds);
  return phone.notifications.getAudibleSound();
}

beforeAll(() => jest.useFakeTimers());
beforeEach(startPhone);

describe('an alert on a muted, locked phone', () => {
  it.each(['emergency', 'regular_loud', 'regular'] as const)(
    'acceptance 7: plays %s at once and a minute later',
    async (sound) => {
      await notifier.showRinging({ ...EMERGENCY, sound }, LABELS);

      expect(await getSoundAfter(0)).toBe(sound);
      expect(await getSoundAfter(60_000)).toBe(sound);
    },
  );

  it('sounds on when two alerts arrive together', async () => {
    await notifier.showRinging(EMERGENCY, LABELS);
    await notifier.showRinging({ ...EMERGENCY, body: '211\n1 more alert waiting' }, LABELS);

    expect(await getSoundAfter(0)).toBe('emergency');
    expect(await getSoundAfter(1_500)).toBe('emergency');
    expect(phone.notifications.posts.get('ringing')?.body).toBe('211\n1 more alert waiting');
  });

  it('changes to the emergency sound within 1.5 s of "I feel worse"', async () => {
    await notifier.showRinging(REGULAR, LABELS);
    await phone.advanceTime(300);

    await notifier.showRinging(EMERGENCY, LABELS);

    expect(await getSoundAfter(1_500)).toBe('emergency');
  });

  it('sounds again within 4 s of another app’s notification', async () => {
    await notifier.showRinging(EMERGENCY, LABELS);

    phone.notifications.interruptPlayback();

    expect(await getSoundAfter(4_000)).toBe('emergency');
  });

  it('sounds within 4 s of the end of a phone call', async () => {
    phone.notifications.setInPhoneCall(true);
    await notifier.showRinging(EMERGENCY, LABELS);
    await phone.advanceTime(30_000);

    phone.notifications.setInPhoneCall(false);

    expect(await getSoundAfter(4_000)).toBe('emergency');
  });

  it('sounds on while a message is shown', async () => {
    phone.notifications.isMuted = false;
    await notifier.showRinging(EMERGENCY, LABELS);
    await phone.advanceTime(13_500);

    await notifier.showOneShot('message', WARNING);

    expect(await getSoundAfter(0)).toBe('emergency');
    expect(phone.notifications.posts.has('message')).toBe(true);
  });

  it('sounds on after the phone’s clock is set back', async () => {
    await notifier.showRinging(EMERGENCY, LABELS);
    jest.setSystemTime(Date.now() - 3_600_000);
    phone.notifications.interruptPlayback();

    await phone.advanceTime(4_000);

    expect(await getSoundAfter(0)).toBe('emergency');
  });

  it('ends at once when it is answered, also with an update waiting', async () => {
    await notifier.showRinging(REGULAR, LABELS);
    await notifier.showRinging(EMERGENCY, LABELS);

    await notifier.clearRinging();

    expect(await getSoundAfter(0)).toBeNull();
    expect(await getSoundAfter(10_000)).toBeNull();
    expect(phone.notifications.posts.has('ringing')).toBe(false);
  });

  it('acceptance 7: opens the lock screen’s activity', async () => {
    await notifier.showRinging(EMERGENCY, LABELS);

    expect(phone.notifications.fullScreenActivity).toBe('org.example.ward.LockScreenActivity');
  });

  it('lights the screen once', async () => {
    await notifier.showRinging(EMERGENCY, LABELS);
    expect(phone.notifications.isScreenOn).toBe(true);

    phone.notifications.isScreenOn = false;
    await phone.advanceTime(10_000);

    expect(phone.notifications.isScreenOn).toBe(false);
  });

  it('shows a room label as text', async () => {
    await notifier.showRinging({ ...EMERGENCY, body: 'ICU <B> & 2' }, LABELS);

    expect(phone.notifications.posts.get('ringing')?.body).toBe('ICU <B> & 2');
  });
});

it('opens no second activity while the app is on screen', async () => {
  await phone.setAppState('active');

  await notifier.showRinging(EMERGENCY, LABELS);

  expect(phone.notifications.fullScreenActivity).toBeNull();
});

it('a message is silent on a muted phone', async () => {
  await notifier.showOneShot('message', MESSAGE);

  expect(await getSoundAfter(0)).toBeNull();
});

it('a warning that directly follows an alert still sounds', async () => {
  await notifier.showRinging(EMERGENCY, LABELS);
  await notifier.clearAll();

  await notifier.showOneShot('revoked', WARNING);
  await notifier.showOneShot('message', MESSAGE);

  expect(await getSoundAfter(1_500)).toBe('connection_lost');
});

it.each([
  ['Accept', 'accept'],
  ['Can’t go', 'decline'],
])('reports a press of %s', async (title, action) => {
  const handler = jest.fn();
  notifier.onResponse(handler);
  await phone.setAppState('active');
  await notifier.showRinging(EMERGENCY, LABELS);
  const notification = notifyKitNotifications.get('ringing');
  const { pressAction } =
    notification?.android?.actions?.find((button) => button.title === title) ?? {};

  await phone.sendNotificationEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction },
  });

  expect(handler).toHaveBeenCalledWith({ action, link: EMERGENCY.link });
});

it('reports the tap that launched the app', async () => {
  jest.requireMock('react-native-notify-kit').default.getInitialNotification = async () => ({
    pressAction: { id: 'open' },
    notification: { data: EMERGENCY.link },
  });

  const response = await new Promise((resolve) => {
    notifier.onResponse(async (launchResponse) => resolve(launchResponse));
  });

  expect(response).toEqual({ action: 'open', link: EMERGENCY.link });
});

describe('the settings', () => {
  function changeEmergencyChannel(change: object): void {
    Object.assign(phone.notifications.channels.get('emergency_v1') ?? {}, change);
  }

  it('report no blocked sound while every channel is audible', async () => {
    expect(await notifier.readSettings()).toMatchObject({ blockedSound: null });
  });

  it.each([
    ['turned off', { isEnabled: false }],
    ['left without a sound', { sound: null }],
  ])('report an emergency channel that was %s', async (_, change) => {
    changeEmergencyChannel(change);

    expect(await notifier.readSettings()).toMatchObject({ blockedSound: 'emergency' });
  });

  it('report the exemption from Do Not Disturb', async () => {
    changeEmergencyChannel({ bypassDnd: true });

    expect(await notifier.readSettings()).toMatchObject({ isDoNotDisturbBypassed: true });
  });

  it('report a revoked full-screen permission', async () => {
    phone.notifications.isFullScreenAllowed = false;

    expect(await notifier.readSettings()).toMatchObject({ isFullScreenAllowed: false });
  });
});

describe('over any sequence of alerts and interruptions', () => {
  const EVENTS = {
    regularCall: () => notifier.showRinging(REGULAR, LABELS),
    emergency: () => notifier.showRinging({ ...EMERGENCY, body: String(Date.now()) }, LABELS),
    answer: () => notifier.clearRinging(),
    message: () => notifier.showOneShot('message', MESSAGE),
    warning: () => notifier.showOneShot('warning', WARNING),
    otherApp: () => phone.notifications.interruptPlayback(),
    phoneCallStart: () => phone.notifications.setInPhoneCall(true),
    phoneCallEnd: () => phone.notifications.setInPhoneCall(false),
  };
  const SAMPLE_INTERVAL_MS = 100;
  const stepArbitrary = fc.record({
    event: fc.constantFrom(...(Object.keys(EVENTS) as (keyof typeof EVENTS)[])),
    sampleCount: fc.oneof(fc.nat(15), fc.nat(80)),
  });

  // The time of a phone call does not count, since Android then plays no notification.
  it('an unanswered emergency is never silent for over 5 s', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.boolean(),
        fc.array(stepArbitrary, { maxLength: 12 }),
        async (isMuted, steps) => {
          await notifier.clearAll();
          phone.notifications.setInPhoneCall(false);
          await phone.advanceTime(2_000);
          phone.notifications.isMuted = isMuted;
          let isEmergencyOpen = false;
          let isInPhoneCall = false;
          let silenceMs = 0;

          for (const { event, sampleCount } of steps) {
            // An open emergency outranks a regular call.
            await EVENTS[isEmergencyOpen && event === 'regularCall' ? 'emergency' : event]();
            if (event === 'emergency' || event === 'answer')
              isEmergencyOpen = event === 'emergency';
            if (event.startsWith('phoneCall')) isInPhoneCall = event === 'phoneCallStart';

            for (let sample = 0; sample <= sampleCount; sample++) {
              const isAudible = (await getSoundAfter(SAMPLE_INTERVAL_MS)) === 'emergency';
              silenceMs =
                isAudible || isInPhoneCall || !isEmergencyOpen ? 0 : silenceMs + SAMPLE_INTERVAL_MS;
              expect(silenceMs).toBeLessThanOrEqual(5_000);
            }
          }
        },
      ),
    );
  });
});
