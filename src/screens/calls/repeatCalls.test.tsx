import { act, screen } from '@testing-library/react-native';
import type { Call } from '../../../domain/model/call';
import { buildEvent } from '../../../domain/model/callEvent';
import { advanceTime, renderBoard } from '../../../test/support/boardScreen';
import { buildCall, buildRefusedCall, buildStaff } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { pressButton } from '../../../test/support/screenActions';
import { buildSharedPostSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import { TEST_START_TIME } from '../../../test/support/TestClock';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { subscribeToDocument, subscribeToQuery } from '../../services/firebase/database';
import { sendRequest } from '../../services/firebase/requests';
import { CallDetailScreen } from './CallDetailScreen';

jest.mock('../../services/audio/ringer');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');

const TOM = buildStaff({ id: 'staff-2', displayName: 'Tom' });
const GROUP = { groupCallIds: ['call-1', 'call-2'], requestCount: 2 };
const PATIENT_CALL = buildCall({ ...GROUP, id: 'call-1', reasonKey: 'water' });
const RELATIVE_CALL = buildCall({
  ...GROUP,
  id: 'call-2',
  reasonKey: 'other',
  text: 'Her drip has come out',
  textLang: 'en',
});

function renderDetail(calls: Call[]) {
  jest.mocked(subscribeToDocument).mockReturnValue(jest.fn());
  jest.mocked(subscribeToQuery).mockImplementation(({ path }, observer) => {
    observer.onData(path.endsWith('/staff') ? [buildStaff(), TOM] : []);
    return jest.fn();
  });
  setStoreState(openCallsStore, { status: 'live', calls });
  return renderWithProviders(<CallDetailScreen />, { params: { callId: 'call-1' } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(sendRequest).mockResolvedValue(null);
});

describe('the board', () => {
  it('shows two phones at a bed as one card with both reasons', async () => {
    await renderBoard({ calls: [PATIENT_CALL, RELATIVE_CALL] });

    expect(screen.getByTestId('board-call')).toHaveTextContent(
      /Water · Message.*Her drip has come out.*Called again ×2/,
    );
  });

  it('counts the unread messages of both phones', async () => {
    const calls = [PATIENT_CALL, RELATIVE_CALL].map((call) => ({
      ...call,
      patientMessageCount: 1,
    }));

    await renderBoard({ calls });

    expect(screen.getByTestId('board-call')).toHaveTextContent(/2 new messages/);
  });

  it('names who can’t go', async () => {
    await renderBoard({
      calls: [buildCall({ events: [buildEvent('declined', TOM, new Date())] })],
    });

    expect(screen.getByTestId('board-call')).toHaveTextContent(/Can’t go: Tom/);
  });

  it('shows a refused call, which a shared post dismisses without a PIN', async () => {
    await renderBoard({ session: buildSharedPostSession(), refusedCalls: [buildRefusedCall()] });
    await pressButton('204 B called over the limit · Water');

    await pressButton('I’ll check');

    expect(sendRequest).toHaveBeenCalledWith('handleCallRequest', 'dismissRefusedCall', {
      refusedCallId: 'room-1_regular',
      refusedAtMs: TEST_START_TIME.getTime(),
    });
  });
});

describe('the call detail', () => {
  it('opens the chat of the second phone', async () => {
    const { onNavigate } = renderDetail([PATIENT_CALL, RELATIVE_CALL]);

    await pressButton('Chat');
    await pressButton(/^Phone 2/);

    expect(onNavigate.mock.lastCall[0].payload.params).toEqual({ callId: 'call-2' });
  });

  it('stays on the call after the first phone cancels', async () => {
    renderDetail([PATIENT_CALL, RELATIVE_CALL]);

    act(() => setStoreState(openCallsStore, { calls: [RELATIVE_CALL] }));
    await advanceTime(0);

    expect(screen.getByText('Her drip has come out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('names who was rung, and counts those from other departments', async () => {
    const recipients = { recipientIds: ['staff-2', 'staff-1', 'doctor'], recipientCount: 3 };
    const events = [{ ...buildEvent('alerted', null, TEST_START_TIME), ...recipients }];

    renderDetail([buildCall({ events })]);
    await advanceTime(0);

    expect(screen.getByText('Rang you, Tom +1')).toBeOnTheScreen();
  });
});
