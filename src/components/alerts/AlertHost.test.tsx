import { act, fireEvent, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import type { Call } from '../../../domain/model/call';
import { buildEvent } from '../../../domain/model/callEvent';
import {
  advanceTime,
  deliverAlert,
  deliverCall,
  getRequestInputs,
  respondToNotification,
  setOpenCalls,
  setRequestError,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { setStoreState } from '../../../test/support/stores';
import { navigationRef } from '../../hooks/navigation/navigationRef';
import { openLink } from '../../hooks/navigation/openLink';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { updateDocument } from '../../services/firebase/database';
import { getStaffSession } from '../../services/session/sessionStore';
import { AlertHost } from './AlertHost';
import { TAP_GUARD_MS } from '../common/useTapGuard';

jest.mock('../../hooks/navigation/openLink');
jest.mock('../../services/audio/ringer');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

const CALL_LINK = { screen: 'call', id: 'call-1' } as const;
const EMERGENCY = buildCall({ id: 'call-2', type: 'emergency', roomLabel: '211' });

function renderHost() {
  renderWithProviders(<AlertHost />, { session: getStaffSession() });
}

async function renderWithCalls(...calls: Call[]) {
  for (const call of calls) await deliverCall(call);
  renderHost();
  await act(() => advanceTime());
}

async function pressButton(name: string | RegExp) {
  await act(() => advanceTime(TAP_GUARD_MS));
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => advanceTime());
}

beforeEach(() => startAlertDevice());
afterEach(() => act(stopAlertDevice));

it('shows the room, reason and waiting time of a call from the member’s only department', async () => {
  await renderWithCalls(buildCall());
  await act(() => advanceTime(8_000));

  expect(screen.getByTestId('incoming-alert')).toHaveTextContent(/Regular call204 BWater00:08/);
});

describe('a written reason', () => {
  const WRITTEN_REASON = { reasonKey: 'other', patientLang: 'es', textLang: 'es' } as const;

  it('is shown translated, and marked so', async () => {
    const textTranslations = { en: 'My drip has come out' };
    await renderWithCalls(buildCall({ ...WRITTEN_REASON, text: 'Se salió', textTranslations }));

    expect(screen.getByText('“My drip has come out”')).toBeOnTheScreen();
    expect(screen.getByLabelText('translated')).toBeOnTheScreen();
    expect(screen.queryByText('Other')).toBeNull();
  });

  it('is shown as written, and marked so, when translation fails', async () => {
    setRequestError('translateText', new RequestError('unreachable', 'Timed out'));
    await renderWithCalls(buildCall({ ...WRITTEN_REASON, text: 'Se salió' }));

    expect(screen.getByText('(not translated) “Se salió”')).toBeOnTheScreen();
  });
});

it('says that an emergency is a hand-over, and from whom', async () => {
  const sender = { id: 'staff-2', displayName: 'James Okafor' };
  const events = [buildEvent('handed_over', sender, new Date())];

  await renderWithCalls({ ...EMERGENCY, status: 'received', holderStaffId: 'staff-1', events });

  expect(screen.getByText('Emergency · Handed over to you by James Okafor')).toBeOnTheScreen();
});

it('accepts the call and opens it', async () => {
  await renderWithCalls(buildCall());

  await pressButton('Accept');

  expect(getRequestInputs('acceptCall')).toEqual([{ callId: 'call-1' }]);
  expect(openLink).toHaveBeenCalledWith(CALL_LINK);
});

it('ignores a tap in the instant that it appears', async () => {
  await renderWithCalls(buildCall());

  fireEvent.press(screen.getByRole('button', { name: 'Accept' }));

  expect(getRequestInputs('acceptCall')).toEqual([]);
});

it('names the colleague who accepted first, and closes', async () => {
  const requestError = new RequestError('already_accepted', 'Held', { name: 'James Okafor' });
  setRequestError('acceptCall', requestError);
  await renderWithCalls(buildCall());

  await pressButton('Accept');

  expect(screen.getByText('Already accepted by James Okafor')).toBeOnTheScreen();
  expect(screen.queryByTestId('incoming-alert')).toBeNull();
});

it('stays when Accept does not reach the server', async () => {
  setRequestError('acceptCall', new RequestError('unreachable', 'Timed out'));
  await renderWithCalls(buildCall());

  await pressButton('Accept');

  expect(screen.getByText('Can’t reach the server, try again')).toBeOnTheScreen();
  expect(screen.getByTestId('incoming-alert')).toBeOnTheScreen();
});

it('shows the emergency first, and the next call after "Can’t go"', async () => {
  await renderWithCalls(buildCall(), EMERGENCY);
  expect(screen.getByRole('heading')).toHaveTextContent('211');

  await pressButton('Can’t go');

  expect(screen.getByRole('heading')).toHaveTextContent('204 B');
});

it('shows the reason of each other waiting call', async () => {
  await renderWithCalls(buildCall({ reasonKey: 'toilet' }), EMERGENCY);

  expect(screen.getByRole('button', { name: /204 B/ })).toHaveTextContent(/Toilet/);
});

it('accepts another waiting call after it is selected', async () => {
  await renderWithCalls(buildCall(), EMERGENCY);

  await pressButton(/204 B/);
  await pressButton('Accept');

  expect(getRequestInputs('acceptCall')).toEqual([{ callId: 'call-1' }]);
});

it('replaces a selected call with a new emergency', async () => {
  await renderWithCalls(buildCall(), buildCall({ id: 'call-3', roomLabel: '207' }));
  await pressButton(/207/);

  await act(() => deliverCall(EMERGENCY));

  expect(screen.getByRole('heading')).toHaveTextContent('211');
});

it('keeps a selected call when a more urgent one is answered elsewhere', async () => {
  const regularCalls = [buildCall(), buildCall({ id: 'call-3', roomLabel: '207' })];
  await renderWithCalls(...regularCalls, EMERGENCY);
  await pressButton(/207/);

  await act(() => setOpenCalls(regularCalls));

  expect(screen.getByRole('heading')).toHaveTextContent('207');
});

it('answers a help request', async () => {
  setStoreState(openCallsStore, { helpRequests: [buildHelpRequest()] });
  await deliverAlert({ kind: 'help', type: 'need_help', helpRequestId: 'help-request-1' });
  renderHost();

  await pressButton('I’m coming');

  expect(getRequestInputs('answerHelpRequest')).toEqual([{ helpRequestId: 'help-request-1' }]);
});

it('marks arrival from an arrival reminder', async () => {
  await setOpenCalls([buildCall({ status: 'coming', holderStaffId: 'staff-1' })]);
  await deliverAlert({ kind: 'arrival_reminder' });
  renderHost();

  await pressButton('I’m with the patient');

  expect(updateDocument).toHaveBeenCalledWith(
    'hospitals/hospital-1/calls/call-1',
    expect.objectContaining({ status: 'with_patient', statusActorId: 'staff-1' }),
  );
});

it('shows a cancelled emergency as a toast', async () => {
  renderHost();

  await act(() => deliverAlert({ kind: 'emergency_cancelled', roomLabel: '211' }));

  expect(screen.getByText('Emergency cancelled 211')).toBeOnTheScreen();
});

it('opens the call of a notification that was tapped before the screens existed', async () => {
  await respondToNotification({ action: 'open', link: CALL_LINK });
  jest.spyOn(navigationRef, 'isReady').mockReturnValueOnce(true);

  renderHost();

  expect(openLink).toHaveBeenCalledWith(CALL_LINK);
});
