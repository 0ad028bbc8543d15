export interface Printer {
  /**
   * Returns an A4 PDF. `html` must inline its fonts and images, and set its
   * margins with `@page`. Scripts do not run.
   */
  printToPdf(html: string): Promise<Uint8Array>;
}
