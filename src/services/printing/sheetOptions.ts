import * as v from 'valibot';
import { LANGUAGES } from '../../../domain/languages';
import { createStoredValue } from '../storage/storedValue';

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

/** Kept on the device, so that a reprint of one room matches the others. */
export function createStoredSheetOptions(hospitalId: string) {
  return createStoredValue(`wardlight.sheetOptions.v1.${hospitalId}`, sheetOptionsSchema);
}
