// Runs the alert services through the deaths of their process, on a model of a muted Android phone.
import { EventType } from 'react-native-notify-kit';
import { AndroidPhone, SERVICE_NOTIFICATION } from '../../../test/support/android/AndroidPhone';
import { loadNativeLibraries } from '../../../test/support/android/nativeLibraries';
import { expectLog } from '../../../test/support/expectLog';
import { buildSharedPostSession, buildStaffSession } from '../../../test/support/sessions';
import { setStoreState } from '../../../test/support/stores';
import type { MemberSession } from '../session/sessionStore';

const HEARTBEAT_INTERVAL_MS = 5_000;

const loadModule = jest.requireActual;

let phone: AndroidPhone;
let storedSession: MemberSession | null;
let isOnline: boolean;
let responses: unknown[];
let stopAlerts: (() => void) | undefined;

/** Stands in for the sign-in, the alert listener and the heartbeat. */
async function startMemberServices(): Promise<void> {
  if (!storedSession || stopAlerts) return;
  const { startAlerts, startSharedPostAlerts } = loadModule('./startAlerts');
  const { connectionStore } = loadModule('../connection/connectionStore');
  loadModule('../session/sessionStore').setSession(storedSession);
  const sender = { register: async () => 'device-1', onReceive: () => () => {} };
  stopAlerts = storedSession.status === 'staff' ? startAlerts(sender) : startSharedPostAlerts();
  loadModule('./alertStore').setListenerStatus('listening');
  setInterval(() => {
    if (isOnline) setStoreState(connectionStore, { lastConfirmedAt: new Date() });
  }, HEARTBEAT_INTERVAL_MS);
}

function runEntryPoint(): void {
  stopAlerts = undefined;
  loadNativeLibraries(phone);
  jest.doMock('../session/memberServices', () => ({ startMemberServices }));
  jest.doMock('./registration', () => ({ startRegistration: () => () => {} }));
  jest.doMock('./firestorePushSender', () => ({}));
  jest.doMock('./alertActions', () => ({
    handleNotificationResponse: async (response: unknown) => responses.push(response),
  }));
  jest.doMock('../audio/ringer', () => ({ playSoundOnce() {} }));
  loadModule('../../i18n/englishCatalog').addEnglishCatalog();
  loadModule('./headlessLaunch').registerHeadlessLaunch();
}

async function signInAndLock(session: MemberSession = buildStaffSession({ onShift: true })) {
  storedSession = session;
  await phone.setAppState('active');
  await startMemberServices();
  await phone.advanceTime(20_000);
  await phone.setAppState('background');
}

function getSystemState() {
  return loadModule('./systemIntegration').systemStore.getState();
}

function setRingingSound(sound: string | null): Promise<void> {
  setStoreState(loadModule('./ringing').ringingStore, { sound });
  return phone.advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  phone = new AndroidPhone(runEntryPoint);
  isOnline = true;
  responses = [];
});

describe('the foreground service', () => {
  it('acceptance 7: keeps a locked phone listening without a warning', async () => {
    await signInAndLock();

    await phone.advanceTime(200_000);

    expect(phone.isServiceRunning).toBe(true);
    expect(phone.notifications.getAudibleSound()).toBeNull();
  });

  it('keeps a shared post listening without a warning', async () => {
    await signInAndLock(buildSharedPostSession());

    await phone.advanceTime(200_000);

    expect(phone.isServiceRunning).toBe(true);
    expect(phone.notifications.getAudibleSound()).toBeNull();
  });

  it('resumes the session after each death of the process', async () => {
    await signInAndLock();

    for (let deathCount = 1; deathCount <= 2; deathCount++) {
      phone.killProcess();
      await phone.advanceTime(30_000);

      expect(phone.isServiceRunning).toBe(true);
      expect(stopAlerts).toBeDefined();
    }
  });

  it('stops after a restart that finds nobody signed in', async () => {
    await signInAndLock();
    storedSession = null;

    phone.killProcess();
    await phone.advanceTime(15_000);

    expect(phone.isServiceRunning).toBe(false);
  });

  it('is restarted when the app is opened after the system stopped it', async () => {
    await signInAndLock();
    phone.stopService();

    await phone.setAppState('active');

    expect(phone.isServiceRunning).toBe(true);
  });

  it('resumes after a death of the process that follows such a restart', async () => {
    await signInAndLock();
    phone.stopService();
    await phone.setAppState('active');

    phone.killProcess();
    await phone.advanceTime(30_000);

    expect(phone.isServiceRunning).toBe(true);
  });

  it('is reported as stopped when Android refuses to start it', async () => {
    expectLog(/background session/);
    phone.isServiceStartRefused = true;

    await signInAndLock();

    expect(getSystemState().isBackgroundRunning).toBe(false);
  });

  it('keeps running when its notification is swiped away', async () => {
    await signInAndLock();

    phone.notifications.cancel(SERVICE_NOTIFICATION.id);
    await phone.advanceTime(200_000);

    expect(phone.isServiceRunning).toBe(true);
    expect(phone.notifications.getAudibleSound()).toBeNull();
  });

  it('stops after a sign-out', async () => {
    await signInAndLock();

    stopAlerts?.();
    await phone.advanceTime(6_000);

    expect(phone.isServiceRunning).toBe(false);
  });
});

