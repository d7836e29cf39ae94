import { notifier } from './notifier';
import type { NotificationContent } from './notifier.types';

const LABELS = { accept: 'Accept', decline: 'Can’t go' };
const EMERGENCY: NotificationContent = {
  title: 'Emergency',
  body: '211',
  sound: 'emergency',
  link: { screen: 'call', id: 'call-1' },
};

const openNotifications = new Set<FakeNotification>();

class FakeNotification extends EventTarget {
  static permission = 'granted';

  constructor(
    readonly title: string,
    readonly options: NotificationOptions,
  ) {
    super();
    openNotifications.add(this);
  }

  close() {
    openNotifications.delete(this);
  }
}

beforeEach(() => {
  Object.assign(window, {
    Notification: FakeNotification,
    isSecureContext: true,
    focus: jest.fn(),
  });
  jest.spyOn(document, 'hasFocus').mockReturnValue(false);
});

afterEach(() => notifier.clearAll());

it('keeps one notification open for what rings', async () => {
  await notifier.showRinging({ ...EMERGENCY, body: '204' }, LABELS);

  await notifier.showRinging(EMERGENCY, LABELS);

  expect([...openNotifications].map(({ title, options }) => ({ title, ...options }))).toEqual([
    { title: 'Emergency', body: '211', silent: true, requireInteraction: true },
  ]);
});

it('shows no notification while the page has focus', async () => {
  jest.mocked(document.hasFocus).mockReturnValue(true);

  await notifier.showRinging(EMERGENCY, LABELS);

  expect(openNotifications.size).toBe(0);
});

it('opens the call when its notification is clicked', async () => {
  const handler = jest.fn();
  notifier.onResponse(handler);
  await notifier.showRinging(EMERGENCY, LABELS);

  openNotifications.forEach((notification) => notification.dispatchEvent(new Event('click')));

  expect(handler).toHaveBeenCalledWith({ action: 'open', link: EMERGENCY.link });
});

it('reports notifications as unsupported on an insecure origin', async () => {
  Object.assign(window, { isSecureContext: false });

  expect(await notifier.readSettings()).toMatchObject({ permission: 'unsupported' });
});

it.each([
  [
    'an Android phone',
    'Mozilla/5.0 (Linux; Android 10; K) Chrome/140.0.0.0 Mobile',
    5,
    'unsupported',
  ],
  ['an Android tablet', 'Mozilla/5.0 (X11; Linux x86_64) Chrome/140.0.0.0', 5, 'unsupported'],
  [
    'a Windows touch screen',
    'Mozilla/5.0 (Windows NT 10.0; Win64) Chrome/140.0.0.0',
    10,
    'granted',
  ],
])('reports the granted permission of %s', async (_, userAgent, maxTouchPoints, permission) => {
  jest.spyOn(navigator, 'userAgent', 'get').mockReturnValue(userAgent);
  Object.assign(navigator, { maxTouchPoints });

  expect(await notifier.readSettings()).toMatchObject({ permission });
});
