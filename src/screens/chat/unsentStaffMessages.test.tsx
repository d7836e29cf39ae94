import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildMessage } from '../../../test/support/chat/messages';
import { buildCall } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { getRequestInputs, mockResponses, pressButton } from '../../../test/support/screenActions';
import { buildSharedPostSession, buildStaffSession } from '../../../test/support/sessions';
import { UnsentMessageBanner } from '../../components/chat/UnsentMessageBanner';
import { Button } from '../../components/common/Button';
import { useProfileActions } from '../../hooks/useProfileActions';
import { clearStaffChat, staffChatCache, staffOutbox } from '../../services/chat/staffOutbox';
import { startMemberServices } from '../../services/session/memberServices';
import { setSession } from '../../services/session/sessionStore';

jest.mock('../../services/firebase/requests');
jest.mock('../../services/session/session', () => ({ startSession: async () => {} }));
jest.mock('../../services/alerts/ringing', () => ({ startRinging: () => () => {} }));
jest.mock('../../services/alerts/startAlerts', () => ({
  startAlerts: () => () => {},
  startSharedPostAlerts: () => () => {},
}));
jest.mock('../../services/health/deviceChecks', () => ({ startDeviceChecks: () => () => {} }));
jest.mock('../../services/health/outageWarning', () => ({ startOutageWarning: () => () => {} }));
jest.mock('../../services/health/startHealth', () => ({ startHealth: () => () => {} }));
jest.mock('../../services/calls/openCalls', () => ({ startOpenCalls: () => () => {} }));
jest.mock('../../services/station/startBoard', () => ({ startBoard: () => () => {} }));
jest.mock('../../services/connection/memberConnection', () => ({
  startMemberConnection: () => () => {},
}));

const CALL = buildCall();

const waitForPromises = () => act(() => jest.advanceTimersByTimeAsync(0));

function SignOutButton() {
  return <Button label="Sign out" onPress={useProfileActions().signOut} />;
}

async function sendText(errorCode: 'call_closed' | 'rate_limited' | 'unreachable') {
  mockResponses({ sendMessage: errorCode });
  act(() => void staffOutbox.enqueue(CALL, { kind: 'text', text: 'Do not eat yet' }, 'en'));
  await waitForPromises();
}

beforeEach(async () => {
  jest.clearAllMocks();
  await startMemberServices();
  await clearStaffChat();
});
afterEach(async () => {
  await act(clearStaffChat);
  await act(() => jest.runOnlyPendingTimersAsync());
});

describe('a staff message that failed', () => {
  test('is reported with its room when the call closed first', async () => {
    renderWithProviders(<UnsentMessageBanner />);

    await sendText('call_closed');

    expect(screen.getByText('Message to 204 B not sent')).toBeOnTheScreen();
    expect(screen.getByText('The call ended first: “Do not eat yet”')).toBeOnTheScreen();
  });

  test('is no longer reported once it is deleted', async () => {
    renderWithProviders(<UnsentMessageBanner />);
    await sendText('call_closed');

    await pressButton('Delete');

    expect(screen.queryByText(/not sent/)).toBeNull();
  });

  test('leads to its chat when it can be sent again', async () => {
    const { onNavigate } = renderWithProviders(<UnsentMessageBanner />);
    await sendText('rate_limited');

    await pressButton('Chat');

    expect(onNavigate.mock.lastCall?.[0].payload).toMatchObject({
      name: 'CallChat',
      params: { callId: CALL.id },
    });
  });
});

describe('signing out with unsent chat', () => {
  beforeEach(async () => {
    renderWithProviders(<SignOutButton />);
    await staffChatCache.saveChat(CALL, [buildMessage({ text: 'I am cold' })]);
    await sendText('unreachable');
  });

  test('warns first', async () => {
    await pressButton('Sign out');

    expect(screen.getByText(/not sent. They will be deleted/)).toBeOnTheScreen();
  });

  test.each([
    ['signs out', { status: 'signedOut', wasRevoked: false } as const],
    ['becomes a shared post', buildSharedPostSession()],
  ])('leaves no chat in storage when the device %s', async (_name, session) => {
    screen.unmount();

    setSession(session);
    await waitForPromises();

    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedValues)).not.toMatch(/Do not eat yet|I am cold/);
  });

  test('sends nothing when the same person signs in again', async () => {
    screen.unmount();
    setSession({ status: 'signedOut', wasRevoked: false });
    await waitForPromises();
    jest.clearAllMocks();

    setSession(buildStaffSession());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getRequestInputs('sendMessage')).toEqual([]);
  });
});
