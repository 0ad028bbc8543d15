import type { Printer } from '@standbook/frontend/src/platform';

import type { DeviceHost } from './deviceHost';

export interface FakePrinter extends Printer {
  readonly printedHtml: string[];
}

export function createFakePrinter({
  loadFonts,
  renderPdf,
}: DeviceHost): FakePrinter {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    loadFonts,
    printToPdf(html) {
      printedHtml.push(html);
      return renderPdf(html);
    },
  };
}
