import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** The frame that the app prints. Headless Chromium opens no print dialog. */
export const PRINT_FRAME_SELECTOR = '#print-frame';

/** Opens the document that `page` sent to the printer in a new tab, with print styles. */
export async function openPrintedDocument(page: Page): Promise<Page> {
  const html = await page.locator(PRINT_FRAME_SELECTOR).getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.setViewportSize({ width: 794, height: 1123 });
  await printedPage.emulateMedia({ media: 'print' });
  await printedPage.setContent(html ?? '');
  return printedPage;
}

/** Decodes a screenshot of each sheet that `page` printed, and returns the URLs in page order. */
export async function decodePrintedQrCodes(page: Page): Promise<string[]> {
  const printedPage = await openPrintedDocument(page);
  const urls: string[] = [];
  for (const sheet of await printedPage.locator('section').all()) {
    const { data, width, height } = PNG.sync.read(await sheet.screenshot());
    const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
    if (qrCode === null) throw new Error(`Sheet ${urls.length + 1} has no readable QR code`);
    urls.push(qrCode.data);
  }
  await printedPage.close();
  return urls;
}

export async function countPrintedPages(page: Page, format: 'A4' | 'Letter'): Promise<number> {
  const printedPage = await openPrintedDocument(page);
  const pdf = await printedPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

/** Counts the sheets whose text runs past their own edge, onto a neighbor or off the page. */
export async function countOverflowingSheets(page: Page): Promise<number> {
  const printedPage = await openPrintedDocument(page);
  return printedPage
    .locator('section')
    .evaluateAll(
      (sheets) => sheets.filter((sheet) => sheet.scrollHeight > sheet.clientHeight).length,
    );
}
