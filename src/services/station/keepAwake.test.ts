import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { keepScreenAwake } from './keepAwake';

jest.mock('expo-keep-awake');

beforeEach(() => jest.clearAllMocks());

test('requests the lock again when the app becomes visible', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  keepScreenAwake();
  const handleChange = addEventListener.mock.lastCall?.[1];

  handleChange?.('background');
  handleChange?.('active');

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
});

test('releases the lock when it is stopped', async () => {
  const stop = keepScreenAwake();

  stop();
  await new Promise(setImmediate);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
