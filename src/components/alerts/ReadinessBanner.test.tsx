import { act, screen } from '@testing-library/react-native';
import { VolumeManager } from 'react-native-volume-manager';
import type { Staff } from '../../../domain/model/staff';
import {
  getRequestInputs,
  setAppState,
  startAlertDevice,
  stopAlertDevice,
  WORKING_SETTINGS,
} from '../../../test/support/alertDevice';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { setStoreState } from '../../../test/support/stores';
import { useOwnShift } from '../../hooks/useOwnShift';
import { setAudioBlocked } from '../../services/audio/audioStore';
import { prepareSounds } from '../../services/audio/ringer';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { recordConnectionStatus } from '../../services/connection/connectionStore';
import { notifier } from '../../services/notifications/notifier';
import type { NotificationSettings } from '../../services/notifications/notifier.types';
import { ReadinessBanner } from './ReadinessBanner';
import { GoOnShiftButton, ShiftStatusPill } from '../shifts/ShiftStatus';

jest.mock('../../services/audio/ringer');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

function ShiftControls() {
  const shift = useOwnShift();
  return (
    <>
      <ShiftStatusPill shift={shift} />
      <ReadinessBanner />
      <GoOnShiftButton shift={shift} />
    </>
  );
}

async function renderStatus(settings: Partial<NotificationSettings>, staff: Partial<Staff> = {}) {
  const session = await startAlertDevice(staff, settings);
  recordConnectionStatus('connected');
  setAudioBlocked(false);
  setStoreState(openCallsStore, { status: 'live' });
  renderWithProviders(<ShiftControls />, { session });
}

afterEach(() => act(stopAlertDevice));

it('says that alerts work, with no banner, when every check passes', async () => {
  await renderStatus({});

  expect(screen.getByText('On shift · alerts working')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('does not say that alerts work while the calls are not updating', async () => {
  await renderStatus({});

  act(() => setStoreState(openCallsStore, { status: 'error' }));

  expect(screen.getByText('On shift · check alerts')).toBeOnTheScreen();
});

it('stops saying that alerts work when the connection is lost', async () => {
  await renderStatus({});

  act(() => recordConnectionStatus('lost'));

  expect(screen.getByText('On shift · check alerts')).toBeOnTheScreen();
});

it('names a blocked emergency channel and opens its setting', async () => {
  const openSettings = jest.fn();
  notifier.openSettings = openSettings;
  await renderStatus({ blockedSound: 'emergency' });
  expect(screen.getByText('“Emergency” alerts are blocked or silent')).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledWith('emergency');
});

it('keeps the banner until permission is granted in the system settings', async () => {
  await renderStatus({ permission: 'denied' });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  jest.mocked(notifier.readSettings).mockResolvedValue(WORKING_SETTINGS);
  await act(() => setAppState('active'));

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('retries playback from the blocked-sound banner', async () => {
  await renderStatus({});
  act(() => setAudioBlocked(true));
  jest.mocked(prepareSounds).mockClear();

  await pressButton('Sound is off, tap to turn on');

  expect(prepareSounds).toHaveBeenCalledTimes(1);
});

it('warns of a low volume until its button turns it up', async () => {
  let volume = 0.1;
  jest.mocked(VolumeManager.getVolume).mockImplementation(async () => ({ volume }));
  jest.mocked(VolumeManager.setVolume).mockImplementation(async (value) => void (volume = value));
  await renderStatus({});
  expect(screen.getByText('The volume is too low')).toBeOnTheScreen();
  expect(screen.getByText('On shift · check alerts')).toBeOnTheScreen();

  await pressButton('Turn it up');

  expect(screen.getByText('On shift · alerts working')).toBeOnTheScreen();
});

it('says that alerts work without the optional permissions', async () => {
  await renderStatus({ isFullScreenAllowed: false, isDoNotDisturbBypassed: false });

  expect(screen.getByText('On shift · alerts working')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

it('refuses to go on shift while permission is denied', async () => {
  await renderStatus({ permission: 'denied' }, { onShift: false });

  await pressButton('Go on shift');

  expect(screen.getByText('Allow notifications before you go on shift.')).toBeOnTheScreen();
  expect(getRequestInputs('setShift')).toEqual([]);
});

it('asks for permission, reports it and goes on shift in one tap', async () => {
  await renderStatus({ permission: 'prompt' }, { onShift: false });
  jest.mocked(notifier.requestPermission).mockImplementation(async () => {
    jest.mocked(notifier.readSettings).mockResolvedValue(WORKING_SETTINGS);
  });

  await pressButton('Go on shift');

  expect(getRequestInputs('registerDevice').at(-1)).toMatchObject({ notificationsGranted: true });
  expect(getRequestInputs('setShift')).toEqual([{ onShift: true }]);
});
