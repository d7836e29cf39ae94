export interface Printer {
  /** Whether the print dialog opens with double-sided printing selected. */
  isDoubleSided: boolean;
  /** Opens the system's print dialog. Resolves to false if the system reports a cancellation. */
  printHtml(html: string): Promise<boolean>;
  /** Null in browsers, whose print dialog saves a PDF. */
  sharePdf: ((html: string, title: string) => Promise<void>) | null;
}
