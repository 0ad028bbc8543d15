import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { consumeTemporaryFile } from './temporaryFiles';

export const nativeViewCapture: ViewCapture = {
  async capturePng(view) {
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
    });
    // iOS returns a path and Android a URI.
    return consumeTemporaryFile(
      location.startsWith('/') ? `file://${location}` : location,
    );
  },
};
