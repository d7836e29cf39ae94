import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, Linking, Modal } from 'react-native';
import { stubCollections } from '../../test/support/adminScreens';
import {
  buildCall,
  buildHelpRequest,
  buildLogEntry,
  buildRoom,
} from '../../test/support/documents';
import { TEST_WEB_ORIGIN } from '../../test/support/renderWithProviders';
import { fillFields, mockResponses, pressButton } from '../../test/support/screenActions';
import { buildAdminSession, buildSharedPostSession } from '../../test/support/sessions';
import { setStoreState } from '../../test/support/stores';
import { openCallsStore } from '../services/calls/openCallsStore';
import { clearBedLists } from '../services/careTeams/bedLists';
import { fetchQuery, subscribeToDocument } from '../services/firebase/database';
import { setSession, type Session } from '../services/session/sessionStore';
import { navigationRef } from '../hooks/navigation/navigationRef';
import { NavigatorRoot } from './NavigatorRoot';
import { openLink } from '../hooks/navigation/openLink';
import { filterByAudience, getAudience, STACK_SCREENS, TAB_SCREENS } from './screens';

jest.mock('../services/firebase/auth');
jest.mock('../services/firebase/database');
jest.mock('../services/firebase/requests');
jest.mock('../services/session/memberServices', () => ({ startMemberServices: async () => {} }));
jest.mock('../services/accounts/deviceTimeZone', () => ({
  getDeviceTimeZone: () => 'Europe/London',
}));
jest.mock('expo-linking', () => ({ createURL: () => 'wardlight://', getInitialURL: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));
jest.useFakeTimers();

const SIGNED_OUT: Session = { status: 'signedOut', wasRevoked: false };
const ADMIN = buildAdminSession();
const ROOM_URL = `${TEST_WEB_ORIGIN}/r/ABCD2345`;
const INVITE_URL = `${TEST_WEB_ORIGIN}/invite/ABC234/token`;
const call = buildCall();
const room = buildRoom();
const PATH_PARAMS: Record<string, string> = {
  callId: call.id,
  helpRequestId: 'help-request-1',
  departmentId: room.departmentId,
  roomCode: room.roomCode,
  hospitalCode: 'ABC234',
  token: 'token',
};

beforeEach(() => {
  jest.clearAllMocks();
  stubCollections({ rooms: [room], staff: [ADMIN.staff] });
  jest.mocked(subscribeToDocument).mockReturnValue(() => undefined);
  jest
    .mocked(fetchQuery)
    .mockImplementation(async ({ path }) =>
      path.endsWith('/logEntries') ? [buildLogEntry()] : [],
    );
  mockResponses({
    findCallPoint: room,
    getRoom: { roomLabel: room.label },
    getInvite: { hospitalName: 'Riverside', role: ADMIN.roles[0], departmentNames: [] },
    getLockedStaff: { staffIds: [] },
  });
  setStoreState(openCallsStore, { status: 'live', calls: [call] });
});

function rethrowError({ error }: { error: unknown }): never {
  throw error;
}

async function launchApp(session: Session, launchUrl: string | null = null): Promise<void> {
  setSession(session);
  jest.mocked(getInitialURL).mockResolvedValue(launchUrl);
  render(
    <ErrorBoundary fallbackRender={rethrowError}>
      <NavigatorRoot />
    </ErrorBoundary>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function receiveUrl(url: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url }));
}

/** A string outside <Text> is an error on a phone, but a browser draws it. */
function findStringsOutsideText(): unknown[] {
  return screen.UNSAFE_root.findAll(
    ({ type }) => typeof type === 'string' && String(type) !== 'Text',
  )
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string');
}

function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

describe.each([
  ['signed out', SIGNED_OUT, 'Welcome'],
  ['as an administrator', ADMIN, 'Calls'],
  ['as a shared post', buildSharedPostSession(), 'Station'],
])('%s', (_description, session, homeName) => {
  test(`the app opens on ${homeName}`, async () => {
    await launchApp(session);
    expect(getRouteName()).toBe(homeName);
  });

  test.each(filterByAudience([...TAB_SCREENS, ...STACK_SCREENS], getAudience(session)))(
    'a launch URL renders $name',
    async ({ name, path }) => {
      const filledPath = path.replace(/:(\w+)/g, (_match, key: string) => PATH_PARAMS[key] ?? '');
      await launchApp(session, `${TEST_WEB_ORIGIN}/${filledPath}`);
      expect(getRouteName()).toBe(name);
      expect(findStringsOutsideText()).toEqual([]);
    },
  );

  test.each([
    ['Room', ROOM_URL],
    ['ClaimInvite', INVITE_URL],
  ])('a link opens %s in the running app', async (name, url) => {
    await launchApp(session);
    await receiveUrl(url);
    expect(getRouteName()).toBe(name);
  });
});

