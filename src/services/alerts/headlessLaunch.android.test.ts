import notifyKit, { EventType } from 'react-native-notify-kit';
import { notifier } from '../notifications/notifier';
import { startMemberServices } from '../session/memberServices';
import { registerHeadlessLaunch } from './headlessLaunch';

jest.mock('../session/memberServices', () => ({ startMemberServices: jest.fn() }));

it('starts the session before handling Accept pressed after the process was killed', async () => {
  const handler = jest.fn();
  const link = { screen: 'call', id: 'call-1' };
  jest.mocked(notifyKit.getInitialNotification).mockResolvedValue(null);
  jest
    .mocked(startMemberServices)
    .mockImplementation(async () => void notifier.onResponse(handler));
  registerHeadlessLaunch();

  await jest.mocked(notifyKit.onBackgroundEvent).mock.lastCall?.[0]({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'accept' }, notification: { data: link } },
  });

  expect(handler).toHaveBeenCalledWith({ action: 'accept', link });
});