describe('"Alerts are disconnected"', () => {
  it.each(['background', 'active'] as const)(
    'sounds within 90 s of an outage while the app is %s',
    async (state) => {
      await signInAndLock();
      await phone.setAppState(state);

      isOnline = false;
      await phone.advanceTime(90_000);

      expect(phone.notifications.getAudibleSound()).toBe('connection_lost');
    },
  );

  it('ends with the next confirmed heartbeat', async () => {
    await signInAndLock();
    isOnline = false;
    await phone.advanceTime(90_000);

    isOnline = true;
    await phone.advanceTime(HEARTBEAT_INTERVAL_MS);

    expect(phone.notifications.getAudibleSound()).toBeNull();
  });

  it('sounds on after a reboot without a network', async () => {
    await signInAndLock();
    isOnline = false;

    phone.reboot(300_000);
    await phone.advanceTime(30_000);

    expect(phone.notifications.getAudibleSound()).toBe('connection_lost');
  });

  it('sounds on after a reboot if the service cannot start', async () => {
    expectLog(/background session/);
    await signInAndLock();
    phone.isServiceStartRefused = true;

    phone.reboot(300_000);
    await phone.advanceTime(30_000);

    expect(phone.notifications.getAudibleSound()).toBe('connection_lost');
  });

  it('restarts the session after a reboot, and then ends', async () => {
    await signInAndLock();

    phone.reboot(300_000);
    await phone.advanceTime(30_000);

    expect(phone.isServiceRunning).toBe(true);
    expect(phone.notifications.getAudibleSound()).toBeNull();
  });
});

it('handles Accept on a notification that outlived the process', async () => {
  const link = { screen: 'call', id: 'call-1' };
  await signInAndLock();
  phone.killProcess();

  await phone.sendNotificationEvent({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'accept' }, notification: { data: link } },
  });

  expect(responses).toEqual([{ action: 'accept', link }]);
});

describe('the volume', () => {
  it.each([1, 2, 3, 4])('is raised from step %d for an emergency, and restored', async (step) => {
    phone.volumeSteps.alarm = step;
    await signInAndLock();

    await setRingingSound('emergency');
    expect(phone.volumeSteps.alarm).toBe(5);

    await setRingingSound(null);
    expect(phone.volumeSteps.alarm).toBe(step);
  });

  it('stays where the user set it during the emergency', async () => {
    phone.volumeSteps.alarm = 1;
    await signInAndLock();
    await setRingingSound('emergency');

    phone.volumeSteps.alarm = 7;
    await setRingingSound(null);

    expect(phone.volumeSteps.alarm).toBe(7);
  });

  it('is not changed for a regular call', async () => {
    phone.volumeSteps.alarm = 1;
    await signInAndLock();

    await setRingingSound('regular_loud');

    expect(phone.volumeSteps.alarm).toBe(1);
  });

  it.each([
    ['a nurse', buildStaffSession(), false],
    ['a shared post', buildSharedPostSession(), true],
  ])('is read from the stream that %s rings on', async (_, session, isVolumeLow) => {
    phone.volumeSteps.music = 0;

    await signInAndLock(session);

    expect(getSystemState()).toMatchObject({ isVolumeLow });
  });
});
