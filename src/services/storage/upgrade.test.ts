import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { omit } from 'es-toolkit';
import superjson from 'superjson';
// What release 1.1.0 stored on three devices. Like those devices, the file never changes.
import DEVICES from '../../../test/fixtures/deviceStorage1.json';
import { FakePatientGateway } from '../../../test/support/FakePatientGateway';
import { applyDeviceLanguage } from '../../i18n/deviceLanguage';
import { changeLanguage } from '../../i18n/language';
import { useAppTheme } from '../../theme/useAppTheme';
import { restoreThemePreference } from '../../theme/useThemePreference';
import { readLastHospitalCode } from '../accounts/accounts';
import { startOpenCalls } from '../calls/openCalls';
import { openCallsStore } from '../calls/openCallsStore';
import { patientOutbox } from '../chat/patientOutbox';
import { readMarkerStore, restoreReadMarkers } from '../chat/readMarkers';
import { staffOutbox } from '../chat/staffOutbox';
import { registerCurrentDevice } from '../device/deviceRegistration';
import { subscribeToQuery } from '../firebase/database';
import { sendRequest } from '../firebase/requests';
import { createPatientGateway } from '../patient/patientGateway';
import { getRoomSession } from '../patient/roomSession';
import { createStoredRoom, storedLastRoomCode } from '../patient/roomStorage';
import { startSession } from '../session/session';
import { sessionStore } from '../session/sessionStore';
import { boardStore, restoreBoardFilters } from '../station/boardStore';

jest.mock('../../i18n/language', () => ({ changeLanguage: jest.fn(async () => {}) }));
jest.mock('../chat/recordingFiles');
jest.mock('../firebase/auth');
jest.mock('../firebase/database');
jest.mock('../firebase/requests');
jest.mock('../patient/patientGateway');
jest.mock('../patient/voiceReason');
jest.mock('../patient/watchCall');

const RESTART_TIME = new Date('2027-01-05T10:01:00Z');
const waitForPromises = () => jest.advanceTimersByTimeAsync(0);
const loadFixture = (device: keyof typeof DEVICES) =>
  AsyncStorage.multiSet(Object.entries(DEVICES[device]));

beforeEach(async () => {
  jest.useFakeTimers({ now: RESTART_TIME });
  jest.mocked(sendRequest).mockResolvedValue({ token: 'device-1' });
  await AsyncStorage.clear();
});
afterEach(() => jest.useRealTimers());

describe('a patient’s phone', () => {
  beforeEach(() => loadFixture('patient'));

  it('sends its queued call', async () => {
    const gateway = new FakePatientGateway();
    jest.mocked(createPatientGateway).mockReturnValue(gateway);
    getRoomSession('ABCDEFGH23');
    await waitForPromises();
    expect(gateway.openCalls).toMatchObject([{ type: 'emergency', text: 'My drip is empty' }]);
  });

  it.each([
    ['a call with a recording', 'ABCDEFGH23'],
    ['an urgent alert', 'BCDEFGH234'],
    ['a cancellation', 'CDEFGH2345'],
    ['a call that replaces another', 'DEFGH23456'],
  ] as const)('keeps every field of a room with %s queued', async (_name, roomCode) => {
    const expected = JSON.parse(DEVICES.patient[`wardlight.room.v1.${roomCode}`]);
    expect(await createStoredRoom(roomCode).read()).toMatchObject(expected);
  });

  it('sends its unsent messages', async () => {
    await patientOutbox.resume();
    await waitForPromises();
    expect(patientOutbox.store.getState().messages).toMatchObject([
      { status: 'sent', draft: { text: 'Tengo frío' } },
      { status: 'sent', draft: { recording: { durationMs: 2000 } } },
    ]);
  });

  it('keeps its last room', async () => {
    expect(await storedLastRoomCode.read()).toBe('ABCDEFGH23');
  });

  it('keeps its language', async () => {
    await applyDeviceLanguage();
    expect(changeLanguage).toHaveBeenCalledWith('es');
  });
});

describe('a nurse’s phone', () => {
  beforeEach(() => loadFixture('staff'));

  it('opens its session without a network', async () => {
    await startSession();
    const expected = superjson.parse<object>(DEVICES.staff['wardlight.session.v1']);
    expect(sessionStore.getState().session).toMatchObject(expected);
  });

  it('registers with its previous token', async () => {
    await registerCurrentDevice(true);
    expect(jest.mocked(sendRequest).mock.lastCall?.[2]).toMatchObject({
      previousToken: 'device-1',
    });
  });

  it('keeps a failed message', async () => {
    await staffOutbox.resume();
    const expected = JSON.parse(DEVICES.staff['wardlight.staffOutbox']);
    expect(staffOutbox.store.getState().messages).toMatchObject(expected);
  });

  it('keeps its read markers', async () => {
    await restoreReadMarkers();
    expect(readMarkerStore.getState().markers).toMatchObject([{ callId: 'call-1', readCount: 2 }]);
  });

  it('keeps its hospital code', async () => {
    expect(await readLastHospitalCode()).toBe('RVH234');
  });

  it('keeps its theme', async () => {
    await restoreThemePreference();
    expect(renderHook(useAppTheme).result.current.isDark).toBe(true);
  });
});

describe('a shared post', () => {
  beforeEach(() => loadFixture('sharedPost'));

  it('opens its session without a network', async () => {
    await startSession();
    expect(sessionStore.getState().session).toMatchObject({
      status: 'sharedPost',
      device: { id: 'device-1', name: 'Station desk', departmentIds: ['department-1'] },
    });
  });

  it('shows its cached board', async () => {
    jest.mocked(subscribeToQuery).mockReturnValue(() => {});
    await startSession();
    const stopOpenCalls = startOpenCalls();
    await waitForPromises();
    const stored = superjson.parse<Record<'calls' | 'helpRequests', Record<string, unknown>[]>>(
      DEVICES.sharedPost['wardlight.openCalls.v1'],
    );
    // The parsers express the omitted fields as a status and as responders.
    expect(openCallsStore.getState()).toMatchObject({
      status: 'restored',
      calls: stored.calls.map((call) => omit(call, ['urgentPending'])),
      helpRequests: stored.helpRequests.map((request) =>
        omit(request, ['answeredAt', 'answeredBy', 'answeredByName']),
      ),
    });
    stopOpenCalls();
  });

  it('keeps its board filters', async () => {
    await restoreBoardFilters('device-1');
    expect(boardStore.getState().filters).toEqual({
      status: 'waiting',
      hiddenDepartmentIds: ['department-2'],
    });
  });
});
