export const PAGE_MARGINS_POINTS = { top: 42, right: 42, bottom: 50, left: 42 };

/** The app's typeface as data URIs, one for each weight. */
export interface PrintFonts {
  medium: string;
  bold: string;
}

export interface Printer {
  loadFonts(): Promise<PrintFonts>;
  /**
   * Returns an A4 PDF. `html` must inline its fonts and images, and set
   * `PAGE_MARGINS_POINTS` with `@page`. Scripts do not run.
   */
  printToPdf(html: string): Promise<Uint8Array>;
}
