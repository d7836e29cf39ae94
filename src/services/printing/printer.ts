import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Printer } from './printer.types';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** In points. */
const PAGE_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const LETTER_REGIONS = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

/** expo-print lays pages out for US Letter unless it is given a size. */
function getPageSize() {
  return PAGE_SIZES[LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? 'letter' : 'a4'];
}

export const printer: Printer = {
  // expo-print has no option for this.
  isDoubleSided: Platform.OS === 'ios',

  async printHtml(html) {
    try {
      await printAsync({ html, ...getPageSize() });
      return true;
    } catch (error) {
      if ((error as { code?: unknown }).code === CANCELLED_ERROR_CODE) return false;
      throw error;
    }
  },

  async sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html, ...getPageSize() });
    await shareAsync(uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
