import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Asset } from 'expo-asset';

import type { PrintFonts } from '../printer';

export async function loadPrintFonts(
  readBase64: (uri: string) => Promise<string>,
): Promise<PrintFonts> {
  async function loadFont(moduleId: number): Promise<string> {
    const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
    return `data:font/ttf;base64,${await readBase64(localUri ?? uri)}`;
  }

  return {
    medium: await loadFont(Manrope_500Medium),
    bold: await loadFont(Manrope_700Bold),
  };
}
