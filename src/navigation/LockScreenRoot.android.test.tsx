import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Text } from 'react-native';
import { AppModal } from '../components/common/AppModal';
import { addEnglishCatalog } from '../i18n/englishCatalog';
import { handleNotificationResponse } from '../services/alerts/alertActions';
import { scheduleUncover } from '../services/lockScreen/lockScreenStore';
import { notifier } from '../services/notifications/notifier';
import type { NotificationContent } from '../services/notifications/notifier.types';
import { LockScreenRoot } from './LockScreenRoot';

jest.mock('../services/alerts/alertActions', () => ({ handleNotificationResponse: jest.fn() }));

const EMERGENCY: NotificationContent = {
  title: 'Emergency',
  body: '211',
  sound: 'emergency',
  link: { screen: 'call', id: 'call-1' },
};

let isActivityOpen: boolean;

/** Both roots, as they share one runtime. The app has a sheet open. */
function Roots({ hasLockScreen }: { hasLockScreen: boolean }) {
  return (
    <>
      <AppModal>
        <Text>The patient’s words</Text>
      </AppModal>
      {hasLockScreen && <LockScreenRoot />}
    </>
  );
}

/** An alert reaches a locked phone, and Android opens the lock screen's activity. */
beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(handleNotificationResponse).mockClear();
  addEnglishCatalog();
  isActivityOpen = true;
  jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => (isActivityOpen = false));
  AppState.currentState = 'background';
  await notifier.showRinging(EMERGENCY, { accept: 'Accept', decline: 'Can’t go' });
  AppState.currentState = 'active';
  scheduleUncover();
  render(<Roots hasLockScreen />);
});

afterEach(() => act(notifier.clearAll));

it('shows the room and the type, and none of the app’s sheets', async () => {
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(screen.getByText('Emergency')).toBeOnTheScreen();
  expect(screen.getByText('211')).toBeOnTheScreen();
  expect(screen.queryByText('The patient’s words')).toBeNull();
});

it('shows the app’s sheets again after the phone is unlocked', async () => {
  screen.rerender(<Roots hasLockScreen={false} />);

  await act(() => jest.advanceTimersByTimeAsync(1_000));

  expect(screen.getByText('The patient’s words')).toBeOnTheScreen();
});

it('accepts on a long press, and not on a tap in a pocket', async () => {
  const button = screen.getByRole('button', { name: 'Accept' });

  fireEvent.press(button);
  await act(async () => fireEvent(button, 'longPress'));

  expect(jest.mocked(handleNotificationResponse).mock.calls).toEqual([
    [{ action: 'accept', link: EMERGENCY.link }],
  ]);
});

it('shows a failure to accept', async () => {
  await act(() =>
    notifier.showOneShot('accept_failed', {
      ...EMERGENCY,
      title: 'No connection',
      sound: 'notice',
    }),
  );

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

it('closes when the alert ends', async () => {
  expect(isActivityOpen).toBe(true);

  await act(notifier.clearRinging);

  expect(isActivityOpen).toBe(false);
});
