import type { DocumentPicker } from '@standbook/frontend/src/platform';

import type { DeviceHost } from './deviceHost';

export function createFakeDocumentPicker(
  chooseDocuments: DeviceHost['chooseDocuments'],
): DocumentPicker {
  return {
    pickDocument: async (mimeTypes) =>
      (await chooseDocuments({ mimeTypes }))[0] ?? null,
    pickDocuments: () => chooseDocuments({ isMultiple: true }),
  };
}
