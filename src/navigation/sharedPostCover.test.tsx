// What covers a shared post's board, with the real navigator.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  advanceTime,
  provideStaffAndDevices,
  setOpenCalls,
  startBoardServices,
} from '../../test/support/boardScreen';
import { tapRecordButton } from '../../test/support/chat/composerActions';
import { mockRecorder } from '../../test/support/chat/voiceMocks';
import { buildCall, buildHelpRequest, buildStaff } from '../../test/support/documents';
import { fillFields, mockResponses, pressButton } from '../../test/support/screenActions';
import { buildSharedPostSession } from '../../test/support/sessions';
import { setStoreState } from '../../test/support/stores';
import { AppErrorBoundary } from '../components/common/AppErrorBoundary';
import { navigationRef } from '../hooks/navigation/navigationRef';
import { openLink } from '../hooks/navigation/openLink';
import { playbackStore } from '../services/chat/voicePlayback';
import { recordConnectionStatus } from '../services/connection/connectionStore';
import { requestConfirmation } from '../services/feedback/confirmation';
import { subscribeToDocument } from '../services/firebase/database';
import { setSession } from '../services/session/sessionStore';
import { IDLE_TIMEOUT_MS } from '../services/sharedPost/idleTimeout';
import { NavigatorRoot } from './NavigatorRoot';

jest.mock('../services/firebase/auth');
jest.mock('../services/firebase/database');
jest.mock('../services/firebase/requests');
jest.mock('../services/session/memberServices', () => ({ startMemberServices: async () => {} }));
jest.mock('expo-linking', () => ({ createURL: () => 'wardlight://', getInitialURL: () => null }));
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const heldCall = buildCall({ status: 'coming', holderStaffId: 'staff-1', holderName: 'Maria' });
const helpRequest = buildHelpRequest({ status: 'answered' });
const emergency = buildCall({ id: 'call-2', type: 'emergency', roomLabel: '211' });

const openScreen = (screenName: 'call' | 'chat' | 'help', id: string) =>
  act(async () => openLink({ screen: screenName, id }));

const COVERS: [string, () => Promise<void>][] = [
  ['a chat', () => openScreen('chat', heldCall.id)],
  ['a call', () => openScreen('call', heldCall.id)],
  ['a help request', () => openScreen('help', helpRequest.id)],
  ['the menu', () => pressButton('Board options')],
  ['the help sheet', () => pressButton('Get help')],
  ['"Who are you?"', () => pressButton('I’m with the patient: 204 B')],
];

function isBoardCovered(): boolean {
  const hasSheet = screen.queryAllByRole('button', { name: 'Close' }).length > 0;
  return hasSheet || navigationRef.getCurrentRoute()?.name !== 'Station';
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.mocked(subscribeToDocument).mockReturnValue(() => undefined);
  mockResponses({ listBeds: { beds: [] } });
  provideStaffAndDevices([buildStaff()], []);
  const session = buildSharedPostSession();
  setSession(session);
  recordConnectionStatus('connected');
  setOpenCalls({ status: 'live', calls: [heldCall], helpRequests: [helpRequest] });
  render(
    <AppErrorBoundary>
      <NavigatorRoot />
    </AppErrorBoundary>,
  );
  startBoardServices(session);
  await advanceTime(100);
});

describe.each(COVERS)('with %s left open', (_name, openCover) => {
  test('a new emergency shows its room, and leads to the board', async () => {
    await openCover();

    setOpenCalls({ calls: [heldCall, emergency] });
    await advanceTime(100);

    expect(screen.getByTestId('board-alert-banner')).toHaveTextContent(/^211Emergency/);
    await pressButton('Show the board');
    expect(isBoardCovered()).toBe(false);
  });

  test('an idle post returns to the board', async () => {
    await openCover();
    expect(isBoardCovered()).toBe(true);

    await advanceTime(IDLE_TIMEOUT_MS);

    expect(isBoardCovered()).toBe(false);
  });
});

test('a confirmation dialog shows the room of a new emergency', async () => {
  act(() => void requestConfirmation({ title: 'Resolve this call?', confirmLabel: 'Resolve' }));

  setOpenCalls({ calls: [heldCall, emergency] });
  await advanceTime(100);

  expect(screen.getByTestId('board-alert-banner')).toHaveTextContent(/^211Emergency/);
  await pressButton('Show the board');
  expect(screen.queryByText('Resolve this call?')).toBeNull();
});

test('a touch postpones the return', async () => {
  await openScreen('call', heldCall.id);
  await advanceTime(IDLE_TIMEOUT_MS / 2);

  fireEvent(screen.getByTestId('call-detail'), 'touchStart');
  await advanceTime(IDLE_TIMEOUT_MS - 1);

  expect(isBoardCovered()).toBe(true);
});

test('a hands-free recording postpones the return', async () => {
  mockRecorder();
  await openScreen('chat', heldCall.id);
  await tapRecordButton();

  await advanceTime(IDLE_TIMEOUT_MS);

  expect(isBoardCovered()).toBe(true);
});

test('a playing voice message postpones the return', async () => {
  await openScreen('chat', heldCall.id);
  await advanceTime(IDLE_TIMEOUT_MS / 2);

  const playback = { ownerId: 'message-1', status: 'playing', positionMs: 30_000 } as const;
  act(() => setStoreState(playbackStore, { playback }));
  await advanceTime(IDLE_TIMEOUT_MS - 1);

  expect(isBoardCovered()).toBe(true);
});

test('an open chat shows that its own call has become an emergency', async () => {
  await openScreen('chat', heldCall.id);

  setOpenCalls({ calls: [buildCall({ id: heldCall.id, type: 'emergency' })] });
  await advanceTime(100);

  expect(screen.getByTestId('board-alert-banner')).toHaveTextContent(/^204 BEmergency/);
});

test('the board itself has no banner for its cards', async () => {
  setOpenCalls({ calls: [emergency] });
  await advanceTime(100);
  expect(screen.queryByText('Show the board')).not.toBeOnTheScreen();
});

test("a waiting call's own screen has no banner for it", async () => {
  setOpenCalls({ calls: [emergency] });
  await openScreen('call', emergency.id);
  expect(screen.queryByText('Show the board')).not.toBeOnTheScreen();
});

describe('Leave shared mode', () => {
  beforeEach(async () => {
    await pressButton('Board options');
    await pressButton('Leave shared mode');
    fillFields({ Login: 'maria', Password: 'wrong password' });
  });

  test('clears a refused password', async () => {
    mockResponses({ leaveSharedPost: 'wrong_details' });
    await pressButton('Leave shared mode');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  });

  test('closes when it is abandoned', async () => {
    await advanceTime(IDLE_TIMEOUT_MS);
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });
});
