import type { ViewCapture } from '@standbook/frontend/src/platform';
import { captureRef } from 'react-native-view-shot';

import { browserFiles } from './browserFiles';

export const browserViewCapture: ViewCapture = {
  async capturePng(view) {
    const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
    return browserFiles.readExternalBytes(uri);
  },
};
