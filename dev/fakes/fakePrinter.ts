import type { Printer } from '@standbook/frontend/src/platform';

export interface FakePrinter extends Printer {
  readonly printedHtml: string[];
}

export function createFakePrinter(
  renderPdf: Printer['printToPdf'],
): FakePrinter {
  const printedHtml: string[] = [];
  return {
    printedHtml,
    printToPdf(html) {
      printedHtml.push(html);
      return renderPdf(html);
    },
  };
}
