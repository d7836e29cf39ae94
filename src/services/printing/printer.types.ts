export interface Printer {
  /** Opens the system's print dialog. Resolves to false if the system reports a cancellation. */
  printHtml(html: string): Promise<boolean>;
  /** Null in browsers, whose print dialog saves a PDF. */
  sharePdf: ((html: string, title: string) => Promise<void>) | null;
}
