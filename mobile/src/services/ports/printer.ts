export interface Printer {
  /** Opens the system print dialog, which can also save a PDF. Cancelling it is not an error. */
  printHtml(html: string): Promise<void>;
}
