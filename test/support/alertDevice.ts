// Runs the real alert services against fakes. A test file that uses it first mocks, with jest.mock,
// firebase/database, firebase/requests and audio/ringer.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import type { Alert } from '../../domain/model/alert';
import type { Call } from '../../domain/model/call';
import type { Staff } from '../../domain/model/staff';
import { addEnglishCatalog } from '../../src/i18n/englishCatalog';
import { startRinging } from '../../src/services/alerts/ringing';
import { startAlerts } from '../../src/services/alerts/startAlerts';
import { setRingSound } from '../../src/services/audio/ringer';
import { openCallsStore } from '../../src/services/calls/openCallsStore';
import { subscribeToQuery } from '../../src/services/firebase/database';
import { sendRequest } from '../../src/services/firebase/requests';
import type { Observer, QuerySpec } from '../../src/services/firebase/types';
import { startHealth } from '../../src/services/health/startHealth';
import { notifier } from '../../src/services/notifications/notifier';
import type {
  NotificationResponse,
  NotificationSettings,
} from '../../src/services/notifications/notifier.types';
import { getStaffSession, setSession } from '../../src/services/session/sessionStore';
import { startBoard } from '../../src/services/station/startBoard';
import { buildAlert } from './documents';
import { provideJobHeartbeat } from './jobHeartbeat';
import { applyQueryFilters } from './queryFilters';
import { buildStaffSession } from './sessions';
import { setStoreState } from './stores';
import { TEST_START_TIME } from './TestClock';

export const DEVICE_TOKEN = 'device-1';

export const WORKING_SETTINGS: NotificationSettings = {
  permission: 'granted',
  blockedSound: null,
  isBatteryOptimized: false,
};

let stopFunctions: (() => void)[] = [];
/** Newest first. */
let deliveredAlerts: Alert[] = [];
const alertListeners = new Map<QuerySpec<Alert>, Observer<Alert[]>>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const requestErrors = new Map<string, Error>();

export async function advanceTime(milliseconds = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

/** Makes every request for `operation` fail with `error`, or succeed again if it is null. */
export function setRequestError(operation: string, error: Error | null): void {
  if (error) requestErrors.set(operation, error);
  else requestErrors.delete(operation);
}

function runAlertQuery(spec: QuerySpec<Alert>): Alert[] {
  return applyQueryFilters(spec, deliveredAlerts).slice(0, spec.limit);
}

/** The number of alerts that Firestore would send again after a reconnect. */
export function countAlertsInQuery(): number {
  return [...alertListeners.keys()].flatMap(runAlertQuery).length;
}

/** Like Firestore, reports the first result asynchronously. */
function listenToAlerts(spec: QuerySpec<Alert>, observer: Observer<Alert[]>) {
  alertListeners.set(spec, observer);
  void Promise.resolve().then(() => alertListeners.get(spec)?.onData(runAlertQuery(spec)));
  return () => void alertListeners.delete(spec);
}

function installFakes(settings: NotificationSettings): void {
  (sendRequest as jest.Mock).mockImplementation(async (_, operation: string) => {
    const error = requestErrors.get(operation);
    if (error) throw error;
    return operation === 'registerDevice' ? { token: DEVICE_TOKEN } : null;
  });
  (subscribeToQuery as jest.Mock).mockImplementation((spec, observer) =>
    spec.path.endsWith('/alerts') ? listenToAlerts(spec, observer) : jest.fn(),
  );
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(notifier, 'readSettings').mockResolvedValue(settings);
  jest.spyOn(notifier, 'onResponse').mockReturnValue(jest.fn());
  for (const method of [
    'requestPermission',
    'showRinging',
    'clearRinging',
    'showOneShot',
    'scheduleDisconnected',
    'cancelDisconnected',
  ] as const) {
    jest.spyOn(notifier, method).mockResolvedValue();
  }
}

function startServices(staffId: string) {
  provideJobHeartbeat();
  return [startRinging(staffId), startBoard(staffId), startHealth(), startAlerts()];
}

/** Signs a nurse in, in the foreground, on fake timers. Resolves to the session. */
export async function startAlertDevice(
  staff: Partial<Staff> = {},
  settings: Partial<NotificationSettings> = {},
) {
  jest.useFakeTimers({ now: TEST_START_TIME });
  jest.clearAllMocks();
  addEnglishCatalog();
  installFakes({ ...WORKING_SETTINGS, ...settings });
  AppState.currentState = 'active';
  const session = buildStaffSession({ pushTokens: [DEVICE_TOKEN], ...staff });
  setSession(session);
  setStoreState(openCallsStore, { status: 'live', calls: [], helpRequests: [], refusedCalls: [] });
  stopFunctions = startServices(session.staff.id);
  await advanceTime();
  return session;
}

export async function stopAlertDevice(): Promise<void> {
  stopFunctions.splice(0).forEach((stop) => stop());
  deliveredAlerts = [];
  requestErrors.clear();
  await AsyncStorage.clear();
  await advanceTime();
}

/** Ends the process and starts it again. The server's alerts and the device's storage remain. */
export async function restartAlertDevice(): Promise<void> {
  stopFunctions.splice(0).forEach((stop) => stop());
  stopFunctions = startServices(getStaffSession().staff.id);
  await advanceTime();
}

export async function setOpenCalls(calls: Call[]): Promise<void> {
  setStoreState(openCallsStore, { status: 'live', calls });
  await advanceTime();
}

export async function deliverAlert(overrides: Partial<Alert> = {}): Promise<void> {
  const id = `alert-${deliveredAlerts.length + 1}`;
  deliveredAlerts = [buildAlert({ id, createdAt: new Date(), ...overrides }), ...deliveredAlerts];
  for (const [spec, observer] of [...alertListeners]) observer.onData(runAlertQuery(spec));
  await advanceTime();
}

/** Opens `call` and delivers its first alert. */
export async function deliverCall(call: Call): Promise<void> {
  await setOpenCalls([...openCallsStore.getState().calls, call]);
  await deliverAlert({ callId: call.id, type: call.type, roomLabel: call.roomLabel });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
  await advanceTime();
}

export async function respondToNotification(response: NotificationResponse): Promise<void> {
  await jest.mocked(notifier.onResponse).mock.lastCall?.[0](response);
  await advanceTime();
}

export function getRingingSound() {
  return jest.mocked(setRingSound).mock.lastCall?.[0];
}

/** The input of each request for `operation` so far. */
export function getRequestInputs(operation: string): unknown[] {
  return jest
    .mocked(sendRequest)
    .mock.calls.filter(([, name]) => name === operation)
    .map(([, , input]) => input);
}
