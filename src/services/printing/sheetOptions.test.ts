import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import {
  createStoredSheetOptions,
  DEFAULT_SHEET_OPTIONS,
  eraseStoredWifiPasswords,
} from './sheetOptions';

const KEY = 'wardlight.sheetOptions.v1.hospital-1';
const OTHER_OPTIONS = { ...DEFAULT_SHEET_OPTIONS, hasCallButton: false };
const PROTECTED_WIFI = { wifiName: 'Guest', wifiPassword: 'getwell2027' };
const storedOptions = createStoredSheetOptions('hospital-1');

function expectStoredJson(expected: object) {
  return waitFor(async () =>
    expect(JSON.parse(String(await AsyncStorage.getItem(KEY)))).toEqual(expected),
  );
}

beforeEach(() => AsyncStorage.clear());

test('a network with a password is not stored', async () => {
  storedOptions.write({ ...OTHER_OPTIONS, ...PROTECTED_WIFI });
  await expectStoredJson(OTHER_OPTIONS);
});

test('an open network is stored', async () => {
  storedOptions.write({ ...OTHER_OPTIONS, wifiName: 'Guest' });
  await expectStoredJson({ ...OTHER_OPTIONS, wifiName: 'Guest' });
});

test('a password of an earlier build is erased, and the other options stay', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify({ ...OTHER_OPTIONS, ...PROTECTED_WIFI }));
  await eraseStoredWifiPasswords();
  await expectStoredJson(OTHER_OPTIONS);
});
