import { act, screen } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import type { BedsideDevice } from '../../../domain/model/bedsideDevice';
import {
  advanceTime,
  getQueryObserver,
  renderBoard,
  setConnectionStatus,
} from '../../../test/support/boardScreen';
import { buildBedsideDevice } from '../../../test/support/documents';
import { soundPlayer } from '../../services/audio/soundPlayer';

jest.mock('../../services/firebase/database');
jest.mock('../../services/firebase/requests');
jest.mock('expo-keep-awake');

const OFFLINE_TILE = { name: /^204 B.*Bedside device offline/ };
const playSound = jest.spyOn(soundPlayer, 'play');

const countChimes = () => playSound.mock.calls.filter(([sound]) => sound === 'notice').length;

function receiveHeartbeat(overrides: Partial<BedsideDevice> = {}): void {
  const device = buildBedsideDevice({ lastSeen: new Date(), ...overrides });
  act(() => getQueryObserver('bedsideDevices').onData([device]));
}

/** Time passes, and the board's own connection is then confirmed. */
async function waitOnline(seconds: number): Promise<void> {
  jest.setSystemTime(Date.now() + seconds * 1000);
  setConnectionStatus('connected');
  await advanceTime(0);
}

beforeEach(async () => {
  await renderBoard({ beds: [{ id: 'room-1', label: '204 B', departmentId: 'department-1' }] });
  playSound.mockClear();
  receiveHeartbeat();
});

test('a bed is not marked 89 s after its heartbeat', async () => {
  await waitOnline(89);
  expect(screen.queryByRole('button', OFFLINE_TILE)).toBeNull();
});

test('a bed is marked 90 s after its heartbeat, and the board sounds once', async () => {
  await waitOnline(90);
  await waitOnline(10);
  expect(screen.getByRole('button', OFFLINE_TILE)).toBeOnTheScreen();
  expect(countChimes()).toBe(1);
});

test('a heartbeat clears the mark', async () => {
  await waitOnline(90);
  receiveHeartbeat();
  expect(screen.queryByRole('button', OFFLINE_TILE)).toBeNull();
});

test("the board's own outage marks no bed", async () => {
  setConnectionStatus('lost');
  jest.setSystemTime(Date.now() + 120_000);
  setConnectionStatus('lost');
  expect(screen.queryByText('Bedside device offline')).toBeNull();
});

test('a low battery is marked without a sound', () => {
  receiveHeartbeat({ battery: { percent: 12, isCharging: false } });
  expect(screen.getByRole('button', { name: /^204 B.*battery low/ })).toBeOnTheScreen();
  expect(countChimes()).toBe(0);
});

test('the board says so while it cannot follow the devices', () => {
  const error = new RequestError('unreachable', 'The listener failed');
  act(() => getQueryObserver('bedsideDevices').onError(error));
  expect(screen.getByText('Bedside devices can’t be checked')).toBeOnTheScreen();

  receiveHeartbeat();
  expect(screen.queryByText('Bedside devices can’t be checked')).toBeNull();
});
