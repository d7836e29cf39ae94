import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from './printer.types';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
      return true;
    } catch (error) {
      if ((error as { code?: unknown }).code === CANCELLED_ERROR_CODE) return false;
      throw error;
    }
  },

  async sharePdf(html, title) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