test('a second React root in the same process opens its own launch URL', async () => {
  await launchApp(SIGNED_OUT);
  screen.unmount();
  await launchApp(SIGNED_OUT, ROOM_URL);
  expect(getRouteName()).toBe('Room');
});

test('a sign-in does not reopen the launch URL', async () => {
  await launchApp(SIGNED_OUT, INVITE_URL);
  await act(async () => setSession({ status: 'loading' }));
  await act(async () => setSession(ADMIN));
  expect(getRouteName()).toBe('Calls');
});

test('a link that arrives while the session is loading opens once it has loaded', async () => {
  await launchApp({ status: 'loading' });
  await receiveUrl(ROOM_URL);
  await act(async () => setSession(ADMIN));
  expect(getRouteName()).toBe('Room');
});

test('a sign-in does not reopen a link that arrived while the session was loading', async () => {
  await launchApp({ status: 'loading' });
  await receiveUrl(INVITE_URL);
  await act(async () => setSession(SIGNED_OUT));
  await act(async () => setSession({ status: 'loading' }));
  await act(async () => setSession(ADMIN));
  expect(getRouteName()).toBe('Calls');
});

test.each([
  ['a tab', 'station', 'Board options', { screen: 'help', id: 'help-1' }],
  ['a stack screen', `calls/${call.id}`, 'Call for help', { screen: 'call', id: 'call-2' }],
] as const)(
  'a sheet of %s is hidden when an alert opens another screen',
  async (_description, path, buttonName, link) => {
    await launchApp(ADMIN, `${TEST_WEB_ORIGIN}/${path}`);
    await pressButton(buttonName);
    await act(async () => openLink(link));
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  },
);

test('a shared post returns from a help request to its board after 60 s', async () => {
  await launchApp(buildSharedPostSession());
  const helpRequest = buildHelpRequest();
  act(() => setStoreState(openCallsStore, { helpRequests: [helpRequest] }));
  await act(async () => openLink({ screen: 'help', id: helpRequest.id }));
  expect(getRouteName()).toBe('HelpRequest');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(getRouteName()).toBe('Station');
});

test('the help button of a confirmation replaces it with the three levels', async () => {
  await launchApp(ADMIN, `${TEST_WEB_ORIGIN}/profile`);
  await pressButton('Sign out');
  await pressButton('Get help');
  expect(screen.getByRole('button', { name: /Critical/ })).toBeOnTheScreen();
  expect(screen.queryByText('Sign out?')).not.toBeOnTheScreen();
  await pressButton('Close');
});

test('an idle shared post returns to its board although tapped beds are unsaved', async () => {
  mockResponses({ listBeds: { beds: [room] } });
  clearBedLists();
  await launchApp(buildSharedPostSession(), `${TEST_WEB_ORIGIN}/beds`);
  fireEvent.press(await screen.findByRole('checkbox'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(getRouteName()).toBe('Station');
});

describe('on a computer', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...defaultWindow, width: 1280 } }));
  afterEach(() => act(() => Dimensions.set({ window: defaultWindow })));

  test('the sidebar of the administrator’s home opens a section', async () => {
    await launchApp(ADMIN, `${TEST_WEB_ORIGIN}/admin`);
    await pressButton('Roles');
    expect(getRouteName()).toBe('AdminRoles');
  });
});

test('a hidden sheet returns with its screen', async () => {
  await launchApp(ADMIN, `${TEST_WEB_ORIGIN}/station`);
  await pressButton('Board options');
  await act(async () => openLink({ screen: 'call', id: call.id }));
  await act(async () => navigationRef.goBack());
  expect(screen.getByRole('heading', { name: 'Board options' })).toBeOnTheScreen();
});

test('going back from step 2 of creating a hospital returns to step 1', async () => {
  await launchApp(SIGNED_OUT);
  await pressButton(/^Create a hospital/);
  fillFields({ 'Hospital name': 'Riverside General' });
  await pressButton('Continue');
  await act(async () => navigationRef.dispatch(CommonActions.goBack()));
  expect(screen.getByLabelText('Hospital name')).toHaveDisplayValue('Riverside General');
});

describe.each([
  ['staff member', ADMIN, 'Calls'],
  ['shared post', buildSharedPostSession(), 'Station'],
])("a suspended hospital's %s", (_description, session, homeName) => {
  const suspendedSession = { ...session, hospital: { ...session.hospital, isSuspended: true } };

  test('is told that calls are off', async () => {
    await launchApp(session);
    act(() => setSession(suspendedSession));
    expect(screen.getByText('Calls are switched off')).toBeOnTheScreen();
  });

  test('returns to the calls when the hospital is resumed', async () => {
    await launchApp(suspendedSession);
    act(() => setSession(session));
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(getRouteName()).toBe(homeName);
  });
});
