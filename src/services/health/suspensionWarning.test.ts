import {
  advanceTime,
  setAppState,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { playSoundOnce } from '../audio/ringer';
import { notifier } from '../notifications/notifier';
import { getMemberSession, setSession } from '../session/sessionStore';
import { startOutageWarning } from './outageWarning';

jest.mock('../audio/ringer');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');
jest.mock('expo-keep-awake');

afterEach(stopAlertDevice);

test('a suspension sounds once on a phone in a pocket, and is named in a notification', async () => {
  await startAlertDevice({ onShift: true });
  const stopWarning = startOutageWarning();
  await setAppState('background');

  const session = getMemberSession();
  setSession({ ...session, hospital: { ...session.hospital, isSuspended: true } });
  await advanceTime(300_000);
  stopWarning();

  expect(jest.mocked(playSoundOnce).mock.calls.flat()).toEqual(['connection_lost']);
  expect(jest.mocked(notifier.showOneShot).mock.lastCall?.[1]).toMatchObject({
    title: 'Calls are switched off',
  });
});
