import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import type { Call } from '../../../domain/model/call';
import {
  advanceTime,
  deliverAlert,
  deliverCall,
  getRequestInputs,
  getRingingSound,
  setOpenCalls,
  startAlertDevice,
  stopAlertDevice,
} from '../../../test/support/alertDevice';
import { buildCall, buildHelpRequest } from '../../../test/support/documents';
import { renderWithProviders } from '../../../test/support/renderWithProviders';
import { setStoreState } from '../../../test/support/stores';
import { openCallsStore } from '../../services/calls/openCallsStore';
import { getStaffSession } from '../../services/session/sessionStore';
import { ScreenLayout } from '../common/ScreenLayout';
import { AlertBanner } from './AlertBanner';
import { AlertHost } from './AlertHost';
import { TAP_GUARD_MS } from '../common/useTapGuard';

jest.mock('../../hooks/navigation/openLink');
jest.mock('../../services/audio/ringer');
jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');

function buildEmergency(index: number) {
  return buildCall({ id: `emergency-${index}`, type: 'emergency', roomLabel: `Bed ${index}` });
}

function buildOwnCall(overrides: Partial<Call> = {}) {
  return buildCall({ id: 'own', status: 'with_patient', holderStaffId: 'staff-1', ...overrides });
}

async function renderWithCalls(ownCalls: Call[], alertedCalls: Call[]) {
  await setOpenCalls(ownCalls);
  for (const call of alertedCalls) await deliverCall(call);
  renderWithProviders(
    <>
      <ScreenLayout title="Screen">
        <AlertBanner />
      </ScreenLayout>
      <AlertHost />
    </>,
    { session: getStaffSession() },
  );
  await act(() => advanceTime(TAP_GUARD_MS));
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => advanceTime());
}

function expectOnlyBanner(text: RegExp) {
  expect(screen.queryByTestId('incoming-alert')).toBeNull();
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(text);
}

beforeEach(() => startAlertDevice());
afterEach(() => act(stopAlertDevice));

it('holds the other 29 emergencies after one is accepted', async () => {
  await renderWithCalls([], range(30).map(buildEmergency));

  await pressButton('Accept');

  expectOnlyBanner(/Bed 1 is calling.*28 more alerts waiting/);
  expect(getRingingSound()).toBe('emergency');
});

it('holds an emergency that arrives while she has one', async () => {
  await renderWithCalls([buildOwnCall({ type: 'emergency' })], [buildEmergency(1)]);

  expectOnlyBanner(/Bed 1 is calling/);
});

it('holds a regular call for someone who is with a patient', async () => {
  await renderWithCalls([buildOwnCall()], [buildCall()]);

  expectOnlyBanner(/204 B is callingWater/);
});

it('holds a regular call for someone at a Critical request', async () => {
  const request = buildHelpRequest({ level: 'critical_all', fromStaffId: 'staff-1' });
  setStoreState(openCallsStore, { helpRequests: [request] });

  await renderWithCalls([], [buildCall()]);

  expectOnlyBanner(/204 B is calling/);
});

it('gives way to an emergency for someone with a regular call', async () => {
  await renderWithCalls([buildOwnCall()], [buildCall(), buildEmergency(1)]);

  expect(screen.getByTestId('incoming-alert')).toHaveTextContent(/^EmergencyBed 1/);
});

it('gives way to a Critical request for someone at an emergency', async () => {
  const request = buildHelpRequest({ level: 'critical_all', fromStaffId: 'staff-2' });
  setStoreState(openCallsStore, { helpRequests: [request] });
  await deliverAlert({ kind: 'help', type: 'critical_all', helpRequestId: request.id });

  await renderWithCalls([buildOwnCall({ type: 'emergency' })], [buildEmergency(1)]);

  expect(screen.getByTestId('incoming-alert')).toHaveTextContent(/^Critical/);
});

it('opens the full alert on a tap, and goes back', async () => {
  await renderWithCalls([buildOwnCall()], [buildCall()]);

  await pressButton(/204 B is calling/);
  expect(screen.getByTestId('incoming-alert')).toHaveTextContent(/204 B/);
  await pressButton('Back');

  expectOnlyBanner(/204 B is calling/);
});

describe('"Silence all"', () => {
  beforeEach(() =>
    renderWithCalls([buildOwnCall({ type: 'emergency' })], range(29).map(buildEmergency)),
  );

  it('silences every alert in one tap, and declines none', async () => {
    await pressButton('Silence all');

    expect(getRingingSound()).toBeNull();
    expect(getRequestInputs('declineCalls')).toEqual([]);
  });

  it('does not cover an emergency that arrives later', async () => {
    await pressButton('Silence all');

    await act(() => deliverCall(buildEmergency(30)));

    expect(getRingingSound()).toBe('emergency');
    expectOnlyBanner(/Bed 30 is calling/);
  });

  it('does not cover an emergency that arrives in the instant of the tap', async () => {
    await act(() => deliverCall(buildEmergency(30)));

    await pressButton('Silence all');

    expectOnlyBanner(/Bed 30 is calling/);
  });
});
