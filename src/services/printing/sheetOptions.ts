import * as v from 'valibot';
import { LANGUAGES } from '../../../domain/languages';
import { createStoredValue, listStoredKeys } from '../storage/storedValue';

const KEY_PREFIX = 'wardlight.sheetOptions.v1.';

export const SHEET_SIZES = ['page', 'card'] as const;

/** The limits of an SSID and of a WPA passphrase. */
export const MAX_WIFI_NAME_LENGTH = 32;
export const MAX_WIFI_PASSWORD_LENGTH = 63;

const sheetOptionsSchema = v.object({
  size: v.picklist(SHEET_SIZES),
  secondLanguage: v.nullable(v.picklist(LANGUAGES)),
  /** Empty for no Wi-Fi line. */
  wifiName: v.string(),
  /** Empty for an open network. */
  wifiPassword: v.string(),
  hasCallButton: v.boolean(),
});
export type SheetOptions = v.InferOutput<typeof sheetOptionsSchema>;

export const DEFAULT_SHEET_OPTIONS: SheetOptions = {
  size: 'page',
  secondLanguage: null,
  wifiName: '',
  wifiPassword: '',
  hasCallButton: true,
};

/** The name goes too, because a sheet with only the name would promise an open network. */
function omitProtectedWifi(options: SheetOptions): SheetOptions {
  return options.wifiPassword === '' ? options : { ...options, wifiName: '', wifiPassword: '' };
}

/** Kept on the device, so that a reprint of one room matches the others. Storage is not encrypted. */
export function createStoredSheetOptions(hospitalId: string) {
  const { read, write } = createStoredValue(KEY_PREFIX + hospitalId, sheetOptionsSchema);
  return { read, write: (options: SheetOptions) => write(omitProtectedWifi(options)) };
}

/** Earlier builds stored the password. */
export async function eraseStoredWifiPasswords(): Promise<void> {
  for (const key of await listStoredKeys(KEY_PREFIX)) {
    const storedOptions = createStoredSheetOptions(key.slice(KEY_PREFIX.length));
    const options = await storedOptions.read();
    if (options?.wifiPassword) storedOptions.write(options);
  }
}
