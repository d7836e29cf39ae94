import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { backgroundSession } from './backgroundSession';

const TEXT = { title: 'Wardlight', body: 'Listening for calls' };

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('acceptance 7: a special-use foreground service keeps the app listening', async () => {
  await backgroundSession.start(TEXT);

  expect(BackgroundService.start).toHaveBeenCalledWith(expect.any(Function), {
    taskName: 'WardlightAlerts',
    taskTitle: 'Wardlight',
    taskDesc: 'Listening for calls',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: ['specialUse'],
  });
});

it('does not start the service from the background', async () => {
  AppState.currentState = 'background';

  await backgroundSession.start(TEXT);

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

it('updates the text of a running service without restarting it', async () => {
  jest.mocked(BackgroundService.isRunning).mockReturnValueOnce(true);

  await backgroundSession.start(TEXT);

  expect(BackgroundService.start).not.toHaveBeenCalled();
  expect(BackgroundService.updateNotification).toHaveBeenCalledWith({
    taskTitle: 'Wardlight',
    taskDesc: 'Listening for calls',
  });
});
