import type {
  DocumentPicker,
  PickedDocument,
} from '@standbook/frontend/src/platform';

import type { DeviceHost } from './deviceHost';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Answers the next call with `document`, without opening a file chooser. */
  enqueueDocument(document: PickedDocument): void;
}

export function createFakeDocumentPicker(
  chooseDocuments: DeviceHost['chooseDocuments'],
): FakeDocumentPicker {
  const documents: PickedDocument[] = [];
  return {
    pickDocument: async (mimeTypes) =>
      documents.shift() ?? (await chooseDocuments({ mimeTypes }))[0] ?? null,
    pickDocuments: async () =>
      documents.length > 0
        ? documents.splice(0)
        : chooseDocuments({ isMultiple: true }),
    enqueueDocument: (document) => documents.push(document),
  };
}
