import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { RequestError } from '../../../domain/errors';
import { buildCall } from '../../../test/support/documents';
import { buildStaffSession } from '../../../test/support/sessions';
import { subscribeToQuery } from '../firebase/database';
import { InvalidDataError } from '../firebase/requestErrors';
import { setSession } from '../session/sessionStore';
import { startOpenCalls } from './openCalls';
import { openCallsStore } from './openCallsStore';

jest.mock('../firebase/database');

const STORAGE_KEY = 'wardlight.openCalls.v1';
const getObservers = () => jest.mocked(subscribeToQuery).mock.calls.map(([, observer]) => observer);
let stopOpenCalls: () => void;

/** Both call queries return `calls`, as they do for a nurse who was alerted in her own department. */
function reportCalls(calls: object[]) {
  for (const [spec, observer] of jest.mocked(subscribeToQuery).mock.calls) {
    observer.onData(spec.path.endsWith('/calls') ? calls : []);
  }
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.mocked(subscribeToQuery).mockReset().mockReturnValue(jest.fn());
  setSession(buildStaffSession());
  stopOpenCalls = startOpenCalls();
});
afterEach(() => stopOpenCalls());

test('a call that two queries return is listed once', () => {
  reportCalls([buildCall()]);
  expect(openCallsStore.getState().calls).toHaveLength(1);
});

test('the lists are not live until every query has answered', () => {
  getObservers()[0]?.onData([]);
  expect(openCallsStore.getState().status).toBe('loading');
});

test('a failed listener keeps the last calls and reports the error', () => {
  reportCalls([buildCall()]);
  getObservers()[0]?.onError(new RequestError('forbidden', 'Refused'));
  expect(openCallsStore.getState()).toMatchObject({ status: 'error', calls: [{ id: 'call-1' }] });
});

test("an invalid call keeps the error shown without hiding another query's new call", () => {
  reportCalls([]);
  const [departmentObserver, alertedObserver] = getObservers();
  departmentObserver?.onError(new InvalidDataError('internal', 'Invalid call'));
  alertedObserver?.onData([buildCall()]);
  expect(openCallsStore.getState()).toMatchObject({ status: 'error', calls: [{ id: 'call-1' }] });
});

test('a new department is listened to at once', () => {
  setSession(buildStaffSession({ departmentIds: ['department-2'] }));
  const filters = jest.mocked(subscribeToQuery).mock.calls.flatMap(([spec]) => spec.where);
  expect(filters).toContainEqual(['departmentId', '==', 'department-2']);
});

test('stopping erases the stored calls', async () => {
  reportCalls([buildCall()]);
  await waitFor(async () => expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('call-1'), {
    timeout: 5000,
  });
  stopOpenCalls();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
