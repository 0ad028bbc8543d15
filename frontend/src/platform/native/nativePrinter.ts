import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PAGE_MARGINS_POINTS, type Printer } from '../printer';
import { loadPrintFonts } from './loadPrintFonts';
import { consumeTemporaryFile } from './temporaryFiles';

const A4_POINTS = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  loadFonts: () => loadPrintFonts((uri) => new File(uri).base64()),
  async printToPdf(html) {
    // Without `textZoom`, Android applies the system font scale to the PDF.
    const { uri } = await printToFileAsync({
      html,
      ...A4_POINTS,
      // Only iOS reads `margins`; Android follows the document's `@page` rule.
      margins: PAGE_MARGINS_POINTS,
      textZoom: 100,
    });
    return consumeTemporaryFile(uri);
  },
};
