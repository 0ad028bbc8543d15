import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { consumeTemporaryFile } from './temporaryFiles';

const A4_POINTS = { width: 595, height: 842 };

export const nativePrinter: Printer = {
  async printToPdf(html) {
    // Without `textZoom`, Android applies the system font scale to the PDF.
    const { uri } = await printToFileAsync({
      html,
      ...A4_POINTS,
      textZoom: 100,
    });
    return consumeTemporaryFile(uri);
  },
};
